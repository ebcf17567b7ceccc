import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dutyEntrySchema, isPlainDutyEntry } from './schemas.js';

const TIMES = [
  '2027-01-04T06:00:00.000Z',
  '2027-01-04T08:00:00Z',
  '2027-02-30T06:00:00Z',
  '2027-01-04',
  '',
  5,
];

test('the check of a plain entry agrees with the schema', () => {
  const entries = fc.record(
    {
      status: fc.constantFrom('drive', 'rest', 'DRIVE', '', 1),
      start: fc.constantFrom(...TIMES),
      end: fc.constantFrom(...TIMES),
    },
    { requiredKeys: [], noNullPrototype: true },
  );
  const property = fc.property(entries, (entry) => {
    assert.equal(isPlainDutyEntry(entry), dutyEntrySchema.isValidSync(entry, { strict: true }));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an entry with any other field is left to the schema', () => {
  assert.equal(isPlainDutyEntry({ status: 'rest', start: TIMES[0], statusQualifier: 'x' }), false);
});
