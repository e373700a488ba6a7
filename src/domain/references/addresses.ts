import {ENTRY_PAGE} from '../project/files';

export type Target =
  /** `query` and `hash` keep their `?` and `#`, or are empty. */
  | {kind: 'file'; path: string; query: string; hash: string}
  | {kind: 'https'; url: string}
  /** Any other scheme, such as http, file or mailto. */
  | {kind: 'blocked'; url: string}
  | {kind: 'anchor'; hash: string}
  /** Empty, or an address that needs no loading, such as `data:`. */
  | {kind: 'inline'};

const INLINE = /^\s*(?:$|(?:data|blob|about|javascript):)/i;
const SCHEME = /^[a-z][a-z\d+.-]*:/i;
const PARTS = /^([^?#]*)(\?[^#]*)?(#[^]*)?$/;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** The result needs no further escaping in HTML, CSS or a JavaScript string. */
export const percentEncode = (text: string) =>
  encodeURIComponent(
    text.replace(SURROGATES, units => (units.length === 2 ? units : '\ufffd')),
  ).replace(/['()]/g, mark => `%${mark.charCodeAt(0).toString(16)}`);

/** A percent sign that starts no valid escape stands for itself. */
export const percentDecode = (text: string) =>
  text.replace(/(?:%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });

const foldersOf = (path: string) => path.split('/').slice(0, -1);

function resolvePath(fromPath: string, written: string): string {
  const steps = written.split(/[/\\]/).map(percentDecode);
  const segments = steps[0] === '' ? [] : foldersOf(fromPath);
  for (const step of steps) {
    if (step === '..') {
      segments.pop();
    } else if (step !== '.' && step !== '') {
      segments.push(step);
    }
  }
  const namesFolder = /^\.{0,2}$/.test(steps[steps.length - 1] ?? '');
  return (namesFolder ? [...segments, ENTRY_PAGE] : segments).join('/');
}

/** Where an address in the file at `fromPath` leads, as on a web server. */
export function resolveAddress(fromPath: string, address: string): Target {
  if (INLINE.test(address)) {
    return {kind: 'inline'};
  }
  const url = address.replace(/^[\0- ]+|[\t\n\r]/g, '').trimEnd();
  if (/^[/\\]{2}/.test(url)) {
    return {kind: 'https', url: `https://${url.slice(2)}`};
  }
  if (SCHEME.test(url)) {
    return {kind: /^https:/i.test(url) ? 'https' : 'blocked', url};
  }
  const [, written = '', query = '', hash = ''] = PARTS.exec(url) ?? [];
  if (!written && !query) {
    return {kind: 'anchor', hash};
  }
  const path = written ? resolvePath(fromPath, written) : fromPath;
  return {kind: 'file', path, query, hash};
}

/** Escapes only what would end or split an address, so that names stay readable. */
const escapeSegment = (name: string) =>
  name.replace(/[\s"'`()<>#?%&,:\\]/g, percentEncode);

/** The same for a query or hash, which keeps its own punctuation. */
export const escapeTail = (tail: string) =>
  tail.replace(/[\s"'()<>\\]/g, percentEncode);

/** The address by which one file refers to another. An import needs `./` too. */
export function relativeAddress(fromPath: string, toPath: string): string {
  const from = foldersOf(fromPath);
  const to = foldersOf(toPath);
  let shared = 0;
  while (shared < from.length && from[shared] === to[shared]) {
    shared++;
  }
  const down = toPath.split('/').slice(shared).map(escapeSegment);
  return '../'.repeat(from.length - shared) + down.join('/');
}

/** An address in the style of `model`: from the root, with `./`, or bare. */
export function addressLike(
  model: string,
  fromPath: string,
  toPath: string,
  isImport = false,
): string {
  if (model.startsWith('/')) {
    return `/${relativeAddress('', toPath)}`;
  }
  const relative = relativeAddress(fromPath, toPath);
  const needsDot = isImport || model.startsWith('./');
  return needsDot && !relative.startsWith('../') ? `./${relative}` : relative;
}

/** Anything else that a script imports is a bare name, for an import map. */
export const isImportAddress = (specifier: string) =>
  /^\.{0,2}\//.test(specifier) || SCHEME.test(specifier);

/** An embedded module has no folder, so it is imported by this bare name. */
export const moduleName = (path: string) =>
  `@project/${relativeAddress('', path)}`;
