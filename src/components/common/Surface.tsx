import {View, type ViewProps} from 'react-native';
import type {ColorName, RadiusName} from '../../domain/appearance';
import {CLEAR, themedStyle, useTheme} from '../../theme';
import {hasFinish, SurfaceFinish} from './looks/SurfaceFinish';

const KINDS = {
  card: {fill: 'panel', border: 'line'},
  control: {fill: 'raised', border: 'line'},
  chip: {fill: 'raised'},
  selected: {fill: 'tint'},
  button: {fill: 'button'},
  field: {border: 'edge'},
  floating: {fill: 'floating', border: 'edge'},
  bare: {},
} as const;

export type SurfaceKind = keyof typeof KINDS;

export interface SurfaceProps extends ViewProps {
  kind?: SurfaceKind;
  radius?: RadiusName;
  /** Overrides the kind's own border colour. */
  border?: ColorName;
  pressed?: boolean;
}

const painted = themedStyle(
  (
    theme,
    kind: SurfaceKind,
    radius: RadiusName,
    border: ColorName | undefined,
    pressed: boolean,
  ) => {
    const {colors} = theme;
    const paint: {fill?: ColorName; border?: ColorName} = KINDS[kind];
    const fill = pressed && kind !== 'button' ? 'pressed' : paint.fill;
    const line = border ?? (theme.look === 'doodle' ? undefined : paint.border);
    return {
      backgroundColor: fill ? colors[fill] : CLEAR,
      borderColor: line ? colors[line] : CLEAR,
      borderWidth: border || paint.border ? 1 : 0,
      borderRadius: theme.radius[radius],
      opacity: pressed && kind === 'button' ? 0.8 : 1,
    };
  },
);

/** Every panel, chip and button is one of these, so a theme restyles them here. */
export function Surface({
  kind = 'card',
  radius = 'large',
  border,
  pressed = false,
  style,
  children,
  ...rest
}: SurfaceProps) {
  const theme = useTheme();
  return (
    <View
      // Else its opacity would move its children to another native view at each press.
      collapsable={kind !== 'button'}
      {...rest}
      style={[painted(theme, kind, radius, border, pressed), style]}
    >
      {hasFinish(theme) && (
        <SurfaceFinish kind={kind} radius={theme.radius[radius]} />
      )}
      {children}
    </View>
  );
}
