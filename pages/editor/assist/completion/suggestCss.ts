import {HTML_TAGS} from '../../../../src/domain/languages/htmlElements';
import {cssAtEnd, ending} from '../surroundings';
import * as words from './cssWords';
import {PICTURES} from './htmlWords';
import {
  callable,
  labelsOf,
  NAME_CHARACTER,
  offering,
  ranked,
  suggestNames,
  suggestPaths,
  suggestSelectorName,
  type Spot,
} from './suggestion';

const ADDRESS = /(?:url\(\s*["']?|@import\s+["'])([^"'()]*)$/i;

const fromList = (spot: Spot, common: Iterable<string>, rest?: string[]) =>
  offering(
    ending(spot.before, NAME_CHARACTER),
    ranked(common, rest).map(option => callable(spot, option)),
  );

async function suggestProperty(spot: Spot, typed: string) {
  const hasColon = /^[\w-]*\s*:/.test(spot.after);
  const known = (await spot.stock()).filter(
    ({label, type}) => type === 'property' && !label.startsWith('webkit'),
  );
  const options = ranked(words.PROPERTIES, labelsOf(known)).map(option =>
    hasColon ? option : {...option, apply: `${option.label}: `, leadsOn: true},
  );
  return offering(typed, options);
}

async function suggestValue(spot: Spot, property: string) {
  const named = words.NAMED_VALUES.get(property);
  if (named) {
    return fromList(spot, named);
  }
  // Most custom properties hold a colour.
  const judge = property.startsWith('--') ? 'color' : property;
  const suits = (value: string) =>
    CSS.supports(judge, value) ||
    (judge.endsWith('shadow') && CSS.supports(judge, `0 0 ${value}`));
  if (suits('any-name')) {
    return null;
  }
  const calls = words.CALLS.filter(suits).map(call =>
    call.replace(/\(.*/, '('),
  );
  return fromList(
    spot,
    [...words.KEYWORDS.filter(suits), ...calls],
    // CodeMirror's list is long, so the browser is asked only about likely ones.
    labelsOf(await spot.stock())
      .filter(label => label[0] === ending(spot.before, NAME_CHARACTER)[0])
      .filter(suits),
  );
}

function suggestInAtRule(spot: Spot, lead: string) {
  if (lead === '@') {
    return fromList(spot, words.AT_RULES);
  }
  return /^@(media|container).*\($/.test(lead)
    ? fromList(spot, words.MEDIA_FEATURES)
    : null;
}

export async function suggestCss(spot: Spot) {
  const {statement, inRule} = cssAtEnd(spot.before);
  const typed = ending(statement, NAME_CHARACTER);
  const lead = statement.slice(0, statement.length - typed.length);
  const isWord = /^[a-z]/i.test(typed) || spot.explicit;
  const address = ADDRESS.exec(statement)?.[1];
  const property = /^([\w-]+)\s*:/.exec(lead)?.[1];

  if (address !== undefined) {
    const isImport = statement.startsWith('@');
    return suggestPaths(
      spot,
      address,
      isImport ? ['css'] : ['font', ...PICTURES],
    );
  }
  if (spot.node === 'StringLiteral') {
    return null;
  }
  if (lead.endsWith('var(')) {
    return suggestNames(spot, 'variables');
  }
  if (lead.startsWith('@')) {
    return suggestInAtRule(spot, lead);
  }
  if (inRule && !lead) {
    return isWord ? suggestProperty(spot, typed) : null;
  }
  if (inRule && property && CSS.supports(property, 'inherit')) {
    const awaitsValue = /:\s*$/.test(statement);
    return awaitsValue || (isWord && !lead.endsWith('#'))
      ? suggestValue(spot, property)
      : null;
  }
  if (lead.endsWith(':')) {
    const isElement = lead.endsWith('::');
    return fromList(
      spot,
      isElement ? words.PSEUDO_ELEMENTS : words.PSEUDO_CLASSES,
    );
  }
  return (
    suggestSelectorName(spot) ?? (isWord ? fromList(spot, HTML_TAGS) : null)
  );
}
