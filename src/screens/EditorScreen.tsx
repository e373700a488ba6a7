import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function EditorScreen({navigation}: StackProps<'Editor'>) {
  return <TopBar title="Editor" detail="Tagwren" onBack={navigation.goBack} />;
}
