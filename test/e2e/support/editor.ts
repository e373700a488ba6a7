import {expect} from '@playwright/test';
import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {dialog, field, tap} from './app';

/** Screens further back in the stack keep their editors, hidden. */
export const editorElement = page =>
  page.locator('iframe[title="Code editor"]:visible').last();

export const editorFrame = page => editorElement(page).contentFrame();

export const code = page => editorFrame(page).locator('.cm-content');

/** The whole text, of which the DOM holds only the rows in view. */
export const codeText = page =>
  code(page).evaluate(content => content.cmTile.root.view.state.doc.toString());

export const expectCode = (page, text) =>
  expect.poll(() => codeText(page)).toBe(text);

/** Leaves the cursor where it is. */
export async function focusCode(page) {
  await expect(code(page)).toBeVisible();
  // A page that has just started shows the text a moment before it knows the language.
  await expect
    .poll(async () => {
      const [name, language] = await code(page).evaluate(content => [
        content.ariaLabel,
        content.dataset.language,
      ]);
      return language !== undefined || fileTypeOf(name) === 'text';
    })
    .toBe(true);
  await code(page).evaluate(content => content.cmTile.root.view.focus());
}

export async function pressKeys(page, ...keys) {
  await focusCode(page);
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Key by key, at the cursor. */
export async function typeCode(page, text) {
  await focusCode(page);
  await page.keyboard.type(text);
}

export async function pasteCode(page, text) {
  await focusCode(page);
  await code(page).evaluate((content, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    content.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, text);
}

/** Replaces everything, and leaves the cursor at the end. */
export async function setCode(page, text) {
  await pressKeys(page, 'ControlOrMeta+a');
  await (text === '' ? pressKeys(page, 'Backspace') : pasteCode(page, text));
}

export const keyRow = page => page.getByRole('toolbar', {name: 'Key row'});

export async function tapKeys(page, ...names) {
  for (const name of names) {
    await keyRow(page).getByLabel(name, {exact: true}).tap();
  }
}

export const expectCursor = (page, line, column) =>
  expect(page.getByRole('button', {name: /^Ln \d/})).toHaveAccessibleName(
    new RegExp(`^Ln ${line}, Col ${column}\\b`),
  );

/** From the sheet behind the status strip's Ln and Col. */
export async function chooseEditing(page, name) {
  await page.getByRole('button', {name: /^Ln \d/}).tap();
  await tap(dialog(page), name);
}

export async function goToLine(page, line) {
  await chooseEditing(page, 'Go to line');
  await field(page, 'Line number').fill(String(line));
  await tap(page, 'Go');
}

export const currentLine = page => editorFrame(page).locator('.cm-activeLine');

export const currentNumber = page =>
  editorFrame(page).locator('.cm-lineNumbers .cm-activeLineGutter');
