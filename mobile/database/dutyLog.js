import {
  findCurrentEntry,
  getCurrentRules,
  listEffectiveEntries,
  planRuleStorage,
  summarizeHours,
} from '@haulworthy/domain';
import { createSelector } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { selectRecords } from './selectors.js';

export const SUMMARY_MAX_AGE_MS = 15_000;

const selectCollection = (collectionName) => (state) => selectRecords(state, collectionName);

export const selectDutyEntries = createSelector(
  [selectCollection('dutyEntries'), selectCollection('dutyRevisions')],
  listEffectiveEntries,
);

export const selectCurrentEntry = createSelector([selectDutyEntries], findCurrentEntry);

/** `selectDutyLog(state, region, timeZone)` returns the same object until one of its parts changes. */
export const selectDutyLog = createSelector(
  [
    (state) => selectDutyEntries(state),
    selectCollection('ruleChanges'),
    selectCollection('openingBalances'),
    (_state, region) => region,
    (_state, _region, timeZone) => timeZone,
  ],
  (entries, ruleChanges, [openingBalance], region, timeZone) => {
    return { entries, ruleChanges, openingBalance, settings: { region, timeZone } };
  },
);

const summariesByLog = new WeakMap();

/** Checks `dutyLog` once for all of its readers, and again when the result has aged. */
export function getHoursSummary(dutyLog, now) {
  const ageMs = Date.parse(now) - Date.parse(summariesByLog.get(dutyLog)?.now);
  const isFresh = ageMs >= 0 && ageMs < SUMMARY_MAX_AGE_MS;
  if (!isFresh) summariesByLog.set(dutyLog, summarizeHours(dutyLog, now));
  return summariesByLog.get(dutyLog);
}

/**
 * Writes what the domain function `plan` returns for the current entries. The rules in force are
 * stored with it, so that a later change of `settings` cannot alter how these entries are judged.
 */
export const applyDutyPlan = ({ records, store }, { settings, now }, plan) =>
  records.transact(() => {
    const storedEntries = records.list('dutyEntries');
    const entries = selectDutyEntries(store.getState());
    const edits = plan({ storedEntries, entries, now, createId: createUuid });
    const ruleChanges = records.list('ruleChanges');
    const rules = getCurrentRules({ ruleChanges, settings, now });
    return [...planRuleStorage({ rules, ruleChanges, entries }, edits), ...edits];
  });
