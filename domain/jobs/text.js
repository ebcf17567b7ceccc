import { formatMoney } from '../values/money.js';
import { joinDetails } from '../values/text.js';
import { formatDateTime } from '../values/time.js';
import { formatTimeZone } from '../values/timeZones.js';
import { calculateSessionClaim } from './detention.js';

export const formatJobRoute = (job) => `${job.pickup} to ${job.drop}`;

/** Returns "" for a job without a broker. */
export const formatJobBroker = ({ brokerName, brokerMc }) =>
  joinDetails([brokerName, brokerMc && `MC ${brokerMc}`]);

/** Formats `{ amount, currency }` items as "£120.00 + €80.00". */
export const formatCurrencyTotals = (totals) =>
  totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');

export const formatZonedDateTime = (instant, { region, timeZone }) =>
  `${formatDateTime(instant, { region, timeZone })} ${formatTimeZone(timeZone)}`;

/** Returns the message that tells the broker that detention is about to start, or has started. */
export function formatDetentionNotice({ session, job, settings, now }) {
  const formatInstant = (instant) =>
    formatZonedDateTime(instant, { region: settings.region, timeZone: session.timeZone });
  const { freeEndAt } = calculateSessionClaim(session);
  const verb = Date.parse(now) < Date.parse(freeEndAt) ? 'ends' : 'ended';
  const rate = session.ratePerHour
    ? ` at ${formatMoney(session.ratePerHour, session.currency)} an hour`
    : '';
  return [
    job?.ref ? `Detention notice for load ${job.ref}` : 'Detention notice',
    `I arrived at ${session.facility} on ${formatInstant(session.arriveAt)} and am still waiting.`,
    session.appointmentAt && `Appointment: ${formatInstant(session.appointmentAt)}.`,
    `Free time ${verb} on ${formatInstant(freeEndAt)}. Detention is charged from then${rate}. Please confirm.`,
    [settings.name, settings.company].filter(Boolean).join(', '),
  ]
    .filter(Boolean)
    .join('\n\n');
}
