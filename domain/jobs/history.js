import { sortBy } from 'es-toolkit';
import { sumByCurrency } from '../values/amounts.js';
import { toDateTime, toInstant } from '../values/time.js';
import { calculateSessionClaim } from './detention.js';
import { omitDuplicateSessions } from './duplicateSessions.js';
import { calculateJobProfit } from './jobProfit.js';

/** Returns the instants `{ from, to }` of the week (from Monday) or month `offset` after `now`. */
export function getJobPeriod({ unit, offset, now, timeZone }) {
  const start = toDateTime(now, timeZone)
    .startOf(unit)
    .plus({ [unit]: offset });
  return { from: toInstant(start.toMillis()), to: toInstant(start.endOf(unit).toMillis()) };
}

/** Returns the closed `jobs`, latest first. With `period`, only those closed in it. */
export function listClosedJobs(jobs, period) {
  const from = period ? Date.parse(period.from) : -Infinity;
  const to = period ? Date.parse(period.to) : Infinity;
  const isInPeriod = (timestamp) => timestamp >= from && timestamp <= to;
  return sortBy(
    jobs.filter((job) => job.state === 'closed' && isInPeriod(Date.parse(job.closedAt))),
    [(job) => -Date.parse(job.closedAt)],
  );
}

/** Returns `{ amount, currency }` for each currency in which claims of `sessions` were paid. */
export const sumPaidClaims = (sessions) =>
  sumByCurrency(
    omitDuplicateSessions(sessions)
      .filter((session) => session.claimStatus === 'paid' && session.ratePerHour)
      .map((session) => ({
        amount: calculateSessionClaim(session).claimAmount,
        currency: session.currency,
      })),
  );

/** Each total is a list of `{ amount, currency }`. Unpriced jobs are counted, and never summed. */
export function calculateJobTotals(jobs, sessions) {
  const results = jobs
    .map((job) => ({ ...calculateJobProfit(job), currency: job.currency }))
    .filter((result) => result.revenue);
  const sumField = (field) =>
    sumByCurrency(
      results.map((result) => ({ amount: result[field] ?? 0, currency: result.currency })),
    );
  const jobIds = new Set(jobs.map((job) => job.id));
  return {
    revenue: sumField('revenue'),
    costs: sumField('costs'),
    profit: sumField('profit'),
    paidClaims: sumPaidClaims(sessions.filter((session) => jobIds.has(session.jobId))),
    unpricedCount: jobs.length - results.length,
    uncostedCount: results.filter((result) => !result.costs).length,
  };
}
