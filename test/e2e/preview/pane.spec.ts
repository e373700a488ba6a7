import {readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {createProject, dialog, openApp, openTab, tap} from '../support/app';
import {expectCursor, setCode, typeCode} from '../support/editor';
import {
  consoleLines,
  consoleStrip,
  evaluateInConsole,
  inPreview,
  openConsole,
  previewHost,
  previewPage,
  previewProject,
} from '../support/preview';
import {
  addFile,
  expectOpenFile,
  expectSaved,
  openFile,
  openProjectWith,
} from '../support/workspace';

const heading = page => previewPage(page).locator('h1');

test('acceptance check 2: the Bootstrap template is styled with no network', async ({
  page,
  context,
}) => {
  await openApp(page);
  await createProject(page, 'Demo', 'Bootstrap');
  const outside = [];
  await context.route(
    url => url.hostname !== '127.0.0.1',
    route => {
      outside.push(route.request().url());
      return route.abort();
    },
  );
  await tap(page, 'Preview view');
  await expect(previewPage(page).locator('.navbar')).toHaveCSS(
    'display',
    'flex',
  );
  await previewPage(page).locator('.navbar-toggler').tap();
  await expect(previewPage(page).locator('.nav-link').first()).toBeVisible();
  expect(outside).toEqual([]);
});

test('acceptance check 3: a typed heading shows in split view', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Demo');
  await tap(page, 'Split view');
  await expect(
    previewPage(page).getByText('Your page starts here.'),
  ).toBeVisible();
  await typeCode(page, '<h1>Hi</h1>');
  await expect(heading(page)).toHaveText('Hi');
});

test('acceptance check 7: each width lays the page out, scaled to fit', async ({
  page,
}) => {
  await previewProject(page, {'index.html': '<h1>Wide</h1>'}, 'Preview view');
  for (const [name, width] of [
    ['Tablet', 768],
    ['Desktop', 1280],
    ['Phone', 375],
  ]) {
    await tap(page, name);
    await expect
      .poll(() => inPreview(page, () => window.innerWidth))
      .toBe(width);
    const drawn = await previewHost(page)
      .getByTitle('Page frame')
      .boundingBox();
    expect(Math.round(drawn.width)).toBe(390);
  }
});

test('a link goes nowhere, but its page is offered and can be edited', async ({
  page,
}) => {
  await previewProject(page, {
    'index.html':
      '<h1>Home</h1><a href="about.html#me">About</a> <a href="gone.html">Gone</a>',
    'about.html': '<h1>About</h1><p id="me">Me</p>',
  });
  await previewPage(page).getByText('Gone').tap();
  await expect(
    page.getByText('gone.html, which is not in this project'),
  ).toBeVisible();
  await previewPage(page).getByText('About').tap();
  await expect(page.getByText('This link leads to about.html.')).toBeVisible();
  await expect(heading(page)).toHaveText('Home');

  await tap(page, 'Preview about.html');
  await expect(previewPage(page).locator(':target')).toHaveText('Me');
  await expect(page.getByText('Showing about.html')).toBeVisible();
  await openFile(page, 'about.html');
  await setCode(page, '<h1>All about me</h1>');
  await expect(heading(page)).toHaveText('All about me');
  await tap(page, 'Back to index.html');
  await expect(heading(page)).toHaveText('Home');

  await tap(page, 'Pages');
  await tap(dialog(page), 'about.html');
  await expect(heading(page)).toHaveText('All about me');
});

test('says why there is no page, and offers the others', async ({page}) => {
  await previewProject(page, {
    'menu.html': '<h1>Menu</h1>',
    'mail.php': '<?php echo 1;',
  });
  await openFile(page, 'mail.php');
  await expect(
    page.getByText('PHP is not run in preview.', {exact: true}),
  ).toBeVisible();
  await openFile(page, 'menu.html');
  await expect(
    page.getByText('Add index.html to preview.', {exact: true}),
  ).toBeVisible();
  await tap(page, 'Preview menu.html');
  await expect(heading(page)).toHaveText('Menu');
  await addFile(page, 'index.html');
  await setCode(page, '<h1>Home</h1>');
  await tap(page, 'Back to index.html');
  await expect(heading(page)).toHaveText('Home');
});

