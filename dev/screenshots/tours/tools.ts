import {button, field, openTab, row, tap} from '../../../test/e2e/support/app';
import {focusCode, keyRow} from '../../../test/e2e/support/editor';
import {rendered, treeRows} from '../../../test/e2e/support/tools';
import {BAKERY, TIDE_TABLE} from '../../sample/texts';
import {stopAndClose, withKeyboard, type Tour} from '../steps';

export const tree: Tour = async (page, stop) => {
  const node = (text: string) => treeRows(page).filter({hasText: text}).first();
  const input = field(page, 'Tree input');
  await openTab(page, 'Tools');
  await stop('tools', button(page, 'Tree Viewer'));
  await tap(page, 'Tree Viewer');
  await stop('tree-empty', input);
  await input.fill(BAKERY['index.html'].replace('</h1>', '</h2>'));
  await stop('tree-error', button(page, 'Go to error'));
  await input.fill(TIDE_TABLE);
  await withKeyboard(page, () => stop('tree-typing', node('North Quay')));
  await tap(page, 'Expand All');
  await node('North Quay').tap();
  await stop('tree', button(page, 'Details'));
  await tap(page, 'Details');
  await stopAndClose(page, stop, 'tree-details');
  await tap(page, 'Back');
};

export const markdown: Tour = async (page, stop) => {
  await openTab(page, 'Tools');
  await tap(page, 'Markdown');
  await stop('documents', row(page, 'Study notes'));
  await row(page, 'Study notes').tap();
  await stop('document', rendered(page).locator('h1'));
  await focusCode(page);
  await withKeyboard(page, () => stop('document-typing', keyRow(page)));
  await tap(page, 'More');
  await stop('document-menu', button(page, 'Save to project'));
  await tap(page, 'Save to project');
  await stopAndClose(page, stop, 'choose-project');
  await tap(page, 'Back');
  await tap(page, 'Back');
};
