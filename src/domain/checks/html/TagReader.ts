import {matchAt} from '../../text/patterns';
import {trimBack} from '../../text/positions';
import {
  BLANKS,
  INVISIBLE,
  isCurlyQuote,
  ODD_SPACES,
  quotedEnd,
  reportCurlyQuotes,
} from '../lookAlikes';
import {adding, brief, replacing, type Report} from '../report';

export interface Span {
  from: number;
  to: number;
}

export interface Tag extends Span {
  /** In lower case. */
  name: string;
  closes: boolean;
  selfClosing: boolean;
  /** It has a mistake of its own, so what follows it is a guess. */
  broken: boolean;
  /** Where each attribute's value is, without its quotes. */
  values: Map<string, Span>;
}

const SPACE = ' \\t\\r\\n\\f';
const TAG_NAME = new RegExp(`[^${SPACE}${ODD_SPACES}/<>]*`, 'y');
const UNSEEN = new RegExp(`[${INVISIBLE}]`, 'g');
const ATTRIBUTE_NAME = new RegExp(`=?[^${SPACE}${BLANKS}/<>="']*`, 'y');
const GAP = new RegExp(`[${SPACE}${BLANKS}]*`, 'y');
const BARE_VALUE = new RegExp(`[^${SPACE}>]*`, 'y');
const AFTER_VALUE = new RegExp(`[${SPACE}${BLANKS}]|/?>`, 'y');
// What a value runs into when its closing quote is missing.
const OVERRUN = /\/?>|\s[\w:-]+=$/;

/** Reads one tag at a time, and reports the mistakes inside it. */
export class TagReader {
  /** Odd spaces and invisible characters outside the values. */
  readonly blanks: number[] = [];
  private readonly text: string;
  private at = 0;

  constructor(private readonly report: Report) {
    this.text = report.text;
  }

  read(from: number): Tag {
    const {text} = this;
    const closes = text[from + 1] === '/';
    this.at = from + (closes ? 2 : 1);
    const tag: Tag = {
      name: this.readName(),
      from,
      to: this.at,
      closes,
      selfClosing: false,
      broken: false,
      values: new Map(),
    };

    for (this.skipGap(); text[this.at] !== '>'; this.skipGap()) {
      if (this.at >= text.length || text[this.at] === '<') {
        this.reportUnended(tag);
        return {...tag, to: trimBack(text, this.at), broken: true};
      }
      tag.selfClosing = text[this.at] === '/';
      if (tag.selfClosing) {
        this.at++;
      } else {
        this.readAttribute(tag);
      }
    }
    tag.to = this.at + 1;
    return tag;
  }

  private take(pattern: RegExp): string {
    const taken = matchAt(pattern, this.text, this.at);
    this.at += taken.length;
    return taken;
  }

  private readName(): string {
    const from = this.at;
    const note = (_: string, offset: number) => {
      this.blanks.push(from + offset);
      return '';
    };
    return this.take(TAG_NAME).replace(UNSEEN, note).toLowerCase();
  }

  private skipGap() {
    const from = this.at;
    this.take(GAP);
    for (let at = from; at < this.at; at++) {
      if (this.text.charCodeAt(at) > 32) {
        this.blanks.push(at);
      }
    }
  }

  private get atQuote() {
    return this.text[this.at] === '"' || this.text[this.at] === "'";
  }

  private readAttribute(tag: Tag) {
    const {report} = this;
    const from = this.at;
    const name = this.take(ATTRIBUTE_NAME).toLowerCase();
    const to = this.at;
    let value = {from: to, to};
    this.skipGap();
    if (this.text[this.at] === '=') {
      this.at++;
      this.skipGap();
      value = this.readValue(name, tag);
      tag.to = this.at;
    } else if (this.atQuote) {
      this.readLooseQuote(name, {from, to}, tag);
      return;
    }

    if (!tag.values.has(name)) {
      tag.values.set(name, value);
    } else if (value.to > to) {
      report.add({
        from,
        to,
        warning: true,
        message: `This tag on ${report.line(from)} has ${brief(name)} twice, and only the first counts. Join them, or remove one.`,
      });
    }
  }

  private readLooseQuote(name: string, {from, to}: Span, tag: Tag) {
    const {report, text, at} = this;
    if (name && !matchAt(AFTER_VALUE, text, at + 1) && text[at] === '"') {
      report.add({
        from,
        to,
        message: `${brief(name)} on ${report.line(from)} needs an = before its value.`,
        fix: replacing('Add =', to, at, '='),
      });
      this.readValue(name, tag);
      return;
    }
    if (!tag.broken) {
      report.add({
        from: at,
        to: at + 1,
        message: `The ${text[at]} on ${report.line(at)} is inside a tag but belongs to no value. Remove it, or add the quote or > that is missing before it.`,
      });
    }
    tag.broken = true;
    this.at++;
  }

  private readValue(name: string, tag: Tag): Span {
    const {report, text, at: from} = this;
    if (this.atQuote) {
      return this.readQuotedValue(name, tag);
    }
    if (isCurlyQuote(text[from])) {
      this.at = reportCurlyQuotes(report, from);
      return {from, to: from};
    }
    const last = this.take(BARE_VALUE).slice(-1);
    if (last === '"' || last === "'") {
      report.add({
        from,
        to: this.at,
        message: `The value of ${brief(name)} on ${report.line(from)} ends with a quote but doesn't start with one.`,
        fix: adding(last, from),
      });
      return {from, to: from};
    }
    return {from, to: this.at};
  }

  private readQuotedValue(name: string, tag: Tag): Span {
    const {report, text, at: opening} = this;
    const quote = text[opening]!;
    const from = opening + 1;
    const to = text.indexOf(quote, from);
    const overrun =
      to >= 0 && matchAt(AFTER_VALUE, text, to + 1)
        ? -1
        : text.slice(from, to < 0 ? undefined : to).search(OVERRUN);
    if (to >= 0 && overrun < 0) {
      this.at = to + 1;
      return {from, to};
    }

    this.at = overrun < 0 ? text.length : trimBack(text, from + overrun);
    tag.broken ||= overrun < 0;
    if ((quotedEnd(text, opening) ?? Infinity) <= this.at) {
      this.at = reportCurlyQuotes(report, opening);
    } else {
      const certain = overrun >= 0 && !/[<\n]/.test(text.slice(from, this.at));
      report.add({
        from: opening,
        to: certain ? this.at : from,
        message: `The value of ${brief(name)} on ${report.line(opening)} needs a closing ${quote}, or it swallows the code after it.`,
        fix: certain ? adding(quote, this.at) : undefined,
      });
    }
    return {from, to: from};
  }

  private reportUnended({name, from, to, closes, broken}: Tag) {
    if (!broken) {
      // Loose words at the end may be attributes or may be the content.
      const certain = closes || trimBack(this.text, this.at) === to;
      this.report.add({
        from,
        to,
        tag: name,
        message: `The tag <${closes ? '/' : ''}${brief(name)} on ${this.report.line(from)} needs a > to end it.`,
        fix: certain ? adding('>', to) : undefined,
      });
    }
  }
}
