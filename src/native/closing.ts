/** A phone app goes to the background first, and cannot put off being closed. */
export const askBeforeClosing =
  (_wouldLoseWork: () => boolean, _save: () => void) => () => {};
