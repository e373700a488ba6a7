import type {Repository} from '../domain/data/repository';
import type {Database} from './database';
import {sql} from './statements';

export const previewMarksIn = (db: Database): Repository['previewMarks'] => ({
  async read(siteId) {
    const [row] = await db.read<{mark: string}>(
      sql('SELECT mark FROM previewMarks WHERE siteId = ?', siteId),
    );
    return row?.mark ?? null;
  },

  write: (siteId, mark) =>
    db.write([
      mark === null
        ? sql('DELETE FROM previewMarks WHERE siteId = ?', siteId)
        : sql(
            'INSERT OR REPLACE INTO previewMarks (siteId, mark) VALUES (?, ?)',
            siteId,
            mark,
          ),
    ]),
});
