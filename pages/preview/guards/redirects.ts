import type {AnyNode} from 'acorn';
import type {Wraps} from './Wraps';

const GLOBALS = /^(?:window|document|self|globalThis|top|parent)$/;
const LOCATION_MEMBERS =
  /^(?:href|assign|replace|reload|search|pathname|hash|origin|host|hostname|protocol|toString)$/;
const LOG_METHODS = /^(?:log|warn|error|info|debug|table|dir)$/;

function propertyName(node: AnyNode): string {
  return node.type === 'MemberExpression' &&
    !node.computed &&
    node.property.type === 'Identifier'
    ? node.property.name
    : '';
}

/** `name` for both `name` and `window.name`. */
function globalName(node: AnyNode): string {
  if (node.type === 'Identifier') {
    return node.name;
  }
  return node.type === 'MemberExpression' &&
    !node.optional &&
    node.object.type === 'Identifier' &&
    GLOBALS.test(node.object.name)
    ? propertyName(node)
    : '';
}

const isCall = (node: AnyNode) =>
  node.type === 'CallExpression' || node.type === 'NewExpression';

/**
 * No script can replace `location`, so its uses go through a hook, which gives
 * a stand-in for the real one and leaves a variable of that name alone.
 */
export function redirectLocation(node: AnyNode, wraps: Wraps) {
  const used =
    node.type === 'MemberExpression' &&
    LOCATION_MEMBERS.test(propertyName(node))
      ? node.object
      : isCall(node) &&
        globalName(node.callee) === 'URL' &&
        node.arguments.at(-1);
  if (used && globalName(used) === 'location') {
    wraps.add(used, '__tw.location(', ')');
  } else if (
    node.type === 'AssignmentExpression' &&
    node.operator === '=' &&
    globalName(node.left) === 'location'
  ) {
    const {left} = node;
    const owner = 'object' in left ? `${globalName(left.object)}.` : '';
    wraps.add(node.right, `__tw.assign(${owner}location,(`, '))');
  }
}

/**
 * Has `console.log` name its own line, by a last argument that spreads to nothing.
 * WebKit's stacks are slow to read, and lack a strict function that ends in a call.
 */
export function markLogCall(
  node: AnyNode,
  code: string,
  site: (node: AnyNode) => string,
  wraps: Wraps,
) {
  if (
    node.type === 'CallExpression' &&
    node.callee.type === 'MemberExpression' &&
    globalName(node.callee.object) === 'console' &&
    LOG_METHODS.test(propertyName(node.callee))
  ) {
    const end = node.end - 1;
    const start = node.arguments.at(-1)?.end ?? node.start;
    const gap = /^[\s)]*(,?)\s*$/.exec(code.slice(start, end));
    if (gap) {
      wraps.add(
        {start, end},
        '',
        `${gap[1] ? '' : ','}...__tw.logFrom(${site(node)})`,
      );
    }
  }
}

/** The argument, if any, that this node runs as code. */
export function evaluatedText(node: AnyNode): AnyNode | undefined {
  if (!isCall(node)) {
    return undefined;
  }
  const name = globalName(node.callee);
  const text = node.arguments.at(name === 'Function' ? -1 : 0);
  const isTimerText =
    /^set(?:Timeout|Interval)$/.test(name) &&
    /Literal$|^Binary/.test(text?.type ?? '');
  return (name === 'eval' || name === 'Function' || isTimerText) &&
    text?.type !== 'SpreadElement'
    ? text
    : undefined;
}

/** As in `request.open('GET', path, false)`. */
export function opensBlockingRequest(node: AnyNode): boolean {
  const third =
    isCall(node) && propertyName(node.callee) === 'open' && node.arguments[2];
  return Boolean(third && third.type === 'Literal' && third.value === false);
}
