import type {FileSave} from '../../domain/data/repository';
import {timestamp} from '../../domain/ids';
import {byteLength} from '../../domain/limits';
import type {FileInfo, VersionInfo} from '../../domain/project/files';
import {isSnapshotDue, newSnapshot} from '../../domain/versions/snapshots';
import type {DraftHome} from '../drafts';
import {noteProjectChanged} from '../projects';
import {repository} from '../repository';

type Store = (save: FileSave) => Promise<void>;

const storeAlone: Store = save => repository().files.save(save);

/** Saves that start at one moment share a transaction, and so one wait for the disk. */
export function storingTogether(): Store {
  const gathered: FileSave[] = [];
  let stored: Promise<void>;
  return save => {
    if (gathered.push(save) === 1) {
      stored = Promise.resolve().then(() =>
        repository().files.save(...gathered.splice(0)),
      );
    }
    return stored;
  };
}

/** Saves a project file's draft, with an autosave snapshot when one is due. */
export function fileHome(
  {id, projectId, cursorLine}: FileInfo,
  store = storeAlone,
): DraftHome {
  let versions: VersionInfo[] = [];
  return {
    // A save is then one write, which can be sent as the app closes.
    async load() {
      const [text, listed] = await Promise.all([
        repository().files.read(id),
        repository().versions.list(id),
      ]);
      versions = listed;
      return {text, cursorLine};
    },
    saveCursor: line => repository().files.saveCursor(id, line),
    async save(draft) {
      const snapshot = isSnapshotDue(versions, Date.now())
        ? newSnapshot(id, 'autosave')
        : undefined;
      const updatedAt = timestamp();
      await store({
        id,
        content: draft.text,
        size: byteLength(draft.text),
        cursorLine: draft.cursorLine,
        updatedAt,
        snapshot,
      });
      versions = snapshot ? [snapshot] : versions;
      noteProjectChanged(projectId, updatedAt);
    },
  };
}
