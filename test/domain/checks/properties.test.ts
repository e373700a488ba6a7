import fc from 'fast-check';
import {HtmlValidate} from 'html-validate';
import {checkText} from '../../../src/domain/checks';
import {positionFinder} from '../../../src/domain/text/positions';
import {propertyRuns} from '../../support/property';
import {cssLines, htmlLines, soup} from './generated';
import {mended, messagesFor} from './support';

const oracle = new HtmlValidate({root: true, rules: {'close-order': 'error'}});
const oracleAccepts = text => oracle.validateStringSync(text).valid;

const holds = (runs, ...property) =>
  fc.assert(fc.property(...property), propertyRuns(runs));

/** The index of one of the lines that match. */
function pickLine(lines, pattern, choice) {
  const indexes = [...lines.keys()].filter(index => pattern.test(lines[index]));
  fc.pre(indexes.length > 0);
  return indexes[choice % indexes.length];
}

function expectOneProblem(type, lines, index) {
  const text = lines.join('\n');
  const problems = checkText(type, text);
  const lineOf = ({from}) => positionFinder(text)(from).line;
  expect(problems.map(lineOf)).toEqual([index + 1]);
  return problems[0].fix && mended(text, problems[0]);
}

const openerOf = (lines, closer) =>
  lines
    .slice(0, closer)
    .findLastIndex(line => line.search(/\S/) === lines[closer].search(/\S/));

describe('generated HTML', () => {
  test('is accepted', () =>
    holds(200, htmlLines, lines => {
      expect(messagesFor('html', lines.join('\n'))).toEqual([]);
    }));

  test('without a closing tag is marked at its opener, and the fix puts it back', () =>
    holds(200, htmlLines, fc.nat(), (lines, choice) => {
      const index = pickLine(lines, /^ *<\/(div|section|ul)>$/, choice);
      const broken = lines.toSpliced(index, 1);
      expect(expectOneProblem('html', broken, openerOf(lines, index))).toBe(
        lines.join('\n'),
      );
    }));

  test('with a stray closing tag is marked there', () =>
    holds(100, htmlLines, fc.nat(), (lines, choice) => {
      const index = choice % lines.length;
      const broken = lines.toSpliced(index, 0, '</nav>');
      expectOneProblem('html', broken, index);
    }));

  test('with any line removed gets the verdict of html-validate', () =>
    holds(40, htmlLines, fc.nat(), (lines, choice) => {
      const text = lines.toSpliced(choice % lines.length, 1).join('\n');
      expect(checkText('html', text).length === 0).toBe(oracleAccepts(text));
    }));

  test('of tags in any order gets the verdict of html-validate', () => {
    const tag = fc.constantFrom('<div>', '</div>', '<b>', '</b>', '<br>', 'a');
    holds(60, fc.array(tag, {maxLength: 6}), tags => {
      const text = tags.join('');
      expect(checkText('html', text).length === 0).toBe(oracleAccepts(text));
    });
  });
});

describe('generated CSS', () => {
  test('is accepted, on many lines or on one', () =>
    holds(200, cssLines, lines => {
      expect(messagesFor('css', lines.join('\n'))).toEqual([]);
      expect(messagesFor('css', lines.join(''))).toEqual([]);
    }));

  test('without a closing brace is marked at its rule, and the fix puts it back', () =>
    holds(200, cssLines, fc.nat(), (lines, choice) => {
      const index = pickLine(lines, /^ *}$/, choice);
      const broken = lines.toSpliced(index, 1);
      expect(expectOneProblem('css', broken, openerOf(lines, index))).toBe(
        lines.join('\n'),
      );
    }));

  test('without a colon is marked there, and the fix puts it back', () =>
    holds(200, cssLines, fc.nat(), (lines, choice) => {
      const index = pickLine(lines, /;$/, choice);
      const broken = lines.with(index, lines[index].replace(':', ''));
      expect(expectOneProblem('css', broken, index)).toBe(lines.join('\n'));
    }));
});

describe('generated JSON', () => {
  const jsonLines = fc
    .array(fc.jsonValue({maxDepth: 3}), {minLength: 2})
    .map(value => JSON.stringify(value, null, 2).split('\n'));

  test('is accepted', () =>
    holds(200, fc.json(), text => {
      expect(messagesFor('json', text)).toEqual([]);
    }));

  test('without a comma is marked at the next item, and the fix puts it back', () =>
    holds(200, jsonLines, fc.nat(), (lines, choice) => {
      const index = pickLine(lines, /,$/, choice);
      const broken = lines.with(index, lines[index].slice(0, -1));
      expect(expectOneProblem('json', broken, index + 1)).toBe(
        lines.join('\n'),
      );
    }));
});

describe.each(['html', 'css', 'js', 'json'])('any text, as %s,', type => {
  const project = {path: 'index.html', paths: ['a.png']};

  test('gives problems and fixes that lie inside it', () =>
    holds(500, soup, text => {
      for (const problem of checkText(type, text, project)) {
        expect(problem.message).not.toMatch(/undefined|NaN/);
        for (const {from, to} of [problem, ...(problem.fix?.edits ?? [])]) {
          expect(from >= 0 && from <= to && to <= text.length).toBe(true);
        }
        expect(problem.fix && mended(text, problem)).not.toBe(text);
      }
    }));

  // At this size, work that grew with the square of the text would never end.
  test('is still checked when repeated to half a megabyte', () =>
    holds(4, soup, fc.integer({min: 1, max: 12}), (text, length) => {
      const unit = text.slice(0, length) || ' ';
      const long = unit.repeat(500_000 / unit.length);
      expect(checkText(type, long).length).toBeLessThanOrEqual(100);
    }));
});
