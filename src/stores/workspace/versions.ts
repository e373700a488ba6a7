import type {VersionInfo} from '../../domain/project/files';
import {isTextFile} from '../../domain/project/fileTabs';
import {findDraft, saveDrafts} from '../drafts';
import {confirmAction} from '../questions';
import {repository} from '../repository';
import {attempt, showToast} from '../toasts';
import {findOpenFile} from './openProjects';
import {readLatest} from './projectSite';

function openFile(fileId: string) {
  const found = findOpenFile(fileId);
  if (!found) {
    throw new Error('The file is no longer open.');
  }
  return found;
}

export const nameOfOpenFile = (fileId: string) =>
  findOpenFile(fileId)?.file.name ?? '';

export async function listVersions(fileId: string) {
  // Typing that is still waiting may bring the file's first snapshot.
  await saveDrafts();
  return repository().versions.list(fileId);
}

/** A version's text, beside the file as it is now. */
export async function readVersion({id, fileId}: VersionInfo) {
  const {file} = openFile(fileId);
  const [text, currentText] = await Promise.all([
    repository().versions.read(id),
    readLatest(file),
  ]);
  return {text, currentText, type: isTextFile(file) ? file.type : 'text'};
}

/** Asks first. Gives true once the file holds the version's text. */
export async function restoreVersion({id, fileId}: VersionInfo) {
  const name = nameOfOpenFile(fileId);
  const confirmed = await confirmAction({
    title: 'Restore this version?',
    message: `What is in ${name} now is kept as a new version.`,
    verb: 'Restore',
  });
  const restored =
    confirmed &&
    (await attempt('Nothing was restored.', async () => {
      const {project, file} = openFile(fileId);
      await project.replaceText(file, await repository().versions.read(id));
      return true;
    }));
  // A save that failed has a toast of its own.
  if (restored && findDraft(fileId)?.saveState !== 'failed') {
    showToast(`Restored ${name}.`);
  }
  return restored === true;
}
