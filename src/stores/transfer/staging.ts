import type {Stage} from '../../domain/data/repository';
import {MB} from '../../domain/limits';

const BATCH = {characters: MB, rows: 200};

/**
 * Gathers rows, so that a write is neither one small row nor a whole project.
 * The next rows are gathered while one write runs, so only `flush` proves them stored.
 */
export function inBatches<Row extends {content: string}>(
  write: (rows: Row[]) => Promise<void>,
) {
  let rows: Row[] = [];
  let characters = 0;
  let writing = Promise.resolve();
  async function send() {
    await writing;
    if (rows.length > 0) {
      writing = write(rows);
      // The next call reports a failure, unless the work has been given up by then.
      writing.catch(() => {});
    }
    rows = [];
    characters = 0;
  }
  async function add(row: Row) {
    rows.push(row);
    characters += row.content.length;
    if (characters >= BATCH.characters || rows.length >= BATCH.rows) {
      await send();
    }
  }
  async function flush() {
    await send();
    await writing;
  }
  return {add, flush};
}

/** Never hides the first error: what stays is cleared when the database next opens. */
export const abandon = (...stages: Stage[]) =>
  Promise.allSettled(stages.map(stage => stage.discard()));
