import {Buffer} from 'node:buffer';
import {crc32, deflateRawSync} from 'node:zlib';

function numbers(...fields) {
  return Buffer.concat(
    fields.map(([value, width]) => {
      const bytes = Buffer.alloc(width);
      bytes.writeUIntLE(value, 0, width);
      return bytes;
    }),
  );
}

/** A zip made without fflate, whose every field a test can set or falsify. */
export function handMadeZip(entries) {
  const body = [];
  const directory = [];
  let offset = 0;
  for (const entry of entries) {
    const name = Buffer.from(entry.name);
    const data = Buffer.from(entry.data ?? '');
    const extra = entry.extra ?? Buffer.alloc(0);
    const packed = entry.stored ? data : deflateRawSync(data);
    const sums = numbers(
      [entry.crc ?? crc32(data), 4],
      [packed.length, 4],
      [entry.size ?? data.length, 4],
    );
    const kind = numbers(
      [20, 2],
      [entry.descriptor ? 8 : 0, 2],
      [entry.stored ? 0 : 8, 2],
      [0x210000, 4],
    );
    const lengths = numbers([name.length, 2], [extra.length, 2]);
    const local = Buffer.concat([
      numbers([0x04034b50, 4]),
      kind,
      entry.descriptor ? Buffer.alloc(12) : sums,
      ...[lengths, name, extra, packed],
      ...(entry.descriptor ? [numbers([0x08074b50, 4]), sums] : []),
    ]);
    directory.push(
      numbers([0x02014b50, 4], [20, 1], [entry.mode ? 3 : 0, 1]),
      ...[kind, sums, lengths],
      numbers([0, 6], [0, 2], [entry.mode ?? 0, 2], [offset, 4]),
      ...[name, extra],
    );
    body.push(local);
    offset += local.length;
  }
  const listing = Buffer.concat(directory);
  const count = [entries.length, 2];
  return Buffer.concat([
    ...body,
    listing,
    numbers([0x06054b50, 4], [0, 4], count, count),
    numbers([listing.length, 4], [offset, 4], [0, 2]),
  ]);
}

export const zipOf = (files, fields = {}) =>
  handMadeZip(
    Object.entries(files).map(([name, data]) => ({name, data, ...fields})),
  );

export function unicodePathField(rawName, name) {
  const text = Buffer.from(name);
  const head = numbers(
    [0x7075, 2],
    [text.length + 5, 2],
    [1, 1],
    [crc32(rawName), 4],
  );
  return Buffer.concat([head, text]);
}
