import {expect, test} from '@playwright/test';
import {field, row, tap} from '../support/app';
import {codeText} from '../support/editor';
import {openLearn, words} from '../support/learn';
import {inPreview, previewPage} from '../support/preview';

test('a tag is found by purpose, and its example opens in a scratch project', async ({
  page,
}) => {
  const picture = previewPage(page).locator('img');
  await openLearn(page);
  await tap(page, 'Tag Reference');
  await field(page, 'Search tags').fill('zzyzx');
  await expect(words(page, 'No tags found')).toBeVisible();

  await test.step('a blocked element shows its code and the reason', async () => {
    await field(page, 'Search tags').fill('<base>');
    await row(page, '<base>').tap();
    await expect.poll(() => codeText(page)).toContain('<base href');
    await expect(words(page, 'so the preview blocks it')).toBeVisible();
    await tap(page, 'Back');
  });

  await field(page, 'Search tags').fill('picture');
  await row(page, '<img>').tap();
  await expect(page.getByRole('rowheader', {name: 'alt'})).toBeVisible();
  await expect(picture).toHaveJSProperty('naturalWidth', 120);
  await tap(page, 'Example 2');
  await expect(picture).toHaveJSProperty('naturalWidth', 640);

  await tap(page, 'Taller preview');
  await expect
    .poll(() => inPreview(page, root => root.clientHeight))
    .toBeGreaterThan(600);

  await tap(page, 'Open in a scratch project');
  await expect(page.getByRole('heading', {name: 'Scratch: img'})).toBeVisible();
  await tap(page, 'Preview view');
  await expect(picture).toHaveJSProperty('naturalWidth', 640);
});
