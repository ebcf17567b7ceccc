import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  listEmailAddresses,
  listUninspectedDates,
  listVehicleMatches,
  mergeFleetDefects,
  mergeFleetVehicles,
} from './index.js';

const DRIVER = { startedAt: '2027-01-10T00:00:00.000Z', timeZone: 'Europe/London' };
const TRUCK = { id: 'a', type: 'tractor', reg: 'AB12 CDE', heightM: 4, odometerUnit: 'km' };
const FLEET_TRUCK = { ...TRUCK, isReadOnly: true };

/** `dayAndTime` is such as "11T06:00", in January 2027. */
const toJanuaryInstant = (dayAndTime) => `2027-01-${dayAndTime}:00.000Z`;

const listDates = ({ signedAt, kind = 'pre', driveStart, rests = [] }) =>
  listUninspectedDates({
    driver: DRIVER,
    entries: [...rests, { status: 'drive', start: toJanuaryInstant(driveStart) }],
    inspections: signedAt ? [{ kind, at: toJanuaryInstant(signedAt) }] : [],
    now: toJanuaryInstant('13T12:00'),
  });

test('a pre-trip covers driving after midnight in the same shift', () => {
  assert.deepEqual(listDates({ signedAt: '11T21:00', driveStart: '12T03:00' }), []);
});

test('yesterday’s pre-trip does not cover driving after a daily rest', () => {
  const rests = [
    { status: 'rest', start: toJanuaryInstant('11T18:00'), end: toJanuaryInstant('12T05:00') },
  ];
  assert.deepEqual(listDates({ signedAt: '11T12:00', driveStart: '12T06:00', rests }), [
    '2027-01-12',
  ]);
});

test('a pre-trip signed after the drive began does not cover it', () => {
  assert.deepEqual(listDates({ signedAt: '12T09:00', driveStart: '12T06:00' }), ['2027-01-12']);
});

test('a post-trip covers no driving', () => {
  assert.deepEqual(listDates({ signedAt: '12T05:00', kind: 'post', driveStart: '12T06:00' }), [
    '2027-01-12',
  ]);
});

test('driving before the membership is not flagged', () => {
  assert.deepEqual(listDates({ driveStart: '09T06:00' }), []);
});

test('addresses are found whatever separates or surrounds them', () => {
  const addresses = fc.uniqueArray(
    fc.stringMatching(/^[a-z]{1,5}['.+][a-z]{1,5}@[a-z]{1,5}\.com$/),
  );
  const separators = fc.constantFrom(',', '; ', '\r\n', '\t', '>, Ann Lee <', "', '", '. ');
  const property = fc.property(addresses, separators, (expected, separator) => {
    assert.deepEqual(listEmailAddresses(expected.join(separator).toUpperCase()), expected);
  });
  fc.assert(property, { seed: 9 });
});

test('a merged vehicle is never lower than the driver’s own height for it', () => {
  assert.equal(mergeFleetVehicles([{ ...TRUCK, heightM: 4.5 }], [FLEET_TRUCK])[0].heightM, 4.5);
});

test('the owner’s unsynced edit wins over the fleet’s copy, but takes its odometer', () => {
  const reading = { odometer: 500, odometerAt: toJanuaryInstant('12T06:00') };
  const edited = { ...TRUCK, reg: 'NEW 1' };
  assert.deepEqual(mergeFleetVehicles([edited], [{ ...TRUCK, ...reading }]), [
    { ...edited, ...reading },
  ]);
});

test('an own defect does not hide another driver’s defect with the same id', () => {
  const defects = mergeFleetDefects(
    [{ id: 'x', isSafeToDrive: true }],
    [{ id: 'x', isSafeToDrive: false }],
  );
  assert.deepEqual(
    defects.map(({ isSafeToDrive }) => isSafeToDrive),
    [true, false],
  );
});

test('a trailer does not match a truck with the same number', () => {
  assert.deepEqual(listVehicleMatches([{ ...TRUCK, id: 'b', type: 'trailer' }, FLEET_TRUCK]), []);
});
