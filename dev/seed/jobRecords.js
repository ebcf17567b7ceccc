// Builds job and detention records for seeds, tests and benchmarks.
import { randomUUID } from 'node:crypto';

export const SAMPLE_COST_SHEET = {
  loadedDist: 500,
  deadheadDist: 100,
  distanceUnit: 'mi',
  consumption: 6.5,
  consumptionUnit: 'mpg_us',
  fuelPrice: '4.00',
  fuelUnit: 'gal_us',
  tolls: '50.00',
};

function getState({ startedAt, closedAt }) {
  if (closedAt) return 'closed';
  return startedAt ? 'active' : 'planned';
}

/** The state follows from `fields.startedAt` and `fields.closedAt`. */
export const buildJob = (fields = {}) => ({
  id: randomUUID(),
  pickup: 'Dallas, TX',
  drop: 'Tulsa, OK',
  currency: 'USD',
  state: getState(fields),
  createdAt: fields.startedAt ?? fields.closedAt ?? '2027-01-04T12:00:00.000Z',
  ...fields,
});

/** `fields` must have `arriveAt`. */
export const buildDetentionSession = (job, fields) => ({
  id: randomUUID(),
  jobId: job.id,
  site: 'drop',
  facility: job.drop,
  timeZone: 'America/Chicago',
  freeHours: 2,
  ratePerHour: '50.00',
  currency: job.currency,
  photos: [],
  notes: [],
  claimStatus: 'draft',
  ...fields,
});
