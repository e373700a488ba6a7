import {useSaveState} from '../../stores/drafts';
import {Text} from '../common';

const WORDS = {saved: 'Saved', waiting: 'Saving…', failed: 'Not saved'};

export function SaveLabel() {
  const state = useSaveState();
  return (
    <Text variant="small" tone={state === 'failed' ? 'bad' : 'inkFaint'}>
      {WORDS[state]}
    </Text>
  );
}
