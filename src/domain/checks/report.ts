import type {Splice} from '../references/splice';
import {positionFinder} from '../text/positions';

export interface Fix {
  label: string;
  edits: Splice[];
}

export interface Problem {
  from: number;
  to: number;
  message: string;
  /** The code can still be read as its writer meant it. */
  warning?: boolean;
  /** Only where the mend is certain. */
  fix?: Fix;
  /** The HTML element that the message is about. */
  tag?: string;
}

/** Past this many, further problems are mostly echoes of the first. */
const MOST_PROBLEMS = 100;

export const replacing = (
  label: string,
  from: number,
  to: number,
  insert: string,
): Fix => ({label, edits: [{from, to, insert}]});

export const adding = (insert: string, at: number) =>
  replacing(`Add ${insert.trim()}`, at, at, insert);

/** The writer's own words, cut to fit in a message. */
export function brief(code: string): string {
  const shown = code.slice(0, 30).split('\n')[0]!;
  return shown.length < code.length ? `${shown.trimEnd()}…` : shown;
}

/** A text being checked, and what has been found in it. */
export class Report {
  constructor(
    readonly text: string,
    private readonly start = 0,
    private readonly found: Problem[] = [],
    private readonly positionOf = positionFinder(text),
  ) {}

  /** For code inside this text: it keeps the whole file's lines and offsets. */
  within(from: number, to: number): Report {
    return new Report(
      this.text.slice(from, to),
      this.start + from,
      this.found,
      this.positionOf,
    );
  }

  /** "line 8". */
  line(offset: number): string {
    return `line ${this.positionOf(this.start + offset).line}`;
  }

  get full(): boolean {
    return this.found.length >= MOST_PROBLEMS;
  }

  get count(): number {
    return this.found.length;
  }

  /** Whether a problem found already takes in this offset. */
  covers(offset: number): boolean {
    const at = this.start + offset;
    return this.found.some(({from, to}) => from <= at && at <= to);
  }

  add({fix, ...problem}: Problem) {
    if (!this.full) {
      const placed: Problem = this.place(problem);
      if (fix) {
        placed.fix = {...fix, edits: fix.edits.map(edit => this.place(edit))};
      }
      this.found.push(placed);
    }
  }

  problems(): Problem[] {
    return [...this.found].sort((a, b) => a.from - b.from);
  }

  private place<Span extends {from: number; to: number}>(span: Span): Span {
    const inFile = (at: number) => this.start + Math.min(at, this.text.length);
    return {...span, from: inFile(span.from), to: inFile(span.to)};
  }
}

export function problemsOf(text: string, inspect: (report: Report) => void) {
  const report = new Report(text);
  inspect(report);
  return report.problems();
}
