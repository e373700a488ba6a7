import loadSqlite, {type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {Driver, SqlRow, Statement} from '../domain/database';
import {toStorageError, type StorageError} from '../domain/storageError';
import {wasmDriver} from './databaseWasm.web';

export type DatabaseRequest =
  | {type: 'open'}
  | {type: 'read'; query: Statement}
  | {type: 'batch'; statements: Statement[]};

/** There is one for each request, in the same order. */
export type DatabaseReply =
  {rows: SqlRow[]} | Pick<StorageError, 'fault' | 'detail'>;

const RELEASE_LIMIT_MS = 10_000;
const RELEASE_POLL_MS = 50;

const POOL = {
  name: 'tagwren',
  // Without this, a pool that fails to start deletes its files.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const isHeldElsewhere = (error: unknown) =>
  error instanceof DOMException &&
  ['NoModificationAllowedError', 'InvalidStateError'].includes(error.name);

/** The worker of a closed page can hold the files a moment longer than its lock. */
async function openPool(sqlite: Sqlite3Static) {
  const deadline = performance.now() + RELEASE_LIMIT_MS;
  for (;;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL);
    } catch (error) {
      if (!isHeldElsewhere(error) || performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RELEASE_POLL_MS));
    }
  }
}

async function open(): Promise<Driver> {
  const pool = await openPool(await loadSqlite());
  return wasmDriver(new pool.OpfsSAHPoolDb('/tagwren.db'));
}

let opening: Promise<Driver> | undefined;

async function answer(request: DatabaseRequest): Promise<DatabaseReply> {
  try {
    const driver = await (opening ??= open());
    if (request.type === 'batch') {
      await driver.batch(request.statements);
    }
    return {
      rows: request.type === 'read' ? await driver.read(request.query) : [],
    };
  } catch (error) {
    const {fault, detail} = toStorageError(error);
    return {fault, detail};
  }
}

let lastAnswer = Promise.resolve();

globalThis.onmessage = ({data}: MessageEvent<DatabaseRequest>) => {
  lastAnswer = lastAnswer.then(async () =>
    globalThis.postMessage(await answer(data)),
  );
};
