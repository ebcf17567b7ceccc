import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { DATASET_IDS } from './datasets.js';
import { buildSnapshot } from './snapshot.js';

const AUTHORITY = { docket_number: 'MC12345', op_auth_type: 'Motor Carrier of Property' };
const CARRIER = {
  ...AUTHORITY,
  op_auth_status: 'Active',
  bipd_file: '1000000.000',
  min_cov_amount: '750000.000',
};
const LEGACY_CARRIER = { docket_number: 'MC012345', common_stat: 'I', bipd_file: '00750' };
const POLICY = {
  docket_number: 'MC-12345',
  ins_form_code: 'BMC-91X',
  ins_type_code: '1',
  max_cov_amount: '1000000.00',
  policy_no: 'A-1',
  effective_date: '20260401',
  trans_date: '20260325',
};
const NOTICE = {
  ...POLICY,
  ins_form_code: 'BMC-35',
  effective_date: '20270401',
  trans_date: '20270301',
};
const REPLACEMENT = {
  ...POLICY,
  policy_no: 'B-2',
  effective_date: '20270401',
  trans_date: '20270305',
};
const SUSPENSION = {
  ...AUTHORITY,
  order1_serve_date: '20270302',
  order1_effective_date: '20270401',
};

function readRows(rows, today = '2027-03-10') {
  const allRows = { ...mapValues(DATASET_IDS, () => []), motusCarriers: [CARRIER], ...rows };
  return buildSnapshot({ dotNumber: '1', rows: allRows, today });
}

const readAuthority = (rows, today) => readRows(rows, today).authorities[0];
const readLiability = (rows, today) => readAuthority(rows, today).coverages[0];

for (const [description, filings, expectedDate] of [
  ['nothing else', [], '2027-04-01'],
  ['a replacement from that day', [REPLACEMENT], undefined],
  ['the same policy filed again', [{ ...POLICY, trans_date: '20270305' }], undefined],
  ['a replacement after a gap', [{ ...REPLACEMENT, effective_date: '20270410' }], '2027-04-01'],
  ['only an excess policy', [{ ...REPLACEMENT, ins_class_code: 'E' }], '2027-04-01'],
]) {
  test(`a cancellation notice with ${description} is ${expectedDate ? '' : 'not '}pending`, () => {
    const { cancellationDate } = readLiability({ motusInsurance: [POLICY, NOTICE, ...filings] });
    assert.equal(cancellationDate, expectedDate);
  });
}

test('the amount on a cancellation notice is no cover once it has taken effect', () => {
  assert.equal(readLiability({ motusInsurance: [POLICY, NOTICE] }, '2027-04-01').isOnFile, false);
});

test('an old cancellation with a missing replacement row is no lapse', () => {
  const motusInsuranceHistory = [{ ...POLICY, cancl_effective_date: '20261001' }];
  assert.equal(readLiability({ motusInsuranceHistory }).isOnFile, true);
});

test('a missing insurance total is unknown, not zero', () => {
  assert.deepEqual(
    readAuthority({ motusCarriers: [{ ...CARRIER, bipd_file: undefined }] }).coverages,
    [],
  );
});

test('a suspension notice is pending until a new filing answers it', () => {
  const readDate = (motusInsurance) =>
    readAuthority({ motusSuspensions: [SUSPENSION], motusInsurance }).suspensionDate;
  assert.deepEqual(
    [readDate([POLICY, NOTICE]), readDate([POLICY, NOTICE, REPLACEMENT])],
    ['2027-04-01', undefined],
  );
});

test('Motus wins over the legacy row of the same docket', () => {
  const { authorities } = readRows({ legacyCarriers: [LEGACY_CARRIER] });
  assert.deepEqual(
    authorities.map(({ source, status }) => [source, status]),
    [['motus', 'active']],
  );
});

test('legacy amounts are thousands of dollars', () => {
  assert.equal(
    readLiability({ motusCarriers: [], legacyCarriers: [LEGACY_CARRIER] }).amount,
    '750000.00',
  );
});

test('duplicate rows give one authority, which is active if any row is', () => {
  const { authorities } = readRows({
    motusCarriers: [{ ...CARRIER, op_auth_status: 'Withdrawn' }, CARRIER, CARRIER],
  });
  assert.deepEqual(
    authorities.map(({ status }) => status),
    ['active'],
  );
});

test('the grant date comes from the legacy history when Motus has none', () => {
  const grant = {
    docket_number: 'MC012345',
    original_action_desc: 'GRANTED',
    orig_served_date: '07/08/1996',
  };
  assert.equal(readAuthority({ legacyHistory: [grant] }).grantDate, '1996-07-08');
});

test('a rescinded out-of-service order is not in force', () => {
  const order = { oos_date: '2025-01-02', status: 'ACTIVE', rescind_date: '2025-02-01' };
  assert.deepEqual(readRows({ outOfServiceOrders: [order] }).outOfServiceOrders, []);
});

test("a firm's own number as its prior revoked number names no other firm", () => {
  const { registration } = readRows({
    census: [{ dot_number: '1', prior_revoke_dot_number: '1' }],
  });
  assert.equal(registration.priorRevokedDotNumber, undefined);
});
