import {expect} from '@playwright/test';
import {marked} from 'marked';
import {THEMES} from '../../src/theme/themes';
import {LINKS, linksTo, LOADS, loadsFrom} from '../e2e/tools/unsafeMarkdown';
import {test} from './support';
import {byText, click, openAsOnPhone, textsOf} from './support/phonePage';

test('no script runs and nothing loads over http, in the preview or the export', async ({
  driver,
  server,
}) => {
  const text = loadsFrom(server.origin);
  const loaded = () =>
    Object.keys(LOADS).filter(name => server.requests.includes(name));
  const app = await openAsOnPhone({driver, server}, 'markdown');
  const themes = {light: THEMES.doodle, dark: THEMES.dark};
  await app.send(
    {type: 'show', text},
    {type: 'export', id: '1', title: 'Notes', text, themes},
  );
  expect(await textsOf(driver, 'main h1')).toEqual(['End']);
  expect(await textsOf(driver, 'main :is(script, [onerror])')).toEqual([]);
  server.files['export.html'] = (await app.last('exported')).html;
  expect(server.files['export.html']).not.toContain(server.origin);

  // The policy alone holds too, were something to get past the sanitizer.
  await driver.executeScript(async raw => {
    const refused = new Promise(resolve =>
      document.addEventListener('securitypolicyviolation', resolve),
    );
    document.body.insertAdjacentHTML('beforeend', raw);
    await refused;
  }, marked.parse(text));

  await driver.get(`${server.origin}/export.html`);
  expect(await textsOf(driver, 'h1')).toEqual(['End']);
  expect(loaded()).toEqual([]);

  // The control: left as they are, all of them reach the server.
  server.files['raw.html'] = marked.parse(text);
  await driver.get(`${server.origin}/raw.html`);
  await expect.poll(loaded).toEqual(Object.keys(LOADS));
});

test('no link or form leads anywhere', async ({driver, server}) => {
  const app = await openAsOnPhone({driver, server}, 'markdown');
  await app.send({type: 'show', text: linksTo(server.origin)});
  for (const name of LINKS) {
    await click(driver, byText(name));
  }
  expect(await app.last('link')).toMatchObject({address: 'other.html'});
  expect(await driver.getAllWindowHandles()).toHaveLength(1);
  expect(server.requests.filter(path => path !== 'favicon.ico')).toEqual([
    'page.html',
  ]);
});
