import type {Driver, SqlRow, Statement} from '../domain/data/database';
import {toStorageError} from '../domain/data/storageError';
import {escapeText, unescapeText} from './escaping';

/** A driver that carries any text unharmed, and fails in plain words. */
export interface Database {
  read<Row>(query: Statement): Promise<Row[]>;
  write(statements: Statement[]): Promise<void>;
}

const escapeValues = ({sql, values}: Statement): Statement => ({
  sql,
  values: values.map(value =>
    typeof value === 'string' ? escapeText(value) : value,
  ),
});

function unescapeRow(stored: SqlRow): SqlRow {
  const row: SqlRow = {};
  for (const column in stored) {
    const value = stored[column] ?? null;
    row[column] = typeof value === 'string' ? unescapeText(value) : value;
  }
  return row;
}

function explain(error: unknown): never {
  throw toStorageError(error);
}

export const databaseOver = (driver: Driver): Database => ({
  async read<Row>(query: Statement) {
    const rows = await driver.read(escapeValues(query)).catch(explain);
    return Array.from(rows, unescapeRow) as Row[];
  },
  write: statements =>
    driver.batch(statements.map(escapeValues)).catch(explain),
});
