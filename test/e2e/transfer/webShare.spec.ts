import {expect, test} from '@playwright/test';
import {openApp, openTab, tap} from '../support/app';
import {downloadBy} from '../support/transfer';

test('a file goes to the Web Share API, and is downloaded only if that refuses it', async ({
  page,
}) => {
  const outcomes = [null, 'AbortError', 'NotAllowedError'];
  const offered = [];
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await page.exposeFunction(
    'shareOutcome',
    type => outcomes[offered.push(type) - 1],
  );
  // Desktop Linux has no share sheet.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({files}) => {
      const refusal = await globalThis.shareOutcome(files[0].type);
      if (refusal) {
        throw new DOMException('Not shared', refusal);
      }
    };
  });
  await openApp(page);
  await openTab(page, 'Settings');
  for (const count of [1, 2]) {
    await tap(page, 'Back up');
    await expect.poll(() => offered.length).toBe(count);
  }
  await downloadBy(page, () => tap(page, 'Back up'));
  expect(offered).toEqual(Array(3).fill('application/zip'));
  expect(downloads).toHaveLength(1);
});
