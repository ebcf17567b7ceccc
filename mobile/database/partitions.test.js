import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPhone } from '../../dev/bench/phone.js';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';

const NOW = '2027-01-07T12:00:00.000Z';
const OLD_START = '2021-03-10T08:00:00.000Z';
const OLD_END = '2021-03-10T18:00:00.000Z';

const activeJob = buildJob({ rate: '500.00', startedAt: OLD_START });
const unpaidJob = buildJob({ rate: '500.00', startedAt: OLD_START, closedAt: OLD_END });
const runningSession = buildDetentionSession(activeJob, { arriveAt: OLD_START });
const sentClaim = { ...runningSession, departAt: OLD_END, claimStatus: 'sent', sentAt: OLD_END };

for (const [description, collectionName, record, expectedCount] of [
  ['an old active job loads', 'jobs', activeJob, 1],
  ['an old unpaid job does not load', 'jobs', unpaidJob, 0],
  ['an old running detention clock loads', 'detentionSessions', runningSession, 1],
  ['an old unpaid claim does not load', 'detentionSessions', sentClaim, 0],
]) {
  test(`${description} at start`, async () => {
    const phone = await createPhone({ entries: [{ collectionName, record }], now: NOW });
    const { records } = await phone.openDatabase();
    assert.equal(records.list(collectionName).length, expectedCount);
  });
}
