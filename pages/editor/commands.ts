import {
  copyLineDown,
  deleteLine,
  indentLess,
  indentMore,
  isolateHistory,
  moveLineDown,
  moveLineUp,
  redo,
  selectAll,
  toggleComment,
  undo,
} from '@codemirror/commands';
import {foldAll, unfoldAll} from '@codemirror/language';
import {countColumn, type Text} from '@codemirror/state';
import {EditorView, type Command} from '@codemirror/view';
import type {PageCommand, Place} from '../../src/protocol/editor';
import {FIND_COMMANDS} from './find';
import {MARKDOWN_COMMANDS} from './markdownCommands';
import {scrollExactly} from './scrolling';

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** A place past the end of its line or of the text counts as that end. */
export function offsetOf(doc: Text, {line, column = 1}: Place) {
  const {from, to} = doc.line(clamp(line, 1, doc.lines));
  return clamp(from + column - 1, from, to);
}

export function reveal(view: EditorView, place: Place) {
  const {doc} = view.state;
  const anchor = offsetOf(doc, place);
  view.dispatch({
    selection: {
      anchor,
      head: Math.min(doc.length, anchor + (place.length ?? 0)),
    },
  });
  scrollExactly(view, EditorView.scrollIntoView(anchor, {y: 'center'}));
  view.focus();
}

/** Puts text at the cursor exactly as given, as an undo step of its own. */
export function insert(view: EditorView, text: string) {
  if (!view.state.readOnly) {
    view.dispatch(view.state.replaceSelection(text), {
      annotations: isolateHistory.of('full'),
      scrollIntoView: true,
    });
  }
}

/** Spaces up to the next tab stop, or one more level for the selected lines. */
export const indent: Command = view => {
  const {state} = view;
  const {head, empty} = state.selection.main;
  if (!empty || state.readOnly) {
    return indentMore(view);
  }
  const line = state.doc.lineAt(head);
  const column = countColumn(line.text, state.tabSize, head - line.from);
  const spaces = ' '.repeat(state.tabSize - (column % state.tabSize));
  view.dispatch(state.replaceSelection(spaces), {
    userEvent: 'input.indent',
    scrollIntoView: true,
  });
  return true;
};

export const COMMANDS: Record<
  Exclude<PageCommand, 'find' | 'showProblem'>,
  (view: EditorView) => unknown
> = {
  undo,
  redo,
  focus: view => view.focus(),
  blur: view => view.contentDOM.blur(),
  selectAll,
  outdent: indentLess,
  toggleComment,
  moveLineUp,
  moveLineDown,
  duplicateLine: copyLineDown,
  deleteLine,
  foldAll,
  unfoldAll,
  ...FIND_COMMANDS,
  ...MARKDOWN_COMMANDS,
};
