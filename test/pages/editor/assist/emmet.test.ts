import {expand} from '../../../../pages/editor/assist/emmet/expand';

const expanded = (before, after = '') =>
  expand({language: 'html', node: 'Text', before, after});

test.each([
  ['<main>p.note', 6, '<p class="note">#{2:}</p>#{}'],
  ['<div', 4, '<div>#{2:}</div>#{}'],
  ['See a', 1, '<a href="#{2:}">#{3:}</a>#{}'],
  ['b{a {c}}', 8, '<b>a \\{c\\}</b>#{}'],
])('%s expands', (before, length, template) => {
  expect(expanded(before)).toEqual({length, template});
});

test('! gives a whole page, with its first stop in the title', () => {
  const {template} = expanded('!');
  expect(template).toMatch(/^<!DOCTYPE html>[^]*<\/html>/);
  expect(template.split('#{')[0]).toMatch(/device-width[^]*<title>$/);
});

test.each([
  '',
  '  ',
  'Hello',
  'the time.',
  'Hi!',
  'example.com',
  '3.5',
  '<p>',
  '<p title',
  '<a href="a',
  '</p',
  'constructor',
])('%j is no abbreviation', before => expect(expanded(before)).toBeUndefined());

test('the middle of a word is no abbreviation', () => {
  expect(expanded('p', 'each')).toBeUndefined();
});

test('repeats are capped', () => {
  expect(expanded('(p*9999)*9999').template.length).toBeLessThan(20_000);
});
