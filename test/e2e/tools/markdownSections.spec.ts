import {expect, test} from '@playwright/test';
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {cutIntoPieces} from '../../../pages/markdown/sections';
import {bundle} from '../../../scripts/generators/pages';

const STARTS = [...'abcdefghijklmnopqrstuvwxyz']
  .flatMap(letter => [letter, `# ${letter}`, `${letter} <b>`])
  .filter(block => cutIntoPieces(`\n\n${block}`).length > 1);

const BLOCKS = [
  ...STARTS,
  ...['# Same', 'Same\n===', '[x] and [y][]', '*open'],
  ...['[x]: https://x.test', '[x]: #same', '[y]: #y "title', '> [y]: #quoted'],
  ...['- item', '1. item', '  inside', '    code', '> quote', '```', '~~~'],
  ...['- [x] done', '- ```', '| a |\n| - |\n| b |', '---', '&amp; < &'],
  ...['<details>', '</details>', '<div>', '</div>', 'a <b>', 'b </b>', '<p>'],
  ...['<!--', '-->', '<pre>', '</pre>', 'a <code>', 'a <a href="#x">', '</a>'],
  ...['<table><td>', '</table>', '<textarea>', '<script>', '</script>'],
  ...['https://x.test', '<h2 id="own">Same</h2>', '<img src=x onerror=f()>'],
];

const RANDOM = fc
  .sample(fc.array(fc.constantFrom(...BLOCKS), {minLength: 14}), {
    seed: 20270107,
    numRuns: 200,
  })
  .map(blocks => blocks.join('\n\n'));

const REAL = ['marked', 'dompurify', 'fflate', 'zustand'].flatMap(name => {
  const text = readFileSync(`node_modules/${name}/README.md`, 'utf8');
  return [text, text.replace('\n\n', '\n\n```\n'), `# Usage\n\n${text}`];
});

test('read in sections, and after other texts, a document is the same as read whole', async ({
  page,
}) => {
  const {script} = await bundle('pages/markdown/render.ts', {
    format: 'iife',
    globalName: 'markdown',
  });
  await page.addScriptTag({content: script});
  const unlike = await page.evaluate(
    texts => {
      const {MarkdownRenderer} = window.markdown;
      const inSections = new MarkdownRenderer();
      const markup = nodes =>
        nodes.map(node => node.outerHTML ?? node.nodeValue).join('');
      return texts
        .map(text => ({
          text,
          cut: markup(inSections.render(text)),
          whole: markup(new MarkdownRenderer(all => [all]).render(text)),
        }))
        .filter(({cut, whole}) => cut !== whole);
    },
    [...RANDOM, ...REAL],
  );
  expect(STARTS.length).toBeGreaterThan(5);
  expect(unlike.slice(0, 3)).toEqual([]);
});
