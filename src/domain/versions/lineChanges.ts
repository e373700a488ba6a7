import {diffArrays} from 'diff/lib/diff/array.js';
import {sharedEnds} from '../text/sharedEnds';

const CONTEXT_LINES = 2;
/** The search for the shortest difference takes the square of this. */
const MOST_EDITS_SOUGHT = 600;

export type ChangeRow =
  | {kind: 'same' | 'added' | 'removed'; line: number; text: string}
  | {kind: 'skipped'; count: number};

interface Run {
  added?: boolean;
  removed?: boolean;
  value: string[];
}

function runsBetween(before: string[], after: string[]): Run[] {
  const {head, tail} = sharedEnds(before, after);
  const going = before.slice(head, before.length - tail);
  const coming = after.slice(head, after.length - tail);
  const middle = diffArrays(going, coming, {
    maxEditLength: MOST_EDITS_SOUGHT,
  }) ?? [
    {removed: true, value: going},
    {added: true, value: coming},
  ];
  return [
    {value: before.slice(0, head)},
    ...middle,
    {value: before.slice(before.length - tail)},
  ];
}

/**
 * The lines that turn one text into the other, with a little around them.
 * A removed line has its number in `before`; the others have theirs in `after`.
 */
export function lineChanges(before: string, after: string): ChangeRow[] {
  if (before === after) {
    return [];
  }
  const runs = runsBetween(before.split('\n'), after.split('\n'));
  const next = {before: 1, after: 1};
  return runs.flatMap(({added, removed, value}, index) => {
    const first = removed ? next.before : next.after;
    next.before += added ? 0 : value.length;
    next.after += removed ? 0 : value.length;
    const changed = added ? 'added' : 'removed';
    const kind = added || removed ? changed : 'same';
    const rows = (from: number, to: number): ChangeRow[] =>
      value
        .slice(from, to)
        .map((text, offset) => ({kind, text, line: first + from + offset}));

    const lead = index === 0 ? 0 : CONTEXT_LINES;
    const trail = index === runs.length - 1 ? 0 : CONTEXT_LINES;
    const count = value.length - lead - trail;
    return kind === 'same' && count > 1
      ? [
          ...rows(0, lead),
          {kind: 'skipped', count},
          ...rows(lead + count, value.length),
        ]
      : rows(0, value.length);
  });
}
