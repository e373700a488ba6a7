import type {Stage} from '../../domain/data/repository';
import {newId} from '../../domain/ids';
import {newFile, type FileVersion} from '../../domain/project/files';
import type {Project} from '../../domain/project/projects';
import {allFolders} from '../../domain/project/projectTree';
import {inTurn, type Slices} from '../../domain/slices';
import {
  checkBackupSize,
  type BackupReader,
} from '../../domain/transfer/backup/BackupReader';
import type {
  BackupIndex,
  ProjectListing,
} from '../../domain/transfer/backup/format';
import {BACKUP_PATHS} from '../../domain/transfer/backup/paths';
import {RestoredNames} from '../../domain/transfer/backup/RestoredNames';
import {repository} from '../repository';
import {inBatches} from './staging';

interface SavedProject extends ProjectListing {
  backup: BackupReader;
  number: number;
}

async function isIdentical(
  {backup, number, files, folders}: SavedProject,
  projectId: string,
  slices: Slices,
): Promise<boolean> {
  const here = {
    files: await repository().files.list(projectId),
    folders: await repository().files.listFolders(projectId),
  };
  const names = new Set(files.map(({name}) => name));
  const foldersHere = new Set(allFolders(here));
  if (
    here.files.length !== files.length ||
    here.files.some(({name}) => !names.has(name)) ||
    folders.some(folder => !foldersHere.has(folder))
  ) {
    return false;
  }
  for (const [index, {id, name}] of here.files.entries()) {
    const saved = await backup.content(
      BACKUP_PATHS.file(number, name),
      slices.part(index, 1, files.length),
    );
    if (saved !== (await repository().files.read(id))) {
      return false;
    }
  }
  return true;
}

async function stageProject(
  {backup, number, files, folders}: SavedProject,
  project: Project,
  stage: Stage,
  slices: Slices,
) {
  await stage.addProject(project, folders);

  const fileBatch = inBatches(stage.addFiles);
  const histories = await inTurn(
    files,
    slices.part(0, 4, 5),
    async ({name, cursorLine, updatedAt, versions}, part, fileNumber) => {
      const path = BACKUP_PATHS.file(number, name);
      const content = await backup.content(path, part);
      const file = newFile(project.id, {name, content});
      await fileBatch.add({...file, cursorLine, updatedAt});
      return versions.map((version, index) => ({
        ...version,
        fileId: file.id,
        path: BACKUP_PATHS.version(number, fileNumber, index),
      }));
    },
  );
  await fileBatch.flush();

  // A backup lists versions oldest first; the stage takes them newest first.
  const versionBatch = inBatches<FileVersion>(versions =>
    stage.addVersions(versions.reverse()),
  );
  await inTurn(
    histories.flat(),
    slices.part(4, 1, 5),
    async ({path, ...version}, part) =>
      versionBatch.add({
        ...version,
        id: newId(),
        content: await backup.content(path, part),
      }),
  );
  await versionBatch.flush();
}

/** Stages each project that the device lacks. Gives the names they got. */
export async function restoreProjects(
  backup: BackupReader,
  projects: BackupIndex['projects'],
  stage: Stage,
  slices: Slices,
): Promise<string[]> {
  const names = new RestoredNames(
    await repository().projects.list(),
    projects.map(({name}) => name),
  );
  const added = await inTurn(
    projects,
    slices,
    async (project, part, number) => {
      const saved = {...(await backup.listing(number, part)), backup, number};
      checkBackupSize(
        project.name,
        saved.files.reduce(
          (sum, {name}) => sum + backup.size(BACKUP_PATHS.file(number, name)),
          0,
        ),
      );
      for (const id of names.candidates(project.name)) {
        if (await isIdentical(saved, id, part)) {
          return [];
        }
      }
      const name = names.give(project.name);
      await stageProject(saved, {...project, id: newId(), name}, stage, part);
      return [name];
    },
  );
  return added.flat();
}
