import type {FileInfo} from '../../domain/project/files';
import {readLatest} from './projectSite';

const BATCH_FILES = 16;

/** For going through files in order. Asking for several at once saves a wait for each. */
export function readerOf(files: FileInfo[]) {
  let start = 0;
  let texts: string[] = [];
  return async (index: number): Promise<string> => {
    if (texts[index - start] === undefined) {
      start = index;
      texts = await Promise.all(
        files.slice(index, index + BATCH_FILES).map(readLatest),
      );
    }
    return texts[index - start] ?? '';
  };
}
