import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { IANAZone } from 'luxon';
import { getZone } from './cachedZone.js';
import { formatTime, HOUR_MS, MINUTE_MS, toInstant } from './time.js';

for (const timeZone of ['Europe/London', 'America/Chicago']) {
  test(`${timeZone} has luxon's offset in every hour of a month with a clock change`, () => {
    for (const timestamp of range(Date.UTC(2027, 2), Date.UTC(2027, 3), HOUR_MS)) {
      const expected = IANAZone.create(timeZone).offset(timestamp);
      assert.equal(getZone(timeZone).offset(timestamp), expected);
    }
  });
}

test('formatting many times of one day calls Intl twice', ({ mock }) => {
  const formatToParts = mock.method(Intl.DateTimeFormat.prototype, 'formatToParts');
  for (const timestamp of range(Date.UTC(2027, 0, 5), Date.UTC(2027, 0, 6), 10 * MINUTE_MS)) {
    formatTime(toInstant(timestamp), { region: 'US', timeZone: 'America/Denver' });
  }
  assert.equal(formatToParts.mock.callCount(), 2);
});
