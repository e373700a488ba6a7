import * as v from 'valibot';
import {LIMITS} from '../../limits';
import {nameKey, nameProblem} from '../../names';
import {
  filePathProblem,
  foldersAbove,
  pathProblem,
} from '../../project/fileNames';
import {TEMPLATE_IDS} from '../../project/projects';
import {DARK_MODES, FONT_SIZES, TAB_SIZES, THEME_IDS} from '../../settings';

export const BACKUP_FORMAT = 1;

/** Typing can take a project past its limit, and its backup must still restore. */
export const MOST_PROJECT_BYTES = 2 * LIMITS.projectBytes;

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const isTime = v.check((text: string) => !Number.isNaN(Date.parse(text)));
const Time = v.pipe(v.string(), v.isoTimestamp(), isTime);
const Day = v.pipe(v.string(), v.isoDate(), isTime);

const textWithout = (problemOf: (text: string) => string | null) =>
  v.pipe(
    v.string(),
    v.check(text => problemOf(text) === null),
  );
const Name = textWithout(name => nameProblem(name, []));

const Progress = v.object({
  itemId: v.string(),
  itemType: v.picklist(['lesson', 'challenge']),
  status: v.picklist(['not_started', 'in_progress', 'done', 'done_with_help']),
  hintsUsed: Count,
  step: Count,
  completedAt: v.nullable(Time),
  updatedAt: Time,
});

const Settings = v.object({
  theme: v.picklist(THEME_IDS),
  darkMode: v.picklist(DARK_MODES),
  fontSize: v.pipe(
    Count,
    v.minValue<number, number>(FONT_SIZES.least),
    v.maxValue<number, number>(FONT_SIZES.most),
  ),
  tabSize: v.picklist(TAB_SIZES),
  autoClose: v.boolean(),
  livePreview: v.boolean(),
  wordWrap: v.boolean(),
});

/** What every format's index has, so that a newer one is told from a damaged one. */
export const AnyIndex = v.object({format: Count});

export const BackupIndex = v.object({
  format: v.literal(BACKUP_FORMAT),
  createdAt: Time,
  projects: v.array(
    v.object({
      name: Name,
      template: v.picklist(TEMPLATE_IDS),
      imported: v.boolean(),
      createdAt: Time,
      updatedAt: Time,
    }),
  ),
  documents: v.array(v.object({title: Name, updatedAt: Time})),
  learning: v.object({
    progress: v.array(Progress),
    streak: v.object({
      current: Count,
      best: Count,
      lastActiveDate: v.nullable(Day),
    }),
    activeDates: v.array(Day),
  }),
  drafts: v.array(v.string()),
  settings: Settings,
});
export type BackupIndex = v.InferOutput<typeof BackupIndex>;

const ListedFile = v.object({
  name: textWithout(filePathProblem),
  cursorLine: Count,
  updatedAt: Time,
  versions: v.pipe(
    v.array(
      v.object({
        createdAt: Time,
        reason: v.picklist(['autosave', 'restore', 'format']),
      }),
    ),
    v.maxLength(LIMITS.versionsPerFile),
  ),
});

/** No file has the path of another, or of a folder. */
function hasDistinctPaths(names: string[], folders: string[]) {
  const keys = new Set(names.map(nameKey));
  const all = [...folders, ...[...names, ...folders].flatMap(foldersAbove)];
  return (
    keys.size === names.length && !all.some(path => keys.has(nameKey(path)))
  );
}

export const ProjectListing = v.pipe(
  v.object({
    folders: v.array(textWithout(pathProblem)),
    files: v.pipe(v.array(ListedFile), v.maxLength(LIMITS.projectFiles)),
  }),
  v.check(({files, folders}) =>
    hasDistinctPaths(
      files.map(({name}) => name),
      folders,
    ),
  ),
);
export type ProjectListing = v.InferOutput<typeof ProjectListing>;
