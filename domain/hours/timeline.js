// Turns entries, in any order and with overlaps, into one status for each instant.
import { groupBy, uniq } from 'es-toolkit';

// Where entries overlap, the higher rank stands, so driving time is never lost.
const STATUS_RANKS = { rest: 0, available: 1, other: 2, drive: 3 };

function parseEntries(entries, now) {
  const segments = [];
  let previousEndText;
  let previousEnd;
  for (const entry of entries) {
    // Most entries start where the previous one ends, which halves the parsing.
    const start = entry.start === previousEndText ? previousEnd : Date.parse(entry.start);
    previousEndText = entry.end;
    previousEnd = entry.end ? Date.parse(entry.end) : now;
    const end = previousEnd < now ? previousEnd : now;
    if (Number.isNaN(start + previousEnd) || STATUS_RANKS[entry.status] === undefined) {
      throw new RangeError(`Entry ${entry.id} has an invalid status, start or end.`);
    }
    if (end > start) segments.push({ start, end, entry });
  }
  return segments;
}

const isSequential = (segments) =>
  segments.every((segment, index) => index === 0 || segment.start >= segments[index - 1].end);

/** Sorts the prevailing entry first. Within a status, an entry without a qualifier prevails. */
export const compareEntryRanks = (first, second) =>
  STATUS_RANKS[second.status] - STATUS_RANKS[first.status] ||
  (first.statusQualifier ?? '').localeCompare(second.statusQualifier ?? '') ||
  String(first.id).localeCompare(String(second.id));

/**
 * Removes from each segment the time that an earlier one with the same status and qualifier covers.
 * Few segments then share an instant, however many entries do.
 */
function trimRepeatedTime(cluster) {
  const coveredUntilByKey = new Map();
  return cluster.flatMap(({ start, end, entry }) => {
    const key = `${entry.status}/${entry.statusQualifier ?? ''}`;
    const coveredUntil = coveredUntilByKey.get(key) ?? start;
    if (end <= coveredUntil) return [];
    coveredUntilByKey.set(key, end);
    return [{ start: Math.max(start, coveredUntil), end, entry }];
  });
}

function splitAtBoundaries(cluster) {
  if (cluster.length === 1) return cluster;
  const segments = trimRepeatedTime(cluster);
  const segmentsByStart = groupBy(segments, ({ start }) => start);
  const boundaries = uniq(segments.flatMap(({ start, end }) => [start, end])).sort((a, b) => a - b);
  let activeSegments = [];
  return boundaries.slice(1).map((end, index) => {
    const start = boundaries[index];
    activeSegments = activeSegments
      .filter((segment) => segment.end > start)
      .concat(segmentsByStart[start] ?? []);
    const entries = activeSegments.map(({ entry }) => entry).sort(compareEntryRanks);
    const isConflict = entries.some(({ status }) => status !== entries[0].status);
    return { start, end, entry: entries[0], isConflict, cluster };
  });
}

const compareSegments = (first, second) =>
  first.start - second.start || compareEntryRanks(first.entry, second.entry);

/** Returns sorted spans, each with the `entry` that stands. An open entry ends at `now`. */
export function listSegments(entries, now) {
  const segments = parseEntries(entries, now);
  if (isSequential(segments)) return segments;

  const clusters = [];
  let clusterEnd = -Infinity;
  for (const segment of segments.sort(compareSegments)) {
    if (segment.start >= clusterEnd) clusters.push([segment]);
    else clusters[clusters.length - 1].push(segment);
    if (segment.end > clusterEnd) clusterEnd = segment.end;
  }
  return clusters.flatMap(splitAtBoundaries);
}

/** Returns the entries of `segments` from `start` to `end`, also those that another overrides. */
export const listSegmentEntries = (segments, start, end) =>
  uniq(segments.map((segment) => segment.cluster ?? segment))
    .flat()
    .filter((segment) => segment.start < end && segment.end > start)
    .map(({ entry }) => entry);

/** Returns the spans from `start` to `end` that no segment covers. */
export function listGaps(segments, start, end) {
  const gaps = [];
  let coveredUntil = start;
  for (const segment of segments) {
    if (segment.start > coveredUntil) gaps.push({ start: coveredUntil, end: segment.start });
    coveredUntil = segment.end;
  }
  if (end > coveredUntil) gaps.push({ start: coveredUntil, end });
  return gaps;
}

/** Returns one span for each run of a `status`, from `start` to `end`. Gaps count as rest. */
export function listActivities(segments, start, end) {
  const activities = [];
  let current = { status: undefined, start, end: start };
  function extendTo(status, timestamp) {
    if (status === current.status) {
      current.end = timestamp;
      return;
    }
    current = { status, start: current.end, end: timestamp };
    activities.push(current);
  }
  for (const segment of segments) {
    if (segment.start > current.end) extendTo('rest', segment.start);
    extendTo(segment.entry.status, segment.end);
  }
  if (end > current.end) extendTo('rest', end);
  return activities;
}

/** Returns the spans in which `isMatch(entry)` holds, with adjacent ones merged. */
export function listMatchingSpans(segments, isMatch) {
  const spans = [];
  for (const { start, end } of segments.filter((segment) => isMatch(segment.entry))) {
    if (spans.at(-1)?.end === start) spans.at(-1).end = end;
    else spans.push({ start, end });
  }
  return spans;
}
