import { minBy, partition, sortBy } from 'es-toolkit';
import { getDistanceKm } from '../geo/geometry.js';
import { DAY_MS } from '../values/time.js';

export const FUEL_PRICE_LIFETIME_DAYS = 14;
const SAME_STATION_KM = 0.06;

/** `observedAt` is an instant or a plain date. */
export const isFuelPriceStale = (observedAt, now) =>
  Date.parse(now) - Date.parse(observedAt) > FUEL_PRICE_LIFETIME_DAYS * DAY_MS;

/** Where a driver and the official feed give a price for one station, only the later one stays. */
function omitSupersededPrices(prices) {
  const [reports, officialPrices] = partition(prices, ({ source }) => source === 'driver');
  const supersededPrices = new Set();
  for (const report of reports) {
    const nearest = minBy(officialPrices, (price) => getDistanceKm(report, price));
    if (nearest && getDistanceKm(report, nearest) <= SAME_STATION_KM) {
      supersededPrices.add(minBy([report, nearest], ({ observedAt }) => Date.parse(observedAt)));
    }
  }
  return prices.filter((price) => !supersededPrices.has(price));
}

/**
 * Sorts station `prices` cheapest first, with the stale ones last. Currencies are not compared:
 * near a border, that of the station nearest to `position` comes first.
 */
export function rankFuelPrices(prices, { position, now }) {
  const localCurrency = minBy(prices, (price) => getDistanceKm(position, price))?.currency;
  return sortBy(omitSupersededPrices(prices), [
    ({ observedAt }) => isFuelPriceStale(observedAt, now),
    ({ currency }) => currency !== localCurrency,
    ({ price }) => Number(price),
    (price) => getDistanceKm(position, price),
  ]);
}
