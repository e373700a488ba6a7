import {expect, test} from '@playwright/test';
import {longPress, tap} from '../support/app';
import {
  card,
  codeAt,
  startWith,
  suggestion,
  suggestions,
} from '../support/assist';
import {
  code,
  editorFrame,
  expectCode,
  expectCursor,
  pressKeys,
  setCode,
  tapKeys,
  typeCode,
} from '../support/editor';
import {openFile} from '../support/workspace';

async function choose(page, typed, ...names) {
  await typeCode(page, typed);
  for (const name of names) {
    await suggestion(page, name).tap();
  }
}

async function switchTo(page, name, text) {
  await openFile(page, name);
  await expectCode(page, text);
}

test('a page, its style and its script are written by tapping suggestions', async ({
  page,
}) => {
  const rule = '.card { --gap: 1px }';
  await startWith(page, {'a.css': rule, 'a.js': '', 'img/me.svg': '<svg/>'});
  await choose(page, '<im', 'img');
  await choose(page, ' ', 'src', 'img/me.svg');
  await choose(page, '" id="photo" cl', 'class');
  // None of Bootstrap's, which this project does not link.
  await expect(suggestions(page)).toHaveText(['card']);
  await choose(page, '', 'card');
  await typeCode(page, '">');
  await expectCode(page, '<img src="img/me.svg" id="photo" class="card">');
  await expect(code(page)).toBeFocused();

  await switchTo(page, 'a.css', rule);
  await pressKeys(page, 'End');
  await choose(page, '\n#', 'photo');
  await choose(page, '{disp', 'display');
  await expect(suggestions(page).first()).toHaveText('flex');
  await expect(suggestion(page, 'center')).toHaveCount(0);
  await choose(page, '', 'grid');
  await choose(page, ';gap: v', 'var', '--gap');
  await expectCode(page, `${rule}\n#photo{display: grid;gap: var(--gap)}`);

  await switchTo(page, 'a.js', '');
  await choose(page, 'const picture = doc', 'document');
  await choose(page, '.', 'querySelector');
  await choose(page, '"#', 'photo');
  await choose(page, '");pic', 'picture');
  await choose(page, '.add', 'addEventListener');
  await choose(page, '"', 'click');
  await expectCode(
    page,
    'const picture = document.querySelector("#photo");picture.addEventListener("click")',
  );
});

test('a suggestion goes in only once it is chosen', async ({page}) => {
  await startWith(page, {'index.html': '<p>', 'a.js': ''});
  await switchTo(page, 'a.js', '');
  for (const key of ['Enter', ' ', ';', 'Tab']) {
    await typeCode(page, 'con');
    await expect(suggestion(page, 'const')).toBeVisible();
    await pressKeys(page, key);
  }
  await expectCode(page, 'con\ncon con;con ');

  await setCode(page, '');
  await typeCode(page, 'docu');
  await expect(async () => {
    await pressKeys(page, 'ArrowDown');
    await expect(suggestion(page, 'document')).toHaveAttribute(
      'aria-selected',
      'true',
      {timeout: 200},
    );
  }).toPass();
  await pressKeys(page, 'Enter');
  await expectCode(page, 'document');
});

test('Tab expands an abbreviation, and indents after anything else', async ({
  page,
}) => {
  await startWith(page, {});
  // Suggestions load after Emmet does.
  await typeCode(page, '<');
  await expect(suggestion(page, 'div')).toBeVisible();
  await setCode(page, '');
  await typeCode(page, 'ul.menu>li*2');
  for (const text of ['Tea', 'b', 'Jam', ' today']) {
    await tapKeys(page, 'Tab');
    await typeCode(page, text);
  }
  await pressKeys(page, 'Tab');
  await expectCode(
    page,
    '<ul class="menu">\n  <li>Tea</li>\n  <li><b>Jam</b> today  </li>\n</ul>',
  );

  await setCode(page, '');
  await typeCode(page, '<p style="m10');
  await pressKeys(page, 'Tab');
  await expectCode(page, '<p style="margin: 10px;"');
});

test('a swatch changes its colour, in the same notation', async ({page}) => {
  const styled = (text, back) =>
    `<p style="color: ${text}">red #fff</p>\n<style>#abc { background: ${back} }</style>`;
  await startWith(page, {'index.html': styled('teal', 'rgb(0 0 0 / 50%)')});
  const pickers = editorFrame(page).getByLabel('Change the colour');
  await expect(pickers).toHaveCount(2);
  await expect(pickers.first()).toHaveValue('#008080');
  await pickers.first().fill('#112233');
  await pickers.last().fill('#ff0000');
  await expectCode(page, styled('#112233', 'rgba(255, 0, 0, 0.5)'));
});

test("a tap on a tag's name shows its card, and a long-press opens its entry", async ({
  page,
}) => {
  await startWith(page, {
    'index.html': '<mark>Plain words</mark>\n<!-- <table> -->',
  });
  const markCard = card(page, 'About <mark>');
  await codeAt(page, 'mark').tap();
  await expectCursor(page, 1, 4);
  await expect(markCard.locator('p')).toContainText(/highlight/i);
  await expect(markCard.locator('pre')).toContainText('</mark>');

  await codeAt(page, 'table').tap();
  await expect(editorFrame(page).getByRole('region')).toHaveCount(0);

  await longPress(page, codeAt(page, '/mark'));
  await expect(
    page.getByRole('heading', {name: '<mark>'}).first(),
  ).toBeVisible();
  await tap(page, 'Back');
  await codeAt(page, 'mark').tap();
  await tap(markCard, 'Close');
  await expect(markCard).toBeHidden();
});
