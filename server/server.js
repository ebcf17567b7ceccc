import { once } from 'node:events';
import { startWorkers } from './workers/index.js';

// A 25 MB upload over a weak signal takes longer than Node's default of five minutes.
const REQUEST_TIMEOUT_MS = 45 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Starts the workers and serves `app`. `stop` finishes open requests and running tasks. */
export async function startServer(app, dependencies) {
  const { config, pool } = dependencies;
  const workers = await startWorkers(dependencies);
  const server = app.listen(config.port, config.host);
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  await once(server, 'listening');

  async function stop() {
    // `close` leaves a keep-alive connection open if its request finishes afterwards.
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(timer);
    await workers.stop();
    await pool.end();
  }

  return { port: server.address().port, stop };
}
