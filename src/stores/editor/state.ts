import {createStore} from 'zustand';
import type {TextType} from '../../domain/project/fileTypes';
import type {ListedProblem} from '../../protocol/assist';
import type {EditorStatus, FindQuery, Matches} from '../../protocol/editor';
import type {Draft} from '../drafts';

/** With a draft it can be edited; with a text it can only be read. */
export type EditorDocument = {id: string; name: string; type: TextType} & (
  {draft: Draft; text?: undefined} | {text: string; draft?: undefined}
);

/** A new object whenever the text is replaced from outside the editor. */
export type ShownDocument = EditorDocument & {tooLarge: boolean};

/** A slow page may yet arrive; a failed one waits for Reload. */
export type PagePhase = 'loading' | 'slow' | 'failed' | 'ready';

export interface EditorSessionState extends EditorStatus {
  phase: PagePhase;
  /** Counts the times that the page was started afresh. */
  starts: number;
  document: ShownDocument | null;
  readOnly: boolean;
  focused: boolean;
  /** An edit is what last moved the cursor. */
  typing: boolean;
  formatting: boolean;
  problems: ListedProblem[];
  /** Null while Find is closed. */
  query: FindQuery | null;
  /** Counts the times that Find was asked for. */
  finds: number;
  matches: Matches | null;
  askingForLine: boolean;
}

export const createEditorStore = () =>
  createStore<EditorSessionState>(() => ({
    phase: 'loading',
    starts: 0,
    document: null,
    readOnly: true,
    focused: false,
    typing: false,
    formatting: false,
    cursor: {line: 1, column: 1},
    language: 'text',
    canUndo: false,
    canRedo: false,
    problems: [],
    query: null,
    finds: 0,
    matches: null,
    askingForLine: false,
  }));

export type SessionStore = ReturnType<typeof createEditorStore>;
