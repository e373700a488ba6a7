import {StyleSheet} from 'react-native';
import {findCategory} from '../../../content/course';
import type {CourseItem} from '../../../domain/learning/course';
import {percentDone} from '../../../domain/learning/progress';
import {useLearning} from '../../../stores/learning';
import {Button, Sheet, Surface} from '../../common';
import {CategoryMeter} from '../CategoryMeter';
import {StreakCard} from '../StreakCard';
import {Burst} from './Burst';
import {useOnward} from './useOnward';

interface CelebrationProps {
  item: CourseItem;
  title: string;
  onClose(): void;
}

export function Celebration({item, title, onClose}: CelebrationProps) {
  const onward = useOnward(item);
  const category = findCategory(item.categoryId);
  const categoryDone = useLearning(
    ({progress}) => percentDone(category.items, progress) === 100,
  );
  return (
    <Sheet title={title} footer={<Button {...onward} />} onClose={onClose}>
      <Burst trophy={categoryDone} />
      <StreakCard />
      <Surface style={styles.card}>
        <CategoryMeter category={category} label={category.title} />
      </Surface>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {padding: 14},
});
