import {
  filesOf,
  freshInstall,
  importFiles,
  rowCount,
  toast,
  willPick,
} from '../../support/transfer';
import fc from 'fast-check';
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {MB} from '../../../src/domain/limits';
import {projectNames} from '../../../src/stores/projects';
import {
  importProjects,
  pickContents,
  pickText,
} from '../../../src/stores/transfer';
import {useImportReport} from '../../../src/stores/transfer/importReport';
import {useJob} from '../../../src/stores/transfer/jobs';
import {propertyRuns} from '../../support/property';
import {handMadeZip, zipOf} from '../../support/zips';

const fixture = name => readFileSync(`test/fixtures/zips/${name}.zip`);
const afterAPage = (...entries) =>
  handMadeZip([{name: 'index.html', data: 'Hi'}, ...entries]);
const many = (count, fields) =>
  Array.from({length: count}, (_, n) => ({
    name: `${n}.png`,
    stored: true,
    ...fields,
  }));
const DAMAGED = 'It is damaged or incomplete.';

let driver;
beforeEach(async () => {
  driver = await freshInstall();
});

test.each([
  ['is no zip', Buffer.from('Hello'), 'It is not a zip file.'],
  ['is empty', Buffer.alloc(0), 'It is not a zip file.'],
  ['is cut short', fixture('info-zip').subarray(0, 900), DAMAGED],
  ['fails its CRC', afterAPage({name: 'a.js', data: 'a', crc: 1}), DAMAGED],
  [
    'understates a size',
    afterAPage({name: 'a.png', data: Buffer.alloc(20 * MB), size: 9}),
    DAMAGED,
  ],
  [
    'overstates a size',
    afterAPage({name: 'a.js', data: 'a', size: 2}),
    DAMAGED,
  ],
  ['has a password', fixture('encrypted'), 'It is encrypted.'],
  ['uses bzip2', fixture('bzip2'), 'It uses an unusual compression method.'],
  [
    'climbs out',
    afterAPage({name: 'a/../../b.js'}),
    'The path a/../../b.js leads outside',
  ],
  [
    'climbs out by backslash',
    afterAPage({name: '..\\b.js'}),
    'The path ../b.js leads outside',
  ],
  [
    'names a drive',
    afterAPage({name: 'C:\\b.js'}),
    'The path C:/b.js leads outside',
  ],
  [
    'has a huge file',
    afterAPage(...many(1, {size: 10 * MB + 1})),
    '0.png is over the limit of 10 MB',
  ],
  [
    'has too many files',
    afterAPage(...many(2000)),
    'A project can hold at most 2,000 files.',
  ],
  [
    'unpacks too large',
    afterAPage(...many(5, {size: 10 * MB})),
    'A project can hold at most 50 MB.',
  ],
  [
    'has nothing usable',
    zipOf({'a.pdf': ''}),
    'It holds no files for a project. a.pdf:',
  ],
  ['is a backup', zipOf({'tagwren-backup.json': '{}'}), 'It is a backup.'],
])(
  'a zip that %s is refused, and leaves nothing behind',
  async (_, zip, reason) => {
    const [picked] = willPick({'site.zip': zip});
    expect(await importProjects()).toEqual([]);
    expect(toast()).toContain(`Nothing was imported. site.zip: ${reason}`);
    expect(await rowCount(driver, 'projects')).toBe(0);
    expect(await rowCount(driver, 'files')).toBe(0);
    expect(picked.release).toHaveBeenCalledTimes(1);
  },
);

test('a changed byte anywhere in a zip never alters or drops a file unannounced', async () => {
  const files = {'index.html': '<p>Hello</p>'.repeat(9), 'a/b.css': 'p{}'};
  const zip = zipOf(files);
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, byte) => {
      await freshInstall();
      const changed = Buffer.from(zip);
      changed[at] = byte;
      const [project] = await importFiles({'site.zip': changed});
      if (!project) {
        expect(toast()).toMatch(
          /site\.zip: (It (is|uses) |The path |.* limit of )/,
        );
      } else if (!useImportReport.getState().report) {
        expect(await filesOf(project)).toEqual(files);
      }
    }),
    propertyRuns(300),
  );
});

test('Cancel takes back the projects that were already unpacked', async () => {
  const [, second] = willPick({'a.html': 'a', 'b.html': 'b'});
  const source = await second.open();
  second.open.mockImplementation(async () => {
    const job = await new Promise(resolve => {
      const stop = useJob.subscribe(state => {
        stop();
        resolve(state.job);
      });
    });
    job.cancel();
    return source;
  });
  expect(await importProjects()).toEqual([]);
  expect(toast()).toBeUndefined();
  expect(useJob.getState().job).toBeNull();
  expect(await rowCount(driver, 'projects')).toBe(0);
});

test('a disk that fills up stops the whole import', async () => {
  const {batch} = driver;
  driver.batch = async statements => {
    if (statements.some(({values}) => values.includes('second'))) {
      throw new Error('database or disk is full');
    }
    return batch(statements);
  };
  expect(await importFiles({'a.html': 'first', 'b.html': 'second'})).toEqual(
    [],
  );
  expect(toast()).toContain(
    'Nothing was imported. There is no storage space left.',
  );
  expect(projectNames()).toEqual([]);
});

describe('picking files for a project', () => {
  test('text is decoded, and a picture becomes base64', async () => {
    willPick({'A.CSS': '\ufeffa\r\n', 'b.png': Buffer.of(0, 255)});
    expect(await pickContents({multiple: true})).toEqual([
      {name: 'A.CSS', content: 'a\n'},
      {name: 'b.png', content: 'AP8='},
    ]);
  });

  test.each([
    [
      'big.json',
      10 * MB + 1,
      'big.json is over the limit of 10 MB for one file.',
    ],
    ['a.exe', 1, 'a.exe: A project cannot hold .exe files.'],
  ])('%s is refused before any file is opened', async (name, size, reason) => {
    const picked = willPick({'fine.css': '', [name]: Buffer.alloc(size)});
    expect(await pickContents({multiple: true})).toEqual([]);
    expect(toast()).toBe(`Nothing was imported. ${reason}`);
    picked.forEach(({open}) => expect(open).not.toHaveBeenCalled());
  });

  test('a file of unreported size is measured before it is read', async () => {
    const [picked] = willPick({'a.geojson': 'x'.repeat(2049)});
    picked.size = null;
    expect(await pickText(2048)).toBeUndefined();
    expect(toast()).toContain('a.geojson: It is over the limit of 2 KB');
  });
});
