import { parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { createWorkerLogger } from '../logger.js';
import { accountTasks } from './accounts.js';
import { carrierTasks } from './carriers.js';
import { fleetTasks } from './fleets.js';
import { proHubTasks } from './proHub.js';
import { pushTasks } from './push.js';
import { stopReportTasks } from './stopReports.js';

// A task is `{ name, run(dependencies, payload), schedule }`. `schedule` is an optional cron
// pattern in UTC; the task then runs once at each time, however many processes there are.
export const TASKS = [
  ...accountTasks,
  ...carrierTasks,
  ...fleetTasks,
  ...proHubTasks,
  ...pushTasks,
  ...stopReportTasks,
];

export async function startWorkers(dependencies) {
  const { config, logger } = dependencies;
  // The queue has its own pool, because it needs the default type parsers.
  const pgPool = createPool({ connectionString: config.databaseUrl, max: 4 }, logger);
  const scheduledTasks = TASKS.filter((task) => task.schedule);
  const runner = await run({
    pgPool,
    concurrency: 3,
    noHandleSignals: true,
    // `runner.stop` waits until the outcome of each task is stored only when outcomes are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(
      TASKS.map((task) => [task.name, (payload) => task.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map((task) => ({ task: task.name, match: task.schedule })),
    ),
  });

  async function stop() {
    await runner.stop();
    await pgPool.end();
  }

  return { stop };
}
