import {
  everything,
  freshInstall,
  restore,
  rowCount,
  sharedBy,
  toast,
} from '../../support/transfer';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {
  createDocument,
  documentHome,
} from '../../../src/stores/documents/documents';
import {
  discardDraft,
  hasUnsaved,
  holdDraft,
  saveDrafts,
  useUnsaved,
} from '../../../src/stores/drafts';
import {
  completeItem,
  PRACTICE_DRAFT_PREFIX,
  reloadLearning,
} from '../../../src/stores/learning';
import {practiceHome} from '../../../src/stores/learning/practiceHome';
import {
  createProject,
  deleteProject,
  duplicateProject,
} from '../../../src/stores/projects';
import {repository} from '../../../src/stores/repository';
import {backUp, exportZip} from '../../../src/stores/transfer';
import {useJob} from '../../../src/stores/transfer/jobs';
import {fileHome} from '../../../src/stores/workspace/fileHome';
import {connectTestRepository} from '../../support/repository';

const BACKUP = readFileSync('test/fixtures/backups/format-1.zip');

let driver;
let beforeWrite;

function refuse() {
  throw new Error('database or disk is full');
}

async function install() {
  beforeWrite = undefined;
  driver = await freshInstall();
  const {batch} = driver;
  driver.batch = async statements => {
    if (statements.length > 0) {
      await beforeWrite?.();
    }
    return batch(statements);
  };
  await reloadLearning();
}

beforeEach(() => {
  jest.useFakeTimers({advanceTimers: 1});
  return install();
});

afterEach(() => {
  Object.keys(useUnsaved.getState()).forEach(discardDraft);
  jest.useRealTimers();
});

async function typeAndLeave(id, home, text) {
  const {draft, release} = await holdDraft(id, home);
  draft.type(text, draft.epoch);
  await release();
}

describe('with work that a full disk has refused,', () => {
  let project;

  beforeEach(async () => {
    project = await createProject('Site', 'blank', [
      {name: 'index.html', content: 'old'},
    ]);
    const [file] = await repository().files.list(project.id);
    const {id} = await createDocument('Notes');
    beforeWrite = refuse;
    await typeAndLeave(file.id, fileHome(file), 'page');
    await typeAndLeave(id, documentHome(id), 'note');
    await typeAndLeave(
      `${PRACTICE_DRAFT_PREFIX}step`,
      practiceHome('step', '', 1),
      'answer',
    );
  });

  test('a backup holds all of it', async () => {
    await completeItem({id: 'intro', type: 'lesson'}, 'done');
    const {bytes} = await sharedBy(backUp);
    beforeWrite = undefined;
    await Promise.all([saveDrafts(), reloadLearning()]);

    await install();
    await restore(bytes);
    expect(await everything()).toMatchObject({
      projects: [{files: [{content: 'page'}]}],
      documents: [{content: 'note'}],
      drafts: [['step', 'answer']],
      learning: {
        progress: [{itemId: 'intro', status: 'done'}],
        streak: {current: 1},
      },
    });
  });

  test('an export holds the latest text', async () => {
    const {bytes} = await sharedBy(() => exportZip(project));
    const files = unzipSync(new Uint8Array(bytes));
    expect(strFromU8(files['index.html'])).toBe('page');
  });

  test('Duplicate and Restore refuse to go by the older text', async () => {
    await expect(duplicateProject(project)).rejects.toThrow('not saved yet');
    await restore(BACKUP);
    expect(toast()).toMatch(/^Nothing was restored.* not saved yet/);
  });

  test('a deleted project stays deleted when there is room again', async () => {
    beforeWrite = undefined;
    await deleteProject(project);
    await jest.advanceTimersByTimeAsync(5000);
    expect(hasUnsaved()).toBe(false);
    for (const table of ['projects', 'files', 'fileParts', 'versions']) {
      expect(await rowCount(driver, table)).toBe(0);
    }
  });
});

async function cancel() {
  await jest.advanceTimersByTimeAsync(250);
  useJob.getState().job.cancel();
}

function die() {
  beforeWrite = refuse;
  refuse();
}

test.each([
  ['refused', refuse],
  ['cancelled', cancel],
  ['cut off by the end of the app', die],
])('a restore that is %s at any write adds all or nothing', async (_, stop) => {
  await createProject('Mine', 'blank');
  const before = await everything();
  let tries = 0;
  for (; (await repository().projects.list()).length === 1; tries++) {
    expect(await everything()).toEqual(before);
    expect(await rowCount(driver, 'projects')).toBe(1);
    expect(await rowCount(driver, 'documents')).toBe(0);

    let writesLeft = tries;
    beforeWrite = () => writesLeft-- === 0 && stop();
    await restore(BACKUP, 'Keep settings');
    beforeWrite = undefined;
    if (stop === die) {
      await connectTestRepository(driver);
    }
  }
  expect(tries).toBeGreaterThan(5);
  await restore(BACKUP, 'Keep settings');
  expect(toast()).toContain('It held no new projects or documents.');
});
