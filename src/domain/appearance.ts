import type {Settings, ThemeId} from './settings';

/** The five themes, and Dark's light side. */
export type Look = ThemeId | 'light';

export type ColorName =
  | 'page'
  | 'panel'
  | 'raised'
  | 'pressed'
  /** Opaque in every look: for whatever floats over other content. */
  | 'floating'
  | 'scrim'
  | 'line'
  | 'edge'
  | 'ink'
  | 'inkSoft'
  | 'inkFaint'
  | 'brand'
  | 'button'
  | 'onButton'
  | 'tint'
  | 'onTint'
  | 'good'
  | 'warn'
  | 'bad'
  | 'keyword'
  | 'string'
  | 'attribute'
  | 'number'
  | 'callable'
  | 'comment';

export type Palette = Record<ColorName, string>;

export type RadiusName = 'small' | 'medium' | 'large' | 'sheet' | 'full';

/** Plain data, so that the app can send it to its pages whole. */
export interface Theme {
  look: Look;
  dark: boolean;
  colors: Palette;
  radius: Record<RadiusName, number>;
  fonts: {
    regular: string;
    medium: string;
    bold: string;
    code: string;
    /** Evens out faces that draw small for their size. */
    scale: number;
  };
}

export function chooseLook(
  {theme, darkMode}: Pick<Settings, 'theme' | 'darkMode'>,
  systemIsLight: boolean,
): Look {
  const light = darkMode === 'system' ? systemIsLight : darkMode === 'off';
  return theme === 'dark' && light ? 'light' : theme;
}
