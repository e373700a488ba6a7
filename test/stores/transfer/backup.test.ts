import {
  everything,
  filesOf,
  freshInstall,
  restore,
  rowCount,
  sharedBy,
  toast,
} from '../../support/transfer';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {newId} from '../../../src/domain/ids';
import {MB} from '../../../src/domain/limits';
import {DEFAULT_SETTINGS} from '../../../src/domain/settings';
import {createProject, projectNames} from '../../../src/stores/projects';
import {repository} from '../../../src/stores/repository';
import {changeSettings, useSettings} from '../../../src/stores/settings';
import {backUp} from '../../../src/stores/transfer';
import {anyFiles, anyName, anyText} from '../../support/arbitraryFiles';
import {propertyRuns} from '../../support/property';
import {zipOf} from '../../support/zips';

const FORMAT_1 = readFileSync('test/fixtures/backups/format-1.zip');
const HELD = JSON.parse(
  readFileSync('test/fixtures/backups/format-1.json', 'utf8'),
);
const TIME = '2027-01-05T10:00:00.000Z';

const addDocument = (title, content) =>
  repository().documents.add({id: newId(), title, content, updatedAt: TIME});

function altered(path, change) {
  const {[path]: original, ...files} = unzipSync(new Uint8Array(FORMAT_1));
  return zipOf({
    ...files,
    ...(change && {[path]: change(strFromU8(original))}),
  });
}

let driver;
beforeEach(async () => {
  driver = await freshInstall();
});

test('a backup of format 1 restores whole, and backs up again the same', async () => {
  await restore(FORMAT_1);
  expect(toast()).toBe('Restored 2 projects and 1 document.');
  expect(await everything()).toEqual(HELD);
  expect(projectNames()).toEqual(['Café site', 'Demo']);
  expect(useSettings.getState()).toEqual(HELD.settings);

  const {name, bytes} = await sharedBy(backUp);
  expect(name).toMatch(/^tagwren-backup-\d{4}-\d\d-\d\d\.zip$/);
  await freshInstall();
  await restore(bytes);
  expect(await everything()).toEqual(HELD);
});

test('back up then restore gives everything back, and a second restore adds nothing', () => {
  const named = more =>
    fc.uniqueArray(fc.record({name: anyName, ...more}), {
      maxLength: 3,
      selector: ({name}) => name,
    });
  // A backup keeps even what an import would tidy away.
  const rawText = anyText.map(text => `\ufeff\r\n\0${text}`);
  return fc.assert(
    fc.asyncProperty(
      named({files: anyFiles, history: fc.array(rawText, {maxLength: 4})}),
      named({content: rawText}),
      fc.integer({min: 10, max: 28}),
      async (projects, documents, fontSize) => {
        await freshInstall();
        for (const {name, files, history} of projects) {
          const project = await createProject(name, 'landing', files);
          const [{id: fileId}] = await repository().files.list(project.id);
          for (const content of history) {
            await repository().versions.add({
              id: newId(),
              fileId,
              content,
              createdAt: TIME,
              reason: 'format',
            });
          }
        }
        for (const {name, content} of documents) {
          await addDocument(name, content);
        }
        await changeSettings({fontSize});
        const before = await everything();
        const {bytes} = await sharedBy(backUp);

        await freshInstall();
        await restore(bytes);
        expect(await everything()).toEqual(before);
        await restore(bytes);
        expect(await everything()).toEqual(before);
      },
    ),
    propertyRuns(40),
  );
});

test('a file that was typed past the import limit still restores', async () => {
  const content = 'x'.repeat(10 * MB + 1);
  await createProject('Big', 'blank', [{name: 'a.txt', content}]);
  const {bytes} = await sharedBy(backUp);
  await freshInstall();
  await restore(bytes);
  expect((await everything()).projects[0].files[0].content === content).toBe(
    true,
  );
});

test('what differs is kept beside the device’s own, once', async () => {
  const mine = await createProject('demo', 'blank', [
    {name: 'index.html', content: 'Mine'},
  ]);
  await addDocument('Notes', 'Mine');
  await restore(FORMAT_1);
  const once = await everything();
  expect(projectNames().sort()).toEqual(['Café site', 'Demo restored', 'demo']);
  expect(once.documents.map(({title}) => title).sort()).toEqual([
    'Notes',
    'Notes restored',
  ]);
  expect(await filesOf(mine)).toEqual({'index.html': 'Mine'});

  await restore(FORMAT_1);
  expect(await everything()).toEqual(once);
  expect(toast()).toBe(
    'Backup restored. It held no new projects or documents.',
  );
});

