import {LIMITS} from '../../domain/limits';
import {countOf} from '../../domain/text/wording';
import {isRepeat} from '../../protocol/previewConsole';
import type {ConsoleEntry} from '../../protocol/previewReports';

export type LoggedEntry = ConsoleEntry & {id: number};

let lastId = 0;

/** Counts repeats, and keeps the newest entries. */
export function appendEntries(
  log: LoggedEntry[],
  entries: ConsoleEntry[],
): LoggedEntry[] {
  const all = [...log];
  for (const entry of entries) {
    const last = all[all.length - 1];
    if (last && isRepeat(last, entry)) {
      all[all.length - 1] = {...last, count: last.count + entry.count};
    } else {
      all.push({...entry, id: ++lastId});
    }
  }
  return all.slice(-LIMITS.consoleEntries);
}

const TALLIES = [
  {levels: ['error'], noun: 'error', tone: 'bad'},
  {levels: ['warn'], noun: 'warning', tone: 'warn'},
  {levels: ['log', 'info'], noun: 'log', tone: 'inkFaint'},
] as const;

/** How many there are of the gravest kind of entry: "2 errors". */
export function tally(entries: LoggedEntry[]) {
  for (const {levels, noun, tone} of TALLIES) {
    const count = entries
      .filter(entry => levels.some(level => level === entry.level))
      .reduce((sum, entry) => sum + entry.count, 0);
    if (count > 0) {
      return {text: countOf(count, noun), tone};
    }
  }
  return undefined;
}

/** `expanded` is undefined for a row with nothing inside it. */
export type ConsoleRow = {key: string; expanded?: boolean} & (
  {entry: LoggedEntry} | {depth: number; text: string}
);

function detailRows(
  {id, details = []}: LoggedEntry,
  open: ReadonlySet<string>,
) {
  const rows: ConsoleRow[] = [];
  let deepestShown = 0;
  details.forEach(({depth, text}, index) => {
    if (depth <= deepestShown) {
      const key = `${id}.${index}`;
      const hasMore = (details[index + 1]?.depth ?? 0) > depth;
      const expanded = hasMore ? open.has(key) : undefined;
      deepestShown = expanded ? depth + 1 : depth;
      rows.push({key, depth, text, expanded});
    }
  });
  return rows;
}

/** The entries, each followed by the parts of it whose keys are `open`. */
export const consoleRows = (
  entries: LoggedEntry[],
  open: ReadonlySet<string>,
) =>
  entries.flatMap((entry): ConsoleRow[] => {
    const key = String(entry.id);
    const expanded = entry.details && open.has(key);
    return [
      {key, entry, expanded},
      ...(expanded ? detailRows(entry, open) : []),
    ];
  });
