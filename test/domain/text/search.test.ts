import {findMatches} from '../../../src/domain/text/search';

test('a search is for plain text in any case, and gives lines and columns', () => {
  expect(findMatches('\n  f(a.b) F(A.B)\nf(axb)', 'f(a.b)', 9)).toEqual([
    {line: 2, column: 3, before: '', found: 'f(a.b)', after: ' F(A.B)'},
    {line: 2, column: 10, before: 'f(a.b) ', found: 'F(A.B)', after: ''},
  ]);
});

test('a letter whose lower case is longer does not shift the column', () => {
  expect(findMatches('İİ Été', 'été', 9)).toMatchObject([{column: 4}]);
});

test('one minified line gives short rows, and no more than were asked for', () => {
  const matches = findMatches('var a;'.repeat(100_000), 'a;', 50);
  const {before, after} = matches.at(-1);
  expect(matches).toHaveLength(50);
  expect((before + after).length).toBeLessThan(100);
});
