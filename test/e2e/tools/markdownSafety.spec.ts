import {expect, test} from '@playwright/test';
import {marked} from 'marked';
import {tap} from '../support/app';
import {setCode} from '../support/editor';
import {serveOnLoopback} from '../support/loopback';
import {createDocument, openTool, rendered, sharedBy} from '../support/tools';
import {chooseFromMore} from '../support/workspace';
import {LINKS, linksTo, LOADS, loadsFrom} from './unsafeMarkdown';

let close;
let host;
let requests;

test.beforeEach(async () => {
  requests = [];
  ({host, close} = await serveOnLoopback((request, response) => {
    requests.push(request.url.slice(1));
    response.end();
  }));
});

test.afterEach(() => close());

test('no script runs and nothing loads over http, in the preview or the export', async ({
  page,
  context,
}) => {
  const text = loadsFrom(`http://${host}`);
  const title = '</title><b>&amp;';
  await openTool(page, 'Markdown');
  await createDocument(page, title);
  await setCode(page, text);
  await expect(rendered(page).getByText('End')).toBeVisible();
  await expect(rendered(page).getByText(/^Cake .*https/)).toBeVisible();

  const file = await sharedBy(page, () => chooseFromMore(page, 'Export .html'));
  expect(file.name).toMatch(/\.html$/);
  expect(file.text).toMatch(/^<!doctype html>/);
  expect(file.text).not.toContain(host);

  // The policy alone holds too, were something to get past the sanitizer.
  await rendered(page)
    .locator('body')
    .evaluate(
      (body, html) => body.insertAdjacentHTML('beforeend', html),
      marked.parse(text),
    );

  const reader = await context.newPage();
  await reader.goto(`http://${host}/`);
  await reader.setContent(file.text, {waitUntil: 'networkidle'});
  await expect(reader).toHaveTitle(title);
  await expect(reader.getByText('End')).toHaveCSS('border-bottom-width', '1px');
  const loaded = () =>
    Object.keys(LOADS).filter(name => requests.includes(name));
  expect(loaded()).toEqual([]);

  // The control: left as they are, all of them reach the server.
  await reader.goto(`http://${host}/`);
  await reader.setContent(marked.parse(text));
  await expect.poll(loaded).toEqual(Object.keys(LOADS));
});

test('no link or form leads anywhere', async ({page, context}) => {
  await openTool(page, 'Markdown');
  await createDocument(page, 'Links');
  const appAddress = page.url();
  await setCode(page, linksTo(`http://${host}`));
  await tap(page, 'Preview view');
  for (const name of LINKS) {
    await rendered(page).getByText(name, {exact: true}).tap();
  }
  await expect(page.getByText(/leads to other\.html/)).toBeVisible();
  await expect(rendered(page).getByText('plain')).toBeVisible();
  expect(context.pages().map(open => open.url())).toEqual([appAddress]);
  expect(requests).toEqual([]);
});
