import {sharedEnds} from '../../../src/domain/text/sharedEnds';

/** Spellings in which only a whole tokenizer could tell where a rule ends, or what it means. */
const UNCLEAR = new RegExp(
  [
    /[\r\f\0\ufeff]|@namespace|@[\w-]*\\/,
    /url\((?![ \t\n]*["'])[^)"'([\]{}\\]*?(?:["'([\]{}\\]|\/\*)/,
    /\\(?:[\da-f]{1,6}\s?|[url])[rl]{0,2}\(/,
  ]
    .map(part => part.source)
    .join('|'),
  'i',
);

const quoted = (quote: string) =>
  String.raw`${quote}[^${quote}\\\n]*(?:\\(?:[\da-f]{1,6}\n|[^])[^${quote}\\\n]*)*${quote}?`;

/** Brackets, and all that can hide one: comments, escapes and strings. */
const TOKENS = new RegExp(
  [/[{}()[\]]|\/\*[^]*?(?:\*\/|$)|\\[^]/.source, quoted('"'), quoted("'")].join(
    '|',
  ),
  'gi',
);

/** Other at-rules depend on their place, or change what the rest mean. */
const FAR_REACHING = /@(?!(?:media|supports|container|keyframes)\s)[a-z]/i;

/** Cuts a sheet after each block that is inside no other. Undefined if in doubt. */
export function splitRules(css: string): string[] | undefined {
  if (UNCLEAR.test(css)) {
    return undefined;
  }
  const rules: string[] = [];
  const closers: string[] = [];
  let start = 0;
  for (const {0: token, index} of css.matchAll(TOKENS)) {
    const opener = '{(['.indexOf(token);
    if (opener >= 0) {
      closers.push('})]'.charAt(opener));
    } else if (token === closers.at(-1)) {
      closers.pop();
      if (token === '}' && closers.length === 0) {
        rules.push(css.slice(start, index + 1));
        start = index + 1;
      }
    }
  }
  return [...rules, css.slice(start)];
}

interface ChangedRules {
  above: string;
  removed: string[];
  added: string[];
  below: string;
}

/** Undefined if swapping those rules might not give what the new text gives. */
export function changedRules(
  old: string[],
  fresh: string[],
): ChangedRules | undefined {
  const {head, tail} = sharedEnds(old, fresh);
  const removed = old.slice(head, old.length - tail);
  const added = fresh.slice(head, fresh.length - tail);
  const below = old.slice(old.length - tail).join('');
  return FAR_REACHING.test([...removed, ...added].join()) ||
    /@import/i.test(below)
    ? undefined
    : {above: old.slice(0, head).join(''), removed, added, below};
}
