import { HOUR_MS, MINUTE_MS } from '../../values/time.js';
import { UserError } from '../../values/userError.js';
import {
  closeOpenEntries,
  getEntryFields,
  isBefore,
  planEntryCorrection,
  planEntryRemoval,
  throwFieldError,
} from './corrections.js';
import { findCurrentEntry } from './entries.js';

const UNDO_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_PLAUSIBLE_HOURS = {
  UK_EU: { drive: 6, other: 8, available: 10, rest: 96 },
  US: { drive: 9, other: 8, available: 10, rest: 96 },
};

const isSameStatus = (first, second) =>
  first.status === second.status &&
  (first.statusQualifier ?? null) === (second.statusQualifier ?? null);

const findPreviousEntry = (entries, entry) =>
  entries.findLast((other) => other !== entry && other.end === entry.start);

/** Ends every open entry and starts one of `choice`, which is `{ status, statusQualifier }`. */
export function planStatusChange(state, choice) {
  const openEntries = state.entries.filter((entry) => !entry.end);
  if (openEntries.length === 1 && isSameStatus(openEntries[0], choice)) return [];
  const record = { id: state.createId(), ...getEntryFields({ ...choice, start: state.now }) };
  return [...closeOpenEntries(state), { collectionName: 'dutyEntries', record }];
}

export function canUndoStatusChange(entries, currentEntry, now) {
  if (!currentEntry || currentEntry.editedAt) return false;
  if (Date.parse(now) - Date.parse(currentEntry.start) > UNDO_TIMEOUT_MS) return false;
  const previous = findPreviousEntry(entries, currentEntry);
  return !previous || !isSameStatus(previous, currentEntry);
}

/** An entry's end is set once, so the earlier status goes on in a new entry. */
export function planStatusUndo(state) {
  const current = findCurrentEntry(state.entries);
  if (!canUndoStatusChange(state.entries, current, state.now)) {
    throw new UserError('It is too late to undo. Correct the entry instead.');
  }
  const removal = planEntryRemoval(state, current, 'Mistaken tap');
  const previous = findPreviousEntry(state.entries, current);
  if (!previous) return removal;
  const { status, statusQualifier } = previous;
  const record = getEntryFields({ status, statusQualifier, start: current.start });
  return [...removal, { collectionName: 'dutyEntries', record }];
}

function checkBackdatedStart(start, replacedEntry) {
  if (replacedEntry && !isBefore(replacedEntry.start, start)) {
    throwFieldError('start', 'That is before the earlier status began. Correct its entry instead.');
  }
}

/** Records that the status `choice` began at `start`, whether or not it has been tapped since. */
export function planBackdatedChange(state, { start, ...choice }, reason) {
  const current = findCurrentEntry(state.entries);
  if (current && isSameStatus(current, choice)) {
    if (!isBefore(start, current.start)) {
      throwFieldError('start', 'You were already on this status then.');
    }
    checkBackdatedStart(
      start,
      state.entries.findLast((entry) => isBefore(entry.start, current.start)),
    );
    return planEntryCorrection(state, { ...current, start }, reason);
  }

  checkBackdatedStart(start, current ?? state.entries.at(-1));
  const change = planStatusChange(state, choice);
  const { record } = change.at(-1);
  const closedEntries = state.entries.map((entry) =>
    entry.end ? entry : { ...entry, end: state.now },
  );
  const changedState = { ...state, storedEntries: [], entries: [...closedEntries, record] };
  return [...change, ...planEntryCorrection(changedState, { ...record, start }, reason)];
}

/** True if the open `entry` has lasted so long that the driver probably forgot to tap. */
export const isImplausiblyLong = (entry, { region, now }) =>
  entry.statusQualifier !== 'leave' &&
  Date.parse(now) - Date.parse(entry.start) > MAX_PLAUSIBLE_HOURS[region][entry.status] * HOUR_MS;
