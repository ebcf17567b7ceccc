import { createPushClient } from './clients/expoPush.js';
import { createFmcsaClient } from './clients/fmcsa/index.js';
import { createMailer } from './clients/mailer.js';
import { migrateDatabase } from './database/migrate.js';
import { connectDatabase } from './database/pool.js';
import { createLogger } from './logger.js';
import { createRateLimiter } from './services/rateLimits.js';

/**
 * Connects to and migrates the database, and creates what routes, workers and commands depend on.
 * The client of an outside service is undefined when `config` does not configure that service.
 */
export async function createDependencies(config) {
  const logger = createLogger(config.logLevel);
  const pool = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(pool, logger);
  return {
    config,
    logger,
    pool,
    rateLimiter: createRateLimiter(pool, config.rateLimitMultiplier),
    mailer: config.smtpUrl && createMailer(config),
    pushClient: config.push.url && createPushClient(config.push),
    fmcsaClient: config.fmcsa.datasetsUrl && createFmcsaClient(config.fmcsa, logger),
  };
}
