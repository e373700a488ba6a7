/* eslint-env browser */
// Comes first in each program. After the program's own `play()`, it reports the
// DOM, the computed styles, and what the console should hold.

window.$ = selector => document.querySelector(selector);
window.pause = (time = 0) => new Promise(resolve => setTimeout(resolve, time));
window.once = (target, type) =>
  new Promise(resolve => target.addEventListener(type, resolve, {once: true}));
window.until = async holds => {
  while (!holds()) {
    await window.pause(5);
  }
};

{
  const lines = [];
  const placeIn = stack =>
    /:\d+\/((?!probe)[^\s:?#]+)[^\s:]*:(\d+)/.exec(stack)?.slice(1).join(':');
  const note = (level, stack, text) =>
    lines.push(`${level} ${placeIn(stack)} ${text}`);

  if (window.origin !== 'null') {
    for (const level of ['log', 'warn', 'error']) {
      console[level] = (...values) =>
        note(level, new Error().stack, values.map(String).join(' '));
    }
    addEventListener('error', ({filename, lineno, error}) => {
      note('error', `${filename}:${lineno}`, error);
    });
    addEventListener('unhandledrejection', ({reason}) => {
      note('error', reason.stack, `Uncaught (in promise) ${reason}`);
    });
  }

  const stylesOf = element => {
    const style = getComputedStyle(element);
    return [...style].map(name =>
      `${name}: ${style.getPropertyValue(name)}`.replace(
        /url\(".*?"\)/g,
        'url()',
      ),
    );
  };

  const describe = (element, usual) => ({
    tag: element.localName,
    attributes: element
      .getAttributeNames()
      .sort()
      .map(name =>
        `${name}=${element.getAttribute(name)}`.replace(location.origin, ''),
      ),
    children: [...element.childNodes].map(node =>
      element.localName === 'style' ? '' : (node.nodeValue ?? node.nodeName),
    ),
    state: [element.value, element.checked, element.naturalWidth],
    styles: element.closest('body')
      ? stylesOf(element).filter(style => !usual.has(style))
      : [],
  });

  addEventListener('load', async () => {
    await window.pause();
    await window.play?.();
    await window.pause();
    const usual = new Set(stylesOf(document.head));
    const elements = [...document.querySelectorAll('*')].map(each =>
      describe(each, usual),
    );
    top.postMessage({type: 'probe', elements, lines}, '*');
    console.log('probed');
  });
}
