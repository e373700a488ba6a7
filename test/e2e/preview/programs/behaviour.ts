import {scripted} from './support';

export const BEHAVIOUR = {
  counter: scripted(
    `<button onclick="for (let n = 0; n < 2; n++) add(&quot;+&quot;); return false">0</button>`,
    `function add(mark) { $('button').textContent += mark }
    play = () => $('button').click();`,
  ),
  'to-do list': scripted(
    '<form><input name="job" required><button>Add</button></form><ul></ul>',
    `$('form').addEventListener('submit', event => {
      event.preventDefault();
      $('ul').innerHTML += '<li>' + new FormData(event.target).get('job');
      event.target.reset();
    });
    play = () => ['Tea', 'Jam'].forEach(job => { $('input').value = job; $('button').click() });`,
  ),
  'handlers see an untouched event': scripted(
    '<a href="other.html">Go</a>',
    `addEventListener('click', event => { console.log(event.defaultPrevented); event.preventDefault() });
    play = () => $('a').click();`,
  ),
  anchors: scripted(
    '<style>:target{color:red} p{height:900px}</style><a href="#end">Down</a><a href="#top">Up</a><p></p><p id="end">End',
    `play = async () => {
      for (const index of [0, 1, 0]) {
        document.links[index].click();
        await once(window, 'hashchange');
        console.log(location.hash, scrollY);
      }
    }`,
  ),
  'history router': scripted(
    '<a href="index.html">Home</a>',
    `play = async () => {
      console.log($('a').href === location.href, location.pathname);
      history.pushState({tab: 1}, '', '?tab=1');
      history.pushState({tab: 2}, '', '?tab=2');
      history.back();
      const {state} = await once(window, 'popstate');
      console.log(state.tab, new URL(location).searchParams.get('tab'), window.location.search);
    }`,
  ),
  'a variable called location': scripted(
    '',
    `function move(location) { location = {href: location.href + '!'}; return location.href }
    console.log(move({href: 'Leeds'}))`,
  ),
  storage: scripted(
    '',
    `localStorage.setItem('n', 1); localStorage.list = [1, 2]; sessionStorage.n = 'other';
    console.log(localStorage.length, localStorage.n + 1, localStorage.getItem('list'), localStorage.getItem('no'));
    console.log(Object.keys(localStorage).sort().join(), 'n' in localStorage, localStorage instanceof Storage);
    delete localStorage.n; console.log(JSON.stringify(localStorage), localStorage.key(0));
    localStorage.clear(); console.log(localStorage.length, sessionStorage.n);`,
  ),
  cookies: scripted(
    '',
    `document.cookie = 'a=1; path=/'; document.cookie = 'b=2; max-age=60';
    console.log(document.cookie);
    document.cookie = 'a=; expires=Thu, 01 Jan 1970 00:00:00 GMT';
    console.log(document.cookie);`,
  ),
  countdown: scripted(
    '<p></p>',
    `play = () => new Promise(done => {
      let left = 3;
      clearTimeout(setTimeout(() => console.log('never')));
      setTimeout((a, b) => console.log(a + b), 0, 1, 2);
      setTimeout("$('p').append('text')", 0);
      const timer = setInterval(() => { $('p').append(left); if (!--left) done(clearInterval(timer)) }, 10);
    })`,
  ),
  'canvas animation': scripted(
    '<canvas width="9" height="9"></canvas>',
    `play = async () => {
      const pen = $('canvas').getContext('2d');
      for (let x = 0; x < 3; x++) {
        const time = await new Promise(requestAnimationFrame);
        pen.fillRect(x * 2, 0, 1, time >= 0 && time < performance.now() + 50 ? 9 : 1);
      }
      console.log($('canvas').toDataURL());
    }`,
  ),
  'dialog element': scripted(
    '<dialog><form method="dialog"><button value="yes">OK</button></form></dialog>',
    `play = () => {
      $('dialog').showModal(); console.log($('dialog').matches(':modal'));
      $('button').click(); console.log($('dialog').open, $('dialog').returnValue);
      document.activeElement.blur();
    }`,
  ),
  calculator: scripted(
    '',
    `function work(sum) { const tip = 2; return eval(sum) }
    console.log(work('3 * 4 + tip'), eval('let t = 0; for (const n of [1, 2]) t += n'));
    console.log(new Function('a', 'while (a < 5) a++; return a')(1));
    try { work('3 +') } catch (error) { console.warn(error.name) }`,
  ),
  'loops of every shape': scripted(
    '',
    `let out = ''
    rows: for (let r = 0; r < 3; r++) for (const c in [7, 8]) { if (c > r) continue rows; out += r + c }
    let n = 2
    do out += n
    while (n--)
    if (n) while (n++ < 1); else out = 'no'
    function* evens() { for (let e = 0; ; e += 2) yield e }
    for (const e of evens()) if (e > 4) break; else out += e
    console.log(out, [1, 2].map(v => ({v})).map(({v}) => v).join())`,
  ),
  'classes and recursion': scripted(
    '',
    `class Shape { #sides; constructor(sides) { this.#sides = sides } get sides() { return this.#sides } }
    class Square extends Shape { static make = () => new Square(); constructor() { super(4) } }
    const fib = n => n < 2 ? n : fib(n - 1) + fib(n - 2);
    function strict() { 'use strict'
      return this }
    console.log(Square.make().sides, fib(20), strict(), String(fib), String(Square));`,
  ),
  'worker made from a function': scripted(
    '',
    `function count() { let sum = 0; for (let n = 0; n < 10; n++) sum += n; postMessage(sum) }
    play = async () => {
      const worker = new Worker(URL.createObjectURL(new Blob(['(' + count + ')()'])));
      console.log((await once(worker, 'message')).data);
    }`,
  ),
};
