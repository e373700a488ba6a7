import {testMistakes, testValid} from './support';

describe('valid CSS has no problems', () =>
  testValid('css', [
    '',
    'a{content:"}";&:hover{color:red}}',
    'a { b:hover { top: 0 } @media (width > 1px) { top: 1px; } left: 0 }',
    '/* } */ a /* { */ { color /* ; */ : red;; } /**/',
    'a::after { content: "\\"}" \'“\' "a\\\nb"; }',
    "a { background: url(data:image/png;base64,AA//{=), url( 'a).png' ) }",
    '@import url(https://example.com/a?b=1;2);@layer a, b;@import "c"',
    '.sm\\:a\\{, .\\31 0, [a="]"], .é { top: 0 }',
    ':root { --a: { b c; d }; --e:; --f: g h: i }',
    'a { color: if(style(--a: 1): red; else: blue) }',
    '@font-face { font-family: A } @keyframes a { from { top: 0 } 50% { top: 1px } }',
    '@supports (display: grid) and (not (top: 0)) { a { top: 0 } }',
    'a { *zoom: 1; filter: progid:DX.a(b=1) progid:DX.c(d=2) }',
    '\ufeff<!-- a { top: 0 } -->',
    'a { line-height: 2; margin: 0 -0.0; width: calc(2 * 1px); flex: 1 1 0 }',
    'a { --colour: 1 px; grid-area: centre; font: 1em/2 Em }',
    'a {\r\n  top: 0;\r\n};',
  ]));

describe('braces', () =>
  testMistakes('css', [
    ['a ⟦{⟧ top: 0;', 'after a on line 1 is never closed', 'a { top: 0;}'],
    [
      'a ⟦{⟧\n  top: 0;\n\nb {\n  top: 0;\n}',
      'never closed',
      'a {\n  top: 0;\n}\n\nb {\n  top: 0;\n}',
    ],
    [
      '@media print {\n  a ⟦{⟧\n    top: 0;\n}',
      'after a on line 2',
      '@media print {\n  a {\n    top: 0;\n  }\n}',
    ],
    [
      '@media print ⟦{⟧\n  a { top: 0 }\nb { top: 0 }',
      'never closed',
      '@media print {\n  a { top: 0 }\n}\nb { top: 0 }',
    ],
    ['a⟦{⟧top:0;b{top:0}', 'never closed'],
    ['a { top: 0 }⟦}⟧', 'no { to close', 'a { top: 0 }'],
    [
      '⟦a:hover⟧\n  top: 0;\n  left: 0;\n}',
      'needs a {',
      'a:hover {\n  top: 0;\n  left: 0;\n}',
    ],
    ['⟦color: red⟧;', "isn't a whole rule"],
    ['a {}⟦;⟧ b {}', 'skip the next rule', 'a {} b {}'],
  ]));

describe('declarations', () =>
  testMistakes('css', [
    ['a { ⟦color⟧ red; }', 'needs a colon', 'a { color: red; }'],
    [
      'a { ⟦background⟧ url(https://a/b) }',
      'needs a colon',
      'a { background: url(https://a/b) }',
    ],
    ['a { ⟦color⟧ = red }', 'needs a colon', 'a { color: red }'],
    ['a { ⟦color⟧ }', "isn't a whole declaration"],
    ['a { ⟦color⟧: ; }', 'Write a value'],
    [
      'a {\n  color: ⟦red⟧\n  top: 0;\n}',
      'color on line 2 needs a semicolon',
      'a {\n  color: red;\n  top: 0;\n}',
    ],
    [
      'a { color: rgb⟦(⟧0, 0, 0; }',
      'never closed',
      'a { color: rgb(0, 0, 0); }',
    ],
    ['a { top: calc⟦(⟧1px + 2px }', 'never closed'],
    ['a { top: 0⟦)⟧ }', 'matches no opening'],
    ['a { content: ⟦"a⟧; }\nb {}', 'closing "'],
    ['a { ⟦/*⟧ note }', 'needs */'],
    ["⟦// it's red⟧\na {}", "doesn't start a comment", "/* it's red */\na {}"],
  ]));

describe('declarations that browsers drop in silence', () =>
  testMistakes('css', [
    ['a { margin: 0 ⟦10 px⟧ }', 'no space', 'a { margin: 0 10px }'],
    ['a { font-size: ⟦20⟧; }', 'needs a unit'],
    ['a { ⟦border-colour⟧: red }', 'spells it', 'a { border-color: red }'],
    ['a { text-align: ⟦centre⟧ }', 'spells it', 'a { text-align: center }'],
  ]));

describe('pasted look-alikes', () =>
  testMistakes('css', [
    ['a { content: ⟦“}”⟧ }', 'curly', 'a { content: "}" }'],
    [
      'a { background: url(⟦‘a.png’⟧) }',
      'curly',
      "a { background: url('a.png') }",
    ],
    ['a {\n⟦\u00a0⟧\u00a0top:\u00a00 }', 'more like it', 'a {\n  top: 0 }'],
    ['a { col⟦\u200b⟧or: red }', 'invisible', 'a { color: red }'],
    ['a { font⟦–⟧size: 1px }', 'looks like -', 'a { font-size: 1px }'],
    ['a { top: var(⟦—⟧a) }', 'looks like --', 'a { top: var(--a) }'],
    ['a { top: 0⟦；⟧left: 0 }', 'looks like ;', 'a { top: 0;left: 0 }'],
    ['a { top⟦：⟧0 }', 'looks like :', 'a { top:0 }'],
  ]));
