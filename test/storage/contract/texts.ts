import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {MB} from '../../../src/domain/limits';
import {propertyRuns} from '../../support/property';
import {
  addSite,
  aDocument,
  aProject,
  aSave,
  at,
  aVersion,
  historyOf,
} from '../samples';

const AWKWARD = [
  '\0',
  '\ufeff',
  '\ufffe',
  '\uffff',
  '\ufdd0',
  '\ud83d',
  '\ude00',
  '😀',
  '0041',
  '\r\n',
  "'",
  '\\',
  'é',
];

/** The places that gave back anything else; a diff of megabytes would not help. */
async function placesThatChange(repository, text) {
  const {file} = await addSite(repository, text);
  const document = aDocument('Notes', text);
  await repository.versions.add(aVersion(file, text, 1));
  await repository.documents.add(document);
  await repository.learning.save({drafts: [{key: 'a', content: text}]});
  const stored = {
    file: await repository.files.read(file.id),
    version: (await historyOf(repository, file))[0],
    document: await repository.documents.read(document.id),
    draft: await repository.learning.readDraft('a'),
  };
  return Object.keys(stored).filter(place => stored[place] !== text);
}

export function texts(open) {
  test.each([
    ['nothing', () => ''],
    ['NUL', () => 'a\0b\0'],
    ['a leading byte order mark', () => '\ufeff<p>'],
    ['lone surrogates', () => '\ude00 \ud83d'],
    ['digits', () => '007'],
    ['emoji across every boundary', () => `a${'😀'.repeat(150_000)}`],
    ['a long run of NUL', () => '\0'.repeat(140_000)],
    ['10 MB', () => '<p>né 😀</p>\n'.repeat((10 * MB) / 16)],
  ])('keeps %s exactly', async (_name, makeText) => {
    expect(await placesThatChange(await open(), makeText())).toEqual([]);
  });

  test('keeps any text exactly, in saves, snapshots and names too', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const piece = fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({unit: 'binary', maxLength: 2}),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async pieces => {
        const text = pieces.join('');
        expect(await placesThatChange(repository, text)).toEqual([]);
        await repository.files.save(aSave(file, text, 1));
        await repository.files.save(aSave(file, 'next', 1, 'format'));
        const [newest] = await repository.versions.list(file.id);
        expect(await repository.versions.read(newest.id)).toBe(text);
        await repository.projects.rename(project.id, text, at(1));
        expect((await repository.projects.list())[0].name).toBe(text);
      }),
      propertyRuns(40),
    );
  });

  test.each([
    ['data.json', () => `[${'1,'.repeat(1.5 * MB)}1]`],
    ['film.mp4', () => Buffer.alloc(10 * MB, 'film\0ÿ').toString('base64')],
  ])('a large %s is read, duplicated and deleted', async (name, makeText) => {
    const repository = await open();
    const {project, file} = await addSite(repository, makeText(), name);
    const copy = aProject('Copy');
    await repository.projects.duplicate(project.id, copy);
    await repository.projects.remove(project.id);
    const [copied] = await repository.files.list(copy.id);
    expect(copied.size).toBe(file.size);
    expect((await repository.files.read(copied.id)) === file.content).toBe(
      true,
    );
    expect(await repository.projects.list()).toEqual([copy]);
  });

  test('a long read never mixes two saves', async () => {
    const repository = await open();
    const saved = ['a'.repeat(1.25 * MB), 'b'.repeat(2.25 * MB)];
    const {file} = await addSite(repository, saved[0]);
    const [text] = await Promise.all([
      repository.files.read(file.id),
      repository.files.save(aSave(file, saved[1], 1)),
    ]);
    expect(saved.includes(text)).toBe(true);
  });
}
