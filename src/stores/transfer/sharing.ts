import type {NamedContent} from '../../domain/project/files';
import {extensionOf, mediaTypeOf} from '../../domain/project/fileTypes';
import {Cancelled, inPieces, type Slices} from '../../domain/slices';
import {PIECE_BYTES, type ByteSink} from '../../domain/transfer/bytes';
import {contentToBytes} from '../../domain/transfer/fileContent';
import {outgoingName} from '../../domain/transfer/outgoingName';
import {shareFile} from '../../native/share';
import {withProgress} from './jobs';

let writing = false;

/** Writes a file behind the progress dialog, then hands it to the share sheet. */
export const writeAndShare = (
  title: string,
  name: string,
  write: (sink: ByteSink, slices: Slices) => Promise<void>,
) =>
  shareFile({
    name: outgoingName(name),
    mediaType:
      extensionOf(name) === 'zip' ? 'application/zip' : mediaTypeOf(name),
    async write(sink) {
      // A second tap can land before the dialog covers the button.
      if (writing) {
        throw new Cancelled();
      }
      writing = true;
      try {
        await withProgress(title, slices => write(sink, slices));
      } finally {
        writing = false;
      }
    },
  });

export const writeBytes = (bytes: Uint8Array, sink: ByteSink, slices: Slices) =>
  inPieces(bytes.length, PIECE_BYTES, slices, (start, end) =>
    sink(bytes.subarray(start, end)),
  );

export const shareContent = (file: NamedContent) =>
  writeAndShare('Exporting', file.name, async (sink, slices) => {
    const bytes = await contentToBytes(file, slices.part(0, 1, 2));
    await writeBytes(bytes, sink, slices.part(1, 1, 2));
  });
