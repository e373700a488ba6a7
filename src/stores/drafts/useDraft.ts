import {useCallback, useEffect, useState} from 'react';
import {describeError} from '../../domain/text/wording';
import type {Draft, DraftHome} from './Draft';
import {holdDraft} from './openDrafts';
import {lastKeys} from './saving';

interface Outcome {
  id: string;
  draft?: Draft;
  error?: string;
}

/** Holds one draft for as long as a component shows it. `home` must be stable. */
export function useDraft(id: string, home: DraftHome) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [tries, setTries] = useState(0);
  const retry = useCallback(() => setTries(count => count + 1), []);

  useEffect(() => {
    let shown = true;
    const holding = holdDraft(id, home).then(
      hold => {
        if (shown) {
          setOutcome({id, draft: hold.draft});
        }
        return hold;
      },
      error => {
        if (shown) {
          setOutcome({id, error: describeError(error)});
        }
      },
    );
    return () => {
      shown = false;
      // A draft that is let go stores nothing more, so it must not be shown again.
      setOutcome(undefined);
      Promise.all([holding, lastKeys()]).then(([hold]) => hold?.release());
    };
  }, [id, home, tries]);

  const current = outcome?.id === id ? outcome : undefined;
  return {draft: current?.draft, error: current?.error, retry};
}
