import {scripted, site} from './support';

const says = word => `console.log('${word}', document.readyState, !!$('h1'))`;

export const LOADING = {
  'script order': site(
    `<script defer src="late.js"></script><script type="module">${says('module')}</script>
    <script src="early.js"></script><script defer>${says('inline')}</script>
    <h1>Order</h1><script>${says('last')}</script>`,
    {'late.js': says('deferred'), 'early.js': says('early')},
  ),
  'promises between scripts': site(
    `<script>Promise.resolve().then(() => console.log(1))</script>
    <script>console.log(2); queueMicrotask(() => console.log(3))</script>
    <script>console.log(4)</script>`,
  ),
  'async script': site('<script async src="a.js"></script><p>Hi</p>', {
    'a.js': "document.title = 'Loaded'",
  }),
  'load events': scripted(
    `<body onload="document.body.append('ready')">`,
    `for (const type of ['readystatechange', 'DOMContentLoaded'])
      document.addEventListener(type, () => console.log(type, document.readyState));
    addEventListener('load', () => console.log('load'));`,
  ),
  'deferred script with awkward text': site(
    '<head><script defer src="app.js"></script></head><h1></h1>',
    {
      'app.js': `$('h1').textContent = "$$5 </script>"; console.log('<!-- é 😀 100% #')`,
    },
  ),
  'shared top-level names': site(
    `<script>'use strict'; let a = 1; var b = 2; function c() { return this }</script>
    <script>console.log(a, window.a, window.b, c())</script>`,
  ),
  'document.write': site(
    `<ul><script>for (let n = 1; n < 4; n++) document.write('<li>' + n)</script></ul><p>After`,
  ),
  'modules and fetch': site(
    '<p></p><script type="module" src="js/main.js"></script>',
    {
      'js/main.js': `import {n} from './n.js';
      window.play = async () => $('p').append(n, (await (await fetch('d.json')).json()).word);`,
      'js/n.js': "export {n} from '../lib/deep.mjs'",
      'lib/deep.mjs': 'export const n = 7',
      'd.json': '{"word": "café"}',
    },
  ),
  'modules in a circle': site('<script type="module" src="./a.js"></script>', {
    'a.js':
      "import {b} from './b.js'; export function a() { return 'a' } console.log(b())",
    'b.js': "import {a} from '/a.js'; export const b = () => a() + 'b'",
  }),
  'dynamic import': scripted(
    '',
    `play = async () => {
      const name = 'fr';
      console.log((await import('./words/en.js')).default);
      console.log((await import('./words/' + name + '.js')).default);
    }`,
    {
      'words/en.js': "export default 'hello'",
      'words/fr.js': `export default await (await fetch(new URL('fr.txt', import.meta.url))).text()`,
      'words/fr.txt': 'salut',
    },
  ),
  'import map': site(
    `<script type="importmap">{"imports": {"maths": "./maths.js"}}</script>
    <script type="module">import {twice} from 'maths'; console.log(twice(4))</script>`,
    {'maths.js': 'export const twice = n => n * 2'},
  ),
  'fetch of a Request': scripted(
    '',
    `play = async () => {
      const response = await fetch(new Request('/data/my list.csv?fresh=1'));
      console.log(response.ok, response.status, await response.text());
    }`,
    {'data/my list.csv': 'a,b'},
  ),
  XMLHttpRequest: scripted(
    '',
    `play = async () => {
      const request = new XMLHttpRequest();
      request.onreadystatechange = () => console.log(request.readyState);
      request.open('GET', 'd.json');
      request.responseType = 'json';
      request.send();
      await once(request, 'load');
      console.log(request.status, request.response.n);
    }`,
    {'d.json': '{"n": 3}'},
  ),
  'blocking XMLHttpRequest': scripted(
    '',
    `const request = new XMLHttpRequest();
    request.open('GET', 'note.txt', false);
    request.send();
    console.log(request.responseText)`,
    {'note.txt': 'at once'},
  ),
  'script added by a script': scripted(
    '<body>',
    `play = async () => {
      const script = document.createElement('script');
      script.src = 'extra.js';
      document.body.append(script);
      await once(script, 'load');
      console.log(extra);
    }`,
    {'extra.js': "const extra = 'here'; console.log('ran')"},
  ),
  'data in a script tag': scripted(
    '<script type="application/json" id="d">{"for": 1}</script>',
    "console.log(JSON.parse($('#d').textContent).for, document.scripts.length)",
  ),
  'errors keep their lines': site(
    `<script src="a.js"></script>
    <script>
      null.name;
    </script><script src="b.js"></script><script>console.log('goes on')</script>`,
    {
      'a.js': '\nfunction f() {\n  missing();\n}\nf();',
      'b.js': '\n\nlet = = 1',
    },
  ),
  'rejected promise': scripted(
    '',
    `play = async () => {
      (async () => { throw new RangeError('too far') })();
      await once(window, 'unhandledrejection');
    }`,
  ),
  workers: scripted(
    '<p></p>',
    `play = async () => {
      for (const worker of [
        new Worker('js/sum.js'),
        new Worker(new URL('js/echo.js', location.href), {type: 'module'}),
      ]) {
        worker.postMessage(2);
        console.log(await new Promise(done => worker.onmessage = ({data}) => done(data)));
      }
    }`,
    {
      'js/sum.js': `importScripts('add.js');
        onmessage = async ({data}) => postMessage(add(data, await (await fetch('../my n.json')).json()))`,
      'js/add.js': 'function add(a, b) { return a + b }',
      'js/echo.js':
        'export {}; onmessage = ({data}) => postMessage(data + "é")',
      'my n.json': '40',
    },
  ),
};
