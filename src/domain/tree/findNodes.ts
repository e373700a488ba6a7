import {inPieces, type Slices} from '../slices';
import {escapeForPattern} from '../text/patterns';
import {attributesOf, type Tree, type TreeNode} from './nodes';

const NODES_PER_PIECE = 500;

/** Finds the words as typed, in any letter case and across line breaks. */
export function searchPattern(query: string): RegExp | undefined {
  const words = escapeForPattern(query.trim());
  return words ? new RegExp(words.replace(/\s+/g, '\\s+'), 'i') : undefined;
}

function matches(node: TreeNode, pattern: RegExp): boolean {
  if (pattern.test(node.value)) {
    return true;
  }
  switch (node.kind) {
    case 'element':
      return (
        pattern.test(`<${node.name}>`) ||
        attributesOf(node).some(([name, value]) =>
          pattern.test(`${name}="${value}"`),
        )
      );
    case 'document':
    case 'text':
    case 'comment':
      return false;
    default:
      return typeof node.name === 'string' && pattern.test(node.name);
  }
}

/** Looks in keys, values, tags, attributes and text, folded or not. */
export async function findNodes(
  {nodes}: Tree,
  pattern: RegExp,
  slices: Slices,
): Promise<TreeNode[]> {
  const found: TreeNode[] = [];
  await inPieces(nodes.length, NODES_PER_PIECE, slices, (start, end) =>
    found.push(
      ...nodes.slice(start, end).filter(node => matches(node, pattern)),
    ),
  );
  return found;
}
