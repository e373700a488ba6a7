import {useRef, useState} from 'react';
import type {PressableProps} from 'react-native';

type Handlers = Pick<
  PressableProps,
  'onPressIn' | 'onPressOut' | 'onLongPress' | 'onTouchStart' | 'onTouchEnd'
>;

/**
 * A browser turns the lifting finger into a click on whatever is then under
 * it, which would dismiss the sheet that the long press has just opened.
 */
function useLongPress(onLongPress: Handlers['onLongPress']): Handlers {
  const held = useRef(false);
  if (!onLongPress) {
    return {};
  }
  return {
    onTouchStart() {
      held.current = false;
    },
    onLongPress(event) {
      held.current = true;
      onLongPress(event);
    },
    onTouchEnd(event) {
      if (held.current && event.cancelable) {
        event.preventDefault();
      }
    },
  };
}

/**
 * Spread `handlers` on a Pressable. Asked for its own state, it would also
 * render at each hover, focus and blur in a browser.
 */
export function usePress({onPressIn, onPressOut, onLongPress}: Handlers) {
  const [pressed, setPressed] = useState(false);
  const handlers: Handlers = {
    ...useLongPress(onLongPress),
    onPressIn(event) {
      setPressed(true);
      onPressIn?.(event);
    },
    onPressOut(event) {
      setPressed(false);
      onPressOut?.(event);
    },
  };
  return {pressed, handlers};
}
