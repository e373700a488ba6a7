// What WebKit needs so that the console can say what went wrong, and where.
import type {AnyNode, Program} from 'acorn';
import type {Nested} from '../../../src/domain/languages/scriptNodes';
import type {Wraps} from './Wraps';

const RETHROW = '}catch(e){__tw.rethrow(e)}';

function putInTry(statements: AnyNode[], ending: string, wraps: Wraps) {
  const [first, last] = [statements[0], statements.at(-1)];
  if (first && last) {
    wraps.add({start: first.start, end: last.end}, 'try{', ending);
  }
}

/**
 * Of code that has no file, such as an `onclick`, WebKit reports only "Script
 * error." Thrown again by the prelude, the same error is reported in full.
 */
export function unmuteErrors(node: AnyNode, wraps: Wraps) {
  const body = 'params' in node && !node.async ? node.body : undefined;
  const block = node.type === 'Program' ? node : body;
  if (block?.type === 'Program' || block?.type === 'BlockStatement') {
    const statements = block.body.filter(each => !('directive' in each));
    // In a block, a function would no longer be declared for the code around it.
    if (!statements.some(({type}) => type === 'FunctionDeclaration')) {
      putInTry(statements, RETHROW, wraps);
    }
  } else if (block) {
    wraps.add(block, '(()=>{try{return(', `)${RETHROW}})()`);
  }
}

function isInFunction(around: Nested | undefined) {
  while (around && !('params' in around.node)) {
    around = around.outer;
  }
  return around !== undefined;
}

export const awaitsAtTop = ({node, outer}: Nested) =>
  (node.type === 'AwaitExpression' ||
    (node.type === 'ForOfStatement' && node.await)) &&
  !isInFunction(outer);

/**
 * WebKit says nothing when a module fails after an `await`. Only a module that
 * starts with its imports and exports nothing can be put in a `try`.
 */
export function reportLateFailure({body}: Program, wraps: Wraps) {
  const rest = body.slice(
    body.findIndex(({type}) => type !== 'ImportDeclaration'),
  );
  if (!rest.some(({type}) => /^(?:Import|Export)/.test(type))) {
    putInTry(rest, '}catch(e){__tw.failLate(e)}', wraps);
  }
}
