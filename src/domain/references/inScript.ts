import {tokenizer, tokTypes, type Token} from 'acorn';
import {isImportAddress} from './addresses';
import type {Reference} from './reference';

const BEFORE_STATIC = /(?:^| )(?:import|from)$/;
const BEFORE_DYNAMIC = /(?:^|[^.] )import \($/;

/** As far as the first mistake, since half-typed code still has imports. */
function* readTokens(code: string): Generator<Token> {
  try {
    yield* tokenizer(code, {ecmaVersion: 'latest'});
  } catch (error) {
    // A regular expression can be nested too deeply for the tokenizer's stack.
    if (!(error instanceof SyntaxError || error instanceof RangeError)) {
      throw error;
    }
  }
}

export function referencesInScript(code: string): Reference[] {
  if (!/\b(?:import|export)\b/.test(code)) {
    return [];
  }
  const references: Reference[] = [];
  let recent: Token[] = [];
  for (const token of readTokens(code)) {
    const from = token.start + 1;
    const to = token.end - 1;
    if (
      token.type === tokTypes.string &&
      isImportAddress(code.slice(from, to))
    ) {
      const before = recent.map(t => code.slice(t.start, t.end)).join(' ');
      const isWholeArgument = /^\s*[,)]/.test(code.slice(to + 1, to + 80));
      if (
        BEFORE_STATIC.test(before) ||
        (BEFORE_DYNAMIC.test(before) && isWholeArgument)
      ) {
        const address = code.slice(from, to).replace(/\\(.)/g, '$1');
        references.push({from, to, address, kind: 'import'});
      }
    }
    recent = [...recent.slice(-2), token];
  }
  return references;
}
