import {expect} from '@playwright/test';
import {field, openApp, openTab, tap} from './app';
import {code} from './editor';
import {downloadBy} from './transfer';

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

/** The text file that an action hands to the share sheet. */
export async function sharedBy(page, action) {
  const {name, bytes} = await downloadBy(page, action);
  return {name, text: bytes.toString()};
}
