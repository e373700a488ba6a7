import {expect} from '@playwright/test';
import {By, Key} from 'selenium-webdriver';
import {misnumberedLines, numbered} from '../e2e/support/lineNumbers';
import {test} from './support/editor';
import {click, textsOf} from './support/phonePage';

test('tags and brackets typed key by key close, match and indent', async ({
  editor,
  driver,
}) => {
  await editor.open('a.html');
  await editor.type('<h1>Hi</h1>\n<ul>\n<li>');
  await editor.expectText('<h1>Hi</h1>\n<ul>\n  <li></li>\n</ul>');

  await editor.open('a.css');
  await editor.type(`a{content:"}";x${Key.BACK_SPACE}`);
  await editor.expectText('a{content:"}";}');

  await editor.open('a.js');
  await editor.type('if (a) {\nb([1]');
  await editor.expectText('if (a) {\n  b([1])\n}');
  expect(await textsOf(driver, '.cm-matchingBracket')).toEqual(['[', ']']);
});

test('spaces stay plain, and smart punctuation is undone', async ({
  editor,
  driver,
}) => {
  await editor.open('a.html');
  await editor.type('<p class=“note”>it’s   -');
  await driver.executeScript(() => {
    document.getSelection().modify('extend', 'backward', 'character');
    document.execCommand('insertText', false, '—');
  });
  await editor.expectText('<p class="note">it\'s   --</p>');
});

test('the key row and the keyboard share one cursor', async ({editor}) => {
  await editor.open('a.html');
  await editor.send({type: 'typeText', text: '<'});
  await editor.type('b');
  await editor.send({type: 'typeText', text: '>'});
  await editor.type('ac');
  await editor.send({type: 'pressKey', key: 'ArrowLeft'});
  await editor.type('b');
  await editor.expectText('<b>abc</b>');
});

test('each file keeps its own undo history', async ({editor}) => {
  await editor.open('a.html', 'one');
  await editor.send({type: 'insert', text: 'A '});
  await editor.open('b.html', 'two');
  await editor.type('B');
  await editor.expectText('Btwo');
  await editor.run('undo');
  await editor.run('undo');
  await editor.expectText('two');

  const file = {
    fileId: 'a.html',
    name: 'a.html',
    fileType: 'html',
    readOnly: false,
  };
  await editor.send({type: 'show', file});
  await editor.run('undo');
  await editor.expectText('one');
  await editor.run('redo');
  await editor.expectText('A one');
});

test('numbers and the current line stay level past 10,000 wrapped lines', async ({
  editor,
  driver,
}) => {
  const content = await driver.findElement(By.css('.cm-content'));
  const currentLineInSight = () =>
    driver.executeScript(() => {
      const line = document.querySelector('.cm-activeLine');
      const box = line?.getBoundingClientRect();
      return (
        box?.bottom > 0 && box.top < window.innerHeight && line.textContent
      );
    });
  await editor.open('a.html', numbered(12_000));
  await editor.send({type: 'reveal', place: {line: 10_502}});
  for (const size of [10, 15, 28]) {
    await editor.send({type: 'fontSize', size});
    await expect.poll(() => content.getCssValue('font-size')).toBe(`${size}px`);
    await expect
      .poll(() => driver.executeScript(misnumberedLines, content))
      .toEqual([]);
    await expect.poll(currentLineInSight).toBe('<p>10502 </p>');
    expect(
      await textsOf(driver, '.cm-lineNumbers .cm-activeLineGutter'),
    ).toEqual(['10502']);
  }
});

test('an arrow in the gutter folds its block', async ({editor, driver}) => {
  await editor.open('a.html', '<ul>\n  <li>Tea</li>\n</ul>\n<hr>');
  await click(driver, By.css('[title=Fold]'));
  await expect.poll(() => textsOf(driver, '.cm-line')).toHaveLength(2);
  expect((await textsOf(driver, '.cm-lineNumbers > *')).slice(-2)).toEqual([
    '1',
    '4',
  ]);
});

test('PHP and Markdown are coloured once their parts arrive', async ({
  editor,
  driver,
}) => {
  const coloured = () => textsOf(driver, '.cm-line span');
  await editor.open('a.php', 'Hi <?php echo 1;');
  await expect.poll(coloured).toContain('echo');
  await editor.open('a.md', 'Some **bold** text');
  await expect.poll(coloured).toContain('bold');
});
