import {
  filesOf,
  freshInstall,
  importFiles,
  toast,
} from '../../support/transfer';
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {projectNames} from '../../../src/stores/projects';
import {repository} from '../../../src/stores/repository';
import {useImportReport} from '../../../src/stores/transfer/importReport';
import {handMadeZip, unicodePathField, zipOf} from '../../support/zips';

const PICTURE = readFileSync('src/content/media/lemon.png');
const report = () => useImportReport.getState().report;

async function imported(zip) {
  const [project] = await importFiles({'site.zip': zip});
  return project ? filesOf(project) : toast();
}

beforeEach(freshInstall);

test.each(['git-archive', 'info-zip', 'streamed', 'zip64'])(
  '%s.zip imports whole',
  async name => {
    expect(
      await imported(readFileSync(`test/fixtures/zips/${name}.zip`)),
    ).toEqual({
      'index.html': '<h1>Menu</h1>\n<img src="img/café.png">\n',
      'css/site.css': 'p { color: teal; }\n'.repeat(40),
      'img/café.png': PICTURE.toString('base64'),
    });
    expect(report()).toBeNull();
  },
);

test('a zip laid out as macOS does loses its junk, and its accents are composed', async () => {
  const files = {
    'site/': '',
    'site/.DS_Store': 'x',
    'site/cafe\u0301.html': 'Hi',
    '__MACOSX/site/._cafe\u0301.html': 'x',
  };
  expect(
    await imported(zipOf(files, {descriptor: true, mode: 0o100644})),
  ).toEqual({'caf\u00e9.html': 'Hi'});
  expect(toast()).toBe('Imported “site”. Skipped 2 system files.');
});

test('a zip laid out as Windows does imports, and a guessed name is pointed out', async () => {
  const raw = name => Buffer.from(name, 'latin1');
  const zip = handMadeZip([
    {name: 'Site\\Index.HTML', data: '\ufeffa\r\nb'},
    {name: 'Site\\img\\'},
    {name: 'Site\\img\\Thumbs.db'},
    {name: raw('Site\\css\\caf\x82.css'), data: 'c'},
    {
      name: 'Site\\_.js',
      data: 'd',
      extra: unicodePathField(raw('Site\\_.js'), 'Site/я.js'),
    },
  ]);
  expect(await imported(zip)).toEqual({
    'index.html': 'a\nb',
    'css/café.css': 'c',
    'я.js': 'd',
  });
  expect(report()).toMatchObject({
    guessedNames: ['css/café.css'],
    leftOut: [],
    junkCount: 1,
  });
  const [{id}] = await repository().projects.list();
  expect(await repository().files.listFolders(id)).toEqual(['img']);
});

test('what a project cannot hold is left out, and listed with the reason', async () => {
  const zip = handMadeZip([
    {name: './site/Img/a.svg', data: 'first'},
    {name: './site/img/A.svg', data: 'second'},
    {name: './site/img/b.svg', data: 'b'},
    {name: './site/Img/a.svg/c.js'},
    {name: './site/plan.psd', size: 99_000_000},
    {name: './site/link.js', data: '../x', mode: 0o120777},
    {name: './site/old.css', data: Buffer.from('/* \xe9 */', 'latin1')},
  ]);
  expect(await imported(zip)).toEqual({'Img/a.svg': 'first', 'Img/b.svg': 'b'});
  const because = (name, words) => ({
    name,
    reason: expect.stringContaining(words),
  });
  expect(report().leftOut).toEqual([
    because('plan.psd', 'cannot hold .psd files'),
    because('link.js', 'symbolic links'),
    because('img/A.svg', 'Img/a.svg'),
    because('Img/a.svg/c.js', 'Img/a.svg'),
    because('old.css', 'encoding'),
  ]);
});

test('node_modules stays while it fits, and is left out once it does not', async () => {
  const withPackages = count =>
    handMadeZip([
      {name: 'index.html'},
      ...Array.from({length: count}, (_, n) => ({
        name: `node_modules/p/${n}.js`,
        stored: true,
      })),
    ]);
  expect(await imported(withPackages(1))).toEqual({
    'index.html': '',
    'node_modules/p/0.js': '',
  });
  expect(await imported(withPackages(2000))).toEqual({'index.html': ''});
  expect(report().leftOut).toMatchObject([{name: 'node_modules'}]);
});

test('each hand-in becomes a project, and a broken one holds back no other', async () => {
  const good = zipOf({'style.css': 'p{}', 'index.html': 'zipped'});
  const projects = await importFiles({
    'Group 1.zip': good,
    'Group 2.zip': good.subarray(0, -30),
    'group 1.HTML': 'alone',
    'essay.docx': good,
  });
  expect(projects).toMatchObject([
    {name: 'Group 1', imported: true},
    {name: 'group 1 2', imported: true},
  ]);
  expect(projectNames()).toHaveLength(2);
  expect(Object.keys(await filesOf(projects[0]))).toEqual([
    'index.html',
    'style.css',
  ]);
  expect(await filesOf(projects[1])).toEqual({'index.html': 'alone'});
  expect(report()).toMatchObject({
    title: 'Imported 2 projects',
    refused: [
      {name: 'Group 2.zip', reason: 'It is damaged or incomplete.'},
      {
        name: 'essay.docx',
        reason: 'Only a zip or an HTML file can become a project.',
      },
    ],
  });
});

test('a lone page keeps the files picked with it', async () => {
  const projects = await importFiles({
    'a.css': 'p{}',
    'menu.html': 'Hi',
    'a.png': PICTURE,
  });
  expect(projects).toMatchObject([{name: 'menu'}]);
  expect(await filesOf(projects[0])).toEqual({
    'index.html': 'Hi',
    'a.css': 'p{}',
    'a.png': PICTURE.toString('base64'),
  });
});

test('cancelling the picker is silent', async () => {
  expect(await importFiles({})).toEqual([]);
  expect(toast()).toBeUndefined();
});

test('a hand-in that fails at the last step is named, and the others are reported as imported', async () => {
  const {stage} = repository();
  jest
    .spyOn(repository(), 'stage')
    .mockImplementationOnce(stage)
    .mockImplementationOnce(() => ({
      ...stage(),
      reveal: () => Promise.reject(new Error('No room.')),
    }));
  await importFiles({'first.html': '<p>1', 'second.html': '<p>2'});
  expect(report()).toMatchObject({
    title: 'Imported “first”',
    refused: [{name: 'second', reason: 'No room.'}],
  });
  expect(projectNames()).toEqual(['first']);
  expect(await repository().projects.list()).toMatchObject([{name: 'first'}]);
});
