import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import type {Streak} from './record';

type Time = Date | number;

export const localDate = (time: Time) => lightFormat(time, 'yyyy-MM-dd');

const yesterday = (now: Time) => localDate(addDays(now, -1));

/** The streak after an item is completed. */
export function extendStreak(streak: Streak, now: Time): Streak {
  const today = localDate(now);
  if (streak.lastActiveDate === today) {
    return streak;
  }
  const current =
    streak.lastActiveDate === yesterday(now) ? streak.current + 1 : 1;
  return {current, best: Math.max(streak.best, current), lastActiveDate: today};
}

/** The days to show: none once a whole day has been missed. */
export const streakDays = ({current, lastActiveDate}: Streak, now: Time) =>
  lastActiveDate !== null && lastActiveDate >= yesterday(now) ? current : 0;

const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function thisWeek(activeDates: string[], now: Time) {
  const monday = startOfISOWeek(now);
  return DAY_NAMES.map((name, index) => {
    const date = localDate(addDays(monday, index));
    return {
      name,
      active: activeDates.includes(date),
      today: date === localDate(now),
    };
  });
}
