import type {NamedContent} from '../../domain/files';
import {fileTypeOf} from '../../domain/fileTypes';
import {LIMITS} from '../../domain/limits';
import {inTurn} from '../../domain/slices';
import type {PickedFile} from '../../domain/transfer/bytes';
import {isBinaryFile, readPickedContent} from '../../domain/transfer/content';
import {
  concerning,
  projectSizeProblem,
  unknownTypeReason,
} from '../../domain/transfer/refusals';
import {withProgress} from './jobs';

const readAll = (files: PickedFile[], maxBytes: number) =>
  withProgress('Reading', slices =>
    inTurn(files, slices, (file, part) =>
      concerning(file.name, () => readPickedContent(file, maxBytes, part)),
    ),
  );

export async function readContents(
  files: PickedFile[],
): Promise<NamedContent[]> {
  const unknown = files.find(({name}) => !fileTypeOf(name));
  if (unknown) {
    throw new Error(`${unknown.name}: ${unknownTypeReason(unknown.name)}`);
  }
  const tooMuch = projectSizeProblem(
    files.map(({size}) => ({size: size ?? 0})),
  );
  if (tooMuch && files.length > 1) {
    throw new Error(`The selection is too large. ${tooMuch}`);
  }
  return readAll(files, LIMITS.importedFileBytes);
}

export async function readText(file: PickedFile, maxBytes: number) {
  if (isBinaryFile(file.name)) {
    throw new Error(`${file.name} is not a text file.`);
  }
  return (await readAll([file], maxBytes))[0];
}
