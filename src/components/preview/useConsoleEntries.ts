import {useMemo} from 'react';
import {usePreview, type PreviewSession} from '../../stores/preview';

/** What the page lacks, then what it has said. */
export function useConsoleEntries(session: PreviewSession) {
  const notes = usePreview(session, state => state.notes);
  const entries = usePreview(session, state => state.entries);
  return useMemo(() => [...notes, ...entries], [notes, entries]);
}
