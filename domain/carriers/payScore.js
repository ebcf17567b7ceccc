import { clamp, groupBy, meanBy } from 'es-toolkit';

export const MIN_RATER_COUNT = 3;

const MAX_POINTS = 100;
const MIN_PAID_POINTS = 20;
const PROMPT_PAYMENT_DAYS = 30;
const POINTS_PER_LATE_DAY = 2;

function getPoints({ paid, daysToPay }) {
  if (!paid) return 0;
  const points = MAX_POINTS - (daysToPay - PROMPT_PAYMENT_DAYS) * POINTS_PER_LATE_DAY;
  return clamp(points, MIN_PAID_POINTS, MAX_POINTS);
}

const groupByRater = (ratings) => Object.values(groupBy(ratings, ({ userId }) => userId));

/** Averages each user's ratings first, so that a user with many jobs weighs as much as any other. */
const averageByRater = (ratings, getValue) =>
  Math.round(meanBy(groupByRater(ratings), (userRatings) => meanBy(userRatings, getValue)));

/**
 * `ratings` are one broker's `{ userId, paid, daysToPay }`. Below MIN_RATER_COUNT users the result
 * has only the counts, which also keeps a single user's rating private.
 */
export function calculatePayScore(ratings) {
  const counts = { ratingCount: ratings.length, raterCount: groupByRater(ratings).length };
  if (counts.raterCount < MIN_RATER_COUNT) return counts;
  const paidRatings = ratings.filter(({ paid }) => paid);
  return {
    ...counts,
    score: averageByRater(ratings, getPoints),
    paidPercent: averageByRater(ratings, ({ paid }) => (paid ? 100 : 0)),
    ...(paidRatings.length > 0 && {
      averageDaysToPay: averageByRater(paidRatings, ({ daysToPay }) => daysToPay),
    }),
  };
}

/** Returns `{ label, tone }` for a `score` from 0 to 100. */
export function describePayScore(score) {
  if (score >= 80) return { label: 'Pays well', tone: 'success' };
  if (score >= 50) return { label: 'Mixed record', tone: 'warning' };
  return { label: 'Pays badly', tone: 'danger' };
}
