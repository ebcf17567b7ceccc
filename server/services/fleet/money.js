import { setImmediate } from 'node:timers/promises';
import {
  calculateFleetJobProfit,
  calculateSessionClaim,
  listRecentMonths,
  omitDuplicateSessions,
  summarizeFleetMoney,
} from '@haulworthy/domain';
import { chunk, groupBy, keyBy } from 'es-toolkit';
import { listFleetDrivers } from '../../repositories/fleetMemberships.js';
import {
  listClosedFleetJobs,
  listPaidClaims,
  listPayments,
  listUnpaidInvoices,
} from '../../repositories/fleetMoney.js';
import { listFleetVehicles } from '../../repositories/fleetVehicles.js';
import { getFleetToday } from './today.js';

const JOB_BATCH_SIZE = 500;

async function listJobResults(database, fleet, firstDate) {
  const drivers = keyBy(await listFleetDrivers(database, fleet.id), ({ userId }) => userId);
  const vehicles = keyBy(await listFleetVehicles(database, fleet.id), ({ id }) => id);
  const toResult = (job) => ({
    ...calculateFleetJobProfit(job),
    currency: job.currency,
    month: job.month,
    userId: job.userId,
    driverName: drivers[job.userId]?.name ?? 'You',
    truckReg: vehicles[job.vehicleId]?.reg ?? 'Other vehicles',
  });
  const results = [];
  for (const jobs of chunk(await listClosedFleetJobs(database, fleet, firstDate), JOB_BATCH_SIZE)) {
    results.push(...jobs.map(toResult));
    // Other requests run between the batches of a large fleet.
    await setImmediate();
  }
  return results;
}

export async function getFleetMoney({ pool }, fleet, monthCount) {
  const today = getFleetToday(fleet);
  const months = listRecentMonths(today, monthCount);
  const firstDate = `${months[0]}-01`;
  const claimsByUser = groupBy(
    await listPaidClaims(pool, fleet.id, firstDate),
    ({ userId }) => userId,
  );
  const paidClaims = Object.values(claimsByUser).flatMap((claims) => omitDuplicateSessions(claims));
  const claimPayments = paidClaims.map((session) => ({
    ...session,
    amount: calculateSessionClaim(session).claimAmount,
  }));
  return summarizeFleetMoney({
    jobs: await listJobResults(pool, fleet, firstDate),
    payments: [...(await listPayments(pool, fleet.id, firstDate)), ...claimPayments],
    unpaidInvoices: await listUnpaidInvoices(pool, fleet.id),
    months,
    today,
  });
}
