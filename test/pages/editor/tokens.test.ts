import {ensureSyntaxTree} from '@codemirror/language';
import {Decoration} from '@codemirror/view';
import fc from 'fast-check';
import {languageOf} from '../../../pages/editor/languages';
import {tokensAfterEdit, tokensIn} from '../../../pages/editor/tokens';
import {editorWith, loadBuiltLanguage} from '../../support/editorState';
import {propertyRuns} from '../../support/property';

beforeAll(() => loadBuiltLanguage('md'));

// With the clock stopped, the parser never runs out of time.
jest.useFakeTimers();

const ROWS = {
  html: '<div><p style="top: 0">Tea &amp; jam</p><script>let a = 1</script></div>\n',
  css: '@media print {\n  p.note { color: #fff; } /* cups */\n}\n',
  js: 'function brew(cups) {\n  return pour("tea", 2);\n}\n',
  md: '# Tea\n\n*One* <b>cup</b>\n\n```js\nlet a = 1\n```\n',
};

const all = state => [{from: 0, to: state.doc.length}];

function parsed(type, middle) {
  const rows = ROWS[type].repeat(60);
  const {state} = editorWith(rows + middle + rows, languageOf(type));
  ensureSyntaxTree(state, state.doc.length);
  return state.update().state;
}

/** Each character's classes. */
function colours(tokens, {from, to}) {
  const found = Array(to - from).fill('');
  tokens.between(from, to, (start, end, {spec}) => {
    found.fill(spec.class, Math.max(0, start - from), end - from);
  });
  return found;
}

const colourAll = state => Decoration.set(tokensIn(state, all(state)));

test.each(Object.keys(ROWS))(
  'a span of %s is coloured as it is in the whole text',
  type => {
    const state = parsed(type, '‸');
    const whole = colourAll(state);
    expect(whole.size).toBeGreaterThan(500);
    fc.assert(
      fc.property(fc.nat(state.doc.length - 200), fc.nat(200), (from, size) => {
        const span = {from, to: from + size};
        const part = Decoration.set(tokensIn(state, [span]));
        expect(colours(part, span)).toEqual(colours(whole, span));
      }),
      propertyRuns(),
    );
  },
);

function afterTyping(type, middle, text) {
  const state = parsed(type, middle);
  const edit = state.update(state.replaceSelection(text));
  const tokens = tokensAfterEdit(colourAll(state), edit, all(edit.state));
  return {tokens, state: edit.state};
}

test.each([
  ['js', 'cons‸ a = 1;\n', 't'],
  ['js', 'stir‸;\n', '()'],
  ['js', '/‸ stir(1);\n', '/'],
  ['js', `/* ${'long '.repeat(50)}‸${'long '.repeat(50)}*/\n`, 'a'],
  ['css', 'a { top: ‸red‸ }\n', '0'],
  ['html', '‸b>a</b>\n', '<'],
  ['md', '\n**a*‸\n\n', '*'],
])('%s: colouring near an edit (%#) is enough', (type, middle, text) => {
  const {tokens, state} = afterTyping(type, middle, text);
  const [span] = all(state);
  expect(colours(tokens, span)).toEqual(colours(colourAll(state), span));
});

test.each([
  ['js', '‸\n', '`'],
  ['js', `/‸\n${ROWS.js.repeat(9)}// */\n`, '*'],
  ['html', '<!-‸\n', '-'],
])('%s: an edit that reaches on (%#) is noticed', (type, middle, text) => {
  expect(afterTyping(type, middle, text).tokens).toBeUndefined();
});
