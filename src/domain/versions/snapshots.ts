import {newId, timestamp} from '../ids';
import type {VersionInfo, VersionReason} from '../project/files';

const AUTOSAVE_SNAPSHOT_GAP_MS = 5 * 60_000;

export const newSnapshot = (
  fileId: string,
  reason: VersionReason,
): VersionInfo => ({id: newId(), fileId, reason, createdAt: timestamp()});

/** `versions` is newest first. A clock that was set back must not stop snapshots. */
export function isSnapshotDue(versions: VersionInfo[], now: number): boolean {
  const last = versions.find(({reason}) => reason === 'autosave');
  return (
    !last ||
    Math.abs(now - Date.parse(last.createdAt)) >= AUTOSAVE_SNAPSHOT_GAP_MS
  );
}
