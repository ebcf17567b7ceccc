import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { NOW, RIGID, TRACTOR, TRAILER } from '../../tests/support/inspectionFixtures.js';
import {
  buildDefect,
  buildHours,
  buildLegalInput,
  buildReport,
  listProblems,
} from '../../tests/support/legalStatus.js';
import { addMinutes } from '../values/index.js';
import { checkLegalStatus } from './legalStatus.js';

for (const region of ['UK_EU', 'US']) {
  test(`a ${region} driver with every record in order is legal`, () => {
    assert.equal(checkLegalStatus(buildLegalInput({ region })).status, 'legal');
  });
}

test('a failing check decides the status, and comes before an unconfirmed one', () => {
  const input = buildLegalInput({ inspections: [], hours: buildHours('drive 4:30') });
  const { status, checks } = checkLegalStatus(input);
  assert.deepEqual([status, checks[0].id], ['failing', 'hours']);
});

test('removing any of the records leaves the status unconfirmed', () => {
  const input = buildLegalInput();
  const removedRecords = fc.subarray([...input.inspections, ...input.documents], { minLength: 1 });
  const property = fc.property(removedRecords, (removed) => {
    const omitRemoved = (records) => records.filter((record) => !removed.includes(record));
    const { status } = checkLegalStatus({
      ...input,
      inspections: omitRemoved(input.inspections),
      documents: omitRemoved(input.documents),
    });
    assert.equal(status, 'unconfirmed');
  });
  fc.assert(property, { seed: 4 });
});

describe('vehicles', () => {
  test('no current truck is unconfirmed', () => {
    const [{ status, fix }, ...others] = listProblems({ truck: undefined });
    assert.deepEqual([status, fix, others], ['unconfirmed', { kind: 'chooseTruck' }, []]);
  });

  test('a truck needs no trailer', () => {
    assert.deepEqual(listProblems({ trailer: undefined }), []);
  });

  const insufficientReports = {
    'a pre-trip of yesterday': { at: '2027-01-11T23:59:00.000Z' },
    'a post-trip': { kind: 'post' },
    'a pre-trip of another vehicle': { vehicles: [RIGID] },
  };
  for (const [name, fields] of Object.entries(insufficientReports)) {
    test(`${name} leaves both vehicles to inspect`, () => {
      const [{ status, fix }] = listProblems({ inspections: [buildReport(fields)] });
      assert.deepEqual([status, fix.vehicleIds], ['unconfirmed', [TRACTOR.id, TRAILER.id]]);
    });
  }

  test('the pre-trip of a night shift still counts after midnight', () => {
    const inspections = [buildReport({ at: addMinutes(NOW, -10 * 60) })];
    assert.deepEqual(listProblems({ inspections, hours: buildHours('available 10') }), []);
  });

  test('a shift that was never ended does not carry its pre-trip into the next day', () => {
    const inspections = [buildReport({ at: addMinutes(NOW, -20 * 60) })];
    const problems = listProblems({ inspections, hours: buildHours('available 20') });
    assert.ok(problems.some(({ fix }) => fix.kind === 'inspect'));
  });

  test('a trailer coupled after the pre-trip is inspected alone', () => {
    const [{ fix }] = listProblems({ inspections: [buildReport({ vehicles: [TRACTOR] })] });
    assert.deepEqual(fix, { kind: 'inspect', vehicleIds: [TRAILER.id] });
  });

  test('today is the day in the home-base time zone', () => {
    const inspections = [buildReport({ at: '2027-01-12T05:00:00.000Z' })];
    assert.equal(listProblems({ region: 'US', inspections })[0].fix.kind, 'inspect');
  });
});

describe('defects', () => {
  test('an unsafe defect on the trailer fails, and leads to the defect', () => {
    const defect = buildDefect({ vehicleId: TRAILER.id });
    const [{ status, title, fix }] = listProblems({ defects: [defect] });
    assert.deepEqual(
      [status, title, fix.defectId],
      ['failing', 'T900 is not safe to drive', defect.id],
    );
  });

  const harmlessDefects = {
    'that is safe to drive': { isSafeToDrive: true },
    'on another vehicle': { vehicleId: RIGID.id },
    'that is repaired': { repair: {} },
    'that is repaired and reviewed in the US': { region: 'US', repair: {}, review: {} },
  };
  for (const [name, fields] of Object.entries(harmlessDefects)) {
    test(`a defect ${name} is no problem`, () => {
      assert.deepEqual(listProblems({ defects: [buildDefect(fields)] }), []);
    });
  }

  test('a US repair fails until a driver reviews it', () => {
    const defects = [buildDefect({ region: 'US', repair: {} })];
    assert.equal(listProblems({ region: 'US', defects })[0].status, 'failing');
  });
});

describe('hours', () => {
  const getProblem = (...parameters) => {
    const [{ status, fix }] = listProblems({ hours: buildHours(...parameters) });
    return [status, fix.kind];
  };

  test('one minute of driving left is legal', () => {
    assert.deepEqual(listProblems({ hours: buildHours('drive 4:29') }), []);
  });

  test('a reached limit fails', () => {
    assert.deepEqual(getProblem('drive 4:30'), ['failing', 'openHours']);
  });

  test('a reached limit fails even when earlier time is unlogged', () => {
    assert.deepEqual(getProblem('other 0:10, gap 1, drive 4:30'), ['failing', 'openHours']);
  });

  test('a completed break makes driving legal again', () => {
    assert.deepEqual(listProblems({ hours: buildHours('drive 4:30, rest 0:45') }), []);
  });

  test('unlogged time is unconfirmed, and is not taken for a break', () => {
    assert.deepEqual(getProblem('drive 4:30, gap 1, other 0:10'), ['unconfirmed', 'openHours']);
  });

  test('a new log without earlier hours leads to the setup', () => {
    assert.deepEqual(getProblem('other 1', { hasOpeningBalance: false }), [
      'unconfirmed',
      'setUpHours',
    ]);
  });

  test('a log without a current status is unconfirmed', () => {
    const hours = { ...buildHours('other 1'), currentEntry: undefined };
    assert.equal(listProblems({ hours })[0].status, 'unconfirmed');
  });
});
