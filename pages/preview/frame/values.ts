import {shorten} from '../../../src/domain/text/wording';

const MOST_MEMBERS = 100;
const UNREAD = Symbol('a getter, which only the page may call');

export interface Members {
  shown: [key: string, value: unknown][];
  more: number;
}

export const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const isList = (value: object): value is ArrayLike<unknown> =>
  Array.isArray(value) ||
  (Symbol.iterator in value && 'length' in value && !(value instanceof Node));

function firstOf<Item>(items: Iterable<Item>, most: number): Item[] {
  const first: Item[] = [];
  for (const item of items) {
    if (first.push(item) >= most) {
      break;
    }
  }
  return first;
}

function readMember(owner: object, key: string): unknown {
  return Object.getOwnPropertyDescriptor(owner, key)?.get
    ? UNREAD
    : Reflect.get(owner, key);
}

function keysOf(value: object): string[] {
  const keys: string[] = [];
  // Events, rectangles and the like keep their data on the prototype.
  for (const key in value) {
    if (
      Object.hasOwn(value, key) ||
      typeof readMember(value, key) !== 'function'
    ) {
      keys.push(key);
    }
  }
  return keys;
}

export function membersOf(value: object, most = MOST_MEMBERS): Members {
  const of = (shown: Members['shown'], total: number) => ({
    shown,
    more: total - shown.length,
  });
  const numbered = (items: unknown[], total: number) =>
    of(
      items.map((item, index) => [String(index), item]),
      total,
    );

  if (value instanceof Map) {
    const entries = firstOf(value, most);
    return of(
      entries.map(([key, item]) => [summarise(key, 0), item]),
      value.size,
    );
  }
  if (value instanceof Set) {
    return numbered(firstOf(value, most), value.size);
  }
  if (value instanceof Node) {
    const children = [...value.childNodes].filter(
      child => child.nodeValue?.trim() !== '',
    );
    return of(
      children.slice(0, most).map(child => ['', child]),
      children.length,
    );
  }
  if (isList(value)) {
    const length = Math.min(value.length, most);
    return numbered(
      Array.from({length}, (_item, index) => value[index]),
      value.length,
    );
  }
  const keys = keysOf(value);
  return of(
    keys.slice(0, most).map(key => [key, readMember(value, key)]),
    keys.length,
  );
}

function summariseNode(node: Node): string {
  if (!(node instanceof Element)) {
    return node instanceof Text ? summarise(node.data.trim()) : node.nodeName;
  }
  const attributes = node
    .getAttributeNames()
    .map(name => ` ${name}="${shorten(node.getAttribute(name) ?? '', 60)}"`);
  const text =
    node.childElementCount > 0 ? '…' : shorten(node.textContent ?? '', 60);
  const rest = text && `${text}</${node.localName}>`;
  return `<${node.localName}${attributes.join('')}>${rest}`;
}

function summariseObject(value: object, depth: number): string {
  if (value instanceof Node) {
    return summariseNode(value);
  }
  if ([Error, Date, RegExp, URL].some(type => value instanceof type)) {
    return String(value);
  }
  const name = Object.getPrototypeOf(value)?.constructor?.name ?? 'Object';
  const size =
    value instanceof Map || value instanceof Set ? `(${value.size})` : '';
  const prefix = name === 'Object' || name === 'Array' ? '' : `${name}${size} `;
  const [open, close] = isList(value) ? '[]' : '{}';
  if (depth === 0) {
    return `${prefix}${open}…${close}`;
  }
  const unkeyed = isList(value) || value instanceof Set;
  const {shown, more} = membersOf(
    value,
    unkeyed && depth > 1 ? MOST_MEMBERS : 12,
  );
  const parts = shown.map(([key, member]) => {
    const text = summarise(member, depth - 1);
    return unkeyed
      ? text
      : `${key}${value instanceof Map ? ' =>' : ':'} ${text}`;
  });
  const rest = more > 0 ? [`… ${more} more`] : [];
  return `${prefix}${open}${[...parts, ...rest].join(', ')}${close}`;
}

/** A value on one line, with `depth` levels of what is inside it. */
export function summarise(value: unknown, depth = 2): string {
  if (isObject(value)) {
    try {
      return summariseObject(value, depth);
    } catch {
      // Another origin's window, or a proxy that refuses to be read.
      return '{…}';
    }
  }
  switch (typeof value) {
    case 'string':
      return JSON.stringify(shorten(value, depth > 1 ? 10_000 : 200));
    case 'bigint':
      return `${value}n`;
    case 'function':
      return `ƒ ${value.name}()`;
    default:
      return value === UNREAD
        ? '(…)'
        : Object.is(value, -0)
          ? '-0'
          : String(value);
  }
}
