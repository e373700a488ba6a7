import {StorageError} from '../data/storageError';
import {LIMITS} from '../limits';
import {filePathProblem} from '../project/fileNames';
import {limitProblem} from '../project/treeProblems';
import {Cancelled} from '../slices';
import {describeError, describeSize} from '../text/wording';
import type {PickedFile} from './bytes';

export function checkFileSize(size: number, maxBytes: number, subject = 'It') {
  if (size > maxBytes) {
    throw new Error(
      `${subject} is over the limit of ${describeSize(maxBytes)} for one file.`,
    );
  }
}

export function refuseFor(problem: string | null) {
  if (problem !== null) {
    throw new Error(problem);
  }
}

/** What is wrong with a file. Cancel and a failing database are not its fault, and go on up. */
export function reasonFor(error: unknown): string {
  if (error instanceof Cancelled || error instanceof StorageError) {
    throw error;
  }
  return describeError(error);
}

/** Puts a file's name before what is wrong with it. */
export const concerning = <Result>(name: string, work: () => Promise<Result>) =>
  work().catch(error => {
    throw new Error(`${name}: ${reasonFor(error)}`);
  });

/** Refuses files that a project cannot take, before any of them is read. */
export function checkPickedFiles(files: PickedFile[]) {
  const sized = files.map(({name, size}) => ({name, size: size ?? 0}));
  for (const {name, size} of sized) {
    const problem = filePathProblem(name);
    refuseFor(problem && `${name}: ${problem}`);
    checkFileSize(size, LIMITS.importedFileBytes, name);
  }
  refuseFor(limitProblem(sized));
}
