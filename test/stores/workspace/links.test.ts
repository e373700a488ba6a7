import fc from 'fast-check';
import {nameKey} from '../../../src/domain/names';
import {allFolders} from '../../../src/domain/project/projectTree';
import {startSlices} from '../../../src/domain/slices';
import {hasUnsaved, saveDrafts} from '../../../src/stores/drafts';
import {
  createFile,
  createFolder,
  linkFile,
  moveItem,
  offerReferenceUpdate,
  pageToLink,
  startPage,
} from '../../../src/stores/workspace';
import {propertyRuns} from '../../support/property';
import {answering, openProject} from './support';

const allPaths = tree => [
  ...tree.files.map(({name}) => name),
  ...allFolders(tree),
];

const SITE = {
  'index.html':
    '<link rel="stylesheet" href="style.css"><img src="img/me.png">',
  'style.css': 'a {background: url(img/me.png)}',
  'img/me.png': 'AAAA',
};

test('a move offers to mend what refers to the file, and what it refers to', async () => {
  const {project, item, type, stored} = await openProject(SITE);
  await type('style.css', `${SITE['style.css']} /* unsaved */`);
  const asked = answering('Update');
  const move = await moveItem(project, item('style.css'), 'css/my site.css');
  await offerReferenceUpdate(project, move);
  expect(asked[0].message).toMatch('index.html, css/my site.css');
  expect(await stored()).toEqual({
    'index.html': SITE['index.html'].replace('style.css', 'css/my%20site.css'),
    'css/my site.css': 'a {background: url(../img/me.png)} /* unsaved */',
    'img/me.png': 'AAAA',
  });
});

test('many files are mended in a few writes, and those of a failed one are kept', async () => {
  const sheets = picture =>
    Object.fromEntries(
      Array.from({length: 40}, (_, at) => [
        `${at}.css`,
        `#a${at} {background: url(${picture})}`,
      ]),
    );
  const {project, repository, item, stored, history} = await openProject({
    ...sheets('a.png'),
    'a.png': 'AAAA',
  });
  const save = jest
    .spyOn(repository.files, 'save')
    .mockRejectedValue(new Error('Full.'));
  answering('Update', 'Update');
  const rename = async (from, to) =>
    offerReferenceUpdate(project, await moveItem(project, item(from), to));
  await rename('a.png', 'b.png');
  expect(hasUnsaved()).toBe(true);
  save.mockRestore();
  await saveDrafts();
  expect(await stored()).toEqual({...sheets('b.png'), 'b.png': 'AAAA'});
  expect(await history('39.css')).toEqual([
    `autosave: ${sheets('a.png')['39.css']}`,
  ]);

  const writes = jest.spyOn(repository.files, 'save');
  await rename('b.png', 'c.png');
  expect(await stored()).toEqual({...sheets('c.png'), 'c.png': 'AAAA'});
  expect(writes).toHaveBeenCalledTimes(2);
});

test('the offer can be declined, and is not made when nothing broke', async () => {
  const {project, item, stored} = await openProject({...SITE, 'a.js': ''});
  const asked = answering(null);
  await offerReferenceUpdate(
    project,
    await moveItem(project, item('a.js'), 'b.js'),
  );
  expect(asked).toEqual([]);
  await offerReferenceUpdate(
    project,
    await moveItem(project, item('img'), 'IMG'),
  );
  expect(asked).toHaveLength(1);
  expect(await stored()).toMatchObject({
    'index.html': SITE['index.html'],
    'IMG/me.png': 'AAAA',
  });
});

test('only a style sheet or script that nothing uses is offered a link', async () => {
  const {project, file, stored} = await openProject({
    'index.html': '<body>\n<script src="a.js"></script>\n</body>',
    'about.html': '<link rel="stylesheet" href="/about.css">',
    'about.css': '',
    'a.js': 'import "./b.js"; new Worker("worker.js")',
    'b.js': '',
    'worker.js': '',
    'js/new.js': 'export const a = 1;',
  });
  const offered = async name =>
    (await pageToLink(project, file(name), startSlices()))?.name;
  for (const name of ['about.css', 'a.js', 'b.js', 'worker.js', 'about.html']) {
    expect([name, await offered(name)]).toEqual([name, undefined]);
  }
  expect(await offered('js/new.js')).toBe('index.html');
  await linkFile(project, file('js/new.js'), file('index.html'));
  expect((await stored())['index.html']).toMatch(
    '  <script type="module" src="js/new.js"></script>\n</body>',
  );
  expect(await offered('js/new.js')).toBeUndefined();
});

test('whatever is made and moved, names stay unique and storage matches the tree', async () => {
  const path = fc
    .array(fc.constantFrom('a', 'A', 'b', 'c.js', 'C.js'), {
      minLength: 1,
      maxLength: 3,
    })
    .map(segments => segments.join('/'));
  const step = fc.tuple(
    fc.constantFrom('file', 'folder', 'move'),
    path,
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 25}),
      async steps => {
        const {repository, project, item, close} = await openProject({
          'c.js': '',
        });
        const paths = () => allPaths(project.tree.getState());
        for (const [kind, to, pick] of steps) {
          const work = {
            file: () => createFile(project, to),
            folder: () => createFolder(project, to),
            move: () =>
              moveItem(project, item(paths()[pick % paths().length]), to),
          };
          await work[kind]().catch(error => expect(error.name).toBe('Error'));
          expect(new Set(paths().map(nameKey)).size).toBe(paths().length);
        }
        const files = await repository.files.list(project.id);
        const folders = await repository.files.listFolders(project.id);
        expect(allPaths({files, folders}).sort()).toEqual(paths().sort());
        await close();
      },
    ),
    propertyRuns(30),
  );
});

test("an empty page starts with the site's style sheets, and a typed one is left alone", async () => {
  const {project, file} = await openProject({
    ...SITE,
    'more/fish-&-chips.html': '',
    'typed.html': 'x',
  });
  const started = async name => {
    await startPage(project, file(name));
    return (await project.draftOf(file(name))).text;
  };
  const page = await started('more/fish-&-chips.html');
  expect(page).toContain('<title>Fish &amp; chips</title>');
  expect(page).toContain('<link rel="stylesheet" href="../style.css">');
  expect(await started('typed.html')).toBe('x');
});
