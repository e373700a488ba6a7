import {button, dialog, openTab, row, tap} from '../../../test/e2e/support/app';
import {card, codeAt} from '../../../test/e2e/support/assist';
import {
  code,
  focusCode,
  keyRow,
  typeCode,
} from '../../../test/e2e/support/editor';
import {
  check,
  checkRows,
  finishLesson,
  words,
} from '../../../test/e2e/support/learn';
import {consoleLines, previewPage} from '../../../test/e2e/support/preview';
import {stopAndClose, withKeyboard, type Tour} from '../steps';

/** Where there is no room for a preview, there is none to wait for. */
async function practiceReady(page, text: string) {
  await code(page).getByText(text).first().waitFor();
  if (await page.getByLabel('Divider').last().isVisible()) {
    await previewPage(page).locator('body :visible').first().waitFor();
  }
  return code(page);
}

export const lessons: Tour = async (page, stop) => {
  await openTab(page, 'Learn');
  await stop('learn', words(page, '4-day streak'));
  await row(page, 'CSS Basics').tap();
  await stop('category', row(page, 'Your first rule'));
  await tap(page, 'Continue: Everything is a box');
  await stop('lesson', await practiceReady(page, 'margin'));
  await focusCode(page);
  await withKeyboard(page, () => stop('lesson-typing', keyRow(page)));
  await tap(page, 'HTML');
  await code(page).getByText('div').first().waitFor();
  await codeAt(page, 'div').tap();
  await stop('lesson-tag-card', card(page, 'About <div>'));
  await finishLesson(page);
  await stopAndClose(page, stop, 'celebration');
  await tap(page, 'Back');

  await row(page, 'JavaScript').tap();
  await row(page, 'Variables').tap();
  await tap(page, 'Run');
  await stop('lesson-console', consoleLines(page).first());
  await tap(page, 'Leave lesson');
  await tap(page, 'Back');
};

export const challenge: Tour = async (page, stop) => {
  await openTab(page, 'Learn');
  await row(page, 'CSS Layout').tap();
  await row(page, 'The top bar').tap();
  await stop('challenge', await practiceReady(page, 'lavender'));
  await focusCode(page);
  await withKeyboard(page, async () => {
    await typeCode(page, '    display: flex;\nalign-items: center;');
    await stop('challenge-typing', keyRow(page));
    await check(page);
  });
  await stop('challenge-checked', checkRows(page, 'Failed').first());
  await tap(page, 'Hint');
  await stop('challenge-hint', words(page, /^Hint 1/).first());
  await tap(page, 'Show Solution');
  await stop('solution-question', button(dialog(page), 'Show'));
  await tap(dialog(page), 'Show');
  await stop('solution', button(page, 'Solution'));
  await tap(page, 'Back');
  await tap(page, 'Back');
};

export const tags: Tour = async (page, stop) => {
  await openTab(page, 'Learn');
  await tap(page, 'Tag Reference');
  await stop('tag-reference', row(page, '<p>'));
  await page.getByLabel('Search tags').fill('picture');
  await withKeyboard(page, () => stop('tag-search', row(page, '<img>')));
  await row(page, '<img>').tap();
  await stop('tag', previewPage(page).locator('img'));
  const tips = words(page, /^Tips$/);
  await tips.scrollIntoViewIfNeeded();
  await stop('tag-end', tips);
  await tap(page, 'Back');
  await tap(page, 'Back');
};
