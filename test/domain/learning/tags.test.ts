import {readTags} from '../../../scripts/readContent';
import {searchTags} from '../../../src/domain/learning/tags';

const entries = readTags();
const search = words => searchTags(entries, words).map(({tag}) => tag);

test('every tag comes first in a search for its own name', () => {
  const names = entries.map(({tag}) => tag);
  expect(names.map(name => search(`<${name.toUpperCase()}>`)[0])).toEqual(
    names,
  );
});

test.each([
  ['picture', 'img'],
  ['photos', 'img'],
  ['link', 'a'],
  ['bold', 'strong'],
  ['italics', 'em'],
  ['bullet list', 'ul'],
  ['numbered', 'ol'],
  ['dropdown', 'select'],
  ['new line', 'br'],
  ['heading', 'h1'],
  ['checkbox', 'input'],
  ['parag', 'p'],
])('“%s” finds %s near the top', (words, tag) => {
  expect(search(words).slice(0, 3)).toContain(tag);
});

test('nonsense finds nothing', () => {
  expect([...search('zzyzx'), ...search('(*')]).toEqual([]);
});
