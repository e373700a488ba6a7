import {
  percentDecode,
  percentEncode,
} from '../../../src/domain/references/addresses';

// An embedded file's URL carries the address that it replaced, as in
// `data:image/png;from=me.png;base64,…`, so the page can be shown that instead.

export const label = (address: string) => `;from=${percentEncode(address)}`;

/** Fills in a label that was left empty. */
export const relabel = (url: string, address: string) =>
  url.replace(/^([^;]*);from=;/, (_all, type) => `${type}${label(address)};`);

/** How the `src` starts that a script written in the page is given. */
export const INLINE_SCRIPT = 'data:text/javascript;from=;charset=utf-8,';

/** Takes the place of a blocked address, and fails to load as that would. */
export const BLOCKED_ADDRESS = 'about:invalid';

const LABELLED = /data:[\w/+.-]+;from=([^;]*);[\w=-]+,[\w%+/=.!~*-]*/g;

export const restoreAddresses = (text: string) =>
  text.replace(LABELLED, (_url, address) => percentDecode(address));

const ADDRESS_SELECTOR =
  /\[\s*(src|href|poster)\s*([$^]?)=\s*(?:"([^"\\]+)"|'([^'\\]+)'|([\w-]+))\s*\]/g;

/** Lets a selector such as `[src$=".png"]` match an embedded file's label. */
export const widenSelectors = (text: string) =>
  text.replace(ADDRESS_SELECTOR, (all, name, anchor, double, single, bare) => {
    const start = anchor === '$' ? '' : ';from=';
    const end = anchor === '^' ? '' : ';';
    const part = start + percentEncode(double ?? single ?? bare) + end;
    return `:is(${all},[${name}*="${part}"]:where([${name}^="data:"]))`;
  });
