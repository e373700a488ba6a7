import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import type {OpenDatabase, SqlRow, Statement} from '../domain/data/database';
import {StorageError} from '../domain/data/storageError';

const OPEN_LIMIT_MS = 20_000;

// The library's promise mode resolves even when opening failed.
const connect = () =>
  new Promise<SQLiteDatabase>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new StorageError('unavailable', 'Opening took too long.')),
      OPEN_LIMIT_MS,
    );
    SQLite.openDatabase(
      {name: 'tagwren.db', location: 'default'},
      db => {
        clearTimeout(timer);
        resolve(db);
      },
      error => {
        clearTimeout(timer);
        reject(error);
      },
    );
  });

const read = (db: SQLiteDatabase, {sql, values}: Statement) =>
  new Promise<SqlRow[]>((resolve, reject) => {
    // Unlike its typings, the library passes the result first.
    const onResult = (result: unknown) =>
      resolve((result as ResultSet).rows.raw());
    db.executeSql(sql, values, onResult, reject);
  });

/*
 * Each statement is sent only once the last has succeeded. `sqlBatch` goes on
 * after a failure, and when a full disk has already ended the transaction, the
 * statements that follow would be committed one by one.
 */
const batch = (db: SQLiteDatabase, statements: Statement[]) =>
  new Promise<void>((resolve, reject) => {
    let cause: unknown;
    function runFrom(index: number, transaction: Transaction) {
      const statement = statements[index];
      if (statement) {
        transaction.executeSql(
          statement.sql,
          statement.values,
          () => runFrom(index + 1, transaction),
          (error: unknown) => (cause = error),
        );
      }
    }
    db.transaction(
      transaction => runFrom(0, transaction),
      error => reject(cause ?? error),
      () => resolve(),
    );
  });

export const openDatabase: OpenDatabase = async () => {
  const db = await connect();
  return {
    read: query => read(db, query),
    batch: statements => batch(db, statements),
  };
};
