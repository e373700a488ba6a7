import type {Page} from '@playwright/test';
import type {Look} from '../../src/domain/appearance';
import {openTab} from '../../test/e2e/support/app';
import type {Stop} from './steps';
import {editor} from './tours/editor';
import {firstRun, projects, settings} from './tours/home';
import {challenge, lessons, tags} from './tours/learn';
import {markdown, tree} from './tours/tools';

const TOURS = {
  projects,
  editor,
  lessons,
  challenge,
  tags,
  tree,
  markdown,
  settings,
};

export const TOUR_NAMES = Object.keys(TOURS);

interface Walk {
  look: Look;
  tours?: string[];
  visit(name: string): Promise<void>;
}

/** Takes a fresh install through every screen and the main sheets and dialogs. */
export async function walk(
  page: Page,
  {look, tours = TOUR_NAMES, visit}: Walk,
) {
  const stop: Stop = async (name, showing) => {
    await showing.waitFor();
    await visit(name);
  };
  await page.goto('/');
  await firstRun(page, stop, look);
  await page.getByRole('alert').waitFor({state: 'hidden'});
  for (const tour of tours) {
    await openTab(page, 'Projects');
    await TOURS[tour](page, stop);
  }
}
