import {testMistakes, testValid} from './support';

describe('valid JavaScript has no problems', () =>
  testValid('js', [
    '',
    'class T{#n=1;f(o){return o?.n??this.#n}}',
    'import a from "./a.json" with {type: "json"}; export default await a',
    'const a = await fetch(import.meta.url)',
    'with (a) { var await = 010 }',
    'const\u00a0a = "“b”" // it’s — fine',
  ]));

describe('brackets', () =>
  testMistakes('js', [
    ['log⟦(⟧"a";', 'needs a ) before the ;', 'log("a");'],
    [
      'log⟦(⟧"a"\nlog("b")',
      '( on line 1 is never closed',
      'log("a")\nlog("b")',
    ],
    ['const a = ⟦[⟧1, 2;', 'needs a ]', 'const a = [1, 2];'],
    [
      'function a() ⟦{⟧\n  b();\n\na();',
      '{ on line 1',
      'function a() {\n  b();\n}\n\na();',
    ],
    [
      'function a() {\n  if (b) ⟦{⟧\n    c();\n}',
      '{ on line 2',
      'function a() {\n  if (b) {\n    c();\n  }\n}',
    ],
    [
      'on("a", () => {\n  if (b) ⟦{⟧\n    c();\n});',
      '{ on line 2',
      'on("a", () => {\n  if (b) {\n    c();\n  }\n});',
    ],
    [
      'on⟦(⟧"a", () => {\n  b();\n};',
      'needs a )',
      'on("a", () => {\n  b();\n});',
    ],
    ['a();\n⟦}⟧', '} on line 2 has nothing to close'],
  ]));

describe('other mistakes', () =>
  testMistakes('js', [
    ['log("a" ⟦name⟧)', "didn't expect name"],
    ['let a ⟦=⟧', 'stops after ='],
    ['⟦Let⟧ a = 1', 'must be written let', 'let a = 1'],
    ['⟦If⟧ (a) {}', 'must be written if', 'if (a) {}'],
    ["log('It⟦'s⟧ here')", 'ends the text'],
    ['log(⟦"a);⟧', 'closing quote'],
    ['const my ⟦name⟧ = 1', 'needs = and a value'],
    ['let a;\nlet ⟦a⟧;', 'a is declared a second time on line 2'],
    ['if (⟦1⟧ = a) {}', 'write ==='],
    ['⟦return⟧ 1', 'outside any function'],
    ['function a() { ⟦await⟧ b() }', 'async'],
    ['a.width = 10⟦px⟧', 'needs quotes'],
    ['import a from "a";\nlet b = ⟦;⟧', "didn't expect ; on line 2"],
    ['⟦/*⟧ note', 'needs */'],
  ]));

describe('pasted look-alikes', () =>
  testMistakes('js', [
    ['log(⟦“a”⟧)', 'curly', 'log("a")'],
    ['log(⟦‘it’s’⟧)', 'curly', "log('it’s')"],
    ['log(⟦"a”⟧)', 'curly', 'log("a")'],
    ['a = 2 ⟦−⟧ 1', 'looks like -', 'a = 2 - 1'],
    ['a()⟦\u037e⟧', 'looks like ;', 'a();'],
    ['a()⟦\u200b⟧', 'invisible', 'a()'],
  ]));
