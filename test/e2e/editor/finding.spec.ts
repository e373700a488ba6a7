import {expect, test} from '@playwright/test';
import {button, dialog, field, openApp, tap} from '../support/app';
import {
  code,
  editorFrame,
  expectCode,
  expectCursor,
  pressKeys,
} from '../support/editor';
import {openFile, openProjectWith} from '../support/workspace';

const PAGE = '<h1>Tea</h1>\n<p>tea, t.a\\n</p>\n<p>TEA</p>';

const expectCount = (page, text) =>
  expect(page.getByText(text, {exact: true})).toBeVisible();

test('Find counts and steps through matches, and Replace all is one undo step', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {'index.html': PAGE, 'style.css': '.tea {}'});
  await tap(page, 'Find');
  await expect(field(page, 'Find text')).toBeFocused();
  await page.keyboard.type('t.a\\n');
  await expectCount(page, '1 of 1');
  await field(page, 'Find text').fill('coffee');
  await expectCount(page, 'No matches');
  await expect(button(page, 'Replace all')).toBeDisabled();

  await field(page, 'Find text').fill('tea');
  await expectCount(page, '3 of 3');
  await page.keyboard.press('Enter');
  await expectCount(page, '1 of 3');
  await tap(page, 'Previous match');
  await expectCount(page, '3 of 3');
  await tap(page, 'Match case');
  await expect(code(page).locator('.cm-searchMatch')).toHaveText(['tea']);
  await tap(page, 'Match case');
  await expect(field(page, 'Find text')).toBeFocused();

  await field(page, 'Replace with').fill('$&');
  await tap(page, 'Replace');
  const once = '<h1>Tea</h1>\n<p>$&, t.a\\n</p>\n<p>TEA</p>';
  await expectCode(page, once);
  await tap(page, 'Replace all');
  await expectCode(page, '<h1>$&</h1>\n<p>$&, t.a\\n</p>\n<p>$&</p>');
  await tap(page, 'Undo');
  await expectCode(page, once);

  await openFile(page, 'style.css');
  await expectCount(page, '1 found');
  await tap(page, 'Close Find');
  await openFile(page, 'index.html');
  await expectCode(page, once);
  await expect(code(page).locator('.cm-searchMatch')).toHaveCount(0);
});

test('a hardware keyboard has the usual shortcuts', async ({page}) => {
  await openApp(page);
  await openProjectWith(page, {'script.js': 'brew( );\npour( );'});
  await expect(code(page)).toContainText('brew');
  await pressKeys(
    page,
    'Alt+ArrowDown',
    'Shift+Alt+ArrowDown',
    'ControlOrMeta+/',
  );
  await expectCode(page, 'pour( );\nbrew( );\n// brew( );');
  await pressKeys(page, 'Shift+Alt+F');
  await expectCode(page, 'pour();\nbrew();\n// brew( );\n');

  await pressKeys(page, 'ControlOrMeta+g');
  await expect(field(page, 'Line number')).toBeFocused();
  await page.keyboard.type('2\n');
  await expectCursor(page, 2, 1);
  await expect(code(page)).toBeFocused();

  await pressKeys(
    page,
    'Shift+ArrowRight',
    'Shift+ArrowRight',
    'ControlOrMeta+f',
  );
  await expect(field(page, 'Find text')).toHaveValue('br');
  await expect(field(page, 'Find text')).toBeFocused();
  await expectCount(page, '1 of 2');
  await pressKeys(page, 'F3');
  await expectCount(page, '2 of 2');
  await field(page, 'Find text').press('Escape');
  await expect(field(page, 'Find text')).toBeHidden();
  await expect(code(page)).toBeFocused();

  await pressKeys(page, 'Alt+z');
  await expect(code(page)).toHaveCSS('white-space', 'pre');
  await pressKeys(page, 'ControlOrMeta+Enter');
  await expect(button(page, 'Preview view')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('the status strip counts problems, and their list jumps to each', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {
    'index.html': `<div><span></div>${'\n'.repeat(99)}  <div><b></div>`,
    'style.css': 'p {}',
  });
  await tap(page, '2 problems');
  await dialog(page)
    .getByRole('button', {name: /Line 100/})
    .tap();
  await expect(
    page.getByRole('button', {name: /^Ln 100, Col \d+ HTML/}),
  ).toBeVisible();
  await expect(
    editorFrame(page).getByRole('region', {name: 'Problem'}),
  ).toContainText('<b>');

  await openFile(page, 'style.css');
  await expect(button(page, 'No problems')).toBeVisible();
  await expect(button(page, 'Ln 1, Col 1 CSS')).toBeVisible();
});
