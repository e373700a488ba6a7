import {expect} from '@playwright/test';
import {inPreview, previewPage} from '../support/preview';
import {LEMON} from './programs/support';
import {PAGE_EDITS, SHEET_EDITS} from './randomEdits';
import {test} from './rig';

const LINK = '<link rel="stylesheet" href="a.css">';

/** Quicker to ask than a locator, and lost if the page reloads. */
const holdRoot = page => previewPage(page).locator(':root').elementHandle();

test('random CSS edits leave the rules that a fresh sheet has', async ({
  rig,
  page,
}) => {
  await rig.show({'index.html': LINK, 'a.css': ''});
  const held = await holdRoot(page);
  const addresses = [];
  for (const css of SHEET_EDITS) {
    await rig.edit({'a.css': css});
    const {edited, fresh, href} = await held.evaluate((root, textContent) => {
      const rulesOf = ({sheet}) =>
        [...sheet.cssRules].map(rule => rule.cssText);
      const link = root.querySelector('link');
      const {head} = document.implementation.createHTMLDocument();
      head.append(
        Object.assign(document.createElement('style'), {textContent}),
      );
      return {
        edited: rulesOf(link),
        fresh: rulesOf(head.lastChild),
        href: link.sheet.href,
      };
    }, css);
    expect(edited, css).toEqual(fresh);
    addresses.push(href);
  }
  const byRule = addresses.filter((href, at) => href === addresses[at - 1]);
  expect(byRule.length).toBeGreaterThan(SHEET_EDITS.length / 4);
});

test('random HTML edits leave the markup that a fresh parse gives', async ({
  rig,
  page,
}) => {
  await rig.show({'index.html': '', 'lemon.png': LEMON});
  const held = await holdRoot(page);
  for (const html of PAGE_EDITS) {
    expect(await rig.edit({'index.html': html}), html).toMatchObject({
      reloaded: false,
    });
    const [edited, fresh] = await held.evaluate((root, text) => {
      const parsed = new DOMParser().parseFromString(text, 'text/html');
      return [root.outerHTML, parsed.documentElement.outerHTML];
    }, `<!doctype html>${html}`);
    expect(edited, html).toBe(fresh);
  }
});

test('a prepared edit shows only when asked for, and a later one takes its place', async ({
  rig,
  page,
}) => {
  const text = previewPage(page).locator('p');
  await rig.show({'index.html': `${LINK}<p>One`, 'a.css': 'p{top:1px}'});
  await rig.prepare({'index.html': `${LINK}<p>Two`});
  expect(await text.textContent()).toBe('One');
  await rig.edit({});
  expect(await text.textContent()).toBe('Two');

  await rig.prepare({'a.css': 'p{top:2px}'});
  await expect(text).toHaveCSS('top', '1px');
  await rig.edit({'a.css': 'p{top:3px}'});
  await expect(text).toHaveCSS('top', '3px');

  await rig.prepare({'index.html': '<p>Never'});
  await rig.edit({'index.html': `${LINK}<p>Three`, 'a.css': 'p{top:1px}'});
  await expect(text).toHaveText('Three');
  await expect(text).toHaveCSS('top', '1px');
});

test('edited rules hold when a script puts their link back in', async ({
  rig,
  page,
}) => {
  await rig.show({
    'index.html': `${LINK}<p><script>let a</script>`,
    'a.css': 'p{top:1px}',
  });
  await rig.edit({'a.css': 'p{top:2px}'});
  await inPreview(page, root => {
    const link = root.appendChild(root.querySelector('link'));
    return new Promise(resolve => (link.onload = () => resolve(null)));
  });
  await expect(previewPage(page).locator('p')).toHaveCSS('top', '2px');
});

test('Inspect knows the lines of a page with no scripts, after an edit too', async ({
  rig,
  page,
}) => {
  async function inspectedLine() {
    await rig.inspect();
    await previewPage(page).locator('b').tap();
    return (await rig.next('inspected')).element.place.line;
  }
  await rig.show({'index.html': '<p>One\n<p><b>Two</b>'});
  expect(await inspectedLine()).toBe(2);
  await rig.edit({'index.html': '<hr>\n\n<p>One\n<p><b>Two</b>'});
  expect(await inspectedLine()).toBe(4);
});
