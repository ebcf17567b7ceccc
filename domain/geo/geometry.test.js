import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { offsetPosition, RUGBY } from '../../tests/support/places.js';
import { formatDistanceAndDirection, getBoundingBox, getDistanceKm } from './geometry.js';

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lng: fc.integer({ min: -180, max: 180 }),
});

test('a bounding box holds every position within its radius', () => {
  const property = fc.property(positionArbitrary, positionArbitrary, (centre, { lat, lng }) => {
    const box = getBoundingBox(centre, getDistanceKm(centre, { lat, lng }) + 0.001);
    return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

for (const [offset, unit, expectedText] of [
  [{ northKm: 3, eastKm: 4 }, 'km', '5.0 km north-east'],
  [{ eastKm: -16.2 }, 'mi', '10 mi west'],
  [{ northKm: 8, eastKm: -0.5 }, 'mi', '5.0 mi north'],
  [{ northKm: -0.05 }, 'km', 'Within 0.1 km'],
]) {
  test(`an offset is shown as "${expectedText}"`, () => {
    assert.equal(
      formatDistanceAndDirection(RUGBY, offsetPosition(RUGBY, offset), unit),
      expectedText,
    );
  });
}
