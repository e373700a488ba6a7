import {expect} from '@playwright/test';
import {row, tap} from '../support/app';
import {expectCode, setCode, typeCode} from '../support/editor';
import {
  consoleStrip,
  previewPage,
  previewProject,
  stoppedMessage,
} from '../support/preview';
import {expectSaved, openFile} from '../support/workspace';
import {test} from './rig';
import {RUNAWAYS, TYPED_LOOPS, withScript} from './runaways';

test('runaway code is stopped, and its line is named', async ({rig}) => {
  for (const [name, script, reason, line] of RUNAWAYS) {
    await rig.show(withScript(script));
    expect.soft((await rig.next('stopped')).stop, name).toEqual({
      reason: expect.stringMatching(reason),
      place: {path: 'script.js', line},
    });
  }
});

test('while typing, an endless loop leaves the last good page showing', async ({
  rig,
  page,
}) => {
  await rig.show(withScript(''));
  for (const html of TYPED_LOOPS) {
    expect(await rig.edit({'index.html': html}, 'typing'), html).toEqual({
      type: 'overran',
    });
  }
  await expect(previewPage(page).locator('h1')).toHaveText('Here');
});

test('a typed endless loop loses no text, and does not run again after a restart', async ({
  page,
}) => {
  const loop = 'for(let k=0;k<5;){console.log(k)}';
  const blame = page.getByText('A loop at script.js:1 ran for over 3 seconds.');
  await previewProject(page, withScript(''));
  await openFile(page, 'script.js');
  await typeCode(page, loop);
  await typeCode(page, ' // on');
  await expect(stoppedMessage(page)).toBeVisible();
  await expect(blame).toBeVisible();
  await expectSaved(page);

  await page.reload();
  await row(page, 'Site').tap();
  await tap(page, 'Split view');
  await expect(blame).toBeVisible();
  await expect(consoleStrip(page)).toHaveText('Console');
  await openFile(page, 'script.js');
  await expectCode(page, `${loop} // on`);
  await setCode(page, "document.querySelector('h1').append(' again')");
  await expect(previewPage(page).locator('h1')).toHaveText('Here again');
  await expect(stoppedMessage(page)).toBeHidden();
});

test('time in a dialog does not count as running', async ({page}) => {
  const answers = ['plum', 'fig'];
  page.on('dialog', dialog => {
    const answer = answers.shift();
    setTimeout(() => dialog.accept(answer), answer === 'plum' ? 10_000 : 0);
  });
  const script =
    'let w; while(w!=="fig") w=prompt("Fruit?"); document.body.append(w)';
  await previewProject(page, withScript(script), 'Preview view');
  await expect(previewPage(page).locator('body')).toContainText('fig', {
    timeout: 30_000,
  });
  await expect(stoppedMessage(page)).toBeHidden();
});

test('endless dialogs offer a way out', async ({rig, page}) => {
  page.on('dialog', dialog => dialog.dismiss());
  for (const script of [
    'while (true) alert(1)',
    'setInterval(() => alert(1))',
  ]) {
    await rig.show({'index.html': `<script>${script}</script>`});
    expect((await rig.next('stopped')).stop.reason).toBe('dialogs');
  }
});
