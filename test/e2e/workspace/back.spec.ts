import {expect, test} from '@playwright/test';
import {
  button,
  createProject,
  dialog,
  drag,
  openApp,
  openTab,
  tap,
} from '../support/app';
import {editorElement} from '../support/editor';

test("the browser's Back undoes one step at a time, and a pull closes a sheet", async ({
  page,
}) => {
  const back = () => page.evaluate(() => history.back());
  await openApp(page);
  await createProject(page, 'Demo');
  await tap(page, 'More');
  await drag(page, dialog(page).getByRole('heading'), {by: 120});
  await expect(dialog(page)).toBeHidden();

  await tap(page, 'Run');
  await tap(page, 'More');
  await expect(dialog(page)).toBeVisible();
  await back();
  await expect(dialog(page)).toBeHidden();
  await expect(editorElement(page)).toBeHidden();
  await back();
  await expect(editorElement(page)).toBeVisible();
  await back();
  await openTab(page, 'Tools');
  await expect(button(page, 'New project')).toBeHidden();
  await back();
  await expect(button(page, 'New project')).toBeVisible();
  await back();
  await expect(page).toHaveURL('about:blank');
});
