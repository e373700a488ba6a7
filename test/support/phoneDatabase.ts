import {setImmediate} from 'node:timers';
import {Platform} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import {openDatabase} from '../../src/native/database';
import {phoneEngines} from './phoneEngines';

let startingBytes;
let engine;

/** While `openError` is set, opening fails with it; `silent` never answers. */
export const phoneFaults = {openError: null, silent: false};

async function open() {
  if (phoneFaults.openError) {
    throw new Error(phoneFaults.openError);
  }
  engine ??= await phoneEngines[Platform.OS](startingBytes);
  engine.run('SELECT count(*) FROM sqlite_master', []);
}

function execute({qid, sql, params}) {
  try {
    return {qid, type: 'success', result: engine.run(sql, params)};
  } catch ({message}) {
    // SQLite may answer a full disk by ending the whole transaction.
    if (/disk is full/.test(message)) {
      execute({qid, sql: 'ROLLBACK', params: []});
    }
    return {qid, type: 'error', result: {message}};
  }
}

/** The native half of react-native-sqlite-storage. */
export const nativeSqlite = {
  open(_options, succeed, fail) {
    if (!phoneFaults.silent) {
      open().then(
        () => succeed('Database opened'),
        error => fail(`Can't open database. ${error.message}`),
      );
    }
  },
  // Like the real ones, it goes on to the next statement after a failure.
  backgroundExecuteSqlBatch({executes}, succeed) {
    setImmediate(() => succeed(executes.map(execute)));
  },
  delete(_options, succeed) {
    engine?.close();
    engine = undefined;
    succeed('database deleted');
  },
};

/** As a fresh install, or one whose database file has these bytes. */
export async function resetPhoneDatabase(bytes?: Uint8Array) {
  Object.assign(phoneFaults, {openError: null, silent: false});
  if (engine) {
    const lastInQueue = openDatabase().then(driver =>
      driver.read({sql: 'SELECT 1', values: []}),
    );
    await Promise.allSettled([lastInQueue]);
  }
  await new Promise(resolve =>
    SQLite.deleteDatabase({name: 'tagwren.db'}, resolve),
  );
  startingBytes = bytes;
}
