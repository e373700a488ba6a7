import {useRef} from 'react';
import type {PressableProps} from 'react-native';

/**
 * A browser turns the lifting finger into a click on whatever is then under
 * it, which would dismiss the sheet that the long press has just opened.
 */
export function useLongPress(
  onLongPress: PressableProps['onLongPress'],
): Pick<PressableProps, 'onLongPress' | 'onTouchStart' | 'onTouchEnd'> {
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
