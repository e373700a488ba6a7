import {ancestorsOf, childrenOf, type Tree, type TreeNode} from './nodes';

const ROWS_AT_FIRST = 100;

/** A tree, and how much of it is unfolded. */
export interface Outline {
  tree: Tree;
  /** 1 at the id of each expanded node. */
  expanded: Uint8Array;
  /** The ids of the nodes that show, in order. */
  rows: Int32Array;
}

function outlineOf(tree: Tree, expanded: Uint8Array): Outline {
  const rows = new Int32Array(tree.nodes.length);
  let count = 0;
  let node: TreeNode | undefined = tree.root;
  while (node) {
    rows[count++] = node.id;
    node = tree.nodes[expanded[node.id] ? node.id + 1 : node.end];
  }
  return {tree, expanded, rows: rows.subarray(0, count)};
}

/** Opens the root, and then as many whole levels as make a short list. */
export function firstOutline(tree: Tree): Outline {
  const expanded = new Uint8Array(tree.nodes.length);
  let level = [tree.root];
  let rows = 1 + tree.root.childCount;
  expanded[tree.root.id] = 1;
  while (!tree.partial && level.length > 0 && rows <= ROWS_AT_FIRST) {
    level.forEach(node => (expanded[node.id] = 1));
    level = level.flatMap(node => childrenOf(tree, node));
    rows = level.reduce((sum, node) => sum + node.childCount, rows);
  }
  return outlineOf(tree, expanded);
}

/** The whole tree, unfolded as its start was. */
export function withRest({tree: start, expanded}: Outline, tree: Tree) {
  const longer = new Uint8Array(tree.nodes.length);
  longer.set(expanded);
  if (tree.root !== start.root) {
    longer[tree.root.id] = 1;
  }
  return outlineOf(tree, longer);
}

export const withAll = ({tree}: Outline, expand: boolean) =>
  outlineOf(tree, new Uint8Array(tree.nodes.length).fill(Number(expand)));

export function withToggled({tree, expanded}: Outline, {id}: TreeNode) {
  const changed = expanded.slice();
  changed[id] = expanded[id] ? 0 : 1;
  return outlineOf(tree, changed);
}

export function withRevealed(outline: Outline, node: TreeNode): Outline {
  const closed = ancestorsOf(node).filter(({id}) => !outline.expanded[id]);
  if (closed.length === 0) {
    return outline;
  }
  const changed = outline.expanded.slice();
  closed.forEach(({id}) => (changed[id] = 1));
  return outlineOf(outline.tree, changed);
}
