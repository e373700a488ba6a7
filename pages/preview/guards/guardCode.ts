import {parse, type AnyNode, type Options, type Program} from 'acorn';
import {nodesInsideOut} from '../../../src/domain/languages/scriptNodes';
import {siteUrl} from '../shared/siteAddress';
import {LoopGuards} from './loops';
import {
  evaluatedText,
  markLogCall,
  opensBlockingRequest,
  redirectLocation,
} from './redirects';
import {awaitsAtTop, reportLateFailure, unmuteErrors} from './webKit';
import {Wraps} from './Wraps';

/** What a script needs the page to be given ahead of time. */
export type Need = 'parser' | 'modules' | 'data';

export interface GuardedCode {
  code: string;
  /** It holds nothing but comments. */
  empty: boolean;
  needs: Need[];
}

interface GuardOptions {
  path: string;
  lineAt(offset: number): number;
  /** A whole script, and not a handler or evaluated text. */
  whole?: boolean;
}

const READINGS: Partial<Options>[] = [
  {sourceType: 'script', allowReturnOutsideFunction: true},
  {sourceType: 'module'},
];

/** Undefined for broken code, which the engine then reports in its own words. */
export function parseCode(code: string): Program | undefined {
  for (const reading of READINGS) {
    try {
      return parse(code, {ecmaVersion: 'latest', ...reading});
    } catch {
      continue;
    }
  }
  return undefined;
}

/** "use strict" counts only while it comes first. */
const afterDirectives = (statements: AnyNode[]) =>
  statements.findLast(each => 'directive' in each)?.end;

/** Makes every loop and function count down to a look at the clock. No line moves. */
export function guardCode(
  code: string,
  {path, lineAt, whole}: GuardOptions,
): GuardedCode {
  const program = parseCode(code);
  const first = program?.body[0];
  if (!program || !first) {
    return {code, empty: Boolean(program), needs: []};
  }
  const wraps = new Wraps();
  const loops = new LoopGuards(code, wraps, !whole);
  const needs = new Set<Need>();
  const site = (node: AnyNode) =>
    JSON.stringify(`${lineAt(node.start)}:${path}`);
  let prologue = whole ? `;__tw.begin(${site(first)});` : '';
  let readsMeta = false;
  let awaits = false;

  nodesInsideOut(program).forEach(nested => {
    const {node} = nested;
    loops.notice(node);
    if (whole) {
      awaits ||= awaitsAtTop(nested);
    } else {
      unmuteErrors(node, wraps);
    }
    switch (node.type) {
      case 'WhileStatement':
      case 'DoWhileStatement':
      case 'ForStatement':
      case 'ForInStatement':
      case 'ForOfStatement':
        loops.guard(node, nested, site(node));
        break;
      case 'FunctionDeclaration':
      case 'FunctionExpression':
      case 'ArrowFunctionExpression': {
        const call = `__tw.call(${site(node)})`;
        const check = node.async
          ? `--__twFuel<0&&(__tw.ended?await __tw.ended:${call})`
          : `--__twFuel<0&&${call}`;
        const {body} = node;
        if (body.type === 'BlockStatement') {
          wraps.insert(
            afterDirectives(body.body) ?? body.start + 1,
            `;${check};`,
          );
        } else {
          wraps.add(body, `(${check},`, ')');
        }
        break;
      }
      case 'ImportExpression':
        if (node.source.type !== 'Literal') {
          needs.add('modules');
          wraps.add(
            node.source,
            `__tw.specifier(${JSON.stringify(path)},(`,
            '))',
          );
        }
        break;
      case 'MetaProperty':
        readsMeta ||= node.meta.name === 'import';
        break;
      default: {
        const text = evaluatedText(node);
        if (text) {
          needs.add('parser');
          wraps.add(text, `__tw.code(${site(node)},(`, '))');
        } else if (opensBlockingRequest(node)) {
          needs.add('data');
        }
        redirectLocation(node, wraps);
        markLogCall(node, code, site, wraps);
      }
    }
  });

  if (awaits) {
    reportLateFailure(program, wraps);
  }
  if (readsMeta) {
    prologue += `import.meta.url=${JSON.stringify(siteUrl(path))};`;
  }
  wraps.insert(afterDirectives(program.body) ?? first.start, prologue);
  return {code: wraps.applyTo(code), empty: false, needs: [...needs]};
}
