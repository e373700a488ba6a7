import {expect, test} from '@playwright/test';
import {button, createProject, drag, openApp, tap} from '../support/app';
import {
  code,
  editorElement,
  expectCode,
  expectCursor,
  focusCode,
  setCode,
} from '../support/editor';
import {expectOpenFile} from '../support/workspace';

const boxOfEditor = page => editorElement(page).boundingBox();
const sideOfEditor = (page, side) =>
  expect.poll(async () => (await boxOfEditor(page))[side]);

const markFrame = (page, title) =>
  page
    .frameLocator(`iframe[title="${title}"]`)
    .locator('html[data-token]')
    .evaluate(() => (window.seen = true));

const countMarkedFrames = page =>
  page.evaluate(
    () =>
      [...document.querySelectorAll('iframe')].filter(
        frame => frame.contentWindow.seen,
      ).length,
  );

test('the web views that were loaded ahead last through every view and layout', async ({
  page,
}) => {
  await openApp(page);
  await markFrame(page, 'Code editor');
  await createProject(page, 'Demo');
  await expect(code(page)).toContainText('Your page starts here');
  await setCode(page, '<p>\n<b></p>');

  await tap(page, 'Preview view');
  await expect(editorElement(page)).toBeHidden();
  await markFrame(page, 'Preview');
  await tap(page, 'Split view');
  // A thumb may land well above the thin divider.
  const divider = page.getByRole('slider', {name: 'Divider'});
  await drag(page, divider, {from: -28, by: 100});
  await sideOfEditor(page, 'height').toBeGreaterThan(400);
  await tap(page, 'Console');
  await sideOfEditor(page, 'height').toBeLessThan(200);
  await tap(page, 'Console');
  await sideOfEditor(page, 'height').toBeGreaterThan(400);

  await page.evaluate(() => document.activeElement.blur());
  await page.setViewportSize({width: 844, height: 390});
  await sideOfEditor(page, 'width').toBeGreaterThan(500);
  await sideOfEditor(page, 'width').toBeLessThan(600);
  await expectCursor(page, 2, 8);

  await page.setViewportSize({width: 1180, height: 820});
  await sideOfEditor(page, 'x').toBe(48 + 250);
  await tap(page, 'style.css');
  await expectOpenFile(page, 'style.css');
  await tap(page, 'index.html');
  await tap(page, '1 problem');
  await page.getByRole('button', {name: /<b>/}).tap();
  await tap(page, 'Browse project');
  await sideOfEditor(page, 'x').toBe(48);

  await page.evaluate(() => document.activeElement.blur());
  await page.setViewportSize({width: 390, height: 844});
  await expectCode(page, '<p>\n<b></p>');
  await tap(page, 'Undo');
  await expect(code(page)).toContainText('Your page starts here');
  expect(await countMarkedFrames(page)).toBe(2);
});

test('with the keyboard up the title gives way, and Run and Hide keyboard stay in reach', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Demo');
  for (const [width, height, aboveKeyboard, leastCode] of [
    [390, 844, 540, 350],
    [320, 568, 315, 200],
    [844, 390, 190, 90],
  ]) {
    await page.evaluate(() => document.activeElement.blur());
    await page.setViewportSize({width, height});
    await expect(button(page, 'More')).toBeVisible();
    await focusCode(page);
    await page.setViewportSize({width, height: aboveKeyboard});
    await expect(button(page, 'More')).toBeHidden();
    for (const name of ['Run', 'Undo', 'Hide keyboard']) {
      await expect(button(page, name)).toBeInViewport({ratio: 1});
    }
    await sideOfEditor(page, 'height').toBeGreaterThan(leastCode);
  }
});
