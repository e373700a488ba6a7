import {
  Platform,
  StyleSheet,
  type PressableProps,
  type TextProps,
} from 'react-native';

export interface Naming {
  /** For what is pressed. */
  control: Omit<PressableProps, 'style' | 'children'>;
  /** For the Text of its title. */
  title: TextProps;
}

/**
 * Names a button by its title alone, though it shows more words. On the web a
 * button's name must hold all its text, so there the title is the button, and
 * its clicks reach the control around it.
 */
export function namedByTitle(
  title: string,
  hint?: string,
  state?: object,
): Naming {
  const spoken = {accessibilityHint: hint, ...state};
  return Platform.OS === 'web'
    ? {
        control: {role: undefined, tabIndex: -1},
        title: {role: 'button', style: styles.title, ...spoken},
      }
    : {control: {role: 'button', 'aria-label': title, ...spoken}, title: {}};
}

const styles = StyleSheet.create({
  // As tall as a touch target, for a screen reader that explores by touch.
  title: {paddingVertical: 14, marginVertical: -14, cursor: 'pointer'},
});
