import {expect, test} from '@playwright/test';
import axe from 'axe-core';
import {walk} from '../../../dev/screenshots/walk';
import {
  button,
  createProject,
  dialog,
  field,
  openApp,
  tap,
} from '../support/app';

// The user's page is in a frame within one of these, and is not ours to judge.
const OUR_PAGES = 'iframe:visible:not([inert] *)';

async function findFaults(root: HTMLElement) {
  // Our pages are see-through, and axe would take what is behind them for white.
  root.style.backgroundColor = 'var(--page)';
  const {violations} = await window.axe.run(root, {
    iframes: false,
    resultTypes: ['violations'],
  });
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id} ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
  // axe asks for a name wherever there is a role, but not for the role itself.
  const roleless = [...root.querySelectorAll('div[tabindex="0"]:not([role])')]
    .filter(view => window.getComputedStyle(view).cursor === 'pointer')
    .map(view => `no role ${view.outerHTML.slice(0, 200)}`);
  return [...serious, ...roleless];
}

async function audit(root) {
  if (await root.evaluate(() => !window.axe)) {
    const frame = await (await root.elementHandle()).ownerFrame();
    await frame.evaluate(axe.source);
  }
  return root.evaluate(findFaults);
}

test('no screen, sheet or dialog has a serious accessibility fault', async ({
  page,
}) => {
  test.slow();
  const faults = [];
  await walk(page, {
    look: 'dark',
    async visit(name) {
      const frames = await page.locator(OUR_PAGES).all();
      const scopes = [page, ...frames.map(frame => frame.contentFrame())];
      const found = await Promise.all(
        scopes.map(scope => audit(scope.locator(':root'))),
      );
      faults.push(...found.flat().map(fault => `${name}: ${fault}`));
    },
  });
  expect(faults).toEqual([]);
});

/** Whether Tab, pressed often enough to go right round, ever lands behind the top sheet. */
async function expectTabToStayIn(page, title: string) {
  const places = new Set();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    places.add(
      await page.evaluate(() => {
        const {activeElement, body} = document;
        const place = activeElement.closest('[role=dialog]') ?? activeElement;
        return place === body ? 'Browser' : place.ariaLabel;
      }),
    );
  }
  places.delete('Browser');
  expect(places).toEqual(new Set([title, 'Dismiss']));
}

test('a sheet takes the focus, keeps it from what is behind, and gives it back', async ({
  page,
}) => {
  await openApp(page);
  await createProject(page, 'Demo');
  await expect(button(page, 'More')).toBeEnabled();
  await button(page, 'More').press('Enter');
  await expect(dialog(page)).toBeFocused();
  await expectTabToStayIn(page, 'index.html');

  await button(page, 'Files').press('Enter');
  await tap(page, 'New folder');
  await expect(field(page, 'Folder name')).toBeFocused();
  await expectTabToStayIn(page, 'New folder');
  const devTools = await page.context().newCDPSession(page);
  const {nodes} = await devTools.send('Accessibility.getFullAXTree');
  const spoken = nodes
    .filter(node => !node.ignored)
    .map(node => node.name?.value);
  expect(spoken).toContain('Folder name');
  expect(spoken).not.toContain('style.css');

  await field(page, 'Folder name').press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Files');
  await expect(dialog(page)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();
});
