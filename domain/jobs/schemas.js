import { array, object } from 'yup';
import { defineMcNumber } from '../carriers/numbers.js';
import {
  defineBoolean,
  defineChoice,
  defineDate,
  defineId,
  defineInstant,
  defineLatitude,
  defineLongitude,
  defineMoney,
  defineNumber,
  definePhotos,
  defineText,
  defineTimeZone,
} from '../values/fields.js';
import { CURRENCIES } from '../values/money.js';
import { CONSUMPTION_UNITS, DISTANCE_UNITS, FUEL_UNITS } from '../values/units.js';

export const JOB_SITE_LABELS = { pickup: 'Pickup', drop: 'Drop' };
export const DEADHEAD_LABELS = { UK_EU: 'Empty', US: 'Deadhead' };
export const CLAIM_STATUS_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  paid: 'Paid',
  refused: 'Refused',
};

const MAX_FUEL_PRICE = 50;

const defineCurrency = () => defineChoice('Currency', CURRENCIES).required();

const defineDistance = (label) => defineNumber(label, { max: 100_000 });

const requireWhen = (is, message) => ({ is, then: (schema) => schema.required(message) });

/** The amounts of a cost sheet are in the currency of its job. */
const costSheetSchema = object({
  loadedDist: defineDistance('Loaded distance').required(),
  deadheadDist: defineDistance('Empty distance'),
  distanceUnit: defineChoice('Distance unit', DISTANCE_UNITS).required(),
  consumption: defineNumber('Consumption', { max: 200 }).positive().required(),
  consumptionUnit: defineChoice('Consumption unit', CONSUMPTION_UNITS).required(),
  fuelPrice: defineMoney('Fuel price', { maxDecimals: 4 })
    .test(
      'minorUnit',
      'That looks like pence or cents. Type 1.459, not 145.9.',
      (price) => !(Number(price) > MAX_FUEL_PRICE),
    )
    .required(),
  fuelUnit: defineChoice('Fuel unit', FUEL_UNITS).required(),
  tolls: defineMoney('Tolls'),
  other: defineMoney('Other costs'),
});

/** What the calculator's form holds, and `calculateLoadProfit` takes. */
export const loadSchema = costSheetSchema.shape({
  rate: defineMoney('Rate'),
  currency: defineCurrency(),
});

export const costProfileSchema = object({
  monthlyFixedCosts: defineMoney('Fixed costs'),
  monthlyDist: defineDistance('Distance a month')
    .positive()
    .when(
      'monthlyFixedCosts',
      requireWhen(Boolean, 'Enter a distance, so that each load gets its share of fixed costs.'),
    ),
  maintenancePerDist: defineMoney('Maintenance', { maxDecimals: 4, max: 5 }),
  feePct: defineNumber('Percentage', { max: 50 }),
  currency: defineCurrency(),
  distanceUnit: defineChoice('Distance unit', DISTANCE_UNITS).required(),
});

export const jobSchema = object({
  ref: defineText('Reference', 60),
  brokerName: defineText('Broker'),
  brokerMc: defineMcNumber(),
  vehicleId: defineId('Vehicle'),
  pickup: defineText('Pickup').required('Enter where you load.'),
  pickupAt: defineInstant('Pickup appointment'),
  pickupTimeZone: defineTimeZone('Pickup time zone').when('pickupAt', requireWhen(Boolean)),
  drop: defineText('Drop').required('Enter where you deliver.'),
  dropAt: defineInstant('Drop appointment').test(
    'order',
    'The drop cannot be before the pickup.',
    (dropAt, { parent }) => !(Date.parse(dropAt) < Date.parse(parent.pickupAt)),
  ),
  dropTimeZone: defineTimeZone('Drop time zone').when('dropAt', requireWhen(Boolean)),
  rate: defineMoney('Rate'),
  currency: defineCurrency(),
  costSheet: costSheetSchema.noUnknown().default(undefined),
  state: defineChoice('State', ['planned', 'active', 'closed']).required(),
  createdAt: defineInstant('Creation time').required(),
  startedAt: defineInstant('Start time').when('state', requireWhen('active')),
  closedAt: defineInstant('Closing time').when('state', requireWhen('closed')),
  inspectionId: defineId('Inspection'),
  isCancelled: defineBoolean('Cancelled'),
  cancellationFee: defineMoney('Cancellation fee'),
  cancellationCosts: defineMoney('Actual costs'),
  paidOn: defineDate('Payment date'),
  isPrivate: defineBoolean('Private'),
  rateConfirmationPhotos: definePhotos('Rate confirmation photos'),
  deliveryNotePhotos: definePhotos('Delivery note photos'),
});

export const detentionNoteSchema = object({
  at: defineInstant('Note time').required(),
  text: defineText('Note', 1000).required('Write what happened.'),
});

export const detentionSessionSchema = object({
  jobId: defineId('Job').required(),
  site: defineChoice('Site', Object.keys(JOB_SITE_LABELS)).required(),
  facility: defineText('Facility').required(),
  timeZone: defineTimeZone('Time zone').required(),
  appointmentAt: defineInstant('Appointment'),
  arriveAt: defineInstant('Arrival').required(),
  lat: defineLatitude(),
  lng: defineLongitude(),
  departAt: defineInstant('Departure').test(
    'order',
    'The clock cannot stop before it started.',
    (departAt, { parent }) => !(Date.parse(departAt) < Date.parse(parent.arriveAt)),
  ),
  departLat: defineLatitude(),
  departLng: defineLongitude(),
  correctionReason: defineText('Reason', 300),
  freeHours: defineNumber('Free hours', { max: 72 }).required(),
  ratePerHour: defineMoney('Hourly rate', { max: 10_000 }),
  maxClaimAmount: defineMoney('Cap'),
  currency: defineCurrency(),
  photos: definePhotos('Photos', 20).required(),
  notes: array(detentionNoteSchema.noUnknown().required()).label('Notes').max(50).required(),
  claimStatus: defineChoice('Claim status', Object.keys(CLAIM_STATUS_LABELS)).required(),
  sentAt: defineInstant('Sending time').when('claimStatus', requireWhen('sent')),
  paidOn: defineDate('Payment date'),
});
