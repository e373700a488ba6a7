import {baseNameOf} from '../../domain/project/fileNames';
import {
  contentSize,
  type FileInfo,
  type FileVersion,
  type ProjectFile,
} from '../../domain/project/files';
import {
  partOf,
  planRemoval,
  type TreeItem,
} from '../../domain/project/projectTree';
import {newFolderProblem} from '../../domain/project/treeProblems';
import {inTurn, type Slices} from '../../domain/slices';
import {countOf, describeError} from '../../domain/text/wording';
import {findDraft, saveDrafts, type Draft} from '../drafts';
import {confirmAction} from '../questions';
import {repository} from '../repository';
import {showToast} from '../toasts';
import {attemptJob, withProgress} from '../transfer/jobs';
import {checkRoom, placeFiles} from './addFiles';
import type {OpenProject} from './OpenProject';
import {withProject} from './openProjects';
import {readLatest} from './projectSite';

interface Removed {
  files: ProjectFile[];
  versions: FileVersion[];
  folders: string[];
}

async function readHistory({id}: FileInfo, slices: Slices) {
  return inTurn(
    await repository().versions.list(id),
    slices,
    async version => ({
      ...version,
      content: await repository().versions.read(version.id),
    }),
  );
}

function asLastTyped(file: ProjectFile, draft?: Draft): ProjectFile {
  draft?.catchUp();
  const content = draft?.text ?? file.content;
  const cursorLine = draft?.cursor.line ?? file.cursorLine;
  return {...file, content, cursorLine, size: contentSize(file.type, content)};
}

async function remove(
  project: OpenProject,
  path: string,
  slices: Slices,
): Promise<Removed> {
  await saveDrafts();
  const tree = project.tree.getState();
  const {files, folders} = partOf(tree, path);
  const copies = await inTurn(files, slices, async (file, part) => ({
    file: {...file, content: await readLatest(file)},
    versions: await readHistory(file, part),
  }));
  const drafts = files.map(({id}) => findDraft(id));
  await project.change(planRemoval(tree, path));
  return {
    // A file stays open, and can be typed in, until it is gone.
    files: copies.map(({file}, index) => asLastTyped(file, drafts[index])),
    versions: copies.flatMap(({versions}) => versions),
    folders,
  };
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
    (await attemptJob(`${name} could not be deleted.`, () =>
      // Held, so that leaving and coming back meanwhile finds the same project.
      withProject(project.id, held =>
        withProgress('Deleting', slices => remove(held, item.path, slices)),
      ),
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
