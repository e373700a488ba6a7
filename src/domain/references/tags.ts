import {Parser} from 'htmlparser2';

export interface Attribute {
  /** With character references decoded. */
  value: string;
  /** The range of the whole attribute. */
  from: number;
  to: number;
  valueFrom: number;
  valueTo: number;
}

export interface Tag {
  name: string;
  /** The range of the opening tag. */
  from: number;
  to: number;
  /** Where another attribute can go. */
  nameEnd: number;
  attributes: Map<string, Attribute>;
  /** Inside a template or noscript, so not part of the page as it loads. */
  dormant: boolean;
  inSvg: boolean;
  /** For script and style: the text, and the end of the closing tag. */
  body?: {text: string; end: number};
}

const TAG_NAME = /<[^\s/>]+/y;
const ATTRIBUTE = /(.[^\s/>=]*)(?:(\s*=\s*)("[^"]*"|'[^']*'|[^\s>]*))?/y;

function matchAt(pattern: RegExp, text: string, offset: number): string[] {
  pattern.lastIndex = offset;
  return pattern.exec(text) ?? [];
}

function attributeAt(html: string, from: number, value: string): Attribute {
  const [whole = '', , , written = ''] = matchAt(ATTRIBUTE, html, from);
  const to = from + whole.length;
  const quote = /^["']/.test(written) ? 1 : 0;
  const valueFrom = to - written.length + quote;
  return {value, from, to, valueFrom, valueTo: to - quote};
}

/** The opening tags that are written in a page, with their offsets. */
export function scanTags(html: string): Tag[] {
  const tags: Tag[] = [];
  const depths = new Map<string, number>();
  const depth = (name: string) => depths.get(name) ?? 0;
  let attributes = new Map<string, Attribute>();

  const parser: Parser = new Parser({
    onopentagname() {
      attributes = new Map();
    },
    onattribute(name, value) {
      if (!attributes.has(name)) {
        attributes.set(name, attributeAt(html, parser.startIndex, value));
      }
    },
    onopentag(name, _values, isImplied) {
      if (!isImplied) {
        const from = html.indexOf('<', parser.startIndex);
        tags.push({
          name,
          from,
          to: parser.endIndex + 1,
          nameEnd: from + (matchAt(TAG_NAME, html, from)[0] ?? '').length,
          attributes,
          dormant: depth('template') + depth('noscript') > 0,
          inSvg: depth('svg') > depth('foreignObject'),
        });
      }
      attributes = new Map();
      depths.set(name, depth(name) + 1);
    },
    onclosetag(name, isImplied) {
      depths.set(name, Math.max(0, depth(name) - 1));
      const tag = tags[tags.length - 1];
      if (tag?.name === name && (name === 'script' || name === 'style')) {
        const unclosedEnd = tag.inSvg ? tag.to : html.length;
        const textEnd = isImplied ? unclosedEnd : parser.startIndex;
        tag.body ??= {
          text: html.slice(tag.to, textEnd),
          end: isImplied
            ? textEnd
            : html.indexOf('>', textEnd) + 1 || html.length,
        };
      }
    },
  });
  parser.end(html);
  return tags;
}

export const attributeOf = (tag: Tag, name: string) =>
  tag.attributes.get(name)?.value;

const CLASSIC_TYPE = /^(?:(?:text|application)\/(?:x-)?(?:java|ecma)script)?$/;

/** Undefined for other tags, and for a script that only holds data. */
export function scriptKindOf(tag: Tag) {
  if (tag.name !== 'script') {
    return undefined;
  }
  const type = attributeOf(tag, 'type')?.trim().toLowerCase() ?? '';
  if (type === 'module' || type === 'importmap') {
    return type;
  }
  return CLASSIC_TYPE.test(type) ? 'script' : undefined;
}
