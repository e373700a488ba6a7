/** How many items two lists share at their start and, of the rest, at their end. */
export function sharedEnds<Item>(
  before: ArrayLike<Item>,
  after: ArrayLike<Item>,
  isSame = (one: Item, other: Item) => one === other,
) {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && isSame(before[head]!, after[head]!)) {
    head++;
  }
  let tail = 0;
  while (
    head + tail < shorter &&
    isSame(before[before.length - 1 - tail]!, after[after.length - 1 - tail]!)
  ) {
    tail++;
  }
  return {head, tail};
}
