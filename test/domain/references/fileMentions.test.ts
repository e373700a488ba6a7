import fc from 'fast-check';
import {isInBody, withTagIn} from '../../../src/domain/languages/pageTags';
import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {relativeAddress} from '../../../src/domain/references';
import {
  pathsMentioned,
  withMovedAddresses,
} from '../../../src/domain/references/fileMentions';
import {propertyRuns} from '../../support/property';

const sourceOf = name => ({name, type: fileTypeOf(name)});

const MOVES = new Map([
  ['a.html', 'pages/a.html'],
  ['me.png', 'img/my cat.png'],
  ['js/n.js', 'js/m.js'],
  ['d.json', 'data/d.json'],
  ['style.css', 'style.css'],
]);

test.each([
  [
    'index.html',
    '<a href="a.html?x=1&amp;y#me">a.html</a>',
    '<a href="pages/a.html?x=1&amp;y#me">a.html</a>',
  ],
  [
    'index.html',
    '<img src=/me.png srcset="./me.png 2x">',
    '<img src=/img/my%20cat.png srcset="./img/my%20cat.png 2x">',
  ],
  [
    'a.html',
    '<link rel="stylesheet" href="style.css">',
    '<link rel="stylesheet" href="../style.css">',
  ],
  [
    'a.html',
    '<script>fetch("d.json")</script>',
    '<script>fetch("../data/d.json")</script>',
  ],
  [
    'js/app.js',
    'import "./n.js"; fetch(`d.json`)',
    'import "./m.js"; fetch(`data/d.json`)',
  ],
  [
    'page.php',
    '<?php $a ?><img src="me.png">',
    '<?php $a ?><img src="img/my%20cat.png">',
  ],
  ['notes.md', '![me.png](me.png "Me")', '![me.png](img/my%20cat.png "Me")'],
])('in %s, %s is mended', (name, before, after) => {
  expect(withMovedAddresses(sourceOf(name), before, MOVES)).toBe(after);
});

test('addresses that still work, or never did, are left as written', () => {
  const text = `<a href="#top"></a><a href="a.html"></a><a href="gone.html"></a>
    <link href="/style.css"><img src="https://x.test/me.png"><!-- <img src="me.png"> -->`;
  expect(withMovedAddresses(sourceOf('a.html'), text, MOVES)).toBe(text);
});

test('after any move of either file, an address leads to the same file', () => {
  const path = ending =>
    fc
      .array(
        fc.constantFrom('a', 'b c', '50%', 'é', "it's", '(1)', '#', 'a&b'),
        {minLength: 1, maxLength: 3},
      )
      .map(segments => segments.join('/') + ending);
  fc.assert(
    fc.property(
      path('.html'),
      path('.html'),
      path('.js'),
      path('.js'),
      (page, newPage, file, newFile) => {
        const address = relativeAddress(page, file);
        const text = `<a href=${address} style="top:url(${address})"></a>
        <script type="module">import './${address}'</script>`;
        const moves = new Map([
          [page, newPage],
          [file, newFile],
        ]);
        const mended = withMovedAddresses(sourceOf(page), text, moves);
        expect([...pathsMentioned(sourceOf(newPage), mended)]).toEqual([
          newFile,
        ]);
      },
    ),
    propertyRuns(200),
  );
});

test.each([
  ['head', ' <HEAD>\n </HEAD>', ' <HEAD>\n   <x>\n </HEAD>'],
  [
    'head',
    '<head><!-- </head> --></head>',
    '<head><!-- </head> -->\n<x>\n</head>',
  ],
  ['head', '<!DOCTYPE html>\n<p>a', '<!DOCTYPE html>\n<x>\n<p>a'],
  ['head', '<p>a', '<x>\n<p>a'],
  [
    'body',
    '<body><script>"</body>"</script>\n</body>',
    '<body><script>"</body>"</script>\n  <x>\n</body>',
  ],
  ['body', '<p>a', '<p>a\n<x>\n'],
  ['body', '', '<x>\n'],
])(
  'a tag for the %s of %j goes where a browser takes it so',
  (part, before, after) => {
    expect(withTagIn(before, part, '<x>')).toBe(after);
  },
);

test('only a cursor between the body tags is in the body', () => {
  const page = '<!doctype html>\n<head>\n</head>\n<body>\n<p>\n</body>\n';
  const lines = [1, 2, 3, 4, 5, 6, 7];
  expect(lines.filter(line => isInBody(page, {line, column: 1}))).toEqual([
    5, 6,
  ]);
  expect(isInBody('<p>', {line: 1, column: 1})).toBe(true);
});
