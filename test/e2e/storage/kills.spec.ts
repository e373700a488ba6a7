import {setTimeout as sleep} from 'node:timers/promises';
import {chromium, expect, test} from '@playwright/test';
import fc from 'fast-check';
import {chromiumLaunch} from '../../../scripts/chromium';
import {inGroups} from '../../../src/storage/statements';
import {openApp, row} from '../support/app';
import {code, codeText, pressKeys, typeCode} from '../support/editor';
import {openProjectWith} from '../support/workspace';

const KILLS = Number(process.env.KILLS ?? 3);
const KILLS_PER_PROFILE = 25;

const IDLE_SAVE_MS = 1000;
const LONGEST_WAIT_MS = 5000;
// What a write that is due may take on a busy machine.
const WRITE_MS = 3000;

// Writing the large one takes long enough for some kills to cut it short.
const FILES = [
  ['large', 'A line of the diary, as it was written.\n'.repeat(12_000)],
  ['small', 'Dear diary'],
];

const between = (min, max) => fc.noBias(fc.integer({min, max}));
const KINDS_OF_MOMENT = [
  {typing: between(0, 300), pause: between(950, 1150)},
  {typing: between(0, 10_000), pause: between(0, 50)},
  {typing: between(0, 300), pause: between(0, 5000)},
];
const moments = Array.from({length: KILLS}, (_, seed) => {
  const kind = KINDS_OF_MOMENT[seed % KINDS_OF_MOMENT.length];
  return fc.sample(fc.record(kind), {seed, numRuns: 1})[0];
});

async function killerOf(context) {
  const browser = await context.browser().newBrowserCDPSession();
  const {processInfo} = await browser.send('SystemInfo.getProcessInfo');
  // A renderer does the writing, so it gets no warning from the browser's end.
  const doomed = ['renderer', 'browser'].flatMap(kind =>
    processInfo.filter(({type}) => type === kind),
  );
  return async () => {
    const closed = context.waitForEvent('close');
    // A spare renderer may have ended by itself.
    await Promise.allSettled(
      doomed.map(async ({id}) => process.kill(id, 'SIGKILL')),
    );
    await closed;
  };
}

async function typeUntilSaved(page, text) {
  await Promise.all([
    page.getByText('Saving…').waitFor(),
    typeCode(page, text),
  ]);
  await page.getByText('Saved', {exact: true}).waitFor();
}

/** Gives all that was typed, and the part of it whose save was due. */
async function typeUntilKilled(page, {typing, pause}) {
  const kill = await killerOf(page.context());
  const keys = [];
  const start = Date.now();
  do {
    await sleep(100);
    const key = String(keys.length % 10);
    await page.keyboard.type(key);
    keys.push({key, at: Date.now()});
  } while (Date.now() - start < typing);
  await sleep(pause);
  const dueBy = Date.now() - WRITE_MS;
  await kill();

  const idleSave = keys.at(-1).at + IDLE_SAVE_MS;
  const due = keys.filter(
    ({at}) => Math.min(at + LONGEST_WAIT_MS, idleSave) <= dueBy,
  );
  const [all, stored] = [keys, due].map(some => some.map(({key}) => key));
  return {typed: all.join(''), due: stored.join('')};
}

inGroups(moments, KILLS_PER_PROFILE).forEach((group, index) => {
  const [size, text] = FILES[index % FILES.length];
  test(`a killed browser loses only typing that was not yet due (${size} file, profile ${index + 1})`, async ({
    baseURL,
  }, testInfo) => {
    test.setTimeout((group.length + 1) * 60_000);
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
      await openProjectWith(page, {'diary.txt': text}, 'Diary');
      for (const moment of group) {
        await pressKeys(page, 'ControlOrMeta+a', 'ArrowRight');
        await typeUntilSaved(page, '\nkept');
        const saved = await codeText(page);
        const {typed, due} = await typeUntilKilled(page, moment);

        page = await launch();
        await row(page, 'Diary').tap();
        await expect(code(page)).toHaveAccessibleName('Code of diary.txt');
        const found = await codeText(page);
        const rest = found.slice(saved.length);
        expect(found.startsWith(saved)).toBe(true);
        expect(rest).toBe(typed.slice(0, Math.max(rest.length, due.length)));
      }
    } finally {
      await page.context().close();
    }
  });
});
