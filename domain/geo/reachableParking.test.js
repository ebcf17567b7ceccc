import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPlace,
  encodeTestPlaceFile,
  listNames,
  offsetPosition,
  RUGBY,
} from '../../tests/support/places.js';
import { openPlaceFile } from './placeFile.js';
import { findReachableParking } from './reachableParking.js';

const places = [
  createPlace('truck_parking', 'Northbound', { northKm: 9.9 }),
  createPlace('truck_parking', 'Southbound', { northKm: 9.9, eastKm: 0.2 }),
  createPlace('truck_stop', 'Diner', { northKm: -39.9 }),
  createPlace('truck_parking', 'Diner', { northKm: -39.9 }),
  createPlace('truck_parking', 'Distant', { northKm: 51 }),
];
const placeFile = openPlaceFile(encodeTestPlaceFile({ places }));

const findParking = (options) =>
  findReachableParking(placeFile, {
    position: RUGBY,
    region: 'UK_EU',
    driveMinutesLeft: 60,
    ...options,
  });

test('each site within the drive time is listed once, with its estimate', () => {
  const estimates = findParking().map(({ name, driveMinutes }) => `${name} ${driveMinutes}`);
  assert.deepEqual(estimates, ['Northbound 12', 'Southbound 12', 'Diner 48']);
});

test('no site is within reach when the time has run out', () => {
  assert.deepEqual(findParking({ driveMinutesLeft: -20 }), []);
});

test('a heading leaves out the sites behind the driver', () => {
  assert.deepEqual(listNames(findParking({ heading: 'north' })), ['Northbound', 'Southbound']);
});

test('the furthest site is found beyond the limit of the list', () => {
  assert.deepEqual(listNames(findParking({ isFurthestFirst: true, limit: 1 })), ['Diner']);
});

test('the latest report belongs to its own side of the road only', () => {
  const report = { kind: 'parking', ...offsetPosition(RUGBY, { northKm: 9.9, eastKm: 0.03 }) };
  const reports = [
    { ...report, value: 'full', at: '2027-01-05T18:00:00.000Z' },
    { ...report, value: 'plenty', at: '2027-01-05T17:00:00.000Z' },
  ];
  const values = findParking({ reports }).map((place) => place.report?.value);
  assert.deepEqual(values, ['full', undefined, undefined]);
});
