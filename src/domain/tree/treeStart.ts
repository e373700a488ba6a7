import type {Tree} from './nodes';

export const PIECE_LENGTH = 4096;
const START_LENGTH = 16 * PIECE_LENGTH;

/** Gets the tree of a long text's start. The reading goes on when it settles. */
export type OnStart = (tree: Tree) => Promise<void>;

/** A shorter text is all read in about the time that its first rows take to draw. */
export const endsStart = (source: string, offset: number) =>
  offset === START_LENGTH && source.length > 3 * START_LENGTH;
