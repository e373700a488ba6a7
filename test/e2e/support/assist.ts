import {expect} from '@playwright/test';
import {openApp} from './app';
import {code, editorElement, editorFrame} from './editor';
import {openProjectWith} from './workspace';

export async function startWith(page, files) {
  await openApp(page);
  await openProjectWith(page, {'index.html': '', ...files});
  await expect(code(page)).toBeVisible();
}

export const markers = page => editorFrame(page).locator('.cm-lint-marker');

export const card = (page, name = 'Problem') =>
  editorFrame(page).getByRole('region', {name, exact: true});

export const suggestions = page => editorFrame(page).getByRole('option');

export const suggestion = (page, name) =>
  editorFrame(page).getByRole('option', {name, exact: true});

/** The first place where the code has this text, to tap or long-press. */
export const codeAt = (page, text) => ({
  scrollIntoViewIfNeeded() {},
  async boundingBox() {
    const frame = await editorElement(page).boundingBox();
    const [start, end] = await code(page).evaluate((content, wanted) => {
      const {view} = content.cmTile.root;
      const from = view.state.doc.toString().indexOf(wanted);
      return [
        view.coordsAtPos(from),
        view.coordsAtPos(from + wanted.length, -1),
      ].map(({left, top, bottom}) => ({left, top, bottom}));
    }, text);
    return {
      x: frame.x + start.left,
      y: frame.y + start.top,
      width: end.left - start.left,
      height: start.bottom - start.top,
    };
  },
  async tap() {
    const {x, y, width, height} = await this.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  },
});
