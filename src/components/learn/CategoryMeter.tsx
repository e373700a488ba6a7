import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/learning/course';
import {percentDone} from '../../domain/learning/progress';
import {useLearning} from '../../stores/learning';
import {space} from '../../theme';
import {IconTile, ProgressBar, Text} from '../common';
import {categoryGlyph} from './categoryGlyph';

interface CategoryMeterProps {
  category: Category;
  label: string;
}

export function CategoryMeter({category, label}: CategoryMeterProps) {
  const percent = useLearning(({progress}) =>
    percentDone(category.items, progress),
  );
  return (
    <View style={styles.meter}>
      <IconTile glyph={categoryGlyph(category.id)} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="title" style={styles.label}>
            {label}
          </Text>
          <Text variant="small" tone={percent === 100 ? 'good' : 'inkFaint'}>
            {percent}%
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar label={category.title} percent={percent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  body: {flex: 1, gap: 6},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  label: {flex: 1},
});
