import {crc32} from '@exodus/bytes/crc.js';
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {utf8toString} from '@exodus/bytes/utf8.js';
import {numberAt} from './source';

// Code page 850 from byte 128 up. It has the accents of 437 in the same places.
const WESTERN =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
  '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0';

const CODE_PAGES: [locale: RegExp, encoding: string][] = [
  [/^(ru|uk|be|bg)\b/, 'ibm866'],
  [/^ja\b/, 'shift_jis'],
  [/^ko\b/, 'euc-kr'],
  [/^zh-(Hant|TW|HK|MO)\b/, 'big5'],
  [/^zh\b/, 'gbk'],
  [/^th\b/, 'windows-874'],
];

/** Windows writes names in its language's code page, and does not say which. */
export function decodeLegacyName(raw: Uint8Array, locale: string): string {
  const encoding = CODE_PAGES.find(([pattern]) => pattern.test(locale))?.[1];
  return encoding
    ? new TextDecoder(encoding).decode(raw)
    : Array.from(
        raw,
        byte => WESTERN[byte - 128] ?? String.fromCharCode(byte),
      ).join('');
}

const [SLASH, BACKSLASH] = [0x2f, 0x5c];

/** A zip holds each name twice, which is its only guard against a damaged one. */
export const nameSumOf = (raw: Uint8Array) =>
  crc32(raw.map(byte => (byte === BACKSLASH ? SLASH : byte)));

/** `unicodePath` is Info-ZIP's extra field: a version, the raw name's CRC, UTF-8. */
export function entryName(raw: Uint8Array, unicodePath?: Uint8Array) {
  const isCurrent = unicodePath && numberAt(unicodePath, 1, 4) === crc32(raw);
  try {
    // Whatever the entry's flag says: macOS writes UTF-8 without setting it.
    const name = utf8toString(isCurrent ? unicodePath.subarray(5) : raw);
    return {name, nameIsGuess: false};
  } catch {
    const {locale} = new Intl.DateTimeFormat().resolvedOptions();
    return {name: decodeLegacyName(raw, locale), nameIsGuess: true};
  }
}
