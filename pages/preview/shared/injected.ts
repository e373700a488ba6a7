/** Holds an element's line from the parser until just before a script runs. */
export const LINE_ATTRIBUTE = 'data-tagwren-line';

/** A form feed is a space that nobody types, so these can be taken out again. */
export const lineMark = (line: number) => `\f${LINE_ATTRIBUTE}="${line}"`;

export const LINE_MARKS = new RegExp(`\f${LINE_ATTRIBUTE}="\\d+"`, 'g');

/** Marks where the parser takes a break: just before the page's first script. */
export const PARSER_BREAK = '<!--tagwren-break-->';

/** What guarded code calls. A site is a place in a file, as in `12:app.js`. */
export interface GuardHooks {
  begin(site: string): void;
  /** Gives how many more rounds the loop may make before it asks again. */
  loop(site: string): number;
  call(site: string): void;
  /** Guards text that is about to be evaluated. */
  code(site: string, code: unknown): unknown;
  /** Present only on pages that evaluate text, since it needs a parser. */
  guardText?(code: string, site: string): string;
  /** Present once the page is stopped, and never settles. */
  ended?: Promise<never>;
  failLate(thrown: unknown): never;
  logFrom(site: string): [];
  rethrow(thrown: unknown): never;
  specifier(fromPath: string, specifier: unknown): unknown;
  location(value: unknown): unknown;
  assign(current: unknown, address: unknown): unknown;
}

/** Lexical, so that `window` lists neither and the engine reads them fast. */
export const GUARD_DECLARATIONS = 'let __twFuel=0;const __tw={};';

/** Fenced by comments, so that `removeInjected` gives the user's text back. */
export const injected = (code: string) => `/*tw(*/${code}/*)tw*/`;

export const removeInjected = (text: string) =>
  text.replace(/\/\*tw\(\*\/.*?(?:\/\*\)tw\*\/|$)/g, '');

const QUOTED_INJECTION =
  /(?:\/\*tw\(\*\/|__tw\.location\().*?(?:\/\*\)tw\*\/|(?='[),])|$)|\n\/\/# sourceURL=\S*?(?='[),])/g;

/** Errors quote the failing code. WebKit cuts it wherever its expression ends. */
export const removeQuotedInjected = (message: string) =>
  message
    .replaceAll('__tw.location(...)', 'location')
    .replace(QUOTED_INJECTION, '');

/** Undefined for code typed into the console, whose path is empty. */
export function placeOfSite(site: string) {
  const [, line, path] = /^(\d+):(.+)$/.exec(site) ?? [];
  return path ? {path, line: Number(line)} : undefined;
}
