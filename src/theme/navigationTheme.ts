import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {Theme} from '../domain/appearance';

export const navigationTheme = ({dark, colors}: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.floating,
    text: colors.ink,
    border: colors.line,
    notification: colors.bad,
  },
});
