import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function TagScreen({navigation}: StackProps<'Tag'>) {
  return <TopBar title="Tag" detail="Tagwren" onBack={navigation.goBack} />;
}
