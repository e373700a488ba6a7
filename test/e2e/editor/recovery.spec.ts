import {expect, test} from '@playwright/test';
import {field, openApp, row, tap} from '../support/app';
import {
  code,
  codeText,
  editorElement,
  editorFrame,
  expectCode,
  expectCursor,
  pressKeys,
  typeCode,
} from '../support/editor';
import {expectSaved, openFile, openProjectWith} from '../support/workspace';

const plainInput = page => field(page, 'Plain text of index.html');

const killPage = page =>
  editorElement(page).evaluate(
    frame =>
      new Promise(resolve => {
        frame.onload = () => resolve();
        frame.contentWindow.location.reload();
      }),
  );

test('a page that never starts leaves the file alone, and a plain input edits it', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {'index.html': '<p>keep</p>'});
  await page.addInitScript(() => {
    if (window.frameElement && !window.parent.mended) {
      window.MutationObserver = undefined;
    }
  });
  await page.reload();
  await row(page, 'Site').tap();
  await expectSaved(page);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(plainInput(page)).toHaveValue('<p>keep</p>');

  await plainInput(page).press('End');
  await page.keyboard.type('<hr>');
  await expectSaved(page);
  await page.reload();
  await row(page, 'Site').tap();
  await expect(plainInput(page)).toHaveValue('<p>keep</p><hr>');

  await plainInput(page).fill('<p>kept</p>');
  await page.evaluate(() => (window.mended = true));
  await tap(page, 'Reload');
  await expectCode(page, '<p>kept</p>');
  await expect(plainInput(page)).toBeHidden();
});

test('a page that dies comes back with its text, cursor, theme and font size', async ({
  page,
}) => {
  const large = 'p { color: red; }\n'.repeat(5000);
  await page.emulateMedia({colorScheme: 'light'});
  await openApp(page);
  await openProjectWith(page, {'index.html': '', 'style.css': large});
  await pressKeys(page, 'ControlOrMeta+=', 'ControlOrMeta+=');
  await typeCode(page, '<p>late');
  await killPage(page);

  await expectCode(page, '<p>late</p>');
  await expect(code(page)).toHaveCSS('font-size', '16px');
  await expect(editorFrame(page).locator('html')).toHaveAttribute(
    'data-look',
    'light',
  );
  await expectCursor(page, 1, 8);
  await expect(code(page)).toBeFocused();
  await page.keyboard.type('r');
  await expectCode(page, '<p>later</p>');

  await openFile(page, 'style.css');
  await expect(code(page)).toContainText('color');
  await typeCode(page, 'b,');
  await killPage(page);
  await expect
    .poll(async () => (await codeText(page)) === `b,${large}`)
    .toBe(true);
});
