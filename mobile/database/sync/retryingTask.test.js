import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { createRetryingTask } from './retryingTask.js';

test('doubles the delay after each failure', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const attemptTimes = [];
  const task = createRetryingTask(async () => {
    attemptTimes.push(Date.now());
    throw new Error('No connection.');
  }, noop);

  await task.run();
  for (let second = 0; second < 15; second += 1) {
    mock.timers.tick(1000);
    await task.waitUntilIdle();
  }
  assert.deepEqual(attemptTimes, [0, 2000, 6000, 14_000]);
});

test('runs once more for any number of requests during a call', async ({ mock }) => {
  const runOnce = mock.fn(async () => {});
  const task = createRetryingTask(runOnce, noop);
  await Promise.all([task.run(), task.run(), task.run()]);
  assert.equal(runOnce.mock.callCount(), 2);
});
