import {
  calculateSessionClaim,
  formatDateTime,
  formatDuration,
  formatJobBroker,
  formatJobRoute,
  formatMoney,
  formatPosition,
  formatTimeZone,
  JOB_SITE_LABELS,
  joinDetails,
  listDetentionEvents,
  MINUTE_MS,
} from '@haulworthy/domain';
import { renderDocument, renderFacts, renderPhotos } from './document.js';
import { html } from './html.js';

const renderParties = ({ session, job, vehicle, settings, email }) =>
  renderFacts([
    ['To', job && formatJobBroker(job)],
    ['From', joinDetails([settings.company, settings.name, email])],
    ['Load reference', job?.ref],
    ['Route', job && formatJobRoute(job)],
    ['Vehicle', vehicle?.reg],
    ['Facility', `${session.facility} (${JOB_SITE_LABELS[session.site].toLowerCase()})`],
  ]);

function renderTimes(session, claim, format) {
  const formatInstant = (instant) => instant && formatDateTime(instant, format);
  const departureSuffix = session.correctionReason ? ' (entered by hand)' : '';
  const freeStartSuffix = session.appointmentAt ? ' (the later of appointment and arrival)' : '';
  return renderFacts([
    ['Appointment', formatInstant(session.appointmentAt)],
    ['Arrived', formatInstant(session.arriveAt)],
    ['Free time started', formatInstant(claim.freeStartAt) + freeStartSuffix],
    ['Free time ended', formatInstant(claim.freeEndAt)],
    ['Departed', formatInstant(session.departAt) + departureSuffix],
  ]);
}

function renderCalculation(session, claim) {
  const formatAmount = (amount) => amount && formatMoney(amount, session.currency);
  const billableTime = formatDuration(claim.billableMs / MINUTE_MS);
  const charge = `${billableTime} × ${formatAmount(session.ratePerHour)} an hour = ${formatAmount(claim.uncappedAmount)}`;
  return renderFacts([
    ['Time on site', formatDuration(claim.elapsedMs / MINUTE_MS)],
    [
      'Before the appointment',
      claim.earlyMs > 0 && `${formatDuration(claim.earlyMs / MINUTE_MS)}, not charged`,
    ],
    ['Free time', formatDuration(Math.round(session.freeHours * 60))],
    ['Time after free time', billableTime],
    ['Charge', claim.claimAmount && charge],
    ['Agreed cap', formatAmount(session.maxClaimAmount)],
    ['Amount claimed', claim.claimAmount && html`<b>${formatAmount(claim.claimAmount)}</b>`],
  ]);
}

function describeEvent(event, { photos, correctionReason }) {
  if (event.kind === 'note') return event.note.text;
  if (event.kind === 'photo') return `Photo ${photos.indexOf(event.photo) + 1}, below`;
  if (event.kind === 'arrival') return `Clock started. Position: ${formatPosition(event)}`;
  return correctionReason
    ? `Departure entered by hand. Reason: ${correctionReason}`
    : `Clock stopped. Position: ${formatPosition(event)}`;
}

/** The body of the claim for a stopped `session`. `images` maps its photos' file ids to base64. */
function renderDetentionClaimBody({ images, ...details }) {
  const { session, settings } = details;
  const claim = calculateSessionClaim(session);
  const format = { region: settings.region, timeZone: session.timeZone };
  const eventRows = listDetentionEvents(session).map((event) => [
    formatDateTime(event.at, format),
    describeEvent(event, session),
  ]);
  const amountDue =
    claim.claimAmount &&
    html`<h2>Amount due: ${formatMoney(claim.claimAmount, session.currency)}</h2>`;
  return html`${amountDue} ${renderParties(details)}
    <h2>Times (${formatTimeZone(session.timeZone)})</h2>
    ${renderTimes(session, claim, format)}
    <h2>Calculation</h2>
    ${renderCalculation(session, claim)}
    <h2>Evidence</h2>
    ${renderFacts(eventRows)} ${renderPhotos(session.photos, images, format)}`;
}

export const renderDetentionClaim = (details) =>
  renderDocument({
    title: 'Detention claim',
    region: details.settings.region,
    body: renderDetentionClaimBody(details),
  });
