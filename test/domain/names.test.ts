import fc from 'fast-check';
import {freeName, nameProblem} from '../../src/domain/names';
import {propertyRuns} from '../support/property';

test.each([
  ['', 'Enter a name.'],
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
  [' dEMO ', 'The name “Demo” is already used.'],
  ['Cafe\u0301', 'The name “Café” is already used.'],
  [` ${'x'.repeat(60)} `, null],
  ['🐦'.repeat(60), null],
  ['Demo 2', null],
])('the name %j gets %j', (typed, problem) => {
  expect(nameProblem(typed, ['Demo', 'Café'])).toBe(problem);
});

test('made-up names count upwards', () => {
  expect(freeName('Demo', [])).toBe('Demo');
  expect(freeName('Demo', ['demo', 'DEMO 2'])).toBe('Demo 3');
  expect(freeName('Demo', ['Demo'], ' copy')).toBe('Demo copy');
  expect(freeName('Demo', ['Demo', 'Demo copy'], ' copy')).toBe('Demo copy 2');
});

test('a made-up name always obeys the name rules', () => {
  const bases = fc
    .string({unit: 'grapheme', maxLength: 80, size: 'max'})
    .filter(base => base.trim() !== '');
  fc.assert(
    fc.property(bases, fc.constantFrom('', ' copy'), (base, ending) => {
      const taken = [];
      for (let count = 0; count < 12; count++) {
        const name = freeName(base, taken, ending);
        expect(nameProblem(name, taken)).toBeNull();
        taken.push(name);
      }
    }),
    propertyRuns(),
  );
});
