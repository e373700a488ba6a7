import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function AboutScreen({navigation}: StackProps<'About'>) {
  return <TopBar title="About" detail="Tagwren" onBack={navigation.goBack} />;
}
