import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {nameKey} from '../../src/domain/names';
import {filePathProblem, pathProblem} from '../../src/domain/project/fileNames';
import {allFolders} from '../../src/domain/project/projectTree';
import {startSlices} from '../../src/domain/slices';
import {
  decodeText,
  encodeText,
  UnreadableText,
} from '../../src/domain/transfer/text';
import {backUp, exportZip} from '../../src/stores/transfer';
import {propertyRuns} from '../support/property';
import {
  everything,
  filesOf,
  freshInstall,
  importFiles,
  restore,
  sharedBy,
  toast,
} from '../support/transfer';
import {handMadeZip, zipOf} from '../support/zips';

const IN_PLAIN_WORDS = /^Nothing was \w+\. \w+\.zip: (It|The path|A project) /;

const stringOf = (units, maxLength) =>
  fc.string({unit: fc.constantFrom(...units), maxLength, size: 'max'});

/** No path is refused, or taken twice, and all of it survives a backup. */
async function expectSoundData() {
  const held = await everything();
  for (const tree of held.projects) {
    const names = tree.files.map(({name}) => name);
    const folders = allFolders(tree);
    const keys = [...names.map(nameKey), ...new Set(folders.map(nameKey))];
    expect([...new Set(keys)]).toEqual(keys);
    expect(names.filter(filePathProblem)).toEqual([]);
    expect(folders.filter(pathProblem)).toEqual([]);
  }
  const {bytes} = await sharedBy(backUp);
  await freshInstall();
  await restore(bytes);
  expect(await everything()).toEqual(held);
}

test('a zip with any names gives a sound project that exports whole, or a reason', () => {
  const step = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        'a',
        'A',
        'a.js',
        'A.JS',
        'é',
        'e\u0301',
        'index.html',
        'b.png',
      ),
    },
    stringOf(
      ['a', '.', ' ', '\\', ':', '\n', 'İ', '.css', '__MACOSX', '__proto__'],
      3,
    ),
  );
  const name = fc
    .tuple(fc.array(step, {minLength: 1, maxLength: 3}), stringOf(['/'], 1))
    .map(([steps, end]) => steps.join('/') + end);
  return fc.assert(
    fc.asyncProperty(fc.array(name, {maxLength: 6}), async names => {
      await freshInstall();
      const zip = handMadeZip(
        names.map((each, index) => ({name: each, data: String(index)})),
      );
      const [project] = await importFiles({'site.zip': zip});
      if (!project) {
        expect(toast()).toMatch(IN_PLAIN_WORDS);
        return;
      }
      const {bytes} = await sharedBy(() => exportZip(project));
      const [again] = await importFiles({'site.zip': bytes});
      expect(await filesOf(again)).toEqual(await filesOf(project));
      await expectSoundData();
    }),
    propertyRuns(40),
  );
});

/** Every `[holder, key]` in parsed JSON. */
const placesIn = data =>
  Object.entries(data instanceof Object ? data : {}).flatMap(([key, value]) => [
    [data, key],
    ...placesIn(value),
  ]);

test('a backup with any value changed restores soundly, or changes nothing', () => {
  const parts = unzipSync(
    new Uint8Array(readFileSync('test/fixtures/backups/format-1.zip')),
  );
  const lists = Object.keys(parts).filter(path =>
    /(backup|project)\.json$/.test(path),
  );
  const odd = fc.constantFrom(
    ...[undefined, null, -1, 0, 0.5, 2 ** 53 - 1, true, {}, '', ' a ', '\0'],
    ...['__proto__', 'index.html', 'INDEX.HTML/a', 'CSS', 'Bakery', '\ud800'],
    ...['2027-02-31', '0000-01-01T00:00:00.000Z', '2027-01-05T10:00:00+01:00'],
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...lists),
      fc.noBias(fc.nat(999)),
      fc.oneof(odd, odd, fc.array(odd, {maxLength: 2})),
      async (path, choice, value) => {
        await freshInstall();
        const nothing = await everything();
        const data = JSON.parse(strFromU8(parts[path]));
        const places = placesIn(data);
        const [holder, key] = places[choice % places.length];
        holder[key] = value;
        await restore(zipOf({...parts, [path]: JSON.stringify(data)}));
        if (toast().startsWith('Nothing')) {
          expect(toast()).toMatch(/backup\.zip: (It is damaged|A newer)/);
          expect(await everything()).toEqual(nothing);
        } else {
          await expectSoundData();
        }
      },
    ),
    {
      ...propertyRuns(60),
      examples: [['projects/2/project.json', 40, 'INDEX.HTML/a']],
    },
  );
});

test('any bytes are refused, or give text that exports and imports unchanged', () => {
  const marks = [
    '\xef\xbb\xbf',
    '\xff\xfe',
    '\xfe\xff',
    '\xc3\xa9',
    '\xe9',
    '\0',
  ];
  const declarations = [
    '<meta charset=',
    '@charset "',
    '<?xml encoding="',
    '<meta http-equiv=content-type content="charset=',
  ];
  const labels = ['utf-8', 'utf-16', 'latin1', 'shift_jis', 'iso-2022-kr', 'x'];
  const units = [
    ...marks,
    ...declarations,
    ...labels,
    '<!--',
    '-->',
    ...'"> ;\r\n',
  ];
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom('a.html', 'a.css', 'a.svg', 'a.js'),
      stringOf(units, 10),
      async (name, latin1) => {
        const read = bytes => decodeText(name, bytes, startSlices());
        const [{value, reason}] = await Promise.allSettled([
          read(new Uint8Array(Buffer.from(latin1, 'latin1'))),
        ]);
        if (reason) {
          expect(reason).toBeInstanceOf(UnreadableText);
        } else {
          expect(await read(encodeText(name, value))).toBe(value);
        }
      },
    ),
    propertyRuns(1000),
  );
});
