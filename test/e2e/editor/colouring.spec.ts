import {expect, test} from '@playwright/test';
import {openApp} from '../support/app';
import {code, typeCode} from '../support/editor';
import {openFile, openProjectWith} from '../support/workspace';

/** The classes that "top" has on the screen, as of the frame that shows a scroll. */
const classesAt = (page, share) =>
  code(page).evaluate(async (content, wanted) => {
    const scroller = content.parentElement;
    scroller.scrollTop = scroller.scrollHeight * wanted;
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve));
    const found = new Set();
    const texts = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    const word = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const {index} of text.data.matchAll(/top/g)) {
        word.setStart(text, index);
        word.setEnd(text, index + 3);
        const {top, bottom} = word.getBoundingClientRect();
        if (bottom > 0 && top < window.innerHeight) {
          found.add(text.parentElement.className);
        }
      }
    }
    return [...found];
  }, share);

test('all that is on screen is coloured, and little more of a minified line', async ({
  page,
}) => {
  await page.setViewportSize({width: 390, height: 1400});
  await openApp(page);
  await openProjectWith(page, {
    'index.html': '',
    'a.css': 'section{top:auto}'.repeat(6000),
    'b.css': 'p {\n  top: 0;\n}\n'.repeat(3000),
  });
  for (const name of ['a.css', 'b.css']) {
    await openFile(page, name);
    await expect(code(page)).toHaveAccessibleName(`Code of ${name}`);
    await expect.poll(() => classesAt(page, 0)).toEqual(['tok-attribute']);
    for (const share of [0.5, 0.52, 1, 0.1, 0]) {
      expect(await classesAt(page, share)).toEqual(['tok-attribute']);
      expect(await code(page).locator('.tok-attribute').count()).toBeLessThan(
        600,
      );
    }
  }
  await typeCode(page, '/*');
  await expect.poll(() => classesAt(page, 0)).toEqual(['tok-comment']);
});
