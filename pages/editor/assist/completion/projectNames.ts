import type {EditorState} from '@codemirror/state';
import {fileTypeOf, type FileType} from '../../../../src/domain/fileTypes';
import type {SiteFile} from '../../../../src/domain/site';
import {assistedFile, type Services} from '../services';
import type {FileNames} from './suggestion';

const MOST_FILES = 60;

const holdsNames = (type?: FileType) => type === 'html' || type === 'css';

/** Reads the names in the open text and in the project's pages and style sheets. */
export function projectNames({app, checks}: Services) {
  let known = new Map<string, Promise<FileNames>>();

  const namesIn = (type: FileType | undefined, text: string) =>
    checks.run('styleNames', {type: type === 'css' ? 'css' : 'html', text});

  const read = async ({path, bundled}: SiteFile): Promise<FileNames> => ({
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
    known = new Map(
      others.map(file => {
        const key = `${file.path}\n${file.stamp}`;
        return [key, known.get(key) ?? read(file)];
      }),
    );
    const own = holdsNames(type) ? [namesIn(type, state.doc.toString())] : [];
    // A file that was deleted meanwhile simply offers no names.
    const outcomes = await Promise.allSettled([...own, ...known.values()]);
    return outcomes.flatMap(outcome =>
      outcome.status === 'fulfilled' ? [outcome.value] : [],
    );
  };
}
