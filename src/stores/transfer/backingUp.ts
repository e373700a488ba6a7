import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {parse} from 'valibot';
import {timestamp} from '../../domain/ids';
import {localDate} from '../../domain/learning/streak';
import {isBinaryFile} from '../../domain/project/fileTypes';
import type {Project} from '../../domain/project/projects';
import {inTurn, type Slices} from '../../domain/slices';
import {checkBackupSize} from '../../domain/transfer/backup/BackupReader';
import {
  BACKUP_FORMAT,
  BackupIndex,
  ProjectListing,
} from '../../domain/transfer/backup/format';
import {BACKUP_PATHS} from '../../domain/transfer/backup/paths';
import type {ByteSink} from '../../domain/transfer/bytes';
import {base64ToBytes} from '../../domain/transfer/fileContent';
import {ZipWriter} from '../../domain/transfer/zip/write';
import {findDraft, saveDrafts} from '../drafts';
import {
  latestRecord,
  listPractice,
  readPractice,
  reloadLearning,
} from '../learning';
import {repository} from '../repository';
import {useSettings} from '../settings';
import {readLatest} from '../workspace/projectSite';
import {writeAndShare} from './sharing';

type Put = (path: string, content: string, slices: Slices) => Promise<void>;

const asJson = (data: unknown) => JSON.stringify(data, null, 1);

async function putProject(
  put: Put,
  {id, name}: Project,
  number: number,
  slices: Slices,
) {
  const stored = await repository().files.list(id);
  const bytes = stored.reduce((sum, {size}) => sum + size, 0);
  checkBackupSize(name, bytes);
  const files = await inTurn(stored, slices.part(0, 1, 10), async file => ({
    ...file,
    versions: (await repository().versions.list(file.id)).reverse(),
  }));
  const folders = await repository().files.listFolders(id);
  await put(
    BACKUP_PATHS.project(number),
    asJson(parse(ProjectListing, {folders, files})),
    slices.part(1, 0, 10),
  );
  await inTurn(files, slices.part(1, 7, 10), async (file, part) =>
    put(BACKUP_PATHS.file(number, file.name), await readLatest(file), part),
  );
  await inTurn(files, slices.part(8, 2, 10), ({versions}, share, file) =>
    inTurn(versions, share, async (version, part, index) =>
      put(
        BACKUP_PATHS.version(number, file, index),
        await repository().versions.read(version.id),
        part,
      ),
    ),
  );
}

async function writeBackup(sink: ByteSink, slices: Slices) {
  const createdAt = timestamp();
  const zip = new ZipWriter(sink);
  const put: Put = async (path, content, part) => {
    const bytes = isBinaryFile(path)
      ? await base64ToBytes(content, part.part(0, 1, 2))
      : utf8fromStringLoose(content);
    await zip.addFile(path, bytes, createdAt, part.part(1, 1, 2));
  };

  // Oldest first, so that a restore adds them in the order they were made.
  const projects = (await repository().projects.list()).reverse();
  const documents = (await repository().documents.list()).reverse();
  const drafts = await listPractice();
  // Passing the reader's own checks here keeps every backup restorable.
  const index = parse(BackupIndex, {
    format: BACKUP_FORMAT,
    createdAt,
    projects,
    documents,
    learning: await latestRecord(),
    drafts,
    settings: useSettings.getState(),
  } satisfies BackupIndex);
  await put(BACKUP_PATHS.index, asJson(index), slices.part(0, 0, 20));

  await inTurn(projects, slices.part(0, 18, 20), (project, part, number) =>
    putProject(put, project, number, part),
  );
  await inTurn(
    documents,
    slices.part(18, 1, 20),
    async ({id}, part, number) => {
      const text =
        findDraft(id)?.text ?? (await repository().documents.read(id));
      await put(BACKUP_PATHS.document(number), text, part);
    },
  );
  await inTurn(drafts, slices.part(19, 1, 20), async (key, part, number) => {
    const text = await readPractice(key);
    await put(BACKUP_PATHS.draft(number), text ?? '', part);
  });
  await zip.finish();
}

export async function shareBackup() {
  // Text that cannot be saved, on a full disk say, is backed up from memory.
  await Promise.allSettled([saveDrafts(), reloadLearning()]);
  const name = `tagwren-backup-${localDate(Date.now())}.zip`;
  await writeAndShare('Backing up', name, writeBackup);
}
