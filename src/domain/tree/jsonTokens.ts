import {createScanner} from 'jsonc-parser/lib/esm/main.js';
import {inPieces, type Slices} from '../slices';
import {PIECE_LENGTH} from './treeStart';

/** `value` is a string's decoded text, or a number or keyword as written. */
type TakeToken = (from: number, to: number, value: string) => void;

export function isJsonBehindComment(text: string): boolean {
  const scanner = createScanner(text, true);
  scanner.scan();
  return (
    /^\s*\//.test(text) && /[{[]/.test(text.charAt(scanner.getTokenOffset()))
  );
}

/** jsonc-parser's own tree builder recurses and cannot pause; its scanner suits slices. */
export function eachJsonToken(
  text: string,
  slices: Slices,
  take: TakeToken,
  afterPiece?: (end: number) => unknown,
) {
  const scanner = createScanner(text, true);
  scanner.scan();
  return inPieces(text.length, PIECE_LENGTH, slices, (_, end) => {
    for (; scanner.getTokenOffset() < end; scanner.scan()) {
      take(
        scanner.getTokenOffset(),
        scanner.getPosition(),
        scanner.getTokenValue(),
      );
    }
    return afterPiece?.(end);
  });
}
