import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/learning/course';
import {space} from '../../theme';
import {Icon, Tappable} from '../common';
import {CategoryMeter} from './CategoryMeter';

interface CategoryCardProps {
  category: Category;
  onPress(): void;
}

export function CategoryCard({category, onPress}: CategoryCardProps) {
  return (
    <Tappable
      kind="card"
      radius="large"
      faceStyle={styles.card}
      onPress={onPress}
    >
      <View style={styles.meter}>
        <CategoryMeter category={category} label={category.title} />
      </View>
      <Icon glyph={ChevronRight} tone="inkFaint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  meter: {flex: 1},
});
