import {StyleSheet, View} from 'react-native';
import {CardRow, type CardRowProps} from './CardRow';
import type {Glyph} from './Icon';
import {IconTile} from './IconTile';
import type {Naming} from './namedByTitle';
import {Text} from './Text';

export interface ListRowProps extends Omit<CardRowProps, 'children'> {
  glyph: Glyph;
  title: string;
  detail?: string;
  /** Without it, the row's name is all of its text. */
  naming?: Naming;
}

export function ListRow({glyph, title, detail, naming, ...rest}: ListRowProps) {
  return (
    <CardRow {...naming?.control} {...rest}>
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
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
