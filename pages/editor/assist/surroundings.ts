const OPEN_TAG =
  /<([a-z][\w-]*)(\s(?:[^<>"']|"[^"]*"|'[^']*')*)("[^"<]*|'[^'<]*)?$/i;
const GROUP_RULE = /^\s*@(media|supports|layer|container|keyframes)/;

/** The HTML tag that this text ends inside, past its name. */
export function openTagAtEnd(before: string) {
  const [, tag, attributes = '', quoted] = OPEN_TAG.exec(before) ?? [];
  return tag
    ? {tag: tag.toLowerCase(), attributes, value: quoted?.slice(1)}
    : undefined;
}

/** The longest ending whose every character matches. */
export function ending(text: string, character: RegExp): string {
  let start = text.length;
  while (start > 0 && character.test(text[start - 1]!)) {
    start--;
  }
  return text.slice(start);
}

const lastStatement = (css: string) => ending(css, /[^{};]/);

/** The unfinished statement that this CSS ends in, and whether it is in a rule. */
export function cssAtEnd(before: string) {
  const css = before.replace(/\/\*[^]*?\*\//g, '');
  let brace = css.length - 1;
  for (let depth = 0; brace >= 0; brace--) {
    if (css[brace] === '}') {
      depth++;
    } else if (css[brace] === '{' && depth-- === 0) {
      break;
    }
  }
  return {
    statement: lastStatement(css).trimStart(),
    inRule: brace >= 0 && !GROUP_RULE.test(lastStatement(css.slice(0, brace))),
  };
}
