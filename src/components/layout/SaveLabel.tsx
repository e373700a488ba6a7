import {memo} from 'react';
import {useSaveState} from '../../stores/drafts';
import {Text} from '../common';

const WORDS = {saved: 'Saved', waiting: 'Saving…', failed: 'Not saved'};

export const SaveLabel = memo(function () {
  const state = useSaveState();
  return (
    <Text variant="small" tone={state === 'failed' ? 'bad' : 'inkFaint'}>
      {WORDS[state]}
    </Text>
  );
});
