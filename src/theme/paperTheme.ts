import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from '../domain/appearance';

export function paperTheme(
  {dark, colors, fonts, radius}: Theme,
  reducedMotion: boolean,
): MD3Theme {
  // Importing MD3DarkTheme would bring the whole of Paper into the phone bundles.
  return {
    ...DefaultTheme,
    dark,
    roundness: radius.medium,
    animation: {scale: reducedMotion ? 0 : 1},
    fonts: configureFonts({
      config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.brand,
      onPrimary: colors.onButton,
      background: colors.page,
      surface: colors.floating,
      onSurface: colors.ink,
      onSurfaceVariant: colors.inkSoft,
      inverseSurface: colors.floating,
      inverseOnSurface: colors.ink,
      inversePrimary: colors.onTint,
      outline: colors.edge,
      outlineVariant: colors.line,
      error: colors.bad,
      backdrop: colors.scrim,
    },
  };
}
