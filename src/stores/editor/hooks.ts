import {useState} from 'react';
import {useStore} from 'zustand';
import {EditorSession} from './EditorSession';
import type {EditorSessionState} from './state';

/** One editor's state and commands, which its bars and its screen share. */
export const useEditorSession = () => useState(() => new EditorSession())[0];

export const useEditorState = <Value>(
  session: EditorSession,
  select: (state: EditorSessionState) => Value,
) => useStore(session.store, select);
