import {cp, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test as base} from '@playwright/test';
import {serveSite} from '../../../scripts/siteServer';
import {createProject, openTab, row, tap} from '../support/app';
import {code} from '../support/editor';
import {previewPage} from '../support/preview';

const FOLDER = 'class 7/tagwren/';

/** A copy of the build, deep in a site of its own. */
const test = base.extend({
  site: async ({page}, provide, testInfo) => {
    const root = testInfo.outputPath('site');
    const folder = join(root, FOLDER);
    await cp('dist/web', folder, {recursive: true});
    const {url, stop} = await serveSite(root, 0);
    await page.goto(url + FOLDER);
    await provide({url: url + FOLDER, folder, stop});
    stop();
    await rm(root, {recursive: true});
  },
});

test.use({serviceWorkers: 'allow'});

const installed = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });

/** Like a real release, it leaves none of the old scripts on the server. */
async function publishNewVersion(folder) {
  await rename(join(folder, 'assets'), join(folder, 'next'));
  for (const file of ['index.html', 'sw.js']) {
    const text = await readFile(join(folder, file), 'utf8');
    await writeFile(
      join(folder, file),
      text
        .replaceAll('assets/', 'next/')
        .replace('<title>', '<title>New ')
        .replace(/(index\.html",revision:")/, '$1new'),
    );
  }
}

test('after one visit to any folder, screens not yet seen work with the server gone', async ({
  page,
  context,
  site,
}) => {
  await installed(page);
  site.stop();
  await context.setOffline(true);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  const failed = [];
  context.on('requestfailed', request => failed.push(request.url()));

  await createProject(page, 'Demo', 'Bootstrap');
  await expect(code(page)).toContainText('doctype', {ignoreCase: true});
  await page.close();

  const again = await context.newPage();
  await again.goto(`${site.url}?from=a-link`);
  await row(again, 'Demo').tap();
  await tap(again, 'Preview view');
  await expect(previewPage(again).locator('.btn-primary').first()).toHaveCSS(
    'background-color',
    'rgb(13, 110, 253)',
  );
  await tap(again, 'Back');
  await openTab(again, 'Learn');
  await expect(again.getByText('CSS Layout')).toBeVisible();
  expect(failed).toEqual([]);
});

test('a new version leaves an open session alone, and starts once that has closed', async ({
  page,
  context,
  site,
}) => {
  await installed(page);
  await page.evaluate(() => (window.sameSession = true));
  await publishNewVersion(site.folder);
  const [update] = await Promise.all([
    context.waitForEvent('serviceworker'),
    page.evaluate(async () => {
      window.registration = await navigator.serviceWorker.ready;
      await window.registration.update();
    }),
  ]);
  await page.waitForFunction(() => window.registration.waiting, null, {
    timeout: 60_000,
  });

  await createProject(page, 'Demo');
  await expect(code(page)).toContainText('doctype', {ignoreCase: true});
  expect(await page.evaluate(() => window.sameSession)).toBe(true);

  await page.close();
  await expect
    .poll(() => update.evaluate(() => globalThis.serviceWorker.state))
    .toBe('activated');
  const again = await context.newPage();
  await again.goto(site.url);
  await expect(again).toHaveTitle('New Tagwren');
  await expect(row(again, 'Demo')).toBeVisible();
});
