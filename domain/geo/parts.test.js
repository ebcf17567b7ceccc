import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlace, encodeTestPlaceFile, listNames, RUGBY } from '../../tests/support/places.js';
import { findSuppliers } from './parts.js';
import { interpretPartsTerm } from './partsTerms.js';
import { PARTS_VOCABULARY } from './partsVocabulary.js';
import { openPlaceFile } from './placeFile.js';

const attributes = { hgv: true };
const places = [
  createPlace('tyres', 'Kwik Fit', { northKm: 1 }),
  createPlace('tyres', 'Ames Commercial Tyres', { northKm: 5 }),
  createPlace('tyres', 'Brill', { northKm: 30, attributes }),
  createPlace('tyres', 'Distant', { northKm: 200, attributes }),
  createPlace('parts', 'FleetPride', { northKm: 40, attributes }),
  createPlace('repair', 'FleetPride', { northKm: 40, attributes }),
  createPlace('parts', 'Car Spares', { northKm: 2 }),
];
const placeFile = openPlaceFile(encodeTestPlaceFile({ places }));
const searchSuppliers = (text) => findSuppliers(placeFile, { text, position: RUGBY });

for (const [text, expectedTerm] of [
  ['TYRES', 'tyre'],
  ['tier', 'tire'],
  ['blow-out', 'blowout'],
  ['airline', 'air line'],
  ['brake chambr', 'brake chamber'],
  ['break chamber', 'brake chamber'],
  ['I need a new altenator', 'alternator'],
  ['flat battery', 'flat battery'],
  ['wont start', "won't start"],
  ['fire', undefined],
  ['volvo', undefined],
]) {
  test(`"${text}" is read as ${expectedTerm}`, () => {
    assert.equal(interpretPartsTerm(text)?.term, expectedTerm);
  });
}

test('every term of the vocabulary is read as itself', () => {
  const terms = PARTS_VOCABULARY.flatMap((group) => group.terms);
  assert.deepEqual(
    terms.map((term) => interpretPartsTerm(term).term),
    terms,
  );
});

test('truck specialists come first, unless they are far away', () => {
  assert.deepEqual(listNames(searchSuppliers('blowout').suppliers), [
    'Brill',
    'FleetPride',
    'Ames Commercial Tyres',
    'Kwik Fit',
    'Distant',
  ]);
});

test('a part finds no tyre shops, and a site in two categories once', () => {
  assert.deepEqual(listNames(searchSuppliers('air line').suppliers), ['FleetPride', 'Car Spares']);
});

test("a supplier's name finds that supplier", () => {
  assert.deepEqual(listNames(searchSuppliers('fleet pride').suppliers), ['FleetPride']);
});

test('an unknown term lists every supplier', () => {
  const { match, suppliers } = searchSuppliers('(flux capacitor');
  assert.deepEqual([match, suppliers.length], ['none', 6]);
});
