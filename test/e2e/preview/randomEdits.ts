import fc from 'fast-check';

const SEED = 20270107;
const RUNS = 40;

const SHEET = `p{color:red}\n.a{width:1px}\n::nothing{top:0}\n/* } */
@media (min-width:1px){b{color:blue}}\ni{content:"}";&:hover{top:0}}
u{background:url(#a)}\n@layer x;\nhr{margin:var(--a);margin-top:0}\n`;

const SHEET_PIECES = [
  ...['q{top:1px}', 'q{}s{left:0}', '\n', ' ', 'x', ';', '{', '}', '(', ')'],
  ...['[', '"', "'", '\\', '/*', '*/', '<!--', 'url(', '@layer y;', '--b:{}'],
  ...['@import "data:text/css,";', '@media print{', '@keyframes k{to{top:0}}'],
];

const PAGE = `<h1>One</h1>\n<p class="a">Two <b>three</b></p>\n<img src="lemon.png">
<ul><li>a<li>b</ul>\n<table><tr><td>1</table>\n<form><input name="nextSibling"></form><hr>`;

const PAGE_PIECES = [
  ...['x', ' ', '\n', '<', '>', '"', '&amp', '<p>', '</p>', '<b>', '</b>'],
  ...['<div>', '<li>', '<td>', '<table>', '<!--', '<svg>', '<textarea>'],
  ...['<b><b><b><b><p>', '<input value="v">', '<img src="lemon.png">'],
];

/** Each differs from the text in one place. */
function editsOf(text, pieces, numRuns) {
  const ends = [...text.matchAll(/[}>]/g)].map(({index}) => index + 1);
  const edit = fc.tuple(
    fc.oneof(fc.nat(text.length), fc.constantFrom(0, ...ends)),
    fc.constantFrom(0, 0, 1, 9),
    fc.constantFrom(...pieces),
  );
  return fc
    .sample(fc.noBias(edit), {seed: SEED, numRuns})
    .map(
      ([at, cut, piece]) => text.slice(0, at) + piece + text.slice(at + cut),
    );
}

export const SHEET_EDITS = [
  SHEET,
  ...editsOf(SHEET, SHEET_PIECES, RUNS).flatMap(edit => [edit, SHEET]),
];

export const PAGE_EDITS = [PAGE, ...editsOf(PAGE, PAGE_PIECES, RUNS)];
