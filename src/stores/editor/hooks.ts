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

const COLUMN_EVERY_MS = 400;

/**
 * The cursor, for showing. In a quick run of keys the column catches up only
 * now and then, since drawing it is a quarter of the work of a key.
 */
export function useShownCursor({store}: EditorSession) {
  const [shown, setShown] = useState(store.getState().cursor);

  useLayoutEffect(() => {
    let shownAt = -Infinity;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function show() {
      clearTimeout(timer);
      timer = undefined;
      shownAt = Date.now();
      setShown(store.getState().cursor);
    }
    const unsubscribe = store.subscribe(({cursor}, before) => {
      const wait = COLUMN_EVERY_MS - Math.abs(Date.now() - shownAt);
      if (shallow(cursor, before.cursor)) {
        return;
      }
      if (wait > 0 && cursor.line === before.cursor.line) {
        timer ??= setTimeout(show, wait);
      } else {
        show();
      }
    });
    setShown(store.getState().cursor);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return shown;
}
