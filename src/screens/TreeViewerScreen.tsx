import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function TreeViewerScreen({
  navigation,
}: StackProps<'TreeViewer'>) {
  return (
    <TopBar title="TreeViewer" detail="Tagwren" onBack={navigation.goBack} />
  );
}
