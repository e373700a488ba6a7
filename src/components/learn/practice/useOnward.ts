import {StackActions, useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {ALL_ITEMS} from '../../../content/course';
import type {ItemRef} from '../../../domain/learning/course';
import {nextUnfinished} from '../../../domain/learning/progress';
import {useLearning} from '../../../stores/learning';
import {ITEM_ROUTES} from '../itemRoutes';

/** Props for a button to the next unfinished item or, with none left, to Learn. */
export function useOnward(item: ItemRef) {
  const navigation = useNavigation();
  const next = useLearning(({progress}) =>
    nextUnfinished(ALL_ITEMS, progress, item.id),
  );
  return {
    label: next ? `Up next: ${next.title}` : 'Back to Learn',
    glyph: next && ArrowRight,
    onPress: () =>
      navigation.dispatch(
        next
          ? StackActions.replace(ITEM_ROUTES[next.type], {itemId: next.id})
          : StackActions.popToTop(),
      ),
  };
}
