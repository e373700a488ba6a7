import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function VersionsScreen({navigation}: StackProps<'Versions'>) {
  return (
    <TopBar title="Versions" detail="Tagwren" onBack={navigation.goBack} />
  );
}
