import fc from 'fast-check';
import {assemble} from '../../../pages/preview/assembly/assemble';
import {Memo} from '../../../src/domain/preview/Memo';
import {findReferences, resolveAddress} from '../../../src/domain/references';
import {propertyRuns} from '../../support/property';

function build(html, others = {}) {
  const files = {'index.html': html, ...others};
  const source = {
    paths: () => Object.keys(files),
    has: path => Object.hasOwn(files, path),
    read: async path => files[path],
    isBundled: () => false,
  };
  return assemble('index.html', source, new Memo());
}

test('strips http addresses, and names each with what is missing', async () => {
  const {content, notes} = await build(
    '<link rel="stylesheet" href="css/a.css">\n<script src="http://x.test/a.js"></script>',
    {'css/a.css': '\n\np{background:url(../me.png),url(http://x.test/b.png)}'},
  );
  expect(content.html).not.toContain('x.test');
  expect(
    notes.map(({place, text}) => `${place.path}:${place.line} ${text}`),
  ).toEqual([
    'index.html:2 Blocked http://x.test/a.js. The preview loads only https addresses.',
    'css/a.css:3 Missing file: me.png is not in this project.',
    'css/a.css:3 Blocked http://x.test/b.png. The preview loads only https addresses.',
  ]);
});

test('the fingerprint follows the code, and not the markup around it', async () => {
  const of = async (html, files?) => (await build(html, files)).fingerprint;
  const importing = '<script type="module">import "./a.js"</script>';
  expect(await of('<p>Hi</p><script>// Later</script>')).toBe('');
  expect(await of('<p onclick="go()">')).not.toBe('');
  expect(await of('<script>go()</script>')).toBe(
    await of('<p>\n\n<script>go()</script>'),
  );
  expect(await of(importing, {'a.js': 'a()'})).not.toBe(
    await of(importing, {'a.js': 'b()'}),
  );
});

test('any markup assembles, with no http resource left in it', async () => {
  const pieces =
    '<img |<link rel=stylesheet |<script |<script>|</script>|<style>|</style>|<svg>|<base |<iframe |src=|href=|srcset=|style=|onclick=|"|\'|>|url(|)|a.css|a.js|http://x.test |for(;;);|@import |\n| |\ud800';
  const files = {'a.css': '@import "a.css";', 'a.js': 'import("./a.js")'};
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: fc.constantFrom(...pieces.split('|')), size: 'medium'}),
      async html => {
        const {content} = await build(html, files);
        const blocked = findReferences('html', content.html).filter(
          ({kind, address}) =>
            kind !== 'link' && resolveAddress('', address).kind === 'blocked',
        );
        expect(blocked).toEqual([]);
      },
    ),
    propertyRuns(300),
  );
});
