import type {Site, SiteFile} from '../../domain/site';
import type {FileChanges} from '../../protocol/preview';

/** Knows what one preview page has been told of a site, so nothing goes twice. */
export class SiteFeed {
  private listing?: SiteFile[];
  private stamps = new Map<string, string>();
  private readonly asked = new Set<string>();

  /** For a file that the page is sure to ask for. */
  expect(path: string) {
    this.asked.add(path);
  }

  read(site: Site, path: string): Promise<string> {
    this.expect(path);
    return site.read(path);
  }

  /** A file that the page has used brings its content, to save a round trip. */
  async changes(site: Site): Promise<FileChanges> {
    const before = this.stamps;
    const files = site.files();
    if (files === this.listing) {
      return {changed: [], removed: []};
    }
    const stamps = new Map(files.map(({path, stamp}) => [path, stamp]));
    const changed = await Promise.all(
      files
        .filter(({path, stamp}) => before.get(path) !== stamp)
        .map(async file =>
          this.asked.has(file.path)
            ? {...file, content: await site.read(file.path)}
            : file,
        ),
    );
    this.listing = files;
    this.stamps = stamps;
    return {
      changed,
      removed: [...before.keys()].filter(path => !stamps.has(path)),
    };
  }
}
