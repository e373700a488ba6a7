import fc from 'fast-check';
import {lineChanges} from '../../../src/domain/versions/lineChanges';
import {propertyRuns} from '../../support/property';

function applied(before, rows) {
  const lines = before.split('\n');
  const result = [];
  for (const row of rows) {
    const taken =
      row.kind === 'added' ? [row.text] : lines.splice(0, row.count ?? 1);
    result.push(...(row.kind === 'removed' ? [] : taken));
  }
  return [...result, ...lines].join('\n');
}

test('a change is shown with two lines on each side, and the rest is counted', () => {
  const lines = letters => [...letters].join('\n');
  const rows = lineChanges(lines('abcdefghij'), lines('abcdXYfghij'));
  expect(rows.map(row => Object.values(row).join(' '))).toEqual([
    'skipped 2',
    'same c 3',
    'same d 4',
    'removed e 5',
    'added X 5',
    'added Y 6',
    'same f 7',
    'same g 8',
    'skipped 3',
  ]);
});

test('the rows always turn one text into the other', () => {
  const text = fc
    .array(fc.constantFrom('', 'a', 'a', 'a', 'b'), {
      maxLength: 40,
      size: 'max',
    })
    .map(lines => lines.join('\n'));
  const unrelated = ['a', 'b'].map(letter =>
    Array.from({length: 2000}, (_, at) => letter + at).join('\n'),
  );
  fc.assert(
    fc.property(text, text, (before, after) => {
      expect(applied(before, lineChanges(before, after))).toBe(after);
    }),
    {...propertyRuns(), examples: [unrelated]},
  );
});
