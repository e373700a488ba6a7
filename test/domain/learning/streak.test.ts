import fc from 'fast-check';
import {NO_STREAK} from '../../../src/domain/learning/record';
import {
  extendStreak,
  streakDays,
  thisWeek,
} from '../../../src/domain/learning/streak';
import {propertyRuns} from '../../support/property';

const at = (day, hour = 12) => new Date(2027, 11, day, hour);
const three = {current: 3, best: 5, lastActiveDate: '2027-12-31'};

test.each([
  ['the same day', at(31, 23), three],
  [
    'the next day',
    at(32, 0),
    {...three, current: 4, lastActiveDate: '2028-01-01'},
  ],
  [
    'after a missed day',
    at(33),
    {...three, current: 1, lastActiveDate: '2028-01-02'},
  ],
])('completing an item %s', (_, now, expected) => {
  expect(extendStreak(three, now)).toEqual(expected);
});

test('a streak shows until a whole day is missed', () => {
  const shown = [at(31), at(32, 23), at(33, 0)].map(now =>
    streakDays(three, now),
  );
  expect(shown).toEqual([3, 3, 0]);
  expect(streakDays(NO_STREAK, at(1))).toBe(0);
});

test('the best streak is the longest run of active days', () => {
  const hoursEachDay = fc.array(fc.array(fc.nat(23), {maxLength: 2}), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(hoursEachDay, days => {
      const streak = days
        .flatMap((hours, day) => hours.map(hour => at(day, hour)))
        .reduce(extendStreak, NO_STREAK);
      const runs = days.map(hours => (hours.length ? 'x' : ' ')).join('');
      expect(streak.best).toBe(
        Math.max(...runs.split(' ').map(run => run.length)),
      );
    }),
    propertyRuns(),
  );
});

test('on a Sunday, the week still starts on the Monday before', () => {
  const week = thisWeek(['2027-12-05', '2027-12-06', '2027-12-11'], at(12));
  const names = which => week.filter(day => day[which]).map(day => day.name);
  expect(names('active')).toEqual(['Monday', 'Saturday']);
  expect(names('today')).toEqual(['Sunday']);
});
