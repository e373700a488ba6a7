import {chromium, expect, test} from '@playwright/test';
import fc from 'fast-check';
import {chromiumLaunch} from '../../../scripts/chromium';
import {createProject, openApp, row} from '../support/app';
import {codeText, pressKeys, setCode, typeCode} from '../support/editor';

const KILLS = Number(process.env.KILLS ?? 2);

// Around the autosave, which starts a second after the last key.
const delays = fc.sample(fc.noBias(fc.integer({min: 900, max: 1150})), {
  seed: 1,
  numRuns: KILLS,
});

async function kill(context) {
  const browser = await context.browser().newBrowserCDPSession();
  const {processInfo} = await browser.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Playwright starts the browser as the leader of its own process group.
  const {id} = processInfo.find(({type}) => type === 'browser');
  process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
  await closed;
}

async function typeUntilSaved(page, text) {
  await Promise.all([
    page.getByText('Saving…').waitFor(),
    typeCode(page, text),
  ]);
  await page.getByText('Saved', {exact: true}).waitFor();
}

test('what was shown as Saved outlives a killed browser', async ({
  baseURL,
}, testInfo) => {
  test.setTimeout((KILLS + 1) * 60_000);
  async function launch() {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      {...chromiumLaunch, baseURL},
    );
    const [first] = context.pages();
    await openApp(first);
    return first;
  }

  let page = await launch();
  try {
    await createProject(page, 'Diary');
    await setCode(page, 'Dear diary');
    for (const delay of delays) {
      await pressKeys(page, 'ControlOrMeta+a', 'ArrowRight');
      await typeUntilSaved(page, ' kept');
      const saved = await codeText(page);
      await typeCode(page, ' late');
      await page.waitForTimeout(delay);
      await kill(page.context());

      page = await launch();
      await row(page, 'Diary').tap();
      await expect.poll(() => codeText(page)).toContain(saved);
      expect(`${saved} late`).toContain(await codeText(page));
    }
  } finally {
    await page.context().close();
  }
});
