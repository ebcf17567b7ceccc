// A fact is one line of a firm's record: `{ key, label, value, detail, tone, problem }`. A change of
// `value` is a change that matters. `problem` is `{ title, message }`, addressed to the firm.
import { capitalize, uniqBy } from 'es-toolkit';
import { joinDetails } from '../values/text.js';
import { formatDocket } from './numbers.js';
import { isActiveAuthority } from './snapshots.js';
import { formatDollars, formatFmcsaDate } from './values.js';

const AUTHORITY_LABELS = {
  carrier: 'Carrier authority',
  broker: 'Broker authority',
  forwarder: 'Freight forwarder authority',
};
export const COVERAGE_LABELS = {
  liability: 'Liability insurance',
  cargo: 'Cargo insurance',
  bond: 'Bond',
};
const SAFETY_RATING_TONES = { conditional: 'warning', unsatisfactory: 'danger' };

const createProblem = (tone, value, title, message) => ({
  tone,
  value,
  problem: { title, message },
});

export const isBelowRequired = ({ amount, requiredAmount }) =>
  Number(amount) < Number(requiredAmount);

function getAuthorityState({ status, suspensionDate, isRevocationPending }, label) {
  if (status === 'pending') {
    const message = 'Wait for FMCSA to grant it before you haul interstate for hire.';
    return createProblem('warning', 'Pending', `${label} is pending`, message);
  }
  if (status !== 'active') {
    const message = 'Do not haul interstate for hire until FMCSA reinstates it.';
    return createProblem('danger', capitalize(status), `${label} is ${status}`, message);
  }
  if (!suspensionDate && !isRevocationPending) return { tone: 'success', value: 'Active' };
  const value = suspensionDate
    ? `Suspension due ${formatFmcsaDate(suspensionDate)}`
    : 'Revocation pending';
  return createProblem(
    'warning',
    value,
    value,
    'Ask FMCSA which filing it needs, and send it now.',
  );
}

export function describeAuthority(authority) {
  const { docket, type, grantDate, endDate } = authority;
  const label = AUTHORITY_LABELS[type];
  return {
    key: `${docket}/${type}`,
    label,
    detail: joinDetails([
      formatDocket(docket),
      endDate
        ? `ended ${formatFmcsaDate(endDate)}`
        : grantDate && `granted ${formatFmcsaDate(grantDate)}`,
    ]),
    asOf: authority.asOf,
    ...getAuthorityState(authority, label),
  };
}

function getCoverageState(coverage, label) {
  const { kind, isOnFile, amount, cancellationDate } = coverage;
  const advice = 'Ask your insurer to file with FMCSA today. Without it you lose your authority.';
  if (!isOnFile) {
    return createProblem('danger', 'None on file', `No ${label.toLowerCase()} on file`, advice);
  }
  if (isBelowRequired(coverage)) {
    const value = `${formatDollars(amount)}, below the minimum`;
    return createProblem('danger', value, `${label} is too low`, advice);
  }
  // Only the liability amount is known to every source.
  const value = kind === 'liability' ? `${formatDollars(amount)} on file` : 'On file';
  if (!cancellationDate) return { tone: 'success', value };
  const dateText = formatFmcsaDate(cancellationDate);
  const message = 'Ask your insurer to file a replacement with FMCSA before that day.';
  return createProblem('warning', `Cancels ${dateText}`, `${label} cancels ${dateText}`, message);
}

export function describeCoverage(coverage, { docket, asOf }) {
  const { kind, amount, requiredAmount, insurer } = coverage;
  const label = COVERAGE_LABELS[kind];
  const state = getCoverageState(coverage, label);
  const amountText = amount && formatDollars(amount);
  return {
    key: `${docket}/${kind}`,
    label,
    detail: joinDetails([
      amount && !state.value.includes(amountText) && `${amountText} filed`,
      requiredAmount && `${formatDollars(requiredAmount)} required`,
      insurer,
    ]),
    asOf,
    ...state,
  };
}

/** Returns the authorities that decide whether the firm may haul. */
export function listDecisiveAuthorities({ authorities }) {
  const carrierAuthorities = authorities.filter(({ type }) => type === 'carrier');
  return carrierAuthorities.length > 0 ? carrierAuthorities : authorities;
}

function listAuthorityFacts(snapshot) {
  const mayHaul = listDecisiveAuthorities(snapshot).some(isActiveAuthority);
  return snapshot.authorities.flatMap((authority) => {
    const fact = describeAuthority(authority);
    // An authority that a working firm no longer uses is no problem, and needs no insurance.
    if (mayHaul && !isActiveAuthority(authority))
      return { ...fact, tone: 'muted', problem: undefined };
    return [fact, ...authority.coverages.map((coverage) => describeCoverage(coverage, authority))];
  });
}

function describeOutOfServiceOrders([order]) {
  const fact = { key: 'outOfService', label: 'Out-of-service order' };
  if (!order) return { ...fact, tone: 'success', value: 'None' };
  const value = order.date ? `Issued ${formatFmcsaDate(order.date)}` : 'Issued';
  const message = 'Do not operate until FMCSA lifts the order.';
  return {
    ...fact,
    detail: order.reason,
    ...createProblem('danger', value, 'Out of service', message),
  };
}

function describeRegistration({ status, asOf }) {
  const fact = { key: 'registration', label: 'USDOT registration', asOf };
  if (status === 'active') return { ...fact, tone: 'success', value: 'Active' };
  const title = `USDOT number is ${status}`;
  const message = 'Update your registration with FMCSA before you operate.';
  return { ...fact, ...createProblem('danger', capitalize(status), title, message) };
}

function describeSafetyRating({ safetyRating, safetyRatingDate, asOf }) {
  const fact = { key: 'safetyRating', label: 'Safety rating', asOf };
  if (!safetyRating) return { ...fact, tone: 'muted', value: 'Not rated' };
  const detail = safetyRatingDate && `Rated ${formatFmcsaDate(safetyRatingDate)}`;
  const value = capitalize(safetyRating);
  const tone = SAFETY_RATING_TONES[safetyRating];
  if (!tone) return { ...fact, detail, tone: 'success', value };
  const message = 'Send FMCSA a corrective action plan and ask for an upgrade.';
  return { ...fact, detail, ...createProblem(tone, value, `${value} safety rating`, message) };
}

/** Returns the facts of `snapshot`. What FMCSA's data does not say gives no fact. */
export function listCarrierFacts(snapshot) {
  const { registration, outOfServiceOrders } = snapshot;
  return [
    ...uniqBy(listAuthorityFacts(snapshot), ({ key }) => key),
    describeOutOfServiceOrders(outOfServiceOrders),
    ...(registration.status
      ? [describeRegistration(registration), describeSafetyRating(registration)]
      : []),
  ];
}
