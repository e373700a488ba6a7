import {
  markdownFileName,
  markdownFileProblem,
  suggestedFileName,
} from '../../../src/domain/markdown/markdownFiles';

test.each([
  ['Trip: day 1/2', 'Trip-day-1-2.md'],
  ['README.md', 'README.md'],
  ['Café 日記', 'Café-日記.md'],
  ['../?', 'document.md'],
])('the title %s suggests %s', (title, name) => {
  expect(suggestedFileName(title)).toBe(name);
  expect(markdownFileProblem(name)).toBeNull();
});

test('.md is added once, and no other ending will do', () => {
  expect(['notes ', 'docs/a.MD'].map(markdownFileName)).toEqual([
    'notes.md',
    'docs/a.MD',
  ]);
  expect(markdownFileProblem('index.html')).toBe('The name must end in .md.');
  expect(markdownFileProblem(' ')).toBe('Enter a name.');
});
