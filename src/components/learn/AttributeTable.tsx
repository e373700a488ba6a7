import {StyleSheet, View} from 'react-native';
import type {TagEntry} from '../../domain/learning/tags';
import {space, useTheme} from '../../theme';
import {Surface, Text} from '../common';
import {Prose} from './Prose';

export function AttributeTable({attributes}: Pick<TagEntry, 'attributes'>) {
  const borderColor = useTheme().colors.line;
  return (
    <Surface>
      <View role="table" aria-label="Attributes" style={styles.table}>
        {attributes.map(({name, description}, index) => (
          <View
            key={name}
            role="row"
            style={[styles.row, index > 0 && styles.parted, {borderColor}]}
          >
            <View role="rowheader" style={styles.name}>
              <Text variant="code" tone="attribute">
                {name}
              </Text>
            </View>
            <View role="cell" style={styles.description}>
              <Prose text={description} />
            </View>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  table: {paddingHorizontal: 14},
  // Beside a long name, or on a narrow phone, the description drops below.
  row: {
    paddingVertical: space.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
  },
  parted: {borderTopWidth: 1},
  name: {minWidth: 96},
  description: {flexBasis: 190, flexGrow: 1, flexShrink: 1},
});
