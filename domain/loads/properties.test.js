import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { difference, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { MONDAY_MORNING } from '../../tests/support/hours.js';
import { buildDutyLog } from '../../tests/support/loads.js';
import { checkHours } from '../hours/checkHours.js';
import { RULE_SETS } from '../hours/vocabulary.js';
import { addMinutes, MINUTE_MS } from '../values/time.js';
import { planTrip } from './planTrip.js';

const OPTIONS = { seed: 561, numRuns: 50, unbiased: true };
const DAY_MINUTES = 24 * 60;
const TIME_ZONES = {
  UK_EU: ['Europe/London', 'Europe/Athens'],
  US: ['America/New_York', 'America/Los_Angeles'],
};
const EXPECTED_REST_KINDS = {
  eu_561: ['break', 'dailyRest', 'reducedDailyRest', 'reducedWeeklyRest', 'renewal', 'weeklyRest'],
  gb_domestic: ['dailyRest'],
  us_70_8: ['break', 'dailyRest', 'renewal', 'weeklyRest'],
  us_60_7: ['break', 'dailyRest', 'renewal', 'weeklyRest'],
};

const defineMinutes = (min, max) => fc.integer({ min, max });
const defineStep = (kinds, min, max) =>
  fc
    .tuple(fc.constantFrom(...kinds), defineMinutes(min, max))
    .map(([kind, minutes]) => `${kind} 0:${minutes}`);
const defineList = (item, minLength, maxLength) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

const regularDay = fc.tuple(
  defineStep(['other'], 10, 60),
  defineStep(['drive'], 60, 270),
  defineStep(['rest'], 45, 70),
  defineStep(['drive'], 30, 270),
  defineStep(['other', 'available'], 5, 60),
  defineStep(['rest', 'rest:sleeper'], 12 * 60, 15 * 60),
);
const irregularDay = fc.tuple(
  defineList(
    fc.oneof(
      defineStep(['drive'], 5, 280),
      defineStep(['drive', 'other', 'available'], 5, 240),
      defineStep(['rest', 'gap'], 10, 50),
    ),
    3,
    8,
  ),
  defineStep(['rest', 'rest:sleeper', 'rest:ferry', 'gap'], 7 * 60, 13 * 60),
);

/** Up to nine weeks, which end at any point of the last one. */
function defineHistory(day) {
  const week = fc.tuple(defineList(day, 4, 6), defineStep(['rest'], 12 * 60, 55 * 60));
  return fc.tuple(defineList(week, 0, 8), week, fc.nat()).map(([weeks, lastWeek, number]) => {
    const lastSteps = lastWeek.flat(Infinity);
    const stepCount = 1 + (number % lastSteps.length);
    return [...weeks.flat(Infinity), ...lastSteps.slice(0, stepCount)].join(', ');
  });
}

const defineCase = (ruleSet) =>
  fc.record({
    history: fc.oneof(defineHistory(regularDay), defineHistory(fc.oneof(regularDay, irregularDay))),
    rules: fc.record({
      ruleSet: fc.constant(ruleSet),
      timeZone: fc.constantFrom(...TIME_ZONES[RULE_SETS[ruleSet].region]),
      start: fc.nat(365 * DAY_MINUTES).map((minutes) => addMinutes(MONDAY_MORNING, minutes)),
      hasNightWorkAgreement: fc.boolean(),
      isInternational: fc.boolean(),
    }),
    freeMinutes: fc.oneof(fc.constant(0), defineMinutes(1, 3 * DAY_MINUTES)),
    pickupMinutes: fc.option(defineMinutes(1, 3 * DAY_MINUTES), { freq: 2 }),
    trip: fc.record({
      statusUntilFree: fc.constantFrom('drive', 'other', 'rest'),
      deadheadMinutes: defineMinutes(0, 6 * 60),
      dockWaitMinutes: defineMinutes(0, 5 * 60),
      loadingMinutes: defineMinutes(0, 4 * 60),
      loadedMinutes: fc.oneof(defineMinutes(10, 12 * 60), defineMinutes(12 * 60, 100 * 60)),
    }),
  });

function planCase(input) {
  const { history, rules, freeMinutes, pickupMinutes } = input;
  const { dutyLog, now } = buildDutyLog(history, rules);
  const freeAt = addMinutes(now, freeMinutes);
  const pickupAt = pickupMinutes && addMinutes(freeAt, pickupMinutes);
  const trip = { ...input.trip, freeAt, pickupAt };
  return { dutyLog, now, trip, plan: planTrip(dutyLog, trip, now), message: JSON.stringify(input) };
}

function checkSteps({ dutyLog: { entries, ruleChanges }, now }, steps) {
  const loggedEntries = entries.map((entry) => ({ ...entry, end: entry.end ?? now }));
  const end = steps.at(-1)?.end ?? now;
  return checkHours({ ruleChanges, entries: [...loggedEntries, ...steps], now: end }).infringements;
}

/** Checks the log, `steps` and a long rest, which brings out the rules judged at a shift's end. */
function listInfringements(item, steps) {
  const start = steps.at(-1)?.end ?? item.now;
  const end = addMinutes(item.plan.arrivalAt, 5 * DAY_MINUTES);
  return checkSteps(item, [...steps, { status: 'rest', start, end }]);
}

const hasLegalLog = (item) =>
  checkSteps(item, []).length === 0 && listInfringements(item, []).length === 0;

const sumStepMinutes = ({ steps }, kind) =>
  sumBy(
    steps.filter((step) => step.kind === kind),
    ({ start, end }) => (Date.parse(end) - Date.parse(start)) / MINUTE_MS,
  );

for (const ruleSet of Object.keys(RULE_SETS)) {
  describe(ruleSet, () => {
    const cases = fc.sample(defineCase(ruleSet), OPTIONS).map(planCase);

    test('every trip planned after a legal log passes checkHours', () => {
      const legalCases = cases.filter(hasLegalLog);
      assert.ok(legalCases.length >= cases.length / 5);
      for (const item of legalCases) {
        assert.deepEqual(listInfringements(item, item.plan.steps), [], item.message);
      }
    });

    test('a trip adds no infringement that resting would have avoided', () => {
      for (const item of cases) {
        const unavoidableIds = listInfringements(item, []).map(({ id }) => id);
        const added = listInfringements(item, item.plan.steps).filter(
          ({ id, at }) => at >= item.now && !unavoidableIds.includes(id),
        );
        assert.deepEqual(added, [], item.message);
      }
    });

    test('the steps run without a gap from now until the arrival', () => {
      for (const { plan, now, message } of cases) {
        const starts = plan.steps.map(({ start }) => start);
        const ends = plan.steps.map(({ end }) => end);
        assert.deepEqual([...starts, plan.arrivalAt], [now, ...ends], message);
      }
    });

    test('the steps hold all the work of the trip', () => {
      for (const { plan, trip, message } of cases) {
        for (const kind of ['deadhead', 'dockWait', 'loading', 'loaded']) {
          assert.equal(sumStepMinutes(plan, kind), trip[`${kind}Minutes`], message);
        }
      }
    });

    // Night work is left out: docs/rules/load-evaluation.md says what a later start can gain there.
    test('leaving later never arrives sooner', () => {
      const property = fc.property(
        defineCase(ruleSet),
        defineMinutes(1, DAY_MINUTES),
        (input, delayMinutes) => {
          const rules = { ...input.rules, hasNightWorkAgreement: true };
          const { dutyLog, now, trip, plan } = planCase({ ...input, rules, freeMinutes: 0 });
          const laterTrip = {
            ...trip,
            statusUntilFree: 'rest',
            freeAt: addMinutes(now, delayMinutes),
          };
          const laterPlan = planTrip(dutyLog, laterTrip, now);
          const missesPickup = Boolean(trip.pickupAt) && laterPlan.pickupArrivalAt > trip.pickupAt;
          assert.ok(missesPickup || plan.arrivalAt <= laterPlan.arrivalAt);
        },
      );
      fc.assert(property, { ...OPTIONS, numRuns: 15, endOnFailure: true });
    });

    test('the generated trips include breaks, daily and weekly rests', () => {
      const restKinds = cases.flatMap(({ plan }) => plan.steps.map(({ restKind }) => restKind));
      assert.deepEqual(difference(EXPECTED_REST_KINDS[ruleSet], restKinds), []);
    });
  });
}
