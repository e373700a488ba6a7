import {ChallengeView, LoadedItem} from '../components/learn/practice';
import type {StackProps} from './routes';

export default function ChallengeScreen({route}: StackProps<'Challenge'>) {
  return (
    <LoadedItem type="challenge" id={route.params.itemId}>
      {challenge => <ChallengeView challenge={challenge} />}
    </LoadedItem>
  );
}
