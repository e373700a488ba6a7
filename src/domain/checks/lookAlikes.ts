import {matchAt} from '../text/patterns';
import {replacing, type Report} from './report';

// Each list of characters is for use inside a pattern's square brackets.
const DOUBLE_QUOTES = '“”„‟″«»＂';
const SINGLE_QUOTES = '‘’‚‛′´＇';
const DASHES = '\u2010-\u2015\u2212';

export const CURLY_QUOTES = DOUBLE_QUOTES + SINGLE_QUOTES;
export const ODD_SPACES = '\u00a0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000';
export const INVISIBLE = '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff';
export const BLANKS = ODD_SPACES + INVISIBLE;
const WIDE_PUNCTUATION = '\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff5e';
export const LOOK_ALIKES = `${CURLY_QUOTES}${BLANKS}${DASHES}${WIDE_PUNCTUATION}\u037e`;

const WIDE_TO_ASCII = 0xfee0;
const anyOf = (characters: string) => new RegExp(`[${characters}]`);
const IS_WIDE = anyOf(WIDE_PUNCTUATION);
const PLAIN: [RegExp, string][] = [
  [anyOf(DOUBLE_QUOTES), '"'],
  [anyOf(SINGLE_QUOTES), "'"],
  [anyOf(ODD_SPACES), ' '],
  [anyOf(INVISIBLE), ''],
  [anyOf(DASHES), '-'],
  [/\u037e/, ';'],
  [/…/, '...'],
  [/×/, '*'],
  [/÷/, '/'],
  [/≤/, '<='],
  [/≥/, '>='],
  [/≠/, '!=='],
];

/** What code needs in place of a character that word processors and chats put in. */
export function plainFor(character = ''): string | undefined {
  const plain = PLAIN.find(([pattern]) => pattern.test(character))?.[1];
  return plain === undefined && IS_WIDE.test(character)
    ? String.fromCharCode(character.charCodeAt(0) - WIDE_TO_ASCII)
    : plain;
}

export const isCurlyQuote = (character?: string) =>
  character !== undefined && CURLY_QUOTES.includes(character);

// A curly apostrophe inside a word is part of the text, not its end.
const REST_OF_SINGLE = new RegExp(`.{0,2000}?['${SINGLE_QUOTES}](?!\\w)`, 'y');
const REST_OF_DOUBLE = new RegExp(`.{0,2000}?["${DOUBLE_QUOTES}]`, 'y');

/** The end of quoted text if curly quotes counted; undefined if its line has none. */
export function quotedEnd(text: string, at: number): number | undefined {
  const single = (plainFor(text[at]) ?? text[at]) === "'";
  const rest = matchAt(single ? REST_OF_SINGLE : REST_OF_DOUBLE, text, at + 1);
  return rest ? at + 1 + rest.length : undefined;
}

export const endsInCurlyQuote = (text: string, at: number) =>
  isCurlyQuote(text[(quotedEnd(text, at) ?? 0) - 1]);

/** Reports quoted text with a curly quote at either end, and gives its end. */
export function reportCurlyQuotes(report: Report, at: number): number {
  const {text} = report;
  const insert = plainFor(text[at]) ?? text[at]!;
  const end = quotedEnd(text, at);
  const quotes = end ? [at, end - 1] : [at];
  report.add({
    from: at,
    to: end ?? at + 1,
    message: `The quotes on ${report.line(at)} are curly, and code only understands straight ones (${insert}).`,
    fix: {
      label: 'Use straight quotes',
      edits: quotes.map(from => ({from, to: from + 1, insert})),
    },
  });
  return end ?? at + 1;
}

/** Reports the visible look-alike at this offset, and gives where to read on. */
export function reportLookAlike(report: Report, at: number): number {
  const character = report.text[at];
  if (isCurlyQuote(character)) {
    return reportCurlyQuotes(report, at);
  }
  // Smart punctuation makes a long dash out of two hyphens.
  const spaced = report.text[at - 1] === ' ' && report.text[at + 1] === ' ';
  const plain = character === '—' && !spaced ? '--' : plainFor(character)!;
  report.add({
    from: at,
    to: at + 1,
    message: `The ${character} on ${report.line(at)} looks like ${plain} but is a different character, which code doesn't understand.`,
    fix: replacing(`Change to ${plain}`, at, at + 1, plain),
  });
  return at + 1;
}

export const isBlank = (character?: string) =>
  plainFor(character)?.trim() === '';

/** One problem for them all: pasted code can have some on every line. */
export function reportBlanks(report: Report, offsets: number[]) {
  const [first] = offsets;
  if (first === undefined) {
    return;
  }
  const edits = offsets.map(from => ({
    from,
    to: from + 1,
    insert: plainFor(report.text[from])!,
  }));
  const isSpace = edits[0]!.insert === ' ';
  const what = isSpace ? 'A special kind of space' : 'An invisible character';
  const single = isSpace ? 'Use a plain space' : 'Remove it';
  const several = offsets.length > 1;
  report.add({
    from: first,
    to: first + 1,
    message: `${what} on ${report.line(first)} breaks the code. ${several ? 'There are more like it. They' : 'These'} often come with pasted text.`,
    fix: {label: several ? `Clean up all ${offsets.length}` : single, edits},
  });
}

/** For a parser that stopped here. False if the character is an ordinary one. */
export function blameLookAlike(report: Report, at: number): boolean {
  const character = report.text[at];
  if (plainFor(character) === undefined) {
    return false;
  }
  if (isBlank(character)) {
    reportBlanks(report, [at]);
  } else {
    reportLookAlike(report, at);
  }
  return true;
}
