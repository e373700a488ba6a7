import type {ItemType} from './record';
import type {CategoryFile, ChallengeFile, LessonFile} from './schema';

export type {Check, CheckAction, LessonStep} from './schema';

interface Place {
  categoryId: string;
  order: number;
}

export type Lesson = LessonFile & Place;
export type Challenge = ChallengeFile & Place;
export type CourseItem = Lesson | Challenge;

export interface ItemRef {
  id: string;
  type: ItemType;
}

/** What lists need to know of an item, without its text and code. */
export type ItemSummary = {id: string; title: string} & (
  | {type: 'lesson'; stepCount: number}
  | {type: 'challenge'; kind: Challenge['kind']}
);

export interface Category extends CategoryFile {
  items: ItemSummary[];
}

export function summaryOf(item: CourseItem): ItemSummary {
  const {id, title} = item;
  return item.type === 'lesson'
    ? {id, title, type: 'lesson', stepCount: item.steps.length}
    : {id, title, type: 'challenge', kind: item.kind};
}
