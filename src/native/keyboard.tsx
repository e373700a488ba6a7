import {useSyncExternalStore, type PropsWithChildren} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet} from 'react-native';

/** The window's size with the keyboard down. */
export {useWindowDimensions as useWindowSize} from 'react-native';

function subscribe(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export const useKeyboardUp = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());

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
