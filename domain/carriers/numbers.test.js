import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { defineMcNumber, parseFmcsaNumber } from './numbers.js';
import { brokerRatingSchema, operatorLicenceSchema } from './schemas.js';

for (const [text, kind, digits] of [
  ['MC-123456', 'mc', '123456'],
  ['mc 123456', 'mc', '123456'],
  ['MC#0123456', 'mc', '123456'],
  [' MC No. 123,456 ', 'mc', '123456'],
  ['USDOT 1234567', 'dot', '1234567'],
  ['us dot #: 1234567', 'dot', '1234567'],
  ['01234567', 'dot', '1234567'],
]) {
  test(`"${text}" is the ${kind} number ${digits}`, () => {
    assert.deepEqual(parseFmcsaNumber(text, 'dot'), { kind, digits });
  });
}

for (const text of ['', 'MC', '0', 'FF123456', 'MX-123456', '123456789', '12a456', "1') or ('1"]) {
  test(`"${text}" is not a number`, () => assert.equal(parseFmcsaNumber(text, 'mc'), undefined));
}

test('the prefix, its separator and leading zeros never change an MC number', () => {
  const prefix = fc.constantFrom('', 'MC', 'mc ', 'MC-', 'Mc # ', 'MC: ', 'MC–');
  const zeros = fc.constantFrom('', '0', '00');
  fc.assert(
    fc.property(prefix, zeros, fc.integer({ min: 1, max: 99_999_999 }), (...parts) => {
      assert.equal(defineMcNumber().validateSync(parts.join('')), String(parts[2]));
    }),
    { seed: 6 },
  );
});

test('a USDOT number in an MC field is named as the cause', () => {
  assert.throws(() => defineMcNumber().validateSync('USDOT 1234567'), /That is a USDOT number/);
});

test('a UK operator licence number loses its spaces', () => {
  assert.equal(operatorLicenceSchema.fields.number.cast('ob 123 4567'), 'OB1234567');
});

test('a rating of "not paid" drops days that were typed earlier', () => {
  const formSchema = brokerRatingSchema.pick(['paid', 'daysToPay']);
  assert.deepEqual(formSchema.validateSync({ paid: false, daysToPay: '12' }), {
    paid: false,
    daysToPay: null,
  });
});
