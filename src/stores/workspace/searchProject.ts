import type {FileInfo} from '../../domain/project/files';
import {isTextFile} from '../../domain/project/fileTabs';
import type {Slices} from '../../domain/slices';
import {findMatches, type TextMatch} from '../../domain/text/search';
import {flushEditors} from '../drafts';
import {readerOf} from './batches';

const MOST_MATCHES = 500;

export interface SearchOutcome {
  matches: (TextMatch & {file: FileInfo})[];
  /** There are more than these. */
  cut: boolean;
}

/** Holds a few files' text at a time, and stops reading once it has enough. */
export async function searchProject(
  files: FileInfo[],
  query: string,
  slices: Slices,
): Promise<SearchOutcome> {
  await flushEditors();
  const matches: SearchOutcome['matches'] = [];
  const texts = query === '' ? [] : files.filter(isTextFile);
  const read = readerOf(texts);
  for (const [index, file] of texts.entries()) {
    await slices.breathe();
    const room = MOST_MATCHES + 1 - matches.length;
    for (const match of findMatches(await read(index), query, room)) {
      matches.push({...match, file});
    }
    if (matches.length > MOST_MATCHES) {
      return {matches: matches.slice(0, MOST_MATCHES), cut: true};
    }
  }
  return {matches, cut: false};
}
