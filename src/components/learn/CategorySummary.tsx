import {StyleSheet} from 'react-native';
import type {Category} from '../../domain/learning/course';
import {countDone} from '../../domain/learning/progress';
import {useLearning} from '../../stores/learning';
import {space} from '../../theme';
import {Surface} from '../common';
import {CategoryMeter} from './CategoryMeter';
import {Prose} from './Prose';

export function CategorySummary({category}: {category: Category}) {
  const {items, summary} = category;
  const done = useLearning(({progress}) => countDone(items, progress));
  return (
    <Surface style={styles.card}>
      <CategoryMeter
        category={category}
        label={`${done} of ${items.length} done`}
      />
      <Prose text={summary} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {padding: 14, gap: space.m},
});
