import type {OutgoingFile} from '../domain/transfer/bytes';

/** Long enough for a browser that first asks where to save. */
const KEEP_MS = 5 * 60 * 1000;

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
  const pieces: Blob[] = [];
  await write(async bytes => {
    pieces.push(new Blob([new Uint8Array(bytes)]));
  });
  const file = new File(pieces, name, {type: mediaType});
  if (!(await offerToShare(file))) {
    download(file);
  }
}
