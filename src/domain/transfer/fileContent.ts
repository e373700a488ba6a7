import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {NamedContent} from '../project/files';
import {isBinaryFile} from '../project/fileTypes';
import {inPieces, type Slices} from '../slices';
import {joinBytes, PIECE_BYTES, type PickedFile} from './bytes';
import {checkFileSize} from './refusals';
import {decodeText, encodeText} from './text';

export async function bytesToBase64(bytes: Uint8Array, slices: Slices) {
  const pieces: string[] = [];
  await inPieces(bytes.length, PIECE_BYTES, slices, (start, end) =>
    pieces.push(toBase64(bytes.subarray(start, end))),
  );
  return pieces.join('');
}

export async function base64ToBytes(base64: string, slices: Slices) {
  const pieces: Uint8Array[] = [];
  await inPieces(base64.length, (PIECE_BYTES / 3) * 4, slices, (start, end) =>
    pieces.push(fromBase64(base64.slice(start, end))),
  );
  return joinBytes(pieces);
}

/** What a project stores for a file from outside: its text, or base64. */
export const contentFromBytes = (
  name: string,
  bytes: Uint8Array,
  slices: Slices,
) =>
  isBinaryFile(name)
    ? bytesToBase64(bytes, slices)
    : decodeText(name, bytes, slices);

export const contentToBytes = async (
  {name, content}: NamedContent,
  slices: Slices,
) =>
  isBinaryFile(name)
    ? base64ToBytes(content, slices)
    : encodeText(name, content);

export async function readPickedContent(
  file: PickedFile,
  maxBytes: number,
  slices: Slices,
): Promise<NamedContent> {
  checkFileSize(file.size ?? 0, maxBytes);
  const source = await file.open();
  // Some providers report no size, or the size of another form of the file.
  checkFileSize(source.size, maxBytes);
  const bytes = new Uint8Array(source.size);
  await inPieces(
    source.size,
    PIECE_BYTES,
    slices.part(0, 1, 2),
    async (start, end) => bytes.set(await source.read(start, end), start),
  );
  const name = file.name.normalize();
  return {
    name,
    content: await contentFromBytes(name, bytes, slices.part(1, 1, 2)),
  };
}
