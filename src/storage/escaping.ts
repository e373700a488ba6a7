/*
 * Some characters do not survive the way to SQLite and back: NUL ends a string
 * on iOS, a lone surrogate has no UTF-8 form, a leading U+FEFF or U+FFFE is
 * taken for a byte order mark, and Android reads U+FFFF as U+FFFD. Each is
 * stored as ESCAPE and four hex digits. This is part of the stored format.
 */
const ESCAPE = '\ufdd0';
const PAIR_OR_FRAGILE =
  /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff\ufdd0\ufeff\ufffe\uffff]/g;
const ESCAPED = /\ufdd0([0-9a-f]{4})?/g;

export function escapeText(text: string): string {
  // iOS can bind an empty string as NULL.
  if (text === '') {
    return ESCAPE;
  }
  return text.replace(PAIR_OR_FRAGILE, found =>
    found.length === 2
      ? found
      : ESCAPE + found.charCodeAt(0).toString(16).padStart(4, '0'),
  );
}

export const unescapeText = (stored: string) =>
  stored.includes(ESCAPE)
    ? stored.replace(ESCAPED, (_, hex?: string) =>
        hex ? String.fromCharCode(parseInt(hex, 16)) : '',
      )
    : stored;
