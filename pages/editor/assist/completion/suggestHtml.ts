import {HTML_TAGS} from '../../../../src/domain/languages/htmlElements';
import {ending, openTagAtEnd} from '../surroundings';
import * as words from './htmlWords';
import {
  labelsOf,
  NAME_CHARACTER,
  offering,
  ranked,
  suggestNames,
  suggestPaths,
  type Spot,
  type Suggestion,
} from './suggestion';

async function suggestAttribute(spot: Spot, tag: string, written: string) {
  const typed = ending(spot.before, NAME_CHARACTER);
  const others = written.slice(0, written.length - typed.length);
  const present = new Set(
    others.replace(/"[^"]*"|'[^']*'/g, '').match(/[\w-]+/g),
  );
  const hasValue = /^[\w-]*=/.test(spot.after);
  const options = ranked(
    [...(words.ATTRIBUTES.get(tag) ?? []), ...words.GLOBAL_ATTRIBUTES],
    labelsOf(await spot.stock()),
  )
    .filter(({label}) => !present.has(label))
    .filter(({label}) => !words.OBSOLETE_ATTRIBUTES.has(label))
    .map((option): Suggestion =>
      hasValue || words.SWITCHES.has(option.label)
        ? option
        : {...option, opens: '"'},
    );
  return offering(typed, options);
}

async function suggestValue(
  spot: Spot,
  tag: string,
  attribute: string,
  value: string,
) {
  const key = `${tag}.${attribute}`;
  const linked = words.LINKED_TYPES.get(key);
  if (attribute === 'class') {
    return suggestNames(spot, 'classes');
  }
  if (words.NAMES_AN_ID.has(attribute) || (linked && value.includes('#'))) {
    return suggestNames(spot, 'ids');
  }
  if (linked) {
    const typed = attribute === 'srcset' ? ending(value, /[^\s,]/) : value;
    return suggestPaths(spot, typed, linked);
  }
  const values =
    words.VALUES.get(key) ??
    words.VALUES.get(attribute) ??
    labelsOf(await spot.stock());
  return offering(ending(value, /\S/), ranked(values));
}

export async function suggestHtml(spot: Spot) {
  const typed = ending(spot.before, NAME_CHARACTER);
  const lead = spot.before.slice(0, spot.before.length - typed.length);
  if (lead.endsWith('</')) {
    return offering(typed, [...(await spot.stock())]);
  }
  if (lead.endsWith('<')) {
    return offering(typed, ranked(HTML_TAGS));
  }
  const open = openTagAtEnd(spot.before);
  if (!open) {
    return null;
  }
  const {tag, attributes, value} = open;
  if (value === undefined) {
    return /\s$/.test(lead) ? suggestAttribute(spot, tag, attributes) : null;
  }
  const attribute = /([\w-]+)\s*=\s*$/.exec(attributes.slice(-60))?.[1];
  return attribute
    ? suggestValue(spot, tag, attribute.toLowerCase(), value)
    : null;
}
