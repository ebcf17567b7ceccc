// A signal is a dated fact and what to do about it: `{ code, severity, title, fact, advice }`.
// None proves fraud. docs/rules/carriers.md explains each.
import { compact } from 'es-toolkit';
import { formatCount } from '../values/text.js';
import { countDaysBetween } from '../values/time.js';
import { compareBrokerOffer } from './brokerOffer.js';
import { isBelowRequired } from './facts.js';
import { formatDocket } from './numbers.js';
import { describePayScore } from './payScore.js';
import { SIGNAL_TYPES } from './signalTypes.js';
import { isActiveAuthority } from './snapshots.js';
import { formatDollars, formatFmcsaDate } from './values.js';

const RECENT_DAYS = 180;
const MAX_CONFIRMATION_AGE_DAYS = 3;

const createSignal = (code, fact, title) => ({
  code,
  fact,
  ...SIGNAL_TYPES[code],
  ...(title && { title }),
});

const formatAsOf = ({ asOf }) => `As of ${formatFmcsaDate(asOf)}`;

const isRecent = (date, today) => countDaysBetween(date, today) < RECENT_DAYS;

function listBondSignals(authority) {
  const bond = authority.coverages.find(({ kind }) => kind === 'bond');
  if (!bond)
    return [
      createSignal(
        'unconfirmed',
        `${formatAsOf(authority)}, FMCSA's data does not say whether it has a bond.`,
        'Bond not confirmed',
      ),
    ];
  if (!bond.isOnFile || isBelowRequired(bond)) {
    const fact = `${formatAsOf(authority)}, FMCSA has no ${formatDollars(bond.requiredAmount)} bond or trust fund on file.`;
    return [createSignal('noBond', fact)];
  }
  if (!bond.cancellationDate) return [];
  const fact = `The bond ends on ${formatFmcsaDate(bond.cancellationDate)}, and no replacement is on file.`;
  return [createSignal('bondCancellation', fact)];
}

function listActiveAuthoritySignals({ mc, snapshot }, authority, today) {
  const { docket, source, asOf, grantDate, reinstatementDate, suspensionDate } = authority;
  const { registrationDate } = snapshot.registration;
  const isConfirmed =
    source === 'motus' && countDaysBetween(asOf, today) <= MAX_CONFIRMATION_AGE_DAYS;
  return compact([
    ...listBondSignals(authority),
    suspensionDate &&
      createSignal(
        'suspension',
        `FMCSA has ordered it suspended from ${formatFmcsaDate(suspensionDate)}.`,
      ),
    authority.isRevocationPending &&
      createSignal('suspension', `${formatAsOf(authority)}, FMCSA had begun to revoke it.`),
    isRecent(grantDate, today) &&
      createSignal('newAuthority', `It was granted on ${formatFmcsaDate(grantDate)}.`),
    !grantDate &&
      isRecent(registrationDate, today) &&
      createSignal('newAuthority', `The firm registered on ${formatFmcsaDate(registrationDate)}.`),
    isRecent(reinstatementDate, today) &&
      createSignal(
        'reinstatement',
        `The authority lapsed, and was reinstated on ${formatFmcsaDate(reinstatementDate)}.`,
      ),
    docket !== `MC${mc}` &&
      createSignal(
        'otherDocket',
        `${formatAsOf(authority)}, this firm arranges loads under ${formatDocket(docket)}, not MC ${mc}.`,
      ),
    !isConfirmed &&
      createSignal(
        'unconfirmed',
        `It was active on ${formatFmcsaDate(asOf)}, but FMCSA's daily data does not confirm that today.`,
      ),
  ]);
}

function listAuthoritySignals(broker, authority, today) {
  const { mc, snapshot } = broker;
  if (authority && isActiveAuthority(authority)) {
    return listActiveAuthoritySignals(broker, authority, today);
  }
  if (authority) {
    const fact = `${formatAsOf(authority)}, FMCSA lists the authority as ${authority.status}.`;
    return [createSignal('inactiveAuthority', fact), ...listBondSignals(authority)];
  }
  const carrierAuthority = snapshot?.authorities.find(({ docket }) => docket === `MC${mc}`);
  if (carrierAuthority) {
    const fact = `${formatAsOf(carrierAuthority)}, FMCSA lists this firm as a carrier only.`;
    return [createSignal('carrierOnly', fact)];
  }
  const fact = `${formatAsOf(snapshot ?? { asOf: today })}, FMCSA's data has no authority for MC ${mc}. That data leaves out many firms.`;
  return [createSignal('unlisted', fact)];
}

function listRegistrationSignals({ snapshot, sharedContacts }, today) {
  const { registration, outOfServiceOrders, contactChanges } = snapshot;
  const { status, priorRevokedDotNumber } = registration;
  const asOf = formatAsOf(registration);
  const [order] = outOfServiceOrders;
  return compact([
    status === 'inactive' &&
      createSignal('inactiveRegistration', `${asOf}, USDOT ${snapshot.dotNumber} is inactive.`),
    order &&
      createSignal(
        'outOfService',
        `An order ${order.date ? `of ${formatFmcsaDate(order.date)} ` : ''}is in force.`,
      ),
    priorRevokedDotNumber &&
      createSignal(
        'priorRevocation',
        `${asOf}, its registration names the revoked USDOT ${priorRevokedDotNumber}.`,
      ),
    ...sharedContacts.map(({ field, firms: [firm, ...otherFirms] }) =>
      createSignal(
        'sharedContact',
        `${asOf}, it is also the ${field} of ${firm.name} (USDOT ${firm.dotNumber})${otherFirms.length > 0 ? ' and of others' : ''}.`,
        `Shares its ${field} with another firm`,
      ),
    ),
    ...contactChanges
      .filter(({ date }) => isRecent(date, today))
      .map(({ label, from, to, previousDate, date }) =>
        createSignal(
          'contactChange',
          `It was ${from} on ${formatFmcsaDate(previousDate)}, and ${to} on ${formatFmcsaDate(date)}.`,
          `${label} changed`,
        ),
      ),
  ]);
}

const listOfferSignals = (snapshot, offer) =>
  compareBrokerOffer(offer, snapshot)
    .filter(({ result }) => result === 'mismatch')
    .map(({ label, offered, registered }) =>
      createSignal(
        'offerMismatch',
        `The offer gives ${offered}. ${formatAsOf(snapshot.registration)}, FMCSA has ${registered}.`,
        `${label} does not match`,
      ),
    );

function listPaySignals({ score, raterCount }, today) {
  if (score === undefined || describePayScore(score).tone !== 'danger') return [];
  const fact = `${formatAsOf({ asOf: today })}, ratings from ${formatCount(raterCount, 'driver')} give it ${score} out of 100.`;
  return [createSignal('lowPayScore', fact)];
}

/** `authority` is the one under which `broker` arranges loads, or undefined. */
export function listBrokerSignals(broker, { authority, offer, today }) {
  const { snapshot, payScore } = broker;
  return [
    ...(snapshot ? listOfferSignals(snapshot, offer) : []),
    ...listAuthoritySignals(broker, authority, today),
    ...(snapshot ? listRegistrationSignals(broker, today) : []),
    ...listPaySignals(payScore, today),
  ];
}
