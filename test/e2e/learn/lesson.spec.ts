import {expect, test} from '@playwright/test';
import {button, dialog, row, tap} from '../support/app';
import {
  codeText,
  editorElement,
  expectCode,
  focusCode,
  setCode,
} from '../support/editor';
import {finishLesson, openItem, openLearn, words} from '../support/learn';
import {consoleLines, previewPage} from '../support/preview';

test('a lesson keeps its step and code, and leads on to the next item', async ({
  page,
}) => {
  const mine = 'p { color: rgb(1, 2, 3) }';
  const paragraph = previewPage(page).locator('p').first();
  await openLearn(page);
  await openItem(page, 'CSS Basics', 'Your first rule');
  await tap(page, 'Next');
  await tap(page, 'Next');
  const sample = 'p {\n  color: navy;\n}';
  await expectCode(page, sample);
  await setCode(page, mine);
  await expect(paragraph).toHaveCSS('color', 'rgb(1, 2, 3)');

  await test.step('the sample and its markup stay in reach', async () => {
    await tap(page, 'Sample');
    await expect(paragraph).toHaveCSS('color', 'rgb(0, 0, 128)');
    await expect(words(page, /^Read-only/)).toBeVisible();
    await tap(page, 'HTML');
    await expect.poll(() => codeText(page)).toContain('<h1>Kite Day</h1>');
    await expect(paragraph).toHaveCSS('color', 'rgb(1, 2, 3)');
  });

  await test.step('Continue returns to it after a restart', async () => {
    await openLearn(page);
    await tap(page, 'Continue: Your first rule');
    await expect(words(page, 'Step 3 of 4')).toBeVisible();
    await expectCode(page, mine);
  });

  await test.step('each step has its own code, until it is reset', async () => {
    await tap(page, 'Back');
    await expect.poll(() => codeText(page)).toContain('<style>');
    await tap(page, 'Next');
    await expectCode(page, mine);
    await tap(page, 'Reset code');
    await tap(dialog(page), 'Reset');
    await expectCode(page, sample);
  });

  await finishLesson(page);
  await expect(dialog(page)).toContainText('5%');
  await tap(page, 'Up next: Paint the poster');
  await expect(button(page, 'Check')).toBeVisible();
  await tap(page, 'Back');
  await row(page, 'CSS Basics').tap();
  await expect(row(page, 'Your first rule')).toContainText('Done');
  await expect(row(page, 'Paint the poster')).not.toContainText('In progress');
});

test('a JavaScript step shows its console, and opens as a project', async ({
  page,
}) => {
  await openLearn(page);
  await openItem(page, 'JavaScript', 'Variables');
  await expect(consoleLines(page).first()).toContainText('I have a cat');

  await setCode(
    page,
    'localStorage.n = +(localStorage.n ?? 0) + 1;\nconsole.log("Run", localStorage.n);\ndocument.body.append("Mine");',
  );
  await expect(consoleLines(page).last()).toContainText('Run 1');
  await tap(page, 'Run');
  await expect(consoleLines(page).last()).toContainText('Run 2');

  await tap(page, 'Open as project');
  await expect.poll(() => codeText(page)).toContain('<title>Variables</title>');
  await tap(page, 'Preview view');
  await expect(previewPage(page).locator('body')).toHaveText('Mine');
  await tap(page, 'Back');
  await expect(words(page, 'Step 1 of 4')).toBeVisible();
});

test('on a small phone the explanation folds away for the code and its page', async ({
  page,
}) => {
  const size = {width: 320, height: 568};
  const explanation = words(page, 'The browser draws every element');
  await page.setViewportSize(size);
  await openLearn(page);
  await openItem(page, 'CSS Basics', 'Everything is a box');
  await expect(button(page, 'Sample')).toBeInViewport({ratio: 1});

  await focusCode(page);
  await page.setViewportSize({...size, height: 313});
  await expect(button(page, 'Next')).toHaveCount(0);
  await page.setViewportSize(size);
  await expect(button(page, 'Show explanation')).toBeVisible();
  await tap(page, 'Hide keyboard');
  await expect(explanation).toHaveCount(0);
  await expect(words(page, 'The words are touching')).toBeInViewport({
    ratio: 1,
  });
  await expect
    .poll(async () => (await editorElement(page).boundingBox()).height)
    .toBeGreaterThan(140);
  await expect(previewPage(page).getByText('Feed the cat')).toBeVisible();

  await tap(page, 'Show explanation');
  await expect(explanation).toBeVisible();
  await tap(page, 'Read on');
  await tap(page, 'Hide explanation');
  await tap(page, 'Next');
  await expect(words(page, 'Around the padding runs')).toBeInViewport();
});
