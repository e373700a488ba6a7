import type {Memo} from '../../../src/domain/preview/Memo';
import {hash} from '../../../src/domain/preview/hash';
import type {Source} from '../../../src/domain/references/Embedder';
import {positionFinder} from '../../../src/domain/text/positions';
import type {Place} from '../../../src/protocol/previewReports';
import {guardCode, type Need} from '../guards/guardCode';
import {siteUrl} from '../shared/siteAddress';

const READS_STYLES =
  /getComputedStyle|computedStyleMap|ClientRect|getBBox|styleSheets|\.sheet\b|cssRules|checkVisibility|elementFromPoint|\.(?:offset|client)(?:Width|Height|Top|Left)|\.scroll(?:Width|Height)|\.innerText(?!\s*=[^=])/;

/** These take a file's address as they are made, and cannot wait for the file. */
const CONSTRUCTOR_NEEDS = [
  [/\bWorker\s*\(/, 'data'],
  [/\bFontFace\s*\(/, 'fonts'],
] as const;

const constructorNeeds = (text: string) =>
  CONSTRUCTOR_NEEDS.flatMap(([call, need]) => (call.test(text) ? need : []));

/** Guards the scripts of one page, and sums up what they are. */
export class PageScripts {
  readonly needs = new Set<Need | 'fonts'>();
  /** What they do may depend on the CSS, so a CSS edit must run them again. */
  readStyles = false;
  private readonly hashes: number[] = [];

  constructor(private readonly memo: Memo) {}

  /** Changes with the code, wherever it stands. Empty if there is none. */
  get fingerprint(): string {
    return this.hashes.length > 0
      ? hash(this.hashes.sort().join()).toString(36)
      : '';
  }

  /** Blank lines put a script that is written in a page on its true lines. */
  guardScript({path, text}: Source, firstLine = 1): string {
    const script = this.memo.remember(
      `script ${firstLine} ${path}`,
      text,
      () => {
        const padded = '\n'.repeat(firstLine - 1) + text;
        const positionAt = positionFinder(padded);
        const lineAt = (offset: number) => positionAt(offset).line;
        const guarded = guardCode(padded, {path, lineAt, whole: true});
        return {
          ...guarded,
          code: `${guarded.code}\n//# sourceURL=${siteUrl(path)}`,
          needs: [...guarded.needs, ...constructorNeeds(text)],
          hash: hash(text),
          readsStyles: READS_STYLES.test(text),
        };
      },
    );
    if (script.empty) {
      return '';
    }
    this.hashes.push(script.hash);
    this.readStyles ||= script.readsStyles;
    script.needs.forEach(need => this.needs.add(need));
    return script.code;
  }

  guardHandler(text: string, {path, line}: Place): string {
    const {code, empty, needs} = guardCode(text, {path, lineAt: () => line});
    if (!empty) {
      this.count(text, READS_STYLES.test(text));
      [...needs, ...constructorNeeds(text)].forEach(need =>
        this.needs.add(need),
      );
    }
    return code;
  }

  /** Also for code that runs unguarded, such as Bootstrap or a remote script. */
  count(identity: string, readsStyles: boolean) {
    this.hashes.push(hash(identity));
    this.readStyles ||= readsStyles;
  }
}
