import {cssLanguage} from '@codemirror/lang-css';
import {javascriptLanguage} from '@codemirror/lang-javascript';
import {language, syntaxTree} from '@codemirror/language';
import type {EditorState} from '@codemirror/state';
import type {Tree} from '@lezer/common';

// Enough for the parser to recover from starting in the middle of something.
const RUN_UP = 600;

/** A tree whose positions count from `offset` in the document. */
export interface PlacedTree {
  tree: Tree;
  offset: number;
}

/** The start of a line or, in minified code, of a statement, rule or key. */
function startBefore(state: EditorState, position: number) {
  const {from} = state.doc.lineAt(position);
  const earliest = position - RUN_UP;
  return from >= earliest
    ? from
    : earliest + state.sliceDoc(earliest, position).search(/[;}]|[,{]"\w/) + 1;
}

function languageFrom(state: EditorState, position: number) {
  const own = state.facet(language);
  if (own?.name !== 'html') {
    return own;
  }
  const lastTag = state
    .sliceDoc(0, position)
    .match(/<\/?(script|style)\b/gi)
    ?.at(-1)
    ?.toLowerCase();
  if (lastTag === '<script') {
    return javascriptLanguage;
  }
  return lastTag === '<style' ? cssLanguage : own;
}

/**
 * The document's tree if it has got this far. The full parse runs from the
 * top, and takes seconds to reach the middle of a large file, so until then
 * this stretch is parsed alone.
 */
export function treeAround(
  state: EditorState,
  from: number,
  to: number,
): PlacedTree {
  const tree = syntaxTree(state);
  if (tree.length >= to) {
    return {tree, offset: 0};
  }
  const offset = startBefore(state, Math.max(0, from - RUN_UP));
  const parser = languageFrom(state, offset)?.parser;
  return parser
    ? {tree: parser.parse(state.sliceDoc(offset, to + RUN_UP)), offset}
    : {tree, offset: 0};
}
