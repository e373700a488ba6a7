import fc from 'fast-check';
import {checkJson} from '../../../src/domain/checks/json';
import {startSlices} from '../../../src/domain/slices';
import {findJsonProblem} from '../../../src/domain/tree/jsonProblem';
import {propertyRuns} from '../../support/property';

const SLIPS = [
  '',
  ',',
  ':',
  '[',
  ']',
  '{',
  '}',
  '"',
  "'",
  '\n',
  '//',
  '“',
  'x',
  '0',
];

test('looking piece by piece finds the very problem that one pass does', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.jsonValue({maxDepth: 3}), {minLength: 3}),
      fc.nat(),
      fc.constantFrom(0, 1, 2, Infinity),
      fc.constantFrom(...SLIPS),
      fc.integer({min: 1, max: 30}),
      async (value, place, cut, slip, pieceLength) => {
        const valid = JSON.stringify({value}, null, place % 3);
        const at = place % valid.length;
        const text = valid.slice(0, at) + slip + valid.slice(at + cut);
        expect(await findJsonProblem(text, startSlices(), pieceLength)).toEqual(
          checkJson(text)[0],
        );
      },
    ),
    propertyRuns(1000),
  );
});

test('an unclosed bracket is blamed though it lies in a cleared piece', async () => {
  const text = `{"list":\n[${'1,\n'.repeat(20_000)}2`;
  expect(await findJsonProblem(text, startSlices())).toMatchObject({
    from: 9,
    message: 'The [ on line 2 is never closed. It needs a ].',
  });
});
