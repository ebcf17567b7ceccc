// A change is `{ collection, id, updatedAt, record }` or `{ collection, id, updatedAt, deleted }`.
import { isEqual, isNil, isPlainObject, omitBy } from 'es-toolkit';
import { ValidationError } from 'yup';
import { isUuid } from '../values/fields.js';
import { isInstant } from '../values/time.js';
import { getCollection } from './collections.js';
import { MAX_RECORD_LENGTH } from './limits.js';

const VALIDATION_OPTIONS = { strict: true, disableStackTrace: true };

export const getChangeKey = (change) => `${change.collection}/${change.id}`;

/** A stored record has no null field: an empty field is absent. */
export const omitEmptyFields = (record) => omitBy(record, isNil);

export function listFileIds({ collection, record }) {
  const { getFileIds } = getCollection(collection);
  return record && getFileIds ? getFileIds(record).filter(Boolean) : [];
}

function findRecordError({ schema, isKnownValid }, record) {
  if (!isPlainObject(record)) return 'record must be an object.';
  if (isKnownValid?.(record)) return undefined;
  const unknownField = Object.keys(record).find((field) => !Object.hasOwn(schema.fields, field));
  if (unknownField !== undefined) return `Unknown field: ${unknownField.slice(0, 60)}.`;
  try {
    schema.validateSync(record, VALIDATION_OPTIONS);
  } catch (error) {
    // A test that compares fields throws TypeError when one of them has the wrong shape.
    return ValidationError.isError(error) ? error.message : `Malformed record: ${error.message}`;
  }
  const { length } = JSON.stringify(record);
  if (length <= MAX_RECORD_LENGTH) return undefined;
  return `The record has ${length} characters; the limit is ${MAX_RECORD_LENGTH}.`;
}

/** Returns why `change` is invalid in itself, or undefined. The phone and the server both call it. */
export function findChangeError(change) {
  const collection = getCollection(change.collection);
  if (!collection) return 'collection must be the name of a known collection.';
  if (!isUuid(change.id)) return 'id must be a lower-case UUID.';
  if (!isInstant(change.updatedAt)) return 'updatedAt must be an ISO 8601 time in UTC.';
  if (!change.deleted) return findRecordError(collection, change.record);
  if (change.deleted !== true) return 'deleted must be a boolean.';
  return collection.isPermanent ? `${collection.label} cannot be deleted.` : undefined;
}

/** Returns why the valid `change` may not replace the record of `storedChange`, or undefined. */
export function findEditError(storedChange, change) {
  if (!storedChange?.record || !change.record) return undefined;
  if (isEqual(storedChange.record, change.record)) return undefined;
  return getCollection(change.collection).findEditError?.(storedChange.record, change.record);
}

/**
 * Decides what the valid `change` does to `storedChange`. The outcome is `write`, `duplicate`
 * (a retry), `superseded` (the stored version wins) or `forbidden`, which has a `message`.
 */
export function decideChange(storedChange, change) {
  if (!storedChange) return { outcome: 'write' };
  if (storedChange.deleted) return { outcome: change.deleted ? 'duplicate' : 'superseded' };
  if (change.deleted) return { outcome: 'write' };

  const ageDifferenceMs = Date.parse(change.updatedAt) - Date.parse(storedChange.updatedAt);
  if (ageDifferenceMs === 0 && isEqual(storedChange.record, change.record)) {
    return { outcome: 'duplicate' };
  }
  if (ageDifferenceMs <= 0) return { outcome: 'superseded' };
  const message = findEditError(storedChange, change);
  return message ? { outcome: 'forbidden', message } : { outcome: 'write' };
}
