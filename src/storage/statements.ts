import type {SqlValue, Statement} from '../domain/data/database';

// SQLite 3.22 binds at most 999 values to a statement.
const ROWS_PER_INSERT = 50;

export const sql = (text: string, ...values: SqlValue[]): Statement => ({
  sql: text,
  values,
});

/** Many rows to a statement, since each statement is a native call on phones. */
export function insert<Column extends string>(
  table: string,
  columns: readonly Column[],
  rows: Record<NoInfer<Column>, SqlValue>[],
  onClash: 'ABORT' | 'REPLACE' = 'ABORT',
): Statement[] {
  const slots = `(${columns.map(() => '?').join()})`;
  return inGroups(rows, ROWS_PER_INSERT).map(group => ({
    sql: `INSERT OR ${onClash} INTO ${table} (${columns.join()})
          VALUES ${group.map(() => slots).join()}`,
    values: group.flatMap(row => columns.map(column => row[column])),
  }));
}

interface Sliceable<Slice> {
  length: number;
  slice(from: number, to: number): Slice;
}

export const inGroups = <Slice>(whole: Sliceable<Slice>, size: number) =>
  Array.from({length: Math.ceil(whole.length / size)}, (_, index) =>
    whole.slice(index * size, (index + 1) * size),
  );
