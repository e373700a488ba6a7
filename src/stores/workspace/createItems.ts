import {newFile, type FileInfo} from '../../domain/files';
import {
  inKnownFolders,
  newFileProblem,
  newFolderProblem,
} from '../../domain/projectTree';
import {checkRoom, refuse} from './addFiles';
import type {OpenProject} from './OpenProject';

export async function createFile(
  project: OpenProject,
  path: string,
): Promise<FileInfo> {
  const tree = project.tree.getState();
  refuse(newFileProblem(tree, path));
  const name = inKnownFolders(tree, path);
  const file = newFile(project.id, {name, content: ''});
  await checkRoom(project, [file]);
  await project.change({add: [file]});
  return file;
}

export async function createFolder(project: OpenProject, path: string) {
  const tree = project.tree.getState();
  refuse(newFolderProblem(tree, path));
  const folder = inKnownFolders(tree, path);
  await project.change({addFolders: [folder]});
  return folder;
}
