import {LIMITS} from '../limits';
import {nameKey} from '../names';
import {countOf, describeSize} from '../text/wording';
import {
  filePathProblem,
  folderOf,
  foldersAbove,
  isWithin,
  pathProblem,
} from './fileNames';
import {extensionOf, fileTypeOf, isTextType} from './fileTypes';
import {
  fileNamed,
  itemAt,
  treeWithout,
  type ProjectTree,
  type TreeItem,
} from './projectTree';

/** Why the folders of this path cannot be made, or null. */
export function parentProblem(tree: ProjectTree, path: string): string | null {
  const blocker = foldersAbove(path).find(folder => fileNamed(tree, folder));
  return blocker === undefined ? null : `“${blocker}” is a file, not a folder.`;
}

function placeProblem(tree: ProjectTree, path: string): string | null {
  const clash = itemAt(tree, path)?.path;
  return clash === undefined
    ? parentProblem(tree, path)
    : `The name “${clash}” is already used.`;
}

export const newFolderProblem = (tree: ProjectTree, path: string) =>
  pathProblem(path) ?? placeProblem(tree, path);

export function newFileProblem(tree: ProjectTree, path: string) {
  const type = fileTypeOf(path);
  return type && !isTextType(type)
    ? `A .${extensionOf(path)} file cannot be typed. Add it from your device.`
    : (filePathProblem(path) ?? placeProblem(tree, path));
}

/** Why the item cannot be renamed or moved to this path, or null. */
export function moveProblem(
  tree: ProjectTree,
  {path, file}: TreeItem,
  to: string,
): string | null {
  const others = treeWithout(tree, path);
  if (!file) {
    return isWithin(nameKey(folderOf(to)), nameKey(path))
      ? 'A folder cannot go inside itself.'
      : newFolderProblem(others, to);
  }
  const type = fileTypeOf(to) ?? file.type;
  const keepsKind =
    type === file.type || (isTextType(type) && isTextType(file.type));
  return keepsKind
    ? (filePathProblem(to) ?? placeProblem(others, to))
    : `Renaming cannot turn a .${extensionOf(path)} file into a .${extensionOf(to)} file.`;
}

/** The limit that a project of these files would break, or null. */
export function limitProblem(files: {size: number}[]): string | null {
  if (files.length > LIMITS.projectFiles) {
    return `A project can hold at most ${countOf(LIMITS.projectFiles, 'file')}.`;
  }
  return files.reduce((sum, {size}) => sum + size, 0) > LIMITS.projectBytes
    ? `A project can hold at most ${describeSize(LIMITS.projectBytes)}.`
    : null;
}
