import {expect} from '@playwright/test';
import {EDITS, stateOf} from '../e2e/preview/edits';
import {test} from './support';
import {clickInPreview, inPlainPage, inPreview} from './support/preview';

test('HTML edits apply in place, and give what a fresh load gives', async ({
  rig,
  server,
  driver,
}) => {
  await rig.show({'index.html': '', 'script.js': '// Nothing yet'});
  for (const edit of EDITS) {
    server.files = {
      'index.html': `<!doctype html><script src="script.js"></script>${edit}`,
    };
    expect(await rig.edit(server.files), edit).toMatchObject({reloaded: false});
    await rig.servePlainly();
    await expect
      .poll(() => inPlainPage(driver, stateOf))
      .toEqual(await inPreview(driver, stateOf));
  }
});

test('a CSS edit keeps a scripted page', async ({rig, driver}) => {
  await rig.show({
    'index.html':
      '<link rel="stylesheet" href="a.css"><p><script>document.write("Hi")</script>',
    'a.css': '@import "b.css";',
    'b.css': 'p{width:10px}',
  });
  expect(await rig.edit({'b.css': 'p{width:20px}'})).toMatchObject({
    reloaded: false,
  });
  await expect
    .poll(() => inPreview(driver, root => root.querySelector('p').offsetWidth))
    .toBe(20);
});

test('a reload keeps the scroll position', async ({rig, driver}) => {
  const tall = word => ({
    'index.html': `<p style="height:3000px"><script>document.write('${word}')</script>`,
  });
  await rig.show(tall('one'));
  await inPreview(driver, async () => {
    window.scrollTo(0, 700);
    await new Promise(resolve => window.addEventListener('scroll', resolve));
  });
  expect(await rig.edit(tall('two'))).toMatchObject({reloaded: true});
  expect(await inPreview(driver, () => window.scrollY)).toBe(700);
});

const GRABS_FOCUS = `<label id="label">Name <input id="field" autofocus></label>
  <form><input id="empty" required></form><p id="note" contenteditable>Note</p>
  <dialog id="box"><button>OK</button></dialog>
  <script>onmessage = () => {
    box.showModal(); box.close();
    field.focus(); field.select(); field.setSelectionRange(0, 1); window.focus();
    label.click(); empty.reportValidity(); getSelection().collapse(note, 0);
    console.log('tried');
  }</script>`;

test('a page cannot take the keyboard until it is touched', async ({
  rig,
  driver,
}) => {
  await rig.show({'index.html': ''});
  const editor = await driver.executeScript(() =>
    document.body.appendChild(document.createElement('textarea')),
  );
  await editor.click();
  await rig.edit({'index.html': GRABS_FOCUS});
  await driver.executeScript(() =>
    document
      .querySelector('iframe')
      .contentDocument.querySelector('.front')
      .contentWindow[0].postMessage('', '*'),
  );
  await expect.poll(rig.consoleLines).toEqual(['log index.html:8 tried']);
  await driver.actions().sendKeys('mine').perform();
  expect(await editor.getProperty('value')).toBe('mine');

  await clickInPreview(driver, '#field');
  expect(await inPreview(driver, () => document.activeElement.id)).toBe(
    'field',
  );
});
