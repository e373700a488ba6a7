import type {Theme} from '../../src/domain/appearance';
import type {PageRequest} from '../../src/protocol/markdown';
import {contentPolicy} from './policy';
import {PROSE_STYLE} from './proseStyle';
import {MarkdownRenderer} from './render';
import {inertCopyOf} from './showBlocks';

const PAGE_STYLE = `
:root { --font-code: ui-monospace, Menlo, Consolas, monospace; }
body { margin: 0; padding-top: 3vw; background: var(--panel); font-family: system-ui, sans-serif; }${PROSE_STYLE}`;

function themeRule({colors, radius, dark}: Theme): string {
  const variables = [
    ...Object.entries(colors),
    ...Object.entries(radius).map(([size, px]) => [
      `radius-${size}`,
      `${px}px`,
    ]),
  ]
    .filter(([name]) => PAGE_STYLE.includes(`var(--${name})`))
    .map(([name, value]) => `--${name}: ${value};`);
  return `:root { color-scheme: ${dark ? 'dark' : 'light'}; ${variables.join(' ')} }`;
}

/** The document as a complete page that needs no other file. */
export function exportPage({title, text, themes}: PageRequest): string {
  const content = inertCopyOf(new MarkdownRenderer().render(text));
  // Elements of the content's own inert document load nothing.
  const markup = (tag: string, child: Node | string) => {
    const element = content.ownerDocument.createElement(tag);
    element.append(child);
    return element.outerHTML;
  };
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${contentPolicy("https: data: 'self' file:")}">
${markup('title', title)}
<style>
${themeRule(themes.light)}
@media screen and (prefers-color-scheme: dark) { ${themeRule(themes.dark)} }${PAGE_STYLE}</style>
</head>
<body>
${markup('main', content)}
</body>
</html>
`;
}
