/** Ways for a document to load from an http address. */
export const LOADS = {
  image: url => `![Cake](${url})`,
  spelling: url => `<img src=" ${url.replace('http', 'H&#116;T&#10;p')}">`,
  srcset: url => `<img srcset="${url} 1x">`,
  script: url => `<script src="${url}"></script>`,
  inline: url => `<script>fetch("${url}")</script>`,
  handler: url => `<img src="data:," onerror="fetch('${url}')">`,
  frame: url => `<iframe src="${url}"></iframe>`,
  object: url => `<object data="${url}"></object>`,
  sheet: url => `<link rel="stylesheet" href="${url}">`,
  import: url => `<style>@import "${url}";</style>`,
  style: url => `<p style="background:\\75rl(${url})">Styled</p>`,
  table: url => `<table background="${url}"><td>Cell</table>`,
  poster: url => `<video poster="${url}"></video>`,
  audio: url => `<audio autoplay><source src="${url}"></audio>`,
  svg: url => `<svg><image href="${url}"/></svg>`,
};

export const loadsFrom = origin =>
  Object.entries(LOADS)
    .map(([name, write]) => write(`${origin}/${name}`))
    .concat('# End')
    .join('\n\n');

/** The words to tap in `linksTo`. */
export const LINKS = ['form', 'script', 'plain', 'top', 'blank', 'relative'];

export const linksTo = origin =>
  [
    `<meta http-equiv="refresh" content="0;url=${origin}/refresh">`,
    `<form action="${origin}/form"><button>form</button></form>`,
    '[script](javascript:document.body.remove())',
    `[plain](${origin}/plain)`,
    `<a target="_top" href="${origin}/top">top</a>`,
    `<a target="_blank" href="${origin}/blank">blank</a>`,
    '[relative](other.html)',
  ].join('\n\n');
