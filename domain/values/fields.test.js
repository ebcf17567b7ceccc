import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineDate, defineMoney, defineNumber, defineText } from './fields.js';

test('a form casts typed money to a decimal string', () => {
  assert.equal(defineMoney('Rate').validateSync('$2,000.5'), '2000.50');
});

test('a stored record must already hold the decimal string', () => {
  assert.throws(() => defineMoney('Rate').validateSync('2,000', { strict: true }), /an amount/);
});

test('a number field passes on the message of the parser', () => {
  assert.throws(() => defineNumber('Distance').validateSync('far'), /"far" is not a number/);
});

test('a number field refuses a negative value', () => {
  assert.throws(() => defineNumber('Distance').validateSync('-5'), /cannot be less than 0/);
});

test('blank text casts to null', () => {
  assert.equal(defineText('Note').validateSync('  '), null);
});

test('text may hold an emoji', () => {
  assert.equal(defineText('Note').validateSync('🚚'), '🚚');
});

test('text may not hold half of an emoji', () => {
  assert.throws(() => defineText('Note').validateSync('🚚'.slice(0, 1)), /broken character/);
});

test('a date must exist in the calendar', () => {
  assert.throws(() => defineDate('Due date').validateSync('2027-02-29'), /must be a date/);
});
