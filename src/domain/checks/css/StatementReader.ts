import {findFrom, matchAt} from '../../text/patterns';
import {trimBack} from '../../text/positions';
import {
  CURLY_QUOTES,
  endsInCurlyQuote,
  isBlank,
  isCurlyQuote,
  LOOK_ALIKES,
  plainFor,
  reportCurlyQuotes,
  reportLookAlike,
} from '../lookAlikes';
import {adding, replacing, type Report} from '../report';

/** A declaration, a selector or an at-rule, without the comments around it. */
export interface Statement {
  from: number;
  to: number;
  /** What ended it, and where; empty at the end of the text. */
  ending: string;
  endingAt: number;
  /** Its words, strings and punctuation, outside any brackets. */
  pieces: Piece[];
  /** A mistake in it is reported already. */
  broken: boolean;
}

export interface Piece {
  from: number;
  to: number;
}

const WORD = new RegExp(`[^\\0- {}()[\\];:"'/\\\\=${LOOK_ALIKES}]+`, 'y');
const ESCAPE = /\\([\da-f]{1,6}\s?|[^])/iy;
const BARE_ADDRESS = new RegExp(
  `\\(\\s*(?![\\s"'${CURLY_QUOTES}])[^()\\n\\\\]*(\\\\.[^()\\n\\\\]*)*(\\n\\s*)?\\)`,
  'y',
);
const STRING_STOP = /["'\n]|\\\r?[^]/g;
const LINE_BREAK = /\r?\n/g;
const HTML_COMMENT_MARK = /<!--|-->/y;
const CLOSERS: Record<string, string> = {'(': ')', '[': ']', '{': '}'};

/** Splits CSS into statements, and reports unfinished strings, comments and brackets. */
export class StatementReader {
  readonly blanks: number[] = [];
  /** An endless comment hid the rest of the text. */
  cutShort = false;
  private readonly text: string;
  private at: number;
  private brackets: number[] = [];

  constructor(private readonly report: Report) {
    this.text = report.text;
    this.at = this.text.startsWith('\ufeff') ? 1 : 0;
  }

  read(): Statement {
    const {text, report} = this;
    const pieces: Piece[] = [];
    this.brackets = [];
    this.skipToStatement();
    const problemsBefore = report.count;
    const blanksBefore = this.blanks.length;
    const from = this.at;
    let to = from;

    for (; this.at < text.length; this.skipGap()) {
      if (this.endsStatement(from)) {
        break;
      }
      const start = this.at;
      const nested = this.brackets.length > 0;
      this.readPiece();
      to = this.at;
      if (nested) {
        pieces[pieces.length - 1]!.to = to;
      } else {
        pieces.push({from: start, to});
      }
    }

    if (report.count === problemsBefore) {
      this.reportOpenBracket(to);
    }
    const broken =
      report.count > problemsBefore || this.blanks.length > blanksBefore;
    const endingAt = this.at;
    return {from, to, pieces, broken, endingAt, ending: this.takeCharacter()};
  }

  /** The next character, as its writer meant it. */
  private peek(): string {
    const character = this.text[this.at] ?? '';
    return character > '~' ? (plainFor(character) ?? character) : character;
  }

  private takeCharacter(): string {
    const character = this.peek();
    if (character && character !== this.text[this.at]) {
      reportLookAlike(this.report, this.at);
    }
    this.at++;
    return character;
  }

  private skipGap() {
    const {text, report} = this;
    while (this.at < text.length) {
      const character = text[this.at]!;
      if (character <= ' ') {
        this.at++;
      } else if (character > '~' && isBlank(character)) {
        this.blanks.push(this.at++);
      } else if (character === '/' && text[this.at + 1] === '*') {
        const end = text.indexOf('*/', this.at + 2);
        if (end < 0) {
          this.cutShort = true;
          report.add({
            from: this.at,
            to: this.at + 2,
            message: `The comment on ${report.line(this.at)} needs */ to end it, or it hides every rule after it.`,
          });
        }
        this.at = end < 0 ? text.length : end + 2;
      } else {
        return;
      }
    }
  }

  private skipToStatement() {
    const {text, report} = this;
    for (this.skipGap(); ; this.skipGap()) {
      const from = this.at;
      if (text.startsWith('//', from)) {
        const to = findFrom(LINE_BREAK, text, from);
        const note = text.slice(from + 2, to).trim();
        report.add({
          from,
          to,
          message: `// doesn't start a comment in CSS, so ${report.line(from)} can spoil the code after it. Comments go between /* and */.`,
          fix: note.includes('*/')
            ? undefined
            : replacing('Change to /* */', from, to, `/* ${note} */`),
        });
        this.at = to;
      } else {
        this.at += matchAt(HTML_COMMENT_MARK, text, from).length;
      }
      if (this.at === from) {
        return;
      }
    }
  }

  private endsStatement(from: number): boolean {
    const {text, at} = this;
    const character = this.peek();
    if (character !== ';' && character !== '{' && character !== '}') {
      return false;
    }
    const bracket = this.brackets[this.brackets.length - 1] ?? -1;
    if (text[bracket] === '{') {
      return false;
    }
    if (character === '{') {
      // Custom properties and function arguments may hold blocks.
      const isArgument =
        bracket >= 0 && '(,'.includes(text[trimBack(text, at) - 1]!);
      return !isArgument && !text.startsWith('--', from);
    }
    return character === '}' || !this.follows('if', bracket);
  }

  private follows(name: string, at: number): boolean {
    const start = at - name.length;
    return start >= 0 && this.text.slice(start, at).toLowerCase() === name;
  }

  private readPiece() {
    const {text, report, at: from} = this;
    for (let more = true; more;) {
      const part =
        matchAt(WORD, text, this.at) || matchAt(ESCAPE, text, this.at);
      this.at += part.length;
      more = part !== '';
    }
    if (this.at > from) {
      return;
    }
    if (isCurlyQuote(text[from])) {
      this.at = reportCurlyQuotes(report, from);
      return;
    }
    const character = this.takeCharacter();
    const address =
      character === '(' &&
      this.follows('url', from) &&
      matchAt(BARE_ADDRESS, text, from);
    if (address) {
      this.at = from + address.length;
    } else if (character === '"' || character === "'") {
      this.readString(from);
    } else if (CLOSERS[character]) {
      this.brackets.push(from);
    } else if (')]}'.includes(character)) {
      this.closeBracket(from, character);
    }
  }

  private closerOf(bracket: number): string {
    const character = this.text[bracket]!;
    return CLOSERS[character] ?? CLOSERS[plainFor(character)!]!;
  }

  private closeBracket(from: number, character: string) {
    const bracket = this.brackets.pop();
    if (bracket === undefined || this.closerOf(bracket) !== character) {
      this.report.add({
        from,
        to: from + 1,
        message: `The ${character} on ${this.report.line(from)} matches no opening bracket. Remove it, or add the one that is missing.`,
      });
    }
  }

  private readString(from: number) {
    const {text, report} = this;
    const quote = text[from]!;
    let stop = findFrom(STRING_STOP, text, from + 1);
    while (stop < text.length && text[stop] !== quote && text[stop] !== '\n') {
      stop = findFrom(STRING_STOP, text, STRING_STOP.lastIndex);
    }
    if (text[stop] === quote) {
      this.at = stop + 1;
    } else if (endsInCurlyQuote(text, from)) {
      this.at = reportCurlyQuotes(report, from);
    } else {
      // Reading on from the punctuation keeps the braces balanced.
      const length = text.slice(from, stop).search(/[;{}]/);
      this.at = length < 0 || report.full ? stop : from + length;
      report.add({
        from,
        to: this.at,
        message: `The text in quotes on ${report.line(from)} needs a closing ${quote} on the same line.`,
      });
    }
  }

  private reportOpenBracket(end: number) {
    const {text, report} = this;
    const from = this.brackets.pop();
    if (from !== undefined) {
      const closer = this.closerOf(from);
      const oneValue = !/[^,:\s]\s/.test(text.slice(from, end));
      report.add({
        from,
        to: from + 1,
        message: `The ${text[from]} on ${report.line(from)} is never closed. It needs a ${closer}.`,
        fix: oneValue && closer === ')' ? adding(closer, end) : undefined,
      });
    }
  }
}
