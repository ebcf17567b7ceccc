import { pick } from 'es-toolkit';
import { findPeriodAt, listRulePeriods } from '../rulePeriods.js';
import { ruleChangeSchema } from '../schemas.js';
import { RULE_SETS } from '../vocabulary.js';

const DEFAULT_RULE_SETS = { UK_EU: 'eu_561', US: 'us_70_8' };
const RULE_FIELDS = Object.keys(ruleChangeSchema.fields);

/**
 * Returns the rule change in force at `now`. Where none is stored, or `settings` has another region
 * or time zone, it is a new one, without an `id`, that applies from `now` and so leaves the past.
 */
export function getCurrentRules({ ruleChanges, settings: { region, timeZone }, now }) {
  const stored = findPeriodAt(listRulePeriods({ ruleChanges }, []), Date.parse(now));
  if (RULE_SETS[stored.ruleSet]?.region !== region) {
    return { effectiveFrom: now, ruleSet: DEFAULT_RULE_SETS[region], timeZone };
  }
  if (stored.timeZone === timeZone) return stored;
  return { ...pick(stored, RULE_FIELDS), effectiveFrom: now, timeZone };
}
