import {HTML_TAGS} from '../../../../src/domain/languages/htmlElements';
import {ending} from '../surroundings';
import {PICTURES} from './htmlWords';
import * as words from './jsWords';
import {
  callable,
  labelsOf,
  offering,
  ranked,
  suggestNames,
  suggestPaths,
  suggestSelectorName,
  type Spot,
  type Suggestions,
} from './suggestion';

type InString = (
  spot: Spot,
  typed: string,
) => Promise<Suggestions> | Suggestions | null;

const IDENTIFIER = /^[\w$]*$/;
const OPEN_STRING =
  /^((?:[^"'`]|"[^"]*"|'[^']*'|`[^`]*`)*)(?:"([^"]*)|'([^']*)|`([^`]*))$/;
const DECLARED = /\b(?:const|let|var|function|class)\s+([\w$]+)/g;
const MEMBER = /\.([a-z_$][\w$]*)|[{,]\s*([a-z_$][\w$]*):/gi;

/** What a string is for, by the code just before it. */
const STRING_USES: [RegExp, InString][] = [
  [/(querySelector(All)?|closest|matches)\($/, suggestSelectorName],
  [/getElementById\($/, spot => suggestNames(spot, 'ids')],
  [
    /(classList\.\w+\(|ByClassName\(|className\s*=)$/,
    spot => suggestNames(spot, 'classes'),
  ],
  [/EventListener\($/, (_, typed) => offering(typed, ranked(words.EVENTS))],
  [/createElement\($/, (_, typed) => offering(typed, ranked(HTML_TAGS))],
  [
    /\b(from|import\(?)$/,
    (spot, typed) => suggestPaths(spot, typed, ['js'], true),
  ],
  // These two are relative to the page, which is usually at the project's root.
  [
    /\bfetch\($/,
    (spot, typed) => suggestPaths({...spot, path: ''}, typed, ['json', 'text']),
  ],
  [
    /\.src\s*=$/,
    (spot, typed) => suggestPaths({...spot, path: ''}, typed, PICTURES),
  ],
];

/** The nearest first. */
const namesBefore = (code: string, pattern: RegExp) =>
  Array.from(code.matchAll(pattern), match => match[1] ?? match[2]!).reverse();

function membersAfter(lead: string): string[] {
  const owner = ending(lead.replace(/\??\.$/, ''), /[\w$]/);
  const isListed = (name: string) => words.MEMBERS.includes(`${name}(`);
  return (
    words.MEMBERS_OF.get(owner) ?? [
      ...words.MEMBERS,
      ...namesBefore(lead, MEMBER).filter(name => !isListed(name)),
    ]
  );
}

export async function suggestJs(spot: Spot) {
  const string = OPEN_STRING.exec(ending(spot.before, /[^\n]/));
  const inInterpolation = /\${[^}]*$/.test(string?.[4] ?? '');
  if (string && !inInterpolation) {
    const code = string[1]!.trimEnd().slice(-40);
    const use = STRING_USES.find(([pattern]) => pattern.test(code));
    return use?.[1](spot, string[2] ?? string[3] ?? string[4]!) ?? null;
  }

  const typed = ending(spot.before, /[\w$]/);
  const lead = spot.before.slice(0, spot.before.length - typed.length);
  const leadEnd = lead.slice(-40);
  const offer = (names: string[]) =>
    offering(
      typed,
      ranked(names).map(option => callable(spot, option)),
      IDENTIFIER,
    );

  if (/^\d/.test(typed) || /String|RegExp|Definition/.test(spot.node)) {
    return null;
  }
  if (leadEnd.endsWith('.') && !leadEnd.endsWith('...')) {
    return /\b\d+\.$/.test(leadEnd) ? null : offer(membersAfter(lead));
  }
  if (!typed && !spot.explicit) {
    return null;
  }
  const inScope = (await spot.stock()).filter(({type}) => type !== 'keyword');
  return offer([
    ...namesBefore(lead, DECLARED),
    ...labelsOf(inScope),
    ...words.GLOBALS,
  ]);
}
