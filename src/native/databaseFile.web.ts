import loadSqlite, {type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {Driver} from '../domain/data/database';
import {StorageError, toStorageError} from '../domain/data/storageError';
import {wasmDriver} from './databaseWasm.web';

const RELEASE_LIMIT_MS = 10_000;
const RELEASE_POLL_MS = 50;

const POOL = {
  name: 'tagwren',
  // The database, its journal and room for temporary files.
  initialCapacity: 4,
  // Without this, a pool that fails to start deletes its files.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const nameOf = (error: unknown) =>
  error instanceof DOMException ? error.name : '';

const isHeldElsewhere = (error: unknown) =>
  ['NoModificationAllowedError', 'InvalidStateError'].includes(nameOf(error));

// The pool's "write() failure" is a write that stopped short.
const isOutOfSpace = (error: unknown) =>
  nameOf(error) === 'QuotaExceededError' ||
  String(error).includes('write() failure');

// SQLite sees any refused write as an I/O error. Only its log has the cause.
const logged: unknown[] = [];

function logError(...details: unknown[]) {
  logged.push(...details);
  console.error(...details);
}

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

export async function openDatabaseFile(): Promise<Driver> {
  Object.assign(globalThis, {sqlite3ApiConfig: {error: logError}});
  const pool = await openPool(await loadSqlite());
  // A first start that was cut short leaves the pool with too few files.
  await pool.reserveMinimumCapacity(POOL.initialCapacity);
  return wasmDriver(new pool.OpfsSAHPoolDb('/tagwren.db'));
}

export function explainFailure(error: unknown): StorageError {
  if ([error, ...logged.splice(0)].some(isOutOfSpace)) {
    return new StorageError('full');
  }
  return nameOf(error) === 'SecurityError'
    ? new StorageError('unsupported')
    : toStorageError(error);
}
