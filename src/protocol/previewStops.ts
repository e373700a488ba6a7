import {RUN_LIMIT_MS} from '../domain/preview/previewRules';
import type {Place, Stop} from './previewReports';

const LIMIT = `${RUN_LIMIT_MS / 1000} seconds`;

const WORDING: Record<Stop['reason'], [subject: string, rest: string]> = {
  loop: ['A loop', `ran for over ${LIMIT}. Check that it can end.`],
  calls: ['A function', `kept being called for over ${LIMIT}.`],
  timers: ['A script', 'started more timers than a page can run.'],
  promises: ['A script', 'kept making promises without a break.'],
  elements: ['A script', 'added more elements than a page can show.'],
  dialogs: ['A script', 'kept opening dialogs.'],
  left: ['A script', 'tried to leave the page, which the preview blocks.'],
  silent: ['The page', `did not respond for ${LIMIT}. A script may be stuck.`],
};

export const describePlace = ({path, line}: Place) => `${path}:${line}`;

export function describeStop({reason, place}: Stop): string {
  const [subject, rest] = WORDING[reason];
  return `${subject} ${place ? `at ${describePlace(place)} ` : ''}${rest}`;
}
