import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { toInstant } from '../values/time.js';
import { compareEntryRanks, listSegmentEntries, listSegments } from './timeline.js';

const NOW = 40;
const STATUS_FIELDS = [
  { status: 'drive' },
  { status: 'other' },
  { status: 'available' },
  { status: 'rest' },
  { status: 'rest', statusQualifier: 'sleeper' },
];

const overlappingEntries = fc
  .array(fc.tuple(fc.constantFrom(...STATUS_FIELDS), fc.nat(30), fc.integer({ min: 1, max: 15 })))
  .map((rows) =>
    rows.map(([fields, start, length], id) => ({
      ...fields,
      id,
      start: toInstant(start),
      end: toInstant(start + length),
    })),
  );

/** Calls `assertInstant` for each covered millisecond, with its entries in order of rank. */
function assertEachInstant(assertInstant) {
  const property = fc.property(overlappingEntries, (allEntries) => {
    const segments = listSegments(allEntries, NOW);
    for (const timestamp of range(NOW)) {
      const entries = allEntries
        .filter(({ start, end }) => Date.parse(start) <= timestamp && timestamp < Date.parse(end))
        .sort(compareEntryRanks);
      const segment = segments.find(({ start, end }) => start <= timestamp && timestamp < end);
      assert.equal(Boolean(segment), entries.length > 0);
      if (segment) assertInstant({ timestamp, segment, entries });
    }
  });
  fc.assert(property, { seed: 395, numRuns: 300 });
}

test('the status and qualifier of the highest rank stand at each instant', () => {
  assertEachInstant(({ segment: { entry }, entries: [expected] }) => {
    assert.equal(entry.status, expected.status);
    assert.equal(entry.statusQualifier, expected.statusQualifier);
  });
});

test('an instant is a conflict when its entries differ in status', () => {
  assertEachInstant(({ segment, entries }) => {
    assert.equal(Boolean(segment.isConflict), entries[0].status !== entries.at(-1).status);
  });
});

test('the entries of a span include the overridden ones', () => {
  assertEachInstant(({ timestamp, segment, entries }) => {
    const listedEntries = listSegmentEntries([segment], timestamp, timestamp + 1);
    assert.deepEqual(listedEntries.sort(compareEntryRanks), entries);
  });
});
