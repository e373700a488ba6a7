import {LIMITS} from '../../domain/limits';
import {isBinaryFile} from '../../domain/project/fileTypes';
import {inTurn} from '../../domain/slices';
import type {PickedFile} from '../../domain/transfer/bytes';
import {readPickedContent} from '../../domain/transfer/fileContent';
import {checkPickedFiles, concerning} from '../../domain/transfer/refusals';
import {withProgress} from './jobs';

const readAll = (files: PickedFile[], maxBytes: number) =>
  withProgress('Reading', slices =>
    inTurn(files, slices, (file, part) =>
      concerning(file.name, () => readPickedContent(file, maxBytes, part)),
    ),
  );

export function readContents(files: PickedFile[]) {
  checkPickedFiles(files);
  return readAll(files, LIMITS.importedFileBytes);
}

export async function readText(file: PickedFile, maxBytes: number) {
  if (isBinaryFile(file.name)) {
    throw new Error(`${file.name} is not a text file.`);
  }
  return (await readAll([file], maxBytes))[0];
}
