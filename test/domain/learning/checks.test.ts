import {
  describeMissing,
  judge,
  withGiven,
} from '../../../src/domain/learning/checks';

test.each([
  ['equals', 'Hi', 'hi', undefined, false],
  ['equals', '25.6px', '25.59px', 0.1, true],
  ['equals', '16px', '16px 8px', 0.1, false],
  ['equals', '50px', '50%', 0.1, false],
  ['not', '0px', '0.05px', 0.1, false],
  ['contains', 'day', 'Day:', undefined, true],
  ['filled', '', ' ', undefined, false],
  ['pattern', '^3\\n2$', '3\n2', undefined, true],
  ['atLeast', '16px', '20px 8px', 0.1, false],
  ['atLeast', '16px', 'auto', 0.1, false],
  ['atLeast', '4.5', 4.49, undefined, false],
  ['atMost', '375', 375.4, 0.75, true],
])('%s %j against %j', (match, wanted, value, tolerance, passed) => {
  const result = judge({match, expect: wanted}, [
    {value, tolerance, said: 'x'},
  ]);
  expect(result).toEqual({passed, found: passed ? '' : 'x'});
});

test('a given value replaces only the declaration of that name', () => {
  const code =
    "let total=167; const subtotal = 2, city = 1;\nvar city = 'Lima'; total = 3";
  expect(withGiven(code, {total: '95', city: '"$1"'})).toBe(
    'let total=95; const subtotal = 2, city = 1;\nvar city = "$1"; total = 3',
  );
});

test.each([
  ['strong, b', 'The page has no <strong>'],
  ['header h1', 'There is no <h1> in that place'],
  ['p:nth-of-type(2)', 'There is no <p> in that place'],
  ['button#reply', 'The page has no <button> with the id reply'],
  ['#bar.low', 'The page has no element with the id bar and the class low'],
])('a missing %s is put in plain words', (selector, words) => {
  expect(describeMissing(selector)).toBe(words);
});
