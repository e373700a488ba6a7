import type {PropsWithChildren} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import {create} from 'zustand';

/** The window's size with the keyboard down. */
export {useWindowDimensions as useWindowSize} from 'react-native';

/** With a hardware keyboard, the system shows at most a strip of shortcuts. */
const TALLEST_STRIP = 100;

const useKeyboard = create(() => ({up: false}));

// The moments at which KeyboardAvoidingView moves, so the layout changes once.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${moment}Show`, ({endCoordinates}) =>
  useKeyboard.setState({up: endCoordinates.height > TALLEST_STRIP}),
);
Keyboard.addListener(`keyboard${moment}Hide`, () =>
  useKeyboard.setState({up: false}),
);

export const useKeyboardUp = () => useKeyboard(({up}) => up);

const hideListeners = new Set<() => void>();

/** For web views, whose fields React Native knows nothing of. */
export function onHideKeyboard(listener: () => void): () => void {
  hideListeners.add(listener);
  return () => hideListeners.delete(listener);
}

/** Ends typing in any field. On a phone, pressing a button does not. */
export function hideKeyboard() {
  Keyboard.dismiss();
  hideListeners.forEach(listener => listener());
}

/** Edge-to-edge Android does not resize for the keyboard, any more than iOS. */
export function AboveKeyboard({children}: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
