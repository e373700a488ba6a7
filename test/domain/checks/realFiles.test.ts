import {readFileSync} from 'node:fs';
import {BOOTSTRAP_FILES} from '../../../src/content/bootstrap';
import {ALL_ITEMS, loadItem} from '../../../src/content/course';
import {loadTags} from '../../../src/content/tags';
import {loadTemplate} from '../../../src/content/templates';
import {HTML_TAGS} from '../../../src/domain/languages/htmlElements';
import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {messagesFor} from './support';

const itemsOf = type =>
  Promise.all(
    ALL_ITEMS.filter(item => item.type === type).map(({id}) =>
      loadItem(type, id),
    ),
  );

const labelled = (label, type, text) =>
  messagesFor(type, text).map(message => `${label}: ${message}`);

test.each([
  'bootstrap/dist/css/bootstrap.css',
  'bootstrap/dist/css/bootstrap.rtl.min.css',
  'bootstrap/dist/js/bootstrap.bundle.min.js',
  'bootstrap/dist/js/bootstrap.esm.js',
  '@codemirror/view/dist/index.js',
  '@webref/elements/html.json',
])('%s has no problems', path => {
  const text = readFileSync(`node_modules/${path}`, 'utf8');
  expect(messagesFor(fileTypeOf(path), text)).toEqual([]);
});

test.each(['blank', 'bootstrap', 'landing'])(
  'the %s template has no problems and misses no file',
  async id => {
    const files = await loadTemplate(id);
    const paths = [...files.map(({name}) => name), ...BOOTSTRAP_FILES.keys()];
    expect(
      files.flatMap(({name, content}) =>
        messagesFor(fileTypeOf(name), content, {path: name, paths}),
      ),
    ).toEqual([]);
  },
);

test('no lesson sample has a problem, unless it is there to show one', async () => {
  const found = (await itemsOf('lesson')).flatMap(({id, steps}) =>
    steps.flatMap(({lang, code, html = '', showsError}) => [
      ...(showsError ? [] : labelled(id, lang, code)),
      ...labelled(id, 'html', html),
    ]),
  );
  expect(found).toEqual([]);
});

test('no solution has a problem', async () => {
  const challenges = await itemsOf('challenge');
  expect(challenges.length).toBeGreaterThan(0);
  expect(
    challenges.flatMap(({id, solution}) => labelled(id, 'html', solution)),
  ).toEqual([]);
});

test('no tag example has a problem', async () => {
  const found = (await loadTags()).flatMap(({tag, examples}) =>
    examples.flatMap(example => labelled(tag, 'html', example)),
  );
  expect(found).toEqual([]);
});

test('the editor knows exactly the tags that the reference has', async () => {
  const listed = (await loadTags()).map(({tag}) => tag);
  expect([...HTML_TAGS].sort()).toEqual(listed.sort());
});
