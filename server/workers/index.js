import { parseCronItems, run } from 'graphile-worker';
import { createWorkerLogger } from '../logger.js';
import { accountTasks } from './accounts.js';
import { carrierTasks } from './carriers.js';
import { pushTasks } from './push.js';
import { stopReportTasks } from './stopReports.js';

// A task is `{ name, run(dependencies, payload), schedule }`. `schedule` is an optional cron
// pattern in UTC; the task then runs once at each time, however many processes there are.
export const TASKS = [...accountTasks, ...carrierTasks, ...pushTasks, ...stopReportTasks];

export function startWorkers(dependencies) {
  const scheduledTasks = TASKS.filter((task) => task.schedule);
  return run({
    // The queue has its own pool, because it needs the default type parsers.
    connectionString: dependencies.config.databaseUrl,
    maxPoolSize: 4,
    concurrency: 3,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: Object.fromEntries(
      TASKS.map((task) => [task.name, (payload) => task.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map((task) => ({ task: task.name, match: task.schedule })),
    ),
  });
}
