import type {
  LearningRecord,
  ProgressStatus,
  Streak,
} from '../../learning/record';

const RANKS: Record<ProgressStatus, number> = {
  not_started: 0,
  in_progress: 1,
  done_with_help: 2,
  done: 3,
};

const DAY_MS = 24 * 60 * 60 * 1000;

// A date with no time is read as UTC, where every day is as long.
const dayNumber = (date: string | null) =>
  date === null ? -Infinity : Date.parse(date) / DAY_MS;

/** For each of the sorted dates, the length of the unbroken run that ends on it. */
function runLengths(dates: string[]): Map<number, number> {
  const runs = new Map<number, number>();
  for (const day of dates.map(dayNumber)) {
    runs.set(day, (runs.get(day - 1) ?? 0) + 1);
  }
  return runs;
}

const isAhead = (one: Streak, other: Streak) =>
  one.lastActiveDate === other.lastActiveDate
    ? one.current > other.current
    : dayNumber(one.lastActiveDate) > dayNumber(other.lastActiveDate);

function mergeStreak(
  here: LearningRecord,
  restored: LearningRecord,
  activeDates: string[],
): Streak {
  const latest = isAhead(restored.streak, here.streak) ? restored : here;
  const {current, lastActiveDate} = latest.streak;
  // Days from the other record can lengthen the run, as after changing phones.
  const gainsDays = activeDates.length > latest.activeDates.length;
  const runs = runLengths(gainsDays ? activeDates : []);
  return {
    current: Math.max(current, runs.get(dayNumber(lastActiveDate)) ?? 0),
    best: [...runs.values(), here.streak.best].reduce(
      (best, run) => Math.max(best, run),
      restored.streak.best,
    ),
    lastActiveDate,
  };
}

/** What to store so that the device has the better of both. `progress` holds only what changes. */
export function mergeLearning(
  here: LearningRecord,
  restored: LearningRecord,
): LearningRecord {
  const ranks = new Map(
    here.progress.map(({itemId, status}) => [itemId, RANKS[status]]),
  );
  const activeDates = [
    ...new Set([...here.activeDates, ...restored.activeDates]),
  ].sort();
  return {
    progress: restored.progress.filter(
      ({itemId, status}) => RANKS[status] > (ranks.get(itemId) ?? -1),
    ),
    streak: mergeStreak(here, restored, activeDates),
    activeDates,
  };
}
