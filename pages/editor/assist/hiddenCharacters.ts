import {EditorView, highlightSpecialChars} from '@codemirror/view';

// Joiners are left out: emoji and several scripts are written with them.
const UNSEEN = /[\u00a0\u2000-\u200a\u202a-\u202f\u205f\u2060]/;

/** Shows a dot for each character that would look like a space, or like nothing. */
export const hiddenCharacters = [
  highlightSpecialChars({addSpecialChars: UNSEEN}),
  EditorView.theme({'.cm-specialChar': {color: 'var(--warn)'}}),
];
