import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAuthority, createSnapshot, LIABILITY } from '../../tests/support/carrierFixtures.js';
import { listCarrierChanges, listCarrierDeadlines, summarizeCarrier } from './carrierStatus.js';
import { mergeCarrierSnapshots } from './snapshots.js';

const buildAuthorityFields = (fields) => ({ authorities: [createAuthority(fields)] });
const buildLiabilityFields = (fields) =>
  buildAuthorityFields({ coverages: [{ ...LIABILITY, ...fields }] });
const LEGACY_FIELDS = { source: 'legacy', asOf: '2026-05-14' };
const ORDER = { date: '2027-03-01', asOf: '2027-03-09' };

const PROBLEMS = [
  [buildAuthorityFields({ status: 'inactive' }), 'Carrier authority is inactive', 'Inactive'],
  [
    buildAuthorityFields({ suspensionDate: '2027-04-01' }),
    'Suspension due Apr 1, 2027',
    'Suspension due Apr 1, 2027',
  ],
  [buildLiabilityFields({ isOnFile: false }), 'No liability insurance on file', 'None on file'],
  [
    buildLiabilityFields({ amount: '300000.00' }),
    'Liability insurance is too low',
    '$300,000, below the minimum',
  ],
  [
    buildLiabilityFields({ cancellationDate: '2027-04-01' }),
    'Liability insurance cancels Apr 1, 2027',
    'Cancels Apr 1, 2027',
  ],
  [{ outOfServiceOrders: [ORDER] }, 'Out of service', 'Issued Mar 1, 2027'],
  [{ registration: { status: 'inactive' } }, 'USDOT number is inactive', 'Inactive'],
  [{ registration: { safetyRating: 'conditional' } }, 'Conditional safety rating', 'Conditional'],
];

for (const [fields, expectedTitle, expectedValue] of PROBLEMS) {
  test(`the summary says "${expectedTitle}"`, () => {
    assert.equal(summarizeCarrier(createSnapshot(fields)).title, expectedTitle);
  });

  test(`"${expectedTitle}" is one change`, () => {
    const changes = listCarrierChanges(createSnapshot(), createSnapshot(fields));
    assert.deepEqual(
      changes.map(({ to }) => to),
      [expectedValue],
    );
  });
}

test('an unused broker authority is no problem for a working carrier', () => {
  const authorities = [createAuthority(), createAuthority({ type: 'broker', status: 'inactive' })];
  assert.equal(summarizeCarrier(createSnapshot({ authorities })).tone, 'success');
});

test('an active broker authority does not hide a revoked carrier authority', () => {
  const authorities = [
    createAuthority({ status: 'inactive' }),
    createAuthority({ type: 'broker' }),
  ];
  assert.equal(summarizeCarrier(createSnapshot({ authorities })).tone, 'danger');
});

test('a firm with no listed authority is not called unauthorized', () => {
  assert.equal(summarizeCarrier(createSnapshot({ authorities: [] })).tone, 'primary');
});

test('an authority from the frozen datasets carries their date', () => {
  const { title } = summarizeCarrier(createSnapshot(buildAuthorityFields(LEGACY_FIELDS)));
  assert.equal(title, 'Active as of May 14, 2026');
});

test('a new insurer for the same amount is no change', () => {
  assert.deepEqual(
    listCarrierChanges(
      createSnapshot(),
      createSnapshot(buildLiabilityFields({ insurer: 'Other' })),
    ),
    [],
  );
});

for (const [description, fields] of [
  ['a missing authority', { authorities: [] }],
  ['an older source', buildAuthorityFields({ ...LEGACY_FIELDS, status: 'inactive' })],
  ['a missing census row', { registration: { source: 'motus', status: undefined } }],
]) {
  test(`${description} leaves the stored snapshot as it is`, () => {
    assert.deepEqual(
      mergeCarrierSnapshots(createSnapshot(), createSnapshot(fields)),
      createSnapshot(),
    );
  });
}

test('a pending cancellation is a deadline', () => {
  assert.deepEqual(
    listCarrierDeadlines(createSnapshot(buildLiabilityFields({ cancellationDate: '2027-04-01' }))),
    [
      {
        key: 'MC123456/liability',
        type: 'insurance',
        title: 'Liability insurance cancels',
        dueDate: '2027-04-01',
      },
    ],
  );
});

for (const [description, storedFields] of [
  [
    'pending cancellation',
    buildLiabilityFields({ insurer: 'Insurer', cancellationDate: '2027-04-01' }),
  ],
  ['out-of-service order', { outOfServiceOrders: [ORDER] }],
  ['safety rating', { registration: { safetyRating: 'conditional' } }],
]) {
  test(`a missing row does not clear a stored ${description}`, () => {
    const stored = createSnapshot(storedFields);
    assert.deepEqual(
      listCarrierChanges(stored, mergeCarrierSnapshots(stored, createSnapshot())),
      [],
    );
  });
}

for (const [description, fields] of [
  ['FMCSA marks it lifted', { liftedOrderDates: [ORDER.date] }],
  ['it has been missing for four days', { asOf: '2027-03-13' }],
]) {
  test(`an out-of-service order ends when ${description}`, () => {
    const stored = createSnapshot({ outOfServiceOrders: [ORDER] });
    assert.deepEqual(mergeCarrierSnapshots(stored, createSnapshot(fields)).outOfServiceOrders, []);
  });
}
