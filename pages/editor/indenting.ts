import {forceParsing, indentOnInput, syntaxTree} from '@codemirror/language';
import {Prec, type Extension} from '@codemirror/state';
import {keymap, type Command} from '@codemirror/view';

// Any further behind, and copying the last line's indentation beats the wait.
const LONGEST_CATCH_UP = 30_000;
const LONGEST_WAIT_MS = 300;
// Enough to take in a closing tag just after the cursor.
const AHEAD = 200;

/** The parser gets 20 ms a key, which on a slow phone can leave it short of the cursor. */
export const parseToCursor: Command = view => {
  const {doc, selection} = view.state;
  const wanted = Math.min(doc.length, selection.main.head + AHEAD);
  const behind = wanted - syntaxTree(view.state).length;
  if (behind > 0 && behind <= LONGEST_CATCH_UP) {
    forceParsing(view, wanted, LONGEST_WAIT_MS);
  }
  return false;
};

export const indenting = (): Extension => [
  Prec.highest(keymap.of([{key: 'Enter', run: parseToCursor}])),
  indentOnInput(),
];
