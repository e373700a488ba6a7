import {expect, test} from '@playwright/test';
import {
  button,
  createProject,
  dialog,
  field,
  longPress,
  openApp,
  row,
  tap,
} from '../support/app';

const listed = page => page.getByRole('button').filter({hasText: / · /});

async function addProject(page, name, template) {
  await createProject(page, name, template);
  await tap(page, 'Back');
}

test('acceptance check 1: a fresh install says "No projects yet" and offers Create', async ({
  page,
}) => {
  await openApp(page);
  await expect(
    page.getByRole('tab', {name: 'Projects', selected: true}),
  ).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await tap(page, 'Create');
  await expect(field(page, 'Project name')).toBeFocused();
});

test('a name is trimmed, and refused if empty, too long or taken', async ({
  page,
}) => {
  await openApp(page);
  await addProject(page, '  <b>Demo</b>  ');
  await tap(page, 'New project');
  for (const [name, problem] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
    ['<B>DEMO</B>', 'The name “<b>Demo</b>” is already used.'],
  ]) {
    await field(page, 'Project name').fill(name);
    await tap(page, 'Create project');
    await expect(dialog(page).getByRole('alert')).toHaveText(problem);
  }
  await tap(page, 'Close');
  await expect(listed(page)).toHaveText([/^<b>Demo<\/b>Blank/]);
});

test('projects are searched, renamed, duplicated and deleted, and stay so after a restart', async ({
  page,
}) => {
  await openApp(page);
  await addProject(page, 'Bakery', 'Landing Page');
  await addProject(page, 'Chess club', 'Bootstrap');
  await expect(listed(page)).toHaveText([
    /^Chess clubBootstrap · /,
    /^BakeryLanding Page · /,
  ]);

  await row(page, 'Bakery').tap();
  await tap(page, 'Back');
  await expect(listed(page)).toHaveText([/^Chess club/, /^Bakery/]);

  await field(page, 'Search projects').fill('BAK');
  await expect(listed(page)).toHaveText([/^Bakery/]);
  await field(page, 'Search projects').fill('zoo');
  await expect(
    page.getByText('No project has “zoo” in its name.'),
  ).toBeVisible();
  await tap(page, 'Clear search');

  await longPress(page, row(page, 'Bakery'));
  await tap(page, 'Rename');
  await field(page, 'Project name').fill('Café');
  await tap(page, 'Rename');
  await expect(listed(page)).toHaveText([/^Café/, /^Chess club/]);

  await longPress(page, row(page, 'Café'));
  await tap(page, 'Duplicate');
  await expect(listed(page)).toHaveText([
    /^Café copyLanding Page/,
    /^Café/,
    /^Chess club/,
  ]);

  await button(page, 'Options').last().tap();
  await tap(page, 'Delete');
  await tap(page, 'Cancel');
  await longPress(page, row(page, 'Chess club'));
  await tap(page, 'Delete');
  await expect(dialog(page)).toContainText('Delete “Chess club”?');
  await tap(page, 'Delete');
  await expect(listed(page)).toHaveCount(2);

  await page.reload();
  await expect(listed(page)).toHaveText([/^Café copy/, /^CaféLanding/]);
});
