// The 11-hour limit and the 14-hour window.
import { minBy } from 'es-toolkit';
import { MINUTE_MS } from '../../values/time.js';
import { formatRested, formatWorked } from '../findings.js';
import { getCurrentRestMs } from '../remainingTimes.js';
import { getLength, sumActivities } from '../spans.js';
import { RESET_MS } from './shifts.js';
import { choosePairing, getSecondPeriod, MIN_SLEEPER_MS } from './splitSleeper.js';
import { STANDARD_DRIVING_MS, STANDARD_WINDOW_MS } from './intervals.js';

const DRIVING_RULE = 'us_driving_11h';
const WINDOW_RULE = 'us_window_14h';

const EXPLAINERS = {
  [DRIVING_RULE]: (total, limit) =>
    `You drove ${total} without 10 h off duty or a full sleeper pair. The limit is ${limit}.`,
  [WINDOW_RULE]: (total, limit) =>
    `You were still driving ${total} into your shift. Driving must stop after ${limit}, and breaks do not pause that clock.`,
};

function createFinding(rule, { limitMs, violation }, start) {
  const explanation = EXPLAINERS[rule](
    formatWorked(limitMs + violation.excessMs),
    formatWorked(limitMs),
  );
  return { rule, start, ...violation, explanation };
}

function listFindings(intervals) {
  const findings = [];
  for (const { driving, window, point } of intervals) {
    if (driving.violation) findings.push(createFinding(DRIVING_RULE, driving, point));
    if (window.violation) findings.push(createFinding(WINDOW_RULE, window, point));
  }
  return findings;
}

const createFutureReset = (now, sleeperMs) => ({ start: now, end: now + RESET_MS, sleeperMs });

const formatSecondPeriod = ({ requiredMs, needsSleeper }) =>
  `${formatWorked(requiredMs)} ${needsSleeper ? 'in the sleeper berth' : 'off duty'}`;

/** In the open shift, a finding is provisional if completing a sleeper pair would remove it. */
function listOpenShiftFindings(context, now) {
  const findings = listFindings(choosePairing(context));
  if (findings.length === 0) return findings;
  const bestCase = choosePairing(context, createFutureReset(now, RESET_MS));
  const { pair } = bestCase.at(-1);
  if (!pair) return findings;

  const finalFindings = listFindings(bestCase);
  const remedy = `Take ${formatSecondPeriod(getSecondPeriod(pair.first))} to complete your sleeper pair, and this clears.`;
  return findings.map((finding) => {
    const isFinal = finalFindings.some(
      ({ rule, at, end }) => rule === finding.rule && at < finding.end && end > finding.at,
    );
    if (isFinal) return finding;
    return { ...finding, isProvisional: true, explanation: `${finding.explanation} ${remedy}` };
  });
}

const getRemainingMs = ({ limitMs, totalMs }) => limitMs - totalMs;

/** `pairedInterval` is what `interval` becomes once the outstanding sleeper pair is complete. */
function listLimits(shift, interval, pairedInterval) {
  const since = interval.previous?.pair.first.start ?? shift.since;
  const createLimit = (rule, counts, counterName) => ({
    rule,
    counts,
    limitMs: interval[counterName].limitMs,
    remainingMs: getRemainingMs(interval[counterName]),
    pairedMs: pairedInterval.pair && getRemainingMs(pairedInterval[counterName]),
    since,
  });
  return [
    createLimit(DRIVING_RULE, 'drive', 'driving'),
    createLimit(WINDOW_RULE, 'elapsed', 'window'),
  ];
}

function createPairOption(log, shift, first) {
  const restedMs = getCurrentRestMs(log);
  const secondPeriod = getSecondPeriod(first);
  const { needsSleeper, requiredMs } = secondPeriod;
  let outstandingMs = requiredMs - restedMs;
  const currentRest = shift.rests.find((rest) => rest.end === log.now);
  if (needsSleeper && !(currentRest?.sleeperMs >= MIN_SLEEPER_MS)) {
    const sleeperSpan = log.listQualifiedSpans('sleeper').at(-1);
    const sleptMs = sleeperSpan?.end === log.now ? getLength(sleeperSpan) : 0;
    outstandingMs = Math.max(outstandingMs, MIN_SLEEPER_MS - sleptMs);
  }
  const windowMs = STANDARD_WINDOW_MS - (log.now - restedMs - first.end);
  const drivenMs = sumActivities(shift.activities, first.end, log.now).driveMs;
  const driveMs = Math.min(windowMs, STANDARD_DRIVING_MS - drivenMs);
  if (driveMs <= 0) return undefined;
  return {
    kind: 'sleeperPair',
    label: 'Sleeper pair',
    requiredMs,
    outstandingMs,
    needsSleeper,
    restores: ['us_break_30m'],
    benefit: `${formatSecondPeriod(secondPeriod)} leaves ${formatRested(driveMs)} of driving within ${formatRested(windowMs)}`,
  };
}

function listRestOptions(log, shift) {
  const pairOptions = shift.rests
    .filter((rest) => rest.end < log.now && log.now - rest.end < STANDARD_WINDOW_MS + RESET_MS)
    .reverse()
    .map((first) => createPairOption(log, shift, first))
    .filter(Boolean);
  const reset = {
    kind: 'dailyRest',
    label: '10-hour reset',
    requiredMs: RESET_MS,
    outstandingMs: RESET_MS - getCurrentRestMs(log),
    restores: [DRIVING_RULE, WINDOW_RULE, 'us_break_30m'],
    benefit: 'Gives 11 h of driving within 14 h',
  };
  return [minBy(pairOptions, (option) => option.outstandingMs), reset].filter(Boolean);
}

export function checkShiftLimits(log, shifts) {
  const adverseSpans = log.listSpans(
    (entry) => entry.statusQualifier === 'adverse' || entry.details?.adverse,
  );
  const closedIntervals = [];
  for (const shift of shifts.slice(0, -1)) {
    for (const interval of choosePairing({ shift, adverseSpans }, shift.closingReset))
      closedIntervals.push(interval);
  }
  const context = { shift: shifts.at(-1), adverseSpans };
  const currentInterval = choosePairing(context).at(-1);
  // Any later reset pairs with 7 h in the sleeper berth, which then pause the window.
  const pairedInterval = choosePairing(context, createFutureReset(log.now, 0)).at(-1);
  const { pair } = pairedInterval;
  return {
    calculationPoint: currentInterval.point,
    findings: [...listFindings(closedIntervals), ...listOpenShiftFindings(context, log.now)],
    limits: listLimits(context.shift, currentInterval, pairedInterval),
    allowances: pair && {
      pairRestMinutes: Math.ceil(getSecondPeriod(pair.first).requiredMs / MINUTE_MS),
    },
    restOptions: listRestOptions(log, context.shift),
  };
}
