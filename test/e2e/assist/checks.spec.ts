import {expect, test} from '@playwright/test';
import {dialog, tap} from '../support/app';
import {card, markers, startWith} from '../support/assist';
import {
  code,
  editorFrame,
  expectCode,
  setCode,
  typeCode,
} from '../support/editor';
import {addFile, chooseFromMore, openFile} from '../support/workspace';

test('acceptance check 5: a mismatched tag gets a marker that explains it', async ({
  page,
}) => {
  await startWith(page, {});
  await typeCode(page, '<div><span></div>');
  await expectCode(page, '<div><span></div>');
  await markers(page).tap();
  await expect(card(page)).toContainText(
    '<span> on line 1 is still open when </div> closes its parent.',
  );

  await tap(card(page), 'Add </span>');
  await expectCode(page, '<div><span></span></div>');
  await expect(markers(page)).toHaveCount(0);
  await expect(card(page)).toBeHidden();
  await expect(code(page)).toBeFocused();

  await tap(page, 'Undo');
  await expectCode(page, '<div><span></div>');
  await markers(page).tap();
  await tap(card(page), 'About <span>');
  await expect(
    page.getByRole('heading', {name: '<span>'}).first(),
  ).toBeVisible();
});

test('pasted look-alikes are marked and mended in code, and left alone in prose', async ({
  page,
}) => {
  await startWith(page, {});
  const prose = '\n<p>She said “hi”</p>';
  await setCode(page, `<p\u00a0class=“note”>${prose}`);
  await expect(editorFrame(page).locator('.cm-specialChar')).toHaveCount(1);
  await markers(page).tap();
  await tap(card(page), 'Next (1 of 2)');
  await tap(card(page), 'Use straight quotes');
  await markers(page).tap();
  await tap(card(page), 'Use a plain space');
  await expectCode(page, `<p class="note">${prose}`);
  await expect(markers(page)).toHaveCount(0);
});

test('each language is checked, and unusual valid code gets no marker', async ({
  page,
}) => {
  const valid = {
    'index.html': '<ul><li><b>Tea</b><li>Jam<br></ul>',
    'a.css': 'a{content:"}";&:hover{color:red}}',
    'a.js': 'class T{#n=1;f(o){return o?.n??this.#n}}',
    'a.json': '{"a": "}"}',
  };
  await startWith(page, {
    'index.html': '<b>',
    'a.css': 'a{',
    'a.js': '(',
    'a.json': '[',
  });
  for (const [name, text] of Object.entries(valid)) {
    await openFile(page, name);
    await expect(markers(page)).toHaveCount(1);
    await expect(page.getByText('1 problem', {exact: true})).toBeVisible();
    await setCode(page, text);
    await expect(page.getByText('No problems')).toBeVisible();
    await expect(markers(page)).toHaveCount(0);
  }
});

test('a missing file is marked as files come and go, and the nearest name is offered', async ({
  page,
}) => {
  const links = name =>
    `<link rel="stylesheet" href="${name}">\n<script src="app.js"></script>`;
  await startWith(page, {
    'index.html': links('styles.css'),
    'css/style.css': '',
  });
  await expect(markers(page)).toHaveCount(2);
  await markers(page).first().tap();
  await tap(card(page), 'Use css/style.css');
  await expectCode(page, links('css/style.css'));

  await addFile(page, 'app.js');
  await openFile(page, 'index.html');
  await expectCode(page, links('css/style.css'));
  await expect(markers(page)).toHaveCount(0);

  await openFile(page, 'app.js');
  await chooseFromMore(page, 'Delete file');
  await tap(dialog(page), 'Delete');
  await openFile(page, 'index.html');
  await markers(page).tap();
  await expect(card(page)).toContainText('This project has no app.js');
});
