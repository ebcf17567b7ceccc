import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SINGLETON_ID } from '@haulworthy/domain';
import { createChange, createUser } from '../../../dev/backend/apiUser.js';
import {
  buildDetentionSession,
  buildJob,
  SAMPLE_COST_SHEET,
} from '../../../dev/seed/jobRecords.js';
import { setUpBackend } from '../../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const START = '2027-01-05T14:00:00.000Z';
const END = '2027-01-05T17:30:00.000Z';
const photos = [{ fileId: randomUUID(), source: 'camera', at: START, lat: 36.154, lng: -95.9928 }];

const job = buildJob({
  ref: "L-1'; --",
  brokerName: 'Smith & <Sons>',
  brokerMc: '900101',
  vehicleId: randomUUID(),
  pickupAt: START,
  pickupTimeZone: 'America/Chicago',
  dropAt: END,
  dropTimeZone: 'America/Denver',
  rate: '2000.50',
  costSheet: { ...SAMPLE_COST_SHEET, fuelPrice: '3.6599' },
  startedAt: START,
  closedAt: END,
  inspectionId: randomUUID(),
  isCancelled: true,
  cancellationFee: '150.00',
  cancellationCosts: '0.00',
  paidOn: '2027-01-06',
  isPrivate: true,
  rateConfirmationPhotos: photos,
  deliveryNotePhotos: [],
});
const session = buildDetentionSession(job, {
  appointmentAt: START,
  arriveAt: START,
  lat: 36.154,
  lng: -95.9928,
  departAt: END,
  departLat: 36.1541,
  departLng: -95.9929,
  correctionReason: 'Phone was off',
  freeHours: 1.5,
  maxClaimAmount: '250.00',
  photos,
  notes: [{ at: START, text: 'Door 14' }],
  claimStatus: 'paid',
  sentAt: END,
  paidOn: '2027-01-06',
});
const costProfile = {
  id: SINGLETON_ID,
  monthlyFixedCosts: '4000.00',
  monthlyDist: 8000,
  maintenancePerDist: '0.2125',
  feePct: 2.5,
  currency: 'USD',
  distanceUnit: 'mi',
};

for (const [collection, record] of Object.entries({
  jobs: job,
  detentionSessions: session,
  costProfiles: costProfile,
})) {
  test(`a record of ${collection} returns unchanged, also without a subscription`, async () => {
    const user = await createUser(backend);
    await user.pushRecords(collection, [record]);
    assert.deepEqual(await user.pullRecords(collection), [record]);
  });
}

for (const [description, collection, record, expectedMessage] of [
  [
    'a stop before the start',
    'detentionSessions',
    { ...session, arriveAt: END, departAt: START },
    /cannot stop before/,
  ],
  ['a negative rate', 'jobs', { ...job, rate: '-1.00' }, /Rate cannot be negative/],
  [
    'a consumption of zero',
    'jobs',
    { ...job, costSheet: { ...SAMPLE_COST_SHEET, consumption: 0 } },
    /Consumption must be more than 0/,
  ],
  [
    'a closed job without a closing time',
    'jobs',
    { ...job, closedAt: undefined },
    /Closing time is required/,
  ],
  [
    'an appointment without a time zone',
    'jobs',
    { ...job, dropTimeZone: undefined },
    /Drop time zone is required/,
  ],
]) {
  test(`sync rejects ${description}`, async () => {
    const user = await createUser(backend);
    const { results } = await user.sync([createChange(collection, record)]);
    assert.match(results[0].message, expectedMessage);
  });
}
