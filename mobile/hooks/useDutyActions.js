import {
  getReplacedDriveMinutes,
  planBackdatedChange,
  planEntryCorrection,
  planEntryRemoval,
  planShiftDeclaration,
  planStatusChange,
  planStatusUndo,
} from '@haulworthy/domain';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { applyDutyPlan, selectDutyEntries } from '../database/dutyLog.js';
import { useSettings } from './useSettings.js';

/** Every way to change the duty log. A `choice` is `{ status, statusQualifier }`. */
export function useDutyActions() {
  const { clock, haptics } = useAdapters();
  const database = useDatabase();
  const { settings } = useSettings();

  const applyPlan = (plan, ...planArguments) =>
    applyDutyPlan(database, { settings, now: clock.getNow() }, (state) =>
      plan(state, ...planArguments),
    );

  async function changeStatus(choice) {
    await applyPlan(planStatusChange, choice);
    haptics.playTap();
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
