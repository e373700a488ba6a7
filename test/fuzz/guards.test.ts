import {Script} from 'node:vm';
import fc from 'fast-check';
import {guardCode} from '../../pages/preview/guards/guardCode';
import {removeInjected} from '../../pages/preview/shared/injected';
import {propertyRuns} from '../support/property';

// E is an expression, S a statement, and ~ a gap that may be empty.
const EXPRESSIONS = [
  ...['(E)', 'E/E', 'E*E', 'E<E', 'E,E', 'E?E:E', 'E in E', 'a=E', '[...E]'],
  ...['a=>~E', 'async a=>~E', '(a=E)=>{S}', 'function(){S}', 'typeof~E'],
  ...['function*(){yield E}', '{a(){S},get b(){S},location}', '`${E}`'],
  ...['class extends E{a=E~;static{S}}', 'eval(E)', 'new~Function(E)'],
  ...['import(E)', 'setTimeout(E+E)', 'new URL(E,location)', 'E?.(E)'],
  ...['location~=~E', 'window~.location=E', 'new~E', '[location.href]=E'],
];
const STATEMENTS = [
  ...['console.log(E~)~', 'console.log(E,~);', 'console.log(~);'],
  ...['(console.log)();', 'async function g(){await E}'],
  ...['E;', 'E\n', 'S~S', '{S}', '"use strict"~S', 'l:~S', 'var a=E\n'],
  ...['if(E)~S else S', 'while(E)~S', 'do S~while(E)~', 'for(E;;E)~S'],
  ...['for(var a in E)S', 'for(const a of E)S', 'function f(){~S}'],
  ...[
    'switch(E){case E:S}',
    'try{S}catch{S}',
    'with(E)S',
    'l:for(;;)continue l\n',
  ],
];
const SIMPLEST = {
  E: ['a', '1', '"a"', '/a/', 'location.href', 'top.location.hash'],
  S: [';', '{}', 'a\n'],
  '~': ['', ' ', '\n', '/**/', '// a\n'],
};

const filled = (shape, tie) =>
  fc
    .tuple(
      ...shape
        .split(/(\b[ES]\b|~)/)
        .map(part => (part in SIMPLEST ? tie(part) : fc.constant(part))),
    )
    .map(parts => parts.join(''));

const {S: script} = fc.letrec(tie => {
  const any = (symbol, shapes) =>
    fc.oneof(
      {maxDepth: 4, depthIdentifier: 'code'},
      fc.constantFrom(...SIMPLEST[symbol]),
      ...shapes.map(shape => filled(shape, tie)),
    );
  return {E: any('E', EXPRESSIONS), S: any('S', STATEMENTS), '~': any('~', [])};
});

const FOUND = [['window // a\n.location = a', true]];

function compiles(code) {
  try {
    return Boolean(new Script(code));
  } catch {
    return false;
  }
}

test('guards leave any valid script valid, on the same lines, and come out again', () => {
  fc.assert(
    fc.property(script.filter(compiles), fc.boolean(), (code, whole) => {
      const options = {path: 'a.js', lineAt: () => 1, whole};
      const guarded = guardCode(code, options).code;
      expect(() => new Script(guarded)).not.toThrow();
      expect(guarded.split('\n')).toHaveLength(code.split('\n').length);
      expect(removeInjected(guarded).replaceAll(' ', '')).toBe(
        code.replaceAll(' ', ''),
      );
    }),
    {...propertyRuns(1000), examples: FOUND},
  );
});
