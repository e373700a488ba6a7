import {readFileSync} from 'node:fs';
import {dialog, tap} from './app';
import {serveOnLoopback} from './loopback';
import {chooseFromMore} from './workspace';

/** Headless Chromium has no share sheet, so an export arrives as a download. */
export async function downloadBy(page, action) {
  const arriving = page.waitForEvent('download');
  await action();
  const download = await arriving;
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

/** From the Editor: "Zip", "Single HTML file" or "Current file". */
export async function exportAs(page, kind) {
  await chooseFromMore(page, 'Export project');
  return downloadBy(page, () => tap(dialog(page), kind));
}

const TYPES = {html: 'text/html', css: 'text/css', js: 'text/javascript'};

/** Serves `{path: bytes}` as a bare static host would, while `visit` runs. */
export async function servePlainly(files, visit) {
  const {host, close} = await serveOnLoopback(({url}, response) => {
    const path = decodeURIComponent(url.slice(1)) || 'index.html';
    const type = TYPES[path.split('.').pop()] ?? 'application/octet-stream';
    response.writeHead(files[path] ? 200 : 404, {'content-type': type});
    response.end(files[path]);
  });
  await visit(`http://${host}/`).finally(close);
}
