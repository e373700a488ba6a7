import * as v from 'valibot';
import {resolveAddress} from './addresses';
import type {Embedder} from './Embedder';
import {attributeOf, type Tag} from './tags';

const WrittenMap = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({imports: v.optional(v.record(v.string(), v.string()), {})}),
);

export const findImportMap = (tags: Tag[]) =>
  tags.find(
    tag => tag.name === 'script' && attributeOf(tag, 'type') === 'importmap',
  );

/**
 * The page's own import map joined with its embedded modules, as JSON; empty if
 * it has no such modules. Call it once the rest of the page is embedded.
 */
export async function buildImportMap(embedder: Embedder, tags: Tag[]) {
  const written = v.safeParse(WrittenMap, findImportMap(tags)?.body?.text);
  const own = written.success ? written.output : {imports: {}};
  const imports: Record<string, string> = {...own.imports};
  for (const [name, address] of Object.entries(imports)) {
    const target = resolveAddress(embedder.page, address);
    if (target.kind === 'file' && embedder.files.has(target.path)) {
      imports[name] = await embedder.moduleUrl(target.path);
    }
  }
  const embedded = await embedder.imports();
  return Object.keys(embedded).length > 0
    ? JSON.stringify({...own, imports: {...imports, ...embedded}})
    : '';
}
