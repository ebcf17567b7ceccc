import { pickBy } from 'es-toolkit';
import { RowError } from '../rowError.js';
import { parseText } from '../text.js';
import { parseItems, parseObservationTime, parsePrice } from './values.js';

const DIESEL_FUEL_TYPE = 'B7_STANDARD';

const isInUk = ({ lat, lng }) => lat >= 49.8 && lat <= 61 && lng >= -8.7 && lng <= 1.8;

function parseStationId(item) {
  const id = parseText('node_id', item.node_id);
  if (!id) throw new RowError('node_id is missing.');
  return id;
}

function parsePosition({ latitude, longitude }) {
  const position = {
    lat: Number(parseText('latitude', latitude) || NaN),
    lng: Number(parseText('longitude', longitude) || NaN),
  };
  if (isInUk(position)) return position;
  throw new RowError(`latitude ${latitude}, longitude ${longitude} is not in the UK.`);
}

function parseStation(item) {
  const location = item.location ?? {};
  return {
    id: parseStationId(item),
    name: parseText('trading_name', item.trading_name) || parseText('brand_name', item.brand_name),
    address: ['address_line_1', 'city', 'postcode']
      .map((name) => parseText(name, location[name]))
      .filter(Boolean)
      .join(', '),
    ...parsePosition(location),
    attributes: pickBy(
      {
        motorway: item.is_motorway_service_station,
        supermarket: item.is_supermarket_service_station,
      },
      (value) => value === true,
    ),
    isClosed: item.temporary_closure === true || item.permanent_closure === true,
  };
}

function parseStationPrice(item) {
  const prices = item.fuel_prices ?? [];
  if (!Array.isArray(prices)) throw new RowError('fuel_prices is not an array.');
  const diesel = prices.find((price) => price?.fuel_type === DIESEL_FUEL_TYPE);
  if (!parseText('price', diesel?.price)) return undefined;
  return {
    id: parseStationId(item),
    price: parsePrice(diesel.price, { currency: 'GBP', divisor: 100 }),
    observedAt: parseObservationTime(diesel.price_last_updated).toISO(),
  };
}

export const parseFuelFinderStations = (items) => parseItems(items, parseStation);

export const parseFuelFinderPrices = (items) => parseItems(items, parseStationPrice);
