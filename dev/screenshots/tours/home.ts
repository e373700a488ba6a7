import type {Page} from '@playwright/test';
import type {Look} from '../../../src/domain/appearance';
import {button, dialog, openTab, row, tap} from '../../../test/e2e/support/app';
import {words} from '../../../test/e2e/support/learn';
import {pickWith} from '../../../test/e2e/support/workspace';
import {sampleBackup} from '../../sample/backup';
import {stopAndClose, type Stop, type Tour} from '../steps';

/** What to tap in Settings for each look. */
export const LOOKS: Record<Look, string> = {
  dark: 'On',
  light: 'Off',
  glass: 'Glassmorphism',
  neon: 'Neon',
  terminal: 'Terminal',
  doodle: 'Doodle',
};

/** Goes from a fresh install to the sample work, in a look. */
export async function firstRun(page: Page, stop: Stop, look: Look) {
  await openTab(page, 'Settings');
  await tap(page, LOOKS[look]);
  await openTab(page, 'Projects');
  await stop('projects-empty', words(page, 'No projects yet'));
  await openTab(page, 'Learn');
  await stop('learn-new', row(page, 'HTML Basics'));
  await openTab(page, 'Settings');
  await pickWith(page, button(page, 'Restore backup'), {
    'sample.zip': sampleBackup(look),
  });
  await stop('restore-question', button(dialog(page), 'Restore'));
  await tap(dialog(page), 'Restore');
  await stop('toast', words(page, /^Restored/));
}

export const projects: Tour = async (page, stop) => {
  const openMenu = () => button(page, 'Options').first().tap();
  await stop('projects', row(page, 'Harbour Bakery'));
  await tap(page, 'New project');
  await stopAndClose(page, stop, 'new-project');
  await openMenu();
  await stop('project-menu', button(page, 'Duplicate'));
  await tap(page, 'Rename');
  await stopAndClose(page, stop, 'rename-project');
  await openMenu();
  await tap(page, 'Export project');
  await stopAndClose(page, stop, 'export-project');
};

export const settings: Tour = async (page, stop) => {
  await openTab(page, 'Settings');
  await button(page, 'Dark').scrollIntoViewIfNeeded();
  await stop('settings', button(page, 'Dark'));
  await button(page, 'About').scrollIntoViewIfNeeded();
  await stop('settings-end', button(page, 'About'));
  await tap(page, 'Reset progress');
  await stopAndClose(page, stop, 'reset-progress');
  await tap(page, 'About');
  const licence = page.getByRole('button', {name: /MIT$/}).first();
  await stop('about', licence);
  await licence.tap();
  await stopAndClose(page, stop, 'licence');
  await tap(page, 'Back');
};
