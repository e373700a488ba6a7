import {Buffer} from 'node:buffer';
import {sourceOf} from '../../src/domain/transfer/bytes';
import {pickFiles} from '../../src/native/files';
import {shareFile} from '../../src/native/share';
import {loadProjects} from '../../src/stores/projects';
import {useQuestion} from '../../src/stores/questions';
import {repository} from '../../src/stores/repository';
import {loadSettings} from '../../src/stores/settings';
import {hideToast, useToast} from '../../src/stores/toasts';
import {importProjects, restoreBackup} from '../../src/stores/transfer';
import {closeImportReport} from '../../src/stores/transfer/importReport';
import {connectTestRepository, memoryDriver} from './repository';

export const toast = () => useToast.getState().toast?.message;

export async function freshInstall() {
  const driver = await memoryDriver();
  await connectTestRepository(driver);
  await Promise.all([loadProjects(), loadSettings()]);
  hideToast();
  closeImportReport();
  return driver;
}

/** Makes the picker give `{name: text or bytes}` next. */
export function willPick(files) {
  const picked = Object.entries(files).map(([name, content]) => {
    const source = sourceOf(new Uint8Array(Buffer.from(content)));
    const open = jest.fn(async () => source);
    return {name, size: source.size, open, release: jest.fn(async () => {})};
  });
  pickFiles.mockResolvedValueOnce(picked);
  return picked;
}

export function importFiles(files) {
  willPick(files);
  return importProjects();
}

/** The file that an action hands to the share sheet. */
export async function sharedBy(action) {
  let shared;
  shareFile.mockImplementation(async ({name, mediaType, write}) => {
    const pieces = [];
    await write(async bytes => pieces.push(Buffer.from(bytes)));
    shared = {name, mediaType, bytes: Buffer.concat(pieces)};
  });
  await action();
  if (!shared) {
    throw new Error(toast());
  }
  return shared;
}

/** Gives the question that was asked, if it got that far. */
export async function restore(bytes, answer = 'Restore') {
  let asked;
  const stop = useQuestion.subscribe(({question}) => {
    asked ??= question;
    question?.settle(answer);
  });
  willPick({'backup.zip': bytes});
  await restoreBackup();
  stop();
  return asked;
}

export async function filesOf({id}) {
  const {files} = repository();
  const entries = (await files.list(id)).map(async file => [
    file.name,
    await files.read(file.id),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const IDS = ['id', 'projectId', 'fileId'];

const each = async (listing, more) =>
  Promise.all(
    (await listing).map(async row => ({
      ...Object.fromEntries(
        Object.entries(row).filter(([key]) => !IDS.includes(key)),
      ),
      ...(await more(row.id)),
    })),
  );

/** All that the user can see of what is stored, in order and without ids. */
export async function everything() {
  const {projects, files, versions, documents, learning, settings} =
    repository();
  const contentIn = table => async id => ({content: await table.read(id)});
  const keys = await learning.listDraftKeys();
  return {
    projects: await each(projects.list(), async projectId => ({
      folders: await files.listFolders(projectId),
      files: await each(files.list(projectId), async id => ({
        content: await files.read(id),
        versions: await each(versions.list(id), contentIn(versions)),
      })),
    })),
    documents: await each(documents.list(), contentIn(documents)),
    learning: await learning.load(),
    drafts: await Promise.all(
      keys.map(async key => [key, await learning.readDraft(key)]),
    ),
    settings: await settings.load(),
  };
}

/** Counts staged rows too, which no list shows. */
export async function rowCount(driver, table) {
  const sql = `SELECT count(*) AS count FROM ${table}`;
  return (await driver.read({sql, values: []}))[0].count;
}
