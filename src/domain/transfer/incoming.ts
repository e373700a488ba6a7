import {LIMITS} from '../limits';
import {nameKey} from '../names';
import {filePathProblem, withoutExtension} from '../project/fileNames';
import {ENTRY_PAGE, type NamedContent} from '../project/files';
import {extensionOf, fileTypeOf} from '../project/fileTypes';
import {inTurn, type Slices} from '../slices';
import {countOf} from '../text/wording';
import {BACKUP_PATHS} from './backup/paths';
import type {PickedFile} from './bytes';
import {contentFromBytes, readPickedContent} from './fileContent';
import {planImport, type Remark} from './importPlan';
import {checkPickedFiles, concerning} from './refusals';
import {UnreadableText} from './text';
import {openZip} from './zip/read';

export interface Unpacked {
  emptyFolders: string[];
  leftOut: Remark[];
  guessedNames: string[];
  junkCount: number;
}

type TakeFile = (file: NamedContent) => Promise<void>;

/** What was picked to become one project. */
export interface Incoming {
  fileName: string;
  /** Hands over the files one at a time. Rejects if it cannot be imported. */
  unpack(take: TakeFile, slices: Slices): Promise<Unpacked>;
}

/** Room for a project's files beside a version history and packages, which are skipped. */
const MOST_ENTRIES = 25 * LIMITS.projectFiles;

async function unpackZip(
  file: PickedFile,
  take: TakeFile,
  slices: Slices,
): Promise<Unpacked> {
  // Some apps hand a zip over under a name with no extension.
  if (!['zip', ''].includes(extensionOf(file.name))) {
    throw new Error('Only a zip or an HTML file can become a project.');
  }
  const zip = await openZip(await file.open());
  if (zip.count > MOST_ENTRIES) {
    throw new Error(
      `It holds far more than the ${countOf(LIMITS.projectFiles, 'file')} that a project can.`,
    );
  }
  const entries = await zip.list(slices);
  if (entries.some(({name}) => name === BACKUP_PATHS.index)) {
    throw new Error('It is a backup. Use Restore backup in Settings.');
  }
  const {files, ...plan} = await planImport(entries, slices.part(0, 0, 1));
  await inTurn(
    files,
    slices,
    async ({path: name, entry}, part) => {
      const bytes = await zip.read(entry, part.part(0, 2, 3));
      try {
        const content = await contentFromBytes(name, bytes, part.part(2, 1, 3));
        await take({name, content});
      } catch (error) {
        if (!(error instanceof UnreadableText)) {
          throw error;
        }
        plan.leftOut.push({name, reason: error.message});
      }
    },
    ({size}) => size + 1024,
  );
  const guessed = files.filter(
    ({entry, path}) => entry.nameIsGuess && /[^ -~]/.test(path),
  );
  return {...plan, guessedNames: guessed.map(({path}) => path)};
}

async function unpackPage(
  page: PickedFile,
  companions: PickedFile[],
  take: TakeFile,
  slices: Slices,
): Promise<Unpacked> {
  const read = (file: PickedFile, part: Slices) =>
    readPickedContent(file, LIMITS.importedFileBytes, part);
  checkPickedFiles(companions);
  await inTurn([page, ...companions], slices, async (file, part) =>
    take(
      file === page
        ? {...(await read(file, part)), name: ENTRY_PAGE}
        : await concerning(file.name, () => read(file, part)),
    ),
  );
  return {emptyFolders: [], leftOut: [], guessedNames: [], junkCount: 0};
}

const isPage = ({name}: PickedFile) => fileTypeOf(name) === 'html';

const incoming = (file: PickedFile, companions: PickedFile[]): Incoming => ({
  fileName: file.name.normalize(),
  unpack: (take, slices) =>
    isPage(file)
      ? unpackPage(file, companions, take, slices)
      : unpackZip(file, take, slices),
});

/** A project for each file, except that a lone page keeps the styles and pictures picked with it. */
export function sortIntoProjects(files: PickedFile[]): Incoming[] {
  const [page, ...otherPages] = files.filter(isPage);
  const isOneSite =
    otherPages.length === 0 &&
    files.every(({name}) => filePathProblem(name) === null) &&
    new Set(files.map(({name}) => nameKey(name))).size === files.length;
  const companions = files.filter(file => file !== page);
  return page && isOneSite
    ? [incoming(page, companions)]
    : files.map(file => incoming(file, []));
}

export const projectNameFor = ({fileName}: Incoming) =>
  withoutExtension(fileName).replace(/\s+/g, ' ').trim() || 'Imported';
