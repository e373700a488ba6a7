import {css, cssLanguage} from '@codemirror/lang-css';
import {html, htmlLanguage} from '@codemirror/lang-html';
import {javascript, javascriptLanguage} from '@codemirror/lang-javascript';
import {json} from '@codemirror/lang-json';
import {syntaxTree} from '@codemirror/language';
import type {EditorState, Extension} from '@codemirror/state';
import type {TextType} from '../../../src/domain/project/fileTypes';
import {LANGUAGE_PARTS} from './partList';
import {runPart} from './runPart';

const PLAIN: Extension = [];
const markup = html({autoCloseTags: false, selfClosingTags: true});

const loaded = new Map<TextType, Extension>([
  ['html', markup],
  ['svg', markup],
  ['css', css()],
  ['js', javascript()],
  ['json', json()],
]);

/** Plain text until the language's part has been loaded. */
export const languageOf = (type: TextType) => loaded.get(type) ?? PLAIN;

export const missingPart = (type: TextType) =>
  LANGUAGE_PARTS.find(part => part === type && !loaded.has(type));

export function addLanguage(type: TextType, source: string) {
  if (missingPart(type)) {
    loaded.set(type, runPart(source));
  }
}

const EMBEDDED_TYPES = {style: 'css', script: 'js'} as const;

/** The language that the cursor is in, which in markup need not be the file's. */
export function languageAtCursor(state: EditorState, type: TextType): TextType {
  if (type !== 'html' && type !== 'php' && type !== 'svg') {
    return type;
  }
  const {head} = state.selection.main;
  if (cssLanguage.isActiveAt(state, head)) {
    return 'css';
  }
  if (javascriptLanguage.isActiveAt(state, head)) {
    return 'js';
  }
  // Straight after <style> or <script> there is no inner tree to ask.
  const before = syntaxTree(state).resolveInner(head, -1);
  const name =
    before.name === 'EndTag' &&
    before.matchContext(['OpenTag']) &&
    before.parent?.getChild('TagName');
  const tag = name && state.sliceDoc(name.from, name.to).toLowerCase();
  if (tag === 'style' || tag === 'script') {
    return EMBEDDED_TYPES[tag];
  }
  return htmlLanguage.isActiveAt(state, head) ? 'html' : type;
}
