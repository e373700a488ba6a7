import {newId} from '../../ids';
import {fileTypeOf, isBinaryFile} from '../../project/fileTypes';
import {embedPage, type FileSource} from '../../references';
import type {Site} from '../../site';
import type {Slices} from '../../slices';
import {ScriptEmbedder} from './ScriptEmbedder';

export interface SinglePage {
  /** The page's text, with the base64 of `binaries[n]` due after `texts[n]`. */
  texts: string[];
  binaries: string[];
  usesBundled: boolean;
  missing: string[];
}

/**
 * Embeds all that a page uses. Pictures and media are left as gaps, to be
 * filled as the file is written, so that they are never in memory together.
 */
export async function planSinglePage(
  site: Site,
  page: string,
  slices: Slices,
): Promise<SinglePage> {
  const listed = new Map(site.files().map(file => [file.path, file]));
  const isOwn = (path: string) => !listed.get(path)?.bundled;
  // Letters and digits only, so that it survives each layer of escaping.
  const mark = `x${newId().replace(/-/g, '')}x`;
  const marked: string[] = [];
  const files: FileSource = {
    has: path => listed.has(path),
    async read(path) {
      await slices.breathe();
      return isBinaryFile(path)
        ? mark + (marked.push(path) - 1) + mark
        : site.read(path);
    },
  };

  const scripts = new ScriptEmbedder(
    page,
    files,
    [...listed.keys()].filter(isOwn),
  );
  const {html, used, missing} = await embedPage(page, {
    has: files.has,
    async read(path) {
      const text = await files.read(path);
      if (path === page) {
        return scripts.inPage(text);
      }
      const isScript = fileTypeOf(path) === 'js' && isOwn(path);
      return isScript ? scripts.inScript(path, text) : text;
    },
  });

  const pieces = html.split(mark);
  return {
    texts: pieces.filter((_, index) => index % 2 === 0),
    binaries: pieces
      .filter((_, index) => index % 2 === 1)
      .flatMap(number => marked[Number(number)] ?? []),
    usesBundled: !used.every(isOwn),
    missing,
  };
}
