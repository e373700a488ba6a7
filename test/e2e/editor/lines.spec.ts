import {expect, test} from '@playwright/test';
import {field, openApp, row, tap} from '../support/app';
import {
  chooseEditing,
  code,
  currentLine,
  currentNumber,
  editorElement,
  editorFrame,
  expectCursor,
  goToLine,
  pressKeys,
  setCode,
} from '../support/editor';
import {LONG, misnumberedLines, numbered} from '../support/lineNumbers';
import {openFile, openProjectWith} from '../support/workspace';

const number = (page, line) =>
  editorFrame(page)
    .locator('.cm-lineNumbers')
    .getByText(String(line), {exact: true});

const misnumbered = page => code(page).evaluate(misnumberedLines);

async function expectOnLine(page, line) {
  await expect(currentNumber(page)).toHaveText(String(line));
  await expect(
    currentLine(page).filter({hasText: `<p>${line} `}),
  ).toBeInViewport();
  await expect.poll(() => misnumbered(page)).toEqual([]);
}

async function pinch(page, scale) {
  const {x, y, width, height} = await editorElement(page).boundingBox();
  const touch = await page.context().newCDPSession(page);
  const fingers = (type, ...spreads) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({
        id,
        x: x + width / 2 + spread * 50,
        y: y + height / 2,
      })),
    });
  await fingers('touchStart', -1, 1);
  for (const spread of [(1 + scale) / 2, scale]) {
    await fingers('touchMove', -spread, spread);
  }
  await fingers('touchEnd');
}

test('numbers and the current line stay right past 10,000 wrapped lines, at every size', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {
    'index.html': numbered(12_000),
    'style.css': 'p {}',
  });
  await expectOnLine(page, 1);
  await goToLine(page, '10,501');
  await expectOnLine(page, 10_501);
  await expect(currentNumber(page)).toHaveCSS('font-weight', '700');

  await pinch(page, 0.3);
  for (let size = 10; size <= 28; size++) {
    await expect(code(page)).toHaveCSS('font-size', `${size}px`);
    await expectOnLine(page, 10_501);
    await pressKeys(page, 'ControlOrMeta+=');
  }
  await pinch(page, 2);
  await pinch(page, 0.5);
  await expect(code(page)).toHaveCSS('font-size', '14px');

  await openFile(page, 'style.css');
  await expect(currentNumber(page)).toHaveText('1');
  await openFile(page, 'index.html');
  await expectOnLine(page, 10_501);

  await pressKeys(page, 'Shift+ArrowUp', 'Shift+ArrowUp');
  await expectOnLine(page, 10_499);
  await number(page, 10_503).tap();
  await expectOnLine(page, 10_503);
  expect(await code(page).evaluate(() => String(document.getSelection()))).toBe(
    '<p>10503 </p>',
  );

  await tap(page, 'Back');
  await row(page, 'Site').tap();
  await expectOnLine(page, 10_503);

  await goToLine(page, 'ten');
  await expect(page.getByText('Type a line number')).toBeVisible();
  await field(page, 'Line number').fill('99999');
  await page.keyboard.press('Enter');
  await expectOnLine(page, 12_000);
});

test('a fold keeps the numbers right, and outlasts a tab switch', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {
    'index.html':
      '<p>1 </p>\n<p>2 </p><p>\n  <b>3</b>\n  <b>4</b>\n</p>\n<p>6 </p>',
    'style.css': 'p {}',
  });
  await editorFrame(page).getByTitle('Fold', {exact: true}).tap();
  await expect(code(page)).not.toContainText('<b>');
  await expect(number(page, 3)).toBeHidden();

  await pressKeys(page, 'ControlOrMeta+End', 'Home', 'ArrowLeft');
  await expectCursor(page, 5, 5);
  await expectOnLine(page, 2);

  await openFile(page, 'style.css');
  await openFile(page, 'index.html');
  await tap(editorFrame(page), 'Show folded code');
  await expect(code(page)).toContainText('<b>4</b>');
  await chooseEditing(page, 'Fold all');
  await expect(code(page)).not.toContainText('<b>');
  await goToLine(page, 3);
  await expect(currentLine(page)).toHaveText('<b>3</b>');
});

test('a wrapped line hangs under its indentation, until word wrap is turned off', async ({
  page,
}) => {
  await openApp(page);
  await openProjectWith(page, {'index.html': `    <b>${LONG}</b>`});
  const rowStarts = () =>
    currentLine(page).evaluate(line => {
      const range = document.createRange();
      range.selectNodeContents(line);
      range.setStart(
        document.createTreeWalker(line, NodeFilter.SHOW_TEXT).nextNode(),
        4,
      );
      const rows = Map.groupBy(range.getClientRects(), ({top}) =>
        Math.round(top),
      );
      return [...rows.values()].map(([{left}]) => Math.round(left));
    });
  await expect.poll(async () => (await rowStarts()).length).toBe(3);
  await expect.poll(async () => new Set(await rowStarts()).size).toBe(1);

  // One long word starts beside its number, and not under a blank row.
  await setCode(page, `    <b>${'w'.repeat(50)}</b>`);
  await expect.poll(rowStarts).toHaveLength(2);
  await expect(currentLine(page)).toHaveCSS('height', '44px');

  await chooseEditing(page, 'Turn word wrap off');
  await expect.poll(rowStarts).toHaveLength(1);
  await pressKeys(page, 'End');
  await expect(
    code(page).getByText('b', {exact: true}).last(),
  ).toBeInViewport();
  await expect(currentNumber(page)).toBeInViewport();
});
