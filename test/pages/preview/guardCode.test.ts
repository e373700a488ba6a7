import {readFileSync} from 'node:fs';
import {runInNewContext, Script} from 'node:vm';
import fc from 'fast-check';
import {prepareConsoleInput} from '../../../pages/preview/guards/consoleInput';
import {guardCode} from '../../../pages/preview/guards/guardCode';
import {removeInjected} from '../../../pages/preview/shared/injected';
import {propertyRuns} from '../../support/property';

const guard = (code, whole = true) =>
  guardCode(code, {path: 'a.js', lineAt: () => 1, whole}).code;

/** Runs code with guards that trip after so many checks. */
function run(code, checks = Infinity, stride = 0) {
  const check = () => {
    if (checks-- <= 0) {
      throw new Error('stopped');
    }
    return stride;
  };
  const __tw = {
    begin: check,
    loop: check,
    call: check,
    rethrow(thrown) {
      throw thrown;
    },
    logFrom: () => [],
    location: value => value,
  };
  return runInNewContext(code, {__tw, __twFuel: stride});
}

const SHAPES = [
  body => `for (let i = 0; i < 2; i++) ${body}`,
  body =>
    `for (let i = 0; (out += 't'), i < 9; i++, out += 'u') {if (i === 1) continue; if (i === 3) break;${body}}`,
  body => `{for (var n = 0; /* ; */ (n++ < 2); ) {out += n}${body}}`,
  body =>
    `{const kept = []; for (let i = 0; i < 3; i++) kept.push(() => i); out += kept.map(f => f());${body}}`,
  body =>
    `{(() => {let i = 0; a: while ((out += 't', i++ < 3)) {for (let j = 0; j < 2; j++) {if (i < 2) continue a; if (j) break a;${body}}}})()}`,
  body =>
    `{(() => {a: for (let i = 0; i < 2; i++) {out += i; while (true) continue a}})();${body}}`,
  body => `for (const v of [1, 2]) {${body}}`,
  body => `for (var k in {a: 1})${body}`,
  body => `do ${body} while (false)\n`,
  body => `if (out.length % 2) while (out.length % 3) out += 'w'; else ${body}`,
  body => `{(() => {a: b: for (const v of [1, 2]) {${body}; continue a}})()}`,
  body => `{(function () {"use strict"\nout += typeof this;${body}})()}`,
  body => `{out += (x => y => ({x, y}))(1)(2).y;${body}}`,
  body => `{const location = {href: 2}; out += 4/location.href;${body}}`,
  body =>
    `{const console = {log: (...all) => out += all.length}; console.log(); console.log((1, 2)); console.log(x => x,); console.log(1 /* , */);${body}}`,
  body => `try {${body}} finally {out += 'f'}`,
];

const programs = innermost =>
  fc
    .array(fc.constantFrom(...SHAPES), {maxLength: 6})
    .map(shapes => shapes.reduce((body, shape) => shape(body), innermost))
    .map(body => `let out = ''\n${body};out`);

test('guarded code gives the same result, on the same lines', () => {
  fc.assert(
    fc.property(
      programs('out += "x" // note\n'),
      fc.boolean(),
      fc.constantFrom(0, 1, 2, 100),
      (code, whole, stride) => {
        const guarded = guard(code, whole);
        expect(guarded).not.toBe(code);
        expect(run(guarded, Infinity, stride)).toBe(run(code));
        expect(guarded.split('\n')).toHaveLength(code.split('\n').length);
      },
    ),
    propertyRuns(),
  );
});

test.each([
  'while (true);',
  'for (let i = 0; i < 1; ) continue',
  'a: while (1) for (var i = 0; i < 9; i++) continue a',
  'while (1) try { while (1); } catch {}',
  'for (;;) try { for (;;) {} } catch {}',
  'a: do continue a; while (1)',
  'const list = [1]; for (const item of list) list.push(item)',
  'const f = n => n && f(n - 1) + f(n - 1); f(99)',
  '[...{[Symbol.iterator]: () => ({next: () => ({})})}]',
])('a guard ends %s', code => {
  expect(() => run(guard(code), 1000)).toThrow('stopped');
});

test('a large real script stays valid, and reads as before with the guards out', () => {
  const code = readFileSync(
    'node_modules/bootstrap/dist/js/bootstrap.bundle.min.js',
    'utf8',
  );
  const guarded = guard(code);
  expect(() => new Script(guarded)).not.toThrow();
  expect(guarded.length).toBeGreaterThan(code.length);
  expect(removeInjected(guarded) === code).toBe(true);
});

test.each([
  ['{a: 1, b: 2}.b', 2],
  ['for (var i = 0; i < 3; i++) i * 2', 4],
  ['await Promise.resolve(3)', 3],
  ['const n = 4; globalThis.n', 4],
])('the console reads %s as a browser’s does', async (typed, result) => {
  expect(await run(prepareConsoleInput(typed))).toBe(result);
});
