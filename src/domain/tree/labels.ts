import type {ColorName} from '../appearance';
import {countOf} from '../text/wording';
import {attributesOf, type TreeNode} from './nodes';

export type LabelPart = [text: string, tone: ColorName];

const LONGEST_PART = 120;
const BEFORE_MATCH = 10;
const MOST_ATTRIBUTES = 6;

/** Drops the halves of emoji that a cut left at either end. */
export const wholeLetters = (text: string) =>
  text.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

/** Short enough for one row, starting near what was searched for. */
function clip(text: string, pattern?: RegExp): string {
  const found = pattern ? text.search(pattern) : -1;
  const start = found > 2 * BEFORE_MATCH ? found - BEFORE_MATCH : 0;
  const end = start + LONGEST_PART;
  const kept = wholeLetters(text.slice(start, end));
  return `${start > 0 ? '…' : ''}${kept}${end < text.length ? '…' : ''}`;
}

const folded = (text: string, pattern?: RegExp) =>
  clip(text.trim(), pattern).replace(/\s+/g, ' ');

function elementLabel(node: TreeNode, pattern?: RegExp): LabelPart[] {
  const all = attributesOf(node);
  const matching = all.filter(([name, value]) =>
    pattern?.test(`${name}="${value}"`),
  );
  // Other attributes give way, so that a match is not pushed out of sight.
  const narrowed = matching.length > 0 || pattern?.test(node.value);
  const shown = (narrowed ? matching : all).slice(0, MOST_ATTRIBUTES);
  return [
    ['<', 'inkFaint'],
    [clip(String(node.name)), 'keyword'],
    ...shown.flatMap(([name, value]): LabelPart[] => [
      [` ${clip(name)}`, 'attribute'],
      [value && `="${folded(value, pattern)}"`, 'string'],
    ]),
    [shown.length < all.length ? ' …>' : '>', 'inkFaint'],
    [node.value && ` ${folded(node.value, pattern)}`, 'ink'],
  ];
}

function keyLabel({name}: TreeNode, pattern?: RegExp): LabelPart {
  if (typeof name !== 'string') {
    return [String(name ?? 'root'), 'inkSoft'];
  }
  const quoted = JSON.stringify(clip(name, pattern));
  const plain = name !== '' && name === name.trim();
  return [plain ? quoted.slice(1, -1) : quoted, 'attribute'];
}

/** What a node's row says, in coloured parts. */
export function labelOf(node: TreeNode, pattern?: RegExp): LabelPart[] {
  const keyed = (value: LabelPart): LabelPart[] => [
    keyLabel(node, pattern),
    [': ', 'inkFaint'],
    value,
  ];
  switch (node.kind) {
    case 'document':
      return [['#document', 'inkSoft']];
    case 'element':
      return elementLabel(node, pattern);
    case 'text':
      return [[`"${folded(node.value, pattern) || ' '}"`, 'ink']];
    case 'comment':
      return [[`<!-- ${folded(node.value, pattern)} -->`, 'comment']];
    case 'object':
    case 'array':
      return [keyLabel(node, pattern)];
    case 'string':
      return keyed([JSON.stringify(clip(node.value, pattern)), 'string']);
    case 'number':
      return keyed([clip(node.value, pattern), 'number']);
    default:
      return keyed([node.value, 'keyword']);
  }
}

/** "2 keys", "0 items", "1 child"; empty for a leaf. */
export function describeChildren({kind, childCount}: TreeNode): string {
  if (kind === 'object' || kind === 'array') {
    return countOf(childCount, kind === 'object' ? 'key' : 'item');
  }
  return childCount > 0 ? countOf(childCount, 'child', 'children') : '';
}
