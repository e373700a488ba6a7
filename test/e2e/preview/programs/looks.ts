import {CHIME, FONT, HILLS, LEMON, scripted, site} from './support';

const pictures = {'img/lemon.png': LEMON, 'img/green hills.jpg': HILLS};

export const LOOKS = {
  'cascade across sheets': site(
    `<style>p{color:red;margin:1px}</style><link rel="stylesheet" href="a.css">
    <link rel="stylesheet" href="print.css" media="print"><p>Text`,
    {
      'a.css': 'p{color:teal}',
      'print.css': 'p{color:gray}',
      'unlinked.css': 'p{margin:9px}',
    },
  ),
  'nested @import': site(
    '<link rel="stylesheet" href="css/a.css"><h1>Hi</h1>',
    {
      'css/a.css':
        '@import "parts/b.css"; @import url(/wide.css) (min-width: 600px); h1{margin:0}',
      'css/parts/b.css':
        '@import "../a.css"; h1::after{content:"→ é"} h1{width:fit-content}',
      'wide.css': 'h1{color:red}',
    },
  ),
  'grid and media queries': site(
    `<style>:root{--gap:7px} main{display:grid;grid-template-columns:1fr 2fr;gap:var(--gap);height:50vh}
    @media (max-width:400px){p{font-size:5vw}} body>:first-child,p:last-child{padding:3px}</style>
    <main><p>A<p>B<p>C</main>`,
  ),
  'markup that the parser mends': site(
    '<html lang="fr"><body class="a"><table><tr><td>1</tr><b>out</b></table><p><i>x<p>y</i></p></p>',
  ),
  'pictures from markup and CSS': site(
    `<link rel="stylesheet" href="css/site.css"><img src="img/green hills.jpg">
    <picture><source srcset="img/lemon.png 2x"><img src="img/green%20hills.jpg"></picture>
    <p style="background:url(&quot;/img/lemon.png&quot;)"><b></b><script>play = () => until(() => $('b').offsetWidth)</script>`,
    {
      ...pictures,
      'css/site.css':
        'b{display:inline-block} b::before{content:url(../img/lemon.png)}',
    },
  ),
  'asking whether a picture exists': scripted(
    '',
    `play = async () => {
      const response = await fetch('img/lemon.png', {method: 'HEAD'});
      console.log(response.ok, (await response.blob()).size);
    }`,
    pictures,
  ),
  'selectors on addresses': scripted(
    '<style>img[src$=".png"]{border:3px solid}</style><img src="img/lemon.png">',
    `console.log(!!$('img[src="img/lemon.png"]'), !!$('[src^=img]'), !!$('[src="lemon.png"]'))`,
    pictures,
  ),
  'picture switcher': scripted(
    '<img src="img/lemon.png">',
    `play = async () => {
      const image = $('img');
      if (image.getAttribute('src') === 'img/lemon.png') image.setAttribute('src', 'img/green hills.jpg');
      console.log(image.src.endsWith('/img/green%20hills.jpg'));
      await once(image, 'load');
      console.log(image.outerHTML);
    }`,
    pictures,
  ),
  'gallery from innerHTML': scripted(
    '<div></div>',
    `play = async () => {
      $('div').innerHTML = ['lemon.png', 'green hills.jpg']
        .map(name => '<p><img src="img/' + name + '" onerror="this.remove()">').join('');
      await until(() => [...document.images].every(image => image.naturalWidth));
      const copy = new Image();
      copy.srcset = $('img').src + ' 2x';
      await copy.decode();
      document.body.append(copy);
    }`,
    pictures,
  ),
  'picture set as a style': scripted(
    '<div style="width:fit-content"></div>',
    `play = async () => {
      $('div').style.content = 'url(img/lemon.png)';
      await until(() => $('div').offsetWidth === 160);
    }`,
    pictures,
  ),
  'sprite drawn on load': scripted(
    '<canvas width="160" height="160"></canvas>',
    `const sprite = new Image();
    sprite.src = 'img/lemon.png';
    onload = () => {
      const pen = $('canvas').getContext('2d');
      pen.drawImage(sprite, 0, 0);
      console.log(sprite.width, pen.getImageData(80, 80, 1, 1).data[3]);
    };`,
    pictures,
  ),
  sound: scripted(
    '<div></div>',
    `play = async () => {
      const chime = new Audio('chime.mp3');
      await once(chime, 'loadedmetadata');
      $('div').innerHTML = '<audio><source src="again.mp3"></audio>';
      await until(() => $('audio').duration);
      console.log(chime.duration > 0, chime instanceof Audio);
    }`,
    {'chime.mp3': CHIME, 'again.mp3': CHIME},
  ),
  'inline and linked SVG': site(
    '<svg width="20" height="20"><style>circle{fill:teal}</style><circle r="5"/><title>Dot</title></svg><img src="dot.svg">',
    {
      'dot.svg':
        '<svg xmlns="http://www.w3.org/2000/svg" width="33" height="9"><rect fill="#f00"/></svg>',
    },
  ),
  'icons from a sprite file': scripted(
    '<svg><use href="icons.svg#dot"/><use xlink:href="icons.svg#dot"/></svg><p></p>',
    `play = async () => {
      $('p').innerHTML = '<svg><use xlink:href="/icons.svg#dot"/></svg>';
      for (const use of document.querySelectorAll('use')) {
        await until(() => use.getBBox().width);
        console.log(use.getBBox().width, use.outerHTML);
      }
    }`,
    {
      'icons.svg':
        '<svg xmlns="http://www.w3.org/2000/svg"><circle id="dot" r="7"/></svg>',
    },
  ),
  'font and rule added by a script': scripted(
    '<style></style><span>Score</span> <b>Lives</b>',
    `play = async () => {
      document.fonts.add(await new FontFace('Game', 'url(game.ttf)').load());
      $('style').sheet.insertRule('@font-face {font-family: Rule; src: url("/game.ttf")}');
      console.log((await document.fonts.load('1em Rule')).length);
      $('span').style.fontFamily = 'Game';
    }`,
    {'game.ttf': FONT},
  ),
  'template and custom element': scripted(
    '<template><img src="img/lemon.png"></template><fruit-card size="2"></fruit-card>',
    `customElements.define('fruit-card', class extends HTMLElement {
      constructor() { super(); this.attachShadow({mode: 'open'}).append($('template').content.cloneNode(true)) }
    });
    console.log($('template').innerHTML, $('fruit-card').attributes.length);
    play = () => until(() => $('fruit-card').shadowRoot.firstChild.naturalWidth);`,
    pictures,
  ),
};
