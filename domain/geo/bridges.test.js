import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatBridgeLimit, getBridgeRisk } from './bridges.js';

const US_TRAILER_HEIGHT_M = 4.1148;

for (const [description, limit, vehicleHeightM, expectedRisk] of [
  ['a lower bridge', { heightM: 4.19 }, 4.2, 'tooLow'],
  ['a bridge of the same height', { heightM: 4.2 }, 4.2, 'tight'],
  ['a much higher bridge', { heightM: 4.8 }, 4.2, undefined],
  ['a band that starts lower', { heightM: 4.1, heightMaxM: 4.5 }, 4.2, 'tooLow'],
  ['an upper bound, even for a van', { heightM: 3, heightIsUpperBound: true }, 2, 'tooLow'],
  [
    'a sign equal to the trailer',
    { heightM: 4.11, signedInches: 162 },
    US_TRAILER_HEIGHT_M,
    'tight',
  ],
  ['a limit of unknown height', { heightIsUnknown: true }, 4.2, 'unknown'],
  ['a bridge, without a vehicle height', { heightM: 4 }, undefined, undefined],
]) {
  test(`the risk of ${description} is ${expectedRisk}`, () => {
    assert.equal(getBridgeRisk(limit, vehicleHeightM), expectedRisk);
  });
}

for (const [limit, region, expectedText] of [
  [{ heightM: 4.219 }, 'UK_EU', `4.21 m (13'10")`],
  [{ heightM: 4.11 }, 'US', `13'5"`],
  [{ heightM: 4.11, signedInches: 162 }, 'US', `13'6"`],
  [{ heightM: 4.1, heightMaxM: 4.5 }, 'UK_EU', `From 4.1 m (13'5")`],
  [{ heightM: 3, heightIsUpperBound: true }, 'UK_EU', `3 m (9'10") or less`],
]) {
  test(`a limit is shown as ${expectedText}`, () => {
    assert.equal(formatBridgeLimit(limit, region), expectedText);
  });
}
