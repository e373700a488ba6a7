import type {Browser} from '@playwright/test';
import type {Buffer} from 'node:buffer';
import {phoneScreen} from '../../scripts/chromium';
import type {Look} from '../../src/domain/appearance';
import {walk} from './walk';

export const SIZES = {
  phone: phoneScreen.viewport,
  small: {width: 320, height: 568},
  landscape: {width: 844, height: 390},
  tablet: {width: 1180, height: 820},
};

// The pages in frames follow the app by messages, and say nothing when they have drawn.
const SETTLING_MS = 400;

export interface Shoot {
  look: Look;
  size: keyof typeof SIZES;
  tours?: string[];
}

/** Walks the app, and hands over a picture of each stop. */
export async function photograph(
  browser: Browser,
  baseURL: string,
  {look, size, tours}: Shoot,
  keep: (name: string, picture: Buffer) => void,
) {
  const page = await browser.newPage({
    ...phoneScreen,
    baseURL,
    viewport: SIZES[size],
    serviceWorkers: 'block',
    reducedMotion: 'reduce',
  });
  async function visit(name: string) {
    await page.waitForTimeout(SETTLING_MS);
    keep(name, await page.screenshot({caret: 'initial'}));
  }
  try {
    await walk(page, {look, tours, visit});
  } catch (error) {
    await visit('stuck');
    throw error;
  } finally {
    await page.close();
  }
}
