import { groupBy, sortBy } from 'es-toolkit';
import { MINUTE_MS } from '../../values/time.js';
import { getOverlap, listOverlapping } from '../spans.js';
import { compareEntryRanks, listSegments } from '../timeline.js';

const sortRevisions = (revisions) => sortBy(revisions, [({ at }) => Date.parse(at), 'id']);

// Instants are in UTC, so their text sorts by time to the second.
const compareStarts = (first, second) =>
  (first.start > second.start) - (first.start < second.start);

/** A revision that leaves the entry open takes the end that `original` gets later. */
function applyRevision(original, { entryId, entry, reason, at }) {
  if (!entry) return undefined;
  const end = entry.end ?? original?.end;
  return { ...entry, ...(end && { end }), id: entryId, editedReason: reason, editedAt: at };
}

/** Returns the entries as they stand after `revisions`, oldest first. */
export function listEffectiveEntries(storedEntries, revisions) {
  const latestRevisions = new Map(sortRevisions(revisions).map((item) => [item.entryId, item]));
  const originals = new Map();
  const entries = [];
  for (const entry of storedEntries) {
    if (latestRevisions.has(entry.id)) originals.set(entry.id, entry);
    else entries.push(entry);
  }
  for (const [entryId, revision] of latestRevisions) {
    const entry = applyRevision(originals.get(entryId), revision);
    // Only a stored entry can be open. Without it, the original's month is not loaded.
    if (entry && (entry.end || originals.has(entryId))) entries.push(entry);
  }
  return entries.sort(compareStarts);
}

/** Returns `{ id, entryId, at, reason, before, after }` for each revision, oldest first. */
export function listDutyCorrections(storedEntries, revisions) {
  const originals = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const revisionsByEntryId = groupBy(sortRevisions(revisions), (revision) => revision.entryId);
  const corrections = Object.entries(revisionsByEntryId).flatMap(([entryId, entryRevisions]) => {
    const original = originals.get(entryId);
    const versions = [original, ...entryRevisions.map((item) => applyRevision(original, item))];
    return entryRevisions.map(({ id, at, reason }, index) => {
      return { id, entryId, at, reason, before: versions[index], after: versions[index + 1] };
    });
  });
  return sortRevisions(corrections);
}

/** Returns the open entry that counts. Two phones can each leave one open. */
export const findCurrentEntry = (entries) =>
  entries.filter((entry) => !entry.end).sort(compareEntryRanks)[0];

/** `start` and `end` are instants. Without `end`, an entry or a span is open. */
export const overlapsSpan = (entry, { start, end }) =>
  (!end || Date.parse(entry.start) < Date.parse(end)) &&
  (!entry.end || Date.parse(entry.end) > Date.parse(start));

export function sumSegmentMinutes(segments, start, end) {
  const totals = { drive: 0, other: 0, available: 0, rest: 0 };
  for (const segment of listOverlapping(segments, start, end)) {
    totals[segment.entry.status] += getOverlap(segment, start, end);
  }
  return {
    driveMinutes: totals.drive / MINUTE_MS,
    otherMinutes: totals.other / MINUTE_MS,
    availableMinutes: totals.available / MINUTE_MS,
    restMinutes: totals.rest / MINUTE_MS,
    onDutyMinutes: (totals.drive + totals.other + totals.available) / MINUTE_MS,
  };
}

/** Sums `entries` between the instants `from` and `to`. An open entry counts up to `to`. */
export function sumDutyMinutes(entries, { from, to }) {
  const end = Date.parse(to);
  return sumSegmentMinutes(listSegments(entries, end), Date.parse(from), end);
}
