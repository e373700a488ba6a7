const SLICE_MS = 16;
// Drawing a progress bar can take as long as a slice.
const PROGRESS_EVERY_MS = 250;

const since = (time: number) => Math.abs(Date.now() - time);

/** Thrown by `breathe` once the work has been cancelled. */
export class Cancelled extends Error {}

/** Lets long work share the app's thread with touches and drawing. */
export interface Slices {
  /**
   * Await it between small steps, with the share of the work that is done
   * (0 to 1). It pauses only when the current slice of time is used up.
   */
  breathe(done?: number): Promise<void>;
  /** For a step that is `size` long and begins at `start`, out of `total`. */
  part(start: number, size: number, total: number): Slices;
}

/** Lets whatever is waiting for the thread go first. */
export const nextTask = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

export function startSlices(
  onProgress?: (done: number) => void,
): Slices & {cancel(): void} {
  let cancelled = false;
  let reached = 0;
  let sliceStart = Date.now();
  let reportedAt = sliceStart;
  let nextTurn: Promise<void> | undefined;

  // A timer is held back by some milliseconds, so it is set while the slice runs.
  const bookTurn = () =>
    (nextTurn = nextTask().then(() => (nextTurn = undefined)));

  const between = (from: number, span: number): Slices => ({
    async breathe(done = 0) {
      reached = Math.max(reached, from + done * span);
      if (since(sliceStart) >= SLICE_MS && !cancelled) {
        if (since(reportedAt) >= PROGRESS_EVERY_MS) {
          reportedAt = Date.now();
          onProgress?.(reached);
        }
        await (nextTurn ?? bookTurn());
        bookTurn();
        sliceStart = Date.now();
      }
      if (cancelled) {
        throw new Cancelled('Cancelled.');
      }
    },
    part(start, size, total) {
      const unit = total > 0 ? span / total : 0;
      return between(from + start * unit, size * unit);
    },
  });

  return {
    ...between(0, 1),
    cancel() {
      cancelled = true;
    },
  };
}

/** Works through `length` bytes or characters, `pieceSize` at a time. */
export async function inPieces(
  length: number,
  pieceSize: number,
  slices: Slices,
  take: (start: number, end: number) => unknown,
) {
  for (let start = 0; start < length; start += pieceSize) {
    const end = Math.min(length, start + pieceSize);
    await take(start, end);
    await slices.breathe(end / length);
  }
}

/** Works through items in turn, each with a share of the progress by its weight. */
export async function inTurn<Item, Result>(
  items: readonly Item[],
  slices: Slices,
  take: (item: Item, part: Slices, index: number) => Promise<Result>,
  weigh: (item: Item) => number = () => 1,
): Promise<Result[]> {
  const total = items.reduce((sum, item) => sum + weigh(item), 0);
  const results: Result[] = [];
  let start = 0;
  for (const item of items) {
    const part = slices.part(start, weigh(item), total);
    results.push(await take(item, part, results.length));
    await part.breathe(1);
    start += weigh(item);
  }
  return results;
}
