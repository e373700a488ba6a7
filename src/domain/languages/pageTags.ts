import {Parser} from 'htmlparser2';

/** Where `head`, `/head` and so on stand, for the tags that the text really has. */
function landmarksOf(html: string) {
  const found = new Map<string, {start: number; end: number}>();
  const note = (name: string, implied = false) => {
    if (!implied && !found.has(name)) {
      found.set(name, {start: parser.startIndex, end: parser.endIndex + 1});
    }
  };
  const parser: Parser = new Parser({
    onprocessinginstruction: name => note(name.toLowerCase()),
    onopentag: (name, _attributes, implied) => note(name, implied),
    onclosetag: (name, implied) => note(`/${name}`, implied),
  });
  parser.end(html);
  return found;
}

function insertLine(html: string, at: number, tag: string) {
  const lineStart = at === 0 ? 0 : html.lastIndexOf('\n', at - 1) + 1;
  const lead = html.slice(lineStart, at);
  if (lead.trim() !== '') {
    const lineEnd = html[at] === '\n' ? '' : '\n';
    return `${html.slice(0, at)}\n${tag}${lineEnd}${html.slice(at)}`;
  }
  const indent = html.startsWith('</', at) ? `${lead}  ` : lead;
  return `${html.slice(0, lineStart)}${indent}${tag}\n${html.slice(lineStart)}`;
}

/** Adds a line at the end of the head or body, even where their tags are left out. */
export function withTagIn(html: string, part: 'head' | 'body', tag: string) {
  const marks = landmarksOf(html);
  const inHead =
    (marks.get('/head') ?? marks.get('body'))?.start ??
    (marks.get('head') ?? marks.get('html') ?? marks.get('!doctype'))?.end ??
    0;
  const inBody =
    (marks.get('/body') ?? marks.get('/html'))?.start ?? html.length;
  return insertLine(html, part === 'head' ? inHead : inBody, tag);
}

/** False in the head, and before or after the page. */
export function isInBody(html: string, cursor: {line: number; column: number}) {
  const above = html.split('\n', cursor.line - 1);
  const offset = above.reduce(
    (sum, line) => sum + line.length + 1,
    cursor.column - 1,
  );
  const marks = landmarksOf(html);
  const start =
    marks.get('body') ?? marks.get('/head') ?? marks.get('!doctype');
  return (
    offset >= (start?.end ?? 0) &&
    offset <= (marks.get('/body')?.start ?? html.length)
  );
}

const MODULE_SYNTAX = /^[ \t]*(import(\s+[\w$]|\s*["'{*])|export[\s{*])/m;

/** The page with a style sheet or script linked where each usually goes. */
export function withLinkTo(
  html: string,
  address: string,
  linked: {type: string; text: string},
) {
  const type = MODULE_SYNTAX.test(linked.text) ? ' type="module"' : '';
  return linked.type === 'css'
    ? withTagIn(html, 'head', `<link rel="stylesheet" href="${address}">`)
    : withTagIn(html, 'body', `<script${type} src="${address}"></script>`);
}
