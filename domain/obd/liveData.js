// Live data maps the name of each polled value to `{ value, previousValue, missCount }`.
import { mapValues, union } from 'es-toolkit';
import { markOlderLayout } from './faults/codeFormat.js';

// One unanswered poll is common on a busy bus.
const STALE_MISS_COUNT = 2;
const MAX_ODOMETER_KM = 9_999_999;

/** Returns the value `name` of a result of `parseObdResponse`, if it can be trusted. */
function readValue(result, name) {
  const value = result[name];
  // The lost part of a response may have held the only fault.
  if (result.isPartial && value?.length === 0) return undefined;
  // An ECU without an odometer fills the field with zeros or ones.
  if (name === 'odometerKm' && (value === 0 || value > MAX_ODOMETER_KM)) return undefined;
  if (name !== 'codes' || !result.olderLayoutCodes) return value;
  return value.map((code) =>
    result.olderLayoutCodes.includes(code) ? markOlderLayout(code) : code,
  );
}

function updateEntry(entry = { missCount: 0 }, value) {
  if (value === undefined) {
    return { ...entry, missCount: Math.min(entry.missCount + 1, STALE_MISS_COUNT) };
  }
  const previousValue = entry.missCount < STALE_MISS_COUNT ? entry.value : undefined;
  return { value, previousValue, missCount: 0 };
}

/** Returns `liveData` after a poll for the values `names` gave `result`. */
export function applyObdResult(liveData, names, result) {
  const entries = names.map((name) => [name, updateEntry(liveData[name], readValue(result, name))]);
  return { ...liveData, ...Object.fromEntries(entries) };
}

export const markLiveDataStale = (liveData) =>
  mapValues(liveData, (entry) => ({ ...entry, missCount: STALE_MISS_COUNT }));

/**
 * Returns `{ state, value }`, where `state` is pending (not polled yet), missing, stale or current.
 * A code or lamp stays until two readings in a row lack it, because an ECU can miss one poll.
 */
export function getLiveReading(liveData, name) {
  if (!liveData[name]) return { state: 'pending' };
  const { value, previousValue, missCount } = liveData[name];
  if (value === undefined) return { state: 'missing' };
  return {
    state: missCount < STALE_MISS_COUNT ? 'current' : 'stale',
    value: Array.isArray(value) ? union(value, previousValue ?? []).sort() : value,
  };
}
