import type {Reference} from './reference';

const TOKENS = new RegExp(
  [
    /\/\*[^]*?(?:\*\/|$)|@namespace[^;]*|\\[^]/,
    /(@import\s*)?(?:\burl\(\s*([^\s"'()\\]+(?:\\[^][^\s"'()\\]*)*)\s*\)|(\burl\(\s*|image-set\(\s*)?("[^"\\\n]*(?:\\[^][^"\\\n]*)*"|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'))/,
  ]
    .map(part => part.source)
    .join('|'),
  'gi',
);

/** What follows a picture's name in `image-set()`. */
const DENSITY_OR_TYPE = /^\s*(?:[\d.]+(?:x|dppx)\b|type\()/;

const unescape = (text: string) =>
  text.replace(/\\(?:([\da-f]{1,6})\s?|([^]))/gi, (_escape, hex, character) =>
    hex
      ? String.fromCodePoint(Math.min(parseInt(hex, 16), 0x10ffff))
      : character,
  );

export function referencesInCss(css: string): Reference[] {
  const references: Reference[] = [];
  for (const match of css.matchAll(TOKENS)) {
    const [token, atImport, bare, opener, quoted] = match;
    const end = match.index + token.length;
    const add = (written: string, to: number) =>
      references.push({
        from: to - written.length,
        to,
        address: unescape(written),
        kind: atImport ? 'stylesheet' : 'asset',
      });
    if (bare) {
      add(bare, match.index + token.slice(0, -1).trimEnd().length);
    } else if (
      quoted &&
      (atImport || opener || DENSITY_OR_TYPE.test(css.slice(end, end + 16)))
    ) {
      add(quoted.slice(1, -1), end - 1);
    }
  }
  return references;
}
