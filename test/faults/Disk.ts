import {wasmDriver} from '../../src/native/databaseWasm.web';

/** What happens to each call in turn: how long it and its answer take, and whether it fails. */
export const HEALTHY = [{delay: 0, answerDelay: 0, fails: 'never'}];

const writesText = statements =>
  statements.some(({sql}) => /^DELETE FROM \w+Parts/.test(sql));

/** Real SQLite behind a driver that is slow, fails, and lets saves overtake each other. */
export class Disk {
  fates = HEALTHY;
  /** When the last call that was slow or failed is over. */
  troubledUntil = -Infinity;
  calls = 0;
  barrier = 0;
  last = 0;

  constructor(readonly db) {
    const real = wasmDriver(db);
    this.driver = {
      read: query => this.call('read', false, () => real.read(query)),
      batch: all => this.call('write', writesText(all), () => real.batch(all)),
    };
  }

  call(kind, mayOvertake, work) {
    const fate = this.fates[this.calls++ % this.fates.length];
    const start = mayOvertake ? this.barrier : this.last;
    const at = Math.max(Date.now() + fate.delay, start);
    this.last = Math.max(this.last, at);
    this.barrier = mayOvertake ? this.barrier : at;
    if (this.fates !== HEALTHY) {
      this.troubledUntil = Math.max(this.troubledUntil, at + fate.answerDelay);
    }
    const fails = fate.fails === kind || fate.fails === 'always';
    return new Promise(resolve => {
      setTimeout(
        () => {
          const outcome = fails
            ? Promise.reject(new Error('I/O error'))
            : work();
          Promise.allSettled([outcome]);
          setTimeout(() => resolve(outcome), fate.answerDelay);
        },
        at - Date.now() + 1,
      );
    });
  }

  /** Undefined if there is no such file. */
  text(id) {
    return this.db.selectValue(
      `SELECT coalesce(text, '') FROM files
       LEFT JOIN fileParts ON ownerId = id WHERE id = ?`,
      [id],
    );
  }

  versions(fileId) {
    return this.db.selectObjects(
      `SELECT id, fileId, coalesce(text, '') AS text FROM versions
       LEFT JOIN versionParts ON ownerId = id WHERE fileId = ? ORDER BY serial`,
      [fileId],
    );
  }

  names() {
    return [...this.db.selectValues('SELECT name FROM files ORDER BY name')];
  }
}
