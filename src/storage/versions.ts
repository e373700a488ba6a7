import type {Statement} from '../domain/data/database';
import type {Repository} from '../domain/data/repository';
import {LIMITS} from '../domain/limits';
import type {FileVersion, VersionInfo} from '../domain/project/files';
import type {Database} from './database';
import {insert, sql} from './statements';
import {addTexts, readText, replaceText} from './texts';

const COLUMNS = ['id', 'fileId', 'createdAt', 'reason'] as const;
const NEWEST_FIRST = 'ORDER BY createdAt DESC, serial DESC';

const dropIfRepeated = ({id, fileId}: VersionInfo) =>
  sql(
    `DELETE FROM versions WHERE id = ?1 AND EXISTS (
       SELECT 1 FROM (
         SELECT id FROM versions WHERE fileId = ?2 AND id <> ?1 ${NEWEST_FIRST} LIMIT 1
       ) AS previous
       WHERE (SELECT count(*) FROM versionParts WHERE ownerId = previous.id)
           = (SELECT count(*) FROM versionParts WHERE ownerId = ?1)
       AND NOT EXISTS (
         SELECT 1 FROM versionParts AS earlier JOIN versionParts AS later USING (position)
         WHERE earlier.ownerId = previous.id AND later.ownerId = ?1
         AND earlier.text <> later.text
       )
     )`,
    id,
    fileId,
  );

// The one just taken stays even if the device's clock was set back.
const pruneAround = ({id, fileId}: VersionInfo) =>
  sql(
    `DELETE FROM versions WHERE fileId = ?2 AND id NOT IN (
       SELECT id FROM versions WHERE fileId = ?2
       ORDER BY id = ?1 DESC, createdAt DESC, serial DESC
       LIMIT ${LIMITS.versionsPerFile}
     )`,
    id,
    fileId,
  );

/** Stores nothing if the file is gone. */
const snapshot = (version: VersionInfo, fill: Statement[]) => [
  sql(
    `INSERT INTO versions (${COLUMNS.join()})
     SELECT ?, id, ?, ? FROM files WHERE id = ?`,
    version.id,
    version.createdAt,
    version.reason,
    version.fileId,
  ),
  ...fill,
  ...(version.reason === 'autosave' ? [dropIfRepeated(version)] : []),
  pruneAround(version),
];

export const snapshotStoredText = (version: VersionInfo) =>
  snapshot(version, [
    sql(
      `INSERT INTO versionParts (ownerId, position, text)
       SELECT ?, position, text FROM fileParts WHERE ownerId = ?`,
      version.id,
      version.fileId,
    ),
  ]);

/** Given in the order of `list`, versions with the same time keep that order. */
export const addHistory = (versions: FileVersion[]) => [
  ...insert('versions', COLUMNS, [...versions].reverse()),
  ...addTexts('version', versions),
];

export const versionsIn = (db: Database): Repository['versions'] => ({
  list: fileId =>
    db.read<VersionInfo>(
      sql(
        `SELECT ${COLUMNS.join()} FROM versions WHERE fileId = ? ${NEWEST_FIRST}`,
        fileId,
      ),
    ),

  read: id => readText(db, 'version', id),

  add: version =>
    db.write(
      snapshot(version, replaceText('version', version.id, version.content)),
    ),
});
