import fc from 'fast-check';
import {checkText} from '../../src/domain/checks';
import {propertyRuns} from '../support/property';
import {READERS} from './readers';
import {jumble} from './scraps';

async function expectRead(type, text) {
  for (const read of READERS[type]) {
    const [outcome] = await Promise.allSettled([
      (async () => read(type, text))(),
    ]);
    expect([read.name, outcome.reason]).toEqual([read.name, undefined]);
  }
}

test.each(Object.keys(READERS))('nothing that reads %s throws', type =>
  fc.assert(
    fc.asyncProperty(jumble(type), text => expectRead(type, text)),
    propertyRuns(200),
  ),
);

// At these sizes, work that grew with the square of the text would never end.
test.each([
  ['html', '<meta charset=', ' ', 1_000_000, ''],
  ['js', '', '"a"+', 3500, '1'],
  ['js', 'a', '.b()', 20_000, ''],
  ['js', '', 'if(a);else ', 1500, ';'],
  ['js', 'import "./a.js";/', '(', 20_000, '/'],
])('%s of %j, then %j × %d, is read', (type, head, part, times, tail) =>
  expectRead(type, head + part.repeat(times) + tail),
);

test('a megabyte of cells, which SVG never closes by itself, is checked', () => {
  expect(checkText('html', `<svg>${'<td>'.repeat(250_000)}`)).toHaveLength(1);
});
