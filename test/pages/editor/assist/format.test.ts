import fc from 'fast-check';
import {formatText} from '../../../../pages/editor/assist/format/formatText';
import '../../../../pages/editor/format-babel.part';
import '../../../../pages/editor/format-estree.part';
import '../../../../pages/editor/format-html.part';
import '../../../../pages/editor/format-markdown.part';
import '../../../../pages/editor/format-postcss.part';
import {splice} from '../../../../src/domain/references/splice';
import {cssLines} from '../../../domain/checks/generated';
import {propertyRuns} from '../../../support/property';

/** `|` is the cursor, before and after. */
async function formatted(type, marked, tabSize = 2) {
  const text = marked.replace('|', '');
  const cursor = marked.indexOf('|');
  const outcome = await formatText({type, text, cursor, tabSize});
  if (!outcome || outcome.error) {
    return outcome;
  }
  const result = splice(text, [outcome.edit]);
  return `${result.slice(0, outcome.cursor)}|${result.slice(outcome.cursor)}`;
}

test.each([
  ['js', 'function a(){ret|urn 1}', 'function a() {\n  ret|urn 1;\n}\n'],
  ['js', "a('x');a('x'|,.5)", 'a("x");\na("x"|, 0.5);\n'],
  ['js', 'a()\n|b()', 'a();\n|b();\n'],
  ['js', 'a()\n|\nb()', 'a();\n|\nb();\n'],
  ['js', '|a=b=>1', '|a = (b) => 1;\n'],
  ['js', 'a=b=>1\n|', 'a = (b) => 1;\n|'],
  ['css', 'A{COLOR:#FF|F}', 'A {\n  color: #ff|f;\n}\n'],
  ['json', '[1,2,|3]', '[1, 2,| 3]\n'],
  ['md', '* one\n* t|wo', '- one\n- t|wo\n'],
  [
    'html',
    '<ul><li>a<l|i>a</ul>',
    '<ul>\n  <li>a</li>\n  <l|i>a</li>\n</ul>\n',
  ],
  [
    'html',
    '<style>a{top:0}</style><script>a(|)</script>',
    '<style>\n  a {\n    top: 0;\n  }\n</style>\n<script>\n  a(|);\n</script>\n',
  ],
])('%s: %j keeps its cursor', async (type, before, after) => {
  expect(await formatted(type, before)).toBe(after);
});

test('the cursor stays between the same characters, wherever it is', () =>
  fc.assert(
    fc.asyncProperty(cssLines, fc.nat(), async (lines, choice) => {
      const text = lines.map(line => line.trim()).join('');
      const at = choice % text.length;
      const marked = `${text.slice(0, at)}|${text.slice(at)}`;
      expect((await formatted('css', marked)).replace(/\s/g, '')).toBe(
        marked.replace(/\s/g, ''),
      );
    }),
    propertyRuns(30),
  ));

test('the tab size sets the indent', async () => {
  expect(await formatted('css', '|a{top:0}', 4)).toBe('|a {\n    top: 0;\n}\n');
});

test('tidy text gives no edit', async () => {
  expect(await formatted('js', '|a();\n')).toBeNull();
});

test("Prettier's own error is one sentence, with its line", async () => {
  expect(await formatted('html', '|<p>a\n</body>')).toEqual({
    error: 'Unexpected closing tag "body" on line 2.',
  });
});
