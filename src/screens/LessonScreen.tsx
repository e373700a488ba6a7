import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function LessonScreen({navigation}: StackProps<'Lesson'>) {
  return <TopBar title="Lesson" detail="Tagwren" onBack={navigation.goBack} />;
}
