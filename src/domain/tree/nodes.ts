export type TreeFormat = 'html' | 'json';

export type NodeKind =
  | 'object'
  | 'array'
  | 'string'
  | 'number'
  | 'boolean'
  | 'null'
  | 'document'
  | 'element'
  | 'text'
  | 'comment';

export interface TreeNode {
  /** Its index in the tree's `nodes`. */
  id: number;
  /** The id just after its last descendant. Beyond all ids until it has been read to its end. */
  end: number;
  parent: TreeNode | undefined;
  childCount: number;
  kind: NodeKind;
  /** A tag, a key or an array index. A JSON root has none. */
  name: string | number | undefined;
  /** Decoded text, or a number as it was written. */
  value: string;
  attributes: Record<string, string> | undefined;
}

/** Nodes lie flat in source order, so that no walk over them needs recursion. */
export interface Tree {
  format: TreeFormat;
  source: string;
  nodes: TreeNode[];
  root: TreeNode;
  /** Only the start of the source. It shares its nodes with the whole tree that follows. */
  partial: boolean;
}

export const isUnfinished = ({nodes, partial}: Tree, {end}: TreeNode) =>
  partial && end > nodes.length;

export function childrenOf({nodes}: Tree, parent: TreeNode): TreeNode[] {
  const children = [];
  let child = nodes[parent.id + 1];
  for (; child?.parent === parent; child = nodes[child.end]) {
    children.push(child);
  }
  return children;
}

/** From the root down to the node's parent. */
export function ancestorsOf(node: TreeNode): TreeNode[] {
  const ancestors = [];
  for (let above = node.parent; above; above = above.parent) {
    ancestors.push(above);
  }
  return ancestors.reverse();
}

export const attributesOf = (node: TreeNode) =>
  Object.entries(node.attributes ?? {});
