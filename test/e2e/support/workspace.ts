import {expect} from '@playwright/test';
import {Buffer} from 'node:buffer';
import {zipSync} from 'fflate';
import {button, dialog, field, tap} from './app';

export const fileTab = (page, name) =>
  page.getByRole('tab', {name, exact: true});

export const expectOpenFile = (page, name) =>
  expect(fileTab(page, name)).toHaveAttribute('aria-selected', 'true');

export async function openFile(page, name) {
  await fileTab(page, name).tap();
  await expectOpenFile(page, name);
}

export const expectSaved = page =>
  expect(page.getByText('Saved', {exact: true})).toBeVisible();

export async function chooseFromMore(page, name) {
  await tap(page, 'More');
  await tap(dialog(page), name);
}

/** Makes an empty file, which opens. */
export async function addFile(page, name) {
  await tap(page, 'Add file');
  await field(page, 'File name').fill(name);
  await tap(page, 'Create file');
  await expectOpenFile(page, name);
}

/** Taps a button that opens the picker, and picks `{name: text or Buffer}`. */
export async function pickWith(page, control, files) {
  const choosing = page.waitForEvent('filechooser');
  await control.tap();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** From the Projects tab, opens a new project of exactly `{path: text or Buffer}`. */
export async function openProjectWith(page, files, name = 'Site') {
  const entries = Object.entries(files).map(([path, content]) => [
    `site/${path}`,
    Buffer.from(content),
  ]);
  await pickWith(page, button(page, 'Import project').first(), {
    [`${name}.zip`]: zipSync(Object.fromEntries(entries), {level: 0}),
  });
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}
