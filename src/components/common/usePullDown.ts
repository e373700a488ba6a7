import {useRef, useState} from 'react';
import {Animated, type GestureResponderEvent} from 'react-native';

const CLOSING_PULL = 64;

/** Spread `grip` on what can be pulled, and move the whole by `pull`. */
export function usePullDown(onClose: () => void) {
  const [pull] = useState(() => new Animated.Value(0));
  const start = useRef(0);
  const distance = ({nativeEvent}: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - start.current);
  const letGo = () => pull.setValue(0);

  const grip = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({nativeEvent}: GestureResponderEvent) {
      start.current = nativeEvent.pageY;
    },
    onResponderMove: (event: GestureResponderEvent) =>
      pull.setValue(distance(event)),
    onResponderRelease: (event: GestureResponderEvent) =>
      distance(event) > CLOSING_PULL ? onClose() : letGo(),
    onResponderTerminate: letGo,
  };
  return {pull, grip};
}
