import type {Splice} from '../../protocol/editor';

/**
 * Replays the page's edits. A run that moves forwards, as typing and Replace
 * all do, copies the text once rather than once for each splice.
 */
export function applySplices(text: string, splices: Splice[]): string {
  // The page counts every line end as one character.
  let rest = text.replace(/\r\n?/g, '\n');
  let read = 0;
  let done: string[] = [];
  let doneLength = 0;
  for (const [from, to, insert] of splices) {
    if (from < doneLength) {
      rest = done.join('') + rest.slice(read);
      done = [];
      read = doneLength = 0;
    }
    done.push(rest.slice(read, read + from - doneLength), insert);
    read += to - doneLength;
    doneLength = from + insert.length;
  }
  return done.join('') + rest.slice(read);
}
