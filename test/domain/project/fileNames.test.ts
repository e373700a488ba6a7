import {
  firstFreeName,
  tidyPath,
  withExtension,
} from '../../../src/domain/project/fileNames';
import {newFile} from '../../../src/domain/project/files';
import {itemOf} from '../../../src/domain/project/projectTree';
import {itemRows} from '../../../src/domain/project/projectTreeRows';
import {
  moveProblem,
  newFileProblem,
} from '../../../src/domain/project/treeProblems';

const treeOf = (...names) => ({
  files: names.map(name => newFile('project', {name, content: ''})),
  folders: ['empty'],
});
const tree = treeOf('index.html', 'img/café.png', 'café.css');
const completed = typed => withExtension(tidyPath(typed), 'css');

test.each([
  [' site ', 'site.css'],
  ['site.css', 'site.css'],
  ['site. ', 'site.css'],
  ['app.JS', 'app.JS'],
  ['old.htm', 'old.htm'],
  ['css / my site', 'css/my site.css'],
  ['v1.2/notes', 'v1.2/notes.css'],
  ['日本語🙂', '日本語🙂.css'],
])('typing %j as CSS makes %j', (typed, name) => {
  expect([completed(typed), newFileProblem(tree, name)]).toEqual([name, null]);
});

test.each([
  [' ', 'Enter a name'],
  ['INDEX.HTML', '“index.html” is already used'],
  ['cafe\u0301', 'already used'],
  ['setup.exe', 'cannot hold .exe'],
  ['photo.png', 'from your device'],
  ['../up', '“..”'],
  ['..', '“..”'],
  ['a//b', 'each /'],
  ['/a', 'each /'],
  ['a/', 'each /'],
  ['a\\b', 'Use /'],
  ['a\u0000b', 'control'],
  ['.css', 'before .css'],
  ['index.html/a', 'is a file'],
  ['é'.repeat(130), '255 bytes'],
])('typing %j is refused', (typed, reason) => {
  expect(newFileProblem(tree, completed(typed))).toMatch(reason);
});

test('a rename may change case or language, but not text into a picture', () => {
  const [page, picture] = tree.files.map(itemOf);
  expect(moveProblem(tree, page, 'Index.html')).toBeNull();
  expect(moveProblem(tree, page, 'index.php')).toBeNull();
  expect(moveProblem(tree, page, 'index.png')).toMatch('cannot turn');
  expect(moveProblem(tree, picture, 'a.txt')).toMatch('cannot turn');
  expect(moveProblem(tree, {path: 'img'}, 'IMG/in')).toMatch('inside itself');
  expect(moveProblem(tree, {path: 'img'}, 'Empty')).toMatch('already used');
});

test('a free name keeps its folder and ending', () => {
  const taken = ['v1.0/a.min.js', 'v1.0/a.min-2.js'];
  expect(firstFreeName(taken[0], name => taken.includes(name))).toBe(
    'v1.0/a.min-3.js',
  );
});

test('the tree lists folders first, numbers in order, and only what is unfolded', () => {
  const site = treeOf(
    'p10.html',
    'P2.html',
    'js/lib/a.js',
    'js/b.js',
    'css/a.css',
  );
  const rows = itemRows(site, new Set(['js']));
  expect(rows.map(({depth, path}) => `${depth} ${path}`)).toEqual([
    '0 css',
    '0 empty',
    '0 js',
    '1 js/lib',
    '1 js/b.js',
    '0 P2.html',
    '0 p10.html',
  ]);
});
