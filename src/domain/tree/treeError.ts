import type {Problem} from '../checks/report';
import {positionFinder, type Position} from '../text/positions';
import {wholeLetters} from './labels';

const SIDE_LENGTH = 16;
const LONGEST_MARK = 24;

export interface TreeError extends Position {
  message: string;
  offset: number;
  /** The text around the place, on one line. `marked` is empty at the very end. */
  excerpt: {before: string; marked: string; after: string};
}

export function treeError(
  text: string,
  {message, from, to}: Problem,
): TreeError {
  const markEnd = Math.min(Math.max(to, from + 1), from + LONGEST_MARK);
  const oneLine = (start: number, end: number) =>
    text.slice(Math.max(0, start), end).replace(/[ \t\n]+/g, ' ');
  // Indentation folds away, so look further than will be shown.
  const before = oneLine(from - 20 * SIDE_LENGTH, from);
  const after = oneLine(markEnd, markEnd + 20 * SIDE_LENGTH);
  return {
    message,
    offset: from,
    ...positionFinder(text)(from),
    excerpt: {
      before:
        (before.length > SIDE_LENGTH ? '…' : '') +
        wholeLetters(before.slice(-SIDE_LENGTH)),
      marked: wholeLetters(oneLine(from, markEnd)),
      after: wholeLetters(after.slice(0, 4 * SIDE_LENGTH)),
    },
  };
}
