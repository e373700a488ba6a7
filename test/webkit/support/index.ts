import {test as base} from '../../e2e/preview/rig';
import {startWebKit} from './browser';

/** The functions of a global object in the page, to be called from a test. */
export async function remote(driver, name) {
  const methods = await driver.executeScript(`return Object.keys(${name})`);
  // As JSON, since WebDriver turns undefined into null and reorders keys.
  const call = async (method, args) => {
    const [result] = JSON.parse(
      await driver.executeScript(
        `return Promise.resolve(${name}.${method}(...JSON.parse(arguments[0])))
          .then(result => JSON.stringify([result]))`,
        JSON.stringify(args),
      ),
    );
    return result;
  };
  return Object.fromEntries(
    methods.map(method => [method, (...args) => call(method, args)]),
  );
}

export const test = base.extend({
  webKit: [
    async ({}, provide) => {
      const driver = await startWebKit();
      await provide(driver);
      await driver.quit();
    },
    {scope: 'worker'},
  ],
  driver: async ({webKit: driver}, provide) => {
    const main = await driver.getWindowHandle();
    await provide(driver);
    for (const popUp of await driver.getAllWindowHandles()) {
      if (popUp !== main) {
        await driver.switchTo().window(popUp);
        await driver.close();
        await driver.switchTo().window(main);
      }
    }
  },
  rig: async ({driver, server}, provide) => {
    await driver.get(`${server.origin}/rig`);
    await provide(await remote(driver, 'rig'));
  },
});
