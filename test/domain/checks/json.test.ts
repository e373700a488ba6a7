import {checkJson} from '../../../src/domain/checks/json';
import {testMistakes, testValid} from './support';

describe('valid JSON, and an empty file, have no problems', () =>
  testValid('json', ['', ' \n', '0', '{"a": [1e3, null, "“b” // c"]}']));

describe('mistakes', () =>
  testMistakes('json', [
    ['{"a": 1⟦,⟧\n}', 'no comma after the last', '{"a": 1\n}'],
    ['[1⟦,⟧]', 'no comma after the last', '[1]'],
    [
      '{"a": 1\n⟦"b"⟧: 2}',
      'comma is missing before "b" on line 2',
      '{"a": 1,\n"b": 2}',
    ],
    ['{⟦a⟧: 1}', 'needs double quotes', '{"a": 1}'],
    ["[⟦'a'⟧]", 'only takes double quotes', '["a"]'],
    ['{"a⟦"⟧ 1}', 'needs a colon', '{"a": 1}'],
    ['{"a"⟦:⟧ }', 'value is missing'],
    ['{"a": ⟦[⟧1}', 'never closed', '{"a": [1]}'],
    ['⟦{⟧"a": [1]\n', 'never closed', '{"a": [1]}\n'],
    ['[1] ⟦// note⟧', 'no comments', '[1] '],
    ['[⟦True⟧]', "doesn't belong"],
    ['[0⟦7⟧]', 'starts with 0'],
    ['[⟦"C:\\dir"⟧]', 'backslash'],
    ['[⟦"a]⟧', 'closing "'],
    ['{} ⟦{⟧}', 'complete before'],
    ['{⟦“a”⟧: 1}', 'curly', '{"a": 1}'],
    ['[⟦\u00a0⟧1,\u00a0"\u00a0"]', 'special kind of space', '[ 1, "\u00a0"]'],
  ]));

test('a mistake is found under 1,000 levels, and still reported under far more', () => {
  expect(checkJson(`${'['.repeat(1000)}x`)).toMatchObject([{from: 1000}]);
  expect(checkJson('['.repeat(500_000))).toHaveLength(1);
});
