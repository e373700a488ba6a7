import {syntaxTree} from '@codemirror/language';
import type {EditorState, Extension} from '@codemirror/state';
import type {TextType} from '../../../src/domain/project/fileTypes';
import type {LanguagePart} from '../../../src/protocol/editor';
import {FURTHER_LANGUAGES} from './partList';
import {packages, runPart, type Languages} from './runPart';

const PLAIN: Extension = [];

const loaded: Languages = {};
const partsRun = new Set<LanguagePart>();

/** Plain text until the language has been loaded. */
export const languageOf = (type: TextType) => loaded[type] ?? PLAIN;

/** HTML and the two that it can hold. */
export const webLanguages = () => ({
  html: packages['@codemirror/lang-html']?.htmlLanguage,
  css: packages['@codemirror/lang-css']?.cssLanguage,
  js: packages['@codemirror/lang-javascript']?.javascriptLanguage,
});

export async function loadLanguage(
  type: TextType,
  sourceOf: (part: LanguagePart) => Promise<string>,
) {
  const missing = (
    ['web', ...FURTHER_LANGUAGES.filter(part => part === type)] as const
  ).filter(part => !partsRun.has(part));
  const sources = await Promise.all(missing.map(sourceOf));
  missing.forEach((part, index) => {
    if (!partsRun.has(part)) {
      Object.assign(loaded, runPart(sources[index]!));
      partsRun.add(part);
    }
  });
}

const EMBEDDED_TYPES = {style: 'css', script: 'js'} as const;

/** The language that the cursor is in, which in markup need not be the file's. */
export function languageAtCursor(state: EditorState, type: TextType): TextType {
  if (type !== 'html' && type !== 'php' && type !== 'svg') {
    return type;
  }
  const {head} = state.selection.main;
  const {html, css, js} = webLanguages();
  if (css?.isActiveAt(state, head)) {
    return 'css';
  }
  if (js?.isActiveAt(state, head)) {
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
  return html?.isActiveAt(state, head) ? 'html' : type;
}
