import {expect} from '@playwright/test';
import {tap} from '../support/app';
import {expectCode, pressKeys, typeCode} from '../support/editor';
import {inPreview, previewPage, previewProject} from '../support/preview';
import {EDITS, stateOf} from './edits';
import {HILLS, LEMON} from './programs/support';
import {test} from './rig';

test('HTML edits apply in place, and give what a fresh load gives', async ({
  rig,
  server,
  page,
}) => {
  await rig.show({'index.html': '', 'script.js': '// Nothing yet'});
  for (const edit of EDITS) {
    const html = `<!doctype html><script src="script.js"></script>${edit}`;
    server.files = {'index.html': html};
    expect(await rig.edit(server.files), edit).toMatchObject({reloaded: false});
    await rig.servePlainly();
    const plain = page.frameLocator('[title=Plain]').locator(':root');
    await expect
      .poll(() => plain.evaluate(stateOf))
      .toEqual(await inPreview(page, stateOf));
  }
});

test('a CSS edit keeps a scripted page, unless its script reads styles', async ({
  rig,
  page,
}) => {
  const text = previewPage(page).locator('p');
  await rig.show({
    'index.html':
      '<link rel="stylesheet" href="a.css"><p></p><script src="a.js"></script>',
    'a.css': '@import "b.css";',
    'b.css': 'p{width:10px}',
    'a.js': "document.querySelector('p').append('Hi')",
  });
  expect(await rig.edit({'b.css': 'p{width:20px}'})).toMatchObject({
    reloaded: false,
  });
  await expect(text).toHaveCSS('width', '20px');

  await rig.edit({
    'a.js': "const p = document.querySelector('p'); p.append(p.offsetWidth)",
  });
  expect(await rig.edit({'b.css': 'p{width:30px}'})).toMatchObject({
    reloaded: true,
  });
  await expect(text).toHaveText('30');
});

test('a reload keeps the scroll position, through a half-typed page too', async ({
  rig,
  page,
}) => {
  const tall = word => ({
    'index.html': `<div style="height:90px;overflow:auto"><p style="height:900px"></div>
      <p style="height:3000px"><script>document.write('${word}')</script>`,
  });
  await rig.show(tall('one'));
  await inPreview(page, async root => {
    root.querySelector('div').scrollTop = 50;
    root.scrollTop = 700;
    await new Promise(resolve => window.addEventListener('scroll', resolve));
  });
  await rig.edit({'index.html': '<script>let short</script>'});
  await rig.edit(tall('two'));
  const positions = root => [
    root.scrollTop,
    root.querySelector('div').scrollTop,
  ];
  expect(await inPreview(page, positions)).toEqual([700, 50]);
});

test('reads only the files in use, each once, and follows their changes', async ({
  rig,
  page,
}) => {
  const unused = Array.from({length: 500}, (_file, n) => [
    `img/${n}.png`,
    'AAAA',
  ]);
  const html = `<img src="a.png"><img><script>document.images[1].src = 'b' + '.jpg'</script>`;
  const late = previewPage(page).locator('img').last();
  await rig.show({
    ...Object.fromEntries(unused),
    'index.html': html,
    'a.png': LEMON,
    'b.jpg': HILLS,
  });
  await expect(late).toHaveJSProperty('naturalWidth', 320);
  expect(await rig.filesRead()).toEqual(['index.html', 'a.png', 'b.jpg']);

  await rig.edit({'index.html': `${html}<p>More`});
  await expect(late).toHaveJSProperty('naturalWidth', 320);
  expect(await rig.filesRead()).toEqual(['index.html']);

  await rig.edit({'b.jpg': LEMON});
  await expect(late).toHaveJSProperty('naturalWidth', 160);
});

test('while typing, a page takes neither the focus nor a turn with a dialog', async ({
  page,
}) => {
  const dialogs = [];
  page.on('dialog', dialog => {
    dialogs.push(dialog.message());
    return dialog.accept('Ada');
  });
  const html = `<input autofocus><dialog><button>OK</button></dialog><script>
    const input = document.querySelector('input');
    input.focus(); input.select(); window.focus();
    document.querySelector('dialog').showModal();
    alert('Hello');
    input.value = prompt('Name?');
  </script><p>`;
  await previewProject(page, {'index.html': html});
  await pressKeys(page, 'ControlOrMeta+End');
  await typeCode(page, 'one');
  await expect(previewPage(page).locator('p')).toHaveText('one');
  await expect(
    page.getByRole('alert').getByText('Tap Run to answer'),
  ).toBeVisible();
  await page.keyboard.type(' two');
  await expectCode(page, `${html}one two`);
  expect(dialogs).toEqual([]);

  await tap(page, 'Run');
  await expect(previewPage(page).locator('input')).toHaveValue('Ada');
  expect(dialogs).toEqual(['Hello', 'Name?']);
});
