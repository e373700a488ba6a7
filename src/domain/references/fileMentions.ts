import {ENTRY_PAGE, type FileInfo} from '../project/files';
import {findReferences, resolveAddress, splice, type Reference} from '.';
import {addressLike, escapeTail} from './addresses';
import {scanTags} from './tags';

type Source = Pick<FileInfo, 'name' | 'type'>;

interface Mention extends Reference {
  /** A script's strings count from the page that runs it, not from the script. */
  fromPage?: boolean;
}

const PATH_STRING = /(["'`])([^"'`\\\n]+\.\w+)\1/g;
const MARKDOWN_LINK = /(\]\()([^\s()]+)/g;

const matchesOf = (pattern: RegExp, text: string, offset = 0) =>
  Array.from(
    text.matchAll(pattern),
    ({1: opener = '', 2: address = '', index}): Mention => {
      const from = offset + index + opener.length;
      return {from, to: from + address.length, address, kind: 'asset'};
    },
  );

/** The references of a file, and the strings in its scripts that may be paths. */
function mentionsIn({type}: Source, text: string): Mention[] {
  if (type === 'md') {
    return matchesOf(MARKDOWN_LINK, text);
  }
  const isMarkup = type === 'html' || type === 'php' || type === 'svg';
  const references = findReferences(isMarkup ? 'html' : type, text);
  const hasScripts = isMarkup && /<script/i.test(text);
  const inlineStrings = (hasScripts ? scanTags(text) : [])
    .filter(tag => tag.name === 'script')
    .flatMap(tag => matchesOf(PATH_STRING, tag.body?.text ?? '', tag.to));
  const strings =
    type === 'js'
      ? matchesOf(PATH_STRING, text).map(found => ({...found, fromPage: true}))
      : inlineStrings;
  const taken = new Set(references.map(({from}) => from));
  return [...references, ...strings.filter(({from}) => !taken.has(from))];
}

function targetOf(sourcePath: string, {address, fromPage}: Mention) {
  const target = resolveAddress(fromPage ? ENTRY_PAGE : sourcePath, address);
  return target.kind === 'file' ? target : undefined;
}

/** The paths that a file refers to, whether or not they exist. */
export const pathsMentioned = (source: Source, text: string) =>
  new Set(
    mentionsIn(source, text).flatMap(
      mention => targetOf(source.name, mention)?.path ?? [],
    ),
  );

/**
 * A file's text with its addresses mended after a move. `source` has the name
 * from before it; `pathsAfter` gives every file's new path by its old one.
 */
export function withMovedAddresses(
  source: Source,
  text: string,
  pathsAfter: ReadonlyMap<string, string>,
): string {
  const newName = pathsAfter.get(source.name) ?? source.name;
  const changes = mentionsIn(source, text).flatMap(mention => {
    const target = targetOf(source.name, mention);
    const path = target && pathsAfter.get(target.path);
    if (!target || !path || targetOf(newName, mention)?.path === path) {
      return [];
    }
    const {from, to, address, kind, fromPage} = mention;
    const base = fromPage ? ENTRY_PAGE : newName;
    const tail = escapeTail(target.query + target.hash);
    const escapedTail = tail.replace(/&/g, '&amp;');
    const insert =
      addressLike(address, base, path, kind === 'import') +
      (text.endsWith(escapedTail, to) ? escapedTail : tail);
    return {from, to, insert};
  });
  return splice(text, changes);
}
