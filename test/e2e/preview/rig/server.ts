import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import previewHtml from '../../../../src/assets/generated/pages/preview';
import {
  fileTypeOf,
  isTextType,
  mediaTypeOf,
} from '../../../../src/domain/fileTypes';
import {pageWithToken} from '../../../../src/protocol/envelope';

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
  const site = {files: {}, requests: [], origin: '', close};
  const pathOf = ({url}) =>
    decodeURIComponent(url.slice(1).replace(/\?.*/, ''));
  const server = createServer((request, response) => {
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
    const isText = isTextType(fileTypeOf(path) ?? 'text');
    response.end(Buffer.from(content ?? '', isText ? 'utf8' : 'base64'));
  });
  server.on('upgrade', (request, socket) => {
    site.requests.push(pathOf(request));
    socket.destroy();
  });
  function close() {
    server.closeAllConnections();
    server.close();
  }
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  site.origin = `http://127.0.0.1:${server.address().port}`;
  return site;
}
