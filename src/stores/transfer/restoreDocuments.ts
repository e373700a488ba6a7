import type {Stage} from '../../domain/data/repository';
import {newId} from '../../domain/ids';
import {inTurn, type Slices} from '../../domain/slices';
import {BackupReader} from '../../domain/transfer/backup/BackupReader';
import type {BackupIndex} from '../../domain/transfer/backup/format';
import {BACKUP_PATHS} from '../../domain/transfer/backup/paths';
import {RestoredNames} from '../../domain/transfer/backup/RestoredNames';
import {repository} from '../repository';

/** Stages each document that the device lacks. Gives the names they got. */
export async function restoreDocuments(
  backup: BackupReader,
  documents: BackupIndex['documents'],
  stage: Stage,
  slices: Slices,
): Promise<string[]> {
  const here = await repository().documents.list();
  const names = new RestoredNames(
    here.map(({id, title}) => ({id, name: title})),
    documents.map(({title}) => title),
  );
  const added = await inTurn(documents, slices, async (saved, part, number) => {
    const content = await backup.content(BACKUP_PATHS.document(number), part);
    for (const id of names.candidates(saved.title)) {
      if (content === (await repository().documents.read(id))) {
        return [];
      }
    }
    const title = names.give(saved.title);
    await stage.addDocument({...saved, id: newId(), title, content});
    return [title];
  });
  return added.flat();
}
