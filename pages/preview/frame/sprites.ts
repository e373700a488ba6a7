import {percentDecode} from '../../../src/domain/references/addresses';
import {restoreAddresses} from '../shared/labels';
import {readAttribute, writeAttribute} from './natives';

const EMBEDDED_SVG = /^data:image\/svg\+xml;from=[^,]*,([^#]*)/;

/** By the `data:` URL that each stands for. */
const blobUrls = new Map<string, string>();
const addresses = new Map<string, string>();

function blobUrlOf(dataUrl: string, encoded: string) {
  const url =
    blobUrls.get(dataUrl) ??
    URL.createObjectURL(
      new Blob([percentDecode(encoded)], {type: 'image/svg+xml'}),
    );
  blobUrls.set(dataUrl, url);
  addresses.set(url, restoreAddresses(dataUrl));
  return url;
}

/** Browsers refuse a `data:` URL in `<use>`, but take a blob of the page's own. */
export function mendSprite(use: Element) {
  for (const name of ['href', 'xlink:href']) {
    const value = readAttribute(use, name);
    if (value && EMBEDDED_SVG.test(value)) {
      writeAttribute(use, name, value.replace(EMBEDDED_SVG, blobUrlOf));
    }
  }
}

export const restoreSprites = (text: string) =>
  addresses.size > 0
    ? text.replace(/blob:[^#"\s]+/g, url => addresses.get(url) ?? url)
    : text;
