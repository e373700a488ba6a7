import {chromium, type Browser} from '@playwright/test';
import {rmSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {chromiumLaunch} from '../../scripts/chromium';
import {runCommand} from '../../scripts/command';
import {fromRoot, writeOutput} from '../../scripts/output';
import {serveSite} from '../../scripts/siteServer';
import {photograph, SIZES} from './camera';
import {makePicture, README_PICTURES} from './readmePictures';
import {LOOKS} from './tours/home';
import {TOUR_NAMES} from './walk';

const CHOICES = {
  look: Object.keys(LOOKS),
  size: Object.keys(SIZES),
  tour: TOUR_NAMES,
};

function readOptions() {
  const {values} = parseArgs({
    options: {
      look: {type: 'string'},
      size: {type: 'string'},
      tour: {type: 'string', multiple: true},
    },
  });
  for (const [name, given] of Object.entries(values)) {
    if ([given].flat().some(value => !CHOICES[name].includes(value))) {
      throw new Error(`--${name} is one of: ${CHOICES[name].join(', ')}.`);
    }
  }
  return values;
}

async function writeReadmePictures(browser: Browser, url: string) {
  for (const [name, phones] of Object.entries(README_PICTURES)) {
    const path = `docs/images/${name}.png`;
    writeOutput(fromRoot(path), await makePicture(browser, url, phones));
    console.log(path);
  }
}

async function writeEveryStop(browser: Browser, url: string, options) {
  const {look = 'dark', size = 'phone', tour: tours} = options;
  const folder = `dist/screenshots/${look}-${size}`;
  rmSync(fromRoot(folder), {recursive: true, force: true});
  await photograph(browser, url, {look, size, tours}, (name, picture) => {
    writeOutput(fromRoot(folder, `${name}.png`), picture);
    console.log(`${folder}/${name}.png`);
  });
}

runCommand(async () => {
  const options = readOptions();
  const write =
    Object.keys(options).length > 0 ? writeEveryStop : writeReadmePictures;
  const browser = await chromium.launch(chromiumLaunch);
  const site = await serveSite(fromRoot('dist/web'), 0);
  try {
    await write(browser, site.url, options);
  } finally {
    await browser.close();
    site.stop();
  }
});
