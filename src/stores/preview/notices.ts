import {ENTRY_PAGE} from '../../domain/project/files';
import {fileTypeOf} from '../../domain/project/fileTypes';
import {resolveAddress} from '../../domain/references/addresses';
import type {Departure} from '../../protocol/previewReports';
import type {PreviewNotice} from './state';

export const QUESTION_NOTICE: PreviewNotice = {
  message: 'The page asks a question. Tap Run to answer.',
};

const LEADS = {
  link: 'This link leads to',
  form: 'This form would be sent to',
  script: 'A script tried to open',
};

/** Says where a blocked navigation led, and offers that page if it is here. */
export function departureNotice(
  {by, address}: Departure,
  fromPath: string,
  paths: string[],
): PreviewNotice {
  if (by === 'download') {
    return {
      message: `The preview blocks downloads, so ${address} was not saved.`,
    };
  }
  const target = resolveAddress(fromPath, address);
  if (target.kind !== 'file') {
    const place = by === 'form' ? address.replace(/\?.*/, '') : address;
    return {message: `${LEADS[by]} ${place}. The preview stays on your page.`};
  }
  // A web server shows a folder's own index page.
  const path = [target.path, `${target.path}/${ENTRY_PAGE}`].find(each =>
    paths.includes(each),
  );
  if (!path) {
    return {
      message: `${LEADS[by]} ${target.path}, which is not in this project.`,
    };
  }
  if (by === 'form' && path === fromPath) {
    return {
      message: 'The form is ready to send, but the preview sends no forms.',
    };
  }
  const {query, hash} = target;
  return fileTypeOf(path) === 'html'
    ? {message: `${LEADS[by]} ${path}.`, offer: {path, query, hash}}
    : {message: `${LEADS[by]} ${path}. The preview shows only HTML pages.`};
}
