import {
  FUEL_MARKETS,
  isFuelPriceStale,
  isNearFuelAverages,
  rankFuelPrices,
} from '@haulworthy/domain';
import { createFieldError, HttpError } from '../httpError.js';
import {
  findFuelPlace,
  listFuelAverages,
  listStationPrices,
  upsertPumpPriceReport,
} from '../repositories/fuelPrices.js';

const SEARCH_RADIUS_KM = 40;
const MAX_STATION_COUNT = 30;

export async function listCheapestStations(database, position) {
  const prices = await listStationPrices(database, { ...position, radiusKm: SEARCH_RADIUS_KM });
  const now = new Date().toISOString();
  return rankFuelPrices(prices, { position, now }).slice(0, MAX_STATION_COUNT);
}

async function listCurrentAveragePrices(database, currency) {
  const now = new Date().toISOString();
  return (await listFuelAverages(database))
    .filter(
      (average) => average.currency === currency && !isFuelPriceStale(average.observedOn, now),
    )
    .map((average) => average.price);
}

export async function reportPumpPrice(database, report) {
  const { placeId, currency, price } = report;
  const place = await findFuelPlace(database, placeId);
  if (!place) throw new HttpError(404, 'This station is no longer in our list.');
  if (FUEL_MARKETS[currency].region !== place.region) {
    throw createFieldError('currency', `This station does not sell in ${currency}.`);
  }
  if (!isNearFuelAverages(price, await listCurrentAveragePrices(database, currency))) {
    throw createFieldError('price', 'That is far from this week’s average. Check the price.');
  }
  await upsertPumpPriceReport(database, report);
}
