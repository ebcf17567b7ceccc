// A plan function returns the `{ collectionName, record }` entries to write together. Its `state`
// is `{ storedEntries, entries, now, createId }`, where `entries` are the effective ones.
import { isNil, omitBy, pick, pickBy } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../../values/time.js';
import { UserError } from '../../values/userError.js';
import { overlapsSpan, sumDutyMinutes } from './entries.js';

export const CORRECTION_REASONS = ['Forgot to tap', 'Wrong status', 'Phone was off'];

export const isBefore = (first, second) => Date.parse(first) < Date.parse(second);

export function throwFieldError(field, message) {
  throw new UserError(message, { fieldErrors: { [field]: message } });
}

export function getEntryFields(entry) {
  const details = pickBy(entry.details ?? {}, Boolean);
  return {
    ...omitBy(pick(entry, ['status', 'statusQualifier', 'start', 'end']), isNil),
    ...(Object.keys(details).length > 0 && { details }),
  };
}

/** Without `fields`, the revision removes `entry`. It is dated after the one that it replaces. */
function createRevision({ now }, { id, editedAt }, fields, reason) {
  const at = editedAt && !isBefore(editedAt, now) ? toInstant(Date.parse(editedAt) + 1) : now;
  const record = { entryId: id, at, reason, entry: fields && getEntryFields(fields) };
  return { collectionName: 'dutyRevisions', record };
}

/** Ends the stored open entries that `isIncluded`. Another phone's clock can be ahead of `now`. */
export const closeOpenEntries = ({ storedEntries, now }, isIncluded = () => true) =>
  storedEntries
    .filter((entry) => !entry.end && isIncluded(entry))
    .map((entry) => ({
      collectionName: 'dutyEntries',
      record: { ...entry, end: isBefore(now, entry.start) ? entry.start : now },
    }));

export const planEntryRemoval = (state, entry, reason) => [
  ...closeOpenEntries(state, ({ id }) => id === entry.id),
  createRevision(state, entry, undefined, reason),
];

/** A picked time has no seconds. In the minute of a neighbour's edge, it means that edge. */
function snapToNeighbours(entry, others) {
  const toMinute = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);
  const snap = (instant, edge) => {
    if (!instant || Date.parse(instant) % MINUTE_MS !== 0) return instant;
    return others.find((other) => toMinute(other[edge]) === toMinute(instant))?.[edge] ?? instant;
  };
  return { ...entry, start: snap(entry.start, 'end'), end: snap(entry.end, 'start') };
}

function prepareCorrection(entries, correctedEntry) {
  const others = entries.filter(({ id }) => id !== correctedEntry.id);
  const entry = snapToNeighbours(correctedEntry, others);
  return { entry, overlapped: others.filter((other) => overlapsSpan(other, entry)) };
}

/** Returns how much driving of other entries `correctedEntry` would replace. */
export function getReplacedDriveMinutes({ entries, now }, correctedEntry) {
  if (correctedEntry.status === 'drive') return 0;
  const { entry, overlapped } = prepareCorrection(entries, correctedEntry);
  return Math.ceil(
    sumDutyMinutes(overlapped, { from: entry.start, to: entry.end ?? now }).driveMinutes,
  );
}

/** Keeps the parts of `other` outside `entry`. The later part keeps the id, as it can be open. */
function planTrim(state, other, entry, reason) {
  const head = isBefore(other.start, entry.start) && { ...other, end: entry.start };
  const hasTail = entry.end && (!other.end || isBefore(entry.end, other.end));
  if (hasTail) {
    const tailRevision = createRevision(state, other, { ...other, start: entry.end }, reason);
    if (!head) return [tailRevision];
    return [createRevision(state, { id: state.createId() }, head, reason), tailRevision];
  }
  return [
    ...closeOpenEntries(state, ({ id }) => id === other.id),
    createRevision(state, other, head || undefined, reason),
  ];
}

function checkTimes({ now }, { start, end }, existing) {
  if (isBefore(now, start)) throwFieldError('start', 'The start cannot be in the future.');
  if (!end) {
    if (!existing || existing.end) throwFieldError('end', 'End is required.');
    return;
  }
  if (isBefore(now, end)) throwFieldError('end', 'The end cannot be in the future.');
  if (!isBefore(start, end)) throwFieldError('end', 'The end must be after the start.');
}

/** Adds `correctedEntry`, or replaces the entry with its id, and trims the entries under it. */
export function planEntryCorrection(state, correctedEntry, reason) {
  const existing = state.entries.find(({ id }) => id === correctedEntry.id);
  const { entry, overlapped } = prepareCorrection(state.entries, correctedEntry);
  checkTimes(state, entry, existing);
  return [
    ...closeOpenEntries(state, ({ id }) => id === entry.id && Boolean(entry.end)),
    ...overlapped.flatMap((other) => planTrim(state, other, entry, reason)),
    createRevision(state, existing ?? { id: state.createId() }, entry, reason),
  ];
}

export const listShiftEntries = (entries, shiftStart) => {
  const shiftDate = shiftStart.slice(0, 10);
  return entries.filter(
    ({ status, start }) => start >= shiftDate && status !== 'rest' && !isBefore(start, shiftStart),
  );
};

/** Sets the declaration `name` of `details`, such as multiManning, for the shift from `shiftStart`. */
export function planShiftDeclaration(state, shiftStart, name, value) {
  const entries = listShiftEntries(state.entries, shiftStart);
  if (entries.length === 0) throw new UserError('Start your shift first.');
  const declaringEntries = entries.filter((entry) => entry.details?.[name]);
  const reason = value ? 'Declared for this shift' : 'Declaration withdrawn';
  return (declaringEntries.length > 0 ? declaringEntries : entries.slice(-1)).map((entry) =>
    createRevision(
      state,
      entry,
      { ...entry, details: { ...entry.details, [name]: value } },
      reason,
    ),
  );
}
