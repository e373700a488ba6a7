import {matchAt} from '../text/patterns';
import {trimBack} from '../text/positions';
import {adding, type Fix} from './report';

/**
 * An open tag or brace. When a closer is missing, counting alone blames the
 * outermost block; the writer's indentation tells which one it really was.
 */
export interface Block {
  /** Where its content starts. */
  to: number;
  /** The white space before it, if it starts its line. */
  indent?: string;
  /** Where its content stops being indented. */
  likelyEnd?: number;
  /** A block inside it that took the closer which lines up with this one. */
  culprit?: this;
}

const LINE_END = /[ \t]*\r?\n/y;

/** The white space before this offset, if nothing else is before it on its line. */
export function indentBefore(text: string, at: number): string | undefined {
  let start = at;
  while (text[start - 1] === ' ' || text[start - 1] === '\t') {
    start--;
  }
  return start === 0 || text[start - 1] === '\n'
    ? text.slice(start, at)
    : undefined;
}

export function noteChild(block: Block, at: number, indent?: string) {
  if (indent !== undefined && indent.length <= (block.indent?.length ?? -1)) {
    block.likelyEnd ??= at;
  }
}

/** `parent` is the block around `block`, if the same closer would fit it. */
export function noteCloser<Kind extends Block>(
  text: string,
  at: number,
  block: Kind,
  parent?: Kind,
) {
  const indent = parent && indentBefore(text, at);
  if (
    indent !== undefined &&
    indent === parent?.indent &&
    indent !== block.indent
  ) {
    block.likelyEnd ??= at;
    parent.culprit ??= block.culprit ?? block;
  }
}

/** Closes a block where its indentation ends, or else just before `limit`. */
export function closing(
  text: string,
  block: Block,
  closer: string,
  limit: number,
): Fix {
  const indentedEnd = trimBack(text, block.likelyEnd ?? limit);
  const end = indentedEnd > block.to ? indentedEnd : trimBack(text, limit);
  const ownLine =
    block.indent !== undefined &&
    end > block.to &&
    matchAt(LINE_END, text, block.to);
  return adding(ownLine ? `\n${block.indent}${closer}` : closer, end);
}
