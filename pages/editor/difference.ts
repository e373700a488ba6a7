import {sharedEnds} from '../../src/domain/text/sharedEnds';

/** One change that spares the common start and end, and so most cursors and folds. */
export function difference(before: string, after: string) {
  const {head, tail} = sharedEnds(before, after);
  return {
    from: head,
    to: before.length - tail,
    insert: after.slice(head, after.length - tail),
  };
}
