import { getChangeKey, MAX_SYNC_PAGE_SIZE } from '@haulworthy/domain';
import { isDataError, runTransaction } from '../../database/queries.js';
import { HttpError } from '../../httpError.js';
import { commitChanges, confirmHead, hasCommit } from '../../repositories/commits.js';
import { listFeedEntries, lockFeed, readFeed } from '../../repositories/feed.js';
import { readChanges } from '../../repositories/records.js';
import { applyChangesToFleets } from '../fleet/updates.js';
import { formatCursor, parseCursor } from './cursor.js';
import { planPush, rejectUnstorable, validateChange } from './push.js';

async function isCursorKnown(database, userId, cursor, head) {
  if (!cursor.commitId || cursor.commitId === head.commitId) return true;
  return hasCommit(database, userId, cursor.commitId);
}

/** Reads the page after `afterVersion`, less the records that `push` already answers. */
async function pullChanges(database, userId, { afterVersion, head, push }) {
  if (afterVersion >= head.version) return { changes: [], hasMore: false };
  const limit = MAX_SYNC_PAGE_SIZE - push.winners.length;
  const entries = await listFeedEntries(database, userId, { afterVersion, limit });
  const unseenEntries = entries.filter((entry) => !push.submittedKeys.has(getChangeKey(entry)));
  const changes = await readChanges(database, userId, unseenEntries);
  const version = entries.at(-1)?.version ?? afterVersion;
  return { changes, version, hasMore: version < head.version };
}

/** Returns `{ response, isInFleet }`, or undefined, with nothing written, if the feed has changed. */
async function exchangeChanges(database, userId, cursor, submissions) {
  const ids = submissions.filter(({ change }) => change).map(({ id }) => id);
  const feed = await readFeed(database, userId, ids);
  if (!feed) return undefined;
  const { head } = feed;
  const cursorReset = !(await isCursorKnown(database, userId, cursor, head));
  const afterVersion = cursorReset ? 0 : cursor.version;

  const push = planPush(await readChanges(database, userId, feed.entries), submissions);
  const pull = await pullChanges(database, userId, { afterVersion, head, push });
  const newHead =
    push.writes.length > 0
      ? await commitChanges(database, userId, head.version, push.writes)
      : await confirmHead(database, userId, head.version);
  if (!newHead) return undefined;

  const response = {
    cursor: formatCursor(pull.hasMore ? { ...newHead, version: pull.version } : newHead),
    hasMore: pull.hasMore,
    results: push.results,
    changes: [...push.winners, ...pull.changes],
    ...(cursorReset && { cursorReset }),
  };
  return { response, isInFleet: feed.isInFleet };
}

/**
 * The first attempt takes no lock until it writes. If another phone wrote first, or a record breaks
 * a table constraint, a second attempt holds the user's lock throughout and tries each record alone.
 */
async function exchangeWithRetry(pool, userId, cursor, submissions) {
  try {
    const exchange = await exchangeChanges(pool, userId, cursor, submissions);
    if (exchange) return exchange;
  } catch (error) {
    if (!isDataError(error)) throw error;
  }
  return runTransaction(pool, async (client) => {
    const head = await lockFeed(client, userId);
    if (!head) throw new HttpError(401, 'This account has been deleted.');
    const checkedSubmissions = await rejectUnstorable(client, userId, head.version, submissions);
    return exchangeChanges(client, userId, cursor, checkedSubmissions);
  });
}

/** Pushes `request.changes` and pulls the next page. */
export async function syncRecords({ pool }, userId, request) {
  const cursor = parseCursor(request.cursor);
  const submissions = request.changes.map(validateChange);
  const { response, isInFleet } = await exchangeWithRetry(pool, userId, cursor, submissions);
  if (isInFleet) await applyChangesToFleets(pool, userId, request.changes);
  return response;
}
