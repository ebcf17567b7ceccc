import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCsv } from './csv.js';

const formatCell = (value) => formatCsv(['Value'], [[value]]).split('\r\n')[1];

test('a formula stays text, also when it has several lines', () => {
  assert.equal(formatCell('=1+\n1'), `"'=1+\n1"`);
});

test('a negative amount stays a number', () => {
  assert.equal(formatCell('-12.50'), '-12.50');
});
