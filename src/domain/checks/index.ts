import type {FileType} from '../fileTypes';
import {inspectCss} from './css';
import {inspectHtml} from './html';
import {inspectJs} from './js';
import {inspectJson} from './json';
import {problemsOf, type Problem, type Report} from './report';

export type {Fix, Problem, TextEdit} from './report';

const INSPECTORS: Partial<Record<FileType, (report: Report) => void>> = {
  html: inspectHtml,
  css: inspectCss,
  js: inspectJs,
  json: inspectJson,
};

/** The mistakes in a file, in the order they appear. */
export function checkText(type: FileType, text: string): Problem[] {
  const inspect = INSPECTORS[type];
  return inspect ? problemsOf(text, inspect) : [];
}
