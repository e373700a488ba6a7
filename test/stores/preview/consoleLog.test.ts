import {
  appendEntries,
  consoleRows,
  tally,
} from '../../../src/stores/preview/consoleLog';

const entry = (text, more = {}) => ({level: 'log', text, count: 1, ...more});

test('counts a repeat only if it comes from the same line', () => {
  const at = line => entry('Hi', {place: {path: 'a.js', line}});
  const log = appendEntries(appendEntries([], [at(1)]), [at(1), at(2)]);
  expect(log.map(({count}) => count)).toEqual([2, 1]);
  expect(tally(log).text).toBe('3 logs');
  expect(tally([...log, entry('No', {level: 'error'})]).text).toBe('1 error');
});

test('keeps the newest 1,000 entries', () => {
  const log = appendEntries(
    [],
    Array.from({length: 1500}, (_entry, n) => entry(`${n}`)),
  );
  expect([log.length, log[0].text]).toEqual([1000, '500']);
});

test('shows the inside of an object one opened level at a time', () => {
  const details = [
    [0, 'a'],
    [1, 'a.b'],
    [2, 'a.b.c'],
    [0, 'd'],
    [1, 'd.e'],
  ].map(([depth, text]) => ({depth, text}));
  const log = appendEntries([], [entry('object', {details})]);
  const shown = (...keys) =>
    consoleRows(log, new Set(keys.map(key => `${log[0].id}${key}`)))
      .slice(1)
      .map(row => row.text);
  expect(shown('.0')).toEqual([]);
  expect(shown('', '.1')).toEqual(['a', 'd']);
  expect(shown('', '.0')).toEqual(['a', 'a.b', 'd']);
});
