import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';
import {CLEAR, space, useTheme} from '../../theme';
import {Icon} from './Icon';
import {usePress} from './usePress';

export const TREE_ROW_HEIGHT = 40;
const INDENT = 14;
const DEEPEST_INDENT = 12;

/** For a FlatList's `getItemLayout`. */
export const treeRowLayout = (_rows: unknown, index: number) => ({
  length: TREE_ROW_HEIGHT,
  offset: TREE_ROW_HEIGHT * index,
  index,
});

interface TreeRowProps extends Omit<PressableProps, 'style' | 'children'> {
  depth: number;
  /** Undefined for a row that cannot have children. */
  expanded?: boolean;
  selected?: boolean;
  children: ReactNode;
}

export function TreeRow({
  depth,
  expanded,
  selected,
  children,
  ...rest
}: TreeRowProps) {
  const {colors} = useTheme();
  const resting = selected ? colors.tint : CLEAR;
  const {pressed, handlers} = usePress(rest);
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      hitSlop={2}
      {...rest}
      {...handlers}
      style={[
        styles.row,
        {
          paddingLeft: space.s + Math.min(depth, DEEPEST_INDENT) * INDENT,
          backgroundColor: pressed ? colors.pressed : resting,
          borderLeftColor: selected ? colors.brand : CLEAR,
        },
      ]}
    >
      <View style={styles.arrow}>
        {expanded !== undefined && (
          <Icon
            glyph={expanded ? ChevronDown : ChevronRight}
            size={16}
            tone="inkFaint"
          />
        )}
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TREE_ROW_HEIGHT,
    paddingRight: space.m,
    borderLeftWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  arrow: {width: 16},
});
