import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createDefects } from '@haulworthy/domain';
import { createChange, createUser } from '../../../dev/backend/apiUser.js';
import { buildDraft, buildInspection } from '../../../dev/seed/inspectionRecords.js';
import {
  buildDefectAnswer,
  buildRepair,
  NOW,
  RIGID,
  TRACTOR,
  TRAILER,
} from '../../../tests/support/inspectionFixtures.js';
import { setUpBackend } from '../../../tests/support/serverBackend.js';

const LATER = '2099-01-01T00:00:00.000Z';
const backend = await setUpBackend();
const user = await createUser(backend);

const options = {
  vehicles: [TRACTOR, TRAILER],
  answers: { uk_tyres_wheel_fixing: buildDefectAnswer() },
  reportedTo: 'Workshop',
};
const inspection = buildInspection({ ...options, at: NOW, position: { lat: 52.37, lng: -1.26 } });
const RECORDS = {
  vehicles: { ...TRACTOR, odometer: 1200.5, odometerAt: NOW },
  inspectionDrafts: buildDraft({ ...options, startedAt: NOW, odometerText: '12 0', operator: '' }),
  inspections: inspection,
  defects: createDefects(inspection)[0],
  repairs: buildRepair({ defectId: randomUUID() }),
  repairReviews: {
    defectId: randomUUID(),
    driverName: 'Sam',
    at: NOW,
    signatureFileId: randomUUID(),
  },
};

const pushRecord = async (collection, id = randomUUID()) =>
  (await user.pushRecords(collection, [{ ...RECORDS[collection], id }]))[0];
const pullRecord = async (collection, id) =>
  (await user.pullRecords(collection)).find((record) => record.id === id);
const pushChange = async (change) => (await user.sync([change])).results[0];
const pushDelete = (collection, id) =>
  pushChange({ collection, id, updatedAt: LATER, deleted: true });

for (const collection of Object.keys(RECORDS)) {
  test(`a record of ${collection} round-trips unchanged`, async () => {
    const record = await pushRecord(collection);
    assert.deepEqual(await pullRecord(collection, record.id), record);
  });
}

for (const collection of ['inspections', 'defects', 'repairs', 'repairReviews']) {
  test(`a record of ${collection} cannot be edited`, async () => {
    const record = await pushRecord(collection);
    const result = await pushChange(
      createChange(collection, { ...record, at: LATER, updatedAt: LATER }),
    );
    assert.match(result.message, /cannot be changed/);
    assert.deepEqual(await pullRecord(collection, record.id), record);
  });
}

for (const collection of ['defects', 'repairs', 'repairReviews']) {
  test(`a record of ${collection} cannot be deleted`, async () => {
    const { id } = await pushRecord(collection);
    assert.match((await pushDelete(collection, id)).message, /cannot be deleted/);
  });
}

test('deleting a draft keeps a signed report with the same id', async () => {
  const report = await pushRecord('inspections');
  await pushRecord('inspectionDrafts', report.id);
  await pushDelete('inspectionDrafts', report.id);
  assert.deepEqual(await pullRecord('inspections', report.id), report);
});

const replaceHorn = (fields) => ({
  items: inspection.items.map((item) => (item.code === 'uk_horn' ? { ...item, ...fields } : item)),
});

for (const [description, fields, expectedMessage] of [
  ['a defect without a photo', replaceHorn(buildDefectAnswer({ photos: [] })), /Horn: add a photo/],
  ['a blank defect note', replaceHorn(buildDefectAnswer({ note: ' ' })), /Horn: describe/],
  [
    'a horn defect on the trailer',
    replaceHorn(buildDefectAnswer({ vehicleIds: [TRAILER.id] })),
    /which vehicle/,
  ],
  ['a mandatory item marked N/A', replaceHorn({ result: 'not_applicable' }), /Horn: not checked/],
  ['a missing item', { items: inspection.items.slice(1) }, /Mirrors and glass: not checked/],
  ['a repeated item', { items: [...inspection.items, inspection.items[0]] }, /once/],
  [
    'two trucks',
    { vehicles: [inspection.vehicles[0], { id: RIGID.id, type: 'rigid', reg: 'R1' }] },
    /one truck/,
  ],
  ['no signature', { signatureFileId: undefined }, /Signature is required/],
  ['no odometer unit', { odometerUnit: undefined }, /Odometer unit is required/],
  ['an end before its start', { startedAt: LATER }, /before the start/],
  ['items of the wrong type', { items: 'all fine' }, /Items must be of type array/],
]) {
  test(`a report with ${description} is rejected`, async () => {
    const result = await pushChange(createChange('inspections', { ...inspection, ...fields }));
    assert.match(result.message, expectedMessage);
  });
}
