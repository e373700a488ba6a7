import {history, insertNewlineAndIndent, undo} from '@codemirror/commands';
import {indentOnInput} from '@codemirror/language';
import fc from 'fast-check';
import {autoClosing} from '../../../pages/editor/autoClosing';
import {languageOf} from '../../../pages/editor/languages';
import {typeText} from '../../../pages/editor/typing';
import {editorWith, loadBuiltLanguage} from '../../support/editorState';
import {propertyRuns} from '../../support/property';

beforeAll(() => loadBuiltLanguage('html'));

function type(before, keys, fileType = 'html') {
  const view = editorWith(before, [
    autoClosing(),
    languageOf(fileType),
    indentOnInput(),
    history({minDepth: Infinity}),
  ]);
  for (const key of keys) {
    if (key === '\n') {
      insertNewlineAndIndent(view);
    } else {
      typeText(view, key);
    }
  }
  return view;
}

test.each([
  ['‸', '<h1>', '<h1>‸</h1>'],
  ['‸', '<a href="x.html">', '<a href="x.html">‸</a>'],
  ['‸', '<DIV>', '<DIV>‸</DIV>'],
  ['‸', '<my-card>', '<my-card>‸</my-card>'],
  ['‸', '<style>', '<style>‸</style>'],
  [
    '‸<script src="a.js"></script>',
    '<script>',
    '<script>‸</script><script src="a.js"></script>',
  ],
  ['<div>‸</div>', '<div>', '<div><div>‸</div></div>'],
  ['<div><p>‸</p></div>', '<b>', '<div><p><b>‸</b></p></div>'],
  ['<p‸Hi</p>', '>', '<p>‸Hi</p>'],
  ['‸', '<br>', '<br>‸'],
  ['‸', '<IMG src="a.png">', '<IMG src="a.png">‸'],
  ['<svg>‸</svg>', '<path d="M0 0"/>', '<svg><path d="M0 0"/>‸</svg>'],
  ['‸', '<!doctype html>', '<!doctype html>‸'],
  ['‸', '<!-- <b> -->', '<!-- <b> -->‸'],
  ['<p title="‸">', '<b>', '<p title="<b>‸">'],
  ['<script>‸</script>', 'a<b>c', '<script>a<b>c‸</script>'],
  ['<p>‸</p>', '2 > 1', '<p>2 > 1‸</p>'],
])('in %j, typing %j closes only an open tag', (before, keys, after) => {
  expect(type(before, keys).marked()).toBe(after);
});

test.each([
  ['html', '<h1>Hi</h1>'],
  ['html', '<div><span></div>'],
  ['html', '<div><div></div></div>'],
  ['html', '<ul><li><b>Tea</b><li>Jam<br></ul>'],
  ['html', "<p>It's Jo's (new) café</p>"],
  ['html', '<style>a{color:red}</style>'],
  ['html', '<script>if (a) {b("</p>")}</script>'],
  ['css', 'a{content:"}";&:hover{color:red}}'],
  ['js', 'class T{#n=1;f(o){return o?.n??this.#n}}'],
  ['js', 'f(`a ${b[0]} c`, ")")'],
  ['json', '{"a":[1,{"b":""}]}'],
])('%s typed in full comes out as typed: %s', (fileType, text) => {
  expect(type('‸', text, fileType).marked()).toBe(`${text}‸`);
});

test.each([
  ['html', '<ul>\n  <li>Tea</li>\n</ul>'],
  ['html', '<style>\n  p {\n    color: red;\n  }\n</style>'],
  ['css', '@media print {\n  a {\n    color: red;\n  }\n}'],
  ['js', 'on("tap", () => {\n  go([\n    1,\n  ]);\n});'],
  ['json', '{\n  "a": [\n    1\n  ]\n}'],
])(
  '%s typed over several lines is indented and closed once',
  (fileType, text) => {
    expect(type('‸', text.replace(/^ +/gm, ''), fileType).marked()).toBe(
      `${text}‸`,
    );
  },
);

test('a closing tag that the user wrote earlier is never consumed', () => {
  expect(type('<p>a‸</p>', '</p>').marked()).toBe('<p>a</p>‸</p>');
});

test('closing a pasted inner tag leaves the outer closing tag', () => {
  const view = type('‸', '<div>');
  view.dispatch(view.state.update(view.state.replaceSelection('<div>')));
  typeText(view, '</div>');
  expect(view.marked()).toBe('<div><div></div>‸</div>');
});

test('closing a tag early keeps the text that follows', () => {
  const view = type('‸', '<b>bold plain');
  view.dispatch(view.state.update({selection: {anchor: '<b>bold'.length}}));
  typeText(view, '</b>');
  expect(view.marked()).toBe('<b>bold</b>‸ plain');
});

test('a tag closes far beyond where the parser has reached', () => {
  const rows = '<p>Tea</p>\n'.repeat(20_000);
  expect(type(`${rows}‸`, '<h2>').marked().slice(rows.length)).toBe(
    '<h2>‸</h2>',
  );
});

test('a tag just beyond where the parser has reached is not closed twice', () => {
  const rows = '<p>Tea</p>\n'.repeat(400);
  const view = type(`${rows}<h2‸Hot <b>tea</b></h2>`, '>');
  expect(view.marked().slice(rows.length)).toBe('<h2>‸Hot <b>tea</b></h2>');
});

const {markup} = fc.letrec(tie => ({
  markup: fc
    .array(
      fc.oneof(
        {maxDepth: 3},
        fc.constantFrom('Tea', ' ', '(a)', '<br>', "it's"),
        tie('element'),
      ),
      {maxLength: 3},
    )
    .map(parts => parts.join('')),
  element: fc
    .tuple(
      fc.constantFrom('div', 'p', 'b', 'li', 'h1'),
      fc.constantFrom('', ' id="a"', ' hidden'),
      tie('markup'),
    )
    .map(
      ([tag, attribute, inside]) => `<${tag}${attribute}>${inside}</${tag}>`,
    ),
}));

test('any markup comes out as typed, and undoing it restores the original', () => {
  fc.assert(
    fc.property(markup, text => {
      const view = type('<div>‸</div>', text);
      expect(view.marked()).toBe(`<div>${text}‸</div>`);
      while (undo(view));
      expect(view.marked()).toBe('<div>‸</div>');
    }),
    propertyRuns(),
  );
});
