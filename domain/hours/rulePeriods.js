import { sortBy, uniq } from 'es-toolkit';

/** Returns the period in force at `timestamp`. The first period also covers all earlier time. */
export function findPeriodAt(periods, timestamp) {
  let index = periods.length - 1;
  while (index > 0 && periods[index].start > timestamp) index -= 1;
  return periods[index];
}

/** Returns `{ start, ruleSet }` for each point at which the entries' own `ruleSet` changes. */
function listEntryRuleSets(segments) {
  let current = { start: -Infinity, ruleSet: undefined };
  const changes = [current];
  for (const { start, entry } of segments) {
    if (entry.ruleSet === current.ruleSet) continue;
    current = { start, ruleSet: entry.ruleSet };
    changes.push(current);
  }
  return changes;
}

/** Returns the rules in force from each `start`. An entry's own `ruleSet` overrides the others. */
export function listRulePeriods({ ruleSet, timeZone, ruleChanges = [] }, segments) {
  const datedRules = ruleChanges.map((rules) => ({
    ...rules,
    start: Date.parse(rules.effectiveFrom),
  }));
  const settings =
    datedRules.length > 0
      ? sortBy(datedRules, ['start', 'updatedAt'])
      : [{ start: -Infinity, ruleSet, timeZone }];
  const overrides = listEntryRuleSets(segments);
  const starts = uniq([...settings, ...overrides].map(({ start }) => start)).sort((a, b) => a - b);
  return starts.map((start) => {
    const rules = findPeriodAt(settings, start);
    return { ...rules, start, ruleSet: findPeriodAt(overrides, start).ruleSet ?? rules.ruleSet };
  });
}
