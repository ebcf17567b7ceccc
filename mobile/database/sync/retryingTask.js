import { getErrorMessage } from '@haulworthy/domain';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Runs `runOnce` one call at a time, and after a failure again with exponential backoff.
 * `run` during a call queues one more call, and resolves when no call is left. It never rejects:
 * failures go to `onStatus`.
 */
export function createRetryingTask(runOnce, onStatus) {
  let activeRun;
  let isRequested = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;
  let failure = {};

  async function runAttempt() {
    clearTimeout(retryTimer);
    onStatus({ ...failure, isRunning: true });
    try {
      await runOnce();
      failure = {};
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      failure = { errorMessage: getErrorMessage(error), isNoSignal: Boolean(error.isNoSignal) };
      if (!isStopped) retryTimer = setTimeout(run, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    onStatus({ ...failure, isRunning: false });
  }

  async function runRequestedAttempts() {
    while (isRequested && !isStopped) {
      isRequested = false;
      await runAttempt();
    }
    activeRun = undefined;
  }

  async function run() {
    if (isStopped) return;
    isRequested = true;
    activeRun ??= runRequestedAttempts();
    await activeRun;
  }

  /** Resolves when the running call has ended. */
  async function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    await activeRun;
  }

  return { run, stop, waitUntilIdle: async () => activeRun };
}
