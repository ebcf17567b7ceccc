import { pick } from 'es-toolkit';
import { calculateSessionClaim } from '../jobs/detention.js';
import { getJobRevenue } from '../jobs/jobProfit.js';
import { formatJobRoute } from '../jobs/text.js';
import { formatMoney } from '../values/money.js';
import { formatDuration, MINUTE_MS, toPlainDate } from '../values/time.js';

export const EMPTY_INVOICE_LINE = { desc: '', qty: 1, unit: '' };

const DEFAULT_TERMS_DAYS = 30;
const REGION_DEFAULTS = {
  UK_EU: { format: 'uk_vat', taxPct: 20 },
  US: { format: 'us_freight', taxPct: 0 },
};
const REPEATED_FIELDS = [
  'format',
  'termsDays',
  'terms',
  'paymentDetails',
  'supplierName',
  'supplierAddress',
  'supplierVatNumber',
  'supplierRegistration',
];

/** Returns the form values of a blank invoice, with the supplier's details of `previousInvoice`. */
export function createInvoiceDraft({ settings, today, previousInvoice = {} }) {
  // A VAT exemption is for one supply, so its rate of 0 is not repeated.
  const repeatedFields = previousInvoice.noVatReason
    ? REPEATED_FIELDS
    : [...REPEATED_FIELDS, 'taxPct'];
  return {
    ...REGION_DEFAULTS[settings.region],
    currency: settings.currency,
    supplierName: settings.company,
    suppliedOn: today,
    termsDays: DEFAULT_TERMS_DAYS,
    lines: [EMPTY_INVOICE_LINE],
    ...pick(previousInvoice, repeatedFields),
  };
}

const toJobCharge = (job) => ({
  desc: `${job.isCancelled ? 'Cancellation fee' : 'Freight'}: ${formatJobRoute(job)}`,
  amount: getJobRevenue(job) ?? undefined,
  currency: job.currency,
  source: { kind: 'job', driverId: job.driverId, recordId: job.id },
});

function toClaimCharge(session, driverId) {
  const { billableMs, claimAmount, isCapped } = calculateSessionClaim(session);
  const duration = formatDuration(billableMs / MINUTE_MS);
  const rate = formatMoney(session.ratePerHour, session.currency);
  return {
    desc: `Detention at ${session.facility}: ${duration} at ${rate} an hour${isCapped ? ', capped' : ''}`,
    amount: claimAmount,
    currency: session.currency,
    source: { kind: 'claim', driverId, recordId: session.id },
  };
}

/**
 * Returns `{ desc, amount, currency, source }` for `job`, if `job.isBillable`, and for each of
 * its uninvoiced claims `sessions`. A charge in a second currency waits for the next invoice.
 */
export function listJobCharges(job, sessions) {
  const charges = [
    ...(job.isBillable ? [toJobCharge(job)] : []),
    ...sessions.map((session) => toClaimCharge(session, job.driverId)),
  ];
  return charges.filter(({ currency }) => currency === charges[0].currency);
}

/** Returns `draft` filled from `job`, which has the `charges` of `listJobCharges`. */
export function addJobToInvoiceDraft(draft, job, timeZone) {
  // A freight bill shows the day of shipment, and a VAT invoice the day the service was completed.
  const suppliedAt = draft.format === 'us_freight' ? (job.startedAt ?? job.closedAt) : job.closedAt;
  return {
    ...draft,
    currency: job.charges[0].currency,
    customerName: job.brokerName,
    reference: job.ref,
    origin: job.pickup,
    destination: job.drop,
    suppliedOn: toPlainDate(suppliedAt, timeZone),
    lines: job.charges.map(({ desc, amount = '', source }) => ({
      desc,
      qty: 1,
      unit: amount,
      source,
    })),
  };
}
