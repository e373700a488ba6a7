import {expect, test} from '@playwright/test';
import {EQUIVALENT_STYLES} from '../../support/courseCases';
import {startCourseDriver} from '../support/learn';

const outcomes = ({results}) =>
  results.map(({passed, found}) => passed || found);

test('equal CSS values pass however they are written, at every preview width', async ({
  page,
}) => {
  const driver = await startCourseDriver(page);
  const {code, checks} = EQUIVALENT_STYLES;
  for (const previewWidth of [375, 768, 1280]) {
    const verdict = await driver.check({code, checks, previewWidth});
    expect(outcomes(verdict)).toEqual([true, true, true, true]);
  }

  const nearly =
    '<style>p{color:darkcyan;font-weight:600;width:49%;opacity:.31}</style><p>Hi';
  expect(outcomes(await driver.check({code: nearly, checks}))).toEqual([
    'color is darkcyan',
    'font-weight is 600',
    expect.stringMatching(/^width is 175\.9\d*px$/),
    'opacity is 0.31',
  ]);
});

test('a failed check says what it found', async ({page}) => {
  const driver = await startCourseDriver(page);
  const code = `<h1 style="color:#777">Hi   there</h1><a>Go</a><input>
    <button hidden>Add</button><script>const half = n => String(n / 2)</script>`;
  const cases = [
    [{selector: 'h1', expect: ''}, true],
    [{selector: 'h1', expect: 'Hi there'}, true],
    [{selector: 'nav', expect: ''}, 'The page has no <nav>'],
    [{selector: 'h1', expect: 'Hello'}, 'It says “Hi there”'],
    [
      {selector: 'a', attribute: 'href', expect: ''},
      'The <a> has no href attribute',
    ],
    [{selector: 'li', read: 'count', expect: '3'}, 'Found none'],
    [{selector: 'h1, a', read: 'rows', expect: '1'}, 'They make 2 rows'],
    [
      {selector: 'h1', read: 'contrast', match: 'atLeast', expect: '4.5'},
      'The contrast is 4.47',
    ],
    [
      {selector: 'input', read: 'name', expect: 'Age'},
      'Nothing gives it a name',
    ],
    [{selector: 'body', read: 'logs', expect: '1'}, 'The console is empty'],
    [
      {selector: 'body', call: 'half(4)', expect: '2'},
      'The result is the string "2"',
    ],
    [{selector: 'body', call: 'twice(4)', expect: '8'}, 'twice is not defined'],
    [
      {selector: 'h1', expect: '', before: [{click: 'button'}]},
      "The <button> is hidden, so it can't be used",
    ],
  ];
  const verdict = await driver.check({
    code,
    checks: cases.map(([check]) => check),
  });
  expect(outcomes(verdict)).toEqual(cases.map(([, said]) => said));
});

test('an error or a loop in a listener fails with its reason and line', async ({
  page,
}) => {
  const driver = await startCourseDriver(page);
  const checks = [
    {selector: 'button', expect: '', before: [{click: 'button'}]},
  ];
  const listening = body =>
    `<button>Go</button><script>\nonclick = () => {\n${body}\n}</script>`;

  expect(await driver.check({code: listening('missing()'), checks})).toEqual({
    failure: expect.stringContaining('missing is not defined'),
    line: 3,
  });
  expect(await driver.check({code: listening('for (;;) {}'), checks})).toEqual({
    failure: expect.stringContaining('A loop ran for over 3 seconds'),
    line: 3,
  });
});
