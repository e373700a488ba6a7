import {expect, test} from '@playwright/test';
import {
  createProject,
  dialog,
  field,
  openApp,
  openTab,
  row,
  tap,
} from '../support/app';
import {code, expectCode, setCode, tapKeys, typeCode} from '../support/editor';
import {createDocument, openTool, rendered, sharedBy} from '../support/tools';
import {chooseFromMore, openFile} from '../support/workspace';

const expectSaved = page =>
  expect(page.getByText('Markdown · Saved')).toBeVisible();

test('a document is written, previewed, kept, exported, renamed and deleted', async ({
  page,
}) => {
  const text =
    '# Café 🍰\n\n- [x] Tea\n- [ ] Jam\n\n| A | B |\n|---|---|\n| 1 | 2 |';
  await openTool(page, 'Markdown');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await createDocument(page, 'Notes');
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await typeCode(page, 'So ');
  await tapKeys(page, 'Bold');
  await typeCode(page, 'good');
  await expect(rendered(page).locator('strong')).toHaveText('good');
  await setCode(page, text);
  await expect(rendered(page).getByRole('heading')).toHaveText('Café 🍰');
  await expect(rendered(page).getByRole('cell')).toHaveText(['1', '2']);
  await expect(rendered(page).getByRole('checkbox').first()).toBeChecked();
  await expectSaved(page);

  await openTool(page, 'Markdown');
  await row(page, 'Notes').tap();
  await expectCode(page, text);
  expect(
    await sharedBy(page, () => chooseFromMore(page, 'Export .md')),
  ).toEqual({name: 'Notes.md', text});

  await tap(page, 'Back');
  await tap(page, 'Options');
  await tap(page, 'Rename');
  await field(page, 'Document name').fill('Menu');
  await tap(dialog(page), 'Rename');
  await row(page, 'Menu').tap();
  await chooseFromMore(page, 'Delete');
  await tap(dialog(page), 'Delete');
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('the preview keeps its place while typing, and says what it cannot show', async ({
  page,
}) => {
  await openTool(page, 'Markdown');
  await createDocument(page, 'Long');
  await setCode(
    page,
    `[Down](#thé-end)\n\n${'Words.\n\n'.repeat(60)}## Thé end\n\n<details><summary>More</summary>Inside</details>\n\nLast`,
  );
  await rendered(page).getByText('Down').tap();
  await expect(rendered(page).getByRole('heading')).toBeInViewport();
  await rendered(page).getByText('More').tap();
  const scroll = () =>
    rendered(page)
      .locator('html')
      .evaluate(root => root.scrollTop);
  const before = await scroll();
  await code(page).press('ControlOrMeta+End');
  await typeCode(page, 'ing');
  await expect(rendered(page).getByText('Lasting')).toBeVisible();
  await expect(rendered(page).getByText('Inside')).toHaveAttribute('open');
  expect(await scroll()).toBe(before);

  await setCode(page, `${'>'.repeat(20_000)} deep`);
  await expect(page.getByText(/nested too deeply/)).toBeVisible();
  await setCode(page, 'Shallow');
  await expect(rendered(page).locator('main')).toHaveText('Shallow');
  await expect(page.getByText(/nested too deeply/)).toBeHidden();
});

test('Save to project asks for a .md name, and about a clash', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Site');
  await tap(page, 'Back');
  await openTab(page, 'Tools');
  await tap(page, 'Markdown');
  await createDocument(page, 'Read me');

  await setCode(page, 'First');
  await chooseFromMore(page, 'Save to project');
  await row(page, 'Site').tap();
  await tap(page, 'Save');
  await expect(page.getByText('Saved Read-me.md to Site.')).toBeVisible();

  await setCode(page, 'Second');
  await chooseFromMore(page, 'Save to project');
  await row(page, 'Site').tap();
  await field(page, 'File name').fill('index.html');
  await tap(page, 'Save');
  await expect(dialog(page)).toContainText('must end in .md');
  await field(page, 'File name').fill('Read-me');
  await tap(page, 'Save');
  await tap(page, 'Keep both');
  await expect(page.getByText('Saved Read-me-2.md to Site.')).toBeVisible();

  await openApp(page);
  await row(page, 'Site').tap();
  await openFile(page, 'Read-me.md');
  await expectCode(page, 'First');
  await openFile(page, 'Read-me-2.md');
  await expectCode(page, 'Second');
});

test('the preview takes the theme, and waits for Run when live preview is off', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Terminal');
  await page.getByRole('switch', {name: 'Live preview'}).tap();
  await openTab(page, 'Tools');
  await tap(page, 'Markdown');
  await createDocument(page, 'Notes');
  await setCode(page, '# Hi');
  await expectSaved(page);
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await tap(page, 'Run');
  await expect(rendered(page).getByText('Hi')).toHaveCSS(
    'font-family',
    /VT323/,
  );

  await tap(page, 'Editor view');
  await setCode(page, '# Later');
  await tap(page, 'Preview view');
  await expect(rendered(page).getByText('Later')).toBeVisible();
});
