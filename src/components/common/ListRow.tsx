import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Icon, type Glyph} from './Icon';
import {IconTile} from './IconTile';
import type {Naming} from './namedByTitle';
import {Tappable, type TappableProps} from './Tappable';
import {Text} from './Text';

export interface ListRowProps extends Omit<TappableProps, 'children'> {
  glyph: Glyph;
  title: string;
  detail?: string;
  /** Without it, the row's name is all of its text. */
  naming?: Naming;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Goes under the text. */
  children?: ReactNode;
}

export function ListRow({
  glyph,
  title,
  detail,
  naming,
  trailing,
  children,
  ...rest
}: ListRowProps) {
  return (
    <Tappable
      kind="card"
      radius="large"
      faceStyle={styles.row}
      {...naming?.control}
      {...rest}
    >
      <IconTile glyph={glyph} />
      <View style={styles.text}>
        <Text variant="title" numberOfLines={1} {...naming?.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="inkFaint" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {children}
      </View>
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
  text: {flex: 1},
});
