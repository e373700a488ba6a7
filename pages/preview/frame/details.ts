import {LIMITS} from '../../../src/domain/limits';
import {shorten} from '../../../src/domain/text/wording';
import type {ConsoleEntry} from '../../../src/protocol/previewReports';
import {isObject, membersOf, summarise, type Members} from './values';

const MOST_ROWS = 500;

interface Branch {
  text: string;
  value?: unknown;
  /** The objects that it is inside, so that a circle ends. */
  within: unknown[];
  branches?: Branch[];
}

function readableMembers(value: object): Members {
  try {
    return membersOf(value);
  } catch {
    return {shown: [], more: 0};
  }
}

function branchesOf({value, within}: Branch): Branch[] {
  if (!isObject(value) || within.includes(value)) {
    return [];
  }
  const {shown, more} = readableMembers(value);
  const path = [...within, value];
  return [
    ...shown.map(([key, member]) => ({
      text: shorten(`${key && `${key}: `}${summarise(member, 1)}`, 250),
      value: member,
      within: path,
    })),
    ...(more > 0 ? [{text: `… ${more} more`, within}] : []),
  ];
}

const flatten = (
  branches: Branch[],
  depth: number,
): {depth: number; text: string}[] =>
  branches.flatMap(branch => [
    {depth, text: branch.text},
    ...flatten(branch.branches ?? [], depth + 1),
  ]);

/** What the objects hold at this moment, level by level until an entry is full. */
export function detailsOf(values: unknown[]): ConsoleEntry['details'] {
  const objects = values.filter(isObject).slice(0, 20);
  const roots: Branch[] = objects.map(value => ({
    text: objects.length > 1 ? shorten(summarise(value, 1), 250) : '',
    value,
    within: [],
  }));
  const queue = [...roots];
  let room: number = LIMITS.consoleEntryLength;
  for (const branch of queue) {
    if (room <= 0 || queue.length > MOST_ROWS) {
      break;
    }
    branch.branches = branchesOf(branch);
    queue.push(...branch.branches);
    room -= branch.branches.reduce((sum, {text}) => sum + text.length, 0);
  }
  const rows = flatten(
    roots.length > 1 ? roots : (roots[0]?.branches ?? []),
    0,
  );
  return rows.length > 0 ? rows : undefined;
}
