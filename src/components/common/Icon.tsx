import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {useTheme} from '../../theme';

/** Import each one from `lucide-react-native/icons/`, as Metro drops no unused code. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorName;
}

/** Its SVG is most of what a button costs to render. */
export const Icon = memo(function ({
  glyph: Shape,
  size = 18,
  tone = 'inkSoft',
}: IconProps) {
  const {colors} = useTheme();
  return (
    <Shape aria-hidden size={size} color={colors[tone]} style={styles.icon} />
  );
});

const styles = StyleSheet.create({
  // As a view would be. A browser would squeeze it, and draw a finish over it.
  icon: {position: 'relative', flexShrink: 0},
});
