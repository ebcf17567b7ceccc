import Big from 'big.js';
import { isNil, minBy, sortBy } from 'es-toolkit';
import { roundAmount, toQuantity } from '../values/amounts.js';
import { HOUR_MS, MINUTE_MS, toInstant } from '../values/time.js';

export const DETENTION_NOTICE_MINUTES = 30;

function toTimestamp(parameterName, instant) {
  const timestamp = Date.parse(instant);
  if (!Number.isNaN(timestamp)) return timestamp;
  throw new RangeError(`${parameterName} must be an ISO 8601 time; received ${instant}.`);
}

function calculateDetentionTimes({ arriveAt, departAt, freeHours, appointmentAt }) {
  const arrival = toTimestamp('arriveAt', arriveAt);
  const departure = toTimestamp('departAt', departAt);
  if (departure < arrival) {
    throw new RangeError(`departAt (${departAt}) is before arriveAt (${arriveAt}).`);
  }
  const freeStart = Math.max(arrival, toTimestamp('appointmentAt', appointmentAt ?? arriveAt));
  const freeEnd = freeStart + toQuantity('freeHours', freeHours).times(HOUR_MS).round().toNumber();
  return {
    freeStartAt: toInstant(freeStart),
    freeEndAt: toInstant(freeEnd),
    elapsedMs: departure - arrival,
    earlyMs: Math.min(freeStart, departure) - arrival,
    billableMs: Math.max(0, departure - freeEnd),
  };
}

/**
 * Claim = max(0, elapsed − freeHours) × ratePerHour, up to `maxClaimAmount`. Free time starts at
 * the later of `arriveAt` and `appointmentAt`. Amounts are numbers or decimal strings.
 */
export function calculateDetentionClaim({ ratePerHour, maxClaimAmount, ...period }) {
  const times = calculateDetentionTimes(period);
  const amount = toQuantity('ratePerHour', ratePerHour).times(times.billableMs).div(HOUR_MS);
  const isCapped =
    !isNil(maxClaimAmount) && amount.gt(toQuantity('maxClaimAmount', maxClaimAmount));
  return {
    ...times,
    isCapped,
    uncappedAmount: roundAmount(amount),
    claimAmount: roundAmount(isCapped ? Big(maxClaimAmount) : amount),
  };
}

const floorToMinute = (timestamp) => toInstant(Math.floor(timestamp / MINUTE_MS) * MINUTE_MS);

/**
 * Returns the claim of a stored session, up to `now` while its clock runs. Without a rate it has
 * times only. Seconds are dropped, so that the times printed on a claim give its amount.
 */
export function calculateSessionClaim(session, now = session.arriveAt) {
  const arrival = Date.parse(session.arriveAt);
  const terms = {
    ...session,
    arriveAt: floorToMinute(arrival),
    departAt: floorToMinute(Math.max(arrival, Date.parse(session.departAt ?? now))),
    appointmentAt: session.appointmentAt && floorToMinute(Date.parse(session.appointmentAt)),
  };
  return session.ratePerHour ? calculateDetentionClaim(terms) : calculateDetentionTimes(terms);
}

/** If two offline phones each started a clock for `job`, this is the one started first. */
export const findRunningSession = (sessions, job) =>
  minBy(
    sessions.filter((session) => session.jobId === job.id && !session.departAt),
    (session) => Date.parse(session.arriveAt),
  );

/** True for a stopped session with time to charge, whose claim has not been sent. */
export const isClaimUnsent = (session) =>
  session.claimStatus === 'draft' && calculateSessionClaim(session).billableMs > 0;

/** Returns `{ kind, at, ... }` for the arrival, each photo and note, and the departure, in order. */
export function listDetentionEvents(session) {
  const events = [
    { kind: 'arrival', at: session.arriveAt, lat: session.lat, lng: session.lng },
    ...session.photos.map((photo) => ({ kind: 'photo', at: photo.at, photo })),
    ...session.notes.map((note) => ({ kind: 'note', at: note.at, note })),
    { kind: 'departure', at: session.departAt, lat: session.departLat, lng: session.departLng },
  ];
  return sortBy(
    events.filter((event) => event.at),
    [(event) => Date.parse(event.at)],
  );
}
