import {redoDepth, undoDepth} from '@codemirror/commands';
import type {EditorState} from '@codemirror/state';
import type {EditorView} from '@codemirror/view';
import type {TextType} from '../../src/domain/project/fileTypes';
import type {EditorStatus} from '../../src/protocol/editor';
import {languageAtCursor} from './languages';

// The key row goes with the focus, and must not move a button in mid-click.
const BLUR_DELAY_MS = 150;

export function statusOf(state: EditorState, type: TextType): EditorStatus {
  const {head} = state.selection.main;
  const line = state.doc.lineAt(head);
  return {
    cursor: {line: line.number, column: head - line.from + 1},
    language: languageAtCursor(state, type),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}

export function watchFocus(
  {contentDOM}: EditorView,
  report: (focused: boolean) => void,
) {
  let timer: number | undefined;
  contentDOM.addEventListener('focus', () => {
    clearTimeout(timer);
    report(true);
  });
  contentDOM.addEventListener('blur', () => {
    timer = window.setTimeout(() => report(false), BLUR_DELAY_MS);
  });
}
