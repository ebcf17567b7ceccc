import { HOUR_MS, MINUTE_MS } from '../../values/time.js';

// Article 7.
export const BREAK_MS = 45 * MINUTE_MS;

// Article 4(g).
export const REGULAR_DAILY_REST_MS = 11 * HOUR_MS;
export const REDUCED_DAILY_REST_MS = 9 * HOUR_MS;
export const SPLIT_REST_FIRST_PART_MS = 3 * HOUR_MS;
export const SPLIT_REST_SECOND_PART_MS = 9 * HOUR_MS;

// Article 4(h).
export const REGULAR_WEEKLY_REST_MS = 45 * HOUR_MS;
export const REDUCED_WEEKLY_REST_MS = 24 * HOUR_MS;
