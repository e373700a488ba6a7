import {StyleSheet} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {Icon, type Glyph} from './Icon';
import {Surface} from './Surface';

interface IconTileProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorName;
}

export function IconTile({glyph, size = 38, tone = 'onTint'}: IconTileProps) {
  return (
    <Surface
      kind="selected"
      radius={size > 48 ? 'large' : 'medium'}
      style={[styles.tile, {width: size, height: size}]}
    >
      <Icon glyph={glyph} size={Math.round(size * 0.48)} tone={tone} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
