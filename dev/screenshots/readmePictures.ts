import type {Browser} from '@playwright/test';
import type {Buffer} from 'node:buffer';
import {PNG} from 'pngjs';
import type {Look} from '../../src/domain/appearance';
import {photograph, SIZES} from './camera';

type Phone = [look: Look, tour: string, stop: string];

export const README_PICTURES: Record<string, Phone[]> = {
  screens: [
    ['dark', 'projects', 'projects'],
    ['dark', 'editor', 'split'],
    ['dark', 'editor', 'problem'],
    ['dark', 'lessons', 'learn'],
    ['dark', 'challenge', 'challenge-checked'],
  ],
  themes: [
    ['light', 'lessons', 'lesson'],
    ['glass', 'settings', 'settings'],
    ['neon', 'editor', 'problem'],
    ['terminal', 'tree', 'tree'],
    ['doodle', 'lessons', 'learn'],
  ],
};

const GAP = 20;

// Too fine to see, but it spares the file the grain of Chromium's gradients.
const COLOUR_STEP = 3;

function shrink(picture: Buffer) {
  const png = PNG.sync.read(picture);
  png.data.forEach((value, index) => {
    png.data[index] = Math.round(value / COLOUR_STEP) * COLOUR_STEP;
  });
  return PNG.sync.write(png, {colorType: 2, filterType: 0, deflateStrategy: 0});
}

async function sideBySide(browser: Browser, pictures: Buffer[]) {
  const {width, height} = SIZES.phone;
  const page = await browser.newPage({
    viewport: {
      width: pictures.length * (width + GAP) + GAP,
      height: height + 2 * GAP,
    },
  });
  await page.setContent(`
    <style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #2b2e3a }
      img { border-radius: 22px }
    </style>
    ${pictures.map(png => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}
  `);
  const picture = await page.screenshot();
  await page.close();
  return shrink(picture);
}

export async function makePicture(
  browser: Browser,
  url: string,
  phones: Phone[],
) {
  const taken = new Map<string, Buffer>();
  for (const look of new Set(phones.map(([each]) => each))) {
    const tours = phones.flatMap(([each, tour]) => (each === look ? tour : []));
    await photograph(
      browser,
      url,
      {look, size: 'phone', tours: [...new Set(tours)]},
      (stop, picture) => taken.set(`${look} ${stop}`, picture),
    );
  }
  return sideBySide(
    browser,
    phones.map(([look, , stop]) => taken.get(`${look} ${stop}`)),
  );
}
