import type {EditorState} from '@codemirror/state';
import type {SyntaxNode} from '@lezer/common';
import {treeAround} from '../nearbyTree';
import {assistedFile} from './services';

export type Language = 'html' | 'css' | 'js';

/** The code around the cursor, in the language that is written there. */
export interface Place {
  language: Language;
  /** The innermost syntax node's name. */
  node: string;
  before: string;
  after: string;
}

// A fixed reach keeps the work for each key the same in a file of any size.
const REACH = 3000;
const BY_TOP_NODE: Record<string, Language> = {
  Document: 'html',
  StyleSheet: 'css',
  Styles: 'css',
  Script: 'js',
};

/** Undefined in comments, and in text that is not HTML, CSS or JavaScript. */
export function placeAt(state: EditorState, at: number): Place | undefined {
  const {type} = state.facet(assistedFile);
  if (type !== 'html' && type !== 'css' && type !== 'js') {
    return undefined;
  }
  const {tree, offset} = treeAround(state, at, at);
  // The tree itself would start from its last answer, and can miss a style attribute.
  const node = tree.topNode.resolveInner(at - offset, -1);
  let top: SyntaxNode = node;
  while (top.parent && !top.type.isTop) {
    top = top.parent;
  }
  const language = BY_TOP_NODE[top.name];
  if (!language || node.name.includes('Comment')) {
    return undefined;
  }
  // A style attribute reads like the inside of a rule.
  const opening = top.name === 'Styles' ? '{' : '';
  return {
    language,
    node: node.name,
    before:
      opening + state.sliceDoc(Math.max(offset + top.from, at - REACH), at),
    after: state.sliceDoc(at, at + 40),
  };
}
