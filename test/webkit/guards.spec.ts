import {expect} from '@playwright/test';
import {RUNAWAYS, TYPED_LOOPS, withScript} from '../e2e/preview/runaways';
import {test} from './support';
import {previewText} from './support/preview';

const IN_WEBKIT = [
  // It reuses the stack for these, so no overflow ends them.
  ['tail calls', "'use strict';\nconst f = () => f();\nf()", /calls/, 2],
  // It is slow to reject so many promises.
  [
    'waiting async functions',
    'async function f() { await 0; f() }\nfor (let n = 0; ; n++) if (n < 1e5) f()',
    /loop/,
    2,
  ],
];

for (const [name, script, reason, line] of [...RUNAWAYS, ...IN_WEBKIT]) {
  test(`runaway code is stopped, and its line is named: ${name}`, async ({
    rig,
  }) => {
    await rig.show(withScript(script));
    expect((await rig.next('stopped')).stop).toEqual({
      reason: expect.stringMatching(reason),
      place: {path: 'script.js', line},
    });
  });
}

test('while typing, an endless loop leaves the last good page showing', async ({
  rig,
  driver,
}) => {
  await rig.show(withScript(''));
  for (const html of TYPED_LOOPS) {
    expect(await rig.edit({'index.html': html}, 'typing'), html).toEqual({
      type: 'overran',
    });
  }
  expect(await previewText(driver)).toBe('Here');
});

test('each of many logs keeps its line', async ({rig}) => {
  await rig.show(withScript('\nfor (let n = 0; n < 500; n++) console.log(n)'));
  await expect
    .poll(rig.consoleLines)
    .toEqual(Array.from({length: 500}, (_line, n) => `log script.js:2 ${n}`));
});
