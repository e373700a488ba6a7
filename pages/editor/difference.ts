/** One change that spares the common start and end, and so most cursors and folds. */
export function difference(before: string, after: string) {
  const shorter = Math.min(before.length, after.length);
  let from = 0;
  while (from < shorter && before[from] === after[from]) {
    from++;
  }
  let kept = 0;
  while (
    kept < shorter - from &&
    before.at(-1 - kept) === after.at(-1 - kept)
  ) {
    kept++;
  }
  return {
    from,
    to: before.length - kept,
    insert: after.slice(from, after.length - kept),
  };
}
