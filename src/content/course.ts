import loaders from '../assets/generated/course/loaders';
import outline from '../assets/generated/course/outline';
import type {Category, CourseItem} from '../domain/learning/course';
import type {ItemType} from '../domain/learning/record';

export const CATEGORIES = outline;

/** In the order that a learner meets them. */
export const ALL_ITEMS = outline.flatMap(({items}) => items);

export function findCategory(categoryId: string): Category {
  const category = outline.find(({id}) => id === categoryId);
  if (!category) {
    throw new Error('The course has no such category.');
  }
  return category;
}

/** Evaluates the text and code of that item's category alone. */
export async function loadItem<Type extends ItemType>(type: Type, id: string) {
  const category = outline.find(({items}) =>
    items.some(item => item.id === id),
  );
  const items = category && (await loaders[category.id]?.())?.default;
  const found = items?.find(
    (item): item is Extract<CourseItem, {type: Type}> =>
      item.id === id && item.type === type,
  );
  if (!found) {
    throw new Error(`The course has no such ${type}.`);
  }
  return found;
}
