import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {By, until} from 'selenium-webdriver';
import {pageWithToken} from '../../../src/protocol/envelope';
import {THEMES} from '../../../src/theme/themes';
import {readBuilt} from '../../support/built';
import {remote} from '.';

const PHONE_APP = readFileSync(join(__dirname, 'phoneApp.js'), 'utf8');

/** Opens a built page, and gives the functions of `window.app`. */
export async function openAsOnPhone({driver, server}, page) {
  server.files['page.html'] = pageWithToken(
    `<script>${PHONE_APP}</script>${readBuilt(`pages/${page}`)}`,
    'phone',
  );
  await driver.get(`${server.origin}/page.html`);
  const app = await remote(driver, 'app');
  await app.send({type: 'theme', theme: THEMES.dark});
  return app;
}

export const textsOf = (driver, selector) =>
  driver.executeScript(
    wanted =>
      [...document.querySelectorAll(wanted)].map(each => each.textContent),
    selector,
  );

export const click = (driver, locator) =>
  driver.wait(until.elementLocated(locator), 20_000).click();

export const byText = text => By.xpath(`//body//*[text()="${text}"]`);
