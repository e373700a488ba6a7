import {expect, test} from '@playwright/test';
import {
  button,
  createProject,
  dialog,
  field,
  openApp,
  row,
  tap,
} from '../support/app';
import {
  code,
  codeText,
  expectCode,
  expectCursor,
  pressKeys,
  setCode,
  typeCode,
} from '../support/editor';
import {
  chooseFromMore,
  expectOpenFile,
  expectSaved,
  openFile,
} from '../support/workspace';

test.beforeEach(async ({page}) => {
  await openApp(page);
  await createProject(page, 'Demo');
  await expectOpenFile(page, 'index.html');
});

test('a quick switch of tabs saves the first file, and Undo leaves the second alone', async ({
  page,
}) => {
  await setCode(page, '');
  await typeCode(page, 'one\ntwo\nthree');
  await pressKeys(page, 'ArrowUp');
  await openFile(page, 'style.css');
  await expect(code(page)).toContainText('margin');
  const style = await codeText(page);
  await expect(button(page, 'Undo')).toBeDisabled();
  await pressKeys(page, 'ControlOrMeta+z', 'ControlOrMeta+z');
  await expectSaved(page);

  await page.reload();
  await row(page, 'Demo').tap();
  await expectCode(page, 'one\ntwo\nthree');
  await expectCursor(page, 2, 1);
  await openFile(page, 'style.css');
  await expectCode(page, style);
});

test('leaving saves at once, and only an edit moves a project to the top', async ({
  page,
}) => {
  const names = page.getByRole('button').getByText(/^(Demo|Newer)$/);
  await tap(page, 'Back');
  await createProject(page, 'Newer');
  await tap(page, 'Back');
  await row(page, 'Demo').tap();
  await pressKeys(page, 'ArrowDown');
  await tap(page, 'Back');
  await expect(names).toHaveText(['Newer', 'Demo']);

  await row(page, 'Demo').tap();
  await expectCursor(page, 2, 1);
  await setCode(page, 'last words');
  await tap(page, 'Back');
  await expect(names).toHaveText(['Demo', 'Newer']);
  await page.reload();
  await row(page, 'Demo').tap();
  await expectCode(page, 'last words');
});

test('acceptance check 6: a restored snapshot becomes the file, and the replaced text is listed', async ({
  page,
}) => {
  const original = '// Your JavaScript goes here.\n';
  await openFile(page, 'script.js');
  await chooseFromMore(page, 'Versions');
  await expect(page.getByText('No versions yet')).toBeVisible();
  await tap(page, 'Back');
  await setCode(page, 'const mine = 1;\n');

  await chooseFromMore(page, 'Versions');
  await page.getByRole('button', {name: /Autosave/}).tap();
  await expectCode(page, original);
  await typeCode(page, 'x');
  await expectCode(page, original);
  await tap(page, 'Changes');
  await expect(
    page.getByText('Restoring brings back 1 line and takes out 1 line.'),
  ).toBeVisible();
  await expect(page.getByText('const mine = 1;')).toBeVisible();
  await tap(page, 'Restore');
  await tap(dialog(page), 'Restore');
  await expectOpenFile(page, 'script.js');
  await expectCode(page, original);

  await chooseFromMore(page, 'Versions');
  await page.getByRole('button', {name: /Before restore/}).tap();
  await expectCode(page, 'const mine = 1;\n');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Undo');
  await expectCode(page, 'const mine = 1;\n');
});

test('Format takes a snapshot only when it changes something', async ({
  page,
}) => {
  await openFile(page, 'script.js');
  await setCode(page, 'a( 1 )');
  await tap(page, 'Format');
  await expectCode(page, 'a(1);\n');
  await tap(page, 'Format');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await chooseFromMore(page, 'Versions');
  await page.getByRole('button', {name: /Before format/}).tap();
  await expectCode(page, 'a( 1 )');
});

test('a search covers every file with its latest typing, and jumps to the match', async ({
  page,
}) => {
  await setCode(page, '<p>No MARGIN here</p>');
  await tap(page, 'Preview view');
  await chooseFromMore(page, 'Search project');
  await field(page, 'Search project').fill('zebra');
  await expect(page.getByText('No file has “zebra” in it.')).toBeVisible();
  await field(page, 'Search project').fill('margin');
  await expect(page.getByText('2 matches in 2 files')).toBeVisible();
  await page.getByRole('button', {name: /^style.css, line 2/}).tap();
  await expectOpenFile(page, 'style.css');
  await expectCursor(page, 2, 9);

  await chooseFromMore(page, 'Editing');
  await tap(dialog(page), 'Duplicate line');
  await expect
    .poll(() => codeText(page))
    .toContain('margin: 1rem;\n  margin: 1rem;');
});
