import {expect, test} from '@playwright/test';
import {readFileSync, writeFileSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {openApp} from '../support/app';
import {exportAs} from '../support/transfer';
import {openProjectWith} from '../support/workspace';

const PICTURE = readFileSync('src/content/media/lemon.png');

const SITE = {
  'index.html': `<!doctype html>
<link rel="stylesheet" href="bootstrap/bootstrap.min.css">
<link rel="stylesheet" href="/css/site.css">
<h1 class="text-center">Café</h1><output></output>
<img src="img/my%20photo.png">
<button onclick="show(&quot;img/die1.png&quot;)">Roll</button>
<script src="js/pictures.js"></script>
<script>const request = new XMLHttpRequest();
request.open('GET', 'note.txt?at=' + Date.now());
request.onload = () => (document.title = request.responseText);
request.send();</script>
<script type="module" src="js/app.js"></script>`,
  'css/site.css': '@import "parts/heading.css";',
  'css/parts/heading.css':
    'h1 { color: teal; background: url(../../img/die1.png) }',
  'js/pictures.js': `function show(address) {
  document.body.append(Object.assign(new Image(), {src: address}));
}
const side = 2, logo = 'logo.svg', captions = {'logo.svg': '</script>'};
const name = 'die' + side + '.png';
show('img/' + name);
show(\`./\${logo}\`);
document.body.insertAdjacentHTML('beforeend', \`<img src="img/die\${side}.png">\`);
document.body.append(captions[logo]);`,
  'js/app.js': `import {double} from './maths.js';
const {price, picture} = await (await fetch('data/menu.json')).json();
show(picture);
show(new URL('../img/die2.png', import.meta.url));
show(getComputedStyle(document.querySelector('h1')).backgroundImage.slice(5, -2));
document.querySelector('output').textContent = double(price);`,
  'js/maths.js': 'export const double = number => `€${number * 2}`;',
  'data/menu.json': '{"price": 21, "picture": "img/my photo.png"}',
  'note.txt': 'Open 50% of the week',
  'logo.svg': readFileSync('src/content/media/wren.svg'),
  'img/my photo.png': PICTURE,
  'img/die1.png': PICTURE,
  'img/die2.png': PICTURE,
};

test('a single HTML file works from disk, with all that its scripts load', async ({
  page,
  context,
}, testInfo) => {
  await openApp(page);
  await openProjectWith(page, SITE);
  const current = await exportAs(page, 'Current file');
  expect(current.name).toBe('index.html');
  expect(current.bytes.toString()).toBe(`\ufeff${SITE['index.html']}`);

  const {name, bytes} = await exportAs(page, 'Single HTML file');
  expect(name).toBe('Site.html');
  writeFileSync(testInfo.outputPath(name), bytes);
  const alone = await context.newPage();
  const faults = [];
  alone.on('pageerror', error => faults.push(error.message));
  alone.on('requestfailed', request => faults.push(request.url()));
  await alone.goto(pathToFileURL(testInfo.outputPath(name)).href);

  await expect(alone.locator('output')).toHaveText('€42');
  await expect(alone).toHaveTitle('Open 50% of the week');
  await expect(alone.locator('body')).toContainText('</script>', {
    useInnerText: true,
  });
  const heading = alone.getByRole('heading', {name: 'Café'});
  await expect(heading).toHaveCSS('color', 'rgb(0, 128, 128)');
  await expect(heading).toHaveCSS('text-align', 'center');
  await alone.getByRole('button').click();
  await expect
    .poll(() =>
      alone
        .locator('img')
        .evaluateAll(images => images.map(image => image.naturalWidth > 0)),
    )
    .toEqual(Array(8).fill(true));
  expect(faults).toEqual([]);
});
