import {expect} from '@playwright/test';

const MISSING = 'ReferenceError: .*missing.*';

const pressed = (handler, rest = '') => ({
  'index.html': `${rest}\n<button onclick="${handler}"></button>
    <script>setTimeout(HTMLElement.prototype.click.bind(document.querySelector('button')))</script>`,
});

const run = (script, type = '') => ({
  'index.html': `<script type="${type}" src="app.js"></script>`,
  'app.js': script,
});

/** Each site logs one line. Engines word errors differently, hence the patterns. */
const MISTAKES = [
  [pressed('missing()'), `error index.html:2 ${MISSING}`],
  [pressed('go('), 'error index.html:2 SyntaxError: .+'],
  [pressed('console.log(1)'), 'log index.html:2 1'],
  [
    pressed('go()', '<script>function go() { missing() }</script>'),
    `error index.html:1 ${MISSING}`,
  ],
  [pressed('setTimeout(() => missing())'), `error \\S+ ${MISSING}`],
  [run('setTimeout("missing()")'), `error \\S+ ${MISSING}`],
  [
    run('setTimeout(() => {\neval("2 + missing") })'),
    `error app.js:2 ${MISSING}`,
  ],
  [run('\ndocument.querySelector("##")'), 'error app.js:2 SyntaxError: .+'],
  [
    run('\nnull.onclick = () => go()'),
    "error app.js:2 TypeError: .+(?:'onclick'|= \\(\\) => go\\(\\)')\\)",
  ],
  [
    run('location.href.map(n => n)'),
    'error app.js:1 TypeError: (?!.*tw[(*]).+',
  ],
  [
    run('const say = word => console.log(word);\nsay("Hi")', 'module'),
    'log app.js:1 Hi',
  ],
  [
    run('await 0;\nmissing();\nconsole.log(1)', 'module'),
    `error app.js:2 ${MISSING}`,
  ],
];

/** Declared for each engine. */
export function testMistakes(test) {
  test('the console gives each mistake in full, in the code as written, with its line', async ({
    rig,
  }) => {
    for (const [files, line] of MISTAKES) {
      await rig.show(files);
      await expect
        .poll(rig.consoleLines, {intervals: [20]})
        .toEqual([expect.stringMatching(`^${line}$`)]);
    }
  });
}
