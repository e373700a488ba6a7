import {expect, test} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {button, dialog, openApp, openTab, row, tap} from '../support/app';
import {downloadBy} from '../support/transfer';
import {pickWith} from '../support/workspace';

const BACKUP = readFileSync('test/fixtures/backups/format-1.zip');

function contentsOf(backup) {
  const {'tagwren-backup.json': index, ...files} = unzipSync(
    new Uint8Array(backup),
  );
  return {...JSON.parse(strFromU8(index)), createdAt: null, files};
}

test('a backup restores into an empty install, and a truncated one changes nothing', async ({
  page,
}) => {
  const restore = bytes =>
    pickWith(page, button(page, 'Restore backup'), {'backup.zip': bytes});
  await openApp(page);
  await openTab(page, 'Settings');
  await restore(BACKUP);
  await expect(dialog(page)).toContainText('2 projects and 1 document');
  await tap(dialog(page), 'Restore');
  await expect(page.getByText('Restored 2 projects')).toBeVisible();

  await restore(BACKUP.subarray(0, -200));
  await expect(
    page.getByText(/Nothing was restored.*damaged or incomplete/),
  ).toBeVisible();

  await page.reload();
  await expect(row(page, 'Café site')).toBeVisible();
  await openTab(page, 'Settings');
  const {bytes} = await downloadBy(page, () => tap(page, 'Back up'));
  expect(contentsOf(bytes)).toEqual(contentsOf(BACKUP));
});
