import {
  ensureSyntaxTree,
  language,
  syntaxTree,
  type Language,
} from '@codemirror/language';
import type {EditorState, Text} from '@codemirror/state';
import type {Tree} from '@lezer/common';
import {webLanguages} from './languages';

// Enough for the parser to recover from starting in the middle of something.
const RUN_UP = 600;
// Up to this far, going on with the full parse is no dearer than starting afresh.
const SHORT_WAY = 3000;
const RAW_TAGS = /<\/?(script|style)\b/gi;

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

const lastRawTags = new WeakMap<Text, string>();

/** An edit keeps most branches of the text, so only those that it changed are read again. */
function lastRawTagIn(text: Text): string {
  let tag = lastRawTags.get(text);
  if (tag === undefined) {
    tag = text.children
      ? text.children.reduceRight(
          (found, child) => found || lastRawTagIn(child),
          '',
        )
      : (text.toString().match(RAW_TAGS)?.at(-1) ?? '');
    lastRawTags.set(text, tag);
  }
  return tag;
}

function languageFrom(state: EditorState, position: number) {
  const own = state.facet(language);
  if (own?.name !== 'html') {
    return own;
  }
  const lastTag = lastRawTagIn(state.doc.slice(0, position)).toLowerCase();
  if (lastTag === '<script') {
    return webLanguages().js;
  }
  return lastTag === '<style' ? webLanguages().css : own;
}

interface Stretch extends PlacedTree {
  from: number;
  to: number;
  own: Language | null;
}

/** Colours, swatches and suggestions all ask about the rows in view. */
const stretches = new WeakMap<Text, Stretch>();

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
  // What follows counts too: a tag may have its closing one already.
  const end = Math.min(state.doc.length, to + RUN_UP);
  const longer = to - tree.length <= SHORT_WAY && ensureSyntaxTree(state, end);
  if (longer) {
    return {tree: longer, offset: 0};
  }
  const own = state.facet(language);
  const known = stretches.get(state.doc);
  if (known?.own === own && known.from <= from && to <= known.to) {
    return known;
  }
  const offset = startBefore(state, Math.max(0, from - RUN_UP));
  const parser = languageFrom(state, offset)?.parser;
  const parsed = parser?.parse(state.sliceDoc(offset, end));
  if (!parsed) {
    return {tree, offset: 0};
  }
  const stretch = {tree: parsed, offset, from, to, own};
  stretches.set(state.doc, stretch);
  return stretch;
}
