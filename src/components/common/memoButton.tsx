import {
  memo,
  useInsertionEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type {GestureResponderEvent, PressableProps} from 'react-native';

/** As `memo`, except that a new `onPress` is taken up without a render. */
export function memoButton<Props extends Pick<PressableProps, 'onPress'>>(
  Plain: (props: Props) => ReactNode,
) {
  const Memoised = memo(Plain);
  return function MemoButton(props: Props) {
    const latest = useRef(props.onPress);
    useInsertionEffect(() => {
      latest.current = props.onPress;
    });
    const [onPress] = useState(
      () => (event: GestureResponderEvent) => latest.current?.(event),
    );
    return <Memoised {...props} onPress={onPress} />;
  };
}
