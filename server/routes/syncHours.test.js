import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SINGLETON_ID } from '@haulworthy/domain';
import { createUser } from '../../dev/backend/apiUser.js';
import { getInstantAfter, MONDAY_MORNING } from '../../tests/support/hours.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const user = await createUser(backend);

const LATER = '2099-01-01T00:00:00.000Z';
const ENTRY = {
  status: 'rest',
  statusQualifier: 'sleeper',
  start: MONDAY_MORNING,
  details: { note: 'Dock 4', adverse: true },
};
const RECORDS = {
  dutyEntries: ENTRY,
  dutyRevisions: {
    entryId: randomUUID(),
    at: MONDAY_MORNING,
    reason: 'Forgot to tap',
    entry: ENTRY,
  },
  dutyLocations: { entryId: randomUUID(), at: MONDAY_MORNING, location: 'Waco, TX' },
  ruleChanges: {
    effectiveFrom: MONDAY_MORNING,
    ruleSet: 'eu_561',
    timeZone: 'Europe/London',
    dayStartHour: 0,
    hasNightWorkAgreement: true,
    isInternational: false,
    agreedPeriodStart: '2027-01-04',
  },
  openingBalances: {
    id: SINGLETON_ID,
    logStart: MONDAY_MORNING,
    dailyRestEnd: MONDAY_MORNING,
    weeklyRestEnd: MONDAY_MORNING,
    weeklyRestMinutes: 2000,
    reducedRestCount: 1,
    days: [{ date: '2027-01-01', driveMinutes: 480, otherMinutes: 0 }],
  },
  dailySheets: {
    date: '2027-01-04',
    signedAt: MONDAY_MORNING,
    driverName: 'Ana Ruiz',
    miles: 410,
    vehicleNumbers: '12, 53118',
    carrier: 'Ruiz Freight',
    officeAddress: 'Waco, TX',
    coDriver: 'Sam Ruiz',
    shipment: 'BOL 77',
    signatureFileId: randomUUID(),
  },
};

async function pushEdit(collection, fields) {
  const [stored] = await user.pushRecords(collection, [RECORDS[collection]]);
  return user.pushRecords(collection, [{ ...stored, ...fields, updatedAt: LATER }]);
}

for (const [collection, record] of Object.entries(RECORDS)) {
  test(`a record of ${collection} comes back unchanged`, async () => {
    const pushedRecords = await user.pushRecords(collection, [record]);
    assert.deepEqual(await user.pullRecords(collection), pushedRecords);
  });
}

test('an open entry takes an end', () =>
  assert.doesNotReject(pushEdit('dutyEntries', { end: getInstantAfter('8') })));

test('no other field of an open entry can change', async () => {
  for (const fields of [
    { status: 'drive' },
    { start: getInstantAfter('1') },
    { statusQualifier: undefined },
    { details: { note: 'Dock 5' } },
  ]) {
    await assert.rejects(pushEdit('dutyEntries', fields), /correction with a reason/);
  }
});

test('a revision cannot change', () =>
  assert.rejects(pushEdit('dutyRevisions', { reason: 'Other' }), /cannot be changed/));

test('stored rules cannot change', () =>
  assert.rejects(pushEdit('ruleChanges', { ruleSet: 'gb_domestic' }), /cannot be changed/));

test('a signed daily sheet cannot change', () =>
  assert.rejects(pushEdit('dailySheets', { miles: 1 }), /cannot be changed/));
