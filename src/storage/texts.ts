import type {Statement} from '../domain/data/database';
import {StorageError} from '../domain/data/storageError';
import type {Database} from './database';
import {inGroups, insert, sql} from './statements';

/** Each has its rows in one table (`files`), and their text in another (`fileParts`). */
type Owner = 'file' | 'version' | 'document' | 'draft';

// Android cannot read a row over 2 MB, and a character takes up to 7 bytes.
const PART_LENGTH = 128 * 1024;
// It also runs a query again from the top for every 2 MB of its result.
const PARTS_PER_READ = 8;

/** For owners that the same batch adds. */
export const addTexts = (
  owner: Owner,
  texts: {id: string; content: string}[],
): Statement[] =>
  insert(
    `${owner}Parts`,
    ['ownerId', 'position', 'text'],
    texts.flatMap(({id, content}) =>
      inGroups(content, PART_LENGTH).map((text, position) => ({
        ownerId: id,
        position,
        text,
      })),
    ),
  );

/** Stores nothing if the owner is gone. */
export const replaceText = (
  owner: Owner,
  id: string,
  content: string,
): Statement[] => [
  sql(`DELETE FROM ${owner}Parts WHERE ownerId = ?`, id),
  ...inGroups(content, PART_LENGTH).map((text, position) =>
    sql(
      `INSERT INTO ${owner}Parts (ownerId, position, text)
       SELECT id, ?, ? FROM ${owner}s WHERE id = ?`,
      position,
      text,
      id,
    ),
  ),
];

const readParts = (db: Database, owner: Owner, id: string, first: number) =>
  db.read<{text: string | null; partCount: number}>(
    sql(
      `SELECT text, (SELECT count(*) FROM ${owner}Parts WHERE ownerId = ?) AS partCount
       FROM ${owner}s
       LEFT JOIN ${owner}Parts ON ownerId = id AND position >= ? AND position < ?
       WHERE id = ? ORDER BY position`,
      id,
      first,
      first + PARTS_PER_READ,
      id,
    ),
  );

/** Null if there is no such owner. */
export async function findText(
  db: Database,
  owner: Owner,
  id: string,
  reads = 1,
): Promise<string | null> {
  // All the reads are queued at once, so no save can come between two of them.
  const results = await Promise.all(
    Array.from({length: reads}, (_, index) =>
      readParts(db, owner, id, index * PARTS_PER_READ),
    ),
  );
  const parts = results.flat();
  if (!parts[0]) {
    return null;
  }
  const needed = Math.ceil(parts[0].partCount / PARTS_PER_READ);
  return needed > reads
    ? findText(db, owner, id, needed)
    : parts.map(({text}) => text ?? '').join('');
}

export async function readText(db: Database, owner: Owner, id: string) {
  const text = await findText(db, owner, id);
  if (text === null) {
    throw new StorageError('missing');
  }
  return text;
}
