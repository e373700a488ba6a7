import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function DocumentScreen({navigation}: StackProps<'Document'>) {
  return (
    <TopBar title="Document" detail="Tagwren" onBack={navigation.goBack} />
  );
}
