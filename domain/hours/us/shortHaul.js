// A short-haul exception applies only to a shift for which the driver declares it. The declaration
// stands for what no log shows: the distance, and the return to the reporting location.
import { HOUR_MS } from '../../values/time.js';
import { getLength, hasOverlap } from '../spans.js';
import { RESTART_MS } from './cycle.js';
import { STANDARD_WINDOW_MS } from './intervals.js';

const LOOKBACK_DAY_COUNT = 7;

// The driver is released within `windowMs`. `maxLongDayCount` limits the shifts over 14 h.
const EXCEPTIONS = {
  // 395.1(e)(1)
  air_mile: { windowMs: 14 * HOUR_MS, waivesBreak: true, maxLongDayCount: Infinity },
  // 395.1(e)(2)
  non_cdl: { windowMs: 16 * HOUR_MS, waivesBreak: true, maxLongDayCount: 2, mayStayOnDuty: true },
  // 395.1(o)
  sixteen_hour: { windowMs: 16 * HOUR_MS, waivesBreak: false, maxLongDayCount: 1 },
};

/** Sets `shortHaul`, as `{ windowMs, waivesBreak }`, on each of `shifts` that qualifies. */
export function applyShortHaul(log, shifts) {
  for (const [kind, exception] of Object.entries(EXCEPTIONS)) {
    const declaredSpans = log.listSpans((entry) => entry.details?.shortHaul === kind);
    if (declaredSpans.length === 0) continue;
    let longDayIndexes = [];
    for (const shift of shifts) {
      if (shift.openingReset && getLength(shift.openingReset) >= RESTART_MS) longDayIndexes = [];
      if (!hasOverlap(declaredSpans, shift.start, shift.end)) continue;

      const releasedAt = shift.activities.findLast(({ status }) => status !== 'rest').end;
      const tourMs = releasedAt - shift.start;
      if (tourMs > exception.windowMs && !exception.mayStayOnDuty) continue;
      const dayIndex = log.calendar.getDayIndex(shift.start);
      longDayIndexes = longDayIndexes.filter((index) => dayIndex - index < LOOKBACK_DAY_COUNT);
      const mayBeLong = longDayIndexes.length < exception.maxLongDayCount;
      if (mayBeLong && tourMs > STANDARD_WINDOW_MS) longDayIndexes.push(dayIndex);
      const windowMs = mayBeLong ? exception.windowMs : STANDARD_WINDOW_MS;
      shift.shortHaul = { windowMs, waivesBreak: exception.waivesBreak };
    }
  }
}
