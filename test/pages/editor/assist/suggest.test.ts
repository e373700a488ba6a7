import {suggest} from '../../../../pages/editor/assist/completion/suggest';
import {findStyleNames} from '../../../../src/domain/languages/styleNames';

const PATHS = [
  'index.html',
  'css/a.css',
  'js/b.js',
  'img/my cat.png',
  'c.json',
];
const NAMES = [
  findStyleNames('html', '<p id="top" class="lead wide"><style>.own{}</style>'),
  findStyleNames(
    'css',
    '/* .no{} */ a[href$=".pdf"], #hero { --gap: .5em; color: #fff }',
  ),
  {...findStyleNames('css', '.btn{}'), bundled: true},
];

async function offered(language, before) {
  const found = await suggest({
    language,
    before,
    after: '',
    node: '',
    explicit: false,
    path: 'js/page.html',
    stock: async () => [],
    names: async () => NAMES,
    files: async () => PATHS.map(path => ({path})),
  });
  return found && found.options.map(option => option.label);
}

const CLASSES = ['lead', 'wide', 'own', 'btn'];
const IDS = ['top', 'hero'];

test.each([
  ['html', '<p title="a > b" class="x ', CLASSES],
  ['html', '<label for="', IDS],
  ['html', '<a href="#', IDS],
  ['html', '<a href="', ['../index.html']],
  ['html', "<img\n  src='", ['../img/my%20cat.png']],
  ['html', '<script src="/', ['/js/b.js']],
  ['css', 'a{} p.', CLASSES],
  ['css', 'a { top: var(', ['--gap']],
  ['css', 'a { background: url("', ['../img/my%20cat.png']],
  ['js', 'a.classList.add("', CLASSES],
  ['js', "getElementById('", IDS],
  ['js', 'import a from "', ['./b.js']],
  ['js', 'fetch("', ['c.json']],
])("%s: %j offers the project's own names", async (language, before, names) => {
  expect(await offered(language, before)).toEqual(names);
});

test.each([
  ['html', '<', 'p'],
  ['html', '<img ', 'src'],
  ['html', '<img src="alt" ', 'alt'],
  ['css', 'a { b { top: 0 } c', 'color'],
  ['css', '@media print { d', 'p'],
  ['css', 'a:', 'hover'],
  ['css', 'a::', 'before'],
  ['css', '@', 'media'],
  ['js', 'console?.', 'log'],
  ['js', 'a().', 'textContent'],
  ['js', 'let total = `${t', 'total'],
])('%s: %j offers %s first', async (language, before, first) => {
  expect((await offered(language, before))[0]).toBe(first);
});

test.each([
  ['html', '<p class="a">It\'s plain te'],
  ['css', 'a { top: 0;'],
  ['js', 'log("plain te'],
  ['js', 'a = 1.'],
])('%s: %j offers nothing', async (language, before) => {
  expect(await offered(language, before)).toBeNull();
});
