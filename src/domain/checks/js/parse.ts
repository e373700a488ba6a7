import {parse, type Options, type Token} from 'acorn';

/** `handler` is the code of an attribute such as onclick. */
export type JsKind = 'classic' | 'module' | 'handler';

export interface ParseFailure {
  at: number;
  /** In acorn's words. */
  reason: string;
  kind: JsKind;
}

const OPTIONS: Record<JsKind, Partial<Options>> = {
  classic: {},
  module: {sourceType: 'module'},
  handler: {allowReturnOutsideFunction: true},
};

export function findFailure(
  code: string,
  kind: JsKind,
  onToken?: (token: Token) => void,
): ParseFailure | undefined {
  try {
    parse(code, {ecmaVersion: 'latest', onToken, ...OPTIONS[kind]});
    return undefined;
  } catch (error) {
    const {message, pos} = error as Error & {pos?: number};
    // Code nested too deeply for the parser's stack may well be right.
    return pos === undefined || message.includes('stack space')
      ? undefined
      : {at: pos, reason: message.replace(/ \(\d+:\d+\)$/, ''), kind};
  }
}
