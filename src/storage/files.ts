import type {
  FileSave,
  Repository,
  TreeChanges,
} from '../domain/data/repository';
import type {FileInfo, ProjectFile} from '../domain/project/files';
import type {Database} from './database';
import {insert, sql} from './statements';
import {addTexts, readText, replaceText} from './texts';
import {addHistory, snapshotStoredText} from './versions';

const COLUMNS = [
  'id',
  'projectId',
  'name',
  'type',
  'size',
  'cursorLine',
  'updatedAt',
] as const;

export const addFiles = (files: ProjectFile[]) => [
  ...insert('files', COLUMNS, files),
  ...addTexts('file', files),
];

export const addFolders = (projectId: string, paths: string[]) =>
  insert(
    'folders',
    ['projectId', 'path'],
    paths.map(path => ({projectId, path})),
    'REPLACE',
  );

/** A copied file's id is its new project's id and its source's serial number. */
export const copyTree = (sourceId: string, copyId: string) => [
  sql(
    `INSERT INTO files (${COLUMNS.join()})
     SELECT ? || '-' || serial, ?, name, type, size, cursorLine, updatedAt
     FROM files WHERE projectId = ? ORDER BY serial`,
    copyId,
    copyId,
    sourceId,
  ),
  sql(
    `INSERT INTO fileParts (ownerId, position, text)
     SELECT ? || '-' || serial, position, text
     FROM files JOIN fileParts ON ownerId = id WHERE projectId = ?`,
    copyId,
    sourceId,
  ),
  sql(
    `INSERT INTO folders (projectId, path)
     SELECT ?, path FROM folders WHERE projectId = ?`,
    copyId,
    sourceId,
  ),
];

const saveFile = (save: FileSave) => [
  ...(save.snapshot ? snapshotStoredText(save.snapshot) : []),
  ...replaceText('file', save.id, save.content),
  sql(
    'UPDATE files SET size = ?, cursorLine = ?, updatedAt = ? WHERE id = ?',
    save.size,
    save.cursorLine,
    save.updatedAt,
    save.id,
  ),
  sql(
    `UPDATE projects SET updatedAt = ?
     WHERE id = (SELECT projectId FROM files WHERE id = ?)`,
    save.updatedAt,
    save.id,
  ),
];

const changeTree = (projectId: string, changes: TreeChanges, at: string) => [
  ...(changes.remove ?? []).map(id =>
    sql('DELETE FROM files WHERE id = ?', id),
  ),
  ...(changes.removeFolders ?? []).map(path =>
    sql(
      'DELETE FROM folders WHERE projectId = ? AND path = ?',
      projectId,
      path,
    ),
  ),
  ...(changes.rename ?? []).map(({id, name, type}) =>
    sql('UPDATE files SET name = ?, type = ? WHERE id = ?', name, type, id),
  ),
  ...addFolders(projectId, changes.addFolders ?? []),
  ...addFiles(changes.add ?? []),
  ...addHistory(changes.addVersions ?? []),
  sql('UPDATE projects SET updatedAt = ? WHERE id = ?', at, projectId),
];

export const filesIn = (db: Database): Repository['files'] => ({
  list: projectId =>
    db.read<FileInfo>(
      sql(
        `SELECT ${COLUMNS.join()} FROM files WHERE projectId = ? ORDER BY serial`,
        projectId,
      ),
    ),

  async listFolders(projectId) {
    const rows = await db.read<{path: string}>(
      sql(
        'SELECT path FROM folders WHERE projectId = ? ORDER BY path',
        projectId,
      ),
    );
    return rows.map(({path}) => path);
  },

  read: id => readText(db, 'file', id),

  save: (...saves) => db.write(saves.flatMap(saveFile)),

  saveCursor: (id, cursorLine) =>
    db.write([
      sql('UPDATE files SET cursorLine = ? WHERE id = ?', cursorLine, id),
    ]),

  change: (projectId, changes, at) =>
    db.write(changeTree(projectId, changes, at)),
});
