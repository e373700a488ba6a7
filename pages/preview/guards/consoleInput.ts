import {splice} from '../../../src/domain/references/splice';
import {guardCode, parseCode} from './guardCode';

/** A `let` or `const` would end with the line that was typed. */
function keepDeclarations(code: string): string {
  const changes = (parseCode(code)?.body ?? []).flatMap(node =>
    node.type === 'VariableDeclaration'
      ? {from: node.start, to: node.start + node.kind.length, insert: 'var'}
      : [],
  );
  return splice(code, changes);
}

/** Reads a typed line as browsers' consoles do, and guards it. */
export function prepareConsoleInput(typed: string): string {
  const expression = `(${typed.replace(/;\s*$/, '')}\n)`;
  const readings = [
    /\bawait\b/.test(typed) && `(async () => ${expression})()`,
    /^\s*\{/.test(typed) && expression,
  ];
  const code =
    readings.find(reading => reading && parseCode(reading)) ||
    keepDeclarations(typed);
  return guardCode(code, {path: '', lineAt: () => 0}).code;
}
