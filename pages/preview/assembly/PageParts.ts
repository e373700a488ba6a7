import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {
  Embedder,
  type FileSource,
  type Source,
} from '../../../src/domain/references/Embedder';
import {positionFinder} from '../../../src/domain/text/positions';
import type {ConsoleEntry, Place} from '../../../src/protocol/previewReports';
import {BLOCKED_ADDRESS, label, widenSelectors} from '../shared/labels';
import {describeLeftOut} from '../shared/leftOut';
import {Memo} from './Memo';
import {PageScripts} from './PageScripts';

export interface PageFiles extends FileSource {
  paths(): string[];
  isBundled(path: string): boolean;
}

const MOST_NOTES = 200;

/** Embeds a page's files as the preview needs them, noting what is left out. */
export class PageParts {
  readonly embedder: Embedder;
  readonly scripts: PageScripts;
  readonly notes = new Map<string, ConsoleEntry>();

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
      onLeftOut: (target, {address, from}, source) => {
        const text = describeLeftOut(target, address);
        this.note('error', text, this.placeOf(source, from));
        return target.kind === 'file' ? undefined : BLOCKED_ADDRESS;
      },
    });
  }

  placeOf({path, text}: Source, offset: number): Place {
    const positionAt = this.memo.remember(`lines ${path}`, text, () =>
      positionFinder(text),
    );
    return {path, line: positionAt(offset).line};
  }

  note(level: ConsoleEntry['level'], text: string, place: Place) {
    const known = this.notes.get(text);
    if (known) {
      known.count++;
    } else if (this.notes.size < MOST_NOTES) {
      this.notes.set(text, {level, text, place, count: 1});
    }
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
