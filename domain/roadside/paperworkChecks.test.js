import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { RIGID, TRACTOR, TRAILER } from '../../tests/support/inspectionFixtures.js';
import {
  buildDocument,
  buildDocuments,
  buildHours,
  listProblems,
} from '../../tests/support/legalStatus.js';
import { DEADLINE_PRESETS } from '../deadlines/presets.js';

const YESTERDAY = '2027-01-11';
const TODAY = '2027-01-12';
const EXPIRED = { expiry: YESTERDAY };

const buildDeadline = (fields) => ({
  id: randomUUID(),
  type: 'other',
  dueDate: YESTERDAY,
  ...fields,
});

const assertProblems = (options, expected) =>
  assert.deepEqual(
    listProblems(options).map(({ status, title }) => `${status}: ${title}`),
    expected,
  );

describe('documents', () => {
  test('a document is in date on its expiry date', () => {
    assertProblems({ documents: buildDocuments({ cpc_card: { expiry: TODAY } }) }, []);
  });

  test('an expired document fails', () => {
    assertProblems({ documents: buildDocuments({ cpc_card: EXPIRED }) }, [
      'failing: Driver CPC card',
    ]);
  });

  test('a missing document leads to the form for its type and vehicle', () => {
    const documents = buildDocuments({ mot_certificate: { vehicleId: TRACTOR.id } });
    const [{ status, fix }] = listProblems({ documents });
    assert.equal(status, 'unconfirmed');
    assert.deepEqual(fix, { kind: 'editDocument', type: 'mot_certificate', vehicleId: TRAILER.id });
  });

  test('a document without an expiry date is unconfirmed', () => {
    const [{ status, detail }] = listProblems({
      documents: buildDocuments({ cpc_card: { expiry: undefined } }),
    });
    assert.deepEqual([status, detail], ['unconfirmed', 'Add its expiry date.']);
  });

  test('an expired document and its deadline are one problem', () => {
    const deadlines = [buildDeadline({ presetCode: 'driver_cpc' })];
    assertProblems({ documents: buildDocuments({ cpc_card: EXPIRED }), deadlines }, [
      'failing: Driver CPC card',
    ]);
  });

  test('an old copy and its deadline give way to the renewed document', () => {
    const documents = [buildDocument({ type: 'cpc_card', ...EXPIRED }), ...buildDocuments()];
    assertProblems({ documents, deadlines: [buildDeadline({ presetCode: 'driver_cpc' })] }, []);
  });

  test('GB domestic rules need no driver card', () => {
    const hours = buildHours('other 1', { rules: { ruleSet: 'gb_domestic' } });
    assertProblems({ documents: buildDocuments({ driver_card: null }), hours }, []);
  });

  test('an expired passport matters only on international work', () => {
    const documents = [...buildDocuments(), buildDocument({ type: 'passport', ...EXPIRED })];
    const hours = buildHours('other 1', { rules: { ruleSet: 'eu_561', isInternational: true } });
    assertProblems({ documents }, []);
    assertProblems({ documents, hours }, ['unconfirmed: Passport']);
  });
});

describe('deadlines', () => {
  test('a deadline confirms a document that is not in the vault', () => {
    const deadlines = [buildDeadline({ presetCode: 'driver_cpc', dueDate: TODAY })];
    assertProblems({ documents: buildDocuments({ cpc_card: null }), deadlines }, []);
  });

  test('the MOT of the truck does not cover the trailer', () => {
    const deadlines = [
      buildDeadline({ presetCode: 'mot', dueDate: TODAY }),
      buildDeadline({ presetCode: 'mot', vehicleId: TRAILER.id }),
    ];
    assertProblems({ documents: buildDocuments({ mot_certificate: null }), deadlines }, [
      'failing: MOT, T900',
    ]);
  });

  test('an overdue deadline without a preset fails by its type, and leads to itself', () => {
    const deadline = buildDeadline({ type: 'medical' });
    const [{ status, fix }] = listProblems({ deadlines: [deadline] });
    assert.deepEqual([status, fix.deadlineId], ['failing', deadline.id]);
  });

  test('an overdue deadline that does not forbid driving is no problem', () => {
    assertProblems({ deadlines: [buildDeadline({ presetCode: 'card_download' })] }, []);
  });

  test('an overdue deadline of another vehicle is no problem', () => {
    assertProblems({ deadlines: [buildDeadline({ type: 'MOT', vehicleId: RIGID.id })] }, []);
  });

  test('a typed date does not override one from an official register', () => {
    const deadlines = [
      buildDeadline({ presetCode: 'o_licence', sourceKey: 'register' }),
      buildDeadline({ presetCode: 'o_licence', dueDate: '2030-01-01' }),
    ];
    assertProblems({ deadlines }, ['failing: O-licence continuation']);
  });

  test('a suspension of authority that has begun fails', () => {
    const deadlines = [buildDeadline({ type: 'DOT', title: 'Suspension', sourceKey: 'register' })];
    assertProblems({ region: 'US', deadlines }, ['failing: Suspension']);
  });
});

describe('an employed driver', () => {
  const isEmployed = true;

  test('is legal without the documents of the operator and the vehicles', () => {
    assertProblems(
      { isEmployed, documents: buildDocuments({ motor_insurance: null, mot_certificate: null }) },
      [],
    );
  });

  test('is unconfirmed when a document of the operator has expired', () => {
    assertProblems({ isEmployed, documents: buildDocuments({ motor_insurance: EXPIRED }) }, [
      'unconfirmed: Motor insurance certificate',
    ]);
  });

  test('is led to the vehicle for an overdue deadline of the fleet', () => {
    const deadlines = [buildDeadline({ type: 'MOT', vehicleId: TRACTOR.id, isReadOnly: true })];
    const [{ fix }] = listProblems({ isEmployed, deadlines });
    assert.deepEqual(fix, { kind: 'openVehicle', vehicleId: TRACTOR.id });
  });

  test('fails for an expired document of their own', () => {
    assertProblems({ isEmployed, documents: buildDocuments({ driving_licence: EXPIRED }) }, [
      'failing: Driving licence',
    ]);
  });

  test('never fails for deadlines of the operator or the vehicles', () => {
    const presets = Object.values(DEADLINE_PRESETS)
      .flat()
      .filter(({ holder }) => holder !== 'driver');
    const property = fc.property(fc.subarray(presets), (overduePresets) => {
      const deadlines = overduePresets.map(({ code }) => buildDeadline({ presetCode: code }));
      const problems = listProblems({ isEmployed, deadlines, documents: [] });
      assert.ok(problems.every(({ status }) => status === 'unconfirmed'));
    });
    fc.assert(property, { seed: 4, numRuns: 30 });
  });
});
