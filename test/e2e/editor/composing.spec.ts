import {devices, expect, test} from '@playwright/test';
import {openApp, tap} from '../support/app';
import {
  editorFrame,
  expectCode,
  expectCursor,
  focusCode,
  setCode,
  tapKeys,
} from '../support/editor';
import {expectSaved, openFile, openProjectWith} from '../support/workspace';

// CodeMirror takes input in another way where it sees Android.
test.use({userAgent: devices['Pixel 7'].userAgent});

/** Writes as a phone's keyboard does, replacing its word until it commits it. */
async function openWithInputMethod(page) {
  await openApp(page);
  await openProjectWith(page, {'index.html': '', 'style.css': ' {}'});
  const input = await page.context().newCDPSession(page);
  return {
    async compose(...steps) {
      for (const text of steps) {
        await input.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
    },
    commit: text => input.send('Input.insertText', {text}),
  };
}

test('a word composed with a long pause arrives once', async ({page}) => {
  const {compose, commit} = await openWithInputMethod(page);
  await tap(page, 'Split view');
  await setCode(page, '<div>');
  await compose('h', 'he');
  await page.waitForTimeout(1500);
  await expectSaved(page);
  await expect(editorFrame(page).locator('.cm-lint-marker')).toBeVisible();
  await compose('hea', 'head', 'heade', 'header');
  await commit('header');
  await expectCode(page, '<div>header');
});

test('the key row and a tab switch finish the word being composed', async ({
  page,
}) => {
  const {compose, commit} = await openWithInputMethod(page);
  await setCode(page, '<');
  await compose('d', 'di', 'div');
  await tapKeys(page, '>');
  await expectCode(page, '<div></div>');
  await compose('t', 'ta');
  await tapKeys(page, 'Left');
  await expectCursor(page, 1, 7);
  await compose('e');

  await openFile(page, 'style.css');
  await expectCode(page, ' {}');
  await focusCode(page);
  await compose('p');
  await commit('p');
  await expectCode(page, 'p {}');
  await openFile(page, 'index.html');
  await expectCode(page, '<div>tea</div>');
});
