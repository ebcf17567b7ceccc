import { countDaysBetween } from '@haulworthy/domain';
import { partition, sortBy } from 'es-toolkit';
import { COVERAGE_KINDS } from './coverages.js';
import { parseDate, parseDollars } from './formats.js';

// For this long after a cancellation, the carrier dataset's totals may still count the policy.
const TOTALS_DELAY_DAYS = 7;

// BMC-35 and BMC-36 are cancellation notices, although their rows show an amount like a policy's.
const isNotice = (row) => /-3[56]$/.test(row.ins_form_code);

const isExcess = (row) => row.ins_class_code === 'E';

const getPolicyNumber = (row) => row.policy_no?.replace(/\W/g, '').toUpperCase();

/** A policy that was filed again after its cancellation was received is a replacement. */
function cancelsPolicy({ row, date }, policy) {
  if (getPolicyNumber(row) !== getPolicyNumber(policy)) return false;
  if (parseDate(policy.effective_date) >= date) return false;
  const column = isNotice(row) ? 'trans_date' : 'effective_date';
  return !(parseDate(policy[column]) > parseDate(row[column]));
}

function readFilings({ motusInsurance, motusInsuranceHistory }, kind) {
  const isOfKind = (row) => COVERAGE_KINDS[row.ins_type_code] === kind;
  const [notices, policies] = partition(motusInsurance.filter(isOfKind), isNotice);
  const cancellations = [
    ...notices.map((row) => ({ row, date: parseDate(row.effective_date) })),
    ...motusInsuranceHistory
      .filter((row) => isOfKind(row) && !isNotice(row))
      .map((row) => ({ row, date: parseDate(row.cancl_effective_date) })),
  ].filter(({ date }) => date);
  return { policies, cancellations: sortBy(cancellations, ['date']) };
}

function listPoliciesInForce({ policies, cancellations }, date) {
  const effectiveCancellations = cancellations.filter((cancellation) => cancellation.date <= date);
  return policies.filter(
    (policy) =>
      !(parseDate(policy.effective_date) > date) &&
      !effectiveCancellations.some((cancellation) => cancelsPolicy(cancellation, policy)),
  );
}

/** An excess policy does not replace a primary policy, nor the reverse. */
function isReplaced(filings, cancellation) {
  const cancelledRow =
    filings.policies.find((policy) => cancelsPolicy(cancellation, policy)) ?? cancellation.row;
  return listPoliciesInForce(filings, cancellation.date).some(
    (policy) => isExcess(policy) === isExcess(cancelledRow),
  );
}

/** An old cancellation alone shows no lapse, because the row of its replacement may be missing. */
const showsLapse = ({ policies }, cancellation, today) =>
  isNotice(cancellation.row) ||
  countDaysBetween(cancellation.date, today) <= TOTALS_DELAY_DAYS ||
  policies.some((policy) => cancelsPolicy(cancellation, policy));

/** Adds the insurer, and any cancellation with no replacement, from one docket's `rows`. */
export function addFilings(coverage, rows, today) {
  const { kind, requiredAmount } = coverage;
  const filings = readFilings(rows, kind);
  const [policy] = sortBy(listPoliciesInForce(filings, today), [isExcess]);
  const [past, pending] = partition(filings.cancellations, ({ date }) => date <= today);
  const hasLapsed =
    !policy && past.some((cancellation) => showsLapse(filings, cancellation, today));
  if (hasLapsed || !coverage.isOnFile) return { kind, isOnFile: false, requiredAmount };
  return {
    ...coverage,
    amount: coverage.amount ?? parseDollars(policy?.max_cov_amount),
    insurer: policy?.insurance_company_name,
    cancellationDate: pending.find((cancellation) => !isReplaced(filings, cancellation))?.date,
  };
}

/** True when a policy of `kind` that is in force on `date` was filed on or after `sinceDate`. */
export const hasFilingSince = (rows, kind, { sinceDate, date }) =>
  listPoliciesInForce(readFilings(rows, kind), date).some(
    (policy) => parseDate(policy.trans_date) >= sinceDate,
  );
