import {useCallback, useEffect, useState} from 'react';
import {MarkdownSession} from '../../../stores/documents/MarkdownSession';
import {
  flushEditors,
  onDraftKey,
  onDraftText,
  type Draft,
} from '../../../stores/drafts';
import type {PanesShown} from '../../../stores/panes';
import {useSettings} from '../../../stores/settings';

const REFRESH_DELAY_MS = 300;

/** Keeps a preview up with a draft, doing no work while it is out of sight. */
export function useLiveMarkdown(draft: Draft, view: PanesShown) {
  const visible = view !== 'first';
  const [session] = useState(() => new MarkdownSession());
  const live = useSettings(settings => settings.livePreview);

  const refresh = useCallback(async () => {
    await flushEditors();
    session.show(draft.text);
  }, [session, draft]);

  useEffect(() => {
    if (visible) {
      refresh();
    }
  }, [refresh, view, visible, live]);

  useEffect(() => {
    if (!visible || !live) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshSoon() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        draft.catchUp();
        session.show(draft.text);
      }, REFRESH_DELAY_MS);
    }
    const subscriptions = [
      onDraftText((_, cause) => cause !== 'caughtUp' && refreshSoon()),
      onDraftKey(refreshSoon),
    ];
    return () => {
      subscriptions.forEach(end => end());
      clearTimeout(timer);
    };
  }, [session, draft, visible, live]);

  return {session, live, refresh};
}
