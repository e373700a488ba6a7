import {expect, test} from '@playwright/test';
import {openApp, row, tap} from '../support/app';
import {code, codeText, typeCode} from '../support/editor';
import {expectSaved, openProjectWith} from '../support/workspace';

const firstLine = page =>
  expect.poll(async () => (await codeText(page)).split('\n', 1)[0]);

async function openSite(page) {
  await row(page, 'Site').tap();
  await expect(code(page)).toHaveAccessibleName('Code of index.html');
}

/** Gives the question that the browser asks. */
async function startClosing(page) {
  const asking = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  return asking;
}

for (const [size, lines] of [
  ['small', 1],
  ['large', 5000],
]) {
  test(`the last keys in a ${size} file outlive Back, and closing the tab`, async ({
    page,
    context,
  }) => {
    await page.clock.install();
    await openApp(page);
    await openProjectWith(page, {'index.html': '\n<p>Line</p>'.repeat(lines)});
    await typeCode(page, '11');
    await tap(page, 'Back');
    await openSite(page);
    await firstLine(page).toBe('11');

    // With no timers, only closing can cause the save.
    await page.clock.pauseAt(Date.now() + 60_000);
    await typeCode(page, '2');
    await expect(page.getByText('Saving…')).toBeVisible();
    const [database] = page
      .workers()
      .filter(worker => worker.url().includes('databaseWorker'));
    await database.evaluate(() =>
      globalThis.addEventListener('message', () => (globalThis.asked = true)),
    );
    const question = await startClosing(page);
    await expect.poll(() => database.evaluate('globalThis.asked')).toBe(true);
    await Promise.all([page.waitForEvent('close'), question.accept()]);

    const again = await context.newPage();
    await again.clock.resume();
    await openApp(again);
    await openSite(again);
    await firstLine(again).toBe('211');
  });
}

test('text typed on a full disk is kept, warned of, and stored once there is room', async ({
  page,
  context,
  baseURL,
}) => {
  const browser = await context.newCDPSession(page);
  const setQuota = quotaSize =>
    browser.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize,
    });
  await openApp(page);
  await openProjectWith(page, {'index.html': '\n<p>Line</p>'});
  // An open file keeps the room that it was granted before.
  await openApp(page);
  await setQuota(1);

  await openSite(page);
  await typeCode(page, '12');
  await expect(page.getByRole('alert')).toContainText(
    /Your text is kept.*no storage space left/,
  );
  await tap(page, 'Back');
  await openSite(page);
  await firstLine(page).toBe('12');
  await expect(page.getByText('Not saved')).toBeVisible();
  await (await startClosing(page)).dismiss();

  await setQuota(undefined);
  await expectSaved(page);
  const questions = [];
  page.on('dialog', question => questions.push(question.accept()));
  await openApp(page);
  await openSite(page);
  await firstLine(page).toBe('12');
  expect(questions).toEqual([]);
});
