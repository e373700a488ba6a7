import {expect, test} from '@playwright/test';
import {sampleFiles} from '../../../src/domain/learning/samples';
import {allAnswers, allSamples} from '../../support/courseCases';
import {startCourseDriver} from '../support/learn';

// Each test loads up to 200 pages.
test.slow();

const inGroups = cases =>
  [...new Set(cases.map(({group}) => group))].map(group => [
    group,
    cases.filter(each => each.group === group),
  ]);

for (const [group, answers] of inGroups(allAnswers())) {
  test(`${group}: right answers pass and wrong ones fail`, async ({page}) => {
    const driver = await startCourseDriver(page);
    const misjudged = [];
    for (const {name, code, checks, passes} of answers) {
      const verdict = await driver.check({code, checks});
      if (passes !== Boolean(verdict.results?.every(({passed}) => passed))) {
        misjudged.push(`${name}: ${JSON.stringify(verdict)}`);
      }
    }
    expect(misjudged).toEqual([]);
  });
}

for (const [group, samples] of inGroups(allSamples())) {
  test(`${group}: samples run offline, with only the errors that they teach`, async ({
    page,
    context,
  }) => {
    const driver = await startCourseDriver(page);
    await context.setOffline(true);
    const surprises = [];
    for (const sample of samples.filter(({blocked}) => !blocked)) {
      const complaints = await driver.complaints(sampleFiles(sample));
      if (complaints.length > 0 !== (sample.teaches === 'console error')) {
        surprises.push(`${sample.name}: ${complaints.join() || 'no error'}`);
      }
    }
    expect(surprises).toEqual([]);
  });
}
