import type {Finding} from '../../../src/domain/learning/checks';

// Called by another name, it sees the page's top-level `let` and `const`.
// eslint-disable-next-line no-eval
const evaluateInPage: (expression: string) => unknown = window.eval;

// 0.1 + 0.2 is a right way to make 0.3.
const withoutDrift = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toPrecision(12)) : value;

export async function readCall(expression: string): Promise<Finding> {
  const result = await evaluateInPage(expression);
  const write = (part: unknown): string => {
    if (Array.isArray(part)) {
      return `[${part.map(write).join()}]`;
    }
    // JSON would turn these into null.
    return part === undefined || Number.isNaN(part)
      ? String(part)
      : (JSON.stringify(part, withoutDrift) ?? `a ${typeof part}`);
  };
  const value = write(result);
  const kind = typeof result === 'string' ? 'the string ' : '';
  return {value, said: `The result is ${kind}${value}`};
}
