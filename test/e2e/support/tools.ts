import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {field, openApp, openTab, tap} from './app';
import {code} from './editor';

export async function openTool(page, name) {
  await openApp(page);
  await openTab(page, 'Tools');
  await tap(page, name);
}

export const treeRows = page =>
  page.getByRole('group', {name: 'Tree', exact: true}).getByRole('button');

export const rendered = page =>
  page.frameLocator('iframe[title="Markdown preview"]');

/** From the list of documents; ends in the new one. */
export async function createDocument(page, title) {
  await tap(page, 'New document');
  await field(page, 'Document name').fill(title);
  await tap(page, 'Create document');
  await expect(code(page)).toBeVisible();
}

/** The file that an action hands to the share sheet, which here is a download. */
export async function sharedBy(page, action) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return {name: download.suggestedFilename(), text};
}
