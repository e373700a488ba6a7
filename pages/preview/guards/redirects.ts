import type {AnyNode} from 'acorn';
import type {Wraps} from './Wraps';

const GLOBALS = /^(?:window|document|self|globalThis|top|parent)$/;
const LOCATION_MEMBERS =
  /^(?:href|assign|replace|reload|search|pathname|hash|origin|host|hostname|protocol|toString)$/;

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
export function redirectLocation(node: AnyNode, code: string, wraps: Wraps) {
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
    const left = code.slice(node.left.start, node.left.end).replace(/\s/g, '');
    wraps.add(node.right, `__tw.assign(${left},(`, '))');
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
