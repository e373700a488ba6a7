import type {Repository} from '../domain/data/repository';
import {DEFAULT_SETTINGS} from '../domain/settings';
import type {Database} from './database';
import {sql} from './statements';

export const settingsIn = (db: Database): Repository['settings'] => ({
  async load() {
    const [row] = await db.read<{json: string}>(
      sql('SELECT json FROM settings'),
    );
    // Over the defaults, so that a new setting needs no migration.
    return {...DEFAULT_SETTINGS, ...JSON.parse(row?.json ?? '{}')};
  },

  save: settings =>
    db.write([
      sql(
        'INSERT OR REPLACE INTO settings (id, json) VALUES (1, ?)',
        JSON.stringify(settings),
      ),
    ]),
});
