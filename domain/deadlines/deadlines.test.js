import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatDaysUntilDue,
  getDeadlineRules,
  getDueStatus,
  listDeadlineReminders,
  planSourcedDeadline,
} from './index.js';

const listReminderTimes = (deadlines, options) =>
  listDeadlineReminders(deadlines, { timeZone: 'Europe/London', futureCount: 60, ...options }).map(
    ({ at }) => at,
  );

test('a deadline is overdue from the day after its due date', () => {
  assert.equal(getDueStatus('2027-01-07', '2027-01-07'), 'dueSoon');
  assert.equal(getDueStatus('2027-01-07', '2027-01-08'), 'overdue');
});

test('the time left is given in days, months or years', () => {
  assert.deepEqual([-1, 0, 1, 90, 91, 365, 1826].map(formatDaysUntilDue), [
    'Overdue by 1 day',
    'Due today',
    'Due tomorrow',
    'Due in 90 days',
    'Due in 3 months',
    'Due in 12 months',
    'Due in 5 years',
  ]);
});

test('a preset decides over its type whether being overdue forbids driving', () => {
  assert.deepEqual(getDeadlineRules({ type: 'insurance', presetCode: 'goods_in_transit' }), {
    holder: 'operator',
    forbidsDriving: false,
  });
});

test('a custom deadline with a vehicle belongs to the vehicle', () => {
  assert.equal(getDeadlineRules({ type: 'other', vehicleId: 'truck' }).holder, 'vehicle');
});

test('reminders stay at 08:00 local time across a clock change', () => {
  const deadline = { dueDate: '2027-03-28', remindDays: [0, 1] };
  assert.deepEqual(listReminderTimes([deadline], { today: '2027-03-01' }), [
    '2027-03-27T08:00:00.000Z',
    '2027-03-28T07:00:00.000Z',
  ]);
});

test('a reminder day that has passed gives no reminder', () => {
  assert.deepEqual(
    listReminderTimes([{ dueDate: '2027-01-10', remindDays: [30, 7] }], { today: '2027-01-07' }),
    [],
  );
});

test('the reminders of today do not count against futureCount', () => {
  const deadline = { dueDate: '2027-01-09', remindDays: [0, 1, 2] };
  assert.deepEqual(listReminderTimes([deadline], { today: '2027-01-07', futureCount: 1 }), [
    '2027-01-07T08:00:00.000Z',
    '2027-01-08T08:00:00.000Z',
  ]);
});

const FIELDS = { type: 'insurance', dueDate: '2027-02-01' };
const SOURCED = { id: 'a', sourceKey: 'cancellation', remindDays: [3], ...FIELDS };

test('an unchanged sourced deadline is not written', () => {
  assert.deepEqual(planSourcedDeadline([SOURCED], 'cancellation', FIELDS), []);
});

test('a sourced deadline keeps its reminders when its date changes', () => {
  const dueDate = '2027-03-01';
  assert.deepEqual(planSourcedDeadline([SOURCED], 'cancellation', { ...FIELDS, dueDate }), [
    { ...SOURCED, dueDate },
  ]);
});

test('of the sourced deadlines that two phones added, the lowest id stays', () => {
  assert.deepEqual(
    planSourcedDeadline([{ ...SOURCED, id: 'b' }, SOURCED], 'cancellation', FIELDS),
    [{ id: 'b', deleted: true }],
  );
});

test('a source without fields deletes only its own deadline', () => {
  assert.deepEqual(planSourcedDeadline([SOURCED, { id: 'b', ...FIELDS }], 'cancellation'), [
    { id: 'a', deleted: true },
  ]);
});
