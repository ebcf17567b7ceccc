import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPlaceText } from './placeText.js';

for (const [text, expected] of [
  ['NORTHERN TRUCK AND VAN LTD', 'Northern Truck And Van Ltd'],
  ["BP KING'S ROAD (A45)", "BP King's Road (A45)"],
  ['4 MILL LANE, RUGBY, CV21 3EB', '4 Mill Lane, Rugby, CV21 3EB'],
  ['10 MAIN ST, GARY, IN', '10 Main St, Gary, IN'],
  ['ESTACIÓN NORTE', 'Estación Norte'],
  ['CAT Scale', 'CAT Scale'],
]) {
  test(`formats "${text}" as "${expected}"`, () => assert.equal(formatPlaceText(text), expected));
}
