import type {Driver} from '../domain/data/database';
import type {Repository} from '../domain/data/repository';
import {databaseOver} from './database';
import {documentsIn} from './documents';
import {filesIn} from './files';
import {learningIn} from './learning';
import {migrate, MIGRATIONS} from './migrations';
import {previewMarksIn} from './previewMarks';
import {projectsIn} from './projects';
import {settingsIn} from './settings';
import {clearInterruptedStages, openStage} from './stages';
import {versionsIn} from './versions';

export async function openRepository(driver: Driver): Promise<Repository> {
  const db = databaseOver(driver);
  await migrate(db, MIGRATIONS);
  await clearInterruptedStages(db);
  return {
    projects: projectsIn(db),
    files: filesIn(db),
    versions: versionsIn(db),
    documents: documentsIn(db),
    learning: learningIn(db),
    settings: settingsIn(db),
    previewMarks: previewMarksIn(db),
    stage: () => openStage(db),
  };
}
