import {expect, test} from '@playwright/test';
import {button, dialog, row, tap} from '../support/app';
import {
  codeText,
  editorElement,
  editorFrame,
  expectCode,
  focusCode,
  keyRow,
  setCode,
  typeCode,
} from '../support/editor';
import {check, checkRows, openItem, openLearn, words} from '../support/learn';

test('acceptance check 9: showing the solution marks it done with help and moves the percentage', async ({
  page,
}) => {
  await openLearn(page);
  await expect(row(page, 'HTML Basics')).toContainText('0%');
  await openItem(page, 'HTML Basics', 'Say hello');
  await setCode(page, '<p>Mine</p>');

  await tap(page, 'Show Solution');
  await tap(dialog(page), 'Cancel');
  await expect(words(page, 'Solved with help')).toHaveCount(0);

  await tap(page, 'Show Solution');
  await tap(dialog(page), 'Show');
  await expect.poll(() => codeText(page)).toContain('<p>Hello, web!</p>');
  await expect(words(page, 'Solved with help')).toBeVisible();
  await tap(page, 'Try it');
  await expectCode(page, '<p>Mine</p>');

  await tap(page, 'Back');
  await expect(row(page, 'Say hello')).toContainText('Done with help');
  await tap(page, 'Back');
  await expect(row(page, 'HTML Basics')).toContainText('5%');
  await expect(words(page, '1-day streak')).toBeVisible();
});

test('a challenge gives hints, explains failures, and is done once it passes', async ({
  page,
}) => {
  await openLearn(page);
  await openItem(page, 'HTML Basics', 'Say hello');
  await tap(page, 'Hint');
  await typeCode(page, '<p>Hello, world</p>');
  await check(page);
  await expect(checkRows(page, 'Failed')).toContainText([
    'Found 1',
    'It says “Hello, world”',
    'The second has some words in it',
  ]);

  await openLearn(page);
  await tap(page, 'Continue: Say hello');
  await expect.poll(() => codeText(page)).toContain('\n<p>Hello, world</p>');
  await expect(words(page, /^Hint \d/).last()).toContainText('Hint 1 of 2');
  await tap(page, 'Hint');
  await expect(button(page, 'Hint')).toBeDisabled();

  const right = '<p>Hello, web!</p><p>Done</p>';
  await setCode(page, `${right}\n<script>while (true) {}</script>`);
  await check(page);
  await expect(checkRows(page, 'Failed')).toContainText('3 seconds');

  await setCode(page, right);
  await check(page);
  await expect(dialog(page)).toContainText('Challenge solved');
  await tap(page, 'Close');
  await expect(checkRows(page, 'Passed')).toHaveCount(3);

  await tap(page, 'Show Solution');
  await tap(dialog(page), 'Show');
  await expect(button(page, 'Solution')).toBeVisible();
  await tap(page, 'Back');
  await row(page, 'HTML Basics').tap();
  await expect(row(page, 'Say hello')).toHaveText(/Done$/);
});

test('with the keyboard up, the task stays readable and Check stays in reach', async ({
  page,
}) => {
  await openLearn(page);
  await openItem(page, 'Interactive Pages', 'A flash card');
  await expect(
    editorFrame(page).getByText('// Listen for taps here'),
  ).toBeInViewport();

  for (const [width, height, keyboard] of [
    [390, 844, 340],
    [320, 568, 255],
    [844, 390, 200],
  ]) {
    await page.setViewportSize({width, height});
    await expect(button(page, 'Hint')).toBeInViewport({ratio: 1});
    await focusCode(page);
    await page.setViewportSize({width, height: height - keyboard});
    await expect(button(page, 'Hint')).toHaveCount(0);

    await expect(words(page, 'Make the button work')).toBeInViewport({
      ratio: 0.7,
    });
    await expect(keyRow(page)).toBeInViewport({ratio: 0.95});
    expect((await editorElement(page).boundingBox()).height).toBeGreaterThan(
      100,
    );
    await expect(button(page, 'Check')).toBeInViewport({ratio: 1});
    await check(page);
    await expect(keyRow(page)).toHaveCount(0);

    await page.setViewportSize({width, height});
    await expect(checkRows(page, 'Failed').first()).toBeInViewport({ratio: 1});
    await tap(page, 'Hide results');
  }
});
