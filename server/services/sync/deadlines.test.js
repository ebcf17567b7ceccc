import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createGuideProgress, MAX_FILE_BYTES } from '@haulworthy/domain';
import { createUser } from '../../../dev/backend/apiUser.js';
import { setUpBackend } from '../../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const DEADLINE = {
  type: 'MOT',
  title: 'MOT <"unit 4">',
  presetCode: 'mot',
  dueDate: '2027-03-28',
  remindDays: [30, 0],
  repeatInterval: 'P1Y',
  vehicleId: randomUUID(),
  docId: randomUUID(),
  sourceKey: 'register',
};
const PAGE = { fileId: randomUUID(), source: 'camera', at: '2027-01-07T10:00:00.000Z' };
const FILE = {
  fileId: randomUUID(),
  name: 'CDL.pdf',
  mimeType: 'application/pdf',
  byteCount: 1200,
};
const PROGRESS = {
  ...createGuideProgress('insurance', 'US'),
  stepIndex: 2,
  answers: [{ code: 'load_value', values: ['$80,000'] }],
  tickedCodes: ['identity'],
};

for (const [description, collectionName, record] of [
  ['a deadline with every field', 'deadlines', DEADLINE],
  [
    'a deadline without reminders',
    'deadlines',
    { type: 'other', dueDate: '2027-01-01', remindDays: [] },
  ],
  [
    'a photographed document',
    'documents',
    { type: 'cdl', title: 'Texas CDL', expiry: '2030-01-31', pages: [PAGE] },
  ],
  [
    'a document that is a file',
    'documents',
    { type: 'cab_card', vehicleId: randomUUID(), pages: [], file: FILE },
  ],
  ['guide progress', 'guideProgress', PROGRESS],
]) {
  test(`${description} round-trips unchanged`, async () => {
    const user = await createUser(backend);
    const pushedRecords = await user.pushRecords(collectionName, [record]);
    assert.deepEqual(await user.pullRecords(collectionName), pushedRecords);
  });
}

for (const [description, collectionName, record, expectedMessage] of [
  [
    'a date that does not exist',
    'deadlines',
    { ...DEADLINE, dueDate: '2027-02-30' },
    /must be a date/,
  ],
  ['a negative reminder day', 'deadlines', { ...DEADLINE, remindDays: [-1] }, /less than 0/],
  ['a document without a copy', 'documents', { type: 'cdl', pages: [] }, /Add a photo or a file/],
  [
    'a document with two copies',
    'documents',
    { type: 'cdl', pages: [PAGE], file: FILE },
    /not both/,
  ],
  [
    'a file over the limit',
    'documents',
    { type: 'cdl', pages: [], file: { ...FILE, byteCount: MAX_FILE_BYTES + 1 } },
    /File size/,
  ],
]) {
  test(`${description} is rejected`, async () => {
    const user = await createUser(backend);
    await assert.rejects(user.pushRecords(collectionName, [record]), expectedMessage);
  });
}