test('a page keeps its storage through edits, and no other project sees it', async ({
  page,
}) => {
  const files = {
    'index.html': `<link rel="stylesheet" href="style.css"><h1></h1>
      <form onsubmit="localStorage.todo = 'milk'; document.cookie = 'seen=1'"><button>Add</button></form>
      <script>document.querySelector('h1').append(localStorage.todo ?? 'nothing', ' ', document.cookie)</script>`,
    'style.css': '',
  };
  await previewProject(page, files);
  await previewPage(page).getByText('Add').tap();
  await expect(page.getByText('the preview sends no forms')).toBeVisible();
  await openFile(page, 'style.css');
  await setCode(page, 'h1 { color: teal }');
  await expect(heading(page)).toHaveCSS('color', 'rgb(0, 128, 128)');
  await tap(page, 'Run');
  await expect(heading(page)).toHaveText('milk seen=1');

  await tap(page, 'Back');
  await openProjectWith(page, files, 'Another');
  await tap(page, 'Split view');
  await expect(heading(page)).toHaveText('nothing');
});

test('an error names its line, says what to do, and a tap goes there', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Demo', 'Bootstrap');
  await tap(page, 'Split view');
  await openFile(page, 'script.js');
  await setCode(page, '// one\n// two\nmissing();\n// four');
  await openFile(page, 'index.html');
  await expect(consoleStrip(page)).toContainText('1 error');
  await openConsole(page);
  await expect(consoleLines(page)).toHaveText([
    /missing is not defined.*Nothing here is called missing/,
  ]);
  await tap(page, 'script.js:3');
  await expectOpenFile(page, 'script.js');
  await expectCursor(page, 3, 1);
});

test('the console counts repeats, opens objects and evaluates in the page', async ({
  page,
}) => {
  const script = `const shop = {name: 'Fig', stock: {ripe: {count: 7}}};
    for (let n = 0; n < 3; n++) console.log('again');
    console.log(shop);`;
  await previewProject(
    page,
    {'index.html': `<h1>Shop</h1><script>${script}</script>`},
    'Preview view',
  );
  await openConsole(page);
  await expect(consoleLines(page)).toHaveText([/again×3/, /^{name: "Fig"/]);
  await page.getByRole('button', {name: /^{name/}).tap();
  await page.getByRole('button', {name: /^stock/}).tap();
  await expect(consoleLines(page).last()).toHaveText('ripe: {count: 7}');

  await tap(page, 'Clear console');
  await evaluateInConsole(page, 'let twice = shop.stock.ripe.count * 2');
  await expect(consoleLines(page).last()).toHaveText('undefined');
  await evaluateInConsole(
    page,
    "document.querySelector('h1').textContent = twice",
  );
  await expect(heading(page)).toHaveText('14');
  await expect(consoleLines(page).last()).toHaveText('14');
});

test('a missing file is named until the page stops asking for it', async ({
  page,
}) => {
  await previewProject(page, {
    'index.html': '<h1>Me</h1>\n<img src="me.png">',
    'img/my photo.png': readFileSync('src/content/media/lemon.png'),
  });
  await expect(consoleStrip(page)).toContainText('Missing file: me.png');
  await setCode(page, '<img src="/img/my%20photo.png?v=2">');
  await expect(previewPage(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    160,
  );
  await expect(consoleStrip(page)).toHaveText('Console');
});

test('Inspect shows a box and its line, and the page notices nothing', async ({
  page,
}) => {
  const html = `<main>
<p>First</p>
<p class="note" style="margin:9px;padding:4px 6px;border:2px solid;width:100px;height:20px"
  onclick="noticed.push('click')">Second</p></main><script>
  document.querySelector('main').prepend(Object.assign(document.createElement('p'), {textContent: 'Made'}));
  var noticed = [];
  new MutationObserver(() => noticed.push('change')).observe(document, {subtree: true, childList: true, attributes: true});
</script>`;
  await previewProject(page, {'index.html': html}, 'Preview view');
  await tap(page, 'Inspect');
  const card = page.getByRole('region', {name: 'Inspected element'});
  await previewPage(page).getByText('Made').tap();
  await expect(card).toContainText('insideindex.html:1');
  await previewPage(page).getByText('Second').tap();
  await expect(card.getByRole('img')).toHaveAccessibleName(
    'Box model: content 100 × 20, padding 4 6 4 6, border 2 2 2 2, margin 9 9 9 9',
  );
  await expect(card).toContainText('p.note');
  await expect(card).toContainText('display: block');
  expect(await inPreview(page, () => window.noticed)).toEqual([]);
  await tap(page, 'index.html:3');
  await expectCursor(page, 3, 1);
});

test('with live preview off, only Run refreshes the page', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Live preview'}).tap();
  await openTab(page, 'Projects');
  await openProjectWith(page, {'index.html': '<h1>Old</h1>'});
  await tap(page, 'Split view');
  await expect(heading(page)).toHaveText('Old');
  await setCode(page, '<h1>New</h1>');
  await expect(page.getByText('Live preview is off.')).toBeVisible();
  await expectSaved(page);
  await expect(heading(page)).toHaveText('Old');
  await tap(page, 'Run');
  await expect(heading(page)).toHaveText('New');
});
