import {checkText} from '../../../src/domain/checks';
import {checkTagsInSteps} from '../../../src/domain/checks/html/tags';
import {messagesFor, testMistakes, testValid} from './support';

describe('valid HTML has no problems', () =>
  testValid('html', [
    '',
    '<ul><li><b>Tea</b><li>Jam<br></ul>',
    '<DIV><Span>a</SPAN></div >',
    '<!doctype html><title>a < b</title><p>one<p>two',
    '<html><head><meta charset=utf-8><body><p>a',
    '<title>a</title></head><p>a</body></html>',
    '<table><caption>a<col><col></colgroup><tr><th>a<td><p>b<tr><td>c</tbody></table>',
    '<table><tr><td><table><tr><td>a</table><td>b</table>',
    '<ul><li>a<ul><li>b</ul><li><p>c<li>d</ul>',
    '<dl><dt>a<dd>b<dt>c<dd>d</dl><ruby>漢<rp>(<rt>kan<rp>)</ruby>',
    '<select><optgroup label=a><option>b<option>c<optgroup label=d></select>',
    '<svg viewBox="0 0 1 1"><title>a</title><path d="M0 0"/><linearGradient/></svg>',
    '<svg><foreignObject><p>a<br></foreignObject><![CDATA[ a > <b> ]]></svg><svg/>',
    '<math><mspace/><mi>x</mi></math>',
    '<br/><img src=a/b/ alt=""><a href=/>a</a><input disabled>',
    '<p title="a > b" data-x=\'<b class="c">\' lang = "en">',
    '<p>1 < 2, 3 <4 and “quotes” — or\u00a0this, it’s fine</p>',
    '<!-- <div> --><!--><?xml version="1.0"?><textarea><div></textarea>',
    '<my-card @click="go" :a.b="c"><template><td>a</template></my-card>',
    '<script>if (a<b) document.write("<div>")</script>',
    '<script type="module">import a from "./a.js"; await a()</script>',
    '<script type="text/template"><div {{</script><style type="text/scss">a{</style>',
    '<script type="application/ld+json">{"a": 1}</script>',
    '<a onclick="return a &amp;&amp; b" style="font: 1em &quot;A&quot;; top: 0">a</a>',
    '<a style="" onclick="" online="yes please">a</a>',
  ]));

describe('tags that do not pair', () =>
  testMistakes('html', [
    [
      '<div><⟦span⟧></div>',
      '<span> on line 1 is still open when </div> closes its parent.',
      '<div><span></span></div>',
    ],
    ['<⟦h1⟧>Hi\n<p>Text</p>\n', 'never closed', '<h1>Hi</h1>\n<p>Text</p>\n'],
    [
      '<⟦div⟧>\n  <p>a</p>\n<hr>',
      'never closed',
      '<div>\n  <p>a</p>\n</div>\n<hr>',
    ],
    [
      '<⟦div⟧>\n<p>a</p>\n<p>b</p>',
      'never closed',
      '<div>\n<p>a</p>\n<p>b</p>\n</div>',
    ],
    [
      '<div>\n  <⟦div⟧>\n    a\n  <div>b</div>\n</div>',
      '<div> on line 2',
      '<div>\n  <div>\n    a\n  </div>\n  <div>b</div>\n</div>',
    ],
    [
      '<ul><li><⟦b⟧>Tea<li>Jam</ul>',
      'still open',
      '<ul><li><b>Tea</b><li>Jam</ul>',
    ],
    ['<b><⟦i⟧>a</b></i>', '</i> must come before </b>', '<b><i>a</i></b>'],
    ['<b><⟦i⟧>a</b> b</i>', '</i> must come before </b>'],
    ['<p><b>Wet<⟦b⟧></p>', 'needs a slash', '<p><b>Wet</b></p>'],
    ['<title>Hi<⟦title⟧><p>a', 'needs a slash', '<title>Hi</title><p>a'],
    ['<h1>Hi</⟦h2⟧>', 'names must match', '<h1>Hi</h1>'],
    ['<⟦stong⟧>Hi</strong>', 'names must match', '<strong>Hi</strong>'],
    ['<p>a</p></⟦div⟧>', 'has no <div> to close', '<p>a</p>'],
    ['<p>a<ul></ul></⟦p⟧>', "can't hold <ul>", '<p>a</p><ul></ul>'],
    ['a</⟦br⟧>b', 'no such tag', 'a<br>b'],
    ['<img alt=""></⟦img⟧>', 'no such tag', '<img alt="">'],
    [
      '<⟦script⟧ src="a.js" /><p>a',
      "doesn't close",
      '<script src="a.js"></script><p>a',
    ],
    ['<⟦div⟧/></div>', "doesn't close", '<div></div>'],
    ['<div><⟦style⟧>a{}</div>', 'swallows the rest'],
  ]));

