import type {TreeChanges} from '../data/repository';
import {nameKey} from '../names';
import {
  baseNameOf,
  folderOf,
  foldersAbove,
  isWithin,
  joinPath,
} from './fileNames';
import type {FileInfo} from './files';
import {fileTypeOf} from './fileTypes';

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
