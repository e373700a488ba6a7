import {nameKey} from '../names';
import {baseNameOf, folderOf} from './fileNames';
import {
  allFolders,
  itemOf,
  type ProjectTree,
  type TreeItem,
} from './projectTree';

export interface ItemRow extends TreeItem {
  depth: number;
}

/** Puts `page2` before `page10`. Hermes's collator calls into the system for every pair. */
const sortKey = (path: string) =>
  nameKey(baseNameOf(path)).replace(/\d+/g, digits => digits.padStart(12, '0'));

const byName = (items: TreeItem[]) =>
  items
    .map(item => ({item, key: sortKey(item.path)}))
    .sort(
      (one, other) => Number(one.key > other.key) - Number(one.key < other.key),
    )
    .map(({item}) => item);

/** The rows in sight, top to bottom: in each folder its folders, then its files. */
export function itemRows(
  tree: ProjectTree,
  unfolded: ReadonlySet<string>,
): ItemRow[] {
  const contents = new Map<string, TreeItem[]>();
  for (const item of [
    ...byName(allFolders(tree).map(path => ({path}))),
    ...byName(tree.files.map(itemOf)),
  ]) {
    const siblings = contents.get(folderOf(item.path)) ?? [];
    siblings.push(item);
    contents.set(folderOf(item.path), siblings);
  }
  const rowsIn = (folder: string, depth: number): ItemRow[] =>
    (contents.get(folder) ?? []).flatMap(item => [
      {...item, depth},
      ...(unfolded.has(item.path) ? rowsIn(item.path, depth + 1) : []),
    ]);
  return rowsIn('', 0);
}
