export interface Position {
  line: number;
  column: number;
}

/** Turns offsets into lines and columns, from 1, reading no further than asked. */
export function positionFinder(text: string): (offset: number) => Position {
  const starts = [0];
  let nextBreak = text.indexOf('\n');

  return offset => {
    while (nextBreak >= 0 && nextBreak < offset) {
      starts.push(nextBreak + 1);
      nextBreak = text.indexOf('\n', nextBreak + 1);
    }
    let low = 0;
    for (let high = starts.length - 1; low < high;) {
      const middle = Math.ceil((low + high) / 2);
      if (starts[middle]! <= offset) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return {line: low + 1, column: offset - starts[low]! + 1};
  };
}

/** Steps back over the white space that ends at this offset. */
export function trimBack(text: string, at: number): number {
  let end = at;
  while (end > 0 && text.charCodeAt(end - 1) <= 32) {
    end--;
  }
  return end;
}
