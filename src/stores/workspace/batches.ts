import {MB} from '../../domain/limits';
import type {FileInfo} from '../../domain/project/files';
import {readLatest} from './projectSite';

const BATCH = {files: 32, bytes: MB};

/** Asking for several files at once saves a wait for each. A large one goes alone. */
function batchAt(files: FileInfo[], start: number) {
  let bytes = 0;
  return files
    .slice(start, start + BATCH.files)
    .filter(({size}, index) => (bytes += size) <= BATCH.bytes || index === 0);
}

export function batchesOf(files: FileInfo[]) {
  const batches: FileInfo[][] = [];
  for (let start = 0; start < files.length;) {
    const batch = batchAt(files, start);
    batches.push(batch);
    start += batch.length;
  }
  return batches;
}

/** For going through files in order. */
export function readerOf(files: FileInfo[]) {
  let start = 0;
  let texts: string[] = [];
  return async (index: number): Promise<string> => {
    if (texts[index - start] === undefined) {
      start = index;
      texts = await Promise.all(batchAt(files, index).map(readLatest));
    }
    return texts[index - start] ?? '';
  };
}
