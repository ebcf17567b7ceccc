import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on the loopback `port`, by default a free one. */
export async function listenOnLoopback(handleRequest, port = 0) {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
