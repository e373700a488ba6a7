import {Inflate, ZipPassThrough} from 'fflate';
import {inPieces, type Slices} from '../../slices';
import type {ByteSource} from '../bytes';
import {
  findDirectory,
  listEntries,
  readRecord,
  type ZipEntry,
} from './directory';
import {nameSumOf} from './names';
import {damaged, numberAt, readingAhead} from './source';

export interface OpenZip {
  /** Known before the entries are listed. */
  count: number;
  list(slices: Slices): Promise<ZipEntry[]>;
  /** Rejects unless the bytes have the entry's size and CRC. */
  read(entry: ZipEntry, slices: Slices): Promise<Uint8Array>;
}

const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
const STORED = 0;
const DEFLATED = 8;

/** Deflate packs at most about 1,000 to 1, which bounds what a false size can cost. */
const PACKED_PIECE_BYTES = 8 * 1024;

/** Why the entry cannot be unpacked, or null. */
export function entryProblem({encrypted, method}: ZipEntry): string | null {
  if (encrypted) {
    return 'It is encrypted. Zip it again without a password.';
  }
  return method === STORED || method === DEFLATED
    ? null
    : 'It uses an unusual compression method. Zip it again with Deflate, the usual one.';
}

async function readEntry(source: ByteSource, entry: ZipEntry, slices: Slices) {
  const header = await readRecord(source, entry.offset, LOCAL_HEADER);
  const nameStart = entry.offset + LOCAL_HEADER.length;
  const nameEnd = nameStart + numberAt(header, 26, 2);
  const dataStart = nameEnd + numberAt(header, 28, 2);
  if (nameSumOf(await source.read(nameStart, nameEnd)) !== entry.nameSum) {
    throw damaged();
  }

  const bytes = new Uint8Array(entry.size);
  // It keeps the size and CRC of what passes through it.
  const tally = new ZipPassThrough(entry.name);
  tally.ondata = (_, piece) => bytes.set(piece, tally.size - piece.length);
  const unpacker =
    entry.method === STORED ? tally : new Inflate(piece => tally.push(piece));

  await inPieces(
    entry.packedSize,
    PACKED_PIECE_BYTES,
    slices,
    async (start, end) => {
      const packed = await source.read(dataStart + start, dataStart + end);
      try {
        unpacker.push(packed);
      } catch {
        // Bad data, or more of it than the entry's size has room for.
        throw damaged();
      }
    },
  );
  tally.push(new Uint8Array(), true);
  if (tally.size !== entry.size || Uint32Array.of(tally.crc)[0] !== entry.crc) {
    throw damaged();
  }
  return bytes;
}

export async function openZip(file: ByteSource): Promise<OpenZip> {
  const source = readingAhead(file);
  const directory = await findDirectory(source);
  return {
    count: directory.count,
    list: slices => listEntries(source, directory, slices),
    read: (entry, slices) => readEntry(source, entry, slices),
  };
}
