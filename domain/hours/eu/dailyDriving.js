import { HOUR_MS } from '../../values/time.js';
import { UTC_CALENDAR } from '../calendar.js';
import { formatWorked, getExcessBand } from '../findings.js';
import { findExcessStart } from '../spans.js';
import { listOpeningDays } from '../weeks.js';

// Article 6(1): 9 h between daily rests, and 10 h twice in a fixed week.
const RULE = 'eu_daily_driving';
const MAX_EXTENSION_COUNT = 2;
const STANDARD = {
  limitMs: 9 * HOUR_MS,
  bands: { SI: 10, VSI: 11, MSI: 13.5 },
  reason: 'The limit was 9 h, because you had used both 10-hour days that week.',
};
const EXTENDED = {
  limitMs: 10 * HOUR_MS,
  bands: { SI: 11, VSI: 12, MSI: 15 },
  reason: 'The limit is 10 h, even on an extended day.',
};

const createFinding = (shift, { limitMs, bands, reason }) => ({
  rule: RULE,
  at: findExcessStart(shift.activities, 'drive', shift.start, limitMs),
  start: shift.start,
  end: shift.end,
  excessMs: shift.driveMs - limitMs,
  officialBand: getExcessBand(shift.driveMs, bands),
  explanation: `You drove ${formatWorked(shift.driveMs)} between daily rests. ${reason}`,
});

const isExtended = ({ driveMs }) => driveMs > STANDARD.limitMs;

/** An extension belongs to the week in which its shift starts. */
export function checkDailyDriving(log, shifts) {
  const findings = [];
  let week = { end: -Infinity };
  let extensionCount;
  let allowance;
  for (const shift of shifts) {
    if (shift.start >= week.end) {
      week = UTC_CALENDAR.getWeek(UTC_CALENDAR.getWeekIndex(shift.start));
      extensionCount = listOpeningDays(log, week.index).filter(isExtended).length;
    }
    allowance = extensionCount < MAX_EXTENSION_COUNT ? EXTENDED : STANDARD;
    if (shift.driveMs > allowance.limitMs) findings.push(createFinding(shift, allowance));
    if (isExtended(shift)) extensionCount += 1;
  }

  const { driveMs, since } = shifts.at(-1);
  const limit = {
    rule: RULE,
    counts: 'drive',
    limitMs: allowance.limitMs,
    remainingMs: allowance.limitMs - driveMs,
    since: allowance === EXTENDED ? Math.min(since, week.start) : since,
  };
  const extensionsLeft = Math.max(0, MAX_EXTENSION_COUNT - extensionCount);
  return { findings, limits: [limit], allowances: { extensionsLeft } };
}
