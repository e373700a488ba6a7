import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {
  button,
  createProject,
  dialog,
  field,
  longPress,
  openApp,
  row,
  tap,
} from '../support/app';
import {code, codeText, expectCode, setCode} from '../support/editor';
import {previewPage} from '../support/preview';
import {
  addFile,
  chooseFromMore,
  expectOpenFile,
  fileTab,
  openFile,
  openProjectWith,
  pickWith,
} from '../support/workspace';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

test.beforeEach(({page}) => openApp(page));

test('Add file checks the name, and a new style sheet is linked with one tap', async ({
  page,
}) => {
  await createProject(page, 'Demo');
  await tap(page, 'Add file');
  await field(page, 'File name').fill('STYLE.css');
  await expect(button(page, 'CSS')).toHaveAttribute('aria-pressed', 'true');
  await tap(page, 'Create file');
  await expect(
    page.getByText('The name “style.css” is already used.'),
  ).toBeVisible();
  await field(page, 'File name').fill('css/theme');
  await tap(page, 'CSS');
  await tap(page, 'Create file');
  await expectOpenFile(page, 'css/theme.css');
  await expect(fileTab(page, 'css/theme.css')).toBeInViewport({ratio: 0.99});

  await setCode(page, 'p { color: rgb(1, 2, 3) }');
  await tap(page, 'Link it');
  await expect(button(page, 'Link it')).toBeHidden();
  await tap(page, 'Run');
  await expect(previewPage(page).locator('p')).toHaveCSS(
    'color',
    'rgb(1, 2, 3)',
  );

  // A new page is started, and shown in place of index.html, with a tap each.
  await addFile(page, 'menu.html');
  await tap(page, 'Split view');
  await tap(page, 'Add starter code');
  await tap(page, 'Show it');
  await expect(previewPage(page).locator('h1')).toHaveText('Menu');
});

test('a rename mends the page, and Undo of a delete brings back text and versions', async ({
  page,
}) => {
  await createProject(page, 'Demo');
  await openFile(page, 'script.js');
  await setCode(page, 'let kept;');
  await chooseFromMore(page, 'Rename file');
  await field(page, 'File name').fill('main');
  await tap(page, 'Rename');
  await tap(page, 'Update');
  await expectOpenFile(page, 'main.js');

  await chooseFromMore(page, 'Delete file');
  await tap(page, 'Delete');
  await expectOpenFile(page, 'style.css');
  await expect(page.getByText('Deleted main.js.')).toBeVisible();
  await expect(fileTab(page, 'main.js')).toBeHidden();
  await button(page, 'Undo').last().tap();
  await expectCode(page, 'let kept;');
  await chooseFromMore(page, 'Versions');
  await expect(page.getByRole('button', {name: /Autosave/})).toBeVisible();

  await page.reload();
  await row(page, 'Demo').tap();
  await expect(code(page)).toContainText('<script src="main.js">');
});

test('a large project is browsed in the tree, where things move, and its tabs close', async ({
  page,
}) => {
  const pages = [...'abcdefgh'].map(letter => [`pages/${letter}.html`, letter]);
  await openProjectWith(page, {
    ...Object.fromEntries(pages),
    'index.html': '<a href="pages/a.html#top">A</a>',
  });
  await expect(page.getByRole('tab')).toHaveText(['index.html']);
  await tap(page, 'Browse project');
  await tap(page, 'New folder');
  await field(page, 'Folder name').fill('old');
  await tap(page, 'Create folder');
  await expect(button(page, 'old')).toBeVisible();
  await longPress(page, button(page, 'pages'));
  await tap(page, 'Move');
  await tap(page, 'old/');
  await tap(page, 'Update');

  await tap(page, 'old/pages');
  await tap(page, 'old/pages/b.html');
  await expectCode(page, 'b');
  await expect(page.getByRole('tab')).toHaveText(['index.html', 'b.html']);
  await page.getByLabel('Close tab').tap();
  await expect(page.getByRole('tab')).toHaveText(['index.html']);
  await expectCode(page, '<a href="old/pages/a.html#top">A</a>');

  await chooseFromMore(page, 'Files');
  for (const path of ['old', 'index.html']) {
    await tap(page, `Options for ${path}`);
    await tap(page, 'Delete');
    await expect(page.getByText(`Delete “${path}”?`)).toBeVisible();
    await tap(page, 'Delete');
    await expect(button(page, path)).toBeHidden();
  }
  await page.reload();
  await row(page, 'Site').tap();
  await tap(page, 'Create index.html');
  await expectOpenFile(page, 'index.html');
  await expectCode(page, '');
});

test('assets from the device are shown, and their tags work in the page', async ({
  page,
}) => {
  const viewer = () => previewPage(dialog(page));
  await createProject(page, 'Demo');
  await tap(page, 'Add file');
  await pickWith(page, button(page, 'From device'), {'My cat.png': PIXEL});
  await expect(viewer().getByText('1 × 1 pixels')).toBeVisible();
  await tap(page, 'Insert in index.html');
  await expect
    .poll(() => codeText(page))
    .toContain('<img src="My%20cat.png" alt="My cat">\n</body>');
  await tap(page, 'Split view');
  await expect(previewPage(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1,
  );

  await addFile(page, 'css/fonts.css');
  await chooseFromMore(page, 'Files');
  await pickWith(page, button(page, 'Add from device'), {
    'dot.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="9"/>',
    'broken.mp4': 'not a film',
    'hand.ttf': readFileSync('src/assets/fonts/PatrickHand-Regular.ttf'),
  });
  for (const [name, words] of [
    ['dot.svg', '8 × 9 pixels'],
    ['broken.mp4', 'This file is damaged'],
  ]) {
    await tap(page, name);
    await expect(viewer().getByText(words)).toBeVisible();
    await tap(dialog(page), 'Close');
  }
  await tap(page, 'hand.ttf');
  await expect
    .poll(() =>
      viewer()
        .locator('div')
        .evaluate(div => [...div.ownerDocument.fonts][0].status),
    )
    .toBe('loaded');
  await tap(page, 'Insert in fonts.css');
  await expect(code(page)).toContainText('src: url("../hand.ttf");');
});
