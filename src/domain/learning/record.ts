export type ItemType = 'lesson' | 'challenge';

export type ProgressStatus =
  'not_started' | 'in_progress' | 'done' | 'done_with_help';

export interface Progress {
  itemId: string;
  itemType: ItemType;
  status: ProgressStatus;
  hintsUsed: number;
  /** The lesson step to return to, from 0. */
  step: number;
  completedAt: string | null;
  updatedAt: string;
}

export interface Streak {
  current: number;
  best: number;
  /** A local date, yyyy-MM-dd. */
  lastActiveDate: string | null;
}

export const NO_STREAK: Streak = {current: 0, best: 0, lastActiveDate: null};

/** A learner's own code for one lesson step or challenge. */
export interface PracticeDraft {
  key: string;
  content: string;
}

export interface LearningRecord {
  progress: Progress[];
  streak: Streak;
  /** The local dates on which an item was completed. */
  activeDates: string[];
}
