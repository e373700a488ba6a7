import {readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {button, longPress, openApp, row, tap} from '../support/app';
import {
  holdDatabaseFile,
  installDatabase,
  readDatabase,
  visitDatabaseFile,
} from '../support/database';

const USER_VERSION_OFFSET = 60;

const savedWork = () => readFileSync('test/fixtures/databases/format-1.db');

const heading = (page, name) => page.getByRole('heading', {name});

// A service worker would answer before the routes of these tests.
test.use({serviceWorkers: 'block'});

test('a database that will not open shows an error, and Retry finds the work', async ({
  page,
  context,
}) => {
  await installDatabase(page, savedWork());
  for (const needed of ['**/databaseWorker*', '**/*.wasm']) {
    await context.route(needed, route => route.abort());
    await page.goto('/');
    await expect(heading(page, 'Your work could not be opened')).toBeVisible();
    await expect(page.getByText('No projects yet')).toBeHidden();
    await context.unroute(needed);
    await tap(page, 'Retry');
    await expect(row(page, 'Bakery')).toBeVisible();
  }
});

test('a file that is still held is waited for, and kept', async ({
  page,
  context,
}) => {
  await installDatabase(page, savedWork());
  await visitDatabaseFile(page);
  await holdDatabaseFile(page);
  const app = await context.newPage();
  const refused = app.waitForEvent('console', message =>
    message.text().includes('createSyncAccessHandle'),
  );
  await app.goto('/');
  await refused;
  await page.close();
  await expect(row(app, 'Bakery')).toBeVisible();
});

test('a second tab says why it waits, and goes on when the first closes', async ({
  page,
  context,
}) => {
  await installDatabase(page, savedWork());
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(row(second, 'Bakery')).toBeVisible();
});

test('a reload never mentions another tab', async ({page}) => {
  await page.addInitScript(() => {
    window.textSeen = '';
    new window.MutationObserver(() => {
      window.textSeen += document.body?.textContent;
    }).observe(document, {childList: true, subtree: true});
  });
  await openApp(page);
  await page.reload();
  await expect(button(page, 'New project')).toBeVisible();
  const seen = await page.evaluate(() => window.textSeen);
  expect(seen).toContain('No projects yet');
  expect(seen).not.toMatch(/another tab|could not/);
});

for (const [kind, message, spoil] of [
  ['damaged', /is damaged/, bytes => bytes.fill(7, 100, 12_000)],
  [
    'newer',
    /newer version/,
    bytes => bytes.writeUInt32BE(99, USER_VERSION_OFFSET),
  ],
]) {
  test(`a ${kind} database is named as such, and left as it is`, async ({
    page,
  }) => {
    const bytes = savedWork();
    spoil(bytes);
    await installDatabase(page, bytes);
    await page.goto('/');
    await expect(page.getByText(message)).toContainText('Nothing was deleted');
    await tap(page, 'Retry');
    await expect(page.getByText(message)).toBeVisible();
    expect(bytes.equals(await readDatabase(page))).toBe(true);
  });
}

test('full storage is named in plain words, at the start and on a later write', async ({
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
  await setQuota(1);
  await page.goto('/');
  await expect(heading(page, 'Storage is full')).toBeVisible();
  await setQuota(undefined);
  await tap(page, 'Retry');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await installDatabase(page, savedWork());
  await openApp(page);
  await setQuota(1);
  await longPress(page, row(page, 'Bakery'));
  await tap(page, 'Duplicate');
  await expect(page.getByText(/no storage space left/)).toBeVisible();
});
