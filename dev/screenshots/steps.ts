import type {Locator, Page} from '@playwright/test';
import {button, dialog} from '../../test/e2e/support/app';

/** Called at each screen, sheet or dialog, once `showing` is in sight. */
export type Stop = (name: string, showing: Locator) => Promise<void>;

/** Starts on the Projects tab, with the sample work restored. */
export type Tour = (page: Page, stop: Stop) => Promise<void>;

/** Stops at the sheet or dialog that is opening, then closes it. */
export async function stopAndClose(page: Page, stop: Stop, name: string) {
  const top = dialog(page);
  const way = button(top, 'Close').or(button(top, 'Cancel'));
  await stop(name, way);
  await way.tap();
  await top.waitFor({state: 'hidden'});
}

/** Takes a keyboard's height from the window while `work` runs. A field must have the focus. */
export async function withKeyboard(page: Page, work: () => Promise<void>) {
  const {width, height} = page.viewportSize();
  const left = width > height ? 0.5 : 0.58;
  await page.setViewportSize({width, height: Math.round(height * left)});
  await work();
  await page.setViewportSize({width, height});
}
