import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { addMinutes } from '../values/time.js';
import { omitDuplicateSessions } from './duplicateSessions.js';
import { sumPaidClaims } from './history.js';
import { listReceivables } from './moneyOwed.js';

const START = '2027-01-05T14:00:00.000Z';
const job = buildJob({ startedAt: START });
const getInstant = (minutes) => addMinutes(START, minutes);
const buildSession = (fromMinutes, toMinutes, fields) =>
  buildDetentionSession(job, {
    arriveAt: getInstant(fromMinutes),
    departAt: toMinutes && getInstant(toMinutes),
    ...fields,
  });

for (const [description, expected, duplicate] of [
  ['started first, if both run', buildSession(0), buildSession(5)],
  ['stopped, if the other still runs', buildSession(5, 210), buildSession(0)],
  ['stopped first', buildSession(5, 210), buildSession(0, 900)],
  ['sent to the broker', buildSession(5, 220, { claimStatus: 'sent' }), buildSession(0, 210)],
]) {
  test(`of two overlapping sessions, only the one ${description} is counted`, () => {
    assert.deepEqual(omitDuplicateSessions([duplicate, expected]), [expected]);
    assert.deepEqual(omitDuplicateSessions([expected, duplicate]), [expected]);
  });
}

for (const [description, otherSession] of [
  ['starts as the first ends', buildSession(210, 420)],
  ['belongs to another job', buildSession(0, 210, { jobId: buildJob().id })],
  ['ends within free time', buildSession(5, 6)],
]) {
  test(`a second session that ${description} is not a duplicate`, () => {
    assert.equal(omitDuplicateSessions([buildSession(0, 210), otherSession]).length, 2);
  });
}

test('a wait that two phones marked as sent is owed once', () => {
  const sessions = [0, 5].map((minutes) => buildSession(minutes, 210, { claimStatus: 'sent' }));
  assert.equal(listReceivables([job], sessions).length, 1);
});

test('a wait that two phones marked as paid is summed once', () => {
  const sessions = [0, 5].map((minutes) => buildSession(minutes, 210, { claimStatus: 'paid' }));
  assert.deepEqual(sumPaidClaims(sessions), [{ currency: 'USD', amount: '75.00' }]);
});
