import {referencesInAttribute} from './inAttribute';
import {referencesInCss} from './inCss';
import {referencesInScript} from './inScript';
import {shifted, type Reference} from './reference';
import {attributeOf, scanTags, scriptKindOf, type Tag} from './tags';

/** Finds references again in a value that was written with `&amp;` or the like. */
function locateIn(written: string, value: string, references: Reference[]) {
  let searched = 0;
  return references.flatMap(reference => {
    const text = value.slice(reference.from, reference.to);
    const spellings =
      text === value.trim()
        ? [written.trim()]
        : [text.replace(/&/g, '&amp;'), text];
    const spelling = spellings.find(one => written.includes(one, searched));
    if (spelling === undefined) {
      return [];
    }
    const from = written.indexOf(spelling, searched);
    searched = from + spelling.length;
    return {...reference, from, to: searched};
  });
}

export function referencesInAttributes(html: string, tag: Tag): Reference[] {
  return [...tag.attributes].flatMap(([name, {value, valueFrom, valueTo}]) => {
    const found = referencesInAttribute(tag.name, name, value, other =>
      attributeOf(tag, other),
    );
    const written = html.slice(valueFrom, valueTo);
    return shifted(
      written === value ? found : locateIn(written, value, found),
      valueFrom,
    );
  });
}

export function referencesInBody(tag: Tag): Reference[] {
  const text = tag.body?.text ?? '';
  if (tag.name === 'style') {
    return shifted(referencesInCss(text), tag.to);
  }
  const kind = scriptKindOf(tag);
  return kind === 'classic' || kind === 'module'
    ? shifted(referencesInScript(text), tag.to)
    : [];
}

export const referencesInTag = (html: string, tag: Tag) => [
  ...referencesInAttributes(html, tag),
  ...referencesInBody(tag),
];

export const referencesInHtml = (html: string) =>
  scanTags(html).flatMap(tag => referencesInTag(html, tag));
