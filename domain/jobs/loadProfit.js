import Big from 'big.js';
import { isNil, omitBy } from 'es-toolkit';
import { divideAmount, roundAmount, toQuantity } from '../values/amounts.js';
import { convertDistance } from '../values/units.js';

const LITRES_PER_US_GALLON = '3.785411784';
const LITRES_PER_IMPERIAL_GALLON = '4.54609';
const KILOMETRES_PER_MILE = convertDistance(1, 'mi', 'km');

const KILOMETRES_PER_DISTANCE_UNIT = { mi: KILOMETRES_PER_MILE, km: 1 };
const LITRES_PER_FUEL_UNIT = { l: 1, gal_us: LITRES_PER_US_GALLON };
// A consumption stays a fraction, so that the fuel cost takes a single division.
const CONSUMPTION_FRACTIONS = {
  mpg_us: (mpg) => ({ litres: LITRES_PER_US_GALLON, kilometres: mpg.times(KILOMETRES_PER_MILE) }),
  mpg_uk: (mpg) => ({
    litres: LITRES_PER_IMPERIAL_GALLON,
    kilometres: mpg.times(KILOMETRES_PER_MILE),
  }),
  l_per_100km: (litres) => ({ litres, kilometres: Big(100) }),
  km_per_l: (kilometres) => ({ litres: 1, kilometres }),
};

function getUnitEntry(table, parameterName, unit) {
  if (Object.hasOwn(table, unit)) return table[unit];
  const units = Object.keys(table).join(', ');
  throw new RangeError(`${parameterName} must be one of ${units}; received ${unit}.`);
}

function calculateFuelCost(load, totalDist) {
  const consumption = toQuantity('consumption', load.consumption);
  if (consumption.eq(0)) throw new RangeError('consumption must be more than 0.');
  const toFraction = getUnitEntry(CONSUMPTION_FRACTIONS, 'consumptionUnit', load.consumptionUnit);
  const { litres, kilometres } = toFraction(consumption);
  return totalDist
    .times(getUnitEntry(KILOMETRES_PER_DISTANCE_UNIT, 'distanceUnit', load.distanceUnit))
    .times(litres)
    .times(toQuantity('fuelPrice', load.fuelPrice))
    .div(kilometres.times(getUnitEntry(LITRES_PER_FUEL_UNIT, 'fuelUnit', load.fuelUnit)));
}

/** Returns unrounded Big values. */
export function calculateTripCosts(load) {
  const loadedDist = toQuantity('loadedDist', load.loadedDist);
  const totalDist = loadedDist.plus(toQuantity('deadheadDist', load.deadheadDist ?? 0));
  const fuelCost = calculateFuelCost(load, totalDist);
  const totalCost = fuelCost
    .plus(toQuantity('tolls', load.tolls ?? 0))
    .plus(toQuantity('other', load.other ?? 0));
  return { loadedDist, totalDist, fuelCost, totalCost };
}

/**
 * Profit = rate − fuel − tolls − other. Takes numbers or decimal strings, and returns decimal
 * strings. Without `load.rate` the profit figures are absent, as is a ratio whose divisor is zero.
 */
export function calculateLoadProfit(load) {
  const { loadedDist, totalDist, fuelCost, totalCost } = calculateTripCosts(load);
  const costs = {
    fuelCost: roundAmount(fuelCost),
    totalCost: roundAmount(totalCost),
    breakEvenRate: roundAmount(totalCost),
    breakEvenPerLoadedDist: divideAmount(totalCost, loadedDist),
  };
  if (isNil(load.rate)) return costs;
  const rate = toQuantity('rate', load.rate);
  const profit = rate.minus(totalCost);
  return {
    ...costs,
    profit: roundAmount(profit),
    profitPerLoadedDist: divideAmount(profit, loadedDist),
    profitPerTotalDist: divideAmount(profit, totalDist),
    marginPct: divideAmount(profit.times(100), rate, 1),
  };
}

/**
 * Returns `{ runningCost, profit, breakEvenRate }` after the running costs of `costProfile`, or
 * undefined if there is no profile in the currency of `load`. Fixed costs are shared by distance.
 */
export function calculateProfitAfterRunningCosts(load, costProfile) {
  if (!costProfile || costProfile.currency !== load.currency) return undefined;
  const { monthlyFixedCosts, monthlyDist, maintenancePerDist, feePct } = costProfile;
  const { totalDist, totalCost } = calculateTripCosts(load);
  const distance = convertDistance(totalDist, load.distanceUnit, costProfile.distanceUnit);
  const fixedCost = monthlyFixedCosts ? distance.times(monthlyFixedCosts).div(monthlyDist) : 0;
  const distanceCost = distance.times(maintenancePerDist ?? 0).plus(fixedCost);
  const feeFraction = Big(feePct ?? 0).div(100);
  // The fee is a share of the rate, so it grows with the rate that has to cover it.
  const breakEvenRate = divideAmount(totalCost.plus(distanceCost), Big(1).minus(feeFraction));
  if (isNil(load.rate)) return { breakEvenRate };
  const runningCost = distanceCost.plus(feeFraction.times(load.rate));
  return {
    breakEvenRate,
    runningCost: roundAmount(runningCost),
    profit: roundAmount(Big(load.rate).minus(totalCost).minus(runningCost)),
  };
}

/** Converts a value of `loadSchema` to the `{ rate, currency, costSheet }` fields of a job. */
export const convertLoadToJobFields = ({ rate, currency, ...costSheet }) => ({
  rate,
  currency,
  costSheet: omitBy(costSheet, isNil),
});
