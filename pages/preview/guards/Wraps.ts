import {splice, type Splice} from '../../../src/domain/references/splice';
import {injected} from '../shared/injected';

const at = (offset: number, code: string): Splice[] =>
  code ? [{from: offset, to: offset, insert: injected(code)}] : [];

/** Text to put around ranges of a script. Add inner ranges before outer ones. */
export class Wraps {
  private readonly openers: Splice[] = [];
  private readonly closers: Splice[] = [];

  add({start, end}: {start: number; end: number}, open: string, close: string) {
    this.insert(start, open);
    this.closers.push(...at(end, close));
  }

  insert(offset: number, code: string) {
    this.openers.push(...at(offset, code));
  }

  applyTo(code: string): string {
    const changes = [...this.closers, ...[...this.openers].reverse()];
    return splice(
      code,
      // Straight after a division sign, a comment would read as "//".
      changes.map(change =>
        code[change.from - 1] === '/'
          ? {...change, insert: ` ${change.insert}`}
          : change,
      ),
    );
  }
}
