import type {Theme} from '../../src/domain/appearance';
import './base.css';

/** Exposes the theme to CSS: `--ink`, `--radius-small`, `[data-look]`. */
export function applyTheme({look, colors, radius, fonts}: Theme) {
  const root = document.documentElement;
  root.dataset.look = look;
  for (const [name, color] of Object.entries(colors)) {
    root.style.setProperty(`--${name}`, color);
  }
  for (const [name, size] of Object.entries(radius)) {
    root.style.setProperty(`--radius-${name}`, `${size}px`);
  }
  root.style.setProperty('--font-ui', `'${fonts.regular}', sans-serif`);
  root.style.setProperty('--font-code', `'${fonts.code}', monospace`);
  root.style.setProperty('--font-scale', String(fonts.scale));
}
