import {expect, test} from '@playwright/test';
import {button, longPress, openApp, tap} from '../support/app';
import {
  code,
  currentLine,
  expectCode,
  expectCursor,
  keyRow,
  setCode,
  tapKeys,
} from '../support/editor';
import {openFile, openProjectWith} from '../support/workspace';

const expectFirstKeys = (page, ...symbols) =>
  expect
    .poll(async () =>
      (await keyRow(page).getByRole('button').allInnerTexts()).slice(1, 3),
    )
    .toEqual(symbols);

/** Letters and spaces come from the system's keyboard, and all else from the row. */
async function thumb(page, text) {
  const cursor = () =>
    code(page).evaluate(
      content => content.cmTile.root.view.state.selection.main.head,
    );
  for (const [run] of text.matchAll(/[a-z ]+|./gi)) {
    if (/[a-z ]/i.test(run)) {
      await page.keyboard.type(run);
    } else {
      const before = await cursor();
      await tapKeys(page, run);
      await expect.poll(cursor, {intervals: [10]}).toBe(before + 1);
    }
  }
}

test('a page can be written without the symbol pages', async ({page}) => {
  await openApp(page);
  await openProjectWith(page, {'index.html': ''});
  await expect(keyRow(page)).toBeHidden();
  await code(page).tap();
  await expectFirstKeys(page, '<', '>');

  await thumb(page, '<h1>Tea');
  await tapKeys(page, 'End of line');
  await expectCursor(page, 1, 13);
  await thumb(page, '<ul><li><a href="a.html">Go');
  await tapKeys(page, 'End of line');
  await expectCursor(page, 1, 54);
  await thumb(page, '<style>');
  await expectFirstKeys(page, '{', '}');
  await thumb(page, 'a{color:red;}');
  await expectCode(
    page,
    '<h1>Tea</h1><ul><li><a href="a.html">Go</a></li></ul><style>a{color:red;}</style>',
  );
});

test('the keys move, select and edit without taking the focus', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {'script.js': 'js', 'notes.md': 'Tea'});
  await openFile(page, 'script.js');
  await expectCode(page, 'js');
  await setCode(page, 'a();\nb();');
  await expectFirstKeys(page, '(', ')');
  await tapKeys(page, 'Left', 'Up');
  await expectCursor(page, 1, 4);
  await longPress(page, button(keyRow(page), 'Left'));
  await expectCursor(page, 1, 1);

  await tapKeys(
    page,
    'Tab',
    'Duplicate line',
    'Outdent',
    'Toggle comment',
    'Move line down',
  );
  await expectCode(page, '  a();\nb();\n// a();');
  await tapKeys(page, 'Move line up', 'Delete line', 'Select all', '{');
  await expectCode(page, '{  a();\nb();}');
  await expect(code(page)).toBeFocused();

  await openFile(page, 'notes.md');
  await expectCode(page, 'Tea');
  await code(page).tap();
  await expectFirstKeys(page, '#', '-');
  await tapKeys(page, 'Bold', 'Task', 'End of line');
  await expect(code(page).getByText('Tea')).toHaveCSS('font-weight', '700');
  await expectCursor(page, 1, 14);
  await page.keyboard.type('\nJam');
  await expectCode(page, '- [ ] **Tea**\n- [ ] Jam');

  await tapKeys(page, 'Hide keyboard');
  await expect(code(page)).not.toBeFocused();
  await expect(keyRow(page)).toBeHidden();
});

test('the cursor and the key row stay in sight as the keyboard opens and the phone turns', async ({
  page,
}) => {
  const lines = Array.from({length: 120}, (_, index) => `Line ${index + 1}`);
  await openApp(page);
  await openProjectWith(page, {'index.html': lines.join('\n')});
  await tap(page, 'Split view');
  await expect(code(page)).toContainText('Line 1');
  await code(page).evaluate(({parentNode: scroller}) => {
    scroller.scrollTop = 81 * 22 - scroller.clientHeight;
  });
  await code(page).getByText('Line 80').tap();

  // A keyboard takes about 330 from a phone that is upright, and 180 from one on its side.
  for (const size of [
    {width: 390, height: 510},
    {width: 844, height: 210},
  ]) {
    await page.setViewportSize(size);
    await expect(keyRow(page)).toBeInViewport({ratio: 1});
    await expect(currentLine(page)).toHaveText('Line 80');
    await expect(currentLine(page)).toBeInViewport({ratio: 0.9});
    await expect(code(page)).toBeFocused();
  }
});
