import type {Page} from '@playwright/test';
import {button, field, row, tap} from '../../../test/e2e/support/app';
import {card, markers, suggestions} from '../../../test/e2e/support/assist';
import {
  code,
  editorFrame,
  pressKeys,
  typeCode,
} from '../../../test/e2e/support/editor';
import {words} from '../../../test/e2e/support/learn';
import {consoleLines, previewPage} from '../../../test/e2e/support/preview';
import {chooseFromMore} from '../../../test/e2e/support/workspace';
import {stopAndClose, withKeyboard, type Tour} from '../steps';

/** A tablet shows problems, search and files in panels, with nothing to close. */
const closeAnySheet = async (page: Page) =>
  (await button(page, 'Close').count()) > 0 && tap(page, 'Close');

const previewing: Tour = async (page, stop) => {
  const heading = previewPage(page).locator('h1');
  await tap(page, 'Split view');
  await stop('split', heading);
  await tap(page, 'Preview view');
  await tap(page, 'Console');
  await stop('console', consoleLines(page).first());
  await tap(page, 'Console');
  await tap(page, 'Inspect');
  const {x, y, width} = await page.getByTitle('Preview').last().boundingBox();
  await page.touchscreen.tap(x + width / 2, y + 60);
  await stop('inspect', page.getByLabel('Inspected element'));
  await tap(page, 'Inspect');
  await tap(page, 'Editor view');
};

const typing: Tour = async (page, stop) => {
  await pressKeys(page, 'End', 'Enter');
  await withKeyboard(page, async () => {
    await typeCode(page, '<div><sp');
    await stop('suggestions', suggestions(page).first());
    await typeCode(page, 'an>Buns</div>');
  });
  await markers(page).tap();
  await stop('problem', button(card(page), 'Add </span>'));
  await tap(page, '1 problem');
  await stop('problems', page.getByText(/is still open/));
  await closeAnySheet(page);
  await tap(page, 'Find');
  await field(page, 'Find text').fill('menu');
  await stop('find', button(page, 'Close Find'));
  await tap(page, 'Close Find');
};

const sheets: Tour = async (page, stop) => {
  await tap(page, 'Add file');
  await stopAndClose(page, stop, 'add-file');
  await tap(page, 'More');
  await stop('more', button(page, 'Versions'));
  await tap(page, 'Editing');
  await stopAndClose(page, stop, 'editing');

  await chooseFromMore(page, 'Search project');
  await page.getByLabel('Search project', {exact: true}).fill('menu');
  await stop('search', page.getByLabel(/^script.js, line/));
  await closeAnySheet(page);
  await chooseFromMore(page, 'Files');
  await stop('files', button(page, 'New folder'));
  await closeAnySheet(page);
};

const versions: Tour = async (page, stop) => {
  const version = page.getByRole('button', {name: /Before format/});
  await chooseFromMore(page, 'Versions');
  await stop('versions', version);
  await version.tap();
  await stop('version', editorFrame(page).getByText('Bread by the water'));
  await tap(page, 'Changes');
  await stop('version-changes', words(page, /^Restoring/));
  await tap(page, 'Back');
  await tap(page, 'Back');
};

export const editor: Tour = async (page, stop) => {
  await row(page, 'Harbour Bakery').tap();
  await stop('editor', code(page).getByText('Harbour Bakery'));
  for (const part of [previewing, typing, sheets, versions]) {
    await part(page, stop);
  }
  await tap(page, 'Back');
};
