import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../theme';
import {Surface, type SurfaceProps} from './Surface';
import {usePress} from './usePress';

export interface TappableProps
  extends
    Omit<PressableProps, 'style' | 'children'>,
    Pick<SurfaceProps, 'kind' | 'radius' | 'border'> {
  /** Places the touch target, which is never under 44 by 44. */
  style?: StyleProp<ViewStyle>;
  /** Shapes what is drawn, which may be smaller. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({
  kind = 'bare',
  radius = 'medium',
  border,
  style,
  faceStyle,
  children,
  ...rest
}: TappableProps) {
  const {pressed, handlers} = usePress(rest);
  return (
    <Pressable
      role="button"
      {...rest}
      {...handlers}
      style={[styles.target, rest.disabled && styles.disabled, style]}
    >
      <Surface
        kind={kind}
        radius={radius}
        border={border}
        pressed={pressed}
        style={faceStyle}
      >
        {children}
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
