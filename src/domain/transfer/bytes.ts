/** A file that is read a range at a time, so that it never has to fit in memory. */
export interface ByteSource {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Appends to a file that is being written. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export interface PickedFile {
  name: string;
  /** As the picker reports it, before anything is copied or read. */
  size: number | null;
  open(): Promise<ByteSource>;
  /** Removes the app's temporary copy, never the user's file. */
  release(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mediaType: string;
  /** If it rejects, nothing is shared. */
  write(sink: ByteSink): Promise<void>;
}

/** Small enough for one slice, and a multiple of 3 so that base64 pieces join. */
export const PIECE_BYTES = 192 * 1024;

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

export function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(
    pieces.reduce((sum, {length}) => sum + length, 0),
  );
  let at = 0;
  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }
  return joined;
}
