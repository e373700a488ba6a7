import type {Database} from '@sqlite.org/sqlite-wasm';
import type {Driver, SqlRow, Statement} from '../domain/data/database';

export function wasmDriver(db: Database): Driver {
  const run = ({sql, values}: Statement) =>
    db.exec(sql, {
      bind: values,
      rowMode: 'object',
      returnValue: 'resultRows',
    }) as SqlRow[];

  return {
    read: async query => run(query),
    batch: async statements => db.transaction(() => statements.forEach(run)),
  };
}
