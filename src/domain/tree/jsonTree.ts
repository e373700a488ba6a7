import type {Slices} from '../slices';
import {eachJsonToken} from './jsonTokens';
import type {Tree} from './nodes';
import {TreeBuilder} from './TreeBuilder';

/** Means something only for valid JSON, which is the caller's to judge. */
export async function jsonTree(
  source: string,
  slices: Slices,
): Promise<Tree | undefined> {
  const builder = new TreeBuilder();
  let key: string | undefined;

  function takeName() {
    const name = key ?? builder.current?.childCount;
    key = undefined;
    return name;
  }

  await eachJsonToken(source, slices, (from, _to, value) => {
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
  });

  const {nodes} = builder;
  return nodes[0] && {format: 'json', source, nodes, root: nodes[0]};
}
