import fc from 'fast-check';
import {pathOf} from '../../../src/domain/tree/paths';
import {propertyRuns} from '../../support/property';
import {exported, label, read, treeOf} from '../../support/tree';

const withoutSpace = text => text.replace(/\s/g, '');

test('the export of any JSON is the same JSON, indented', () =>
  fc.assert(
    fc.asyncProperty(
      fc.jsonValue({stringUnit: 'binary'}),
      fc.constantFrom('', '\t', '    '),
      async (value, indent) => {
        expect(
          await exported(JSON.stringify(value, null, indent), 'json'),
        ).toBe(`${JSON.stringify(value, null, 2)}\n`);
      },
    ),
    propertyRuns(300),
  ));

test('the tree of any JSON holds its keys, values and counts in order', () => {
  const walk = (value, name?) => {
    if (typeof value !== 'object' || value === null) {
      return [[name, String(value), 0]];
    }
    const entries = Array.isArray(value)
      ? [...value.entries()]
      : Object.entries(value);
    const below = entries.flatMap(([key, child]) => walk(child, key));
    return [[name, '', entries.length], ...below];
  };
  return fc.assert(
    fc.asyncProperty(fc.json({stringUnit: 'binary'}), async text => {
      const {nodes} = await treeOf(text, 'json');
      expect(
        nodes.map(({name, value, childCount}) => [name, value, childCount]),
      ).toEqual(walk(JSON.parse(text)));
    }),
    propertyRuns(300),
  );
});

test.each([
  ['duplicate keys', '{"a":1,"a":2}'],
  ['keys that look like indexes', '{"b":0,"10":0,"2":0,"":0}'],
  ['__proto__', '{"__proto__":{"constructor":1}}'],
  ['numbers as written', '[12345678901234567890,1.10,-0,1E+400]'],
  ['escapes as written', '["\\u00e9\\/\\ud800"]'],
  ['1,000 levels', '['.repeat(1000) + ']'.repeat(1000)],
  ['strings longer than a piece', `["${'x'.repeat(9000)}",1]`],
])('%s survive the export', async (_name, text) => {
  expect(withoutSpace(await exported(text))).toBe(text);
});

test('deep and wide input is exported without gigabytes of indentation', async () => {
  const text = `${'['.repeat(1000)}${'0,'.repeat(50_000)}0${']'.repeat(1000)}`;
  expect(await exported(text)).toBe(text);
});

test('rows and paths tell odd keys apart', async () => {
  const tree = await treeOf('{"a":[{"x y":"1\\n2"}],"":null,"7":1.50}');
  expect(tree.nodes.map(node => [label(node), pathOf(tree, node)])).toEqual([
    ['root', '$'],
    ['a', '$.a'],
    ['0', '$.a[0]'],
    ['x y: "1\\n2"', '$.a[0]["x y"]'],
    ['"": null', '$[""]'],
    ['7: 1.50', '$["7"]'],
  ]);
});

test('a mistake gives its line, column and the text around it, and no tree', async () => {
  expect(await read('{\n  "a": 1,\n  "b": oops,\n  "c": 3\n}')).toEqual({
    error: {
      message: expect.stringContaining('oops'),
      offset: 19,
      line: 3,
      column: 8,
      excerpt: {before: '{ "a": 1, "b": ', marked: 'oops', after: ', "c": 3 }'},
    },
  });
});

test.each([1001, 1_000_000])('%i levels are refused by name', async levels => {
  const {tree, error} = await read('['.repeat(levels) + ']'.repeat(levels));
  expect(tree).toBeUndefined();
  expect(error.message).toContain('1,000 levels');
  expect(error.column).toBe(1001);
});
