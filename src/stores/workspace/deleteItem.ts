import {baseNameOf} from '../../domain/fileNames';
import {
  contentSize,
  type FileInfo,
  type FileVersion,
  type ProjectFile,
} from '../../domain/files';
import {
  newFolderProblem,
  partOf,
  planRemoval,
  type TreeItem,
} from '../../domain/projectTree';
import {countOf, describeError} from '../../domain/wording';
import {findDraft, saveDrafts} from '../drafts';
import {confirmAction} from '../questions';
import {repository} from '../repository';
import {attempt, showToast} from '../toasts';
import {checkRoom, placeFiles} from './addFiles';
import type {OpenProject} from './OpenProject';
import {withProject} from './openProjects';
import {readLatest} from './projectSite';

interface Removed {
  files: ProjectFile[];
  versions: FileVersion[];
  folders: string[];
}

async function remove(project: OpenProject, path: string): Promise<Removed> {
  await saveDrafts();
  const tree = project.tree.getState();
  const {files, folders} = partOf(tree, path);
  const removed: Removed = {files: [], versions: [], folders};
  for (const file of files) {
    const content = await readLatest(file);
    removed.files.push({
      ...file,
      content,
      size: contentSize(file.type, content),
      cursorLine: findDraft(file.id)?.cursor.line ?? file.cursorLine,
    });
    for (const version of (
      await repository().versions.list(file.id)
    ).reverse()) {
      removed.versions.push({
        ...version,
        content: await repository().versions.read(version.id),
      });
    }
  }
  await project.change(planRemoval(tree, path));
  return removed;
}

async function putBack(project: OpenProject, removed: Removed) {
  await checkRoom(project, removed.files);
  const tree = project.tree.getState();
  const add = placeFiles(tree, removed.files);
  await project.change({
    add,
    addVersions: removed.versions,
    addFolders: removed.folders.filter(
      folder => newFolderProblem(tree, folder) === null,
    ),
  });
  return add;
}

function whatGoesWith(project: OpenProject, {path, file}: TreeItem) {
  const {length} = partOf(project.tree.getState(), path).files;
  if (file) {
    return 'Its versions go with it.';
  }
  return length === 0
    ? 'The folder has no files.'
    : `The folder holds ${countOf(length, 'file')}. Everything in it goes too.`;
}

/** Asks first. Undo in the toast brings it all back, versions included. */
export async function deleteItem(
  project: OpenProject,
  item: TreeItem,
  onUndone?: (files: FileInfo[]) => void,
) {
  const name = baseNameOf(item.path);
  const confirmed = await confirmAction({
    title: `Delete “${name}”?`,
    message: whatGoesWith(project, item),
    verb: 'Delete',
    destructive: true,
  });
  const removed =
    confirmed &&
    (await attempt(`${name} could not be deleted.`, () =>
      remove(project, item.path),
    ));
  if (!removed) {
    return;
  }
  const offerUndo = (message: string) =>
    showToast(message, {
      label: 'Undo',
      // The toast holds the only copy, so it comes back if the write fails.
      onPress: () =>
        withProject(project.id, held => putBack(held, removed)).then(
          onUndone,
          error =>
            offerUndo(
              `${name} could not be brought back. ${describeError(error)}`,
            ),
        ),
    });
  offerUndo(`Deleted ${name}.`);
}
