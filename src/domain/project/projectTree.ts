import type {TreeChanges} from '../data/repository';
import {LIMITS} from '../limits';
import {nameKey} from '../names';
import {countOf, describeSize} from '../text/wording';
import {
  baseNameOf,
  filePathProblem,
  folderOf,
  foldersAbove,
  isWithin,
  joinPath,
  pathProblem,
} from './fileNames';
import type {FileInfo} from './files';
import {extensionOf, fileTypeOf, isTextType} from './fileTypes';

export interface ProjectTree {
  files: FileInfo[];
  /** Folders made on purpose; others exist through their files' paths. */
  folders: string[];
}

/** A file, or without one, a folder. */
export interface TreeItem {
  path: string;
  file?: FileInfo;
}

export const itemOf = (file: FileInfo): TreeItem => ({path: file.name, file});

export const allFolders = ({files, folders}: ProjectTree) => [
  ...new Set([
    ...folders.flatMap(folder => [...foldersAbove(folder), folder]),
    ...files.flatMap(({name}) => foldersAbove(name)),
  ]),
];

const indexes = new WeakMap<ProjectTree, Map<string, TreeItem>>();

/** What has this path, in any letter case. A tree never changes, so it is indexed once. */
export function itemAt(tree: ProjectTree, path: string): TreeItem | undefined {
  let index = indexes.get(tree);
  if (!index) {
    const folders = allFolders(tree).map(folder => ({path: folder}));
    const items = [...folders, ...tree.files.map(itemOf)];
    index = new Map(items.map(item => [nameKey(item.path), item]));
    indexes.set(tree, index);
  }
  return index.get(nameKey(path));
}

export const fileNamed = (tree: ProjectTree, path: string) =>
  itemAt(tree, path)?.file;

/** The file at this path, or all that the folder at it holds. */
export const partOf = (tree: ProjectTree, path: string): ProjectTree => ({
  files: tree.files.filter(({name}) => isWithin(name, path)),
  folders: tree.folders.filter(folder => isWithin(folder, path)),
});

export const treeWithout = (tree: ProjectTree, path: string) =>
  changedTree(tree, planRemoval(tree, path));

/** `IMG/a.png` goes into `img` if there is one, since case tells no names apart. */
export function inKnownFolders(tree: ProjectTree, path: string): string {
  const folder = folderOf(path);
  const known =
    folder === ''
      ? ''
      : (itemAt(tree, folder)?.path ?? inKnownFolders(tree, folder));
  return joinPath(known, baseNameOf(path));
}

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

/** The folders that an item could move to. The root is the empty path. */
export const destinationsOf = (tree: ProjectTree, {path}: TreeItem) =>
  ['', ...allFolders(tree).sort()]
    .filter(folder => folder !== folderOf(path) && !isWithin(folder, path))
    .map(folder => ({folder, to: joinPath(folder, baseNameOf(path))}));

/** A folder stays when the last thing in it leaves. */
function keptParent({folders}: ProjectTree, path: string): string[] {
  const parent = folderOf(path);
  return parent === '' || folders.includes(parent) ? [] : [parent];
}

export function planMove(tree: ProjectTree, from: string, to: string) {
  const {files, folders} = partOf(tree, from);
  const moved = (path: string) => to + path.slice(from.length);
  const staysInParent = isWithin(nameKey(to), nameKey(folderOf(from)));
  return {
    rename: files.map(({id, name, type}) => ({
      id,
      name: moved(name),
      type: fileTypeOf(moved(name)) ?? type,
    })),
    removeFolders: folders,
    addFolders: [
      ...folders.map(moved),
      ...(staysInParent ? [] : keptParent(tree, from)),
    ],
  } satisfies TreeChanges;
}

export function planRemoval(tree: ProjectTree, path: string): TreeChanges {
  const {files, folders} = partOf(tree, path);
  return {
    remove: files.map(({id}) => id),
    removeFolders: folders,
    addFolders: keptParent(tree, path),
  };
}

/** The tree as the repository holds it after these changes. */
export function changedTree(
  tree: ProjectTree,
  changes: TreeChanges,
): ProjectTree {
  const removed = new Set(changes.remove);
  const removedFolders = new Set(changes.removeFolders);
  const renamed = new Map(changes.rename?.map(file => [file.id, file]));
  const kept = tree.files
    .filter(({id}) => !removed.has(id))
    .map(file =>
      renamed.has(file.id) ? {...file, ...renamed.get(file.id)} : file,
    );
  const added = (changes.add ?? []).map(({content: _, ...file}) => file);
  return {
    files: [...kept, ...added],
    folders: [
      ...new Set([
        ...tree.folders.filter(folder => !removedFolders.has(folder)),
        ...(changes.addFolders ?? []),
      ]),
    ],
  };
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
