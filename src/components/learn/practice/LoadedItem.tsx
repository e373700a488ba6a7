import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {ALL_ITEMS, loadItem} from '../../../content/course';
import type {CourseItem} from '../../../domain/learning/course';
import type {ItemType} from '../../../domain/learning/record';
import {loadLearning} from '../../../stores/learning';
import {Failure, Loading, useLoaded} from '../../common';
import {TopBar} from '../../layout';

interface LoadedItemProps<Type extends ItemType> {
  type: Type;
  id: string;
  /** Draws its own top bar. */
  children(item: Extract<CourseItem, {type: Type}>): ReactNode;
}

/** Loads a lesson or challenge and the learner's record, with a way back meanwhile. */
export function LoadedItem<Type extends ItemType>({
  type,
  id,
  children,
}: LoadedItemProps<Type>) {
  const navigation = useNavigation();
  const {value, error, retry} = useLoaded(
    useCallback(
      () => Promise.all([loadItem(type, id), loadLearning()]),
      [type, id],
    ),
  );
  if (value) {
    return children(value[0]);
  }
  return (
    <>
      <TopBar
        title={ALL_ITEMS.find(item => item.id === id)?.title ?? 'Tagwren'}
        detail="Learn"
        onBack={navigation.goBack}
      />
      {error === undefined ? (
        <Loading />
      ) : (
        <Failure
          title={`This ${type} could not be loaded`}
          message={error}
          onRetry={retry}
        />
      )}
    </>
  );
}
