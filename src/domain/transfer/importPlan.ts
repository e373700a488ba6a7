import {LIMITS} from '../limits';
import {nameKey} from '../names';
import {
  filePathProblem,
  foldersAbove,
  joinPath,
  pathProblem,
} from '../project/fileNames';
import {ENTRY_PAGE} from '../project/files';
import {limitProblem} from '../project/treeProblems';
import {inPieces, type Slices} from '../slices';
import {checkFileSize, refuseFor} from './refusals';
import type {ZipEntry} from './zip/directory';
import {entryProblem} from './zip/read';

/** Something that the user should know about one file. */
export interface Remark {
  name: string;
  reason: string;
}

interface Placed {
  path: string;
  size: number;
  isFolder: boolean;
  isJunk: boolean;
  /** The node_modules folder that it is in. */
  packages?: string;
  /** Why a project cannot hold it, or null. */
  unfitness: string | null;
  entry: ZipEntry;
}

export interface ImportPlan {
  files: Placed[];
  emptyFolders: string[];
  leftOut: Remark[];
  junkCount: number;
}

const JUNK =
  /(^|\/)(__MACOSX|\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini|Icon\r|\.git|\.svn|\.hg|\.idea|\.vscode)(\/|$)/i;
const PACKAGES = /^(.*?\/)??node_modules(?=\/|$)/;
const LONGEST_PATH = 1024;
const ENTRIES_AT_ONCE = 100;

/** The one folder that holds all of these paths, if there is one. */
export function loneTopFolder(files: string[], folders: string[]) {
  const paths = [...files, ...folders.map(folder => `${folder}/`)];
  const top = paths[0]?.split('/')[0];
  return paths.every(path => path.startsWith(`${top}/`)) ? top : undefined;
}

function unfitnessOf(entry: ZipEntry, path: string, isFolder: boolean) {
  if (entry.isLink) {
    return 'A project cannot hold symbolic links.';
  }
  if (path.length > LONGEST_PATH) {
    return 'The path is too long.';
  }
  return isFolder ? pathProblem(path) : filePathProblem(path);
}

function place(entry: ZipEntry): Placed {
  const name = entry.name.normalize().replace(/\\/g, '/');
  const segments = name.split('/').filter(part => part !== '' && part !== '.');
  if (segments.includes('..') || /^([a-z]:)?\/./i.test(name)) {
    throw new Error(`The path ${name} leads outside the project.`);
  }
  const path = segments.join('/');
  const isFolder = name.endsWith('/');
  return {
    path,
    size: entry.size,
    isFolder,
    isJunk: JUNK.test(path),
    packages: PACKAGES.exec(path)?.[0],
    unfitness: unfitnessOf(entry, path, isFolder),
    entry,
  };
}

const isFit = ({unfitness}: Placed) => unfitness === null;
const filesOf = (items: Placed[]) => items.filter(item => !item.isFolder);
const foldersOf = (items: Placed[]) => items.filter(item => item.isFolder);
const pathsOf = (items: Placed[]) => items.map(({path}) => path);

/** Pages may link into node_modules, so it stays for as long as it fits. */
function withoutBulkyPackages(items: Placed[], leftOut: Remark[]) {
  if (limitProblem(filesOf(items).filter(isFit)) === null) {
    return items;
  }
  for (const name of new Set(items.flatMap(({packages}) => packages ?? []))) {
    leftOut.push({name, reason: 'These packages are too large for a project.'});
  }
  return items.filter(({packages}) => packages === undefined);
}

/** Letter case tells no names apart: folders merge, and the first file wins. */
function withoutClashes(items: Placed[], leftOut: Remark[]) {
  const taken = new Map<string, {path: string; isFolder: boolean}>();
  return items.flatMap(item => {
    const segments = item.path.split('/');
    let path = '';
    for (const [index, segment] of segments.entries()) {
      path = joinPath(path, segment);
      const isFolder = item.isFolder || index < segments.length - 1;
      const other = taken.get(nameKey(path));
      if (other && !(other.isFolder && isFolder)) {
        const reason = `The name is taken by ${other.path}. Capitals do not tell names apart.`;
        leftOut.push({name: item.path, reason});
        return [];
      }
      path = other?.path ?? path;
      taken.set(nameKey(path), {path, isFolder});
    }
    return {...item, path};
  });
}

/** Windows finds Index.HTML as index.html, and so must the preview. */
function entryPageFirst(files: Placed[]): Placed[] {
  const page = files.find(({path}) => nameKey(path) === ENTRY_PAGE);
  const others = files.filter(file => file !== page);
  return page ? [{...page, path: ENTRY_PAGE}, ...others] : others;
}

/** Decides from a zip's directory alone what it becomes, or refuses it. */
export async function planImport(
  entries: ZipEntry[],
  slices: Slices,
): Promise<ImportPlan> {
  const all: Placed[] = [];
  await inPieces(entries.length, ENTRIES_AT_ONCE, slices, (start, end) =>
    all.push(...entries.slice(start, end).map(place)),
  );
  const wanted = all.filter(({path, isJunk}) => path !== '' && !isJunk);
  const leftOut: Remark[] = [];
  const fit = withoutBulkyPackages(wanted, leftOut).filter(item => {
    if (item.unfitness !== null) {
      leftOut.push({name: item.path, reason: item.unfitness});
    }
    return isFit(item);
  });
  for (const {path, size, entry} of filesOf(fit)) {
    refuseFor(entryProblem(entry));
    checkFileSize(size, LIMITS.importedFileBytes, path);
  }
  refuseFor(limitProblem(filesOf(fit)));

  const distinct = withoutClashes(fit, leftOut);
  await slices.breathe();
  const top = loneTopFolder(
    pathsOf(filesOf(distinct)),
    pathsOf(foldersOf(distinct)),
  );
  const belowTop = (path: string) =>
    top !== undefined && path.startsWith(`${top}/`)
      ? path.slice(top.length + 1)
      : path;
  const kept = distinct
    .filter(({path}) => path !== top)
    .map(item => ({...item, path: belowTop(item.path)}));
  const filled = new Set(pathsOf(kept).flatMap(foldersAbove));
  return {
    files: entryPageFirst(filesOf(kept)),
    emptyFolders: pathsOf(foldersOf(kept)).filter(path => !filled.has(path)),
    leftOut: leftOut.map(({name, reason}) => ({name: belowTop(name), reason})),
    junkCount: filesOf(all).length - filesOf(wanted).length,
  };
}
