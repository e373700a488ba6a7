import {indentBefore} from '../nesting';
import {adding, brief, replacing, type Report} from '../report';
import {reportSlips} from './slips';
import type {Piece, Statement} from './StatementReader';

const PROPERTY = /^-{0,2}[a-z][\w-]*$/i;

/** The index of each piece that is a name with a colon after it and a gap before. */
export function propertyPlaces(text: string, pieces: Piece[]): number[] {
  const places = [];
  for (let index = 1; index < pieces.length - 1; index++) {
    const {from, to} = pieces[index]!;
    if (
      text[pieces[index + 1]!.from] === ':' &&
      pieces[index - 1]!.to < from &&
      PROPERTY.test(text.slice(from, to)) &&
      // Internet Explorer's filters live on in older style sheets.
      !text.startsWith('progid', from)
    ) {
      places.push(index);
    }
  }
  return places;
}

function reportMissingColon(report: Report, name: Piece, next?: Piece) {
  const word = report.text.slice(name.from, name.to);
  const subject = `${brief(word)} on ${report.line(name.from)}`;
  if (!next || !PROPERTY.test(word)) {
    report.add({
      ...name,
      message: `${subject} isn't a whole declaration. Write a property, a colon and a value, as in color: red;`,
    });
    return;
  }
  report.add({
    ...name,
    message: `${subject} needs a colon between it and its value.`,
    fix:
      report.text[next.from] === '='
        ? replacing('Change = to :', name.to, next.to, ':')
        : adding(':', name.to),
  });
}

export function inspectDeclaration(report: Report, {pieces}: Statement) {
  const {text} = report;
  const [name, colon, value] = pieces as [Piece, ...Piece[]];
  if (!colon || text[colon.from] !== ':') {
    reportMissingColon(report, name, colon);
    return;
  }

  const isCustom = text.startsWith('--', name.from);
  const subject = ({from, to}: Piece) =>
    `${brief(text.slice(from, to))} on ${report.line(from)}`;
  if (!value && !isCustom) {
    report.add({
      ...name,
      warning: true,
      message: `${subject(name)} does nothing yet. Write a value after its colon.`,
    });
  }

  let unfinished = name;
  for (const index of propertyPlaces(text, pieces)) {
    const next = pieces[index]!;
    const last = pieces[index - 1]!;
    // A custom property may hold colons of its own.
    if (!isCustom || indentBefore(text, next.from) !== undefined) {
      report.add({
        ...last,
        message: `${subject(unfinished)} needs a semicolon after its value, or it runs into the next declaration.`,
        fix: adding(';', last.to),
      });
      unfinished = next;
    }
  }
  if (!isCustom && unfinished === name) {
    reportSlips(report, name, pieces.slice(2));
  }
}
