import {isomorphicDecode, TextDecoder} from '@exodus/bytes/encoding.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {mediaTypeOf} from '../project/fileTypes';
import {Cancelled, inPieces, type Slices} from '../slices';
import {PIECE_BYTES} from './bytes';

/** Browsers look this far for a declared encoding. */
const HEAD_LENGTH = 1024;

// Each captures what leads up to the encoding's name, then the name.
const META = /(<meta\s[^<>]*?\bcharset\s*=\s*(?:["']\s*)?)([\w:.-]+)/gi;
const AT_CHARSET = /^(@charset\s+["'])([\w:.-]+)/i;
const XML = /^(<\?xml\s[^>]*?\bencoding\s*=\s*["'])([\w:.-]+)/;

const DECLARATIONS = new Map([
  ['text/html', META],
  ['text/css', AT_CHARSET],
  ['image/svg+xml', XML],
  ['application/xml', XML],
]);

function encodingOf(bytes: Uint8Array, declaration?: RegExp): string {
  if (declaration === META) {
    return getEncoding(bytes, {defaultEncoding: 'utf-8'});
  }
  const head = isomorphicDecode(bytes.subarray(0, HEAD_LENGTH));
  // What can be read here a byte at a time is not UTF-16, whatever it says.
  const label = declaration?.exec(head)?.[2]?.replace(/^utf-16.*/i, 'utf-8');
  // Too few bytes for a <meta>, which outside HTML is only text.
  return getEncoding(bytes.subarray(0, 6), {
    defaultEncoding: 'utf-8',
    transportLayerEncodingLabel: label,
  });
}

function declareUtf8(text: string, declaration: RegExp): string {
  const headEnd = text.indexOf('>', HEAD_LENGTH) + 1 || text.length;
  const head = text
    .slice(0, headEnd)
    .replace(declaration, (whole, lead: string, encoding: string) =>
      /^utf-?8$/i.test(encoding) ? whole : `${lead}utf-8`,
    );
  return head + text.slice(headEnd);
}

/** A file's text with no byte order mark, `\n` line ends, and UTF-8 declared. */
export async function decodeText(
  name: string,
  bytes: Uint8Array,
  slices: Slices,
): Promise<string> {
  const declaration = DECLARATIONS.get(mediaTypeOf(name));
  const encoding = encodingOf(bytes, declaration);
  let text = '';
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    await inPieces(bytes.length, PIECE_BYTES, slices, (start, end) => {
      const stream = end < bytes.length;
      text += decoder.decode(bytes.subarray(start, end), {stream});
    });
  } catch (error) {
    throw error instanceof Cancelled ? error : new UnreadableText(encoding);
  }
  // UTF-16 with no mark passes for UTF-8, with a NUL beside each letter.
  if (text.slice(0, 100).includes('\0')) {
    throw new UnreadableText(encoding);
  }
  const clean = text.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  return declaration ? declareUtf8(clean, declaration) : clean;
}

export class UnreadableText extends Error {
  constructor(encoding: string) {
    super(
      `Its text encoding is not valid ${encoding}. Save it as UTF-8 and try again.`,
    );
  }
}

/** Empty, unless a browser would misread this page for want of a declared UTF-8. */
export function byteOrderMarkFor(name: string, text: string): string {
  const wouldBeMisread =
    mediaTypeOf(name) === 'text/html' &&
    /[^\0-\x7f]/.test(text) &&
    getEncoding(utf8fromStringLoose(text.slice(0, HEAD_LENGTH))) !== 'UTF-8';
  return wouldBeMisread ? '\ufeff' : '';
}

export const encodeText = (name: string, text: string): Uint8Array =>
  utf8fromStringLoose(byteOrderMarkFor(name, text) + text);
