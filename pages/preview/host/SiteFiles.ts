import type {SiteFile} from '../../../src/domain/site';
import type {FileChanges} from '../../../src/protocol/preview';
import type {PageFiles} from '../assembly/PageParts';

/** The site's files. Each is fetched from the app when first used, and kept. */
export class SiteFiles implements PageFiles {
  private readonly files = new Map<
    string,
    SiteFile & {held?: Promise<string>}
  >();

  constructor(private readonly fetchFile: (path: string) => Promise<string>) {}

  change({changed, removed}: FileChanges) {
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
