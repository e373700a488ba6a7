import {expect} from '@playwright/test';
import {previewPage} from '../support/preview';
import {testPrograms} from './comparisons';
import {testMistakes} from './mistakes';
import {LEMON} from './programs/support';
import {test} from './rig';

testPrograms(test);

test('names what scripts cannot get, and the line of a failing handler', async ({
  rig,
  page,
}) => {
  await rig.show({
    'index.html': `<script src="app.js"></script>\n\n<button onclick="nothing()">Go</button>`,
    'app.js': `\nfetch('gone.json').then(({status}) => console.log(status))`,
  });
  await expect.poll(rig.consoleLines).toHaveLength(2);
  await previewPage(page).getByText('Go').tap();
  await expect
    .poll(rig.consoleLines)
    .toEqual([
      'error app.js:2 Missing file: gone.json is not in this project.',
      'log app.js:2 404',
      'error index.html:3 ReferenceError: nothing is not defined',
    ]);
});

test('values are logged readably, whatever names the page takes for itself', async ({
  rig,
}) => {
  await rig.show({
    'index.html': `<p id="a">Hi</p><script>
      class Node { constructor() { this.next = this } }
      let history = [new Map([['a', 1n]]), new Set('b'), -0, () => {}];
      console.log(new Node(), history, document.querySelector('p'));
      console.log('%c%s is %d', 'color: red', 'Ada', 36.6, '%s');
    </script>`,
  });
  await expect
    .poll(rig.consoleLines)
    .toEqual([
      'log index.html:4 Node {next: Node {next: Node {…}}} [Map(1) {"a" => 1n}, Set(1) {"b"}, -0, ƒ ()] <p id="a">Hi</p>',
      'log index.html:5 Ada is 36 %s',
    ]);
});

// Not among the programs, since WebKit cannot import a sheet.
test('a sheet that a module imports shows its large picture', async ({
  rig,
  page,
}) => {
  await rig.show({
    'index.html': '<b></b><script type="module" src="app.js"></script>',
    'app.js': `import sheet from './a.css' with {type: 'css'};
      document.adoptedStyleSheets = [sheet]`,
    'a.css': 'b{display:inline-block} b::before{content:url(lemon.png)}',
    'lemon.png': LEMON,
  });
  await expect(previewPage(page).locator('b')).toBeVisible();
});

testMistakes(test);
