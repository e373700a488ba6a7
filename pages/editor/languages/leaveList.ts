import {syntaxTree} from '@codemirror/language';
import type {StateCommand} from '@codemirror/state';

const EMPTY_ITEM = /^(?:[-+*]|\d+[.)]) +(?:\[ \] *)?$/;

/**
 * Enter on an empty item ends a Markdown list with a blank line. Without one,
 * the next paragraph would be read as part of the last item.
 */
export const leaveList: StateCommand = ({state, dispatch}) => {
  const {head, empty} = state.selection.main;
  const {from, to, text} = state.doc.lineAt(head);
  const inCode = () =>
    syntaxTree(state).resolve(from, 1).matchContext(['FencedCode']);
  if (!empty || head < to || from === 0 || !EMPTY_ITEM.test(text) || inCode()) {
    return false;
  }
  const insert = state.doc.lineAt(from - 1).text.trim() ? '\n' : '';
  dispatch(
    state.update({
      changes: {from, to, insert},
      selection: {anchor: from + insert.length},
      scrollIntoView: true,
      userEvent: 'input',
    }),
  );
  return true;
};
