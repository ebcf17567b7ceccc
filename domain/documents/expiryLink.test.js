import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  planDeadlineDelete,
  planDeadlineSave,
  planDocumentDelete,
  planDocumentSave,
} from './index.js';

const CERTIFICATE = {
  id: 'certificate',
  type: 'mot_certificate',
  expiry: '2027-06-30',
  vehicleId: 'truck',
};
const MOT = {
  id: 'mot',
  type: 'MOT',
  presetCode: 'mot',
  dueDate: '2027-06-01',
  remindDays: [14],
  vehicleId: 'truck',
};

const getDeadlineRecord = (entries) =>
  entries.find(({ collectionName }) => collectionName === 'deadlines').record;

test('a document links to the deadline that the user keeps for the same thing', () => {
  const { id, docId, remindDays } = getDeadlineRecord(planDocumentSave(CERTIFICATE, [MOT]));
  assert.deepEqual(
    { id, docId, remindDays },
    { id: 'mot', docId: 'certificate', remindDays: [14] },
  );
});

test('a document does not link to the deadline of another vehicle', () => {
  const entries = planDocumentSave({ ...CERTIFICATE, vehicleId: 'trailer' }, [MOT]);
  assert.equal(getDeadlineRecord(entries).id, undefined);
});

test('after any edits, each expiry has exactly one deadline, on the same date', () => {
  const operations = fc.record({
    name: fc.constantFrom('saveDocument', 'deleteDocument', 'saveDeadline', 'deleteDeadline'),
    id: fc.constantFrom('first', 'second'),
    type: fc.constantFrom('cpc_card', 'passport'),
    date: fc.constantFrom('2027-01-01', '2028-01-01', undefined),
  });
  const property = fc.property(fc.array(operations, { maxLength: 20 }), (edits) => {
    const store = { documents: new Map(), deadlines: new Map() };
    const listRecords = (name) => [...store[name].values()].filter(({ deleted }) => !deleted);
    for (const { name, id, type, date } of edits) {
      const [documents, deadlines] = ['documents', 'deadlines'].map(listRecords);
      const deadline = deadlines.find(({ docId }) => docId === id) ?? {
        id: randomUUID(),
        presetCode: 'driver_cpc',
      };
      const entries = {
        saveDocument: planDocumentSave({ id, type, expiry: date }, deadlines),
        deleteDocument: planDocumentDelete({ id }, deadlines),
        saveDeadline: planDeadlineSave({ ...deadline, dueDate: date ?? '2029-01-01' }, documents),
        deleteDeadline: planDeadlineDelete(deadline, documents),
      }[name];
      for (const { collectionName, record } of entries) {
        const recordId = record.id ?? randomUUID();
        store[collectionName].set(recordId, { ...record, id: recordId });
      }
    }
    const expiries = listRecords('documents')
      .filter(({ expiry }) => expiry)
      .map(({ id, expiry }) => [id, expiry]);
    const dueDates = listRecords('deadlines')
      .filter(({ docId }) => docId)
      .map(({ docId, dueDate }) => [docId, dueDate]);
    assert.deepEqual(dueDates.sort(), expiries.sort());
  });
  fc.assert(property, { seed: 4 });
});
