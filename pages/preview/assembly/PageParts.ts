import {Memo} from '../../../src/domain/preview/Memo';
import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {
  Embedder,
  type FileSource,
  type Source,
} from '../../../src/domain/references/Embedder';
import {positionFinder} from '../../../src/domain/text/positions';
import type {ConsoleEntry, Place} from '../../../src/protocol/previewReports';
import {
  BLOCKED_ADDRESS,
  label,
  pictureUrl,
  widenSelectors,
} from '../shared/labels';
import {describeLeftOut} from '../shared/leftOut';
import {PageScripts} from './PageScripts';

export interface Picture {
  name: string;
  blob: Blob;
}

export interface PageFiles extends FileSource {
  paths(): string[];
  isBundled(path: string): boolean;
  /** The same one for as long as the file stays the same. */
  pictureOf(file: Source): Picture;
}

const MOST_NOTES = 200;
/** A smaller picture is quicker to copy than to fetch. */
const LONGEST_COPIED_PICTURE = 10_000;

/** Embeds a page's files as the preview needs them, noting what is left out. */
export class PageParts {
  readonly embedder: Embedder;
  readonly scripts: PageScripts;
  readonly notes = new Map<string, ConsoleEntry>();
  readonly pictures = new Map<string, Blob>();

  constructor(
    page: string,
    private readonly files: PageFiles,
    private readonly memo = new Memo(),
  ) {
    this.scripts = new PageScripts(memo);
    this.embedder = new Embedder(page, files, {
      label,
      remember: memo.remember,
      prepare: source => this.prepare(source),
      assetUrl: (source, address) => this.assetUrl(source, address),
      onLeftOut: (target, {address, from}, source) => {
        const text = describeLeftOut(target, address);
        this.note('error', text, this.placesIn(source)(from));
        return target.kind === 'file' ? undefined : BLOCKED_ADDRESS;
      },
    });
  }

  placesIn({path, text}: Source) {
    const positionAt = this.memo.remember(`lines ${path}`, text, () =>
      positionFinder(text),
    );
    return (offset: number): Place => ({path, line: positionAt(offset).line});
  }

  note(level: ConsoleEntry['level'], text: string, place: Place) {
    const known = this.notes.get(text);
    if (known) {
      known.count++;
    } else if (this.notes.size < MOST_NOTES) {
      this.notes.set(text, {level, text, place, count: 1});
    }
  }

  private assetUrl(source: Source, address: string) {
    if (
      fileTypeOf(source.path) !== 'image' ||
      source.text.length <= LONGEST_COPIED_PICTURE
    ) {
      return undefined;
    }
    const {name, blob} = this.files.pictureOf(source);
    this.pictures.set(name, blob);
    return pictureUrl(name, address);
  }

  private prepare(source: Source): string {
    const {path, text} = source;
    const isScript = fileTypeOf(path) === 'js';
    if (!this.files.isBundled(path)) {
      return isScript ? this.scripts.guardScript(source) : widenSelectors(text);
    }
    if (isScript) {
      this.scripts.count(path, false);
    }
    return text;
  }
}
