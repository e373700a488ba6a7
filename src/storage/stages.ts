import type {Stage} from '../domain/data/repository';
import {toStorageError} from '../domain/data/storageError';
import {newId} from '../domain/ids';
import type {Database} from './database';
import {addDocument} from './documents';
import {addFiles, addFolders} from './files';
import {saveLearning} from './learning';
import {addProject} from './projects';
import {sql} from './statements';
import {addHistory} from './versions';

// Lists leave out the rows of these that have a `stageId`.
const TABLES = ['projects', 'documents'];

export function openStage(db: Database): Stage {
  const stageId = newId();
  return {
    addProject: (project, folders) =>
      db.write([
        ...addProject(project, stageId),
        ...addFolders(project.id, folders),
      ]),
    addFiles: files => db.write(addFiles(files)),
    addVersions: versions => db.write(addHistory(versions)),
    addDocument: document => db.write(addDocument(document, stageId)),
    reveal: ({learning = {}} = {}) =>
      db.write([
        ...TABLES.map(table =>
          sql(`UPDATE ${table} SET stageId = NULL WHERE stageId = ?`, stageId),
        ),
        ...saveLearning(learning),
      ]),
    discard: () =>
      db.write(
        TABLES.map(table =>
          sql(`DELETE FROM ${table} WHERE stageId = ?`, stageId),
        ),
      ),
  };
}

export async function clearInterruptedStages(db: Database) {
  try {
    await db.write(
      TABLES.map(table =>
        sql(`DELETE FROM ${table} WHERE stageId IS NOT NULL`),
      ),
    );
  } catch (error) {
    // Deleting takes space too. The rows stay hidden until a start that has some.
    if (toStorageError(error).fault !== 'full') {
      throw error;
    }
  }
}
