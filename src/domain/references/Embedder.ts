import {LIMITS} from '../limits';
import {fileTypeOf, isBinaryFile, mediaTypeOf} from '../project/fileTypes';
import {describeSize} from '../text/wording';
import {
  escapeTail,
  moduleName,
  percentEncode,
  relativeAddress,
  resolveAddress,
  type Target,
} from './addresses';
import {findReferences} from './findReferences';
import type {Reference, ReferenceKind} from './reference';
import {splice, type Splice} from './splice';

export interface FileSource {
  has(path: string): boolean;
  /** The text, or base64 for a binary type. */
  read(path: string): Promise<string>;
}

export interface Source {
  path: string;
  text: string;
}

/** What the preview does differently from an export. */
export interface EmbedHooks {
  /** Changes a script or style sheet just before it is embedded. */
  prepare?(source: Source): string;
  /** A media type parameter by which a `data:` URL recalls what it stands for. */
  label?(address: string): string;
  /** May give a URL that stands for an asset without holding it. */
  assetUrl?(source: Source, address: string): string | undefined;
  /** Hears of what cannot be embedded, and may give an address to put there. */
  onLeftOut?(
    target: Target,
    reference: Reference,
    source: Source,
  ): string | void;
  /** Gives the earlier result for a key if its input is the same. */
  remember?<Result>(key: string, input: string, work: () => Result): Result;
}

// A file is embedded once for each use, so a page can outgrow its project.
const MOST_EMBEDDED = 2 * LIMITS.projectBytes;

/** Turns one page's references to project files into `data:` URLs. */
export class Embedder {
  private readonly modules = new Map<string, Promise<string>>();
  private embeddedLength = 0;

  constructor(
    readonly page: string,
    readonly files: FileSource,
    private readonly hooks: EmbedHooks = {},
  ) {}

  /** `importers` are the style sheets that led here, which must not come again. */
  async changes(
    source: Source,
    references: Reference[],
    importers: string[] = [],
  ): Promise<Splice[]> {
    const changes = references
      .filter(({kind}) => kind !== 'link')
      .map(reference => this.change(source, reference, importers));
    return (await Promise.all(changes)).flat();
  }

  /** A file's content with all that it refers to embedded. */
  async content(path: string, importers: string[] = []): Promise<string> {
    const text = await this.files.read(path);
    const type = fileTypeOf(path);
    if (type !== 'css' && type !== 'js') {
      return text;
    }
    const found = this.remember(`references ${path}`, text, () =>
      findReferences(type, text),
    );
    const chain = [...importers, path];
    return splice(text, await this.changes({path, text}, found, chain));
  }

  async fileUrl(
    path: string,
    kind: ReferenceKind,
    address: string,
    importers: string[] = [],
  ): Promise<string> {
    if (kind === 'module') {
      return this.moduleUrl(path, address);
    }
    if (kind === 'asset') {
      const text = await this.files.read(path);
      return (
        this.hooks.assetUrl?.({path, text}, address) ??
        this.dataUrl(path, text, address)
      );
    }
    const text = importers.includes(path)
      ? ''
      : await this.content(path, importers);
    const prepared = this.hooks.prepare?.({path, text}) ?? text;
    return this.dataUrl(path, prepared, address);
  }

  /** One URL for each module, however it is reached, so that it runs once. */
  moduleUrl(
    path: string,
    address = relativeAddress(this.page, path),
  ): Promise<string> {
    const url = this.modules.get(path) ?? this.fileUrl(path, 'import', address);
    this.modules.set(path, url);
    return url;
  }

  /** Import map entries for the modules met so far, and for all they import. */
  async imports(): Promise<Record<string, string>> {
    const imports: Record<string, string> = {};
    for (const [path, url] of this.modules) {
      imports[moduleName(path)] = await url;
    }
    return imports;
  }

  private async change(
    source: Source,
    reference: Reference,
    importers: string[],
  ): Promise<Splice[]> {
    const {from, to, address, kind} = reference;
    const target = resolveAddress(source.path, address);
    if (target.kind === 'inline' || target.kind === 'anchor') {
      return [];
    }
    if (target.kind === 'https') {
      return /^[/\\]/.test(address) ? [{from, to: from, insert: 'https:'}] : [];
    }
    if (
      target.kind === 'blocked' ||
      kind === 'frame' ||
      !this.files.has(target.path)
    ) {
      const insert = this.hooks.onLeftOut?.(target, reference, source);
      return insert ? [{from, to, insert}] : [];
    }
    if (kind === 'import') {
      // Modules may import each other, so only `imports` waits for this one.
      Promise.allSettled([this.moduleUrl(target.path)]);
      return [{from, to, insert: moduleName(target.path)}];
    }
    const written = address.replace(/#[^]*/, '');
    const url = await this.fileUrl(target.path, kind, written, importers);
    return [{from, to, insert: url + escapeTail(target.hash)}];
  }

  private dataUrl(path: string, content: string, address: string): string {
    const data = isBinaryFile(path)
      ? `;base64,${content}`
      : this.remember(
          `encoded ${path}`,
          content,
          () => `;charset=utf-8,${percentEncode(content)}`,
        );
    this.embeddedLength += data.length;
    if (this.embeddedLength > MOST_EMBEDDED) {
      throw new Error(
        `${this.page} and the files it uses come to over ${describeSize(MOST_EMBEDDED)}.`,
      );
    }
    return `data:${mediaTypeOf(path)}${this.hooks.label?.(address) ?? ''}${data}`;
  }

  private remember<Result>(key: string, input: string, work: () => Result) {
    return this.hooks.remember ? this.hooks.remember(key, input, work) : work();
  }
}
