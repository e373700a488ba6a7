/** A pattern's source that matches exactly this text. */
export const escapeForPattern = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** What a sticky pattern matches at this offset; empty if nothing. */
export function matchAt(pattern: RegExp, text: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0] ?? '';
}

/** Where a global pattern next matches; the text's length if it never does. */
export function findFrom(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.exec(text)?.index ?? text.length;
}
