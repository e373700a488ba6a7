import fc from 'fast-check';
import {relativeAddress, resolveAddress} from '../../../src/domain/references';
import {propertyRuns} from '../../support/property';

test.each([
  ['index.html', 'style.css', 'style.css'],
  ['css/site.css', '../img/me.jpg', 'img/me.jpg'],
  ['a/b/page.html', '/img/me.jpg', 'img/me.jpg'],
  ['a/page.html', './b/../c.png', 'a/c.png'],
  ['index.html', '../../me.jpg', 'me.jpg'],
  ['index.html', ' my photo.jpg ', 'my photo.jpg'],
  ['index.html', 'my%20caf%C3%A9.jpg', 'my café.jpg'],
  ['index.html', '100%.png', '100%.png'],
  ['index.html', 'img\\me.jpg', 'img/me.jpg'],
  ['index.html', 'app.js?v=2#top', 'app.js'],
  ['a/page.html', '?tab=2', 'a/page.html'],
  ['index.html', 'blog/', 'blog/index.html'],
  ['blog/post.html', '..', 'index.html'],
  ['blog/post.html', '/', 'index.html'],
])('from %s, "%s" is the file %s', (from, address, path) => {
  expect(resolveAddress(from, address)).toMatchObject({kind: 'file', path});
});

test.each([
  ['https://x.test/a.js', 'https'],
  ['//x.test/a.js', 'https'],
  ['\\\\x.test/a.js', 'https'],
  ['http://x.test/a.js', 'blocked'],
  [' HtTp://x.test', 'blocked'],
  ['ht\ntp://x.test', 'blocked'],
  ['\u0001http:x.test', 'blocked'],
  ['file:///notes.txt', 'blocked'],
  ['mailto:me@x.test', 'blocked'],
  ['#top', 'anchor'],
  ['data:,hi', 'inline'],
  ['', 'inline'],
])('%j is %s', (address, kind) => {
  expect(resolveAddress('index.html', address).kind).toBe(kind);
});

test('a relative address leads back to its file, whatever the names', () => {
  const name = fc
    .string({unit: fc.constantFrom(...'ab é%20#?&\'"():,'), minLength: 1})
    .map(text => `${text}x`);
  const path = fc
    .array(fc.oneof(name, fc.constant('img')), {minLength: 1, maxLength: 4})
    .map(names => names.join('/'));
  fc.assert(
    fc.property(path, path, (from, to) => {
      const address = relativeAddress(from, to);
      expect(address).not.toMatch(/[\s"'()&]/);
      expect(resolveAddress(from, address)).toMatchObject({path: to});
    }),
    propertyRuns(),
  );
});
