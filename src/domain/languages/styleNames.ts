/** The names by which a project's HTML, CSS and scripts find each other. */
export interface StyleNames {
  classes: string[];
  ids: string[];
  /** Custom properties, with their hyphens. */
  variables: string[];
}

const COMMENT = /\/\*[^]*?(\*\/|$)/g;
const STYLE_BLOCK = /<style\b[^<>]*>([^]*?)(?:<\/style|$)/gi;
const STATEMENT = /[^{};]+{?/g;

const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), match => match[1]!);

const selectorsOf = (css: string) =>
  (css.replace(COMMENT, '').match(STATEMENT) ?? [])
    .filter(statement => statement.endsWith('{') && !statement.includes('@'))
    .join('')
    .replace(/\[[^[\]]*]/g, '');

const attributeWords = (html: string, name: string) =>
  captures(html, new RegExp(`\\s${name}=["']([^"'<>]*)["']`, 'gi')).flatMap(
    value => value.match(/\S+/g) ?? [],
  );

const distinct = (...lists: string[][]) => [...new Set(lists.flat())];

export function findStyleNames(type: 'html' | 'css', text: string): StyleNames {
  const html = type === 'html' ? text : '';
  const selectors = selectorsOf(
    type === 'css' ? text : captures(html, STYLE_BLOCK).join('}'),
  );
  return {
    classes: distinct(
      attributeWords(html, 'class'),
      captures(selectors, /\.([a-z_\xc0-\uffff][\w\xc0-\uffff-]*)/gi),
    ),
    ids: distinct(
      attributeWords(html, 'id'),
      captures(selectors, /#([\w\xc0-\uffff-]+)/g),
    ),
    variables: distinct(captures(text, /[\s{;"'](--[\w-]+):/g)),
  };
}
