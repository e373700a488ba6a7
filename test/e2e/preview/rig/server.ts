import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import previewHtml from '../../../../src/assets/generated/pages/preview';
import {
  isBinaryFile,
  mediaTypeOf,
} from '../../../../src/domain/project/fileTypes';
import {pageWithToken} from '../../../../src/protocol/envelope';
import {serveOnLoopback} from '../../support/loopback';

const script = name => readFileSync(join(__dirname, name), 'utf8');

export const PROBE = script('probe.js');

const RIG_PAGES = {
  'rig/preview': pageWithToken(previewHtml, 'rig'),
  rig: `<!doctype html><meta name="viewport" content="width=device-width">
    <style>body{margin:0}iframe{display:block;width:375px;height:400px;border:0}</style>
    <iframe title="Preview"></iframe><script type="module">${script('app.js')}</script>`,
};

/** Serves the rig at `/rig` and `files` from the root, and logs each request. */
export async function startServer() {
  const site = {files: {}, requests: []};
  const pathOf = ({url}) =>
    decodeURIComponent(url.slice(1).replace(/\?.*/, ''));
  const {server, host, close} = await serveOnLoopback((request, response) => {
    const path = pathOf(request);
    const content = RIG_PAGES[path] ?? site.files[path];
    const type =
      RIG_PAGES[path] || content === undefined
        ? 'text/html'
        : mediaTypeOf(path);
    site.requests.push(path);
    response.writeHead(content === undefined ? 404 : 200, {
      'content-type': `${type}; charset=utf-8`,
      'cache-control': 'no-store',
    });
    const encoding = isBinaryFile(path) ? 'base64' : 'utf8';
    response.end(Buffer.from(content ?? '', encoding));
  });
  server.on('upgrade', (request, socket) => {
    site.requests.push(pathOf(request));
    socket.destroy();
  });
  return Object.assign(site, {origin: `http://${host}`, close});
}
