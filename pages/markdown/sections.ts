import {hash} from '../../src/domain/preview/hash';

/** A paragraph or heading at the margin, after a blank line, ends any list or quote. */
const BLOCK_START = /\n\n(?=((?:\p{L}|#{1,6} ).{0,24}))/gu;
const BLOCKS_IN_A_PIECE = 8;

/** Each cut depends only on the words after it, so an edit moves no other. */
export function cutIntoPieces(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  for (const {1: words = '', index} of text.matchAll(BLOCK_START)) {
    if (hash(words) % BLOCKS_IN_A_PIECE === 0) {
      pieces.push(text.slice(start, index + 2));
      start = index + 2;
    }
  }
  return [...pieces, text.slice(start)];
}

/**
 * Joins pieces until `read` accepts them, as it must the last. It refuses text
 * that ends inside something, such as a code block or an element.
 */
export function* readSections<Section>(
  pieces: string[],
  read: (text: string, isLast: boolean) => Section | undefined,
): Generator<Section> {
  for (let start = 0, count = 1; start < pieces.length;) {
    const end = start + count;
    const section = read(
      pieces.slice(start, end).join(''),
      end >= pieces.length,
    );
    if (section) {
      yield section;
      [start, count] = [end, 1];
    } else {
      count *= 4;
    }
  }
}
