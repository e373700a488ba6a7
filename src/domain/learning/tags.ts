import type {TagEntry} from './schema';

export type {TagEntry};

/** In the order that the reference lists them: everyday tags first. */
export const TAG_GROUPS = [
  'Text',
  'Inline text',
  'Sections',
  'Lists',
  'Media',
  'Tables',
  'Forms',
  'Interactive',
  'Document',
  'Scripting',
] as const;

const wordsOf = (text: string) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

const singular = (word: string) =>
  word.length > 3 ? word.replace(/([^s])s$/, '$1') : word;

const plain = (text: string) => wordsOf(text).map(singular).join(' ');

/** Lower is a closer match; Infinity is none. */
function distance(entry: TagEntry, wanted: string): number {
  const keywords = entry.keywords.map(plain);
  const startsWordsOf = (text: string) =>
    wanted.split(' ').every(word => ` ${text}`.includes(` ${word}`));
  // An entry lists first the keyword that suits it best.
  const place = keywords.indexOf(wanted);

  if (plain(entry.tag) === wanted) {
    return 0;
  }
  if (place >= 0) {
    return 1 + place / 100;
  }
  if (entry.tag.startsWith(wanted)) {
    return 2;
  }
  const named = `${entry.tag} ${keywords.join(' ')}`;
  if (startsWordsOf(named)) {
    return 3;
  }
  return startsWordsOf(`${named} ${plain(entry.definition)}`) ? 4 : Infinity;
}

/** Finds tags by name or by purpose, best match first. */
export function searchTags(entries: TagEntry[], search: string): TagEntry[] {
  const wanted = plain(search);
  return entries
    .map(entry => ({entry, far: wanted ? distance(entry, wanted) : Infinity}))
    .filter(({far}) => far < Infinity)
    .sort((a, b) => a.far - b.far)
    .map(({entry}) => entry);
}
