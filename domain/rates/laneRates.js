import Big from 'big.js';
import { groupBy, maxBy, memoize, sortBy, sumBy } from 'es-toolkit';
import { roundAmount } from '../values/amounts.js';
import { convertDistance } from '../values/units.js';
import { toLanePlaceKey } from './placeKeys.js';

export const LANE_HISTORY_MONTH_COUNT = 12;
export const MIN_COMMUNITY_FLEET_COUNT = 5;

/** A rate for each unit of distance converts in the opposite direction to a distance. */
const convertRate = (rate, fromUnit, toUnit) => convertDistance(rate, toUnit, fromUnit);

/** Returns `{ min, median, max }` as Bigs. */
function calculateStatistics(rates) {
  const sortedRates = Float64Array.from(rates).sort();
  const middle = (sortedRates.length - 1) / 2;
  return {
    min: Big(sortedRates[0]),
    median: Big(sortedRates[Math.floor(middle)]).plus(sortedRates[Math.ceil(middle)]).div(2),
    max: Big(sortedRates[sortedRates.length - 1]),
  };
}

const countJobs = (samples) => sumBy(samples, ({ rates }) => rates.length);

function findUsualSpelling(samples, field) {
  const jobCounts = new Map();
  for (const sample of samples) {
    jobCounts.set(sample[field], (jobCounts.get(sample[field]) ?? 0) + sample.rates.length);
  }
  return maxBy([...jobCounts.keys()], (spelling) => jobCounts.get(spelling));
}

/**
 * Returns `{ id, pickup, drop, currency, jobCount, samples }` for each lane, busiest first. A lane
 * has one direction and one currency. A sample is `{ pickup, drop, currency, distanceUnit, month,
 * rates }`, where `rates` has each job's rate for one loaded `distanceUnit`.
 */
export function groupLanes(samples, stateNames) {
  const getPlaceKey = memoize((text) => toLanePlaceKey(text, stateNames));
  const samplesByLaneId = groupBy(
    samples,
    ({ pickup, drop, currency }) => `${getPlaceKey(pickup)}/${getPlaceKey(drop)}/${currency}`,
  );
  const lanes = Object.entries(samplesByLaneId).map(([id, laneSamples]) => ({
    id,
    pickup: findUsualSpelling(laneSamples, 'pickup'),
    drop: findUsualSpelling(laneSamples, 'drop'),
    currency: laneSamples[0].currency,
    jobCount: countJobs(laneSamples),
    samples: laneSamples,
  }));
  return sortBy(lanes, [({ jobCount }) => -jobCount, 'id']);
}

function listRates(samples, distanceUnit) {
  return samples.flatMap((sample) => {
    const factor = convertRate(1, sample.distanceUnit, distanceUnit).toNumber();
    return sample.rates.map((rate) => rate * factor);
  });
}

/** Returns a Big, unrounded. */
export const calculateMedianRate = (samples, distanceUnit) =>
  calculateStatistics(listRates(samples, distanceUnit)).median;

/**
 * Adds the figures for one `distanceUnit` to a result of `groupLanes`. `trendPct` compares the
 * medians of the last two months that have jobs.
 */
export function summarizeLane({ samples, ...lane }, distanceUnit) {
  const { min, median, max } = calculateStatistics(listRates(samples, distanceUnit));
  const samplesByMonth = groupBy(sortBy(samples, ['month']), ({ month }) => month);
  const months = Object.entries(samplesByMonth).map(([month, monthSamples]) => ({
    month,
    jobCount: countJobs(monthSamples),
    medianRate: calculateMedianRate(monthSamples, distanceUnit),
  }));
  const [previousRate, latestRate] = months.slice(-2).map(({ medianRate }) => medianRate);
  return {
    ...lane,
    distanceUnit,
    minRate: roundAmount(min),
    medianRate: roundAmount(median),
    maxRate: roundAmount(max),
    trendPct:
      latestRate && Number(roundAmount(latestRate.div(previousRate).minus(1).times(100), 0)),
    months: months.map((month) => ({ ...month, medianRate: roundAmount(month.medianRate) })),
  };
}

/**
 * `fleetRatesPerKm` has one median for each contributing fleet, so that a large fleet weighs as
 * much as a small one. Returns undefined below MIN_COMMUNITY_FLEET_COUNT fleets.
 */
export function calculateCommunityRate(fleetRatesPerKm, distanceUnit) {
  if (fleetRatesPerKm.length < MIN_COMMUNITY_FLEET_COUNT) return undefined;
  const { median } = calculateStatistics(fleetRatesPerKm);
  return {
    fleetCount: fleetRatesPerKm.length,
    medianRate: roundAmount(convertRate(median, 'km', distanceUnit)),
  };
}
