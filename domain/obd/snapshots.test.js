import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { applyObdResult, getLiveReading, markLiveDataStale } from './liveData.js';
import { findSnapshotTrigger, getSnapshotValues } from './snapshots.js';
import { getObdSuggestions } from './suggestions.js';

const NO_DATA = { error: 'no_data' };

const applyResults = (name, ...results) =>
  results.reduce((liveData, result) => applyObdResult(liveData, [name], result), {});
const getReadingAfter = (name, ...results) => getLiveReading(applyResults(name, ...results), name);

describe('a live reading', () => {
  test('is missing if the vehicle never gave it', () => {
    assert.deepEqual(getReadingAfter('fuelPct', NO_DATA), { state: 'missing' });
  });

  test('stays current after one unanswered poll', () => {
    assert.deepEqual(getReadingAfter('rpm', { rpm: 650 }, NO_DATA), {
      state: 'current',
      value: 650,
    });
  });

  test('is stale after two unanswered polls', () => {
    assert.equal(getReadingAfter('rpm', { rpm: 650 }, NO_DATA, NO_DATA).state, 'stale');
  });

  test('keeps a code whose ECU misses one poll', () => {
    assert.deepEqual(getReadingAfter('codes', { codes: ['P0401'] }, { codes: [] }).value, [
      'P0401',
    ]);
  });

  test('does not take a partial response for "no faults"', () => {
    assert.equal(getReadingAfter('codes', { codes: [], isPartial: true }).state, 'missing');
  });

  test('marks a code with the older SPN layout', () => {
    const codes = ['SPN 100 FMI 1'];
    assert.deepEqual(getReadingAfter('codes', { codes, olderLayoutCodes: codes }).value, [
      'SPN 100 FMI 1 (older format)',
    ]);
  });

  test('treats an odometer of all zeros or all ones as missing', () => {
    const results = [{ odometerKm: 0 }, { odometerKm: 429_496_729.5 }];
    assert.equal(getReadingAfter('odometerKm', ...results).state, 'missing');
  });
});

describe('a snapshot', () => {
  const activeCode = { codes: ['P0401'] };
  const noCodes = { codes: [] };

  test('rounds values and has no field for a missing one', () => {
    assert.deepEqual(getSnapshotValues(applyResults('rpm', { rpm: 869.5 })), { rpm: 870 });
  });

  test('has no stale value', () => {
    assert.deepEqual(getSnapshotValues(markLiveDataStale(applyResults('rpm', { rpm: 650 }))), {});
  });

  test('is due for a new code', () => {
    assert.equal(findSnapshotTrigger(applyResults('codes', activeCode), []), 'new_code');
  });

  test('is not due for a saved code, also if a later snapshot read no codes', () => {
    assert.equal(
      findSnapshotTrigger(applyResults('codes', activeCode), [{}, activeCode]),
      undefined,
    );
  });

  test('is due for a code that comes back', () => {
    assert.equal(
      findSnapshotTrigger(applyResults('codes', activeCode), [noCodes, activeCode]),
      'new_code',
    );
  });

  test('is due for a code that has gone only after two readings', () => {
    assert.equal(findSnapshotTrigger(applyResults('codes', noCodes), [activeCode]), undefined);
    assert.equal(
      findSnapshotTrigger(applyResults('codes', noCodes, noCodes), [activeCode]),
      'code_gone',
    );
  });
});

describe('the next inspection', () => {
  const snapshot = {
    at: '2027-01-05T08:00:00Z',
    codes: ['P0401'],
    odometer: 1200,
    odometerUnit: 'km',
  };
  const options = { now: '2027-01-06T06:00:00Z', region: 'US' };

  test('is offered the latest codes and odometer that were read', () => {
    const { faults, odometer } = getObdSuggestions([{ at: options.now }, snapshot], options);
    assert.equal(faults[0].code, 'P0401');
    assert.deepEqual(odometer, { value: 1200, unit: 'km', at: snapshot.at });
  });

  test('is not offered a code that has gone', () => {
    assert.deepEqual(
      getObdSuggestions([{ at: options.now, codes: [] }, snapshot], options).faults,
      [],
    );
  });

  test('is offered nothing older than a week', () => {
    const { faults, odometer } = getObdSuggestions([snapshot], {
      ...options,
      now: '2027-01-12T08:00:01Z',
    });
    assert.deepEqual([faults, odometer], [[], undefined]);
  });
});
