import {byteLength} from '../limits';
import {extensionOf, fileTypeOf} from './fileTypes';

// What file systems allow, so that an exported project unpacks anywhere.
const LONGEST_SEGMENT_BYTES = 255;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;

/** Empty for something at the project's root. */
export const folderOf = (path: string) =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const baseNameOf = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1);

export const joinPath = (folder: string, name: string) =>
  folder === '' ? name : `${folder}/${name}`;

export const withoutExtension = (path: string) => path.replace(/\.[^./]+$/, '');

/** True for the folder itself, too. */
export const isWithin = (path: string, folder: string) =>
  path === folder || path.startsWith(`${folder}/`);

/** `a/b/c.css` is in `a` and `a/b`. */
export function foldersAbove(path: string): string[] {
  const folder = folderOf(path);
  return folder === '' ? [] : [...foldersAbove(folder), folder];
}

/** A path as typed, without the spaces and full stop that keyboards add. */
export const tidyPath = (typed: string) =>
  typed
    .normalize()
    .split('/')
    .map(segment => segment.trim().replace(/([^.])\.$/, '$1'))
    .join('/');

/** A typed extension stands; otherwise this one is appended. */
export function withExtension(path: string, extension: string): string {
  const isNamed = /[^.]/.test(baseNameOf(path));
  return isNamed && extensionOf(path) === '' ? `${path}.${extension}` : path;
}

/** Why no file or folder can have this path, or null. */
export function pathProblem(path: string): string | null {
  const segments = path.split('/');
  if (path === '') {
    return 'Enter a name.';
  }
  if (CONTROL_CHARACTER.test(path)) {
    return 'A name cannot hold control characters.';
  }
  if (path.includes('\\')) {
    return 'Use / between folders, not \\.';
  }
  if (segments.includes('')) {
    return 'Put a name before and after each /.';
  }
  if (segments.some(segment => /^\.+$/.test(segment))) {
    return 'A file or folder cannot be called “.” or “..”.';
  }
  return segments.some(segment => byteLength(segment) > LONGEST_SEGMENT_BYTES)
    ? `A name can be at most ${LONGEST_SEGMENT_BYTES} bytes long.`
    : null;
}

/** Why no file can have this path, or null. */
export function filePathProblem(path: string): string | null {
  const problem = pathProblem(path);
  if (problem !== null) {
    return problem;
  }
  const extension = extensionOf(path);
  if (!fileTypeOf(path)) {
    return extension === ''
      ? 'The name needs an ending, such as .html.'
      : `A project cannot hold .${extension} files.`;
  }
  return withoutExtension(baseNameOf(path)) === ''
    ? `Put a name before .${extension}.`
    : null;
}

/** `a.png`, else `a-2.png`: a space would need escaping in an address. */
export function firstFreeName(
  path: string,
  isTaken: (name: string) => boolean,
) {
  const stem = withoutExtension(path);
  let name = path;
  for (let number = 2; isTaken(name); number++) {
    name = `${stem}-${number}${path.slice(stem.length)}`;
  }
  return name;
}
