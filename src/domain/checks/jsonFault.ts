import {printParseErrorCode, visit} from 'jsonc-parser/lib/esm/main.js';

export interface Fault {
  code: ReturnType<typeof printParseErrorCode>;
  from: number;
  to: number;
  /** The innermost bracket that is open there. */
  bracket?: number;
}

/** The start of a text, up to a comma, that is known to hold no fault. */
export interface SoundPart {
  end: number;
  /** The brackets that are open there. */
  open: number[];
}

export const NOTHING_SOUND: SoundPart = {end: 0, open: []};

/** A few characters that leave a parser in the state that the whole part would. */
export const standInFor = (text: string, {open}: SoundPart) =>
  open.map(at => (text[at] === '[' ? '[' : '{"":')).join('') +
  (open.length > 0 ? '0' : '');

export function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** JSON.parse often gives no position, so a second parser finds it. */
export function findFault(
  text: string,
  sound = NOTHING_SOUND,
): Fault | undefined {
  const standIn = standInFor(text, sound);
  const shift = sound.end - standIn.length;
  const open = [...sound.open];
  let fault: Fault | undefined;
  const enter = (offset: number) => {
    if (offset >= standIn.length) {
      open.push(offset + shift);
    }
  };
  const leave = (offset: number) => offset + shift < text.length && open.pop();
  try {
    visit(
      standIn + text.slice(sound.end),
      {
        onObjectBegin: enter,
        onArrayBegin: enter,
        onObjectEnd: leave,
        onArrayEnd: leave,
        onError(error, offset, length) {
          const from = offset + shift;
          const code = printParseErrorCode(error);
          fault = {code, from, to: from + length, bracket: open.pop()};
          throw new SyntaxError(code);
        },
      },
      {disallowComments: true},
    );
  } catch (error) {
    // It stops at the first fault, or when nesting uses up the stack.
    if (!fault && !(error instanceof RangeError)) {
      throw error;
    }
    fault ??= {code: '<unknown ParseErrorCode>', from: 0, to: 1};
  }
  return fault;
}
