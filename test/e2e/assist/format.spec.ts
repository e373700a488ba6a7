import {expect, test} from '@playwright/test';
import {button, tap} from '../support/app';
import {markers, startWith} from '../support/assist';
import {
  expectCode,
  expectCursor,
  pressKeys,
  setCode,
  typeCode,
} from '../support/editor';
import {chooseFromMore, openFile} from '../support/workspace';

const MESSY = 'function a(){return 1}';
const TIDY = 'function a() {\n  return 1;\n}\n';

test('acceptance check 4: Format reindents, and one undo restores the text', async ({
  page,
}) => {
  await startWith(page, {'a.js': MESSY});
  await openFile(page, 'a.js');
  await expectCode(page, MESSY);
  await pressKeys(page, 'End', 'ArrowLeft', 'ArrowLeft');
  await tap(page, 'Format');
  await expectCode(page, TIDY);
  await expectCursor(page, 2, 10);
  await tap(page, 'Format');
  await expect(page.getByText('Already formatted.')).toBeVisible();
  await tap(page, 'Undo');
  await expectCode(page, MESSY);

  await setCode(page, 'a()\nb(1;');
  // With the keyboard up, the message keeps off the code.
  await page.setViewportSize({width: 390, height: 508});
  await expect(button(page, 'More')).toBeHidden();
  await tap(page, 'Format');
  const {y} = await page
    .getByText('Not formatted. The ( on line 2 is never closed.')
    .boundingBox();
  expect(y).toBeLessThan(40);
  await page.setViewportSize({width: 390, height: 844});
  await expectCode(page, 'a()\nb(1;');

  await chooseFromMore(page, 'Versions');
  await expect(page.getByText(/before format/i)).toHaveCount(1);
});

test('keys typed while Format runs are kept, and PHP is refused', async ({
  page,
}) => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.exposeFunction('formatMayStart', () => held);
  await page.addInitScript(() => {
    const {prototype} = globalThis.Worker;
    const {postMessage} = prototype;
    prototype.postMessage = async function (message, ...rest) {
      if (message?.job === 'formatText') {
        await globalThis.formatMayStart();
      }
      postMessage.call(this, message, ...rest);
    };
  });
  await startWith(page, {'a.js': MESSY, 'a.php': '<?php echo 1;'});
  await openFile(page, 'a.js');
  await expectCode(page, MESSY);
  await pressKeys(page, 'End');
  await tap(page, 'Format');
  await typeCode(page, 'b=2');
  release();
  await expectCode(page, `${TIDY}b = 2;\n`);

  await openFile(page, 'a.php');
  await tap(page, 'Format');
  await expect(page.getByText('not on PHP files')).toBeVisible();
});

test("checks and Format still work where a worker won't start", async ({
  page,
}) => {
  await page.addInitScript(() => {
    if (globalThis.top !== globalThis.self) {
      delete globalThis.Worker;
    }
  });
  await startWith(page, {'index.html': '<b>', 'a.js': MESSY});
  await expect(markers(page)).toHaveCount(1);
  await openFile(page, 'a.js');
  await expectCode(page, MESSY);
  await tap(page, 'Format');
  await expectCode(page, TIDY);
});
