import { groupBy, orderBy, range, uniq } from 'es-toolkit';
import { sumAmounts } from '../values/amounts.js';
import { countDaysBetween, toDateTime } from '../values/time.js';

const INVOICE_AGE_BANDS = [
  { label: 'Up to 30 days', maxDayCount: 30 },
  { label: '31 to 60 days', maxDayCount: 60 },
  { label: '61 to 90 days', maxDayCount: 90 },
  { label: 'Over 90 days', maxDayCount: Infinity },
];

const sumField = (items, field) => sumAmounts(items.map((item) => item[field] ?? 0));

/** Returns the last `monthCount` months as "2027-01", oldest first. */
export const listRecentMonths = (today, monthCount) =>
  range(1 - monthCount, 1).map((offset) =>
    toDateTime(today, 'UTC').plus({ months: offset }).toFormat('yyyy-MM'),
  );

function listProfitsBy(jobs, idField, labelField) {
  const groups = Object.values(groupBy(jobs, (job) => job[idField])).map((group) => ({
    label: group[0][labelField],
    profit: sumField(group, 'profit'),
  }));
  return orderBy(groups, [({ profit }) => Number(profit)], ['desc']);
}

function listInvoiceAges(invoices, today) {
  const findBand = ({ issuedOn }) =>
    INVOICE_AGE_BANDS.find(({ maxDayCount }) => countDaysBetween(issuedOn, today) <= maxDayCount);
  return INVOICE_AGE_BANDS.map((band) => ({
    label: band.label,
    amount: sumField(
      invoices.filter((invoice) => findBand(invoice) === band),
      'amount',
    ),
  }));
}

function summarizeCurrency({ jobs, payments, unpaidInvoices, months, today }) {
  const pricedJobs = jobs.filter(({ revenue }) => revenue);
  const jobsByMonth = groupBy(jobs, ({ month }) => month);
  const paymentsByMonth = groupBy(payments, ({ paidOn }) => paidOn.slice(0, 7));
  return {
    revenue: sumField(pricedJobs, 'revenue'),
    costs: sumField(pricedJobs, 'costs'),
    profit: sumField(pricedJobs, 'profit'),
    unpricedCount: jobs.length - pricedJobs.length,
    uncostedCount: pricedJobs.filter(({ costs }) => !costs).length,
    months: months.map((month) => ({
      month,
      profit: sumField(jobsByMonth[month] ?? [], 'profit'),
      cashIn: sumField(paymentsByMonth[month] ?? [], 'amount'),
      cashOut: sumField(jobsByMonth[month] ?? [], 'costs'),
    })),
    trucks: listProfitsBy(pricedJobs, 'truckReg', 'truckReg'),
    drivers: listProfitsBy(pricedJobs, 'userId', 'driverName'),
    unpaidAmount: sumField(unpaidInvoices, 'amount'),
    invoiceAges: listInvoiceAges(unpaidInvoices, today),
  };
}

/**
 * Returns one summary for each currency. `jobs` are results of `calculateFleetJobProfit`, each with
 * `{ currency, month, userId, driverName, truckReg }`. `payments` are `{ currency, amount, paidOn }`
 * and `unpaidInvoices` are `{ currency, amount, issuedOn }`.
 */
export function summarizeFleetMoney({ jobs, payments, unpaidInvoices, months, today }) {
  const currencies = uniq([...jobs, ...payments, ...unpaidInvoices].map((item) => item.currency));
  return currencies.sort().map((currency) => {
    const filterItems = (items) => items.filter((item) => item.currency === currency);
    const summary = summarizeCurrency({
      jobs: filterItems(jobs),
      payments: filterItems(payments),
      unpaidInvoices: filterItems(unpaidInvoices),
      months,
      today,
    });
    return { currency, ...summary };
  });
}
