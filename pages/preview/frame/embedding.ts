import {referencesInAttribute} from '../../../src/domain/references/inAttribute';
import {referencesInCss} from '../../../src/domain/references/inCss';
import type {Reference} from '../../../src/domain/references/reference';
import {splice, type Splice} from '../../../src/domain/references/splice';
import {relabel} from '../shared/labels';
import {resolveInSite, withoutOrigin} from '../shared/siteAddress';
import {fileUrl} from './files';
import {page} from './host';
import {readAttribute, startTimer, writeAttribute} from './natives';
import {mendSprite} from './sprites';

/** The text with its files embedded, or a promise to try again after. */
function embed(
  text: string,
  references: Reference[],
): string | Promise<unknown> {
  const changes: Splice[] = [];
  const coming: Promise<unknown>[] = [];
  for (const {from, to, address, kind} of references) {
    const target = resolveInSite(page.path, address);
    if (kind === 'link' || kind === 'frame' || kind === 'import') {
      continue;
    }
    if (target.kind === 'https' && address.startsWith('//')) {
      changes.push({from, to: from, insert: 'https:'});
    } else if (target.kind === 'file') {
      const url = fileUrl(target.path, kind);
      if (typeof url === 'string') {
        const insert = relabel(url, address.replace(/#.*/s, '')) + target.hash;
        changes.push({from, to, insert});
      } else if (url) {
        coming.push(url);
      } else if (address !== withoutOrigin(address)) {
        changes.push({from, to, insert: withoutOrigin(address)});
      }
    }
  }
  return coming.length > 0 ? Promise.all(coming) : splice(text, changes);
}

const embedAttribute = (element: Element, name: string, value: string) =>
  embed(
    value,
    referencesInAttribute(element.localName, name, value, other =>
      readAttribute(element, other),
    ),
  );

/** Attribute values that are held back until their files have come. */
const held = new WeakMap<Element, Map<string, string>>();
const arrivals = new Set<Promise<unknown>>();

export const heldValue = (element: Element, name: string) =>
  held.get(element)?.get(name);

export const isWaiting = (element: Element) => Boolean(held.get(element)?.size);

export const dropHeld = (element: Element, name: string) =>
  held.get(element)?.delete(name);

/** Undefined if no file is on its way. */
export const whenFilesCome = () =>
  arrivals.size > 0 ? Promise.all(arrivals) : undefined;

function retryAfter(files: Promise<unknown>, retry: () => unknown) {
  const arrival = files.then(retry).finally(() => arrivals.delete(arrival));
  arrivals.add(arrival);
}

/** Settles once a picture can be drawn, so that the page's `load` can wait for it. */
const pictureLoaded = (element: Element) =>
  element instanceof HTMLImageElement &&
  element.loading !== 'lazy' &&
  !element.complete &&
  new Promise(resolve => {
    element.addEventListener('load', resolve, {once: true});
    element.addEventListener('error', resolve, {once: true});
    startTimer(resolve, 1000);
  });

/** Sets an attribute that may name project files, as soon as those are here. */
export function setAddresses(element: Element, name: string, value: string) {
  const embedded = embedAttribute(element, name, value);
  if (typeof embedded !== 'string') {
    held.set(element, (held.get(element) ?? new Map()).set(name, value));
    retryAfter(embedded, () => {
      if (heldValue(element, name) === value) {
        setAddresses(element, name, value);
      }
      return pictureLoaded(element);
    });
    return;
  }
  dropHeld(element, name);
  writeAttribute(element, name, embedded);
  if (element.localName === 'use') {
    mendSprite(element);
  }
  const player = element.localName === 'source' && element.parentElement;
  if (player instanceof HTMLMediaElement && player.readyState === 0) {
    player.load();
  }
}

/** For an attribute that came in as markup, with its addresses as written. */
export function mendAttribute(element: Element, name: string) {
  const value = readAttribute(element, name) ?? '';
  if (
    heldValue(element, name) === undefined &&
    embedAttribute(element, name, value) !== value
  ) {
    setAddresses(element, name, value);
  }
}

/** Styles apply at once, and their pictures follow. */
export function mendCss(
  read: () => string | null,
  write: (css: string) => void,
) {
  const css = read() ?? '';
  const embedded = embed(css, referencesInCss(css));
  if (typeof embedded !== 'string') {
    retryAfter(embedded, () => mendCss(read, write));
  } else if (embedded !== css) {
    write(embedded);
  }
}
