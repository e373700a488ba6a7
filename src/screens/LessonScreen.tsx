import {LessonView, LoadedItem} from '../components/learn/practice';
import type {StackProps} from './routes';

export default function LessonScreen({route}: StackProps<'Lesson'>) {
  return (
    <LoadedItem type="lesson" id={route.params.itemId}>
      {lesson => <LessonView lesson={lesson} />}
    </LoadedItem>
  );
}
