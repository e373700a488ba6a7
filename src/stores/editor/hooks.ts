import {useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import {EditorSession} from './EditorSession';
import type {EditorSessionState} from './state';

/** One editor's state and commands, which its bars and its screen share. */
export const useEditorSession = () => useState(() => new EditorSession())[0];

export const useEditorState = <Value>(
  session: EditorSession,
  select: (state: EditorSessionState) => Value,
) => useStore(session.store, select);

const TYPING_PAUSE_MS = 400;

/**
 * The cursor, for showing. During typing the column waits for a pause, since
 * drawing it would be a quarter of the work of a key.
 */
export function useShownCursor({store}: EditorSession) {
  const [shown, setShown] = useState(store.getState().cursor);

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = () => setShown(store.getState().cursor);
    const unsubscribe = store.subscribe(({cursor, typing}, before) => {
      if (shallow(cursor, before.cursor)) {
        return;
      }
      clearTimeout(timer);
      if (typing && cursor.line === before.cursor.line) {
        timer = setTimeout(show, TYPING_PAUSE_MS);
      } else {
        show();
      }
    });
    show();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return shown;
}
