import type {Repository} from '../domain/data/repository';
import {StorageError} from '../domain/data/storageError';
import type {Project} from '../domain/project/projects';
import type {Database} from './database';
import {addFiles, copyTree} from './files';
import {insert, sql} from './statements';

const COLUMNS = [
  'id',
  'name',
  'template',
  'imported',
  'createdAt',
  'updatedAt',
] as const;

type ProjectRow = Omit<Project, 'imported'> & {imported: number};

export const addProject = (project: Project, stageId: string | null = null) =>
  insert(
    'projects',
    [...COLUMNS, 'stageId'],
    [{...project, imported: Number(project.imported), stageId}],
  );

export const projectsIn = (db: Database): Repository['projects'] => ({
  async list() {
    const rows = await db.read<ProjectRow>(
      sql(
        `SELECT ${COLUMNS.join()} FROM projects WHERE stageId IS NULL
         ORDER BY updatedAt DESC, serial DESC`,
      ),
    );
    return rows.map(row => ({...row, imported: row.imported === 1}));
  },

  add: (project, files) =>
    db.write([...addProject(project), ...addFiles(files)]),

  rename: (id, name, at) =>
    db.write([
      sql(
        'UPDATE projects SET name = ?, updatedAt = ? WHERE id = ?',
        name,
        at,
        id,
      ),
    ]),

  async duplicate(sourceId, copy) {
    const [source] = await db.read(
      sql('SELECT id FROM projects WHERE id = ?', sourceId),
    );
    if (!source) {
      throw new StorageError('missing');
    }
    await db.write([...addProject(copy), ...copyTree(sourceId, copy.id)]);
  },

  remove: id => db.write([sql('DELETE FROM projects WHERE id = ?', id)]),
});
