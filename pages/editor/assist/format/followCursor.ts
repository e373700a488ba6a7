// Closing tags are matched so that they can be skipped: Prettier adds omitted ones.
const WORD = /<\/[\w-]+|\p{L}+/gu;
const SPACE = /\s/;
// How many added characters, such as brackets and semicolons, may be passed over.
const MOST_ADDED = 3;

function* wordsIn(text: string) {
  for (const {0: word, index} of text.matchAll(WORD)) {
    if (word[0] !== '<') {
      yield {word: word.toLowerCase(), index};
    }
  }
}

/** Where the last word that starts before the cursor is, in each text. */
function findAnchor(before: string, after: string, cursor: number) {
  const counts = new Map<string, number>();
  let anchor = {word: '', index: 0};
  for (const found of wordsIn(before)) {
    if (found.index > cursor) {
      break;
    }
    anchor = found;
    counts.set(found.word, (counts.get(found.word) ?? 0) + 1);
  }
  let left = counts.get(anchor.word) ?? 0;
  let moved = 0;
  for (const {word, index} of wordsIn(after)) {
    if (left === 0) {
      break;
    }
    if (word === anchor.word) {
      moved = index;
      left--;
    }
  }
  return {from: anchor.index, moved};
}

const plain = (character: string) =>
  character === "'" ? '"' : character.toLowerCase();

/** Just past the next such character, or `from` if formatting removed it. */
function stepOver(character: string, text: string, from: number): number {
  let added = 0;
  for (let at = from; at < text.length && added <= MOST_ADDED; at++) {
    if (plain(text[at]!) === plain(character)) {
      return at + 1;
    }
    added += SPACE.test(text[at]!) ? 0 : 1;
  }
  return from;
}

/** For a cursor that had white space before it, and `next` after it. */
function stepIntoSpace(text: string, from: number, next = ''): number {
  let at = text[from] === ';' && next !== ';' ? from + 1 : from;
  if (SPACE.test(next)) {
    return text.startsWith('\n\n', at) ? at + 1 : at;
  }
  while (SPACE.test(text[at] ?? '')) {
    at++;
  }
  return at;
}

/**
 * The cursor's place in the formatted text. It takes one pass over each text,
 * where Prettier's own tracking compares them character by character.
 */
export function followCursor(before: string, after: string, cursor: number) {
  let {from, moved} = findAnchor(before, after, cursor);
  for (; from < cursor; from++) {
    if (!SPACE.test(before[from]!)) {
      moved = stepOver(before[from]!, after, moved);
    }
  }
  const followsSpace = SPACE.test(before[cursor - 1] ?? '');
  return followsSpace ? stepIntoSpace(after, moved, before[cursor]) : moved;
}
