import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS, toInstant } from '@haulworthy/domain';
import { createApp } from '@haulworthy/server/app.js';
import { readConfig } from '@haulworthy/server/config.js';
import { queryRows } from '@haulworthy/server/database/queries.js';
import { createDependencies } from '@haulworthy/server/dependencies.js';
import { upsertEntitlement } from '@haulworthy/server/repositories/entitlements.js';
import { startServer } from '@haulworthy/server/server.js';
import { refreshSnapshots } from '@haulworthy/server/services/carrierSnapshots.js';
import { TASKS } from '@haulworthy/server/workers/index.js';
import cors from 'cors';
import express from 'express';
import { createScratchDatabase } from './databases.js';
import { startFmcsaServer } from './fmcsaServer.js';
import { startMailServer } from './mailServer.js';
import { fakePurchaseVerifier } from './purchaseVerifier.js';
import { startPushServer } from './pushServer.js';

const ADMIN_PATH = fileURLToPath(new URL('../../server/cli/index.js', import.meta.url));

/** Starts the real server and workers, with a local stand-in for each outside service. */
export async function startBackend(variables, { onMail, onPush, fmcsaPort } = {}) {
  const standIns = {
    mailServer: await startMailServer(onMail),
    fmcsaServer: await startFmcsaServer(fmcsaPort),
    pushServer: await startPushServer(onPush),
  };
  const standInVariables = Object.values(standIns).map((standIn) => standIn.environment);
  const environment = Object.assign(
    { PORT: '0', LOG_LEVEL: 'error' },
    ...standInVariables,
    variables,
  );
  const dependencies = {
    ...(await createDependencies(readConfig(environment))),
    purchaseVerifier: fakePurchaseVerifier,
  };
  // Only the browser preview needs CORS.
  const app = express().use(cors({ exposedHeaders: '*' }), createApp(dependencies));
  const server = await startServer(app, dependencies);
  // A change made with `npm run fmcsa` shows at once, not at the next scheduled check.
  standIns.fmcsaServer.setCommandListener((dotNumber) =>
    refreshSnapshots(dependencies, [dotNumber]),
  );

  return {
    ...standIns,
    url: `http://127.0.0.1:${server.port}`,
    environment,
    dependencies,
    query: (sql, values) => queryRows(dependencies.pool, sql, values),

    async grantTier(userId, tier, expiresAt = toInstant(Date.now() + 365 * DAY_MS)) {
      await upsertEntitlement(dependencies.pool, userId, {
        tier,
        period: 'year',
        expiresAt,
        source: 'operator',
      });
    },

    async runTask(name, payload = {}) {
      await TASKS.find((task) => task.name === name).run(dependencies, payload);
    },

    /** Runs an operator command and returns its standard output. */
    async runAdmin(...commandArguments) {
      const options = { env: { ...process.env, ...environment } };
      return (
        await promisify(execFile)(process.execPath, [ADMIN_PATH, ...commandArguments], options)
      ).stdout;
    },

    async stop() {
      await server.stop();
      await Promise.all(Object.values(standIns).map((standIn) => standIn.stop()));
    },
  };
}

/** Starts a backend on a new database and directory, which `stop` removes. */
export async function startScratchBackend(variables) {
  const database = await createScratchDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'haulworthy-files-'));
  const backend = await startBackend({
    DATABASE_URL: database.url,
    FILES_DIRECTORY: filesDirectory,
    RATE_LIMIT_MULTIPLIER: '1000',
    ...variables,
  });

  async function stop() {
    await backend.stop();
    await database.drop();
    await rm(filesDirectory, { recursive: true });
  }

  return { ...backend, stop };
}
