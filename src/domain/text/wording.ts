import {MB} from '../limits';

export const groupDigits = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 file", "2,000 files". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;

export function describeSize(bytes: number): string {
  if (bytes < 1024) {
    return countOf(bytes, 'byte');
  }
  return bytes < MB
    ? `${Math.round(bytes / 1024)} KB`
    : `${Number((bytes / MB).toFixed(1))} MB`;
}

/** Native modules reject with plain objects as well as with errors. */
export const describeError = (error: unknown) =>
  String(
    typeof error === 'object' && error !== null && 'message' in error
      ? error.message
      : error,
  );

export const shorten = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length)}…` : text;
