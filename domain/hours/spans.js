// A span is `{ start, end }` in epoch milliseconds. A list of spans is sorted and has no overlaps.

export const getLength = (span) => span.end - span.start;

export const getOverlap = (span, start, end) =>
  Math.max(0, Math.min(span.end, end) - Math.max(span.start, start));

/** Returns the index of the first of `spans` that ends after `timestamp`, by binary search. */
function findFirstIndex(spans, timestamp) {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle].end > timestamp) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the `spans` that overlap the time from `start` to `end`, unclipped. */
export function listOverlapping(spans, start, end) {
  const firstIndex = findFirstIndex(spans, start);
  let endIndex = firstIndex;
  while (endIndex < spans.length && spans[endIndex].start < end) endIndex += 1;
  return spans.slice(firstIndex, endIndex);
}

export const hasOverlap = (spans, start, end) => spans[findFirstIndex(spans, start)]?.start < end;

/** The statuses that add to each kind of total. */
export const COUNTED_STATUSES = {
  drive: ['drive'],
  work: ['drive', 'other'],
  duty: ['drive', 'other', 'available'],
  elapsed: ['drive', 'other', 'available', 'rest'],
};

export function sumActivities(activities, start, end) {
  let driveMs = 0;
  let workMs = 0;
  let dutyMs = 0;
  for (let index = findFirstIndex(activities, start); index < activities.length; index += 1) {
    const activity = activities[index];
    if (activity.start >= end) break;
    if (activity.status === 'rest') continue;
    const isInside = activity.start >= start && activity.end <= end;
    const overlapMs = isInside ? activity.end - activity.start : getOverlap(activity, start, end);
    dutyMs += overlapMs;
    if (activity.status !== 'available') workMs += overlapMs;
    if (activity.status === 'drive') driveMs += overlapMs;
  }
  return { driveMs, workMs, dutyMs };
}

/** Returns when the total of kind `counts`, from `start`, first goes beyond `limitMs`. */
export function findExcessStart(activities, counts, start, limitMs) {
  let leftMs = Math.max(0, limitMs);
  for (let index = findFirstIndex(activities, start); index < activities.length; index += 1) {
    const activity = activities[index];
    if (!COUNTED_STATUSES[counts].includes(activity.status)) continue;
    const countedStart = Math.max(activity.start, start);
    if (activity.end - countedStart > leftMs) return countedStart + leftMs;
    leftMs -= activity.end - countedStart;
  }
  return undefined;
}
