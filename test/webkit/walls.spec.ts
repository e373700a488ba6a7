import {expect} from '@playwright/test';
import {
  arrivals,
  DEPARTURES,
  ESCAPES,
  LOADS,
  pageTrying,
} from '../e2e/preview/attempts';
import {test} from './support';
import {inPreview, previewText} from './support/preview';

test('nothing loads over http, though all of it does from a plain page', async ({
  rig,
  server,
}) => {
  server.files = pageTrying(LOADS, server);
  await rig.show(server.files);
  // These two are blocked in a frame or worker of their own, which has no console.
  const named = Object.keys(LOADS).filter(
    name => !/innerFrame|worker/.test(name),
  );
  await expect
    .poll(async () => {
      const lines = (await rig.consoleLines()).join();
      return named.filter(name => !lines.includes(`/wall/${name}. `));
    })
    .toEqual([]);
  expect(arrivals(server)).toEqual([]);

  await rig.servePlainly();
  await expect.poll(() => arrivals(server)).toEqual(Object.keys(LOADS).sort());
});

test('a page cannot leave, open a window or download, as a plain one can', async ({
  rig,
  server,
  driver,
}) => {
  for (const [name, attempt] of Object.entries({...DEPARTURES, ...ESCAPES})) {
    await rig.show(pageTrying({leak: attempt}, server));
    if (name in DEPARTURES) {
      expect((await rig.next('departure')).departure.address, name).toContain(
        'leak',
      );
    }

    server.files = pageTrying({[name]: attempt}, server);
    await rig.servePlainly();
    await expect
      .poll(() => arrivals(server), {intervals: [20]})
      .toContain(name);
    expect(arrivals(server), name).not.toContain('leak');
    // Unlike Chromium, WebKit keeps a page whose navigation a policy refuses.
    expect(await previewText(driver), name).toContain('Here');
  }
});

test('a page reaches neither the app nor its storage', async ({
  rig,
  driver,
}) => {
  await rig.show({'index.html': '<h1>Here</h1>'});
  const refusals = await inPreview(driver, async () => {
    const reaches = [
      () => window.parent.document,
      () => window.parent.parent.document,
      () => window.top.localStorage,
      () => window.indexedDB.open('tagwren'),
    ];
    const results = await Promise.allSettled(
      reaches.map(async reach => reach()),
    );
    return results.map(({reason}) => reason?.name);
  });
  expect(refusals).toEqual(Array(4).fill('SecurityError'));
});
