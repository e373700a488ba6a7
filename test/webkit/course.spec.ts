import {expect} from '@playwright/test';
import {
  allAnswers,
  courseDriverScript,
  EQUIVALENT_STYLES,
} from '../support/courseCases';
import {remote, test as base} from './support';

const test = base.extend({
  course: async ({driver, server}, provide) => {
    server.files = {'course.html': '<!doctype html><body>'};
    await driver.get(`${server.origin}/course.html`);
    await driver.executeScript(
      'return window.eval(arguments[0])',
      courseDriverScript(),
    );
    await provide(await remote(driver, 'courseDriver'));
  },
});

const solutions = allAnswers().filter(({about}) => about === 'the solution');

for (const group of new Set(solutions.map(each => each.group))) {
  test(`${group}: every solution passes`, async ({course}) => {
    const refused = [];
    for (const {name, code, checks} of solutions.filter(
      each => each.group === group,
    )) {
      const verdict = await course.check({code, checks});
      if (!verdict.results?.every(({passed}) => passed)) {
        refused.push(`${name}: ${JSON.stringify(verdict)}`);
      }
    }
    expect(refused).toEqual([]);
  });
}

test('equal CSS values pass however they are written, at every preview width', async ({
  course,
}) => {
  const outcomes = async answer =>
    (await course.check(answer)).results.map(({passed}) => passed);
  for (const previewWidth of [375, 768, 1280]) {
    expect(await outcomes({...EQUIVALENT_STYLES, previewWidth})).toEqual([
      true,
      true,
      true,
      true,
    ]);
  }
  expect(await outcomes({...EQUIVALENT_STYLES, code: '<p>Hi'})).toEqual([
    false,
    false,
    false,
    false,
  ]);
});
