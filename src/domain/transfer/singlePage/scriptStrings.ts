import {parse, type AnyNode} from 'acorn';
import {nodesInsideOut} from '../../languages/scriptNodes';

/** Stands for a part of a string that is only known when the script runs. */
export const GAP = '\0';

/** A literal, a template or a run of `+`, which may be a file's address. */
export interface ScriptString {
  from: number;
  to: number;
  text: string;
  /** The function that it is the first argument of, as written. */
  passedTo?: string;
  /** Resolved against the module, as in `new URL('a.png', import.meta.url)`. */
  fromModule: boolean;
}

const STRING_TYPES = ['Literal', 'TemplateLiteral', 'BinaryExpression'];
const SHOWN_AS_TEXT = /\.(textContent|innerText|value|download|alt|title)$/;
const TAKES_TEXT =
  /^(console\.\w+|alert|confirm|prompt|\w*Error)$|\.(\w+sWith|includes|indexOf|match|(get|set|remove)Item)$/;

function parseEither(code: string): AnyNode | undefined {
  for (const sourceType of ['module', 'commonjs'] as const) {
    try {
      return parse(code, {ecmaVersion: 'latest', sourceType});
    } catch (error) {
      if (!(error instanceof SyntaxError)) {
        throw error;
      }
    }
  }
  return undefined;
}

const isSum = (node?: AnyNode) =>
  node?.type === 'BinaryExpression' && node.operator === '+';

function textOf(node: AnyNode): string {
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'string' ? node.value : GAP;
    case 'TemplateLiteral':
      return node.quasis.map(({value}) => value.cooked).join(GAP);
    case 'BinaryExpression':
      return isSum(node) ? textOf(node.left) + textOf(node.right) : GAP;
    default:
      return GAP;
  }
}

/** The strings of a script, less those that are plainly not loaded. None if it does not parse. */
export function findScriptStrings(code: string): ScriptString[] {
  const strings: ScriptString[] = [];
  const written = ({start, end}: AnyNode) => code.slice(start, end);

  function isOnlyText(node: AnyNode, parent: AnyNode) {
    switch (parent.type) {
      case 'AssignmentExpression':
        return SHOWN_AS_TEXT.test(written(parent.left));
      case 'TaggedTemplateExpression':
      case 'ExpressionStatement':
      case 'ImportAttribute':
        return true;
      case 'MemberExpression':
        return parent.object === node;
      default:
        // What a module imports is embedded through the import map.
        return 'source' in parent || isSum(parent);
    }
  }

  function visit(node: AnyNode, parent: AnyNode) {
    if (isOnlyText(node, parent)) {
      return;
    }
    const call =
      'callee' in parent && parent.arguments[0] === node ? parent : undefined;
    const passedTo = call && written(call.callee);
    const base = call?.arguments[1];
    if (!TAKES_TEXT.test(passedTo ?? '')) {
      strings.push({
        from: node.start,
        to: node.end,
        text: textOf(node),
        passedTo,
        fromModule: base !== undefined && written(base) === 'import.meta.url',
      });
    }
  }

  const program = parseEither(code);
  for (const {node, outer} of program ? nodesInsideOut(program) : []) {
    if (outer && STRING_TYPES.includes(node.type)) {
      visit(node, outer.node);
    } else if (node.type === 'Property' && !node.computed) {
      // A key must change with the strings that look it up.
      visit(node.key, node);
    }
  }
  return strings;
}
