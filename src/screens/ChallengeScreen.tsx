import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function ChallengeScreen({navigation}: StackProps<'Challenge'>) {
  return (
    <TopBar title="Challenge" detail="Tagwren" onBack={navigation.goBack} />
  );
}
