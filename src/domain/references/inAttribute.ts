import {scriptKind} from '../languages/scriptKind';
import {referencesInCss} from './inCss';
import type {Reference, ReferenceKind} from './reference';

const places = (kind: ReferenceKind, list: string) =>
  list.split(', ').map(place => [place, kind] as const);

const KINDS = new Map([
  ...places('script', 'script src'),
  ...places('frame', 'iframe src, frame src, embed src, object data'),
  ...places(
    'link',
    'a href, area href, link href, form action, button formaction, input formaction',
  ),
  ...places(
    'asset',
    'img src, img srcset, source src, source srcset, link imagesrcset, ' +
      'video src, video poster, audio src, track src, input src, ' +
      'image href, image xlink:href, use href, use xlink:href, ' +
      'body background, table background, td background, th background',
  ),
]);

const LOADED_RELATION = /icon|preload|prefetch|manifest/i;

function candidatesIn(srcset: string): Reference[] {
  const candidates = srcset.matchAll(/([^\s,](?:\S*[^\s,])?)(?:,|[^,]*)/g);
  return Array.from(candidates, ({1: address = '', index: from}) => ({
    from,
    to: from + address.length,
    address,
    kind: 'asset',
  }));
}

export const holdsAddresses = (tagName: string, attribute: string) =>
  attribute === 'style' || KINDS.has(`${tagName} ${attribute}`);

/** Offsets count from the start of `value`. `sibling` reads the tag's other attributes. */
export function referencesInAttribute(
  tagName: string,
  attribute: string,
  value: string,
  sibling: (attribute: string) => string | null | undefined,
): Reference[] {
  if (attribute === 'style') {
    return referencesInCss(value);
  }
  let kind = KINDS.get(`${tagName} ${attribute}`);
  const address = value.trim();
  if (!kind || !address) {
    return [];
  }
  if (attribute.endsWith('srcset')) {
    return candidatesIn(value);
  }
  if (tagName === 'link') {
    const relation = sibling('rel') ?? '';
    if (/\bstylesheet\b/i.test(relation)) {
      kind = 'stylesheet';
    } else if (LOADED_RELATION.test(relation)) {
      kind = 'asset';
    }
  } else if (
    kind === 'script' &&
    scriptKind(sibling('type') ?? '') === 'module'
  ) {
    kind = 'module';
  }
  const from = value.length - value.trimStart().length;
  return [{from, to: from + address.length, address, kind}];
}
