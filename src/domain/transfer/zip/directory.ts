// Offsets follow PKWARE's APPNOTE, section 4.3. fflate's own readers need the
// whole file in memory or guess where entries end, and check no CRC.
import type {Slices} from '../../slices';
import type {ByteSource} from '../bytes';
import {entryName, nameSumOf} from './names';
import {damaged, numberAt} from './source';

export interface ZipEntry {
  /** As written, so perhaps with backslashes. A folder's ends in a slash. */
  name: string;
  nameIsGuess: boolean;
  nameSum: number;
  /** What the zip claims; reading the entry holds it to that. */
  size: number;
  packedSize: number;
  offset: number;
  method: number;
  crc: number;
  encrypted: boolean;
  isLink: boolean;
}

const END = {signature: 0x06054b50, length: 22, longestComment: 0xffff};
const LOCATOR_64 = {signature: 0x07064b50, length: 20};
const END_64 = {signature: 0x06064b50, length: 56};
const ENTRY = {signature: 0x02014b50, length: 46};
const EXTRA = {zip64: 0x0001, unicodePath: 0x7075};
const TOO_WIDE = 0xffffffff;
const UNIX_LINK = 0xa;

export async function readRecord(
  source: ByteSource,
  at: number,
  {signature, length}: {signature: number; length: number},
) {
  const record = await source.read(at, at + length);
  if (numberAt(record, 0, 4) !== signature) {
    throw damaged();
  }
  return record;
}

export async function findDirectory(source: ByteSource) {
  const reach = LOCATOR_64.length + END.length + END.longestComment;
  const tail = await source.read(Math.max(0, source.size - reach), source.size);
  let at = tail.length - END.length;
  while (at >= 0 && numberAt(tail, at, 4) !== END.signature) {
    at--;
  }
  if (at < 0) {
    const head = await source.read(0, Math.min(2, source.size));
    throw String.fromCharCode(...head) === 'PK'
      ? damaged()
      : new Error('It is not a zip file.');
  }
  const locator = at - LOCATOR_64.length;
  const isWide = numberAt(tail, locator, 4) === LOCATOR_64.signature;
  const wide =
    isWide &&
    (await readRecord(source, numberAt(tail, locator + 8, 8), END_64));
  const count = wide ? numberAt(wide, 32, 8) : numberAt(tail, at + 10, 2);
  const size = wide ? numberAt(wide, 40, 8) : numberAt(tail, at + 12, 4);
  const start = wide ? numberAt(wide, 48, 8) : numberAt(tail, at + 16, 4);
  if (count * ENTRY.length > size) {
    throw damaged();
  }
  return {count, size, start};
}

function extraFields(bytes: Uint8Array) {
  const fields = new Map<number, Uint8Array>();
  for (let at = 0; at + 4 <= bytes.length;) {
    const end = at + 4 + numberAt(bytes, at + 2, 2);
    fields.set(numberAt(bytes, at, 2), bytes.subarray(at + 4, end));
    at = end;
  }
  return fields;
}

function parseEntry(record: Uint8Array, nameAndExtras: Uint8Array): ZipEntry {
  const nameLength = numberAt(record, 28, 2);
  const extras = extraFields(nameAndExtras.subarray(nameLength));
  const wide = extras.get(EXTRA.zip64);
  let wideCount = 0;
  // Zip64 holds just the numbers that did not fit, in the order asked for below.
  const widened = (at: number) => {
    const value = numberAt(record, at, 4);
    return value === TOO_WIDE && wide
      ? numberAt(wide, 8 * wideCount++, 8)
      : value;
  };
  const rawName = nameAndExtras.subarray(0, nameLength);
  return {
    ...entryName(rawName, extras.get(EXTRA.unicodePath)),
    nameSum: nameSumOf(rawName),
    size: widened(24),
    packedSize: widened(20),
    offset: widened(42),
    method: numberAt(record, 10, 2),
    crc: numberAt(record, 16, 4),
    encrypted: numberAt(record, 8, 2) % 2 === 1,
    isLink: Math.floor(numberAt(record, 41, 1) / 16) === UNIX_LINK,
  };
}

export async function listEntries(
  source: ByteSource,
  {start, size, count}: Awaited<ReturnType<typeof findDirectory>>,
  slices: Slices,
): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let at = start;
  while (entries.length < count) {
    const record = await readRecord(source, at, ENTRY);
    const nameStart = at + ENTRY.length;
    const commentStart =
      nameStart + numberAt(record, 28, 2) + numberAt(record, 30, 2);
    entries.push(
      parseEntry(record, await source.read(nameStart, commentStart)),
    );
    at = commentStart + numberAt(record, 32, 2);
    await slices.breathe();
  }
  // A damaged count would otherwise drop files without a word.
  if (at !== start + size) {
    throw damaged();
  }
  return entries;
}
