import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  planDeadlineDelete,
  planDeadlineSave,
  planDocumentDelete,
  planDocumentSave,
  planExpiryRepair,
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

test('a document links to an existing deadline with the same preset and vehicle', () => {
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

const LINKED_MOT = { ...MOT, docId: CERTIFICATE.id, dueDate: CERTIFICATE.expiry };

test('documents that are in step need no repair', () => {
  assert.deepEqual(
    planExpiryRepair([CERTIFICATE, { id: 'undated', type: 'cdl' }], [LINKED_MOT]),
    [],
  );
});

test('a repair deletes the second deadline of a document', () => {
  const entries = planExpiryRepair([CERTIFICATE], [{ ...LINKED_MOT, id: 'second' }, LINKED_MOT]);
  assert.deepEqual(entries.at(-1).record, { id: 'second', deleted: true });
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
