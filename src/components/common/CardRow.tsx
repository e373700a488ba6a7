import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

export interface CardRowProps extends TappableProps {
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A card in a list, which leads somewhere. */
export function CardRow({
  trailing,
  faceStyle,
  children,
  ...rest
}: CardRowProps) {
  return (
    <Tappable
      kind="card"
      radius="large"
      faceStyle={[styles.row, faceStyle]}
      {...rest}
    >
      {children}
      {trailing ?? <Icon glyph={ChevronRight} tone="inkFaint" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
});
