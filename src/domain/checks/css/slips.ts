import {replacing, type Report} from '../report';
import type {Piece} from './StatementReader';

const NUMBER = /^[+-]?\d{0,9}\.?\d{1,9}$/;
const UNIT = /^(?:px|r?em|v[wh]|pt|deg|ms|%)$/;
const TAKES_LENGTHS =
  /^(?:(?:min-|max-)?(?:width|height)|(?:margin|padding)(?:-(?:top|right|bottom|left))?|top|right|bottom|left|gap|font-size|border(?:-radius|-width)?)$/;
const BRITISH_PROPERTY = /^(?:[a-z]+-){0,3}colour$/;
const ALIGNS =
  /^(?:text-align|(?:align|justify|place)-(?:items|content|self))$/;

/** Well-formed declarations that every browser drops without a word. */
export function reportSlips(report: Report, name: Piece, values: Piece[]) {
  const wordOf = (piece?: Piece) =>
    piece ? report.text.slice(piece.from, piece.to) : '';
  const property = wordOf(name);
  const subject = (piece: Piece) =>
    `${wordOf(piece)} on ${report.line(piece.from)}`;
  const respell = (piece: Piece, word: string) =>
    report.add({
      ...piece,
      warning: true,
      message: `${subject(piece)} does nothing, because CSS spells it ${word}.`,
      fix: replacing(`Change to ${word}`, piece.from, piece.to, word),
    });

  if (BRITISH_PROPERTY.test(property)) {
    respell(name, property.replace('colour', 'color'));
  }
  values.forEach((value, index) => {
    const word = wordOf(value);
    const next = values[index + 1];
    if (word === 'centre' && ALIGNS.test(property)) {
      respell(value, 'center');
    } else if (NUMBER.test(word) && next && UNIT.test(wordOf(next))) {
      const joined = word + wordOf(next);
      report.add({
        from: value.from,
        to: next.to,
        warning: true,
        message: `${subject(value)} needs its unit with no space between, as in ${joined}.`,
        fix: replacing(`Change to ${joined}`, value.to, next.from, ''),
      });
    } else if (
      NUMBER.test(word) &&
      Number(word) !== 0 &&
      TAKES_LENGTHS.test(property)
    ) {
      report.add({
        ...value,
        warning: true,
        message: `${subject(value)} needs a unit, as in ${word}px, or browsers skip this ${property}.`,
      });
    }
  });
}
