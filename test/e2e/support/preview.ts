import {expect} from '@playwright/test';
import {button, field, openApp, tap} from './app';
import {openProjectWith} from './workspace';

export const previewHost = scope =>
  scope.locator('iframe[title="Preview"]:visible').last().contentFrame();

/** The user's page, as it shows now. */
export const previewPage = scope =>
  previewHost(scope)
    .frameLocator('iframe[title="Page frame"]')
    .frameLocator('iframe[title="Your page"]');

/** Runs a function in the user's page, which is given the page's root element. */
export const inPreview = (scope, work, argument?) =>
  previewPage(scope).locator(':root').evaluate(work, argument);

/** Starts the app and previews a new project of exactly `{path: text or Buffer}`. */
export async function previewProject(page, files, view = 'Split view') {
  await openApp(page);
  await openProjectWith(page, files);
  await tap(page, view);
}

export const consoleStrip = page => button(page, 'Console').locator('..');

export async function openConsole(page) {
  await tap(page, 'Console');
  await expect(button(page, 'Console')).toHaveAttribute(
    'aria-expanded',
    'true',
  );
}

export const consoleLines = page =>
  page.getByRole('list', {name: 'Console output'}).getByRole('listitem');

export async function evaluateInConsole(page, code) {
  await field(page, 'Console input').fill(code);
  await field(page, 'Console input').press('Enter');
}

export const stoppedMessage = page =>
  page.getByText('Preview stopped', {exact: true});
