import type {Completion} from '@codemirror/autocomplete';
import type {StyleNames} from '../../../../src/domain/languages/styleNames';
import {
  fileTypeOf,
  type FileType,
} from '../../../../src/domain/project/fileTypes';
import {addressLike} from '../../../../src/domain/references/addresses';
import type {SiteFile} from '../../../../src/domain/site';
import type {Place} from '../place';
import {ending} from '../surroundings';

export type FileNames = StyleNames & Pick<SiteFile, 'bundled'>;

/** The cursor's place, and ways to learn more where that is worth the wait. */
export interface Spot extends Place {
  /** Asked for by a shortcut, not by typing. */
  explicit: boolean;
  path: string;
  stock(): Promise<readonly Completion[]>;
  names(): Promise<FileNames[]>;
  files(): Promise<SiteFile[]>;
}

export interface Suggestion extends Completion {
  /** The pair that follows it, with the cursor inside. */
  opens?: '(' | '"';
  /** Something is suggested straight after it. */
  leadsOn?: boolean;
}

export interface Suggestions {
  /** The text that a suggestion replaces. */
  typed: string;
  options: Suggestion[];
  /** While the typed text matches, the list is only filtered. */
  validFor: RegExp;
}

export const NAME_CHARACTER = /[\w\xc0-\uffff-]/;
const NAME = new RegExp(`^${NAME_CHARACTER.source}*$`);
const TOP_RANK = 99;

export const offering = (
  typed: string,
  options: Suggestion[],
  validFor = NAME,
): Suggestions => ({typed, options, validFor});

/** The common ones first, in their order; then the rest, each label once. */
export function ranked(
  common: Iterable<string>,
  rest: Iterable<string> = [],
): Suggestion[] {
  const first = [...new Set(common)];
  return [...new Set([...first, ...rest])].map((label, index) => ({
    label,
    boost:
      index < first.length ? TOP_RANK * (1 - index / first.length) : -TOP_RANK,
  }));
}

export const labelsOf = (options: readonly Completion[]) =>
  options.map(option => option.label);

/** In a word list, `log(` is a function: it is shown without the bracket and opens one. */
export const callable = (spot: Spot, option: Suggestion): Suggestion =>
  option.label.endsWith('(')
    ? {
        ...option,
        label: option.label.slice(0, -1),
        opens: /^[\w(]/.test(spot.after) ? undefined : '(',
      }
    : option;

/** The project's own names come before Bootstrap's. */
export async function suggestNames(
  spot: Spot,
  kind: keyof StyleNames,
): Promise<Suggestions> {
  const typed = ending(spot.before, NAME_CHARACTER);
  const files = await spot.names();
  const from = (bundled: boolean) =>
    files
      .filter(file => Boolean(file.bundled) === bundled)
      .flatMap(file => file[kind])
      // The half-typed name is in the text too.
      .filter(name => name !== typed);
  return offering(typed, ranked(from(false), from(true)));
}

/** After `.` or `#` in a selector. */
export function suggestSelectorName(spot: Spot) {
  const typed = ending(spot.before, NAME_CHARACTER);
  const sign = spot.before.at(-typed.length - 1);
  return sign === '.' || sign === '#'
    ? suggestNames(spot, sign === '.' ? 'classes' : 'ids')
    : null;
}

export async function suggestPaths(
  spot: Spot,
  typed: string,
  types: FileType[],
  isImport = false,
): Promise<Suggestions> {
  const addresses = (await spot.files())
    .filter(({path}) => path !== spot.path && types.includes(fileTypeOf(path)!))
    .map(({path}) => addressLike(typed, spot.path, path, isImport));
  return offering(typed, ranked(addresses), /^\w[\w%./-]*$/);
}
