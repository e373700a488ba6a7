import {checkText} from '../../../../src/domain/checks';
import {findStyleNames} from '../../../../src/domain/languages/styleNames';
import type {AssistedFile} from '../services';

interface CheckInput extends AssistedFile {
  text: string;
  /** The project's files, if the text belongs to one. */
  paths?: string[];
}

/** The reading of whole files, which is kept off the typing thread. */
export const checkJobs = {
  check: ({name, type, text, paths}: CheckInput) =>
    checkText(type, text, paths && {path: name, paths}),
  styleNames: ({type, text}: {type: 'html' | 'css'; text: string}) =>
    findStyleNames(type, text),
};
