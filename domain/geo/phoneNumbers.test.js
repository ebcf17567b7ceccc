import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDialString } from './phoneNumbers.js';

for (const [phoneText, expectedDigits] of [
  ['01632 960123', '01632960123'],
  ['+44 (0)1632 960123', '+441632960123'],
  ['441632960123', '+441632960123'],
  ['(214) 555-0142 ext. 12', '2145550142'],
  ['+1 214-555-0142; +1 214-555-0143', '+12145550142'],
  ['NOT AVAILABLE', undefined],
]) {
  test(`"${phoneText}" dials ${expectedDigits}`, () => {
    assert.equal(toDialString(phoneText), expectedDigits);
  });
}
