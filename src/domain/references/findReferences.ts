import type {FileType} from '../project/fileTypes';
import {referencesInCss} from './inCss';
import {referencesInHtml} from './inHtml';
import {referencesInScript} from './inScript';
import type {Reference} from './reference';

const FINDERS: Partial<Record<FileType, (text: string) => Reference[]>> = {
  html: referencesInHtml,
  css: referencesInCss,
  js: referencesInScript,
};

/** Every address that a file holds, in order. */
export const findReferences = (type: FileType, text: string): Reference[] =>
  FINDERS[type]?.(text) ?? [];
