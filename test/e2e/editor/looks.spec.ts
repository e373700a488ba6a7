import {expect, test} from '@playwright/test';
import {PALETTES} from '../../../src/theme/palettes';
import {button, openApp, openTab, row, tap} from '../support/app';
import {
  code,
  codeText,
  currentLine,
  editorFrame,
  focusCode,
  goToLine,
  keyRow,
  pasteCode,
  pressKeys,
  typeCode,
} from '../support/editor';
import {chooseFromMore, openProjectWith} from '../support/workspace';

const rgb = hex =>
  `rgb(${hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

const expectColour = (scope, text, colour) =>
  expect(scope.getByText(text, {exact: true}).last()).toHaveCSS(
    'color',
    rgb(colour),
  );

const SAMPLES = {
  'index.html': [
    '<p id="a">x</p><script>let n = 7</script>',
    {id: 'attribute', let: 'keyword'},
  ],
  'a.css': ['p { top: 0 } /* c */', {top: 'attribute', '/* c */': 'comment'}],
  'a.js': ['brew("tea")', {brew: 'callable', '"tea"': 'string'}],
  'a.json': ['{"cups": 2}', {'"cups"': 'attribute', 2: 'number'}],
  'a.php': [
    '<b><?php echo "hi"; ?></b>',
    {b: 'keyword', echo: 'keyword', '"hi"': 'string'},
  ],
  'a.md': ['# Tea\n```js\nlet cups = 3\n```', {Tea: 'keyword', 3: 'number'}],
  'a.xml': ['plain words', {'plain words': 'ink'}],
};

test('every language is coloured, and PHP and Markdown load only when opened', async ({
  page,
}) => {
  const parts = [];
  page.on('request', request =>
    parts.push(...(request.url().match(/editor-(php|md)/g) ?? [])),
  );
  await openApp(page);
  const samples = Object.entries(SAMPLES);
  await openProjectWith(
    page,
    Object.fromEntries(samples.map(([name, [text]]) => [name, text])),
  );
  await expect(code(page)).toContainText('let');
  expect(parts).toEqual([]);

  for (const [name, [, tokens]] of samples) {
    await chooseFromMore(page, 'Files');
    await page.getByRole('dialog').getByText(name, {exact: true}).tap();
    for (const [text, colour] of Object.entries(tokens)) {
      await expectColour(code(page), text, PALETTES.dark[colour]);
    }
  }
  expect(parts).toEqual(['editor-php', 'editor-md']);
});

test('an open editor follows the theme, down to its cursor', async ({page}) => {
  await openApp(page);
  await openProjectWith(page, {'index.html': '<hr>'});
  await expectColour(code(page), 'hr', PALETTES.dark.keyword);
  await page.emulateMedia({colorScheme: 'light'});
  await expectColour(code(page), 'hr', PALETTES.light.keyword);

  async function wear(title, look) {
    await tap(page, 'Back');
    await openTab(page, 'Settings');
    await tap(page, title);
    await openTab(page, 'Projects');
    await row(page, 'Site').tap();
    await expectColour(code(page), 'hr', PALETTES[look].keyword);
    await focusCode(page);
  }
  const cursor = editorFrame(page).locator('.drawn-cursor');
  await wear('Neon', 'neon');
  await expect(cursor).toBeVisible();
  await expect(cursor).toHaveCSS('box-shadow', /12px/);
  await wear('Terminal', 'terminal');
  await expect(cursor).toHaveCSS('width', /^8\.\d+px/);
});

test('a file over 1 MB is read-only with a warning, and coloured wherever one jumps', async ({
  page,
}) => {
  const text = 'const cups = brew("tea", 2);\n'.repeat(40_000);
  await openApp(page);
  await openProjectWith(page, {'script.js': text});
  await expect(
    page.getByText('larger than 1 MB, so it is read-only'),
  ).toBeVisible();
  await goToLine(page, 30_000);
  await expect(page.getByText('Ln 30000, Col 1')).toBeVisible();
  await expectColour(currentLine(page), 'const', PALETTES.dark.keyword);

  await typeCode(page, 'x(');
  await pressKeys(page, 'Backspace', 'Enter', 'Alt+ArrowDown');
  await pasteCode(page, 'x');
  expect((await codeText(page)) === text).toBe(true);
  await expect(button(page, 'Format')).toBeDisabled();
  await expect(keyRow(page)).toBeHidden();
});
