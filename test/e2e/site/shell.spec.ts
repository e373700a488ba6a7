import {chromium, expect, test} from '@playwright/test';
import {chromiumLaunch} from '../../../scripts/chromium';
import {openApp, openTab, tap} from '../support/app';

const windowColors = page =>
  page.evaluate(() => [
    window.getComputedStyle(document.documentElement).backgroundColor,
    [...document.querySelectorAll('meta[name="theme-color"]')].find(
      meta => window.matchMedia(meta.media).matches,
    ).content,
  ]);

const DARK = ['rgb(11, 13, 18)', '#0b0d12'];
const LIGHT = ['rgb(247, 247, 251)', '#f7f7fb'];
const PAPER = ['rgb(251, 245, 228)', '#fbf5e4'];

test('the browser can install the app, and is asked to keep its data', async ({
  baseURL,
}, testInfo) => {
  // Nothing installs from a private window, which the usual context is.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    {...chromiumLaunch, baseURL},
  );
  try {
    const [page] = context.pages();
    await page.addInitScript(() => {
      navigator.storage.persist = async () => (window.askedToKeep = true);
    });
    await openApp(page);
    expect(await page.evaluate(() => window.askedToKeep)).toBe(true);

    const devtools = await context.newCDPSession(page);
    const {errors, data} = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({
      name: 'Tagwren',
      display: 'standalone',
      start_url: './',
      scope: './',
    });
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await context.close();
  }
});

test("the window has the theme's colour from before the app starts", async ({
  page,
  context,
}) => {
  async function colorsWithout(files) {
    await context.route(files, route => route.abort());
    await Promise.all([context.waitForEvent('requestfailed'), page.goto('/')]);
    const colors = await windowColors(page);
    await context.unroute(files);
    return colors;
  }

  expect(await colorsWithout('**/*.js')).toEqual(DARK);
  await page.emulateMedia({colorScheme: 'light'});
  expect(await windowColors(page)).toEqual(LIGHT);

  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Doodle');
  await expect.poll(() => windowColors(page)).toEqual(PAPER);

  expect(await colorsWithout('**/*.js')).toEqual(PAPER);
  // The app now runs on its default settings, with no database to say otherwise.
  expect(await colorsWithout('**/*.wasm')).toEqual(PAPER);
});
