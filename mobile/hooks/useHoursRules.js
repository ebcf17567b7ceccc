import {
  getCurrentRules,
  planRuleChange,
  SINGLETON_ID,
  toOpeningBalance,
} from '@haulworthy/domain';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { applyDutyPlan } from '../database/dutyLog.js';
import { useDutyLog } from './useHours.js';

export function useHoursRules() {
  const { clock } = useAdapters();
  const database = useDatabase();
  const { ruleChanges, settings } = useDutyLog();
  const getRules = (now) => getCurrentRules({ ruleChanges, settings, now });
  const applyPlan = (plan) => applyDutyPlan(database, { settings, now: clock.getNow() }, plan);

  return {
    ruleChanges,
    rules: getRules(clock.getNow()),

    /** `fields` apply from the plain `date`, or from now if that is today. */
    changeRules: ({ date, ...fields }) =>
      applyPlan(({ now }) => planRuleChange(getRules(now), fields, { date, now })),

    saveSetup: ({ ruleSet, ...answers }, logStart) =>
      applyPlan(({ now }) => [
        ...planRuleChange(getRules(now), { ruleSet }, { now }),
        {
          collectionName: 'openingBalances',
          record: { ...toOpeningBalance(answers, logStart), id: SINGLETON_ID },
        },
      ]),
  };
}
