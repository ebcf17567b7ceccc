import { HOUR_MS } from '../../values/time.js';
import { checkWeeklyTotal } from '../weeks.js';

// Directive 2002/15/EC, Article 4(a).
const WEEK = {
  rule: 'wt_weekly_max',
  limitMs: 60 * HOUR_MS,
  bands: { SI: 65, VSI: 70 },
  verb: 'worked',
};

export const checkWeeklyWork = (log, weeks) => checkWeeklyTotal(log, weeks, WEEK);
