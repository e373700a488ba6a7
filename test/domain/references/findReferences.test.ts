import fc from 'fast-check';
import {findReferences} from '../../../src/domain/references';
import {propertyRuns} from '../../support/property';

const written = (type, text) =>
  findReferences(type, text).map(
    ({from, to, kind}) => `${kind} ${text.slice(from, to)}`,
  );

test('finds the addresses of a page, however they are quoted', () => {
  const html = `<LINK REL=Stylesheet HREF=a.css><link rel="icon" href = ' i.png '>
    <!-- <img src="no.png"> --></p ><textarea><img src="no.png"></textarea>
    <img alt src="b.png" src="second.png" srcset="c.png, d,e.png 2x,f.png 3x">
    <p style="background:url(&quot;g.png&quot;)"><a href="h.html?a&amp;b">x</a>
    <style>@import "j.css";</style><iframe src="k.html"></iframe>
    <script type="module" src="l.js"></script><script>import('./m.js')</script>
    <script type="text/plain">import './no.js'</script>
    <svg><image href="n.png"/></svg>`;
  expect(written('html', html)).toEqual([
    'stylesheet a.css',
    'asset i.png',
    'asset b.png',
    'asset c.png',
    'asset d,e.png',
    'asset f.png',
    'asset g.png',
    'link h.html?a&amp;b',
    'stylesheet j.css',
    'frame k.html',
    'module l.js',
    'import ./m.js',
    'asset n.png',
  ]);
});

test('finds the addresses of a style sheet, and not its other strings', () => {
  const css = `@import url(a.css); @import'b.css' print; /* url(no.png) */
    @namespace svg url(http://www.w3.org/2000/svg);
    p::after { content: "url(no.png)"; background: URL( "c d.png" ), url( e.png ) }
    p { background: image-set("f.png" 1x, "g.png" 2x); font-family: "No" }`;
  expect(written('css', css)).toEqual([
    'stylesheet a.css',
    'stylesheet b.css',
    'asset c d.png',
    'asset e.png',
    'asset f.png',
    'asset g.png',
  ]);
});

test('finds imports, also ahead of a mistake', () => {
  const code = `import a from './a.js'; import "../b.js"; import 'bare';
    export * from '/c.js'; // import './no.js'
    const text = "import './no.js'"; Array.from('./no'); import('./no' + a);
    await import('./d.js'); const broken = "`;
  expect(written('js', code)).toEqual([
    'import ./a.js',
    'import ../b.js',
    'import /c.js',
    'import ./d.js',
  ]);
});

test.each([
  ['html', '<img src="&#104;ttp://x.test">'],
  ['css', 'p{background:url("\\68 ttp://x.test")}'],
  ['css', 'p{background:url(h\\74tp://x.test)}'],
])('undoes the escapes of %s', (type, text) => {
  expect(findReferences(type, text)[0].address).toBe('http://x.test');
});

test('any text gives ranges that are in order and inside it', () => {
  const pieces =
    '<img |<style>|</style>|<script>|</script|<svg>|<form |src=|style=|srcset=|"|\'|>|url(|)|a.png|&amp;|import |"./a"|/*|\\| |,';
  fc.assert(
    fc.property(
      fc.constantFrom('html', 'css', 'js'),
      fc.string({unit: fc.constantFrom(...pieces.split('|')), size: 'medium'}),
      (type, text) => {
        const offsets = findReferences(type, text).flatMap(r => [r.from, r.to]);
        const all = [0, ...offsets, text.length];
        expect(all).toEqual([...all].sort((a, b) => a - b));
      },
    ),
    propertyRuns(500),
  );
});
