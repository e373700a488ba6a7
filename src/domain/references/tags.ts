import {Parser} from 'htmlparser2';
import {scriptKind} from '../languages/scriptKind';
import {matchAt} from '../text/patterns';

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
const NAME_AND_EQUALS = /[^][^\s/>=]*(?:\s*=\s*)?/y;
const VALUE = /"[^"]*"|'[^']*'|[^\s>]*/y;

function attributeAt(html: string, from: number, value: string): Attribute {
  const name = matchAt(NAME_AND_EQUALS, html, from);
  const start = from + name.length;
  const written = name.includes('=', 1) ? matchAt(VALUE, html, start) : '';
  const to = start + written.length;
  const quote = /^["']/.test(written) ? 1 : 0;
  return {value, from, to, valueFrom: start + quote, valueTo: to - quote};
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
          nameEnd: from + matchAt(TAG_NAME, html, from).length,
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

/** Undefined for any other tag. */
export const scriptKindOf = (tag: Tag) =>
  tag.name === 'script' ? scriptKind(attributeOf(tag, 'type')) : undefined;

/** An attribute as markup, whatever its value holds. */
export const attributeMarkup = (name: string, value: string) =>
  `${name}="${value.replace(/&/g, '&amp;').replace(/"/g, '&quot;')}"`;
