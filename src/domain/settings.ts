export const THEME_IDS = [
  'glass',
  'dark',
  'neon',
  'terminal',
  'doodle',
] as const;
export const DARK_MODES = ['system', 'on', 'off'] as const;
export const TAB_SIZES = [2, 4] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type DarkMode = (typeof DARK_MODES)[number];

export interface Settings {
  theme: ThemeId;
  darkMode: DarkMode;
  fontSize: number;
  tabSize: (typeof TAB_SIZES)[number];
  autoClose: boolean;
  livePreview: boolean;
  wordWrap: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  darkMode: 'system',
  fontSize: 14,
  tabSize: 2,
  autoClose: true,
  livePreview: true,
  wordWrap: true,
};

export const FONT_SIZES = {least: 10, most: 28} as const;

export const nearestFontSize = (size: number) =>
  Math.min(FONT_SIZES.most, Math.max(FONT_SIZES.least, Math.round(size)));
