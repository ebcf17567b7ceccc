import { once } from 'es-toolkit';
import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './server.js';

try {
  const dependencies = await createDependencies(readConfig(process.env));
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info(`Listening on ${dependencies.config.host}:${server.port}`);
  const stopServer = once(server.stop);
  process.on('SIGTERM', stopServer).on('SIGINT', stopServer);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
