import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { parseDecimal } from './decimal.js';
import { formatMoney } from './money.js';

const AMOUNTS = {
  '2,000': '2000',
  '2 000': '2000',
  '2\u00a0000,5': '2000.5',
  '$2,000.50': '2000.5',
  '1,45': '1.45',
  '1.234,50': '1234.5',
  '1.234.567': '1234567',
  ' 12 € ': '12',
  '.5': '0.5',
  '-£3': '-3',
};

for (const [input, expected] of Object.entries(AMOUNTS)) {
  test(`parses "${input}" as ${expected}`, () => {
    assert.deepEqual(parseDecimal(input), { value: expected });
  });
}

for (const input of ['abc', '.', '1,2,3', '12 34', '1e5', '1,23.4']) {
  test(`refuses "${input}"`, () => {
    assert.match(parseDecimal(input).error, /is not a number/);
  });
}

test('names both readings of a fuel price with a comma before three digits', () => {
  assert.match(parseDecimal('1,459', { maxDecimals: 4 }).error, /1459 or 1\.459/);
});

test('reads a point before three digits as the fraction of a fuel price', () => {
  assert.deepEqual(parseDecimal('1.459', { maxDecimals: 4 }), { value: '1.459' });
});

test('names both readings of an amount with a point before three digits', () => {
  assert.match(parseDecimal('2.000').error, /2000 or 2\./);
});

test('refuses more decimal places than the field keeps', () => {
  assert.match(parseDecimal('0.125').error, /at most 2 decimal places/);
});

test('reads back any formatted amount, in English and continental notation', () => {
  const swapSeparators = (text) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const property = fc.property(fc.integer(), fc.boolean(), (cents, isContinental) => {
    const amount = Big(cents).div(100);
    const text = formatMoney(amount, 'EUR');
    assert.equal(parseDecimal(isContinental ? swapSeparators(text) : text).value, amount.toFixed());
  });
  fc.assert(property, { seed: 1 });
});
