import type {PropsWithChildren} from 'react';
import {Dimensions, Keyboard, View} from 'react-native';
import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

// Browsers announce no keyboard: the window just loses height while a field has focus.
const HEIGHT_LEFT_BY_KEYBOARD = 0.72;

const first = Dimensions.get('window');
const useViewport = create(() => ({
  width: first.width,
  height: first.height,
  visibleHeight: first.height,
}));

Dimensions.addEventListener('change', ({window: {width, height}}) => {
  const before = useViewport.getState();
  const rotated = width !== before.width;
  const fullHeight = rotated ? before.width : before.height;
  const keyboardUp =
    height < fullHeight * HEIGHT_LEFT_BY_KEYBOARD &&
    navigator.maxTouchPoints > 0 &&
    document.activeElement?.matches('input, textarea, iframe');
  useViewport.setState({
    width,
    height: keyboardUp ? fullHeight : height,
    visibleHeight: height,
  });
});

export const useWindowSize = () =>
  useViewport(useShallow(({width, height}) => ({width, height})));

export const useKeyboardUp = () =>
  useViewport(({height, visibleHeight}) => visibleHeight < height);

/** A frame needs no telling: it lost the focus to the button that was pressed. */
export const hideKeyboard = () => Keyboard.dismiss();

export function AboveKeyboard({children}: PropsWithChildren) {
  const height = useViewport(({visibleHeight}) => visibleHeight);
  return <View style={{height}}>{children}</View>;
}
