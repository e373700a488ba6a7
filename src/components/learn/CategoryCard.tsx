import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/learning/course';
import {CardRow} from '../common';
import {CategoryMeter} from './CategoryMeter';

interface CategoryCardProps {
  category: Category;
  onPress(): void;
}

export function CategoryCard({category, onPress}: CategoryCardProps) {
  return (
    <CardRow onPress={onPress}>
      <View style={styles.meter}>
        <CategoryMeter category={category} label={category.title} />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  meter: {flex: 1},
});
