import {
  fileSystem,
  lastSharedPath,
  listing,
  picker,
  shareSheet,
  userPicks,
} from '../support/phoneFiles';
import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, utimesSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {Platform} from 'react-native';
import {MB} from '../../src/domain/limits';
import {createProject} from '../../src/stores/projects';
import {hideToast, useToast} from '../../src/stores/toasts';
import {
  exportText,
  exportZip,
  importProjects,
  pickContents,
} from '../../src/stores/transfer';
import {connectTestRepository} from '../support/repository';

const toast = () => useToast.getState().toast?.message;
const leftBehind = () => [...listing('cache'), ...listing('inbox')];

beforeEach(() => {
  jest.clearAllMocks();
  hideToast();
});

describe('the picker', () => {
  test('offers all files, reads them, and removes only its own copies', async () => {
    userPicks({'50% #1 é.js': '\ufeffa\r\n', 'b.png': Buffer.of(0, 255)});
    expect(await pickContents({multiple: true})).toEqual([
      {name: '50% #1 é.js', content: 'a\n'},
      {name: 'b.png', content: 'AP8='},
    ]);
    expect(picker.pick.mock.lastCall[0]).toMatchObject({
      mode: 'import',
      allowMultiSelection: true,
      type: [Platform.OS === 'android' ? '*/*' : 'public.item'],
    });
    expect(leftBehind()).toEqual([]);
    expect(listing('user')).toHaveLength(2);
  });

  test('reads an empty file', async () => {
    userPicks({'a.js': ''});
    expect(await pickContents()).toEqual([{name: 'a.js', content: ''}]);
  });

  test('refuses a large file without copying it', async () => {
    userPicks({'a.png': Buffer.alloc(10 * MB + 1)});
    expect(await pickContents()).toEqual([]);
    expect(toast()).toContain('10 MB');
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
    expect(leftBehind()).toEqual([]);
    expect(listing('user')).toHaveLength(1);
  });

  test('is silent when cancelled', async () => {
    picker.pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await pickContents()).toEqual([]);
    expect(toast()).toBeUndefined();
  });

  test('shows a refused permission or a failed read in a toast', async () => {
    userPicks({'a.js': 'a'});
    picker.keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'Permission denied'},
    ]);
    expect(await pickContents()).toEqual([]);
    expect(toast()).toBe('Nothing was imported. a.js: Permission denied');

    userPicks({'b.js': 'b'});
    fileSystem.read.mockRejectedValueOnce(new Error('I/O error'));
    expect(await pickContents()).toEqual([]);
    expect(toast()).toBe('Nothing was imported. b.js: I/O error');
    expect(leftBehind()).toEqual([]);
  });
});

describe('the share sheet', () => {
  test('gets a file in the cache under its own name, and may be dismissed', async () => {
    await exportText('50% #1: é.md', '# Café');
    expect(basename(lastSharedPath())).toBe('50% #1 é.md');
    expect(lastSharedPath()).toContain(fileSystem.RNFSCachesDirectoryPath);
    expect(readFileSync(lastSharedPath(), 'utf8')).toBe('# Café');
    expect(shareSheet.open.mock.lastCall[0].type).toBe('text/markdown');
    expect(toast()).toBeUndefined();
  });

  test('keeps a recent export for the app that is reading it, and clears old ones', async () => {
    await exportText('a.md', 'old');
    const old = lastSharedPath();
    await exportText('a.md', 'recent');
    const recent = lastSharedPath();
    const yesterday = Date.now() / 1000 - 86_400;
    utimesSync(dirname(old), yesterday, yesterday);
    await exportText('a.md', '');
    expect([old, recent, lastSharedPath()].map(existsSync)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('does not open for a file that could not be written', async () => {
    fileSystem.appendFile.mockRejectedValueOnce(
      new Error('No space left on device'),
    );
    await exportText('a.md', 'a');
    expect(toast()).toBe('Nothing was exported. No space left on device');
    expect(shareSheet.open).not.toHaveBeenCalled();
    expect(leftBehind()).toEqual(['outbox']);
  });
});

test('a project goes out and comes back in small pieces', async () => {
  const {files} = await connectTestRepository();
  const content = createHash('shake128', {outputLength: 2 * MB}).digest(
    'base64',
  );
  await exportZip(
    await createProject('Demo', 'blank', [{name: 'a.png', content}]),
  );
  userPicks({'Demo.zip': readFileSync(lastSharedPath())});
  const [copy] = await importProjects();
  const [file] = await files.list(copy.id);

  expect((await files.read(file.id)) === content).toBe(true);
  const written = fileSystem.appendFile.mock.calls.map(
    ([, data]) => data.length,
  );
  const read = fileSystem.read.mock.calls.map(([, length]) => length);
  expect(Math.max(...written, ...read)).toBeLessThan(MB / 2);
});

test('a double tap opens one share sheet', async () => {
  await Promise.all([exportText('a.md', 'a'), exportText('a.md', 'a')]);
  expect(shareSheet.open).toHaveBeenCalledTimes(1);
  expect(toast()).toBeUndefined();
});
