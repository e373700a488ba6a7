import type {Look, Theme} from '../domain/appearance';
import {PALETTES} from './palettes';

const inter: Theme['fonts'] = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-SemiBold',
  code: 'JetBrainsMono-Regular',
  scale: 1,
};

const singleFace = (face: string, scale: number): Theme['fonts'] => ({
  ...inter,
  regular: face,
  medium: face,
  bold: face,
  scale,
});

const theme = (look: Look, differences?: Partial<Theme>): Theme => ({
  look,
  dark: true,
  colors: PALETTES[look],
  radius: {small: 7, medium: 10, large: 14, sheet: 22, full: 999},
  fonts: inter,
  ...differences,
});

export const THEMES: Record<Look, Theme> = {
  dark: theme('dark'),
  light: theme('light', {dark: false}),
  glass: theme('glass', {
    radius: {small: 9, medium: 13, large: 20, sheet: 26, full: 999},
  }),
  neon: theme('neon'),
  terminal: theme('terminal', {
    radius: {small: 0, medium: 0, large: 0, sheet: 0, full: 0},
    fonts: singleFace('VT323-Regular', 1.36),
  }),
  doodle: theme('doodle', {
    dark: false,
    radius: {small: 4, medium: 4, large: 5, sheet: 8, full: 999},
    fonts: singleFace('PatrickHand-Regular', 1.2),
  }),
};
