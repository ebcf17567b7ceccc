import { decideChange, findChangeError, getChangeKey, omitEmptyFields } from '@haulworthy/domain';
import { isDataError } from '../../database/queries.js';
import { commitChanges } from '../../repositories/commits.js';

/** Returns a submission: `{ id, change }` for a valid `input`, or `{ id, message }`. */
export function validateChange(input) {
  const { collection, id, updatedAt, deleted, record } = input;
  const message = findChangeError(input);
  if (message) return { id, message };
  const content = deleted ? { deleted } : { record: omitEmptyFields(record) };
  return { id, change: { collection, id, updatedAt, ...content } };
}

/** Tries each submission alone, without keeping it, and rejects those that PostgreSQL refuses. */
export async function rejectUnstorable(client, userId, version, submissions) {
  const checkedSubmissions = [];
  await client.query('savepoint trial');
  for (const submission of submissions) {
    try {
      if (submission.change) await commitChanges(client, userId, version, [submission.change]);
      checkedSubmissions.push(submission);
    } catch (error) {
      if (!isDataError(error)) throw error;
      const cause = error.constraint ?? error.column ?? error.message;
      checkedSubmissions.push({ id: submission.id, message: `Invalid value (${cause}).` });
    }
    await client.query('rollback to savepoint trial');
  }
  return checkedSubmissions;
}

/**
 * Decides each submission against what is stored. Returns one result for each submission, the
 * changes to write, the stored changes that won over a submission, and the submitted keys.
 */
export function planPush(storedChanges, submissions) {
  const currentChanges = new Map(storedChanges.map((change) => [getChangeKey(change), change]));
  const writes = new Map();
  const winners = new Map();
  const submittedKeys = new Set();

  function decideSubmission(change) {
    const key = getChangeKey(change);
    const { outcome, message } = decideChange(currentChanges.get(key), change);
    submittedKeys.add(key);
    if (outcome === 'write') {
      currentChanges.set(key, change);
      writes.set(key, change);
      winners.delete(key);
    } else if (outcome !== 'duplicate') {
      winners.set(key, currentChanges.get(key));
    }
    return message;
  }

  const results = submissions.map(({ id, change, message: validationMessage }) => {
    const message = validationMessage ?? decideSubmission(change);
    return message ? { id, status: 'rejected', message } : { id, status: 'applied' };
  });
  return { results, writes: [...writes.values()], winners: [...winners.values()], submittedKeys };
}
