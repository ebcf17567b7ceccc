import { pick } from 'es-toolkit';
import { toDateTime, toInstant, toPlainDate } from '../../values/time.js';
import { findPeriodAt, listRulePeriods } from '../rulePeriods.js';
import { ruleChangeSchema } from '../schemas.js';
import { RULE_SETS } from '../vocabulary.js';
import { throwFieldError } from './corrections.js';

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

/** Returns the record that applies `fields` over `rules` from the plain `date`, never before `now`. */
export function planRuleChange(rules, fields, { date, now }) {
  const today = toPlainDate(now, rules.timeZone);
  if (date < today) throwFieldError('date', 'New rules cannot apply to the past.');
  const isUnchanged = Object.keys(fields).every(
    (name) => (fields[name] || null) === (rules[name] || null),
  );
  const isLater = date > today;
  if (rules.id && isUnchanged && !isLater) return [];
  // A change must follow the one that it replaces, also within one millisecond.
  const earliest = Math.max(Date.parse(now), rules.id ? Date.parse(rules.effectiveFrom) + 1 : 0);
  const effectiveFrom = toInstant(isLater ? toDateTime(date, rules.timeZone).toMillis() : earliest);
  return [
    {
      collectionName: 'ruleChanges',
      record: { ...pick(rules, RULE_FIELDS), ...fields, effectiveFrom },
    },
  ];
}

/**
 * Returns the record that stores `rules` if they only follow the settings so far. The first record
 * is dated from the first of `entries`, which were judged by it.
 */
export function planRuleStorage({ rules, ruleChanges, entries }, edits) {
  if (rules.id) return [];
  const effectiveFrom =
    ruleChanges.length === 0 && entries[0] ? entries[0].start : rules.effectiveFrom;
  const isReplaced = edits.some(({ record }) => record.effectiveFrom === effectiveFrom);
  return isReplaced ? [] : [{ collectionName: 'ruleChanges', record: { ...rules, effectiveFrom } }];
}
