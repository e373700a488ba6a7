import {StyleSheet, View} from 'react-native';
import {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {FROST, GLASS_POOLS, useTheme} from '../../../theme';
import {Layer, usePaintId} from './Layer';

interface PoolProps {
  color: string;
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

function Pool({color, x, y, radius, opacity}: PoolProps) {
  const id = usePaintId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx={`${x}%`} cy={`${y}%`} r={`${radius}%`}>
          <Stop offset={0.15} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

export function ColorPools({opacity}: {opacity: number}) {
  return GLASS_POOLS.map(pool => (
    <Pool key={pool.color} {...pool} opacity={opacity} />
  ));
}

/**
 * The backdrop is already a blur, so a see-through panel on it needs only a
 * sheen. A panel over other content is opaque and carries its own blur.
 */
export function Frost({radius, opaque}: {radius: number; opaque: boolean}) {
  const {colors} = useTheme();
  return (
    <Layer radius={radius}>
      {opaque && <ColorPools opacity={FROST.pools} />}
      <Pool color={colors.ink} x={0} y={0} radius={100} opacity={FROST.sheen} />
    </Layer>
  );
}

/** A lit edge. Tint alone would not tell a chosen pane of glass from its neighbours. */
export function Rim({radius}: {radius: number}) {
  const borderColor = `${useTheme().colors.brand}99`;
  return <View style={[styles.rim, {borderColor, borderRadius: radius}]} />;
}

const styles = StyleSheet.create({
  rim: {position: 'absolute', inset: 0, borderWidth: 1, pointerEvents: 'none'},
});
