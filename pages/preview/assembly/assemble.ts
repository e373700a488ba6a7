import type {Memo} from '../../../src/domain/preview/Memo';
import {fileTypeOf, isTextType} from '../../../src/domain/project/fileTypes';
import {buildImportMap} from '../../../src/domain/references/importMap';
import {splice} from '../../../src/domain/references/splice';
import {scanTags} from '../../../src/domain/references/tags';
import type {ConsoleEntry} from '../../../src/protocol/previewReports';
import {PARSER_BREAK} from '../shared/injected';
import type {PageLoad, PageStart} from '../shared/messages';
import {PageParts, type PageFiles} from './PageParts';
import {TagChanges} from './TagChanges';

export interface Assembly {
  path: string;
  content: Omit<PageLoad, keyof PageStart>;
  /** By the names that stand for them in the markup. */
  pictures: Map<string, Blob>;
  /** Each style sheet's URL or text. */
  sheets: string[];
  /** The markup without those. */
  skeleton: string;
  /** Stands for the page's scripts; empty if it has none. */
  fingerprint: string;
  scriptsReadStyles: boolean;
  needsParser: boolean;
  notes: ConsoleEntry[];
}

/** Gets ready what scripts ask for in ways that cannot wait for the app. */
async function preload({embedder, scripts}: PageParts, files: PageFiles) {
  const preloaded = new Map<string, string>();
  const paths = scripts.needs.size > 0 ? files.paths() : [];
  for (const path of paths.filter(each => !files.isBundled(each))) {
    const type = fileTypeOf(path) ?? 'text';
    if (type === 'js' && scripts.needs.has('modules')) {
      await embedder.moduleUrl(path);
    }
    if (
      (isTextType(type) && scripts.needs.has('data')) ||
      (type === 'font' && scripts.needs.has('fonts'))
    ) {
      preloaded.set(path, await embedder.fileUrl(path, 'asset', ''));
    }
  }
  return preloaded;
}

/** Makes one page, with its files embedded and its scripts guarded. */
export async function assemble(
  path: string,
  files: PageFiles,
  memo: Memo,
  rewrite = (html: string) => html,
): Promise<Assembly> {
  const text = rewrite(await files.read(path));
  const tags = memo.remember('tags', text, () => scanTags(text));
  const parts = new PageParts(path, files, memo);
  const tagChanges = new TagChanges({path, text}, parts);
  const changes = await tagChanges.ofAll(tags);

  // Imported modules have needs of their own.
  await parts.embedder.imports();
  const preloaded = await preload(parts, files);
  const importMap = await buildImportMap(parts.embedder, tags);
  const {fingerprint} = parts.scripts;
  const first = tags.find(
    tag => tag.name === 'script' && !tag.dormant && !tag.inSvg,
  );
  if (first && fingerprint) {
    changes.push({from: first.from, to: first.from, insert: PARSER_BREAK});
  }
  return {
    path,
    content: {
      html: splice(text, changes),
      scripted: fingerprint !== '',
      importMap,
      handledEvents: [...tagChanges.handledEvents],
      preloaded,
    },
    pictures: parts.pictures,
    sheets: changes.filter(({sheet}) => sheet).map(({insert}) => insert),
    skeleton: splice(
      text,
      changes.map(change => (change.sheet ? {...change, insert: ''} : change)),
    ),
    fingerprint,
    scriptsReadStyles: parts.scripts.readStyles,
    needsParser: parts.scripts.needs.has('parser'),
    notes: [...parts.notes.values()],
  };
}
