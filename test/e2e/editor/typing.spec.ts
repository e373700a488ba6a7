import {expect, test} from '@playwright/test';
import fc from 'fast-check';
import {propertyRuns} from '../../support/property';
import {button, openApp, openTab, row, tap} from '../support/app';
import {
  code,
  codeText,
  expectCode,
  focusCode,
  pasteCode,
  setCode,
  typeCode,
} from '../support/editor';
import {openFile, openProjectWith} from '../support/workspace';

test.beforeEach(async ({page}) => {
  await openApp(page);
  await openProjectWith(page, {
    'index.html': '',
    'script.js': 'if (a) {\n  b();\n}\n',
  });
});

test('tags and brackets close, match and indent, as the settings say', async ({
  page,
}) => {
  await typeCode(page, '<ul>\n<li>Tea</li>\n<li>');
  await expectCode(page, '<ul>\n  <li>Tea</li>\n  <li></li>\n</ul>');

  await openFile(page, 'script.js');
  await expect(code(page)).toContainText('if');
  await setCode(page, '');
  await typeCode(page, 'if (a) {\nb([1]');
  await expectCode(page, 'if (a) {\n  b([1])\n}');
  await expect(code(page).locator('.cm-matchingBracket')).toHaveText([
    '[',
    ']',
  ]);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /^4/}).tap();
  await page.getByRole('switch', {name: /close/i}).tap();
  await openTab(page, 'Projects');
  await row(page, 'Site').tap();
  await openFile(page, 'index.html');
  await expect(code(page)).toContainText('Tea');
  await setCode(page, '');
  await typeCode(page, '<p>\n("');
  await expectCode(page, '<p>\n    ("');
});

test('the keyboard cannot correct, capitalise or curl what is typed', async ({
  page,
}) => {
  await expect(code(page)).toHaveAttribute('autocorrect', 'off');
  await expect(code(page)).toHaveAttribute('autocapitalize', 'off');
  await expect(code(page)).toHaveAttribute('spellcheck', 'false');

  await typeCode(page, '<p class=“note”>it’s -');
  // A second hyphen, which smart punctuation joins to the first.
  await code(page).evaluate(() => {
    document.getSelection().modify('extend', 'backward', 'character');
    document.execCommand('insertText', false, '—');
  });
  await pasteCode(page, ' She said “hi” — twice');
  await expectCode(page, '<p class="note">it\'s -- She said “hi” — twice</p>');
});

test('undoing everything restores the original, however much was done', async ({
  page,
}) => {
  await typeCode(page, 'Mine');
  await openFile(page, 'script.js');
  await expect(code(page)).toContainText('if');
  await expect(button(page, 'Undo')).toBeDisabled();
  const original = await codeText(page);

  // Sent inside the page, since hundreds of real presses would be slow.
  const pressAll = keys =>
    code(page).evaluate((content, all) => {
      all.forEach(key =>
        content.dispatchEvent(new KeyboardEvent('keydown', key)),
      );
    }, keys);
  const modifier =
    process.platform === 'darwin' ? {metaKey: true} : {ctrlKey: true};
  const edits = fc.constantFrom(
    ...['Enter', 'Tab', 'Backspace', 'Delete', 'ArrowLeft', 'ArrowRight'].map(
      key => ({key}),
    ),
    {key: 'ArrowUp', altKey: true},
    {key: 'ArrowDown', altKey: true, shiftKey: true},
    {key: '/', ...modifier},
  );
  await typeCode(page, 'f({a: "b');
  await pressAll(fc.sample(edits, {seed: propertyRuns().seed, numRuns: 220}));
  await pasteCode(page, 'pasted');
  const edited = await codeText(page);

  await tap(page, 'Undo');
  await expectCode(page, edited.replace('pasted', ''));
  await expect(code(page)).toBeFocused();
  await pressAll(Array(230).fill({key: 'z', ...modifier}));
  await expectCode(page, original);
  await expect(button(page, 'Undo')).toBeDisabled();

  await openFile(page, 'index.html');
  await expectCode(page, 'Mine');
  await openFile(page, 'script.js');
  await tap(page, 'Redo');
  await focusCode(page);
  await pressAll(
    Array(230).fill({key: 'Z', keyCode: 90, shiftKey: true, ...modifier}),
  );
  await expectCode(page, edited);
});
