export type ReferenceKind =
  | 'stylesheet'
  | 'script'
  /** The `src` of a module script. */
  | 'module'
  /** What a script imports. */
  | 'import'
  /** A picture, font, sound or the like. */
  | 'asset'
  /** What an iframe, embed or object shows. */
  | 'frame'
  /** Where a link or form leads; not loaded with the page. */
  | 'link';

export interface Reference {
  /** The range of the address as written, without its quotes. */
  from: number;
  to: number;
  /** With the language's own escapes undone. */
  address: string;
  kind: ReferenceKind;
}

export const shifted = <Range extends {from: number; to: number}>(
  ranges: Range[],
  by: number,
): Range[] =>
  ranges.map(range => ({...range, from: range.from + by, to: range.to + by}));
