import {startSlices} from '../../src/domain/slices';
import {exportTree} from '../../src/domain/tree/exportTree';
import {labelOf} from '../../src/domain/tree/labels';
import {readTree} from '../../src/domain/tree/readTree';

export const read = (text, mode = 'auto') =>
  readTree(text, mode, startSlices());

export const treeOf = async (text, mode?) => (await read(text, mode)).tree;

export const exported = async (text, mode?) =>
  exportTree(await treeOf(text, mode), startSlices());

export const label = (node, pattern?) =>
  labelOf(node, pattern)
    .map(([text]) => text)
    .join('');

export const rowLabels = ({tree, rows}) =>
  Array.from(rows, id => label(tree.nodes[id]));
