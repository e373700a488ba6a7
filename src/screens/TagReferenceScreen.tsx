import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function TagReferenceScreen({
  navigation,
}: StackProps<'TagReference'>) {
  return (
    <TopBar title="TagReference" detail="Tagwren" onBack={navigation.goBack} />
  );
}
