import type {Check} from './course';

/** One thing read from the rendered page. */
export interface Finding {
  value: string | number | boolean;
  /** The same in plain words, for when the check fails. */
  said: string;
  /** Stands in for the check's `expect`, once the browser has resolved that. */
  expected?: string;
  /** How far numbers may differ and still be the same. */
  tolerance?: number;
}

const NUMBER = /-?\d*\.?\d+(?:e[-+]?\d+)?/g;

const numbersIn = (text: string) => (text.match(NUMBER) ?? []).map(Number);

function isSame(value: string, expected: string, tolerance?: number) {
  if (tolerance === undefined) {
    return value === expected;
  }
  const wanted = numbersIn(expected);
  return (
    value.replace(NUMBER, '0') === expected.replace(NUMBER, '0') &&
    numbersIn(value).every(
      (number, index) => Math.abs(number - (wanted[index] ?? NaN)) <= tolerance,
    )
  );
}

function satisfies(
  {match = 'equals', expect}: Pick<Check, 'match' | 'expect'>,
  finding: Finding,
): boolean {
  const value = String(finding.value);
  const {expected = expect, tolerance} = finding;
  // A shorthand such as "8px 20px" is within a limit only if each part is.
  const eachNumber = (isWithin: (beyondLimit: number) => boolean) => {
    const numbers = numbersIn(value);
    const limit = parseFloat(expected);
    return numbers.length > 0 && numbers.every(part => isWithin(part - limit));
  };

  switch (match) {
    case 'equals':
      return isSame(value, expected, tolerance);
    case 'not':
      return !isSame(value, expected, tolerance);
    case 'contains':
      return value.toLowerCase().includes(expect.toLowerCase());
    case 'filled':
      return value.trim() !== '';
    case 'pattern':
      return new RegExp(expect, 'i').test(value);
    case 'atLeast':
      return eachNumber(beyond => beyond >= -(tolerance ?? 0));
    case 'atMost':
      return eachNumber(beyond => beyond <= (tolerance ?? 0));
  }
}

/** Gives variables other starting values, which a typed-in answer cannot follow. */
export const withGiven = (code: string, given: Record<string, string>) =>
  Object.entries(given).reduce(
    (text, [name, value]) =>
      text.replace(
        new RegExp(
          `(\\b(?:const|let|var)\\s+${name}\\s*=\\s*)(?:"[^"]*"|'[^']*'|[\\d.]+)`,
          'g',
        ),
        (_, declaration) => declaration + value,
      ),
    code,
  );

/** Names what a selector looks for, to someone who cannot read selectors yet. */
export function describeMissing(selector: string): string {
  const first = selector.split(',')[0]?.trim() ?? '';
  const last = first.split(/[\s>~+]+/).pop() ?? '';
  const [simple = '', tag, id, className] =
    /^([a-z][a-z0-9]*)?(?:#([\w-]+))?(?:\.([\w-]+))?/.exec(last) ?? [];
  const marks = [id && `the id ${id}`, className && `the class ${className}`]
    .filter(Boolean)
    .join(' and ');
  const thing = (tag ? `<${tag}>` : 'element') + (marks && ` with ${marks}`);
  if (last.includes('[')) {
    return `No ${thing} has the attribute for that`;
  }
  return first === simple
    ? `The page has no ${thing}`
    : `There is no ${thing} in that place`;
}

/** Passes if every finding does. Otherwise it tells of the first that does not. */
export function judge(check: Check, findings: Finding[]) {
  const fault = findings.find(finding => !satisfies(check, finding));
  return {passed: !fault, found: fault?.said ?? ''};
}
