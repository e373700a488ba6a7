// Stand-ins for the native halves of the picker, file system and share libraries,
// written from their Kotlin, Java, Swift and Objective-C, over a real folder.
import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules, Platform} from 'react-native';

jest.unmock('react-native-fs');
jest.unmock('react-native-share');
jest.unmock('@react-native-documents/picker');

const android = Platform.OS === 'android';
const root = join(tmpdir(), `tagwren-${randomUUID()}`);
const folders = {
  user: join(root, 'user'),
  inbox: join(root, 'inbox'),
  cache: join(root, 'cache'),
};

beforeEach(() =>
  Object.values(folders).forEach(path => fs.mkdirSync(path, {recursive: true})),
);
afterEach(() => fs.rmSync(root, {recursive: true}));

export const listing = place =>
  fs.readdirSync(folders[place], {recursive: true});

// Android opens streams through Uri.parse("file://" + path).
const streamPath = path =>
  android ? decodeURIComponent(path.replace(/[?#].*/, '')) : path;

function describe(path) {
  const {size, mtimeMs} = fs.statSync(path);
  return {path, size, mtime: mtimeMs / 1000};
}

export const fileSystem = {
  RNFSCachesDirectoryPath: folders.cache,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  stat: async path => describe(path),
  readDir: async path =>
    fs.readdirSync(path).map(name => describe(join(path, name))),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  moveFile: async (from, to) => fs.renameSync(from, to),
  writeFile: async (path, data) =>
    fs.writeFileSync(streamPath(path), data, 'base64'),
  appendFile: jest.fn(async (path, data) =>
    fs.appendFileSync(streamPath(path), data, 'base64'),
  ),
  read: jest.fn(async (path, length, position) =>
    fs
      .readFileSync(streamPath(path))
      .subarray(position, android || length > 0 ? position + length : undefined)
      .toString('base64'),
  ),
};

const providerPath = uri =>
  join(folders.user, decodeURIComponent(uri.replace('content://files/', '')));

export const picker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async ({files: [{uri, fileName}], destination}) => {
    expect(destination).toBe('cachesDirectory');
    const copy = join(folders.cache, randomUUID(), fileName);
    fs.mkdirSync(dirname(copy));
    if (android) {
      fs.copyFileSync(providerPath(uri), copy);
    } else {
      fs.renameSync(fileURLToPath(uri), copy);
    }
    return android && describe(copy).size === 0
      ? [
          {
            status: 'error',
            copyError: 'No data was copied to the destination file',
          },
        ]
      : [{status: 'success', localUri: pathToFileURL(copy).href}];
  }),
};

export const shareSheet = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  // As when the sheet is dismissed, and on Android sometimes when it is not.
  open: jest.fn(async () => ({success: false, message: 'CANCELED'})),
};

Object.assign(NativeModules, {
  RNFSManager: fileSystem,
  RNDocumentPicker: picker,
  RNShare: shareSheet,
});

/** Puts `{name: text or bytes}` on the device, for the picker to give next. */
export function userPicks(files) {
  const documents = Object.entries(files).map(([name, content]) => {
    const size = Buffer.byteLength(content);
    fs.writeFileSync(join(folders.user, name), content);
    if (android) {
      return {
        name,
        size,
        type: 'application/octet-stream',
        uri: `content://files/${encodeURIComponent(name)}`,
      };
    }
    fs.writeFileSync(join(folders.inbox, name), content);
    return {name, size, uri: pathToFileURL(join(folders.inbox, name)).href};
  });
  picker.pick.mockResolvedValueOnce(documents);
}

export function lastSharedPath() {
  const [{url, urls}] = shareSheet.open.mock.lastCall;
  return fileURLToPath(android ? url : urls[0]);
}
