export const withScript = script => ({
  'index.html': '<h1>Here</h1><script src="script.js"></script>',
  'script.js': script,
});

/** Each with the reasons that it may be stopped for, and the line to blame. */
export const RUNAWAYS = [
  [
    'a loop around busy ones',
    'function f() { for (let n = 0; n < 1e4; n++); }\nwhile (true) try { f() } catch {}',
    /loop/,
    2,
  ],
  [
    'recursion',
    '\nconst fib = n => n < 2 ? n : fib(n - 1) + fib(n - 2);\nfib(99)',
    /calls/,
    2,
  ],
  [
    'promises',
    '\nfunction f() { Promise.resolve().then(f); Promise.resolve().then(f) }\nf()',
    /promises|calls/,
    2,
  ],
  [
    'timers',
    '\nfunction f() { setInterval(f); setInterval(f) }\nf()',
    /timers/,
    2,
  ],
  [
    'elements',
    "\nfor (;;) document.body.insertAdjacentHTML('beforeend', '<br>'.repeat(50))",
    /elements|loop/,
    2,
  ],
];

export const TYPED_LOOPS = [
  '<script>(async () => { while (true) await 0 })()</script>',
  '<script>eval("for (;;);")</script>',
  '<script>Function("do {} while (1)")()</script>',
  '<script type="module">for (;;) alert(1)</script>',
  '<body onload="while (true) {}">',
];
