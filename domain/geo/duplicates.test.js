import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlace } from '../../tests/support/places.js';
import { findDuplicatePlaces } from './duplicates.js';

/** The first letter of each id is the row's source. Returns `{ [duplicate id]: kept id }`. */
function mergeRows(category, rowsById) {
  const places = Object.entries(rowsById).map(([id, { name = '', ...fields }]) =>
    createPlace(category, name, { id, source: id[0], ...fields }),
  );
  return Object.fromEntries(
    findDuplicatePlaces(places).map(({ id, duplicateOf }) => [id, duplicateOf]),
  );
}

test('of one site in three sources, the row with truck access is kept', () => {
  const rows = { a: { name: 'Shell' }, b: { northKm: 0.02, attributes: { hgv: true } }, c: {} };
  assert.deepEqual(mergeRows('fuel', rows), { a: 'b', c: 'b' });
});

test('rows of one source are never merged', () => {
  assert.deepEqual(mergeRows('fuel', { a1: {}, a2: { northKm: 0.01 } }), {});
});

test('sites on opposite carriageways stay apart', () => {
  const rows = { a: { name: 'Moto' }, b: { name: 'Moto', eastKm: 0.08 } };
  assert.deepEqual(mergeRows('fuel', rows), {});
});

test('sites named for opposite directions stay apart at any distance', () => {
  const rows = { a: { name: 'Moto Northbound' }, b: { name: 'Moto', address: 'M6 SB' } };
  assert.deepEqual(mergeRows('truck_stop', rows), {});
});

test('each of two neighbouring sites merges with its own counterpart', () => {
  const rows = { a1: {}, a2: { eastKm: 0.04 }, b1: { eastKm: 0.005 }, b2: { eastKm: 0.035 } };
  assert.deepEqual(mergeRows('truck_parking', rows), { b1: 'a1', b2: 'a2' });
});

test('a large site merges by its name', () => {
  const rows = { a: { name: "Love's" }, b: { name: 'LOVES TRAVEL STOP', northKm: 0.2 } };
  assert.deepEqual(mergeRows('truck_stop', rows), { b: 'a' });
});

test('neighbouring businesses stay apart', () => {
  const rows = { a: { name: 'Ames Truck Repair' }, b: { name: 'Brill Truck Repair' } };
  assert.deepEqual(mergeRows('repair', rows), {});
});

test('the lowest height of a bridge is kept', () => {
  const rows = {
    a: { name: 'Mill Road', attributes: { heightM: 4.4 } },
    b: { attributes: { heightM: 4.1 } },
  };
  assert.deepEqual(mergeRows('low_bridge', rows), { a: 'b' });
});

test('the limits on and under a bridge stay apart', () => {
  const rows = {
    a: { attributes: { heightM: 4.4, onDeck: true } },
    b: { attributes: { heightM: 4.1 } },
  };
  assert.deepEqual(mergeRows('low_bridge', rows), {});
});
