export interface Splice {
  from: number;
  to: number;
  insert: string;
}

/**
 * Applies changes whose offsets all refer to the original text. Insertions at
 * one offset keep their order; a change inside a replaced range is dropped.
 */
export function splice(text: string, changes: readonly Splice[]): string {
  const ordered = [...changes].sort((a, b) => a.from - b.from || a.to - b.to);
  let result = '';
  let copied = 0;
  for (const {from, to, insert} of ordered) {
    if (from >= copied) {
      result += text.slice(copied, from) + insert;
      copied = to;
    }
  }
  return result + text.slice(copied);
}
