// Keeps a document's expiry and its deadline in step. Each function returns the entries of one
// transaction. Both records are always written, so that a sync conflict resolves alike for both.
import { sortBy } from 'es-toolkit';
import { findDeadlinePreset } from '../deadlines/presets.js';
import { DEFAULT_REMIND_DAYS } from '../deadlines/schema.js';
import { toTombstone } from '../sync/tombstone.js';
import { findDocumentType } from './types.js';

const toDocumentEntry = (record) => ({ collectionName: 'documents', record });
const toDeadlineEntry = (record) => ({ collectionName: 'deadlines', record });

// The order makes every phone keep the same one of two deadlines.
const listLinkedDeadlines = ({ id }, deadlines) =>
  sortBy(
    deadlines.filter(({ docId }) => docId === id),
    ['id'],
  );

function createExpiryDeadline(document, deadlines) {
  const { label, presetCode } = findDocumentType(document.type);
  const {
    type = 'other',
    repeatInterval,
    remindDays = DEFAULT_REMIND_DAYS,
  } = findDeadlinePreset(presetCode) ?? {};
  const vehicleId = document.vehicleId ?? undefined;
  // An existing deadline with the same `presetCode` and `vehicleId` is linked, not duplicated.
  const isSameSubject = (deadline) =>
    presetCode && deadline.presetCode === presetCode && deadline.vehicleId === vehicleId;
  const stored =
    listLinkedDeadlines(document, deadlines)[0] ??
    deadlines.find((deadline) => isSameSubject(deadline) && !deadline.docId && !deadline.sourceKey);
  const hasSamePreset = stored && stored.presetCode === presetCode;
  return {
    id: stored?.id,
    type,
    presetCode,
    title: document.title ?? (presetCode ? undefined : label),
    dueDate: document.expiry,
    remindDays: stored?.remindDays ?? remindDays,
    repeatInterval: hasSamePreset ? stored.repeatInterval : repeatInterval,
    vehicleId,
    docId: document.id,
  };
}

/** `document` must have its `id`. Its entry is the first. */
export function planDocumentSave(document, deadlines) {
  const deadline = document.expiry ? createExpiryDeadline(document, deadlines) : undefined;
  const obsoleteDeadlines = listLinkedDeadlines(document, deadlines).filter(
    ({ id }) => id !== deadline?.id,
  );
  const deadlineRecords = [deadline, ...obsoleteDeadlines.map(toTombstone)].filter(Boolean);
  return [toDocumentEntry(document), ...deadlineRecords.map(toDeadlineEntry)];
}

export const planDocumentDelete = (document, deadlines) => [
  toDocumentEntry(toTombstone(document)),
  ...listLinkedDeadlines(document, deadlines).map(toTombstone).map(toDeadlineEntry),
];

const planExpiryChange = (docId, expiry, documents) =>
  documents
    .filter(({ id }) => id === docId)
    .map((document) => toDocumentEntry({ ...document, expiry }));

/** The entry of `deadline` is the first. */
export const planDeadlineSave = (deadline, documents) => [
  toDeadlineEntry(deadline),
  ...planExpiryChange(deadline.docId, deadline.dueDate, documents),
];

export const planDeadlineDelete = (deadline, documents) => [
  toDeadlineEntry(toTombstone(deadline)),
  ...planExpiryChange(deadline.docId, undefined, documents),
];

/**
 * Two phones without signal can leave an expiry with no deadline, or with two. Returns the deadline
 * entries that repair the first such document, or none. Call it after a complete pull.
 */
export function planExpiryRepair(documents, deadlines) {
  const document = documents.find((candidate) => {
    const dueDates = listLinkedDeadlines(candidate, deadlines).map(({ dueDate }) => dueDate);
    return dueDates.length > 1 || dueDates[0] !== candidate.expiry;
  });
  return document ? planDocumentSave(document, deadlines).slice(1) : [];
}
