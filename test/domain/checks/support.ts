import {checkText} from '../../../src/domain/checks';
import {splice} from '../../../src/domain/references/splice';

export const messagesFor = (type, text, project?) =>
  checkText(type, text, project).map(problem => problem.message);

export const mended = (text, problem) => splice(text, problem.fix.edits);

/** Rows of: code with ⟦the marked part⟧, words of its one message, and the code once fixed. */
export const testMistakes = (type, rows) =>
  test.each(rows.map(([code, words, fixed]) => [code, words, fixed]))(
    '%j',
    (code, words, fixed) => {
      const text = code.replace(/[⟦⟧]/g, '');
      const problems = checkText(type, text);
      expect(problems.map(({message}) => message)).toEqual([
        expect.stringContaining(words),
      ]);
      const [{from, to, fix, message}] = problems;
      expect(message).toMatch(/line \d/);
      expect(
        `${text.slice(0, from)}⟦${text.slice(from, to)}⟧${text.slice(to)}`,
      ).toBe(code);
      expect(fix && mended(text, problems[0])).toBe(fixed);
      expect(messagesFor(type, fixed ?? '')).toEqual([]);
    },
  );

export const testValid = (type, texts) =>
  test.each(texts)('%j', text => expect(messagesFor(type, text)).toEqual([]));
