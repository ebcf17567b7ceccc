import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RIGID } from '../../tests/support/inspectionFixtures.js';
import {
  buildDefect,
  buildDocument,
  buildLegalInput,
  buildReport,
} from '../../tests/support/legalStatus.js';
import { selectRoadsideRecords } from './roadsideRecords.js';

const selectRecords = (options) =>
  selectRoadsideRecords(buildLegalInput({ rules: {}, choices: {}, ...options }));

describe('the period', () => {
  const cases = [
    ['28 days within the UK', {}, '2026-12-15'],
    ['56 days on international work', { rules: { isInternational: true } }, '2026-11-17'],
    [
      '56 days for a driver based in the EU',
      { settings: { region: 'UK_EU', timeZone: 'Europe/Warsaw' } },
      '2026-11-17',
    ],
    ['56 days by choice', { choices: { pastDayCount: 56 } }, '2026-11-17'],
    [
      '7 days in the US, whatever was chosen before',
      { region: 'US', choices: { pastDayCount: 56 } },
      '2027-01-05',
    ],
  ];
  for (const [name, options, expectedFrom] of cases) {
    test(`is today and ${name}`, () => {
      const { from, to } = selectRecords(options);
      assert.deepEqual([from, to], [expectedFrom, '2027-01-12']);
    });
  }
});

describe('reports', () => {
  const listShown = (inspections) =>
    selectRecords({ inspections }).reports.map(({ inspection }) => inspection);
  const lastNight = buildReport({ at: '2027-01-11T22:00:00.000Z' });

  test('today’s pre-trip replaces yesterday’s', () => {
    const today = buildReport();
    assert.deepEqual(listShown([today, lastNight]), [today]);
  });

  test('a night shift keeps its pre-trip after midnight', () => {
    assert.deepEqual(listShown([lastNight]), [lastNight]);
  });

  test('a pre-trip older than 24 hours is not shown', () => {
    assert.deepEqual(listShown([buildReport({ at: '2027-01-11T08:59:00.000Z' })]), []);
  });

  test('a report of another vehicle is not shown', () => {
    assert.deepEqual(listShown([buildReport({ vehicles: [RIGID] })]), []);
  });
});

test('defects are those of the current vehicles that are open or were repaired in the period', () => {
  const shown = [buildDefect(), buildDefect({ repair: { at: '2026-12-15T00:00:00.000Z' } })];
  const hidden = [
    buildDefect({ vehicleId: RIGID.id }),
    buildDefect({ repair: { at: '2026-12-14T23:59:00.000Z' } }),
  ];
  assert.deepEqual(selectRecords({ defects: [...shown, ...hidden] }).defects, shown);
});

describe('documents', () => {
  const licence = buildDocument({ type: 'driving_licence' });
  const oldLicence = buildDocument({ type: 'driving_licence', expiry: '2020-01-01' });
  const passport = buildDocument({ type: 'passport' });
  const payslip = buildDocument({ type: 'other' });
  const listShown = (options) =>
    selectRecords({ documents: [licence, oldLicence, passport, payslip], ...options }).documents;

  test('the default is the latest copy of each that an officer asks for', () => {
    assert.deepEqual(listShown(), [licence]);
  });

  test('international work adds the passport', () => {
    assert.deepEqual(listShown({ rules: { isInternational: true } }), [licence, passport]);
  });

  test('the driver’s choices override the default', () => {
    const isShownByDocumentId = { [licence.id]: false, [payslip.id]: true };
    assert.deepEqual(listShown({ choices: { isShownByDocumentId } }), [payslip]);
  });
});
