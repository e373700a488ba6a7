import {describeError} from '../../../src/domain/text/wording';
import type {FileRequest} from '../shared/messages';
import {requests, tellHost} from './host';
import {log} from './log';
import {withPictures} from './pictures';
import {callerPlace} from './places';

type Kind = FileRequest['kind'];

/** A file's URL, or null if it cannot be had. */
export type FileUrl = string | null;

const urls = new Map<string, FileUrl | Promise<FileUrl>>();

/** URLs by path, for what cannot wait for a file. */
export const preloaded = new Map<string, string>();

export function keepPreloaded(files: Map<string, string>) {
  files.forEach((url, path) => {
    preloaded.set(path, url);
    urls.set(`asset ${path}`, url);
  });
}

async function askHost(path: string, kind: Kind): Promise<FileUrl> {
  const findPlace = callerPlace();
  const url = await requests
    .ask(id => tellHost({type: 'file', id, path, kind}))
    .catch(error =>
      log({level: 'error', text: describeError(error)}, findPlace),
    );
  const found = typeof url === 'string' ? withPictures(url) : null;
  urls.set(`${kind} ${path}`, found);
  return found;
}

/** A promise the first time that a file is wanted, and its URL from then on. */
export function fileUrl(path: string, kind: Kind): FileUrl | Promise<FileUrl> {
  const key = `${kind} ${path}`;
  if (!urls.has(key)) {
    urls.set(key, askHost(path, kind));
  }
  return urls.get(key) ?? null;
}
