import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { MINUTE_MS, toInstant } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeNotifications } from '../../dev/fakes/notifications.js';
import { createNotificationScheduler } from './scheduler.js';

const NOW = '2027-01-08T12:00:00.000Z';
const getInstant = (minutes) => toInstant(Date.parse(NOW) + minutes * MINUTE_MS);
const createNotification = (minutes, fields) => ({
  id: minutes,
  at: getInstant(minutes),
  title: 'Title',
  ...fields,
});
const DUE_TODAY = createNotification(-240, { id: 'today', expiresAt: getInstant(719) });

function setUpScheduler() {
  const clock = createFakeClock({ now: NOW });
  const notifications = createFakeNotifications(clock);
  const values = new Map();
  const localValues = {
    getValue: (name) => values.get(name),
    setValue: async (name, value) => values.set(name, value),
  };
  const startScheduler = () => createNotificationScheduler({ notifications, clock, localValues });
  const listDeliveredIds = () => notifications.listDelivered().map(({ id }) => id);
  return { clock, notifications, startScheduler, listDeliveredIds, scheduler: startScheduler() };
}

test('a source replaces its own notifications and no others', async () => {
  const { scheduler, notifications } = setUpScheduler();
  await scheduler.setSource('hours', [createNotification(10)]);
  await scheduler.setSource('deadlines', [createNotification(20)]);
  await scheduler.setSource('deadlines', [createNotification(30)]);
  assert.deepEqual(await notifications.listPendingIds(), ['hours/10', 'deadlines/30']);
});

test('new text replaces the pending request', async () => {
  const { scheduler, notifications } = setUpScheduler();
  await scheduler.setSource('deadlines', [createNotification(10)]);
  await scheduler.setSource('deadlines', [createNotification(10, { title: 'Renamed' })]);
  assert.deepEqual(
    notifications.listPending().map(({ title }) => title),
    ['Renamed'],
  );
});

test('a driving-limit alert is kept when 200 reminders come before it', async () => {
  const { scheduler, notifications } = setUpScheduler();
  await scheduler.setSource(
    'deadlines',
    range(1, 201).map((minutes) => createNotification(minutes)),
  );
  await scheduler.setSource('hours', [createNotification(500)]);
  assert.equal((await notifications.listPendingIds()).at(-1), 'hours/500');
});

test('after any edits, exactly the soonest 60 are pending', async () => {
  const minuteLists = fc.array(
    fc.uniqueArray(fc.integer({ min: 1, max: 400 }), { maxLength: 200, size: 'max' }),
    { minLength: 1, maxLength: 4 },
  );
  const property = fc.asyncProperty(minuteLists, async (lists) => {
    const { scheduler, notifications } = setUpScheduler();
    for (const list of lists)
      await scheduler.setSource(
        'deadlines',
        list.map((minutes) => createNotification(minutes)),
      );
    const expectedTimes = lists.at(-1).map(getInstant).sort().slice(0, 60);
    assert.deepEqual(
      notifications.listPending().map(({ at }) => at),
      expectedTimes,
    );
  });
  await fc.assert(property, { seed: 64, numRuns: 20 });
});

test('rescheduling refills the slots of delivered notifications', async () => {
  const { scheduler, notifications, clock } = setUpScheduler();
  await scheduler.setSource(
    'deadlines',
    range(1, 101).map((minutes) => createNotification(minutes)),
  );
  clock.setNow(getInstant(10.5));
  await scheduler.rescheduleAll();
  assert.equal((await notifications.listPendingIds()).at(-1), 'deadlines/70');
});

test('a past notification without expiresAt is dropped', async () => {
  const { scheduler, listDeliveredIds } = setUpScheduler();
  await scheduler.setSource('hours', [createNotification(-1)]);
  assert.deepEqual(listDeliveredIds(), []);
});

test('a notification less than 2 seconds ahead is shown at once', async () => {
  const { scheduler, listDeliveredIds } = setUpScheduler();
  await scheduler.setSource('hours', [createNotification(1 / 60, { id: 'break' })]);
  assert.deepEqual(listDeliveredIds(), ['hours/break']);
});

test('an unexpired past notification is shown once, also across a restart', async () => {
  const { scheduler, startScheduler, listDeliveredIds } = setUpScheduler();
  await Promise.all([scheduler.setSource('deadlines', [DUE_TODAY]), scheduler.rescheduleAll()]);
  await startScheduler().setSource('deadlines', [DUE_TODAY]);
  assert.deepEqual(listDeliveredIds(), ['deadlines/today']);
});

test('one that the system showed while the app was closed is not shown again', async () => {
  const { scheduler, startScheduler, listDeliveredIds, clock } = setUpScheduler();
  clock.setNow(getInstant(-300));
  await scheduler.setSource('deadlines', [DUE_TODAY]);
  clock.setNow(NOW);
  await startScheduler().setSource('deadlines', [DUE_TODAY]);
  assert.deepEqual(listDeliveredIds(), ['deadlines/today']);
});

test('a clock that is set back does not repeat a notification', async () => {
  const { scheduler, listDeliveredIds, clock } = setUpScheduler();
  await scheduler.setSource('deadlines', [DUE_TODAY]);
  clock.setNow(getInstant(-5));
  await scheduler.rescheduleAll();
  assert.deepEqual(listDeliveredIds(), ['deadlines/today']);
});

test('an inexact Android alarm that is late is not cancelled', async () => {
  const { scheduler, notifications } = setUpScheduler();
  notifications.listPendingIds = async () => ['hours/-5'];
  notifications.cancel = mock.fn();
  await scheduler.setSource('hours', [createNotification(-5)]);
  assert.equal(notifications.cancel.mock.callCount(), 0);
});

test('a due notification waits for the permission', async () => {
  const { scheduler, notifications, listDeliveredIds } = setUpScheduler();
  notifications.permission = 'denied';
  await scheduler.setSource('deadlines', [DUE_TODAY]);
  notifications.permission = 'granted';
  await scheduler.rescheduleAll();
  assert.deepEqual(listDeliveredIds(), ['deadlines/today']);
});

test('a stopped scheduler leaves nothing pending, whatever is declared later', async () => {
  const { scheduler, notifications } = setUpScheduler();
  await scheduler.setSource('deadlines', [createNotification(10)]);
  await Promise.all([scheduler.stop(), scheduler.setSource('hours', [createNotification(20)])]);
  assert.deepEqual(await notifications.listPendingIds(), []);
});

test('a reminder that sign-out cancelled is shown after a sign-in later that day', async () => {
  const { scheduler, startScheduler, listDeliveredIds, clock } = setUpScheduler();
  clock.setNow(getInstant(-300));
  await scheduler.setSource('deadlines', [DUE_TODAY]);
  await scheduler.stop();
  clock.setNow(NOW);
  await startScheduler().setSource('deadlines', [DUE_TODAY]);
  assert.deepEqual(listDeliveredIds(), ['deadlines/today']);
});
