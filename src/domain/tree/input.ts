import {isLargerThan, LIMITS} from '../limits';
import {describeSize} from '../text/wording';
import type {TreeFormat} from './nodes';

export type TreeMode = TreeFormat | 'auto';

/** A native text field slows to a crawl on much more than this. */
export const LONGEST_EDITABLE_INPUT = 20_000;

export const isBlank = (text: string) => !/[^\s\0- ]/.test(text);

export function formatOf(text: string, mode: TreeMode): TreeFormat {
  if (mode !== 'auto') {
    return mode;
  }
  return /^\s*[{[]/.test(text) ? 'json' : 'html';
}

const CODE_FENCE = /^\s*```\w*\n([^]*)\n```\s*$/;

/** Drops the marks of a saved file, and the fence of a block copied from Markdown. */
export const tidyInput = (text: string) =>
  text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(CODE_FENCE, '$1');

/** Why this text is refused, or null. */
export const sizeProblem = (text: string) =>
  isLargerThan(text, LIMITS.treeBytes)
    ? `That text is too long. The Tree Viewer takes up to ${describeSize(LIMITS.treeBytes)}.`
    : null;
