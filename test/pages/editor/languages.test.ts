import {ensureSyntaxTree, syntaxTree} from '@codemirror/language';
import {languageAtCursor, languageOf} from '../../../pages/editor/languages';
import {treeAround} from '../../../pages/editor/nearbyTree';
import {editorWith, loadBuiltLanguage} from '../../support/editorState';

beforeAll(() => loadBuiltLanguage('php'));

test.each([
  ['html', '<p>‸</p>', 'html'],
  ['html', '<style>‸</style>', 'css'],
  ['html', '<style>a‸</style>', 'css'],
  ['html', '<style>a{}</style>‸', 'html'],
  ['html', '<p style="color‸">', 'css'],
  ['html', '<SCRIPT>‸</SCRIPT>', 'js'],
  ['html', '<script>\n  ‸\n</script>', 'js'],
  ['php', '<p><?php echo ‸ ?></p>', 'php'],
  ['php', '<p>a‸<?php echo 1 ?></p>', 'html'],
  ['json', '{‸}', 'json'],
])('in %s, the cursor in %j is in %s', (fileType, marked, language) => {
  const {state} = editorWith(marked, languageOf(fileType));
  ensureSyntaxTree(state, state.doc.length, Infinity);
  expect(languageAtCursor(state.update().state, fileType)).toBe(language);
});

test.each([
  ['html', '', '<p class="note">Tea</p>\n', 'class', 'AttributeName'],
  ['html', '<script>\n', 'const cups = 2;\n', 'const', 'const'],
  ['html', '<style>\n', 'p { color: red; }\n', 'color', 'PropertyName'],
  ['html', '<script></script>', '<b>const</b>', 'const', 'Text'],
  ['css', '', 'p{color:red}', 'color', 'PropertyName'],
  ['js', '', 'function brew() {\n  return "tea";\n}\n', 'return', 'return'],
  ['json', '[', '{\n  "cups": 25\n},\n', '25', 'Number'],
])(
  '%s after %j is understood ahead of the full parse',
  (fileType, start, row, word, node) => {
    const text = start + row.repeat(20_000);
    const {state} = editorWith(`‸${text}`, languageOf(fileType));
    const middle = text.indexOf(word, text.length / 2);
    const {tree, offset} = treeAround(state, middle, middle + 2000);
    expect(syntaxTree(state).length).toBeLessThan(middle);
    expect(tree.length).toBeLessThan(5000);
    expect(tree.resolveInner(middle - offset, 1).name).toBe(node);
  },
);

test('far from the parsed part, the language follows a tag typed far above', () => {
  const text = '<p>Two cups</p>\n'.repeat(20_000);
  const view = editorWith(`‸${text}`, languageOf('html'));
  function languageAfter(from, insert) {
    view.dispatch(view.state.update({changes: {from, insert}}));
    return treeAround(view.state, 300_000, 302_000).tree.topNode.name;
  }
  expect(languageAfter(0, '')).toBe('Document');
  expect(languageAfter(100_000, '<SCRIPT>')).toBe('Script');
  expect(languageAfter(200_000, '</script>')).toBe('Document');
});
