import {once} from 'node:events';
import {createServer} from 'node:http';

/** An http server on a free port, which only this computer can reach. */
export async function serveOnLoopback(respond) {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    server,
    host: `127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
