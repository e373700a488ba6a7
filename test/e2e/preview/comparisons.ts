// The preview beside a plainly served page. Each engine declares these tests.
import {expect} from '@playwright/test';
import {arrivals, LOADS, pageTrying} from './attempts';
import {PROGRAMS} from './programs';

export function testPrograms(test) {
  for (const [topic, programs] of Object.entries(PROGRAMS)) {
    test(`programs give the same DOM, styles and console as when served plainly: ${topic}`, async ({
      rig,
      server,
    }) => {
      for (const [name, files] of Object.entries(programs)) {
        server.files = files;
        const {previewed, plain} = await test.step(name, () =>
          rig.probeBoth(files),
        );
        expect(plain.elements.length).toBeGreaterThan(3);
        expect.soft(previewed, name).toEqual(plain);
      }
    });
  }
}

export function testLoads(test) {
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
    await expect
      .poll(() => arrivals(server))
      .toEqual(Object.keys(LOADS).sort());
  });
}
