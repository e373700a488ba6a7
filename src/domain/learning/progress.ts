import type {ItemRef} from './course';
import type {Progress, ProgressStatus} from './record';

/** By item id. An item that was never started has no entry. */
export type ProgressMap = Partial<Record<string, Progress>>;

export type ProgressChange = Partial<
  Pick<Progress, 'status' | 'step' | 'hintsUsed'>
>;

const isDone = (status?: ProgressStatus) =>
  status === 'done' || status === 'done_with_help';

/**
 * Any change starts the item. The first way of finishing it stands: seeing the
 * solution later takes nothing away, and copying it out earns nothing more.
 */
export function advance(
  item: ItemRef,
  before: Progress | undefined,
  change: ProgressChange,
  at: string,
): Progress {
  const status =
    before && isDone(before.status)
      ? before.status
      : (change.status ?? 'in_progress');
  return {
    itemId: item.id,
    itemType: item.type,
    status,
    step: change.step ?? before?.step ?? 0,
    hintsUsed: change.hintsUsed ?? before?.hintsUsed ?? 0,
    completedAt: before?.completedAt ?? (isDone(status) ? at : null),
    updatedAt: at,
  };
}

export const countDone = (items: ItemRef[], progress: ProgressMap) =>
  items.filter(({id}) => isDone(progress[id]?.status)).length;

export const percentDone = (items: ItemRef[], progress: ProgressMap) =>
  Math.floor((100 * countDone(items, progress)) / Math.max(items.length, 1));

/** The first unfinished item after this one, going round to the start. */
export function nextUnfinished<Item extends ItemRef>(
  items: Item[],
  progress: ProgressMap,
  afterId?: string,
): Item | undefined {
  const from = items.findIndex(({id}) => id === afterId) + 1;
  return [...items.slice(from), ...items.slice(0, from)].find(
    ({id}) => !isDone(progress[id]?.status),
  );
}

/** What the learner last worked on or, if that is finished, what follows it. */
export function itemToContinue<Item extends ItemRef>(
  items: Item[],
  progress: ProgressMap,
): Item | undefined {
  const touched = (item?: Item) => (item && progress[item.id]?.updatedAt) ?? '';
  const latest = items.reduce<Item | undefined>(
    (found, item) => (touched(item) > touched(found) ? item : found),
    undefined,
  );
  return latest && !isDone(progress[latest.id]?.status)
    ? latest
    : nextUnfinished(items, progress, latest?.id);
}
