import {fromBase64} from '@exodus/bytes/base64.js';
import {
  keepLocalCopy,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {read, stat, unlink} from 'react-native-fs';
import {sourceOf, type PickedFile} from '../domain/transfer/bytes';

const pathOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

// Asked for no bytes, iOS would read to the end of the file.
const readRange = async (path: string, start: number, end: number) =>
  fromBase64(end > start ? await read(path, end - start, start, 'base64') : '');

/** Reads a document through a copy in the cache, made only once it is opened. */
export function pickedDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): PickedFile {
  // iOS hands over a copy of its own; on Android the address is the user's file.
  let temporary = Platform.OS === 'ios' ? pathOf(uri) : null;
  return {
    name: name ?? 'Untitled',
    size,
    async open() {
      const [copy] = await keepLocalCopy({
        // react-native-fs reads # and % in a path as parts of an address.
        files: [{uri, fileName: 'picked'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        // Android reports copying an empty file as an error.
        if (size === 0) {
          return sourceOf(new Uint8Array());
        }
        throw new Error(copy.copyError);
      }
      const path = pathOf(copy.localUri);
      // Each copy gets a folder of its own.
      temporary = path.slice(0, path.lastIndexOf('/'));
      return {
        size: (await stat(path)).size,
        read: (start, end) => readRange(path, start, end),
      };
    },
    async release() {
      if (temporary !== null) {
        await unlink(temporary);
      }
    },
  };
}
