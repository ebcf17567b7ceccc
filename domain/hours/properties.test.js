import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import { buildLog, MONDAY_MORNING } from '../../tests/support/hours.js';
import { getCollection } from '../sync/collections.js';
import { addMinutes } from '../values/time.js';
import { createLocalCalendar, toDayIndex } from './calendar.js';
import { checkHours } from './checkHours.js';
import { toHoursInput } from './log/summary.js';
import { RULE_SETS } from './vocabulary.js';

const OPTIONS = { seed: 395, numRuns: 200 };
const TIME_ZONES = ['Europe/London', 'Europe/Athens', 'America/Chicago'];

const defineStep = (kinds, minMinutes, maxMinutes) =>
  fc
    .tuple(fc.constantFrom(...kinds), fc.integer({ min: minMinutes, max: maxMinutes }))
    .map(([kind, minutes]) => `${kind} 0:${minutes}`);

const defineSteps = (step, minLength, maxLength) =>
  fc.array(step, { minLength, maxLength, size: 'max' }).map((steps) => steps.join(', '));

const joinSteps = (...parts) => fc.tuple(...parts).map((steps) => steps.filter(Boolean).join(', '));

const REST_KINDS = ['rest', 'rest', 'rest:sleeper', 'rest:ferry', 'gap'];
const shiftStep = fc.oneof(
  { weight: 5, arbitrary: defineStep(['drive'], 5, 260) },
  { weight: 2, arbitrary: defineStep(['other', 'available'], 5, 180) },
  { weight: 3, arbitrary: defineStep(REST_KINDS, 10, 70) },
  { weight: 1, arbitrary: defineStep(REST_KINDS, 110, 540) },
);
const workday = joinSteps(defineSteps(shiftStep, 3, 8), defineStep(REST_KINDS, 500, 900));
const workweek = joinSteps(defineSteps(workday, 4, 6), defineStep(['rest'], 12 * 60, 60 * 60));

const defineInput = (minWeekCount, maxWeekCount) =>
  fc
    .record({
      ruleSet: fc.constantFrom('eu_561', 'eu_561', 'gb_domestic', 'us_70_8', 'us_60_7'),
      timeZone: fc.constantFrom(...TIME_ZONES),
      multiManning: fc.constantFrom(false, false, true),
      startMinute: fc.noBias(fc.nat(365 * 24 * 60)),
      steps: joinSteps(
        defineStep(['other'], 5, 30),
        defineSteps(workweek, minWeekCount, maxWeekCount),
        defineSteps(workday, 0, 6),
        defineSteps(shiftStep, 0, 6),
      ),
    })
    .map(({ steps, startMinute, ...options }) => ({
      ...options,
      ...buildLog(steps, addMinutes(MONDAY_MORNING, startMinute)),
    }));

const shortInput = defineInput(0, 2);

test('splitting an entry changes nothing', () => {
  const property = fc.property(shortInput, fc.nat(), fc.nat(100), (input, number, percent) => {
    const entry = input.entries[number % input.entries.length];
    const middle = addMinutes(
      entry.start,
      ((Date.parse(entry.end) - Date.parse(entry.start)) / 60_000 / 100) * percent,
    );
    const parts = [
      { ...entry, end: middle },
      { ...entry, id: 'second-part', start: middle },
    ];
    const entries = input.entries.flatMap((other) => (other === entry ? parts : other));
    assert.deepEqual(checkHours({ ...input, entries }), checkHours(input));
  });
  fc.assert(property, OPTIONS);
});

test('the order of overlapping entries changes nothing', () => {
  const property = fc.property(
    shortInput,
    workday,
    fc.func(fc.nat()),
    (input, steps, getSortKey) => {
      const otherPhoneEntries = buildLog(steps, input.entries[0].start).entries.map((entry) => ({
        ...entry,
        id: `other-${entry.id}`,
      }));
      const entries = [...input.entries, ...otherPhoneEntries];
      const shuffledEntries = sortBy(entries, [({ id }) => getSortKey(id)]);
      assert.deepEqual(
        checkHours({ ...input, entries: shuffledEntries }),
        checkHours({ ...input, entries }),
      );
    },
  );
  fc.assert(property, OPTIONS);
});

/** Moves `now` back by up to four days, so that it also falls inside daily and weekly rests. */
const truncatedInput = fc
  .tuple(defineInput(0, 6), fc.noBias(fc.nat(4 * 24 * 60)))
  .map(([input, minutes]) => {
    const now = addMinutes(input.now, -minutes);
    const entries = input.entries
      .filter(({ start }) => start < now)
      .map((entry) => ({ ...entry, end: entry.end < now ? entry.end : now }));
    return { ...input, entries, now };
  });

function listInfringementsAfter(input, steps) {
  const { entries, now } = buildLog(steps, input.now);
  return checkHours({ ...input, entries: [...input.entries, ...entries], now }).infringements;
}

/** Returns the infringements that appear or grow when `steps` replace `baselineSteps`. */
function listAddedInfringements(input, baselineSteps, steps) {
  const earlier = listInfringementsAfter(input, baselineSteps);
  return listInfringementsAfter(input, steps).filter(
    ({ id, excessMinutes }) =>
      !earlier.some((other) => other.id === id && other.excessMinutes >= excessMinutes),
  );
}

