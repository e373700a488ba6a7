import type {Slices} from '../slices';
import {eachJsonToken} from './jsonTokens';
import type {Tree, TreeNode} from './nodes';
import {TreeBuilder} from './TreeBuilder';
import {endsStart, type OnStart} from './treeStart';

/** Means something only for valid JSON, which is the caller's to judge. */
export async function jsonTree(
  source: string,
  slices: Slices,
  onStart?: OnStart,
): Promise<Tree | undefined> {
  const builder = new TreeBuilder();
  let key: string | undefined;

  function takeName() {
    const name = key ?? builder.current?.childCount;
    key = undefined;
    return name;
  }

  function take(from: number, _to: number, value: string) {
    switch (source[from]) {
      case ',':
      case ':':
        return;
      case '{':
        return builder.open('object', takeName(), from);
      case '[':
        return builder.open('array', takeName(), from);
      case '}':
      case ']':
        return builder.close();
      case '"':
        if (key === undefined && builder.current?.kind === 'object') {
          key = value;
          return;
        }
        return builder.add('string', takeName(), value);
      case 't':
      case 'f':
        return builder.add('boolean', takeName(), value);
      case 'n':
        return builder.add('null', takeName(), value);
      default:
        return builder.add('number', takeName(), value);
    }
  }

  const treeOf = (nodes: TreeNode[], partial: boolean): Tree | undefined =>
    nodes[0] && {format: 'json', source, nodes, root: nodes[0], partial};

  await eachJsonToken(source, slices, take, end => {
    const start = endsStart(source, end) && treeOf([...builder.nodes], true);
    return start && onStart?.(start);
  });
  return treeOf(builder.nodes, false);
}
