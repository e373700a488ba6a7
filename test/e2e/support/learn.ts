import {expect} from '@playwright/test';
import {courseDriverScript} from '../../support/courseCases';
import {button, dialog, openApp, openTab, row, tap} from './app';
import {code} from './editor';

/** Screens further back in the stack keep their text, hidden. */
export const words = (scope, text) =>
  scope.getByText(text).filter({visible: true});

export async function openLearn(page) {
  await openApp(page);
  await openTab(page, 'Learn');
  await expect(words(page, /-day streak/)).toBeVisible();
}

/** From the Learn tab. */
export async function openItem(page, category, title) {
  await row(page, category).tap();
  await row(page, title).tap();
  await expect(code(page)).toBeVisible();
}

/** From any step of a lesson; ends at the celebration. */
export async function finishLesson(page) {
  const place = await words(page, /^Step \d of \d/).textContent();
  const [step, steps] = place.match(/\d/g).map(Number);
  for (let at = step; at < steps; at++) {
    await tap(page, 'Next');
  }
  await tap(page, 'Finish');
  await expect(dialog(page)).toContainText('Lesson complete');
}

export async function check(page) {
  await tap(page, 'Check');
  await expect(button(page, 'Check')).toBeEnabled();
}

export const checkRows = (page, outcome) =>
  page
    .getByRole('listitem')
    .filter({has: page.getByRole('img', {name: outcome})});

/** The real preview page and checker, without the app around them. */
export async function startCourseDriver(page) {
  const body =
    '<!doctype html><meta name="viewport" content="width=device-width"><body>';
  await page.route('/driver', route =>
    route.fulfill({contentType: 'text/html', body}),
  );
  await page.goto('/driver');
  await page.unrouteAll();
  await page.evaluate(courseDriverScript());
  const call = method => argument =>
    page.evaluate(
      ([name, value]) => window.courseDriver[name](value),
      [method, argument],
    );
  return {check: call('check'), complaints: call('complaints')};
}
