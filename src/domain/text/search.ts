import {escapeForPattern, matchAt} from './patterns';

const LEAD_LENGTH = 18;
const TAIL_LENGTH = 80;
const INDENT = /[ \t]*/y;

export interface TextMatch {
  line: number;
  column: number;
  /** The text around the match on its line, cut to fit a row. */
  before: string;
  found: string;
  after: string;
}

/** The first `most` places where the query stands, as plain text in any letter case. */
export function findMatches(
  text: string,
  query: string,
  most: number,
): TextMatch[] {
  const matches: TextMatch[] = [];
  if (query === '') {
    return matches;
  }
  const pattern = new RegExp(escapeForPattern(query), 'gi');
  let line = 1;
  let lineStart = 0;
  let lineEnd = text.indexOf('\n');
  for (const {0: found, index} of text.matchAll(pattern)) {
    if (matches.length >= most) {
      break;
    }
    while (lineEnd >= 0 && lineEnd < index) {
      line++;
      lineStart = lineEnd + 1;
      lineEnd = text.indexOf('\n', lineStart);
    }
    const textStart = lineStart + matchAt(INDENT, text, lineStart).length;
    const from = Math.min(index, Math.max(textStart, index - LEAD_LENGTH));
    const end = index + found.length;
    const to = Math.min(end + TAIL_LENGTH, lineEnd < 0 ? Infinity : lineEnd);
    matches.push({
      line,
      column: index - lineStart + 1,
      before:
        (from > textStart ? '…' : '') + text.slice(from, index).trimStart(),
      found,
      after: text.slice(end, to),
    });
  }
  return matches;
}
