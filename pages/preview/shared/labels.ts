import {
  percentDecode,
  percentEncode,
} from '../../../src/domain/references/addresses';

// An embedded file's URL carries the address that it replaced, as in
// `data:image/png;from=me.png;base64,…`, so the page can be shown that instead.

export const label = (address: string) => `;from=${percentEncode(address)}`;

// A large picture is not copied into the page. A name stands for it, which the
// frame turns into a `blob:` URL, and its label goes in that URL's fragment.

/** No encoding changes it, however deep among style sheets it stands. */
export const newPictureName = () =>
  `tagwren-picture-${crypto.getRandomValues(new Uint32Array(2)).join('-')}-`;

export const PICTURE_NAME = /tagwren-picture-\d+-\d+-/g;

export const pictureUrl = (name: string, address: string) =>
  `${name}#${label(address)};`;

/** Fills in a label that was left empty. */
export const relabel = (url: string, address: string) =>
  url.replace(/^([^;]*);from=;/, (_all, type) => `${type}${label(address)};`);

/** How the `src` starts that a script written in the page is given. */
export const INLINE_SCRIPT = 'data:text/javascript;from=;charset=utf-8,';

/** Takes the place of a blocked address, and fails to load as that would. */
export const BLOCKED_ADDRESS = 'about:invalid';

// An embedded style sheet may hold its pictures' `blob:null/…` URLs.
const LABELLED =
  /data:[\w/+.-]+;from=([^;]*);[\w=-]+,[\w%+/=.!~*-]*(?::null\/[\w%+/=.!~*-]*)*|blob:null\/[\w-]+#;from=([^;]*);/g;

export const restoreAddresses = (text: string) =>
  text.replace(LABELLED, (_url, inData, inBlob) =>
    percentDecode(inData ?? inBlob),
  );

const ADDRESS_SELECTOR =
  /\[\s*(src|href|poster)\s*([$^]?)=\s*(?:"([^"\\]+)"|'([^'\\]+)'|([\w-]+))\s*\]/g;

/** Lets a selector such as `[src$=".png"]` match an embedded file's label. */
export const widenSelectors = (text: string) =>
  text.replace(ADDRESS_SELECTOR, (all, name, anchor, double, single, bare) => {
    const start = anchor === '$' ? '' : ';from=';
    const end = anchor === '^' ? '' : ';';
    const part = start + percentEncode(double ?? single ?? bare) + end;
    return `:is(${all},[${name}*="${part}"]:where([${name}^="data:"],[${name}^="blob:"]))`;
  });
