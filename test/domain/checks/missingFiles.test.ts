import {checkText} from '../../../src/domain/checks';
import {mended, messagesFor} from './support';

const paths = [
  'index.html',
  'about.html',
  'blog/index.html',
  'css/site.css',
  'js/app.js',
  'js/maths.js',
  'img/me.jpg',
  'img/my cat.png',
];
const typeOf = path => path.split('.')[1];

test.each([
  ['index.html', '<img src="me.jpg">', '<img src="img/me.jpg">'],
  ['index.html', '<img src="img/Me.JPG">', '<img src="img/me.jpg">'],
  ['index.html', '<img src="/img/me.png">', '<img src="/img/me.jpg">'],
  ['index.html', '<img src="mycat.png">', '<img src="img/my%20cat.png">'],
  [
    'index.html',
    '<a href="abuot.html#me">a</a>',
    '<a href="about.html#me">a</a>',
  ],
  [
    'css/site.css',
    'a{background:url(img/me.jpg)}',
    'a{background:url(../img/me.jpg)}',
  ],
  ['js/app.js', 'import "./math"', 'import "./maths.js"'],
])('in %s, %s is offered the nearest file', (path, text, fixed) => {
  const problems = checkText(typeOf(path), text, {path, paths});
  expect(problems).toMatchObject([{warning: true}]);
  expect(mended(text, problems[0])).toBe(fixed);
  expect(messagesFor(typeOf(path), fixed, {path, paths})).toEqual([]);
});

const home = {path: 'index.html', paths};

test('a file unlike any other is named, with no fix', () => {
  const [problem] = checkText('html', '\n<img src="img/site.png">', home);
  expect(problem.message).toMatch(/no img\/site\.png, which line 2/);
  expect(problem.fix).toBeUndefined();
});

test('addresses that lead somewhere, or outside the project, are left alone', () => {
  const links = [
    '#top',
    '',
    '/',
    'blog/',
    'blog',
    '?a=1',
    'mailto:a@example.com',
    'https://example.com/a',
    '//example.com',
    'img/my cat.png',
  ];
  const text = links.map(link => `<a href="${link}">a</a>`).join('');
  expect(messagesFor('html', `${text}<!-- <img src=a.png> -->`, home)).toEqual(
    [],
  );
});

test('an address in broken quotes gets only the message about its quotes', () => {
  expect(messagesFor('html', '<img src=“img/me.jpg”>', home)).toEqual([
    expect.stringContaining('curly'),
  ]);
});

test('text outside any project has no missing files', () => {
  expect(messagesFor('html', '<img src="a.png">')).toEqual([]);
});
