import {insertBracket} from '@codemirror/autocomplete';
import {Prec, type Extension} from '@codemirror/state';
import {EditorView, runScopeHandlers} from '@codemirror/view';
import type {NamedKey} from '../../src/protocol/editor';
import {closesAutomatically} from './autoClosing';

/**
 * On Android CodeMirror would take input through an EditContext, which keeps
 * the last file's text after `setState`, so keys would land in the wrong place.
 */
export function createView(parent: Element) {
  Object.assign(EditorView, {EDIT_CONTEXT: false});
  return new EditorView({parent});
}

/**
 * Call before the app moves the cursor or changes the text. Otherwise the
 * keyboard goes on with the word that it was composing, and writes over it.
 */
export function finishWord(view: EditorView) {
  if (view.compositionStarted) {
    view.contentDOM.blur();
    view.focus();
  }
}

/** Enters text as the keyboard would, so pairs close and lines reindent. */
export function typeText(view: EditorView, text: string) {
  for (const character of view.state.readOnly ? '' : text) {
    const {state} = view;
    const paired =
      closesAutomatically(state) && insertBracket(state, character);
    view.dispatch(
      paired ||
        state.update(state.replaceSelection(character), {
          userEvent: 'input.type',
          scrollIntoView: true,
        }),
    );
  }
}

export function pressKey(view: EditorView, key: NamedKey) {
  runScopeHandlers(view, new KeyboardEvent('keydown', {key}), 'editor');
}

/** What a keyboard puts in, what it takes out to do so, and the key that was pressed. */
const SMART_PUNCTUATION: [put: RegExp, taken: string, pressed: string][] = [
  [/^[“”„]$/, '', '"'],
  [/^[‘’‚]$/, '', "'"],
  [/^[–—]$/, '-', '-'],
  [/^…$/, '..', '.'],
  [/^\. $/, ' ', ' '],
];

const undoSmartPunctuation = EditorView.inputHandler.of(
  (view, from, to, text) => {
    const {state} = view;
    const replaced = state.selection.main.empty ? state.sliceDoc(from, to) : '';
    const pressed = SMART_PUNCTUATION.find(
      ([put, taken]) => taken === replaced && put.test(text),
    )?.[2];
    if (pressed) {
      typeText(view, pressed);
    }
    return pressed !== undefined;
  },
);

/**
 * CodeMirror already asks the keyboard for no autocorrect, capitals or spell
 * check. Some keyboards curl quotes and join dashes all the same.
 */
export const literalTyping = (): Extension =>
  Prec.highest(undoSmartPunctuation);
