import {By, until} from 'selenium-webdriver';

const FRAMES = {
  preview: ['Preview', 'Page frame', 'Your page'],
  plain: ['Plain'],
};

async function within(driver, titles, work) {
  try {
    for (const title of titles) {
      const frame = By.css(`iframe[title="${title}"]`);
      await driver.wait(until.ableToSwitchToFrame(frame), 20_000);
    }
    return await work();
  } finally {
    await driver.switchTo().defaultContent();
  }
}

const evaluator = titles => (driver, work) =>
  within(driver, titles, () =>
    driver.executeScript(`return (${work})(document.documentElement)`),
  );

/** Each runs a function in a page, which is given the page's root element. */
export const inPreview = evaluator(FRAMES.preview);
export const inPlainPage = evaluator(FRAMES.plain);

export const previewText = driver =>
  inPreview(driver, root => root.innerText.trim());

export const clickInPreview = (driver, selector) =>
  within(driver, FRAMES.preview, () =>
    driver.findElement(By.css(selector)).click(),
  );
