import {expect} from '@playwright/test';

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const field = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});

export const dialog = page => page.getByRole('dialog').last();

export const tap = (scope, name) => button(scope, name).tap();

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).tap();

/** A list row, by its title. */
export const row = (page, title) =>
  page.getByRole('button').filter({has: page.getByText(title, {exact: true})});

export async function openApp(page) {
  await page.goto('/');
  await expect(button(page, 'New project')).toBeVisible();
}

/** From the Projects tab; ends in the Editor. */
export async function createProject(page, name, template = 'Blank') {
  await tap(page, 'New project');
  await field(page, 'Project name').fill(name);
  await tap(page, template);
  await tap(page, 'Create project');
  await expect(button(page, 'Back')).toBeVisible();
}

export async function longPress(page, target) {
  await target.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await target.boundingBox();
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: x + width / 2, y: y + height / 2}],
  });
  await page.waitForTimeout(800);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await touch.detach();
}

/** Drags a finger down `by` pixels, starting `from` pixels below the target's middle. */
export async function drag(page, target, {from = 0, by}) {
  await target.tap({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const at = down => [{x: x + width / 2, y: y + height / 2 + from + down}];
  const touch = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', at(0)],
    ['touchMove', at(by / 2)],
    ['touchMove', at(by)],
  ]) {
    await touch.send('Input.dispatchTouchEvent', {type, touchPoints});
  }
  // A finger that lifts while moving starts a fling, which swallows the next tap.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await touch.detach();
}
