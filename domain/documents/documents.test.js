import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '../sync/limits.js';
import { findFileSizeError, getDocumentStatus, listRoadsideDocuments } from './index.js';

const TODAY = '2027-01-07';

function listMotStatuses(certificates) {
  const documents = certificates.map((fields) => ({
    type: 'mot_certificate',
    expiry: '2027-09-30',
    ...fields,
  }));
  return listRoadsideDocuments({
    region: 'UK_EU',
    documents,
    truck: { id: 'truck' },
    trailer: { id: 'trailer' },
    today: TODAY,
  })
    .filter(({ type }) => type.code === 'mot_certificate')
    .map(({ status }) => status);
}

test('a document is valid through its expiry date', () => {
  assert.equal(getDocumentStatus({ type: 'cdl', expiry: TODAY }, TODAY), 'expiring');
  assert.equal(getDocumentStatus({ type: 'cdl', expiry: '2027-01-06' }, TODAY), 'expired');
});

test('a type that expires is not valid without a date', () => {
  assert.equal(getDocumentStatus({ type: 'cdl' }, TODAY), 'undated');
});

test('a certificate without a vehicle counts for the truck and not the trailer', () => {
  assert.deepEqual(listMotStatuses([{}]), ['valid', 'missing']);
});

test('the certificate of another vehicle does not count', () => {
  assert.deepEqual(listMotStatuses([{ vehicleId: 'other' }]), ['missing', 'missing']);
});

test('of two certificates, the later one counts', () => {
  assert.deepEqual(
    listMotStatuses([{ vehicleId: 'trailer', expiry: '2026-09-30' }, { vehicleId: 'trailer' }]),
    ['missing', 'valid'],
  );
});

test('a file of exactly 25 MB is accepted', () => {
  assert.equal(findFileSizeError(MAX_FILE_BYTES), undefined);
});

test('a file one byte over the limit reads as larger than the limit', () => {
  assert.equal(findFileSizeError(MAX_FILE_BYTES + 1), 'This file is 25.1 MB. The limit is 25 MB.');
});

test('an empty file is refused', () => {
  assert.match(findFileSizeError(0), /empty/);
});
