import {newId} from '../../src/domain/ids';
import {byteLength} from '../../src/domain/limits';
import {newFile} from '../../src/domain/project/files';
import {newProject} from '../../src/domain/project/projects';

export const at = minute =>
  new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();

export const aProject = (name = 'Site', minute = 0) => ({
  ...newProject(name, 'blank'),
  createdAt: at(0),
  updatedAt: at(minute),
});

export const aFile = (
  project,
  name = 'index.html',
  content = '<p>keep</p>',
) => ({
  ...newFile(project.id, {name, content}),
  updatedAt: at(0),
});

export const aVersion = (file, content, minute, reason = 'autosave') => ({
  id: newId(),
  fileId: file.id,
  createdAt: at(minute),
  reason,
  content,
});

export const aDocument = (
  title = 'Notes',
  content = '# Notes',
  minute = 0,
) => ({
  id: newId(),
  title,
  content,
  updatedAt: at(minute),
});

export const aSave = (file, content, minute, snapshotReason?) => ({
  id: file.id,
  content,
  size: byteLength(content),
  cursorLine: 3,
  updatedAt: at(minute),
  snapshot:
    snapshotReason && infoOf(aVersion(file, '', minute, snapshotReason)),
});

export const someProgress = (itemId, status = 'in_progress') => ({
  itemId,
  itemType: 'lesson',
  status,
  hintsUsed: 1,
  step: 2,
  completedAt: status === 'done' ? at(1) : null,
  updatedAt: at(1),
});

export function infoOf(whole) {
  const info = {...whole};
  delete info.content;
  return info;
}

/** Stores a project with one file. */
export async function addSite(repository, content?, name?) {
  const project = aProject();
  const file = aFile(project, name, content);
  await repository.projects.add(project, [file]);
  return {project, file};
}

/** The texts of a file's versions, newest first. */
export async function historyOf(repository, file) {
  const versions = await repository.versions.list(file.id);
  return Promise.all(versions.map(({id}) => repository.versions.read(id)));
}

/** Everything that can be read through the repository. */
export async function readEverything(repository) {
  const {projects, files, versions, documents, learning} = repository;
  const each = async (listing, more) =>
    Promise.all(
      (await listing).map(async info => ({...info, ...(await more(info.id))})),
    );
  const contentFrom = area => async id => ({content: await area.read(id)});
  const draftKeys = await learning.listDraftKeys();
  return {
    projects: await each(projects.list(), async projectId => ({
      folders: await files.listFolders(projectId),
      previewMark: await repository.previewMarks.read(projectId),
      files: await each(files.list(projectId), async id => ({
        content: await files.read(id),
        versions: await each(versions.list(id), contentFrom(versions)),
      })),
    })),
    documents: await each(documents.list(), contentFrom(documents)),
    learning: await learning.load(),
    drafts: await Promise.all(
      draftKeys.map(async key => ({
        key,
        content: await learning.readDraft(key),
      })),
    ),
    settings: await repository.settings.load(),
  };
}
