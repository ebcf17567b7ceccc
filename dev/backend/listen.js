import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a free loopback port. */
export async function listenOnLoopback(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
