import fc from 'fast-check';
import {startSlices} from '../../../src/domain/slices';
import {pathOf} from '../../../src/domain/tree/paths';
import {findHtmlError} from '../../../src/domain/tree/readTree';
import {propertyRuns} from '../../support/property';
import {exported, read, treeOf} from '../../support/tree';

const node = (tag, content = '', attributes = {}) => ({
  tag,
  attributes,
  children: Array.isArray(content) ? content : [],
  text: Array.isArray(content) ? '' : content,
});
const text = words => node('#text', words);
const asJson = async html => JSON.parse(await exported(html, 'html'));

test.each([
  ['<P CLASS=a hidden>Hi</P>', node('p', 'Hi', {class: 'a', hidden: ''})],
  [
    '<p>A &amp; <b>B</b>!</p>',
    node('p', [text('A & '), node('b', 'B'), text('!')]),
  ],
  ['<h1>A</h1>\n<hr>', node('#document', [node('h1', 'A'), node('hr')])],
  ['<ul>\n <li>A<li>B</ul>', node('ul', [node('li', 'A'), node('li', 'B')])],
  [
    '<p><b>A</b> <i>B</i></p>',
    node('p', [node('b', 'A'), text(' '), node('i', 'B')]),
  ],
  [
    '<p>A<b>B</b>\n<i>C</i></p>',
    node('p', [text('A'), node('b', 'B'), text('\n'), node('i', 'C')]),
  ],
  ['<nav>\n <a></a>\n <a></a>\n</nav>', node('nav', [node('a'), node('a')])],
  ['<pre><b>A</b>\n </pre>', node('pre', [node('b', 'A'), text('\n ')])],
  ['<td>&nbsp;</td>', node('td', '\u00a0')],
  ['<script>a<b && "<p>"</script>', node('script', 'a<b && "<p>"')],
  ['<svg><path/><g/></svg>', node('svg', [node('path'), node('g')])],
  [
    '<!doctype html>\n<html><!--A--></html>',
    node('html', [node('#comment', 'A')]),
  ],
  ['<!doctype html>', node('#document')],
  ['<div><p>A</p><div class="', node('div', [node('p', 'A')])],
  ['words', text('words')],
])('exports %j', async (html, expected) => {
  expect(await asJson(html)).toEqual(expected);
});

test('an attribute called __proto__ is kept', async () => {
  expect(await exported('<p __proto__="x">')).toContain('"__proto__": "x"');
});

test('any page exports as the elements that it was written from', () => {
  const words = fc.string({unit: 'grapheme', size: 'medium'}).map(s => `x${s}`);
  const attributes = fc.dictionary(fc.constantFrom('id', 'data-a'), words);
  const {element} = fc.letrec(tie => ({
    element: fc
      .tuple(
        fc.constantFrom('div', 'span', 'my-tag'),
        fc.oneof(
          {maxDepth: 4},
          words,
          fc
            .array(fc.tuple(tie('element'), fc.option(words.map(text))))
            .map(pairs => pairs.flat().filter(Boolean)),
        ),
        attributes,
      )
      .map(parts => node(...parts)),
  }));
  const escape = raw => raw.replace(/[&<"]/g, c => `&#${c.charCodeAt(0)};`);
  const write = ({tag, children, ...own}) =>
    tag === '#text'
      ? escape(own.text)
      : `<${tag}${Object.entries(own.attributes)
          .map(([name, value]) => ` ${name}="${escape(value)}"`)
          .join(
            '',
          )}>${escape(own.text)}${children.map(write).join('')}</${tag}>`;
  return fc.assert(
    // The padding moves the edges of the pieces that the parser is fed.
    fc.asyncProperty(element, fc.nat(40), async (root, padding) => {
      const html = ' '.repeat(4096 - padding) + write(root);
      expect(await asJson(html)).toEqual(root);
    }),
    propertyRuns(),
  );
});

test('a path picks an element out from its siblings', async () => {
  const tree = await treeOf('<hr><ul id="menu">x<li>A<li><a>B</a></ul>');
  expect(pathOf(tree, tree.nodes.at(-1))).toBe('ul#menu > li:nth-child(2) > a');
});

test('broken HTML has a tree and its first error', async () => {
  const html = '<div>\n  <span>Hi\n</div>\n</b>';
  expect((await treeOf(html)).nodes.at(-1).name).toBe('span');
  expect(await findHtmlError(html, startSlices())).toMatchObject({
    line: 2,
    column: 4,
    message: expect.stringContaining('<span>'),
  });
  expect(await findHtmlError('<ul><li>A</ul>', startSlices())).toBeUndefined();
});

test('1,000 levels export, and one more is refused', async () => {
  const json = await exported('<div>'.repeat(1000));
  expect(json.match(/"div"/g)).toHaveLength(1000);
  expect((await read('<div>'.repeat(1001))).error).toMatchObject({
    message: expect.stringContaining('1,000 levels'),
    column: 5001,
  });
});
