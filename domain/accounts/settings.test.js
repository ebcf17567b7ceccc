import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefaultSettings } from './settings.js';

for (const [region, phoneTimeZone, expectedDefaults] of [
  ['UK_EU', 'Europe/London', ['Europe/London', 'GBP', 'mi']],
  ['UK_EU', 'Europe/Isle_of_Man', ['Europe/London', 'GBP', 'mi']],
  ['UK_EU', 'Europe/Warsaw', ['Europe/Warsaw', 'EUR', 'km']],
  ['US', 'America/Denver', ['America/Denver', 'USD', 'mi']],
  ['US', 'Europe/Warsaw', ['America/Chicago', 'USD', 'mi']],
]) {
  test(`a ${region} account on a phone in ${phoneTimeZone} gets ${expectedDefaults.join(', ')}`, () => {
    const { timeZone, currency, distanceUnit } = createDefaultSettings(region, phoneTimeZone);
    assert.deepEqual([timeZone, currency, distanceUnit], expectedDefaults);
  });
}