test('a restored name fits the limit, and takes no name that the backup needs', async () => {
  const long = 'n'.repeat(60);
  const create = (name, content) =>
    createProject(name, 'blank', [{name: 'a.js', content}]);
  for (const name of ['A', 'A restored', long]) {
    await create(name, 'theirs');
  }
  const {bytes} = await sharedBy(backUp);
  await freshInstall();
  await create('A', 'mine');
  await create(long, 'mine');
  await restore(bytes);
  await restore(bytes);
  expect(projectNames().sort()).toEqual([
    'A',
    'A restored',
    'A restored 2',
    `${'n'.repeat(51)} restored`,
    long,
  ]);
});

test('progress keeps the better status, and days on two devices join up', async () => {
  const [finished, started] = HELD.learning.progress;
  const mine = [
    {...finished, status: 'done_with_help'},
    {...started, status: 'done', completedAt: TIME},
  ];
  const [[key]] = HELD.drafts;
  await repository().learning.save({
    progress: mine,
    streak: {current: 1, best: 1, lastActiveDate: '2027-01-06'},
    activeDates: ['2027-01-06'],
    drafts: [{key, content: 'Mine'}],
  });
  await restore(FORMAT_1);
  await restore(FORMAT_1);
  expect(await everything()).toMatchObject({
    learning: {
      progress: [finished, mine[1]],
      streak: {current: 3, best: 3, lastActiveDate: '2027-01-06'},
      activeDates: ['2027-01-04', '2027-01-05', '2027-01-06'],
    },
    drafts: [[key, 'Mine']],
  });
});

test('the user decides about settings, and can back out', async () => {
  const {message} = await restore(FORMAT_1, null);
  expect(message).toContain('holds 2 projects and 1 document');
  expect(projectNames()).toEqual([]);

  await restore(FORMAT_1, 'Keep settings');
  expect(await everything()).toEqual({...HELD, settings: DEFAULT_SETTINGS});
  await restore(FORMAT_1);
  expect((await restore(FORMAT_1)).answers).toEqual(['Restore']);
});

const INDEX = 'tagwren-backup.json';

test.each([
  ['cut short', FORMAT_1.subarray(0, -1), 'It is damaged or incomplete.'],
  [
    'cut in half',
    FORMAT_1.subarray(0, FORMAT_1.length / 2),
    'It is damaged or incomplete.',
  ],
  [
    'short of its last file',
    altered('drafts/1.txt'),
    'It is damaged or incomplete.',
  ],
  ['a zipped site', zipOf({'index.html': ''}), 'It is not a Tagwren backup.'],
  [
    'from a newer app',
    altered(INDEX, () => '{"format": 2}'),
    'A newer Tagwren made it.',
  ],
  [
    'invalid',
    altered(INDEX, text => text.replace('neon', 'pink')),
    'It is damaged: settings.theme is not valid.',
  ],
  [
    'climbing out',
    altered('projects/2/project.json', text =>
      text.replace('index.html', '../a.html'),
    ),
    'It is damaged: files.0.name is not valid.',
  ],
])(
  'a backup that is %s is refused and changes nothing',
  async (_, bytes, reason) => {
    await createProject('Mine', 'blank');
    const before = await everything();
    await restore(bytes);
    expect(toast()).toContain(`Nothing was restored. backup.zip: ${reason}`);
    expect(await everything()).toEqual(before);
    expect(await rowCount(driver, 'projects')).toBe(1);
  },
);

test('with any one byte changed, a backup restores exactly or not at all', async () => {
  const nothing = await everything();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(FORMAT_1.length - 1),
      fc.nat(255),
      async (at, byte) => {
        await freshInstall();
        const bytes = Buffer.from(FORMAT_1);
        bytes[at] = byte;
        await restore(bytes);
        const refused = toast().startsWith('Nothing was restored.');
        expect(await everything()).toEqual(refused ? nothing : HELD);
      },
    ),
    propertyRuns(150),
  );
});
