import type {OpenDatabase, SqlRow} from '../domain/data/database';
import {StorageError} from '../domain/data/storageError';
import type {DatabaseReply, DatabaseRequest} from './databaseWorker.web';

// On a reload, the page that is leaving lets go well within this.
const QUIET_WAIT_MS = 1000;

let tabLock: Promise<void> | undefined;
let lastWorker: Worker | undefined;

/** Only one tab can have the files open. It keeps the lock until it closes. */
const takeTabLock = (onWait?: () => void) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => onWait?.(), QUIET_WAIT_MS);
    navigator.locks
      .request('tagwren-database', () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => {});
      })
      .catch(error => {
        clearTimeout(timer);
        tabLock = undefined;
        reject(new StorageError('unsupported', String(error)));
      });
  });

function connect(worker: Worker) {
  const waiting: ((reply: DatabaseReply) => void)[] = [];
  worker.onmessage = ({data}) => waiting.shift()?.(data);
  worker.onerror = () =>
    waiting.shift()?.({
      fault: 'unavailable',
      detail: 'The database worker did not start.',
    });

  return async (request: DatabaseRequest): Promise<SqlRow[]> => {
    worker.postMessage(request);
    const reply = await new Promise<DatabaseReply>(resolve =>
      waiting.push(resolve),
    );
    if ('fault' in reply) {
      throw new StorageError(reply.fault, reply.detail);
    }
    return reply.rows;
  };
}

export const openDatabase: OpenDatabase = async onWait => {
  if (!navigator.locks || !navigator.storage?.getDirectory) {
    throw new StorageError('unsupported');
  }
  await (tabLock ??= takeTabLock(onWait));
  lastWorker?.terminate();
  lastWorker = new Worker(new URL('./databaseWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  const ask = connect(lastWorker);
  await ask({type: 'open'});
  return {
    read: query => ask({type: 'read', query}),
    async batch(statements) {
      await ask({type: 'batch', statements});
    },
  };
};
