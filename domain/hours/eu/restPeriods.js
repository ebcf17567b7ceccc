// A weekly rest period can be counted in `firstWeek` or in `lastWeek`, not in both (Article 8(9)).
// A long rest holds several consecutive periods.
import { range } from 'es-toolkit';
import { UTC_CALENDAR } from '../calendar.js';
import { getLength } from '../spans.js';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from './restLengths.js';

const createPeriod = (rest, { start, end }, restMs, isRegular) => ({
  rest,
  start,
  end,
  restMs,
  isRegular,
  firstWeek: UTC_CALENDAR.getWeekIndex(start),
  lastWeek: UTC_CALENDAR.getWeekIndex(end - 1),
});

export function listRestPeriods(rest) {
  if (!rest.isRegularWeekly) return [createPeriod(rest, rest, rest.restMs, false)];

  const regularCount = Math.floor(rest.restMs / REGULAR_WEEKLY_REST_MS);
  const partMs = getLength(rest) / regularCount;
  const periods = range(regularCount).map((index) => {
    const start = rest.start + index * partMs;
    return createPeriod(rest, { start, end: start + partMs }, REGULAR_WEEKLY_REST_MS, true);
  });
  // 69 h are a regular and a reduced rest, in either order.
  const remainderMs = rest.restMs - REGULAR_WEEKLY_REST_MS;
  if (regularCount === 1 && remainderMs >= REDUCED_WEEKLY_REST_MS) {
    periods.push(createPeriod(rest, rest, remainderMs, false));
  }
  return periods;
}
