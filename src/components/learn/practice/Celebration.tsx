import {StackActions, useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet} from 'react-native';
import {ALL_ITEMS, findCategory} from '../../../content/course';
import type {CourseItem} from '../../../domain/learning/course';
import {nextUnfinished, percentDone} from '../../../domain/learning/progress';
import {useLearning} from '../../../stores/learning';
import {Button, Sheet, Surface} from '../../common';
import {CategoryMeter} from '../CategoryMeter';
import {ITEM_ROUTES} from '../itemRoutes';
import {StreakCard} from '../StreakCard';
import {Burst} from './Burst';

interface OnwardButtonProps {
  item: CourseItem;
  variant?: 'primary' | 'tinted';
}

/** Leads to the next unfinished item or, when there is none, out of the course. */
export function OnwardButton({item, variant}: OnwardButtonProps) {
  const navigation = useNavigation();
  const next = useLearning(({progress}) =>
    nextUnfinished(ALL_ITEMS, progress, item.id),
  );
  return (
    <Button
      label={next ? `Up next: ${next.title}` : 'Back to Learn'}
      glyph={next && ArrowRight}
      variant={variant}
      onPress={() =>
        navigation.dispatch(
          next
            ? StackActions.replace(ITEM_ROUTES[next.type], {itemId: next.id})
            : StackActions.popToTop(),
        )
      }
    />
  );
}

interface CelebrationProps {
  item: CourseItem;
  title: string;
  onClose(): void;
}

export function Celebration({item, title, onClose}: CelebrationProps) {
  const category = findCategory(item.categoryId);
  const categoryDone = useLearning(
    ({progress}) => percentDone(category.items, progress) === 100,
  );
  return (
    <Sheet
      title={title}
      footer={<OnwardButton item={item} />}
      onClose={onClose}
    >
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
