import { groupBy, keyBy, sortBy } from 'es-toolkit';
import { sumByCurrency } from '../values/amounts.js';
import { countDaysBetween, toPlainDate } from '../values/time.js';
import { calculateSessionClaim } from './detention.js';
import { omitDuplicateSessions } from './duplicateSessions.js';
import { getJobRevenue, isJobUnpaid } from './jobProfit.js';

/**
 * Returns `{ id, kind, job, amount, currency, owedSince }` for each unpaid load, owed since it
 * closed, and each sent claim, owed since it was sent. A claim also has its `session`.
 */
export function listReceivables(jobs, sessions) {
  const loads = jobs
    .filter(isJobUnpaid)
    .map((job) => ({
      id: job.id,
      kind: 'load',
      job,
      amount: getJobRevenue(job),
      currency: job.currency,
      owedSince: job.closedAt,
    }));
  const jobsById = keyBy(jobs, (job) => job.id);
  const claims = omitDuplicateSessions(sessions)
    .filter((session) => session.claimStatus === 'sent')
    .map((session) => ({
      id: session.id,
      kind: 'claim',
      job: jobsById[session.jobId],
      session,
      amount: calculateSessionClaim(session).claimAmount,
      currency: session.currency,
      owedSince: session.sentAt,
    }));
  return [...loads, ...claims.filter((claim) => Number(claim.amount) > 0)];
}

const normalizeName = (name = '') => name.toLowerCase().replace(/[\s.,]/g, '');

/** A broker is its MC number. A job without one joins the broker that has the same name. */
function groupByBroker(receivables) {
  const mcNumbersByName = new Map(
    receivables
      .filter(({ job }) => job?.brokerName && job.brokerMc)
      .map(({ job }) => [normalizeName(job.brokerName), job.brokerMc]),
  );
  return Object.entries(
    groupBy(receivables, ({ job }) => {
      const name = normalizeName(job?.brokerName);
      const mcNumber = job?.brokerMc ?? mcNumbersByName.get(name);
      return mcNumber ? `mc/${mcNumber}` : `name/${name}`;
    }),
  );
}

/** Returns `{ id, brokerName, brokerMc, totals, receivables }` for each broker, oldest debt first. */
export function listBrokerDebts(receivables, { today, timeZone }) {
  const agedReceivables = sortBy(receivables, [({ owedSince }) => Date.parse(owedSince)]).map(
    (receivable) => ({
      ...receivable,
      ageDays: Math.max(0, countDaysBetween(toPlainDate(receivable.owedSince, timeZone), today)),
    }),
  );
  return groupByBroker(agedReceivables).map(([id, brokerReceivables]) => ({
    id,
    brokerName: brokerReceivables.map(({ job }) => job?.brokerName).find(Boolean),
    brokerMc: brokerReceivables.map(({ job }) => job?.brokerMc).find(Boolean),
    totals: sumByCurrency(brokerReceivables),
    receivables: brokerReceivables,
  }));
}
