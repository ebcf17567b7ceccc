import { US_FUEL_AREAS } from '@haulworthy/domain';
import { RowError } from '../rowError.js';
import { parseItems, parseObservationTime, parsePrice } from './values.js';

// Ultra-low-sulfur diesel. Without a product facet, the response also has gasoline.
const DIESEL_PRODUCT = 'EPD2DXL0';

function parseAverage({ product, duoarea, period, value, units }) {
  const area = US_FUEL_AREAS.find(({ code }) => code === duoarea);
  if (product !== DIESEL_PRODUCT) return undefined;
  if (!area) throw new RowError(`duoarea "${duoarea}" is not a known region.`);
  if (units !== '$/GAL') throw new RowError(`units is "${units}"; expected "$/GAL".`);
  return {
    areaCode: area.code,
    areaName: area.name,
    source: 'eia',
    currency: 'USD',
    price: parsePrice(value, { currency: 'USD', divisor: 1 }),
    observedOn: parseObservationTime(period).toISODate(),
  };
}

/** `items` is `response.data` of the EIA's weekly retail prices. */
export const parseEiaAverages = (items) => parseItems(items, parseAverage);
