// An offer is a load from the calculator, with its places, its times and the driver's assumptions.
import { AVERAGE_SPEEDS_KMH } from '../geo/reachableParking.js';
import { jobSchema, loadSchema } from '../jobs/schemas.js';
import { defineChoice, defineInstant, defineInteger, defineNumber } from '../values/fields.js';
import { DAY_MS } from '../values/time.js';
import { convertDistance } from '../values/units.js';

export const MAX_PLANNED_DRIVE_HOURS = 150;
export const SPEED_UNIT_LABELS = { mi: 'mph', km: 'km/h' };
export const OFFER_JOB_FIELDS = [
  'pickup',
  'pickupAt',
  'pickupTimeZone',
  'drop',
  'dropAt',
  'dropTimeZone',
  'brokerMc',
];

const MAX_FREE_DAY_COUNT = 14;
const MAX_PICKUP_DAY_COUNT = 60;
const SPEED_RANGES = { mi: { min: 5, max: 80 }, km: { min: 8, max: 130 } };

const isWithinDays = (instant, now, dayCount) =>
  !(Date.parse(instant) - Date.parse(now) > dayCount * DAY_MS);

const limitDaysAhead = (schema, now, dayCount) =>
  schema.test('horizon', `Choose a time in the next ${dayCount} days.`, (instant) =>
    isWithinDays(instant, now, dayCount),
  );

const defineMinutes = (label) => defineInteger(label, 24 * 60);

export const createLoadOfferSchema = (now) =>
  loadSchema.concat(jobSchema.pick(OFFER_JOB_FIELDS)).shape({
    pickup: jobSchema.fields.pickup.notRequired(),
    drop: jobSchema.fields.drop.notRequired(),
    pickupAt: limitDaysAhead(jobSchema.fields.pickupAt, now, MAX_PICKUP_DAY_COUNT).test(
      'order',
      'The pickup cannot be after the drop.',
      (pickupAt, { parent }) => !(Date.parse(pickupAt) > Date.parse(parent.dropAt)),
    ),
    freeAt: limitDaysAhead(defineInstant('Free from'), now, MAX_FREE_DAY_COUNT),
    statusUntilFree: defineChoice('Until then', ['drive', 'other', 'rest']).required(),
    dockWaitMinutes: defineMinutes('Wait at pickup'),
    loadingMinutes: defineMinutes('Loading time'),
    averageSpeed: defineNumber('Average speed')
      .required()
      .when('distanceUnit', ([unit], schema) =>
        schema.min(SPEED_RANGES[unit].min).max(SPEED_RANGES[unit].max),
      ),
    targetMarginPct: defineNumber('Target margin', { max: 45 }).required(),
  });

/** Returns the offer for `load`. A driver with an `activeJob` is free at its drop appointment. */
export function createLoadOffer(load, { settings: { region, timeZone }, activeJob, now }) {
  const dropAt = activeJob?.dropAt;
  const isBusy =
    Date.parse(dropAt) > Date.parse(now) && isWithinDays(dropAt, now, MAX_FREE_DAY_COUNT);
  const speed = convertDistance(AVERAGE_SPEEDS_KMH[region], 'km', load.distanceUnit);
  return {
    ...load,
    pickup: null,
    pickupAt: null,
    pickupTimeZone: timeZone,
    drop: null,
    dropAt: null,
    dropTimeZone: timeZone,
    brokerMc: null,
    freeAt: isBusy ? dropAt : null,
    statusUntilFree: 'drive',
    dockWaitMinutes: 30,
    loadingMinutes: 60,
    averageSpeed: speed.round().toNumber(),
    targetMarginPct: 15,
  };
}

/** Returns the argument of `planTrip`, or undefined beyond MAX_PLANNED_DRIVE_HOURS. */
export function convertOfferToTrip(offer) {
  const { freeAt, statusUntilFree, pickupAt, averageSpeed } = offer;
  const toDriveMinutes = (distance) => Math.ceil((distance * 60) / averageSpeed);
  const deadheadMinutes = toDriveMinutes(offer.deadheadDist ?? 0);
  const loadedMinutes = toDriveMinutes(offer.loadedDist);
  if (deadheadMinutes + loadedMinutes > MAX_PLANNED_DRIVE_HOURS * 60) return undefined;
  return {
    freeAt,
    statusUntilFree,
    pickupAt,
    deadheadMinutes,
    dockWaitMinutes: offer.dockWaitMinutes ?? 0,
    loadingMinutes: offer.loadingMinutes ?? 0,
    loadedMinutes,
  };
}
