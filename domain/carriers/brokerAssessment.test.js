import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOND, createAuthority, createSnapshot, NOW } from '../../tests/support/carrierFixtures.js';
import { assessBroker } from './brokerAssessment.js';
import { brokerOfferSchema, compareBrokerOffer } from './brokerOffer.js';

function assessFields({ authority, sharedContacts = [], payScore = {}, offer, ...fields } = {}) {
  const authorities = [createAuthority({ type: 'broker', coverages: [BOND], ...authority })];
  const snapshot = createSnapshot({ authorities, ...fields });
  return assessBroker({ mc: '123456', snapshot, sharedContacts, payScore }, { now: NOW, offer });
}

const buildBondFields = (fields) => ({ authority: { coverages: [{ ...BOND, ...fields }] } });
const CONTACT_CHANGE = {
  label: 'Registered phone',
  from: '1',
  to: '2',
  previousDate: '2027-01-05',
  date: '2027-03-01',
};

for (const [expectedCode, expectedVerdict, fields] of [
  ['inactiveAuthority', 'unsound', { authority: { status: 'inactive' } }],
  ['carrierOnly', 'unsound', { authority: { type: 'carrier' } }],
  ['noBond', 'unsound', buildBondFields({ isOnFile: false })],
  ['noBond', 'unsound', buildBondFields({ amount: '10000.00' })],
  ['inactiveRegistration', 'unsound', { registration: { status: 'inactive' } }],
  ['outOfService', 'unsound', { outOfServiceOrders: [{ date: '2027-03-01' }] }],
  ['offerMismatch', 'unsound', { offer: { dotNumber: '7654321' } }],
  ['bondCancellation', 'caution', buildBondFields({ cancellationDate: '2027-04-01' })],
  ['suspension', 'caution', { authority: { suspensionDate: '2027-04-01' } }],
  ['newAuthority', 'caution', { authority: { grantDate: '2026-09-12' } }],
  ['reinstatement', 'caution', { authority: { reinstatementDate: '2027-02-01' } }],
  ['priorRevocation', 'caution', { registration: { priorRevokedDotNumber: '7654321' } }],
  [
    'sharedContact',
    'caution',
    { sharedContacts: [{ field: 'phone', firms: [{ name: 'B', dotNumber: '2' }] }] },
  ],
  ['contactChange', 'caution', { contactChanges: [CONTACT_CHANGE] }],
  ['otherDocket', 'caution', { authority: { docket: 'FF1234', type: 'forwarder' } }],
  ['unconfirmed', 'caution', { authority: { source: 'legacy', asOf: '2026-05-14' } }],
  ['lowPayScore', 'caution', { payScore: { score: 49, raterCount: 3 } }],
  ['unlisted', 'unknown', { authorities: [] }],
]) {
  test(`${JSON.stringify(fields)} gives the dated signal ${expectedCode}`, () => {
    const { verdict, signals } = assessFields(fields);
    assert.deepEqual(
      [verdict, ...signals.map(({ code }) => code)],
      [expectedVerdict, expectedCode],
    );
    assert.match(signals[0].fact, /[A-Z][a-z]{2} \d+, 202\d/);
    assert.ok(signals[0].title && signals[0].advice);
  });
}

test('an established, bonded broker is sound, and shows the age of its authority', () => {
  const { verdict, facts } = assessFields();
  assert.deepEqual([verdict, facts[0].value], ['sound', 'Active, 7 years old']);
});

test('an authority of exactly 180 days is not new', () => {
  assert.deepEqual(assessFields({ authority: { grantDate: '2026-09-11' } }).signals, []);
});

test('an MC number that FMCSA does not list is unknown', () => {
  assert.equal(assessBroker({ mc: '1', payScore: {} }, { now: NOW }).verdict, 'unknown');
});

for (const [offer, registration, expectedResult] of [
  [{ phone: '+1 (214) 555-0100 ext. 12' }, {}, 'match'],
  [{ phone: '214.555.0199' }, {}, 'mismatch'],
  [{ phone: '2145550100' }, { phone: undefined }, 'unregistered'],
  [{ email: 'Jo <Jo@ACME.example>' }, {}, 'match'],
  [{ email: 'jo@mail.acme.example' }, {}, 'match'],
  [{ email: 'loads@notacme.example' }, {}, 'mismatch'],
  [{ email: 'loads@acme.example.test' }, {}, 'mismatch'],
  [{ email: 'acme.loads@gmail.com' }, { email: 'acme@gmail.com' }, 'mismatch'],
]) {
  test(`the offer's "${Object.values(offer)}" compares as ${expectedResult}`, () => {
    const [{ result }] = compareBrokerOffer(
      brokerOfferSchema.validateSync(offer),
      createSnapshot({ registration }),
    );
    assert.equal(result, expectedResult);
  });
}

test('a phone number without its area code is an input error, not a mismatch', () => {
  assert.throws(() => brokerOfferSchema.validateSync({ phone: '555-0100' }), /area code/);
});
