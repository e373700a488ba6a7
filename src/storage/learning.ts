import type {LearningChanges, Repository} from '../domain/data/repository';
import {NO_STREAK, type Progress, type Streak} from '../domain/learning/record';
import type {Database} from './database';
import {insert, sql} from './statements';
import {findText, replaceText} from './texts';

const PROGRESS = [
  'itemId',
  'itemType',
  'status',
  'hintsUsed',
  'step',
  'completedAt',
  'updatedAt',
] as const;
const STREAK = ['current', 'best', 'lastActiveDate'] as const;
const TABLES = ['progress', 'streak', 'activeDates', 'drafts'];

export function saveLearning(changes: LearningChanges) {
  const {progress = [], streak, activeDates = [], drafts = []} = changes;
  const streakRows = streak ? [{...streak, id: 1}] : [];
  const dateRows = activeDates.map(date => ({date}));
  const draftRows = drafts.map(({key}) => ({id: key}));
  return [
    ...insert('progress', PROGRESS, progress, 'REPLACE'),
    ...insert('streak', ['id', ...STREAK], streakRows, 'REPLACE'),
    ...insert('activeDates', ['date'], dateRows, 'REPLACE'),
    ...insert('drafts', ['id'], draftRows, 'REPLACE'),
    ...drafts.flatMap(({key, content}) => replaceText('draft', key, content)),
  ];
}

export const learningIn = (db: Database): Repository['learning'] => ({
  async load() {
    const [progress, [streak], dates] = await Promise.all([
      db.read<Progress>(
        sql(`SELECT ${PROGRESS.join()} FROM progress ORDER BY itemId`),
      ),
      db.read<Streak>(sql(`SELECT ${STREAK.join()} FROM streak`)),
      db.read<{date: string}>(
        sql('SELECT date FROM activeDates ORDER BY date'),
      ),
    ]);
    return {
      progress,
      streak: streak ?? NO_STREAK,
      activeDates: dates.map(({date}) => date),
    };
  },

  async listDraftKeys() {
    const rows = await db.read<{id: string}>(
      sql('SELECT id FROM drafts ORDER BY id'),
    );
    return rows.map(({id}) => id);
  },

  readDraft: key => findText(db, 'draft', key),

  save: changes => db.write(saveLearning(changes)),

  reset: () => db.write(TABLES.map(table => sql(`DELETE FROM ${table}`))),
});
