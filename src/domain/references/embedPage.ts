import {fileTypeOf} from '../project/fileTypes';
import {resolveAddress} from './addresses';
import {Embedder, type FileSource} from './Embedder';
import {buildImportMap, findImportMap} from './importMap';
import {referencesInTag} from './inHtml';
import type {Reference} from './reference';
import {splice, type Splice} from './splice';
import {attributeOf, scanTags, scriptKindOf, type Tag} from './tags';

/** Any other attribute, such as `defer` or `media`, needs the tag to stay. */
const PLAIN_ATTRIBUTES = ['src', 'href', 'rel', 'type'];
const ENDS_ELEMENT = /<\/(?:script|style)|<!--/i;

/** Writes a style sheet or script out readably, where that acts the same. */
async function writeOut(
  embedder: Embedder,
  tag: Tag,
  {address}: Reference,
): Promise<Splice | undefined> {
  const target = resolveAddress(embedder.page, address);
  const isSheet = attributeOf(tag, 'rel') === 'stylesheet';
  const isScript = scriptKindOf(tag) === 'classic' && tag.attributes.has('src');
  if (
    !(isSheet || isScript) ||
    target.kind !== 'file' ||
    !embedder.files.has(target.path) ||
    fileTypeOf(target.path) !== (isSheet ? 'css' : 'js') ||
    [...tag.attributes.keys()].some(name => !PLAIN_ATTRIBUTES.includes(name))
  ) {
    return undefined;
  }
  const text = await embedder.content(target.path);
  const element = isSheet ? 'style' : 'script';
  const insert = `<${element}>\n${text}\n</${element}>`;
  return ENDS_ELEMENT.test(text)
    ? undefined
    : {from: tag.from, to: tag.body?.end ?? tag.to, insert};
}

function placeImportMap(tags: Tag[], json: string): Splice[] {
  const own = findImportMap(tags);
  const first = own ?? tags.find(tag => tag.name === 'script' && !tag.dormant);
  if (!json || !first) {
    return [];
  }
  const insert = `<script type="importmap">${json.replace(/</g, '\\u003c')}</script>`;
  return [{from: first.from, to: own?.body?.end ?? first.from, insert}];
}

export interface EmbeddedPage {
  html: string;
  /** The paths that it holds, its own included. */
  used: string[];
  /** Paths that it refers to, but that the project lacks. */
  missing: string[];
}

/** One self-contained HTML file: the page, and the files that it refers to. */
export async function embedPage(
  page: string,
  files: FileSource,
): Promise<EmbeddedPage> {
  const used = new Set<string>();
  const missing = new Set<string>();
  const read = (path: string) => {
    used.add(path);
    return files.read(path);
  };
  const embedder = new Embedder(
    page,
    {has: path => files.has(path), read},
    {
      onLeftOut(target) {
        if (target.kind === 'file' && !files.has(target.path)) {
          missing.add(target.path);
        }
      },
    },
  );

  const text = await read(page);
  const tags = scanTags(text);
  const changes: Splice[][] = [];
  for (const tag of tags) {
    const references = referencesInTag(text, tag);
    if (references[0]) {
      const whole = await writeOut(embedder, tag, references[0]);
      changes.push(
        whole
          ? [whole]
          : await embedder.changes({path: page, text}, references),
      );
    }
  }
  changes.push(placeImportMap(tags, await buildImportMap(embedder, tags)));
  return {
    html: splice(text, changes.flat()),
    used: [...used],
    missing: [...missing],
  };
}
