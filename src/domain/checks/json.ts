import {matchAt} from '../text/patterns';
import {trimBack} from '../text/positions';
import {findFault, isJson, type Fault, type SoundPart} from './jsonFault';
import {
  blameLookAlike,
  BLANKS,
  endsInCurlyQuote,
  isBlank,
  LOOK_ALIKES,
  reportBlanks,
  reportCurlyQuotes,
} from './lookAlikes';
import {
  adding,
  brief,
  problemsOf,
  replacing,
  type Problem,
  type Report,
} from './report';

const LOOK_ALIKE = new RegExp(`[${LOOK_ALIKES}]`);
const STRING_OR_BLANK = new RegExp(
  `"[^"\\\\]*(?:\\\\.[^"\\\\]*)*"?|[${BLANKS}]`,
  'g',
);
const SINGLE_QUOTED = /'[^'"\\\n]*'/y;
const BARE_KEY = /[\w$-]+(?=\s*:)/y;

function explainSymbol(report: Report, {from, to}: Fault): Problem {
  const {text} = report;
  const line = report.line(from);
  const key = matchAt(BARE_KEY, text, from);
  const quoted = matchAt(SINGLE_QUOTED, text, from);
  const quoting = (length: number, content: string) =>
    replacing('Use double quotes', from, from + length, `"${content}"`);
  if (text[from] === "'") {
    const message = `JSON only takes double quotes, and ${line} has single ones.`;
    const fix = quoted
      ? quoting(quoted.length, quoted.slice(1, -1))
      : undefined;
    return {from, to, message, fix};
  }
  if (key) {
    const message = `The name ${brief(key)} on ${line} needs double quotes around it.`;
    return {from, to, message, fix: quoting(key.length, key)};
  }
  const message = `${brief(text.slice(from, to))} on ${line} doesn't belong here. JSON takes names and text in double quotes, plain numbers, true, false and null.`;
  return {from, to, message};
}

function explain(report: Report, fault: Fault): Problem {
  const {text} = report;
  const {code, from, to, bracket = from} = fault;
  const line = report.line(from);
  const end = trimBack(text, from);
  const before = {from: Math.max(0, end - 1), to: end};
  const lineBefore = report.line(before.from);
  const found = brief(text.slice(from, to));
  const atCloser = /^[\]}]?$/.test(found);
  const closer = text[bracket] === '[' ? ']' : '}';
  const say = (message: string) => ({from, to, message});

  if (atCloser && text[end - 1] === ',') {
    const message = `JSON allows no comma after the last item, and ${lineBefore} has one.`;
    const fix = replacing('Remove the comma', end - 1, end, '');
    return {...before, message, fix};
  }
  if (code === 'ColonExpected') {
    const message = `The name on ${lineBefore} needs a colon and a value after it.`;
    return {...before, message, fix: atCloser ? undefined : adding(':', end)};
  }
  if (code === 'ValueExpected' && /[:,]/.test(text[end - 1] ?? '')) {
    const message = `A value is missing after the ${text[end - 1]} on ${lineBefore}.`;
    return {...before, message};
  }
  if (atCloser && bracket < from) {
    const mended = text.slice(0, end) + closer + text.slice(end);
    return {
      from: bracket,
      to: bracket + 1,
      message: `The ${text[bracket]} on ${report.line(bracket)} is never closed. It needs a ${closer}.`,
      fix: isJson(mended) ? adding(closer, end) : undefined,
    };
  }
  switch (code) {
    case 'CommaExpected':
      return /0\d/.test(text.slice(from - 1, from + 1))
        ? say(`A number on ${line} starts with 0. Remove the 0, or use quotes.`)
        : {
            ...say(`A comma is missing before ${found} on ${line}.`),
            fix: replacing('Add a comma', end, end, ','),
          };
    case 'EndOfFileExpected':
      return say(
        `The JSON is complete before the ${found} on ${line}. Remove the rest, or put it all inside [ and ].`,
      );
    case 'InvalidCommentToken':
      return {
        ...say(`JSON allows no comments, and ${line} has one.`),
        fix: replacing('Remove the comment', from, to, ''),
      };
    case 'UnexpectedEndOfString':
      return say(`The text on ${line} needs a closing " on the same line.`);
    case 'InvalidUnicode':
    case 'InvalidEscapeCharacter':
      return say(
        `The text on ${line} has a \\ that starts no known escape. For a backslash itself, write \\\\.`,
      );
    case 'InvalidCharacter':
      return say(
        `The text on ${line} holds a tab or another control character. Write a tab as \\t.`,
      );
    case '<unknown ParseErrorCode>':
      return say(
        `The JSON that starts on ${line} has a mistake, but is nested too deeply to say where.`,
      );
    default:
      return explainSymbol(report, fault);
  }
}

/** A sound part comes from a caller whose JSON.parse has already refused the whole. */
export function inspectJson(report: Report, sound?: SoundPart) {
  const {text} = report;
  // A new, empty file is not a mistake yet.
  const isEmpty = trimBack(text, text.length) === 0;
  // An engine's JSON.parse may refuse valid text for its depth alone.
  const fault = !isEmpty && (sound || !isJson(text)) && findFault(text, sound);
  if (!fault) {
    return;
  }
  const {code, from, to} = fault;
  const odd =
    code === 'InvalidSymbol' ? text.slice(from, to).search(LOOK_ALIKE) : -1;
  if (odd >= 0 && isBlank(text[from + odd])) {
    const blanks = Array.from(text.matchAll(STRING_OR_BLANK))
      .filter(([match]) => !match.startsWith('"'))
      .map(match => match.index);
    reportBlanks(report, blanks);
  } else if (code === 'UnexpectedEndOfString' && endsInCurlyQuote(text, from)) {
    reportCurlyQuotes(report, from);
  } else if (odd < 0 || !blameLookAlike(report, from + odd)) {
    report.add(explain(report, fault));
  }
}

/** At most one problem: the first. */
export const checkJson = (text: string, sound?: SoundPart) =>
  problemsOf(text, report => inspectJson(report, sound));
