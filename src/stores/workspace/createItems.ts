import {newFile, type FileInfo} from '../../domain/project/files';
import {inKnownFolders} from '../../domain/project/projectTree';
import {
  newFileProblem,
  newFolderProblem,
} from '../../domain/project/treeProblems';
import {refuseFor} from '../../domain/transfer/refusals';
import {checkRoom} from './addFiles';
import type {OpenProject} from './OpenProject';
import {withProject} from './openProjects';

async function addEmptyFile(project: OpenProject, path: string) {
  const tree = project.tree.getState();
  refuseFor(newFileProblem(tree, path));
  const name = inKnownFolders(tree, path);
  const file = newFile(project.id, {name, content: ''});
  await checkRoom(project, [file]);
  await project.change({add: [file]});
  return file;
}

/** Holds the project, so that leaving and coming back meanwhile finds the file. */
export const createFile = (
  {id}: OpenProject,
  path: string,
): Promise<FileInfo> => withProject(id, project => addEmptyFile(project, path));

export async function createFolder(project: OpenProject, path: string) {
  const tree = project.tree.getState();
  refuseFor(newFolderProblem(tree, path));
  const folder = inKnownFolders(tree, path);
  await project.change({addFolders: [folder]});
  return folder;
}
