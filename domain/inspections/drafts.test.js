import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildDraft, buildInspection } from '../../dev/seed/inspectionRecords.js';
import {
  buildDefectAnswer,
  NOW,
  RIGID,
  TRACTOR,
  TRAILER,
} from '../../tests/support/inspectionFixtures.js';
import {
  addDraftDefectNote,
  changeDraftVehicles,
  createInspection,
  findChangeError,
  findDraftItem,
  isDraftExpired,
  listChecklistItems,
  listDraftErrors,
} from '../index.js';

const COMBINATION = [TRACTOR, TRAILER];

const createDraft = (fields) =>
  buildDraft({ vehicles: COMBINATION, startedAt: NOW, reportedTo: 'Workshop', ...fields });
const createTyreDefect = (fields) => ({
  answers: { uk_tyres_wheel_fixing: buildDefectAnswer(fields) },
});

for (const [region, vehicles, expectedCount] of [
  ['UK_EU', COMBINATION, 27],
  ['UK_EU', [RIGID], 27],
  ['UK_EU', [TRACTOR], 26],
  ['UK_EU', [TRAILER], 12],
  ['US', COMBINATION, 12],
  ['US', [TRACTOR], 11],
  ['US', [TRAILER], 7],
]) {
  test(`the ${region} checklist of ${vehicles.map(({ type }) => type)} has ${expectedCount} items`, () => {
    assert.equal(listChecklistItems(region, vehicles).length, expectedCount);
  });
}

for (const [fields, expectedMessage] of [
  [createTyreDefect({ vehicleIds: [] }), 'Tyres and wheel fixing: say which vehicle'],
  [createTyreDefect({ note: ' \n' }), 'Tyres and wheel fixing: describe the defect'],
  [createTyreDefect({ photos: [], isSafeToDrive: true }), 'Tyres and wheel fixing: add a photo'],
  [
    createTyreDefect({ isSafeToDrive: undefined }),
    'Tyres and wheel fixing: say if it is safe to drive',
  ],
  [{ ...createTyreDefect(), reportedTo: '' }, 'Say who you told of the defects'],
  [{ odometerText: '' }, 'Enter the odometer'],
  [{ odometerText: '12o' }, '"12o" is not a number.'],
  [{ odometerText: '120.450' }, '"120.450" could mean 120450 or 120.45. Type the one you mean.'],
  [{ driverName: ' ' }, 'Enter your name'],
  [{ operator: undefined }, 'Enter the operator'],
]) {
  test(`an incomplete draft has the error: ${expectedMessage}`, () => {
    const messages = listDraftErrors(createDraft(fields), COMBINATION).map(
      ({ message }) => message,
    );
    assert.deepEqual(messages, [expectedMessage]);
  });
}

test('a defect changed to OK leaves no note or photo in the report', () => {
  const answers = { uk_horn: buildDefectAnswer({ result: 'ok' }) };
  const { items } = buildInspection({ vehicles: COMBINATION, at: NOW, answers });
  assert.deepEqual(items[4], { code: 'uk_horn', label: 'Horn', result: 'ok' });
});

test('an other defect that was changed to OK is not in the report', () => {
  const { items } = createDraft({ region: 'US' });
  const inspection = buildInspection({
    region: 'US',
    vehicles: COMBINATION,
    at: NOW,
    items: [...items, { code: 'us_other_defect', result: 'ok' }],
  });
  assert.equal(inspection.items.length, 12);
});

test('a report does not start after its end when the clock was set back', () => {
  const inspection = buildInspection({
    vehicles: COMBINATION,
    startedAt: '2027-01-12T10:00:00.000Z',
    at: NOW,
  });
  assert.equal(inspection.startedAt, NOW);
});

test('changing the trailer keeps only the 15 answers that concern the truck alone', () => {
  const draft = changeDraftVehicles(createDraft(), COMBINATION, [
    TRACTOR,
    { ...TRAILER, id: randomUUID() },
  ]);
  assert.equal(draft.items.length, 15);
  assert.equal(findDraftItem(draft, 'uk_tyres_wheel_fixing'), undefined);
});

test('changing the truck clears the odometer', () => {
  assert.equal(changeDraftVehicles(createDraft(), COMBINATION, [RIGID]).odometerText, null);
});

test('a fault code is appended to the typed note', () => {
  const code = 'uk_tyres_wheel_fixing';
  const draft = addDraftDefectNote(createDraft(createTyreDefect()), code, {
    note: 'Low pressure',
    vehicleId: TRACTOR.id,
  });
  assert.equal(findDraftItem(draft, code).note, 'Cut in the sidewall\nLow pressure');
});

test('a draft expires after 12 hours', () => {
  assert.equal(isDraftExpired(createDraft(), '2027-01-12T21:00:00.000Z'), false);
  assert.equal(isDraftExpired(createDraft(), '2027-01-12T21:00:01.000Z'), true);
});

test('a draft has no errors exactly when its report is a valid record', () => {
  const { photos } = buildDefectAnswer();
  const answers = fc.record({
    result: fc.constantFrom('ok', 'defect', 'not_applicable'),
    vehicleIds: fc.subarray([TRACTOR.id, TRAILER.id]),
    note: fc.constantFrom(' ', 'Worn', 'Loose'),
    photos: fc.constantFrom([], photos),
    isSafeToDrive: fc.constantFrom(undefined, true, false),
  });
  const options = fc.record({
    region: fc.constantFrom('UK_EU', 'US'),
    vehicles: fc.constantFrom(COMBINATION, [TRACTOR], [TRAILER], [RIGID], []),
    answers: fc.dictionary(
      fc.constantFrom('uk_horn', 'uk_coupling_security', 'us_tires', 'us_cargo_securement'),
      answers,
    ),
    odometerText: fc.constantFrom('0', '120,450', '120 450,5', '-1'),
  });
  fc.assert(
    fc.property(options, ({ vehicles, ...fields }) => {
      const draft = createDraft({ vehicles, ...fields });
      const { id, ...record } = createInspection({
        id: randomUUID(),
        draft,
        vehicles,
        signatureFileId: randomUUID(),
        now: NOW,
      });
      const isValid = !findChangeError({ collection: 'inspections', id, updatedAt: NOW, record });
      assert.equal(listDraftErrors(draft, vehicles).length === 0, isValid);
    }),
    { seed: 2, numRuns: 300 },
  );
});
