import {StorageError} from '../../domain/data/storageError';
import type {Database} from '../database';
import {sql} from '../statements';
import {firstTables} from './001-first-tables';

/** The nth entry makes format n. One that has been released never changes. */
export const MIGRATIONS = [firstTables];

export async function migrate(db: Database, migrations: string[][]) {
  const [stored] = await db.read<{user_version: number}>(
    sql('PRAGMA user_version'),
  );
  const format = stored?.user_version ?? 0;
  if (format > migrations.length) {
    throw new StorageError('newer');
  }
  if (format < migrations.length) {
    const steps = migrations.slice(format).flat();
    await db.write([
      ...steps.map(step => sql(step)),
      sql(`PRAGMA user_version = ${migrations.length}`),
    ]);
  }
}
