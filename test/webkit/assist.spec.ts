import {expect} from '@playwright/test';
import {By, Key} from 'selenium-webdriver';
import {test} from './support/editor';
import {byText, click, textsOf} from './support/phonePage';

const problemsIn = async (editor, name) =>
  (await editor.heard('lintResult')).findLast(({fileId}) => fileId === name)
    ?.problems ?? [];

test('a mismatched tag gets a marker that explains and mends it', async ({
  editor,
  driver,
}) => {
  await editor.open('a.html');
  await editor.type('<div><span></div>');
  await editor.expectText('<div><span></div>');
  await expect
    .poll(() => problemsIn(editor, 'a.html'))
    .toMatchObject([
      {message: expect.stringContaining('<span> on line 1 is still open')},
    ]);
  await click(driver, By.css('.cm-lint-marker'));
  await click(driver, byText('Add </span>'));
  await editor.expectText('<div><span></span></div>');
  await expect.poll(() => textsOf(driver, '.cm-lint-marker')).toEqual([]);
});

test('each language is checked in a worker, with the right line', async ({
  editor,
}) => {
  for (const [name, text] of Object.entries({
    'a.html': '<p>\n</b>',
    'a.css': 'a {\n  color red;\n}',
    'a.js': 'a();\nlet = = 1',
    'a.json': '{\n  "a" 1\n}',
  })) {
    await editor.open(name, text);
    await expect
      .poll(() => problemsIn(editor, name), name)
      .toMatchObject([{line: 2}]);
  }
  expect((await editor.workerJobs()).length).toBeGreaterThanOrEqual(4);
});

test('Format runs in a worker, and one undo restores the text', async ({
  editor,
}) => {
  for (const [name, messy, tidy] of [
    ['a.js', 'function a(){return 1}', 'function a() {\n  return 1;\n}\n'],
    ['a.css', 'a{top:0}', 'a {\n  top: 0;\n}\n'],
    ['a.html', '<ul><li>Tea</ul>', '<ul>\n  <li>Tea</li>\n</ul>\n'],
    ['a.json', '[1,2]', '[1, 2]\n'],
    ['a.md', '* Tea', '- Tea\n'],
  ]) {
    await editor.open(name, messy);
    await editor.send({type: 'format', id: 1});
    await editor.expectText(tidy);
    await editor.run('undo');
    await editor.expectText(messy);
  }
  expect(await editor.workerJobs()).toContain('formatText');
});

test('a suggestion can be chosen, and Tab expands an abbreviation', async ({
  editor,
  driver,
}) => {
  await editor.open('a.html');
  await editor.type('<blockq');
  await expect
    .poll(() => textsOf(driver, '[role=option]'))
    .toEqual(['blockquote']);
  await click(driver, By.css('[role=option]'));
  await expect
    .poll(() => editor.last('change'))
    .toMatchObject({text: expect.stringMatching(/^<blockquote/)});

  await editor.open('b.html', 'ul>li*2');
  await editor.type(Key.END + Key.TAB);
  await editor.expectText('<ul>\n  <li></li>\n  <li></li>\n</ul>');
});
