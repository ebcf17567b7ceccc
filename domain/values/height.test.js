import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatClearance, formatHeightInput, formatVehicleHeight, parseHeight } from './height.js';

const HEIGHTS = [
  ['4.2', 4.2],
  ['4,2 m', 4.2],
  [`13'6"`, 4.1148],
  ['13’6”', 4.1148],
  ['13 FT 6', 4.1148],
  ['13ft 6in', 4.1148],
  ['13-6', 4.1148],
  ['14', 4.2672],
];

for (const [input, expected] of HEIGHTS) {
  test(`parses ${input} as ${expected} m`, () => {
    assert.deepEqual(parseHeight(input), { value: expected });
  });
}

test('refuses 13.6, which could mean 13 ft 6 or 13.6 ft', () => {
  assert.match(parseHeight('13.6').error, /with its unit/);
});

test('refuses 12 or more inches', () => {
  assert.match(parseHeight('13 ft 14').error, /Inches/);
});

test('rounds a vehicle up', () => {
  assert.equal(formatVehicleHeight(4.201, 'UK_EU'), `4.21 m (13'10")`);
});

test('rounds a bridge down', () => {
  assert.equal(formatClearance(4.209, 'UK_EU'), `4.2 m (13'9")`);
});

test('an edit form shows any height as text that parses to the same height', () => {
  const property = fc.property(fc.integer({ min: 15_000, max: 76_200 }), (tenthsOfMillimetre) => {
    const heightM = tenthsOfMillimetre / 10_000;
    assert.equal(parseHeight(formatHeightInput(heightM)).value, heightM);
  });
  fc.assert(property, { seed: 1, examples: [[41_148]] });
});
