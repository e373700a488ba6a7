import {toBase64} from '@exodus/bytes/base64.js';
import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
  moveFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import {newId} from '../domain/ids';
import type {OutgoingFile} from '../domain/transfer/bytes';

const OUTBOX = `${CachesDirectoryPath}/outbox`;

/** The receiving app may go on reading a file after the share sheet has closed. */
const KEEP_MS = 60 * 60 * 1000;

async function clearOldExports() {
  const old = (await readDir(OUTBOX)).filter(
    ({mtime}) => Date.now() - (mtime?.getTime() ?? 0) > KEEP_MS,
  );
  await Promise.allSettled(old.map(({path}) => unlink(path)));
}

/** Writes the file, then opens the share sheet. Android cannot tell the outcome. */
export async function shareFile({name, mediaType, write}: OutgoingFile) {
  const folder = `${OUTBOX}/${newId()}`;
  await mkdir(folder);
  try {
    await clearOldExports();
    // Named last, since writing takes # and % in a path as parts of an address.
    const unfinished = `${folder}/unfinished`;
    await writeFile(unfinished, '', 'base64');
    await write(bytes => appendFile(unfinished, toBase64(bytes), 'base64'));
    await moveFile(unfinished, `${folder}/${name}`);
    await Share.open({
      url: `file://${encodeURI(folder)}/${encodeURIComponent(name)}`,
      type: mediaType,
      failOnCancel: false,
    });
  } catch (error) {
    await Promise.allSettled([unlink(folder)]);
    throw error;
  }
}
