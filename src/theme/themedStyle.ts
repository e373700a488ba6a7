import {StyleSheet, type TextStyle} from 'react-native';
import type {Theme} from '../domain/appearance';

type Option = string | boolean | undefined;

/**
 * Works out a style once for each theme and choice of options. React Native
 * skips a style that it has seen, and a browser gets a class for it.
 */
export function themedStyle<Options extends Option[], Style extends TextStyle>(
  make: (theme: Theme, ...options: Options) => Style,
) {
  const known = new Map<string, Style>();
  return (theme: Theme, ...options: Options): Style => {
    const key = `${theme.look} ${options.join()}`;
    let style = known.get(key);
    if (!style) {
      style = StyleSheet.create({made: make(theme, ...options)}).made;
      known.set(key, style);
    }
    return style;
  };
}
