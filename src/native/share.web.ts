import {MB} from '../domain/limits';
import type {OutgoingFile} from '../domain/transfer/bytes';

/** Long enough for a browser that first asks where to save. */
const KEEP_MS = 5 * 60 * 1000;
/** Making a blob waits for another process, so they are few and large. */
const BLOB_BYTES = 4 * MB;

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}

async function offerToShare(file: File): Promise<boolean> {
  if (!navigator.canShare?.({files: [file]})) {
    return false;
  }
  try {
    await navigator.share({files: [file]});
    return true;
  } catch (error) {
    // Browsers refuse some types only now, and any file made long after the tap.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export async function shareFile({name, mediaType, write}: OutgoingFile) {
  // The browser keeps blobs outside the page's memory, on disk if they are large.
  const blobs: Blob[] = [];
  const pieces: Uint8Array<ArrayBuffer>[] = [];
  let gathered = 0;
  await write(async bytes => {
    pieces.push(new Uint8Array(bytes));
    gathered += bytes.length;
    if (gathered >= BLOB_BYTES) {
      blobs.push(new Blob(pieces.splice(0)));
      gathered = 0;
    }
  });
  const file = new File([...blobs, ...pieces], name, {type: mediaType});
  if (!(await offerToShare(file))) {
    download(file);
  }
}
