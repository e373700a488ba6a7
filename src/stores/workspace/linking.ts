import type {FileInfo} from '../../domain/project/files';
import {openingFile} from '../../domain/project/fileTabs';
import type {FileType} from '../../domain/project/fileTypes';
import {relativeAddress} from '../../domain/references/addresses';
import type {Slices} from '../../domain/slices';
import type {OpenProject} from './OpenProject';
import {readLatest} from './projectSite';

const REFERRING_TYPES: FileType[] = ['html', 'php', 'css', 'js', 'svg', 'md'];

export const canRefer = ({type}: FileInfo) => REFERRING_TYPES.includes(type);

type Mentions = Map<string, {stamp?: string; paths: Set<string>}>;

/** So that switching tabs parses only the files that have changed since. */
const knownMentions = new WeakMap<OpenProject, Mentions>();

async function mentionsOf(project: OpenProject, source: FileInfo) {
  const known: Mentions = knownMentions.get(project) ?? new Map();
  knownMentions.set(project, known);
  const stamp = project.site.stampOf(source.id);
  const cached = known.get(source.name);
  if (cached && cached.stamp === stamp) {
    return cached.paths;
  }
  const {pathsMentioned} = await import('../../domain/references/fileMentions');
  const paths = pathsMentioned(source, await readLatest(source));
  known.set(source.name, {stamp, paths});
  return paths;
}

/** The page to link a style sheet or script from, if nothing refers to it yet. */
export async function pageToLink(
  project: OpenProject,
  file: FileInfo,
  slices: Slices,
): Promise<FileInfo | null> {
  const {files} = project.tree.getState();
  const page = openingFile(files);
  if (page?.type !== 'html' || (file.type !== 'css' && file.type !== 'js')) {
    return null;
  }
  const users = ['html', 'php', file.type].flatMap(type =>
    files.filter(other => other.type === type && other.id !== file.id),
  );
  for (const source of [page, ...users]) {
    if ((await mentionsOf(project, source)).has(file.name)) {
      return null;
    }
    await slices.breathe();
  }
  return page;
}

export async function linkFile(
  project: OpenProject,
  file: FileInfo,
  page: FileInfo,
) {
  const {withLinkTo} = await import('../../domain/languages/pageTags');
  const linked = {type: file.type, text: await readLatest(file)};
  const address = relativeAddress(page.name, file.name);
  await project.rewrite(page, html => withLinkTo(html, address, linked));
}

/** Gives an empty page its outline, styled as the site's first page is. */
export async function startPage(project: OpenProject, page: FileInfo) {
  const {starterPage} = await import('../../domain/project/starterPage');
  const first = openingFile(project.tree.getState().files) ?? page;
  const model = {path: first.name, text: await readLatest(first)};
  await project.rewrite(page, text => text || starterPage(page.name, model));
}
