import {PIECE_BYTES, type ByteSource} from '../bytes';

export const damaged = () => new Error('It is damaged or incomplete.');

/** Serves many small reads from one larger one, and refuses any past the end. */
export function readingAhead(source: ByteSource): ByteSource {
  let heldFrom = 0;
  let held: Uint8Array = new Uint8Array();
  return {
    size: source.size,
    async read(start, end) {
      if (start < 0 || end > source.size) {
        throw damaged();
      }
      if (start < heldFrom || end > heldFrom + held.length) {
        const ahead = Math.min(source.size, start + PIECE_BYTES);
        held = await source.read(start, Math.max(end, ahead));
        heldFrom = start;
      }
      return held.subarray(start - heldFrom, end - heldFrom);
    },
  };
}

/** A little-endian number of `width` bytes. */
export function numberAt(bytes: Uint8Array, at: number, width: number) {
  let value = 0;
  for (let index = at + width - 1; index >= at; index--) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}
