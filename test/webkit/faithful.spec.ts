import {expect} from '@playwright/test';
import {testMistakes} from '../e2e/preview/mistakes';
import {PROGRAMS} from '../e2e/preview/programs';
import {test} from './support';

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

testMistakes(test);
