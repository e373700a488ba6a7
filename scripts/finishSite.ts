import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {sep} from 'node:path';
import {displayName} from '../app.json';
import {description} from '../package.json';
import {PALETTES} from '../src/theme/palettes';
import {runCommand} from './command';
import {bundle} from './generators/pages';
import {fromRoot} from './output';

const inSite = (path: string) => fromRoot('dist/web', path);

const icon = (src: string, side: number, purpose = 'any') => ({
  src,
  sizes: `${side}x${side}`,
  type: 'image/png',
  purpose,
});

const manifest = {
  name: displayName,
  short_name: displayName,
  description,
  lang: 'en',
  categories: ['education', 'productivity'],
  start_url: './',
  scope: './',
  display: 'standalone',
  background_color: PALETTES.dark.page,
  theme_color: PALETTES.dark.page,
  icons: [
    icon('icon-192.png', 192),
    icon('icon-512.png', 512),
    icon('icon-maskable.png', 512, 'maskable'),
  ],
};

async function addFirstPaint() {
  const {script} = await bundle(fromRoot('web/firstPaint.ts'));
  const html = readFileSync(inSite('index.html'), 'utf8');
  writeFileSync(
    inSite('index.html'),
    html.replace('<!-- firstPaint.ts -->', () => `<script>${script}</script>`),
  );
}

// Vite's own files carry their hash in their name, so the browser's cached copy will do.
const revisionOf = (path: string) =>
  path.startsWith('assets/')
    ? null
    : createHash('sha256')
        .update(readFileSync(inSite(path)))
        .digest('hex');

async function addServiceWorker() {
  const files = readdirSync(inSite('.'), {recursive: true, encoding: 'utf8'})
    .filter(path => statSync(inSite(path)).isFile())
    .map(path => path.replaceAll(sep, '/'))
    // Hosts hide files such as .DS_Store, and one missing file stops the install.
    .filter(path => !path.startsWith('.'))
    .sort()
    .map(url => ({url, revision: revisionOf(url)}));
  const {script} = await bundle(fromRoot('web/serviceWorker.ts'), {
    define: {SITE_FILES: JSON.stringify(files)},
  });
  writeFileSync(inSite('sw.js'), script);
}

// Makes Vite's output an app that can be installed and used offline.
runCommand(async () => {
  writeFileSync(inSite('manifest.json'), JSON.stringify(manifest));
  await addFirstPaint();
  await addServiceWorker();
});
