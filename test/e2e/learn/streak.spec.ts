import {expect, test} from '@playwright/test';
import {dialog, tap} from '../support/app';
import {finishLesson, openItem, openLearn, words} from '../support/learn';

test.use({timezoneId: 'America/New_York'});

async function finishLessonAt(page, time, days) {
  await page.clock.setSystemTime(new Date(time));
  await openItem(page, 'HTML Basics', 'Lists');
  await finishLesson(page);
  await expect(dialog(page)).toContainText(`${days}-day streak`);
  await tap(page, 'Close');
  await tap(page, 'Back');
}

test('acceptance check 8: a lesson on the day after a 3-day streak makes it 4', async ({
  page,
}) => {
  await openLearn(page);
  for (const day of [1, 2, 3, 4]) {
    await finishLessonAt(page, `2027-02-0${day}T18:00-05:00`, day);
  }
  await openLearn(page);
  await expect(words(page, '4-day streak')).toBeVisible();
  await expect(words(page, 'Best 4 · 1 completed')).toBeVisible();
  await expect(page.getByRole('img', {name: /: practised/})).toHaveCount(4);
});

test('the streak follows local midnights across a clock change, and lapses', async ({
  page,
}) => {
  await openLearn(page);
  await finishLessonAt(page, '2027-03-13T23:55-05:00', 1);
  await finishLessonAt(page, '2027-03-14T00:05-05:00', 2);
  await finishLessonAt(page, '2027-03-15T00:01-04:00', 3);

  await page.clock.setSystemTime(new Date('2027-03-17T09:00-04:00'));
  await openLearn(page);
  await expect(words(page, '0-day streak')).toBeVisible();
  await expect(words(page, 'Best 3')).toBeVisible();
});
