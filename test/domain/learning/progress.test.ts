import {
  advance,
  itemToContinue,
  percentDone,
} from '../../../src/domain/learning/progress';

const items = ['a', 'b', 'c'].map(id => ({id, type: 'challenge'}));

/** Applies [id, status] changes in turn, a moment apart. */
const after = (...changes) =>
  changes.reduce(
    (progress, [id, status], time) => ({
      ...progress,
      [id]: advance(
        {id, type: 'challenge'},
        progress[id],
        {status},
        `t${time}`,
      ),
    }),
    {},
  );

test.each([
  [[undefined], 'in_progress'],
  [[undefined, 'done'], 'done'],
  [['done', undefined], 'done'],
  [['done', 'done_with_help'], 'done'],
  [['done_with_help', 'done'], 'done_with_help'],
])('the changes %j end as %s', (statuses, expected) => {
  const progress = after(...statuses.map(status => ['a', status]));
  expect(progress.a.status).toBe(expected);
});

test('repeating an item keeps the time that it was first completed', () => {
  expect(after(['a'], ['a', 'done'], ['a', 'done']).a).toMatchObject({
    completedAt: 't1',
    updatedAt: 't2',
  });
});

test('the percentage counts items done with help, and rounds down', () => {
  const progress = after(['a', 'done'], ['b', 'done_with_help'], ['c']);
  expect(percentDone(items, progress)).toBe(66);
  expect(percentDone([], progress)).toBe(0);
});

test.each([
  ['the first item, at first', [], 'a'],
  ['the item touched last', [['c'], ['a'], ['b']], 'b'],
  ['what follows the item just finished', [['a'], ['b', 'done']], 'c'],
  [
    'an item skipped earlier',
    [
      ['a', 'done'],
      ['c', 'done'],
    ],
    'b',
  ],
  ['an item that still exists', [['b'], ['gone']], 'b'],
  ['nothing when all is done', items.map(({id}) => [id, 'done']), undefined],
])('Continue offers %s', (_, changes, id) => {
  expect(itemToContinue(items, after(...changes))?.id).toBe(id);
});
