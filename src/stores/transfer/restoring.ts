import {format} from 'date-fns/format';
import {shallow} from 'zustand/shallow';
import type {LearningChanges} from '../../domain/data/repository';
import {inTurn, type Slices} from '../../domain/slices';
import {countOf, groupDigits} from '../../domain/text/wording';
import {BackupReader} from '../../domain/transfer/backup/BackupReader';
import type {BackupIndex} from '../../domain/transfer/backup/format';
import {mergeLearning} from '../../domain/transfer/backup/mergeLearning';
import {BACKUP_PATHS} from '../../domain/transfer/backup/paths';
import type {PickedFile} from '../../domain/transfer/bytes';
import {concerning} from '../../domain/transfer/refusals';
import {requireSaved} from '../drafts';
import {reloadLearning} from '../learning';
import {loadProjects} from '../projects';
import {ask} from '../questions';
import {repository} from '../repository';
import {changeSettings, useSettings} from '../settings';
import {attempt, showToast} from '../toasts';
import {withProgress} from './jobs';
import {restoreDocuments} from './restoreDocuments';
import {restoreProjects} from './restoreProjects';
import {abandon} from './staging';

async function learningChanges(
  backup: BackupReader,
  index: BackupIndex,
  slices: Slices,
): Promise<LearningChanges> {
  const keysHere = new Set(await repository().learning.listDraftKeys());
  const missing = index.drafts
    .map((key, number) => ({key, path: BACKUP_PATHS.draft(number)}))
    .filter(({key}) => !keysHere.has(key));
  const drafts = await inTurn(missing, slices, async ({key, path}, part) => ({
    key,
    content: await backup.content(path, part),
  }));
  const here = await repository().learning.load();
  return {...mergeLearning(here, index.learning), drafts};
}

async function addBackup(
  backup: BackupReader,
  index: BackupIndex,
  slices: Slices,
) {
  // The merge compares with what is stored, so nothing may be waiting in memory.
  await Promise.all([requireSaved(), reloadLearning()]);
  const stage = repository().stage();
  try {
    const projects = await restoreProjects(
      backup,
      index.projects,
      stage,
      slices.part(0, 18, 20),
    );
    const documents = await restoreDocuments(
      backup,
      index.documents,
      stage,
      slices.part(18, 1, 20),
    );
    const learning = await learningChanges(
      backup,
      index,
      slices.part(19, 1, 20),
    );
    await slices.breathe(1);
    await stage.reveal({learning});
    return {projects, documents};
  } catch (error) {
    await abandon(stage);
    throw error;
  }
}

type Holdings = Record<'projects' | 'documents', unknown[]>;

const countHoldings = ({projects, documents}: Holdings) =>
  projects.length + documents.length;

const describeHoldings = ({projects, documents}: Holdings) =>
  countOf(projects.length, 'project') +
  (documents.length > 0 ? ` and ${countOf(documents.length, 'document')}` : '');

function askToRestore(index: BackupIndex) {
  const made = format(index.createdAt, 'd MMMM yyyy');
  const differs = !shallow(index.settings, useSettings.getState());
  return ask({
    title: 'Restore this backup?',
    message:
      `It was made on ${made} and holds ${describeHoldings(index)}. ` +
      'Its work and progress are added to yours. Nothing here is deleted.' +
      (differs
        ? '\n\nIts settings differ from yours, and Restore switches to them. Keep settings restores everything else.'
        : ''),
    answers: differs ? ['Keep settings', 'Restore'] : ['Restore'],
  });
}

function describeOutcome(index: BackupIndex, added: Holdings) {
  const skipped = countHoldings(index) - countHoldings(added);
  if (countHoldings(added) === 0) {
    return 'Backup restored. It held no new projects or documents.';
  }
  const rest = `${groupDigits(skipped)} ${skipped === 1 ? 'was' : 'were'} already here.`;
  return `Restored ${describeHoldings(added)}.${skipped > 0 ? ` ${rest}` : ''}`;
}

export const restoreFrom = (file: PickedFile) =>
  concerning(file.name, async () => {
    const [backup, index] = await withProgress('Reading', async slices => {
      const opened = await BackupReader.open(await file.open(), slices);
      return [opened, await opened.index(slices)] as const;
    });
    const answer = await askToRestore(index);
    if (answer === null) {
      return;
    }
    const added = await withProgress('Restoring', slices =>
      addBackup(backup, index, slices),
    );
    await attempt('Backup restored. Restart Tagwren to see it.', async () => {
      await Promise.all([loadProjects(), reloadLearning()]);
      showToast(describeOutcome(index, added));
    });
    if (answer === 'Restore') {
      await changeSettings(index.settings);
    }
  });
