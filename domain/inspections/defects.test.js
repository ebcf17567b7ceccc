import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInspection } from '../../dev/seed/inspectionRecords.js';
import {
  buildDefectAnswer,
  buildRepair,
  NOW,
  TRACTOR,
  TRAILER,
} from '../../tests/support/inspectionFixtures.js';
import {
  createDefects,
  createRepairFormSchema,
  describeReportResult,
  getVehicleCondition,
  joinDefectRecords,
  listReportDefects,
} from '../index.js';

const DEFECT = { id: 'defect', vehicleId: TRACTOR.id, region: 'US', isSafeToDrive: false, at: NOW };
const REPAIR = buildRepair({ defectId: DEFECT.id });

const getCondition = (records, vehicleId = TRACTOR.id) =>
  getVehicleCondition(
    joinDefectRecords({ defects: [DEFECT], repairs: [], repairReviews: [], ...records }),
    vehicleId,
  );

const inspection = buildInspection({
  vehicles: [TRACTOR, TRAILER],
  at: NOW,
  answers: { uk_reflectors: buildDefectAnswer({ vehicleIds: [TRAILER.id, TRACTOR.id] }) },
});

test('an item that fails on both vehicles gives each its own defect', () => {
  assert.deepEqual(
    createDefects(inspection).map(({ vehicleReg }) => vehicleReg),
    ['AB12 CDE', 'T900'],
  );
});

test('a report whose defect records have not synced shows them as open', () => {
  assert.equal(describeReportResult(listReportDefects(inspection, [])).label, '2 open defects');
});

for (const [region, expected] of [
  ['UK_EU', '1 defect rectified'],
  ['US', '1 defect corrected'],
]) {
  test(`a repaired defect in ${region} reads "${expected}"`, () => {
    assert.equal(describeReportResult([{ ...DEFECT, region, repair: REPAIR }]).label, expected);
  });
}

test('an unsafe defect takes only its own vehicle off the road', () => {
  assert.equal(getCondition().isOffRoad, true);
  assert.equal(getCondition({}, TRAILER.id).isOffRoad, false);
});

test('a safe defect is open and leaves the vehicle on the road', () => {
  const { openDefects, isOffRoad } = getCondition({
    defects: [{ ...DEFECT, isSafeToDrive: true }],
  });
  assert.deepEqual([openDefects.length, isOffRoad], [1, false]);
});

test('a vehicle is off the road until every unsafe defect is repaired', () => {
  assert.equal(getCondition({ repairs: [REPAIR] }).isOffRoad, false);
  assert.equal(
    getCondition({ defects: [DEFECT, { ...DEFECT, id: 'other' }], repairs: [REPAIR] }).isOffRoad,
    true,
  );
});

test('a US repair needs a review until one is signed', () => {
  const repairReviews = [{ defectId: DEFECT.id, at: NOW }];
  assert.equal(getCondition({ repairs: [REPAIR] }).unreviewedDefects.length, 1);
  assert.equal(getCondition({ repairs: [REPAIR], repairReviews }).unreviewedDefects.length, 0);
});

test('a UK repair needs no review', () => {
  const defects = [{ ...DEFECT, region: 'UK_EU' }];
  assert.deepEqual(getCondition({ defects, repairs: [REPAIR] }).unreviewedDefects, []);
});

test('of two repairs of one defect, the first signed counts in either order', () => {
  const laterRepair = { ...REPAIR, at: '2027-01-13T09:00:00.000Z' };
  for (const repairs of [
    [REPAIR, laterRepair],
    [laterRepair, REPAIR],
  ]) {
    assert.equal(
      joinDefectRecords({ defects: [DEFECT], repairs, repairReviews: [] })[0].repair,
      REPAIR,
    );
  }
});

test('a repair time lies between the minute of the defect and now', () => {
  const schema = createRepairFormSchema({ at: '2027-01-12T08:00:30.000Z' }, () => NOW);
  const validateTime = (time) =>
    schema.validateSync({ ...REPAIR, repairedAt: `2027-01-12T${time}:00.000Z` });
  assert.throws(() => validateTime('07:59'), /before the defect/);
  assert.doesNotThrow(() => validateTime('08:00'));
  assert.throws(() => validateTime('09:01'), /in the future/);
});
