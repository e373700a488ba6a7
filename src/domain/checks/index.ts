import type {FileType} from '../project/fileTypes';
import {inspectCss} from './css';
import {inspectHtml} from './html';
import {inspectJs} from './js';
import {inspectJson} from './json';
import {inspectReferences, type ProjectPlace} from './missingFiles';
import {problemsOf, type Problem, type Report} from './report';

export type {Fix, Problem} from './report';

const INSPECTORS: Partial<Record<FileType, (report: Report) => void>> = {
  html: inspectHtml,
  css: inspectCss,
  js: inspectJs,
  json: inspectJson,
};

/** The mistakes in a file, in order; with `project`, its missing files too. */
export const checkText = (
  type: FileType,
  text: string,
  project?: ProjectPlace,
): Problem[] =>
  problemsOf(text, report => {
    INSPECTORS[type]?.(report);
    if (project) {
      inspectReferences(report, type, project);
    }
  });
