import {fromBase64} from '@exodus/bytes/base64.js';
import {mediaTypeOf} from '../../../src/domain/project/fileTypes';
import type {Source} from '../../../src/domain/references/Embedder';
import type {SiteFile} from '../../../src/domain/site';
import type {FileChanges} from '../../../src/protocol/preview';
import type {PageFiles, Picture} from '../assembly/PageParts';
import {newPictureName} from '../shared/labels';

/** The site's files. Each is fetched from the app when first used, and kept. */
export class SiteFiles implements PageFiles {
  private readonly files = new Map<
    string,
    SiteFile & {held?: Promise<string>; picture?: Picture & {of: string}}
  >();
  /** Moves on with each change. */
  version = 0;

  constructor(private readonly fetchFile: (path: string) => Promise<string>) {}

  change({changed, removed}: FileChanges) {
    this.version += changed.length + removed.length;
    removed.forEach(path => this.files.delete(path));
    for (const {content, ...file} of changed) {
      const held = content === undefined ? undefined : Promise.resolve(content);
      this.files.set(file.path, {...file, held});
    }
  }

  paths = () => [...this.files.keys()];
  has = (path: string) => this.files.has(path);
  stampOf = (path: string) => this.files.get(path)?.stamp;
  isBundled = (path: string) => this.files.get(path)?.bundled === true;

  pictureOf({path, text}: Source): Picture {
    const file = this.files.get(path);
    if (file?.picture?.of === text) {
      return file.picture;
    }
    const blob = new Blob([fromBase64(text)], {type: mediaTypeOf(path)});
    const picture = {name: newPictureName(), blob, of: text};
    Object.assign(file ?? {}, {picture});
    return picture;
  }

  async read(path: string): Promise<string> {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`${path} is not in this project.`);
    }
    try {
      return await (file.held ??= this.fetchFile(path));
    } catch (error) {
      file.held = undefined;
      throw error;
    }
  }
}
