import type {Stage} from '../../domain/data/repository';
import {MB} from '../../domain/limits';

const BATCH = {characters: MB, rows: 200};

/** Gathers rows, so that a write is neither one small row nor a whole project. */
export function inBatches<Row extends {content: string}>(
  write: (rows: Row[]) => Promise<void>,
) {
  let rows: Row[] = [];
  let characters = 0;
  async function flush() {
    if (rows.length > 0) {
      await write(rows);
    }
    rows = [];
    characters = 0;
  }
  async function add(row: Row) {
    rows.push(row);
    characters += row.content.length;
    if (characters >= BATCH.characters || rows.length >= BATCH.rows) {
      await flush();
    }
  }
  return {add, flush};
}

/** Never hides the first error: what stays is cleared when the database next opens. */
export const abandon = (...stages: Stage[]) =>
  Promise.allSettled(stages.map(stage => stage.discard()));
