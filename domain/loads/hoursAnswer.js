import { formatDay, formatDuration, formatTime, MINUTE_MS } from '../values/time.js';
import { formatTimeZone } from '../values/timeZones.js';
import { MAX_PLANNED_DRIVE_HOURS } from './offer.js';

// With less time than this to spare, one delay makes the delivery late.
const MIN_SPARE_MINUTES = 60;

/** Returns, for example, "Wed, Jan 6, 9:30 AM Central time". */
export const formatZonedDayTime = (instant, format) =>
  `${formatDay(instant, format)}, ${formatTime(instant, format)} ${formatTimeZone(format.timeZone)}`;

/** Returns NaN without `appointmentAt`. */
const getSpareMinutes = (arrivalAt, appointmentAt) =>
  Math.ceil((Date.parse(appointmentAt) - Date.parse(arrivalAt)) / MINUTE_MS);

function compareAppointments(offer, plan) {
  const pickupSpareMinutes = getSpareMinutes(plan.pickupArrivalAt, offer.pickupAt);
  const dropSpareMinutes = getSpareMinutes(plan.arrivalAt, offer.dropAt);
  if (pickupSpareMinutes < 0) {
    return { verdict: 'decline', title: `${formatDuration(-pickupSpareMinutes)} late for pickup` };
  }
  if (dropSpareMinutes < 0) {
    return { verdict: 'decline', title: `${formatDuration(-dropSpareMinutes)} late for the drop` };
  }
  if (!offer.dropAt) return { verdict: 'take', title: 'When is it due?', needsCheck: true };
  return {
    verdict: 'take',
    title: `On time, with ${formatDuration(dropSpareMinutes)} to spare`,
    needsCheck: dropSpareMinutes < MIN_SPARE_MINUTES,
  };
}

/** Answers "can I legally deliver it on time?". `plan` is undefined for a trip that is too long. */
export function getHoursAnswer(offer, plan, region) {
  if (!plan) {
    return {
      verdict: 'decline',
      title: 'Too long to plan',
      message: `That is over ${MAX_PLANNED_DRIVE_HOURS} h of driving. Check the distances and the speed.`,
    };
  }
  const { verdict, title, needsCheck } = compareAppointments(offer, plan);
  const arrival = formatZonedDayTime(plan.arrivalAt, { region, timeZone: offer.dropTimeZone });
  const [infringement] = plan.infringements;
  const warnings = [
    plan.isUnconfirmed && 'Unconfirmed: your hours log is incomplete.',
    infringement &&
      `Your log already leads to an infringement: ${infringement.title.toLowerCase()}.`,
  ].filter(Boolean);
  return {
    verdict,
    title,
    message: [`Earliest legal arrival: ${arrival}.`, ...warnings].join(' '),
    needsCheck: needsCheck || warnings.length > 0,
  };
}
