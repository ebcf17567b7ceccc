import { RULE_SETS } from '@haulworthy/domain';
import { buildLog, MONDAY_MORNING } from './hours.js';

export const EMPTY_TRIP = {
  statusUntilFree: 'rest',
  deadheadMinutes: 0,
  dockWaitMinutes: 0,
  loadingMinutes: 0,
  loadedMinutes: 0,
};

/** Returns `{ dutyLog, now }` for `steps`, in the notation of `buildLog`. */
export function buildDutyLog(steps, { start = MONDAY_MORNING, timeZone = 'UTC', ...rules }) {
  const { entries, now } = buildLog(steps, start);
  const dutyLog = {
    entries: entries.map((entry) => (entry.end === now ? { ...entry, end: undefined } : entry)),
    ruleChanges: [{ ...rules, id: 'rules', effectiveFrom: start, timeZone }],
    settings: { region: RULE_SETS[rules.ruleSet].region, timeZone },
  };
  return { dutyLog, now };
}
