import { DAY_MS } from '../../values/time.js';
import { formatRested, getShortfallBand } from '../findings.js';
import { getCurrentRestMs } from '../remainingTimes.js';
import {
  REDUCED_DAILY_REST_MS,
  REGULAR_DAILY_REST_MS,
  SPLIT_REST_FIRST_PART_MS,
  SPLIT_REST_SECOND_PART_MS,
  REDUCED_WEEKLY_REST_MS,
} from './restLengths.js';
import { hasOverlap } from '../spans.js';
import { getRegularRestMs } from './shiftEnd.js';
import { listShifts } from './shifts.js';

const RULE = 'eu_daily_rest';
const REGULAR_BANDS = { SI: 10, VSI: 8.5 };
const REDUCED_BANDS = { SI: 8, VSI: 7 };

export const RULES_RESTORED_DAILY = [RULE, 'eu_daily_driving', 'eu_break', 'wt_break_6h'];

function explainShortfall(
  { start, end, windowEnd, rest, requiredRestMs, reducedRestsLeft },
  insideMs,
) {
  const window = formatRested(windowEnd - start);
  const sentences = [
    `You needed ${formatRested(requiredRestMs)} of rest within ${window} of starting your shift.`,
  ];
  if (reducedRestsLeft === 0 && requiredRestMs === REGULAR_DAILY_REST_MS) {
    sentences.push('You had used all 3 reduced rests.');
  }
  if (!rest || rest.isOngoing) {
    sentences.push(
      `A shift of ${formatRested(end - start)} leaves room for only ${formatRested(insideMs)}.`,
    );
  } else if (rest.end > windowEnd) {
    sentences.push(
      `You rested ${formatRested(rest.restMs)}, but only ${formatRested(insideMs)} of it fell within those ${window}.`,
    );
  } else {
    sentences.push(`You rested ${formatRested(rest.restMs)}.`);
  }
  return sentences.join(' ');
}

/** Article 8(2): only the rest inside the window counts, also when it begins a weekly rest. */
function findShortfall(log, shift) {
  const { rest, requiredRestMs, windowEnd } = shift;
  const insideMs = rest ? rest.insideMs : Math.max(0, windowEnd - log.now);
  if (insideMs >= requiredRestMs) return undefined;
  const end = rest?.end ?? log.now;
  const bands = requiredRestMs === REGULAR_DAILY_REST_MS ? REGULAR_BANDS : REDUCED_BANDS;
  return {
    rule: RULE,
    at: Math.min(windowEnd - requiredRestMs, end),
    start: shift.start,
    end,
    excessMs: requiredRestMs - insideMs,
    officialBand: getShortfallBand(insideMs, bands),
    explanation: explainShortfall(shift, insideMs),
  };
}

const listShortfalls = (log, shifts) =>
  shifts.map((shift) => findShortfall(log, shift)).filter(Boolean);

/** While a ferry rest is interrupted, a shortfall is provisional if resting again would clear it. */
function listFindings(log, shifts) {
  const findings = listShortfalls(log, shifts);
  const isAfterFerry = hasOverlap(log.listQualifiedSpans('ferry'), log.now - DAY_MS, log.now);
  if (!isAfterFerry || getCurrentRestMs(log) > 0) return findings;
  const activities = [...log.activities, { status: 'rest', start: log.now, end: log.now }];
  const finalFindings = listShortfalls(log, listShifts({ ...log, activities }));
  return findings.map((finding) => {
    if (finalFindings.some(({ start }) => start === finding.start)) return finding;
    const explanation = `${finding.explanation} Finish your ferry rest now, and this clears.`;
    return { ...finding, isProvisional: true, explanation };
  });
}

/** Reduced rests are counted from the last weekly rest. Returns -Infinity if the log has none. */
function getWeeklyRestStart(log, shifts) {
  const shift = shifts.findLast(({ rest }) => rest?.restMs >= REDUCED_WEEKLY_REST_MS);
  if (shift) return shift.rest.start;
  return shifts[0].start - log.start >= REDUCED_WEEKLY_REST_MS ? log.start : -Infinity;
}

function getLimit(log, shifts) {
  const { start, since, windowEnd, rest, firstPart, reducedRestsLeft } = shifts.at(-1);
  const restedMs = rest?.restMs ?? 0;
  const hasFirstPart = Boolean(firstPart) || restedMs >= SPLIT_REST_FIRST_PART_MS;
  const needsReduction = !hasFirstPart && reducedRestsLeft > 0;
  const deadline =
    windowEnd - (needsReduction ? REDUCED_DAILY_REST_MS : getRegularRestMs(hasFirstPart));
  // Ending this rest now would make it a reduced rest, and none is left.
  const isRestIncomplete = restedMs >= REDUCED_DAILY_REST_MS;
  return {
    rule: RULE,
    counts: 'elapsed',
    limitMs: deadline - start,
    remainingMs: isRestIncomplete ? 0 : deadline - log.now,
    since: needsReduction ? getWeeklyRestStart(log, shifts) : since,
  };
}

function listRestOptions(log, { rest, firstPart, requiredRestMs, windowEnd }) {
  const createOption = (kind, label, requiredMs, benefit, restores = RULES_RESTORED_DAILY) => {
    const outstandingMs = requiredMs - (rest?.restMs ?? getCurrentRestMs(log));
    return { kind, label, requiredMs, outstandingMs, restores, benefit };
  };
  const regularMs = getRegularRestMs(firstPart);
  const insideMs = rest?.insideMs ?? windowEnd - log.now;
  const maySplit = !firstPart && insideMs > SPLIT_REST_FIRST_PART_MS + SPLIT_REST_SECOND_PART_MS;
  return [
    maySplit &&
      createOption(
        'splitRestPart',
        'First part of a split rest',
        SPLIT_REST_FIRST_PART_MS,
        'A 9 h rest tonight then counts as a full one',
        [],
      ),
    requiredRestMs < regularMs &&
      createOption(
        'reducedDailyRest',
        'Reduced daily rest',
        requiredRestMs,
        'Starts a new shift and uses one reduced rest',
      ),
    createOption(
      'dailyRest',
      'Daily rest',
      regularMs,
      insideMs >= regularMs
        ? 'Starts a new shift with full daily driving'
        : 'Starts a new shift, but began too late to count as a full rest',
    ),
  ].filter(Boolean);
}

export function checkDailyRest(log, shifts) {
  const currentShift = shifts.at(-1);
  const restingShift = shifts.at(-2)?.rest.isOngoing ? shifts.at(-2) : currentShift;
  return {
    findings: listFindings(log, shifts),
    limits: [getLimit(log, shifts)],
    restOptions: listRestOptions(log, restingShift),
    allowances: { reducedRestsLeft: currentShift.reducedRestsLeft },
  };
}
