import {expect} from '@playwright/test';
import {button} from '../support/app';
import {
  consoleLines,
  consoleStrip,
  openConsole,
  previewPage,
  previewProject,
} from '../support/preview';
import {arrivals, DEPARTURES, ESCAPES, pageTrying} from './attempts';
import {testLoads} from './comparisons';
import {test} from './rig';

test('acceptance check 12: a script at an http address is not loaded', async ({
  page,
  context,
  server,
}) => {
  const asked = [];
  await context.route('**://x.test/**', route => {
    asked.push(route.request().url());
    return route.abort();
  });
  const html = `<script src="http://x.test/a.js"></script>
    <script src="${server.origin}/wall/script"></script><h1>Here</h1>`;
  await previewProject(page, {'index.html': html}, 'Preview view');
  await expect(previewPage(page).locator('h1')).toBeVisible();
  await expect(consoleStrip(page)).toContainText('Blocked http://x.test/a.js');
  expect([...asked, ...arrivals(server)]).toEqual([]);
});

testLoads(test);

test('a page cannot leave, open a window or download, as a plain one can', async ({
  rig,
  server,
  page,
}) => {
  for (const [name, attempt] of Object.entries({...DEPARTURES, ...ESCAPES})) {
    server.files = pageTrying({[name]: attempt}, server);
    await rig.show(server.files);
    if (name in DEPARTURES) {
      expect((await rig.next('departure')).departure.address).toContain(name);
      await expect(previewPage(page).locator('h1')).toBeVisible();
    } else {
      expect((await rig.next('stopped')).stop.reason).toBe('left');
    }
    expect(arrivals(server)).not.toContain(name);

    await rig.servePlainly();
    await expect
      .poll(() => arrivals(server), {intervals: [20]})
      .toContain(name);
  }
});

test('https loads, also when written with no scheme', async ({
  rig,
  page,
  context,
}) => {
  await context.route('https://cdn.test/*', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: "document.write('ran ')",
    }),
  );
  await rig.show({
    'index.html':
      '<p><script src="https://cdn.test/a.js"></script><script src="//cdn.test/b.js"></script>',
  });
  await expect(previewPage(page).locator('p')).toHaveText('ran ran');
});

test('a page reaches neither the app’s storage nor its messages', async ({
  page,
}) => {
  const script = `
    const forged = {type: 'stopped', stop: {reason: 'loop'}};
    for (const target of [parent, parent.parent, top]) {
      target.postMessage(forged, '*');
      target.postMessage(JSON.stringify(forged), '*');
    }
    const reaches = [
      () => parent.document,
      () => parent.parent.document,
      () => top.localStorage,
      () => navigator.storage.getDirectory(),
      () => indexedDB.open('tagwren'),
      () => { top['loca' + 'tion'] = 'about:blank' },
    ];
    Promise.allSettled(reaches.map(async reach => reach()))
      .then(results => console.log(results.map(({reason}) => reason?.name).join()));`;
  await previewProject(
    page,
    {'index.html': `<h1>Here</h1><script>${script}</script>`},
    'Preview view',
  );
  await openConsole(page);
  await expect(consoleLines(page)).toContainText([
    Array(6).fill('SecurityError').join(),
  ]);
  await expect(button(page, 'Reload')).toBeHidden();
});
