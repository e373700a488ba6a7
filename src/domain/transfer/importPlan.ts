import {
  filePathProblem,
  foldersAbove,
  joinPath,
  pathProblem,
} from '../fileNames';
import {ENTRY_PAGE} from '../files';
import {limitProblem} from '../projectTree';
import {LIMITS} from '../limits';
import {nameKey} from '../names';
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

/** The one folder that holds all of these paths, if there is one. */
export function loneTopFolder(files: string[], folders: string[]) {
  const paths = [...files, ...folders.map(folder => `${folder}/`)];
  const top = paths[0]?.split('/')[0];
  return paths.every(path => path.startsWith(`${top}/`)) ? top : undefined;
}

function place(entry: ZipEntry): Placed {
  const name = entry.name.normalize().replace(/\\/g, '/');
  const segments = name.split('/').filter(part => part !== '' && part !== '.');
  if (segments.includes('..') || /^([a-z]:)?\/./i.test(name)) {
    throw new Error(`The path ${name} leads outside the project.`);
  }
  const path = segments.join('/');
  return {path, size: entry.size, isFolder: name.endsWith('/'), entry};
}

const filesOf = (items: Placed[]) => items.filter(item => !item.isFolder);
const foldersOf = (items: Placed[]) => items.filter(item => item.isFolder);
const pathsOf = (items: Placed[]) => items.map(({path}) => path);

function unfitness({path, isFolder, entry}: Placed): string | null {
  if (entry.isLink) {
    return 'A project cannot hold symbolic links.';
  }
  if (path.length > LONGEST_PATH) {
    return 'The path is too long.';
  }
  return isFolder ? pathProblem(path) : filePathProblem(path);
}

/** Pages may link into node_modules, so it stays for as long as it fits. */
function withoutBulkyPackages(items: Placed[], leftOut: Remark[]) {
  const fit = filesOf(items).filter(item => unfitness(item) === null);
  if (limitProblem(fit) === null) {
    return items;
  }
  const folders = items.flatMap(({path}) => PACKAGES.exec(path)?.[0] ?? []);
  for (const name of new Set(folders)) {
    leftOut.push({name, reason: 'These packages are too large for a project.'});
  }
  return items.filter(({path}) => !PACKAGES.test(path));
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

/** Decides from a zip's directory alone what it becomes, or refuses it. */
export function planImport(entries: ZipEntry[]): ImportPlan {
  const all = entries.map(place).filter(({path}) => path !== '');
  const wanted = all.filter(({path}) => !JUNK.test(path));
  const leftOut: Remark[] = [];
  const fit = withoutBulkyPackages(wanted, leftOut).filter(item => {
    const reason = unfitness(item);
    if (reason !== null) {
      leftOut.push({name: item.path, reason});
    }
    return reason === null;
  });
  for (const {path, size, entry} of filesOf(fit)) {
    refuseFor(entryProblem(entry));
    checkFileSize(size, LIMITS.importedFileBytes, path);
  }
  refuseFor(limitProblem(filesOf(fit)));

  const distinct = withoutClashes(fit, leftOut);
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
  const files = filesOf(kept);
  return {
    files: [
      ...files.filter(({path}) => path === ENTRY_PAGE),
      ...files.filter(({path}) => path !== ENTRY_PAGE),
    ],
    emptyFolders: pathsOf(foldersOf(kept)).filter(path => !filled.has(path)),
    leftOut: leftOut.map(({name, reason}) => ({name: belowTop(name), reason})),
    junkCount: filesOf(all).length - filesOf(wanted).length,
  };
}
