import {LIMITS} from '../limits';
import {inPieces, type Slices} from '../slices';
import {eachJsonToken} from './jsonTokens';
import type {Tree, TreeNode} from './nodes';

const NODES_PER_PIECE = 200;

async function htmlAsJson({nodes, root}: Tree, slices: Slices) {
  const parts: string[] = [];

  function write(node: TreeNode) {
    const comma = node.parent && node.id > node.parent.id + 1 ? ',' : '';
    const tag = JSON.stringify(node.name);
    const attributes = JSON.stringify(node.attributes ?? {});
    parts.push(`${comma}{"tag":${tag},"attributes":${attributes},"children":[`);
    let ended: TreeNode | undefined = node;
    for (; ended?.end === node.id + 1; ended = ended.parent) {
      parts.push(`],"text":${JSON.stringify(ended.value)}}`);
    }
  }

  await inPieces(nodes.length, NODES_PER_PIECE, slices, (start, end) =>
    nodes.slice(Math.max(start, root.id), end).forEach(write),
  );
  return parts.join('');
}

/**
 * Changes nothing but the space between tokens. Deep nesting could turn 2 MB
 * into gigabytes of spaces, so past the import limit the text stays as it is.
 */
async function indented(json: string, slices: Slices): Promise<string> {
  const lines: string[] = [];
  let line = '';
  let length = 0;
  let depth = 0;
  let before = '';

  await eachJsonToken(json, slices, (from, to) => {
    if (length > LIMITS.importedFileBytes) {
      return;
    }
    const token = json.slice(from, to);
    const opened = before === '{' || before === '[';
    const closes = token === '}' || token === ']';
    depth += Number(opened) - Number(closes);
    if (opened !== closes || before === ',') {
      lines.push(line);
      length += line.length + 1;
      line = '  '.repeat(depth);
    }
    line += token === ':' ? ': ' : token;
    before = token;
  });

  lines.push(line, '');
  return length > LIMITS.importedFileBytes ? json : lines.join('\n');
}

/** JSON is never turned into values on the way, so its keys and numbers stay as written. */
export async function exportTree(tree: Tree, slices: Slices): Promise<string> {
  if (tree.format === 'json') {
    return indented(tree.source, slices);
  }
  const json = await htmlAsJson(tree, slices.part(0, 1, 4));
  return indented(json, slices.part(1, 3, 4));
}