describe('mistakes inside a tag', () =>
  testMistakes('html', [
    [
      '⟦<div class="a"⟧\n<p>a</p></div>',
      'needs a >',
      '<div class="a">\n<p>a</p></div>',
    ],
    ['<b>a⟦</b⟧\n<p>', 'needs a >', '<b>a</b>\n<p>'],
    ['⟦<h1⟧ Hello</h1>', 'needs a >'],
    [
      '<a href=⟦"a.html⟧>a</a> <a href="b">b</a>',
      'closing "',
      '<a href="a.html">a</a> <a href="b">b</a>',
    ],
    ['<img src=⟦"a.png⟧ alt="A">', 'closing "', '<img src="a.png" alt="A">'],
    ['<p id=⟦a"⟧>', "doesn't start with one", '<p id="a">'],
    ['<p ⟦class⟧"a b">', 'needs an =', '<p class="a b">'],
    ['<p class="a"⟦"⟧>', 'belongs to no value'],
    ['<p class="a" ⟦class⟧="b">', 'twice'],
    ['<div>⟦<!--⟧ note</div>', 'needs -->'],
  ]));

describe('pasted look-alikes', () =>
  testMistakes('html', [
    ['<p class=⟦“note”⟧>', 'curly', '<p class="note">'],
    ['<p title=⟦“it’s here”⟧>“Hi”', 'curly', '<p title="it’s here">“Hi”'],
    ['<p class=⟦"note”⟧>', 'curly', '<p class="note">'],
    [
      '<p⟦\u00a0⟧id="a"\u00a0lang="en">a\u00a0b',
      'special kind of space',
      '<p id="a" lang="en">a\u00a0b',
    ],
    ['<b⟦\u200b⟧>a</b>', 'invisible', '<b>a</b>'],
    ['<di⟦\u200b⟧v>a</div>', 'invisible', '<div>a</div>'],
    ['⟦<!--⟧ note —><p>', 'needs -->', '<!-- note --><p>'],
  ]));

describe('code inside HTML', () =>
  testMistakes('html', [
    [
      '<p>\n<style>\np { ⟦color⟧ red }</style>',
      'color on line 3',
      '<p>\n<style>\np { color: red }</style>',
    ],
    ['<p style="⟦color⟧ red">', 'colon', '<p style="color: red">'],
    ['\n<script>go⟦(⟧1;</script>', '( on line 2', '\n<script>go(1);</script>'],
    ['<a onclick="go⟦(⟧1">a</a>', 'never closed', '<a onclick="go(1)">a</a>'],
    ['<script>⟦import⟧ "./a.js"</script>', 'type="module"'],
    [
      '<script type="importmap">{"a":1⟦,⟧}</script>',
      'no comma',
      '<script type="importmap">{"a":1}</script>',
    ],
  ]));

test('separate mistakes are listed in order', () => {
  expect(messagesFor('html', '<p><b>a</p>\n</ul>\n<p><i>b</p>')).toEqual([
    expect.stringContaining('<b> on line 1'),
    expect.stringContaining('</ul> on line 2'),
    expect.stringContaining('<i> on line 3'),
  ]);
});

test('the stepwise tag check pauses often and ends with the same problems', () => {
  const text = `<div><span>${'<p>text</p>\n'.repeat(5000)}</div>`;
  const steps = checkTagsInSteps(text);
  let step = steps.next();
  for (let reached = 0; !step.done; step = steps.next()) {
    expect(step.value - reached).toBeLessThan(5000);
    reached = step.value;
  }
  expect(step.value).toHaveLength(1);
  expect(step.value).toEqual(checkText('html', text));
});
