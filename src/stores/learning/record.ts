import {create} from 'zustand';
import {timestamp} from '../../domain/ids';
import type {ItemRef} from '../../domain/learning/course';
import {
  advance,
  type ProgressChange,
  type ProgressMap,
} from '../../domain/learning/progress';
import {
  NO_STREAK,
  type LearningRecord,
  type Streak,
} from '../../domain/learning/record';
import {extendStreak, localDate} from '../../domain/learning/streak';
import {createQueue} from '../../domain/queue';
import {describeError} from '../../domain/text/wording';
import {discardDraft, findDraft, useUnsaved} from '../drafts';
import {repository} from '../repository';
import {showToast} from '../toasts';

const RETRY_MS = 5000;

export const PRACTICE_DRAFT_PREFIX = 'practice:';

interface Learning {
  progress: ProgressMap;
  streak: Streak;
  activeDates: string[];
}

const NOTHING_YET: Learning = {
  progress: {},
  streak: NO_STREAK,
  activeDates: [],
};

export const useLearning = create<Learning>(() => NOTHING_YET);

/** What the database holds; null until it has been read. */
let stored: Learning | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

const enqueue = createQueue();

async function readRecord() {
  const {progress, streak, activeDates} = await repository().learning.load();
  stored = {
    progress: Object.fromEntries(progress.map(each => [each.itemId, each])),
    streak,
    activeDates,
  };
  useLearning.setState(stored);
}

async function writeChanges() {
  const latest = useLearning.getState();
  const before = stored;
  if (before) {
    await repository().learning.save({
      progress: Object.values(latest.progress).flatMap(each =>
        each && each !== before.progress[each.itemId] ? each : [],
      ),
      activeDates: latest.activeDates.slice(before.activeDates.length),
      ...(latest.streak !== before.streak && {streak: latest.streak}),
    });
    stored = latest;
  }
}

/** A write that fails is tried again, with whatever has changed since. */
async function save() {
  try {
    await enqueue(writeChanges);
    clearTimeout(retryTimer);
    retryTimer = undefined;
  } catch (error) {
    if (retryTimer === undefined) {
      showToast(
        `Could not save your progress. Tagwren keeps trying. ${describeError(error)}`,
      );
    }
    clearTimeout(retryTimer);
    retryTimer = setTimeout(save, RETRY_MS);
  }
}

/** Reads the record the first time that it is needed. */
export const loadLearning = async () => {
  if (!stored) {
    await enqueue(readRecord);
  }
};

/** For when something else has written to the record, as a restore does. */
export const reloadLearning = () =>
  enqueue(() => writeChanges().then(readRecord));

/** The record as the screens show it, stored or not. */
export async function latestRecord(): Promise<LearningRecord> {
  await loadLearning();
  const {progress, ...days} = useLearning.getState();
  return {
    ...days,
    progress: Object.values(progress).flatMap(each => each ?? []),
  };
}

const unsavedPracticeIds = () =>
  Object.keys(useUnsaved.getState()).filter(id =>
    id.startsWith(PRACTICE_DRAFT_PREFIX),
  );

/** The exercises that have a learner's code, stored or not. */
export async function listPractice() {
  const unsaved = unsavedPracticeIds().map(id =>
    id.slice(PRACTICE_DRAFT_PREFIX.length),
  );
  const keys = await repository().learning.listDraftKeys();
  return [...new Set([...keys, ...unsaved])];
}

export const readPractice = async (key: string) =>
  findDraft(PRACTICE_DRAFT_PREFIX + key)?.text ??
  repository().learning.readDraft(key);

/** Clears progress, practice drafts and the streak. Projects are untouched. */
export const resetProgress = () =>
  enqueue(async () => {
    await repository().learning.reset();
    unsavedPracticeIds().forEach(discardDraft);
    stored = NOTHING_YET;
    useLearning.setState(stored);
  });

/** Starts the item if need be, and makes it the one that Continue returns to. */
export function noteProgress(item: ItemRef, change: ProgressChange = {}) {
  useLearning.setState(({progress}) => ({
    progress: {
      ...progress,
      [item.id]: advance(item, progress[item.id], change, timestamp()),
    },
  }));
  return save();
}

export function completeItem(item: ItemRef, status: 'done' | 'done_with_help') {
  const now = new Date();
  useLearning.setState(({streak, activeDates}) => ({
    streak: extendStreak(streak, now),
    activeDates: [...new Set([...activeDates, localDate(now)])],
  }));
  return noteProgress(item, {status, step: 0});
}
