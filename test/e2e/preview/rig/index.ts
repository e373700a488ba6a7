import {test as base} from '@playwright/test';
import {startServer} from './server';

export const test = base.extend({
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    server.close();
  },
  /** Calls the functions of `window.rig`. */
  rig: async ({page, server}, provide) => {
    await page.goto(`${server.origin}/rig`);
    const names = await page.evaluate(() => Object.keys(window.rig));
    const call = (name, args) =>
      page.evaluate(
        ([method, given]) => window.rig[method](...given),
        [name, args],
      );
    await provide(
      Object.fromEntries(
        names.map(name => [name, (...args) => call(name, args)]),
      ),
    );
  },
});
