import {expect} from '@playwright/test';
import {readdirSync} from 'node:fs';
import {By, Key, until} from 'selenium-webdriver';
import {fromRoot} from '../../../scripts/output';
import {fileTypeOf} from '../../../src/domain/project/fileTypes';
import {readBuilt} from '../../support/built';
import {test as base} from '.';
import {openAsOnPhone} from './phonePage';

const BUILT = fromRoot('src/assets/generated/pages');

const parts = () =>
  Object.fromEntries(
    readdirSync(BUILT)
      .filter(file => /^editor-.*\.js$/.test(file))
      .map(file => [file, readBuilt(`pages/${file.replace('.js', '')}`)]),
  );

export const test = base.extend({
  editor: async ({driver, server}, provide) => {
    server.files = parts();
    const app = await openAsOnPhone({driver, server}, 'editor');
    await provide({
      ...app,
      async open(name, text = '') {
        await app.send(
          {
            type: 'setContent',
            fileId: name,
            name,
            fileType: fileTypeOf(name),
            readOnly: false,
            text,
            epoch: 0,
            cursor: {line: 1, column: 1},
          },
          {type: 'command', command: 'focus'},
        );
        await driver.wait(
          until.elementLocated(By.css('[data-language]')),
          20_000,
        );
      },
      run: command => app.send({type: 'command', command}),
      type: keys =>
        driver.actions().sendKeys(keys.replaceAll('\n', Key.RETURN)).perform(),
      /** As the app last heard it. */
      expectText: text =>
        expect.poll(async () => (await app.last('change'))?.text).toBe(text),
    });
    expect(await app.errors()).toEqual([]);
  },
});
