import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function DocumentsScreen({navigation}: StackProps<'Documents'>) {
  return (
    <TopBar title="Documents" detail="Tagwren" onBack={navigation.goBack} />
  );
}
