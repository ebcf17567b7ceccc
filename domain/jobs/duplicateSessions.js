// Two offline phones can each time the same wait. Both records survive, and only one is counted.
import { groupBy, sortBy } from 'es-toolkit';
import { calculateSessionClaim } from './detention.js';

const STATUS_PRECEDENCE = ['paid', 'sent', 'refused', 'draft'];

const getStartTime = (session) => Date.parse(session.arriveAt);

const getEndTime = (session) => (session.departAt ? Date.parse(session.departAt) : Infinity);

const isChargeable = (session) =>
  !session.departAt || calculateSessionClaim(session).billableMs > 0;

const isSameWait = (first, second) =>
  getStartTime(first) < getEndTime(second) &&
  getStartTime(second) < getEndTime(first) &&
  [first, second].every(isChargeable);

/** Returns `[duplicateId, countedId]` pairs for the sessions of one job. */
function listDuplicatePairs(jobSessions) {
  // The earlier stop has precedence, because the other clock may have been left running.
  const sortedSessions = sortBy(jobSessions, [
    (session) => STATUS_PRECEDENCE.indexOf(session.claimStatus),
    getEndTime,
    getStartTime,
    'id',
  ]);
  const countedSessions = [];
  const pairs = [];
  for (const session of sortedSessions) {
    const countedSession = countedSessions.find((candidate) => isSameWait(candidate, session));
    if (countedSession) pairs.push([session.id, countedSession.id]);
    else countedSessions.push(session);
  }
  return pairs;
}

/** Adds `duplicateOfId`, the id of the session that is counted instead, to each duplicate. */
export function markDuplicateSessions(sessions) {
  const countedIds = new Map(
    Object.values(groupBy(sessions, (session) => session.jobId))
      .filter((jobSessions) => jobSessions.length > 1)
      .flatMap(listDuplicatePairs),
  );
  return sessions.map((session) =>
    countedIds.has(session.id)
      ? { ...session, duplicateOfId: countedIds.get(session.id) }
      : session,
  );
}

export const omitDuplicateSessions = (sessions) =>
  markDuplicateSessions(sessions).filter((session) => !session.duplicateOfId);

/** Returns `session` with the evidence of `duplicate`, and with its rate if `session` has none. */
export const mergeDuplicateSession = (session, duplicate) => ({
  ...session,
  ratePerHour: session.ratePerHour ?? duplicate.ratePerHour,
  photos: [...session.photos, ...duplicate.photos],
  notes: [...session.notes, ...duplicate.notes],
});