test('driving exactly the time left adds no infringement', () => {
  const property = fc.property(truncatedInput, (input) => {
    const { driveMinutes } = checkHours(input).remainingTimes;
    assert.deepEqual(listAddedInfringements(input, 'drive 0', `drive 0:${driveMinutes}`), []);
  });
  fc.assert(property, { ...OPTIONS, numRuns: 600 });
});

test('driving the time that a sleeper pair allows, and completing it, adds no infringement', () => {
  const shift = joinSteps(defineSteps(shiftStep, 1, 4), defineStep(['rest:sleeper'], 420, 590));
  const property = fc.property(shift, (steps) => {
    const input = { ruleSet: 'us_70_8', ...buildLog(steps) };
    const { pairedDriveMinutes, allowances } = checkHours(input).remainingTimes;
    const rest = `other 0:01, rest 0:${allowances.pairRestMinutes ?? 0}`;
    assert.deepEqual(
      listAddedInfringements(input, rest, `drive 0:${pairedDriveMinutes}, ${rest}`),
      [],
    );
  });
  fc.assert(property, OPTIONS);
});

test('driving one minute more than the time left adds one', () => {
  const property = fc.property(truncatedInput, (input) => {
    const { driveMinutes, limits } = checkHours(input).remainingTimes;
    const listAdded = (restHours) =>
      listAddedInfringements(
        input,
        `drive 0:${driveMinutes}, rest ${restHours}`,
        `drive 0:${driveMinutes + 1}, rest ${restHours}`,
      );
    // Compensation that starts too late is reported when it falls due.
    const isReportedLater = limits[0].rule === 'eu_weekly_rest_compensation';
    assert.notDeepEqual([...listAdded(0), ...(isReportedLater ? listAdded(100) : [])], []);
  });
  fc.assert(property, { ...OPTIONS, numRuns: 600 });
});

test('the months loaded at start-up give the same remaining times as the whole log', () => {
  const { startupMonthCount } = getCollection('dutyEntries');
  const periodStart = fc.constantFrom(undefined, '2027-01-04', '2027-04-05');
  const property = fc.property(defineInput(45, 55), periodStart, (input, agreedPeriodStart) => {
    const { ruleSet, timeZone, entries, now } = input;
    const firstMonth = DateTime.fromISO(now, { zone: 'utc' })
      .minus({ months: startupMonthCount - 1 })
      .toFormat('yyyy-MM');
    const logStart = entries[0].start;
    const ruleChanges = [
      { id: 'rules', effectiveFrom: logStart, ruleSet, timeZone, agreedPeriodStart },
    ];
    const openingBalance = { logStart, days: [] };
    const dutyLog = {
      entries: entries.filter(({ end }) => end >= firstMonth),
      ruleChanges,
      openingBalance,
      settings: { region: ruleSet.startsWith('us_') ? 'US' : 'UK_EU', timeZone },
    };
    assert.deepEqual(
      checkHours(toHoursInput(dutyLog, now)).remainingTimes,
      checkHours({ ruleChanges, openingBalance, entries, now }).remainingTimes,
    );
  });
  fc.assert(property, { ...OPTIONS, numRuns: 40 });
});

test('rules that apply from now change no infringement', () => {
  const newRules = fc.record({
    ruleSet: fc.constantFrom(...Object.keys(RULE_SETS)),
    timeZone: fc.constantFrom(...TIME_ZONES),
    dayStartHour: fc.nat(23),
    hasNightWorkAgreement: fc.boolean(),
    isInternational: fc.boolean(),
  });
  const property = fc.property(
    truncatedInput,
    newRules,
    ({ ruleSet, timeZone, ...input }, rules) => {
      const listInfringements = (...ruleChanges) =>
        checkHours({ ...input, ruleChanges })
          .infringements.filter(({ at }) => at < input.now)
          // `to` can be the end of the current week, which a new time zone moves.
          .map((infringement) => omit(infringement, ['to']));
      const oldRules = { effectiveFrom: MONDAY_MORNING, ruleSet, timeZone };
      assert.deepEqual(
        listInfringements(oldRules, { ...rules, effectiveFrom: input.now }),
        listInfringements(oldRules),
      );
    },
  );
  fc.assert(property, OPTIONS);
});

test('the time zone of the phone changes nothing', (context) => {
  context.after(() => {
    Settings.defaultZone = 'system';
  });
  const checkOnPhoneIn = (timeZone, input) => {
    process.env.TZ = timeZone;
    Settings.defaultZone = timeZone;
    return checkHours(input);
  };
  for (const input of fc.sample(shortInput, { ...OPTIONS, numRuns: 20 })) {
    assert.deepEqual(checkOnPhoneIn('Pacific/Auckland', input), checkOnPhoneIn('UTC', input));
  }
});

test('each day starts where luxon says, also around a clock change', () => {
  for (const timeZone of TIME_ZONES) {
    for (const dayStartHour of [0, 1, 2, 3, 12]) {
      const calendar = createLocalCalendar(() => ({ timeZone, dayStartHour }));
      for (const date of [
        '2027-03-14',
        '2027-03-15',
        '2027-03-28',
        '2027-07-01',
        '2027-10-31',
        '2027-11-07',
      ]) {
        const expected = DateTime.fromISO(`${date}T${String(dayStartHour).padStart(2, '0')}`, {
          zone: timeZone,
        });
        const start = DateTime.fromMillis(calendar.getDay(toDayIndex(date)).start, {
          zone: timeZone,
        });
        assert.equal(
          start.toISO({ includeOffset: false }),
          expected.toISO({ includeOffset: false }),
        );
      }
    }
  }
});
