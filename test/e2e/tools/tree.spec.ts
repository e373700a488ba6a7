import {expect, test} from '@playwright/test';
import {Buffer} from 'node:buffer';
import {button, dialog, field, tap} from '../support/app';
import {openTool, sharedBy, treeRows} from '../support/tools';
import {pickWith} from '../support/workspace';

test.use({permissions: ['clipboard-read', 'clipboard-write']});
test.beforeEach(({page}) => openTool(page, 'Tree Viewer'));

const input = page => field(page, 'Tree input');
const copy = (page, text) =>
  page.evaluate(copied => navigator.clipboard.writeText(copied), text);

async function paste(page, text) {
  await copy(page, text);
  await input(page).selectText();
  await input(page).press('ControlOrMeta+v');
}

test('acceptance check 10: pasted JSON shows as a tree, and Export JSON opens the share sheet', async ({
  page,
}) => {
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({files}) => {
      window.shared = [files[0].name, JSON.parse(await files[0].text())];
    };
  });
  await expect(page.getByText('No tree yet')).toBeVisible();
  await expect(button(page, 'Auto')).toHaveAttribute('aria-pressed', 'true');
  await paste(page, '{"a":[1,2]}');
  await expect(treeRows(page)).toHaveText([/^root/, /^a/, '0: 1', '1: 2']);
  await expect(button(page, 'a, 2 items')).toBeVisible();
  await tap(page, 'Export JSON');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(['tree.json', {a: [1, 2]}]);
});

test('nodes fold, are found, and give their path; the text outlasts the screen', async ({
  page,
}) => {
  await copy(page, '{"birds":[{"name":"Wren"},{"name":"Fairy wren"}]}');
  await tap(page, 'Paste');
  await tap(page, 'birds, 2 items');
  await expect(treeRows(page)).toHaveCount(2);
  await tap(page, 'Expand All');
  await expect(treeRows(page)).toHaveCount(6);
  await tap(page, 'Collapse All');
  await expect(treeRows(page)).toHaveCount(1);

  await field(page, 'Search tree').fill('wren');
  await expect(page.getByText('1 of 2 matches')).toBeVisible();
  await tap(page, 'Next match');
  await expect(page.getByText('$.birds[1].name')).toBeVisible();
  await field(page, 'Search tree').fill('owl');
  await expect(page.getByText('No matches')).toBeVisible();
  await tap(page, 'Details');
  await tap(page, 'Copy path');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('$.birds[1].name');
  await tap(dialog(page), 'Close');

  await tap(page, 'Back');
  await tap(page, 'Tree Viewer');
  await expect(treeRows(page)).toHaveCount(6);
});

test('an error gives its place; broken HTML keeps its tree; a file opens', async ({
  page,
}) => {
  await input(page).fill('{\n  "a": oops}');
  await expect(page.getByRole('alert')).toContainText('Line 2, column 8');
  await expect(page.getByRole('alert')).toContainText('{ "a": oops}');
  await expect(button(page, 'Export JSON')).toBeDisabled();
  await tap(page, 'Go to error');
  await expect(input(page)).toHaveJSProperty('selectionStart', 9);
  await page.keyboard.press('Shift+End');
  await page.keyboard.type('12}');
  await expect(treeRows(page)).toHaveText([/^root/, 'a: 12']);

  await input(page).fill('<div><span>Hi</div>');
  await expect(page.getByRole('alert')).toContainText('Line 1, column 7');
  await expect(treeRows(page)).toHaveText([/^<div>/, '<span> Hi']);
  await tap(page, 'JSON');
  await expect(treeRows(page)).toHaveCount(0);
  await tap(page, 'HTML');

  await pickWith(page, button(page, 'Open file'), {
    'Menu.HTM': Buffer.from('\ufeff<p>Café\r\n🍰</p>', 'utf16le'),
  });
  await expect(treeRows(page)).toHaveText(['<p> Café 🍰']);
  const {name, text} = await sharedBy(page, () => tap(page, 'Export JSON'));
  expect([name, JSON.parse(text)]).toEqual([
    'Menu.json',
    {tag: 'p', attributes: {}, children: [], text: 'Café\n🍰'},
  ]);
});

test('2 MB stays out of the field, draws few rows, and its last row can be reached', async ({
  page,
}) => {
  await paste(page, `[${'[1,2],\n'.repeat(290_000)}["last"]]`);
  await expect(button(page, 'root, 290,001 items')).toBeVisible();
  await expect(input(page)).toHaveValue('');
  await tap(page, 'Expand All');
  await expect(page.getByText('Rows 1–50,000 of 870,003')).toBeVisible();
  await field(page, 'Search tree').fill('last');
  await expect(button(page, '0: "last"')).toBeInViewport();
  expect(await treeRows(page).count()).toBeLessThan(150);

  await paste(page, 'é'.repeat(1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('up to 2 MB');
  await tap(page, 'Collapse All');
  await expect(button(page, 'root, 290,001 items')).toBeInViewport();
});
