import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';

const LOOPBACK = '127.0.0.1';

/** Serves a folder to this computer alone. Port 0 takes any free one. */
export async function serveSite(folder: string, port: number) {
  // `dev` looks files up on each request, so a new build needs no restart.
  const sendFile = sirv(folder, {dev: true, etag: true});
  const server = createServer((request, response) => {
    // The app needs only whole files, and a backwards range makes sirv throw.
    delete request.headers.range;
    sendFile(request, response);
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK}:${address.port}/`,
    stop: () => server.close().closeAllConnections(),
  };
}
