import {wordsOf} from '../../../../src/domain/languages/htmlElements';

/** A key may be several words, which then share the list. */
export const wordLists = (lists: Record<string, string>) =>
  new Map(
    Object.entries(lists).flatMap(([keys, list]) =>
      wordsOf(keys).map(key => [key, wordsOf(list)] as const),
    ),
  );
