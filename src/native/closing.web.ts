/**
 * Closing a tab ends the database's worker, even in the middle of a write. The
 * browser's question gives that write time, and warns of text that has no room.
 */
export function askBeforeClosing(
  wouldLoseWork: () => boolean,
  save: () => void,
) {
  function listener(event: BeforeUnloadEvent) {
    if (wouldLoseWork()) {
      save();
      event.preventDefault();
    }
  }
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}
