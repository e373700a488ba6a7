import {expect} from '@playwright/test';
import {
  arrivals,
  DEPARTURES,
  ESCAPES,
  pageTrying,
} from '../e2e/preview/attempts';
import {testLoads} from '../e2e/preview/comparisons';
import {test} from './support';
import {inPreview, previewText} from './support/preview';

testLoads(test);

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
