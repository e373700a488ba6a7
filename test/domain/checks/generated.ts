import fc from 'fast-check';

const one = fc.constantFrom;
const some = (item, minLength = 0) => fc.array(item, {minLength, maxLength: 4});
const indented = lines => lines.flat().map(line => `  ${line}`);

const attributes = fc
  .subarray([
    ' class="a b"',
    " title='1 > 0'",
    ' hidden',
    ' lang=en',
    ' data-a="</p>"',
  ])
  .map(list => list.join(''));

/** Valid HTML, as lines: each block's tags have a line of their own. */
export const htmlLines = fc.letrec(tie => ({
  inline: fc.oneof(
    {maxDepth: 3},
    one(
      'Tea',
      '“hi” &amp; bye',
      '<br>',
      '<img alt="" />',
      '<!-- <b> -->',
      '<svg><path d="M0 0"/></svg>',
    ),
    fc
      .tuple(one('span', 'b', 'em', 'code'), attributes, some(tie('inline')))
      .map(([tag, rest, inner]) => `<${tag}${rest}>${inner.join('')}</${tag}>`),
  ),
  block: fc.oneof(
    {maxDepth: 4},
    fc
      .tuple(one('p', 'h2'), tie('inline'))
      .map(([tag, inner]) => [`<${tag}>${inner}</${tag}>`]),
    some(fc.tuple(tie('inline'), one('', '</li>')), 1).map(items => [
      '<ul>',
      ...items.map(([inner, end]) => `  <li>${inner}${end}`),
      '</ul>',
    ]),
    fc
      .tuple(one('div', 'div', 'section'), attributes, some(tie('block'), 1))
      .map(([tag, rest, inner]) => [
        `<${tag}${rest}>`,
        ...indented(inner),
        `</${tag}>`,
      ]),
  ),
  page: some(tie('block'), 1).map(blocks => blocks.flat()),
})).page;

const declaration = one(
  'color: red;',
  'content: "};{";',
  'background: url(https://example.com/a;b.png);',
  'margin: calc(1px + 2%) auto /* } */;',
  '--gap: 4px;',
);

/** Valid CSS, as lines. */
export const cssLines = fc.letrec(tie => ({
  rule: fc
    .tuple(
      one('a:hover', '.b > c', '[d="{"]', '#e::before'),
      some(declaration, 1),
      fc.oneof({maxDepth: 2}, fc.constant([]), some(tie('rule'))),
    )
    .map(([selector, own, nested]) => [
      `${selector} {`,
      ...indented([own, ...nested]),
      '}',
    ]),
  group: some(tie('rule'), 1).map(rules => [
    '@media (min-width: 1px) {',
    ...indented(rules),
    '}',
  ]),
  sheet: some(fc.oneof(tie('rule'), tie('group')), 1).map(rules =>
    rules.flat(),
  ),
})).sheet;

/** Fragments of all four languages, in any order. */
export const soup = fc
  .array(
    fc.oneof(
      one(
        ...'<>/="\'`{}[]():;,\\@#&!*-\n\r\t “”‘’—；｛）（\u00a0\u200b\ufeff\ud83dİ',
      ),
      one(
        ...'<div <p> </p> </div> <li> <b> </b> <svg> <table> <tr> <script> </script> <style> </style> <!-- --> /* */ // url( --a style= onclick= href= src= a 0 true const if import ${'.split(
          ' ',
        ),
      ),
    ),
    {maxLength: 40, size: 'max'},
  )
  .map(parts => parts.join(''));
