import {expect} from '@playwright/test';
import {until} from 'selenium-webdriver';
import {RUN_LIMIT_MS} from '../../src/domain/preview/previewRules';
import {withScript} from '../e2e/preview/runaways';
import {test} from './support';
import {previewText} from './support/preview';

test('after Run dialogs are real, and time in one does not count as running', async ({
  rig,
  driver,
}) => {
  const site = withScript(
    'let w; while(w!=="fig") w=prompt("Fruit?"); document.body.append(w)',
  );
  // Not awaited in the page, since a dialog cuts short any script of WebDriver's.
  await driver.executeScript(files => {
    window.rig.show(files);
  }, site);
  for (const [answer, wait] of [
    ['plum', RUN_LIMIT_MS + 500],
    ['fig', 0],
  ]) {
    const dialog = await driver.wait(until.alertIsPresent(), 20_000);
    expect(await dialog.getText()).toBe('Fruit?');
    await driver.sleep(wait);
    await dialog.sendKeys(answer);
    await dialog.accept();
  }
  await rig.next('shown');
  await expect.poll(() => previewText(driver)).toMatch(/^Here\s+fig$/);
});

test('a refresh that nobody asked for logs an alert, and halts at a prompt', async ({
  rig,
  driver,
}) => {
  await rig.show(
    withScript('alert("Hello");\ndocument.body.append(prompt("Name?"))'),
    'change',
  );
  await expect
    .poll(rig.consoleLines)
    .toEqual([
      'info script.js:1 alert: Hello',
      'warn script.js:2 prompt: Name?\nTap Run to answer.',
    ]);
  expect(await previewText(driver)).toBe('Here');
});
