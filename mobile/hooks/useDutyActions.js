import {
  getReplacedDriveMinutes,
  planBackdatedChange,
  planEntryCorrection,
  planEntryRemoval,
  planShiftDeclaration,
  planStatusChange,
  planStatusUndo,
} from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { applyDutyPlan, selectDutyEntries } from '../database/dutyLog.js';
import { useDutyLocations } from './useDutyLocations.js';
import { useSettings } from './useSettings.js';

/** Every way to change the duty log. A `choice` is `{ status, statusQualifier }`. */
export function useDutyActions() {
  const { clock, haptics } = useAdapters();
  const database = useDatabase();
  const { settings } = useSettings();
  const { locateEntry } = useDutyLocations();

  const applyPlan = (plan, ...planArguments) =>
    applyDutyPlan(database, { settings, now: clock.getNow() }, (state) =>
      plan(state, ...planArguments),
    );

  async function changeStatus(choice) {
    const storedRecords = await applyPlan(planStatusChange, choice);
    haptics.playTap();
    const entry = storedRecords.find(({ status, end }) => status && !end);
    // The tap does not wait for a position. A missing town is asked for when the day is signed.
    if (entry && settings.region === 'US') locateEntry(entry).catch(noop);
  }

  return {
    changeStatus,
    undoStatusChange: () => applyPlan(planStatusUndo),
    backdateChange: (choice, reason) => applyPlan(planBackdatedChange, choice, reason),
    correctEntry: (entry, reason) => applyPlan(planEntryCorrection, entry, reason),
    removeEntry: (entry, reason) => applyPlan(planEntryRemoval, entry, reason),
    fillGap: (gap, status) =>
      applyPlan(planEntryCorrection, { ...gap, status }, 'Filled unlogged time'),
    declareForShift: (shiftStart, name, value) =>
      applyPlan(planShiftDeclaration, shiftStart, name, value),
    countReplacedDriveMinutes(entry) {
      const entries = selectDutyEntries(database.store.getState());
      return getReplacedDriveMinutes({ entries, now: clock.getNow() }, entry);
    },
  };
}
