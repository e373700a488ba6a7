import {Buffer} from 'node:buffer';
import {expect, test} from '@playwright/test';
import {version} from '../../../package.json';
import {
  button,
  createProject,
  dialog,
  field,
  openApp,
  openTab,
  row,
  tap,
} from '../support/app';
import {code, expectCode} from '../support/editor';
import {openFile, pickWith} from '../support/workspace';

const tabBar = page => page.getByRole('tablist');
const DARK_PANEL = 'rgb(17, 20, 27)';
const LIGHT_PANEL = 'rgb(255, 255, 255)';

const importFile = (page, name, bytes) =>
  pickWith(page, button(page, 'Import file'), {[name]: bytes});

test('acceptance check 11: Dark on Follow system turns light with the system', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Dark');
  await tap(page, 'Follow system');
  await expect(tabBar(page)).toHaveCSS('background-color', DARK_PANEL);
  await page.emulateMedia({colorScheme: 'light'});
  await expect(tabBar(page)).toHaveCSS('background-color', LIGHT_PANEL);

  await tap(page, 'On');
  await expect(tabBar(page)).toHaveCSS('background-color', DARK_PANEL);
  await page.emulateMedia({colorScheme: 'dark'});
  await tap(page, 'Off');
  await expect(tabBar(page)).toHaveCSS('background-color', LIGHT_PANEL);
});

test('settings reach the editor and survive a restart, with no flash of another theme', async ({
  page,
}) => {
  const switches = ['Auto-close', 'Word wrap', 'Live preview'];
  await openApp(page);
  await openTab(page, 'Settings');
  for (const name of ['Doodle', 'Larger font', 'Larger font', '4']) {
    await tap(page, name);
  }
  for (const name of switches) {
    await page.getByRole('switch', {name}).tap();
  }
  await openTab(page, 'Projects');
  await createProject(page, 'Demo');
  await expect(code(page)).toHaveCSS('font-size', '16px');
  await expect(code(page)).toHaveCSS('white-space', 'pre');

  await page.addInitScript(() => {
    window.painted = new Set();
    new window.MutationObserver(() =>
      document
        .querySelectorAll('div')
        .forEach(view => window.painted.add(view.style.backgroundColor)),
    ).observe(document, {childList: true, subtree: true, attributes: true});
  });
  await openApp(page);
  const painted = await page.evaluate(() => [...window.painted]);
  expect(painted).toContain('rgb(251, 245, 228)');
  expect(painted).not.toContain('rgb(11, 13, 18)');

  await openTab(page, 'Settings');
  await expect(button(page, 'Doodle')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, '4')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('status')).toHaveText('16');
  await expect(page.getByRole('switch', {checked: false})).toHaveCount(
    switches.length,
  );
});

test('Import file adds to the chosen project, and a refused file changes nothing', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Demo');
  await tap(page, 'Back');
  await openTab(page, 'Settings');

  await importFile(page, 'broken.css', Buffer.from([0x61, 0xe9, 0x7b, 0x7d]));
  await expect(page.getByRole('alert')).toContainText(
    /Nothing was imported.*UTF-8/,
  );

  await importFile(
    page,
    'NOTES.MD',
    Buffer.from('\ufeff# Café 🐦\r\nMenu', 'utf16le'),
  );
  await row(page, 'Demo').tap();
  await expect(page.getByRole('alert')).toHaveText('Added NOTES.MD to Demo.');

  await importFile(page, 'data.json', Buffer.from('[]'));
  await tap(dialog(page), 'New project');
  await field(page, 'Project name').fill('Fresh');
  await tap(page, 'Create project');
  await expect(page.getByRole('alert')).toHaveText('Added data.json to Fresh.');

  await openTab(page, 'Projects');
  await row(page, 'Demo').tap();
  await openFile(page, 'NOTES.MD');
  await expectCode(page, '# Café 🐦\nMenu');
  await expect(page.getByText('broken.css')).toHaveCount(0);
});

test('About shows the version and each licence', async ({page}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'About');
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await page.getByRole('button').filter({hasText: '· MIT'}).first().tap();
  await expect(dialog(page)).toContainText('Permission is hereby granted');
});
