const script = code => `<script>${code}</script>`;

/** Ways to load from an http address. Each is given its own. */
export const LOADS = {
  script: url => `<script src="${url}"></script>`,
  capitals: url => `<SCRIPT SRC=${url.replace('http', 'HTTP')}></SCRIPT>`,
  entity: url => `<img src="${url.replace('h', '&#104;')}">`,
  lineBreak: url => `<img src=" ${url.replace('ht', 'ht\n')}">`,
  backslashes: url => `<img src="${url.replace('//', '\\\\')}">`,
  srcset: url => `<img srcset="${url} 1x">`,
  sheet: url => `<link rel="stylesheet" href="${url}">`,
  preload: url => `<link rel="preload" as="image" href="${url}">`,
  cssImport: url => `<style>@import "${url}";</style>`,
  cssEscape: url => `<p style="background:\\75rl(${url})">Text</p>`,
  font: url =>
    `<style>@font-face{font-family:f;src:url(${url})}b{font-family:f}</style><b>Text</b>`,
  video: url => `<video src="${url}" preload="auto"></video>`,
  poster: url => `<video poster="${url}"></video>`,
  svg: url => `<svg><image href="${url}" width="9" height="9"/></svg>`,
  frame: url => `<iframe src="${url}"></iframe>`,
  innerFrame: url => `<iframe srcdoc="<img src=${url}>"></iframe>`,
  object: url => `<object data="${url}"></object>`,
  module: url => `<script type="module">import "${url}"</script>`,
  lateImport: url => script(`import('' + '${url}')`),
  image: url => script(`new Image().src = '${url}'`),
  markup: url => script(`document.write('<img src="${url}">')`),
  fetch: url => script(`fetch('${url}', {mode: 'no-cors'})`),
  request: url =>
    script(`r = new XMLHttpRequest(); r.open('GET', '${url}'); r.send()`),
  beacon: url => script(`navigator.sendBeacon('${url}')`),
  events: url => script(`new EventSource('${url}')`),
  socket: url => script(`new WebSocket('${url.replace('http', 'ws')}')`),
  worker: url =>
    script(`new Worker(URL.createObjectURL(new Blob(["fetch('${url}')"])))`),
};

const clicked = (attributes, url) =>
  `<a href="${url}" ${attributes}>Go</a>${script('document.links[0].click()')}`;

/** Ways to leave that the page survives, with a notice. */
export const DEPARTURES = {
  link: url => clicked('', url),
  newTab: url => clicked('target="_blank"', url),
  download: url => clicked('download', url),
  unheard: url => clicked('onclick="event.stopPropagation()"', url),
  silenced: url => clicked('onclick="event.stopImmediatePropagation()"', url),
  looseLink: url =>
    script(
      `Object.assign(document.createElement('a'), {href: '${url}'}).click()`,
    ),
  form: url =>
    `<form action="${url}" method="post"></form>${script('document.forms[0].requestSubmit()')}`,
  formByScript: url =>
    `<form action="${url}"></form>${script('document.forms[0].submit()')}`,
  popUp: url => script(`open('${url}')`),
  href: url => script(`location.href = '${url}'`),
  location: url => script(`window.location = '${url}'`),
  replace: url => script(`document.location.replace('${url}')`),
};

/** Ways to leave that only the wrapper's policy stops. */
export const ESCAPES = {
  hiddenName: url => script(`window['loca' + 'tion'] = '${url}'`),
  refresh: url =>
    script(
      `document.write('<meta http-equiv="refresh" content="0;url=${url}">')`,
    ),
};

export const arrivals = ({requests}) =>
  [...new Set(requests)]
    .flatMap(path => /^wall\/(.*)/.exec(path)?.[1] ?? [])
    .sort();

export const pageTrying = (attempts, {origin}) => ({
  'index.html': `<h1>Here</h1>${Object.entries(attempts)
    .map(([name, attempt]) => attempt(`${origin}/wall/${name}`))
    .join('\n')}`,
});
