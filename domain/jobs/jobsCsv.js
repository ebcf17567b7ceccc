import { groupBy } from 'es-toolkit';
import { formatCsv } from '../values/csv.js';
import { toPlainDate } from '../values/time.js';
import { sumPaidClaims } from './history.js';
import { calculateJobProfit } from './jobProfit.js';
import { formatCurrencyTotals } from './text.js';

const COLUMN_HEADERS = {
  closedOn: 'Closed',
  ref: 'Reference',
  brokerName: 'Broker',
  brokerMc: 'MC number',
  pickup: 'Pickup',
  drop: 'Drop',
  vehicleReg: 'Vehicle',
  outcome: 'Outcome',
  loadedDist: 'Loaded distance',
  deadheadDist: 'Deadhead',
  distanceUnit: 'Distance unit',
  currency: 'Currency',
  revenue: 'Revenue',
  fuelCost: 'Fuel',
  tolls: 'Tolls',
  other: 'Other costs',
  costs: 'Total costs',
  profit: 'Profit',
  paidClaims: 'Detention paid',
  paidOn: 'Paid on',
};

function formatPaidClaims(job, sessions) {
  const totals = sumPaidClaims(sessions);
  const isInJobCurrency = totals.every(({ currency }) => currency === job.currency);
  return isInJobCurrency ? totals[0]?.amount : formatCurrencyTotals(totals);
}

/** Formats closed `jobs`, one a row. The revenue and profit of an unpriced job stay empty. */
export function formatJobsCsv({ jobs, sessions, vehicles, timeZone }) {
  const sessionsByJobId = groupBy(sessions, (session) => session.jobId);
  const rows = jobs.map((job) => {
    const values = {
      ...job,
      ...(!job.isCancelled && job.costSheet),
      ...calculateJobProfit(job),
      closedOn: toPlainDate(job.closedAt, timeZone),
      vehicleReg: vehicles.find(({ id }) => id === job.vehicleId)?.reg,
      outcome: job.isCancelled ? 'Cancelled' : 'Delivered',
      paidClaims: sessionsByJobId[job.id] && formatPaidClaims(job, sessionsByJobId[job.id]),
    };
    return Object.keys(COLUMN_HEADERS).map((field) => values[field]);
  });
  return formatCsv(Object.values(COLUMN_HEADERS), rows);
}
