import type {EditorState} from '@codemirror/state';
import {
  fileTypeOf,
  type FileType,
} from '../../../../src/domain/project/fileTypes';
import type {SiteFile} from '../../../../src/domain/site';
import {assistedFile, type Services} from '../services';
import type {FileNames} from './suggestion';

const MOST_FILES = 60;

const holdsNames = (type?: FileType) => type === 'html' || type === 'css';

type ReadNames = FileNames & {linksBootstrap: boolean};

const keyOf = ({path, stamp}: SiteFile) => `${path}\n${stamp}`;

const BOOTSTRAP_SHEET = /bootstrap[\w.]*\.css/;

/** A file that was deleted meanwhile simply offers no names. */
const thoseRead = async (reads: Promise<ReadNames>[]) =>
  (await Promise.allSettled(reads)).flatMap(outcome =>
    outcome.status === 'fulfilled' ? [outcome.value] : [],
  );

/** Reads the names in the open text and in the project's pages and style sheets. */
export function projectNames({app, checks}: Services) {
  const known = new Map<string, Promise<ReadNames>>();

  const namesIn = async (type: FileType | undefined, text: string) => ({
    ...(await checks.run('styleNames', {
      type: type === 'css' ? 'css' : 'html',
      text,
    })),
    linksBootstrap: BOOTSTRAP_SHEET.test(text),
  });

  const read = async ({path, bundled}: SiteFile): Promise<ReadNames> => ({
    ...(await namesIn(fileTypeOf(path), await app.ask('text', path))),
    bundled,
  });

  return async (state: EditorState): Promise<FileNames[]> => {
    const {name, type} = state.facet(assistedFile);
    const isStyleSheet = ({path}: SiteFile) =>
      Number(fileTypeOf(path) === 'css');
    const others = ((await app.ask('files')) ?? [])
      .filter(({path}) => path !== name && holdsNames(fileTypeOf(path)))
      .sort((a, b) => isStyleSheet(b) - isStyleSheet(a))
      .slice(0, MOST_FILES);
    const current = new Set(others.map(keyOf));
    known.forEach((_names, key) => current.has(key) || known.delete(key));
    const readOthers = (bundled: boolean) =>
      others
        .filter(file => Boolean(file.bundled) === bundled)
        .map(file => {
          const names = known.get(keyOf(file)) ?? read(file);
          known.set(keyOf(file), names);
          return names;
        });

    const open = holdsNames(type) ? [namesIn(type, state.doc.toString())] : [];
    const own = await thoseRead([...open, ...readOthers(false)]);
    // Bootstrap's classes do nothing in a project that does not link it.
    return own.some(({linksBootstrap}) => linksBootstrap)
      ? [...own, ...(await thoseRead(readOthers(true)))]
      : own;
  };
}
