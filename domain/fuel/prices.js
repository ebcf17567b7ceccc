import Big from 'big.js';
import { object, string } from 'yup';
import { parseDecimal } from '../values/decimal.js';
import { defineChoice } from '../values/fields.js';
import { CURRENCIES, formatMoney } from '../values/money.js';

/** For each currency, the unit in which pumps sell diesel, and the plausible prices of one unit. */
export const FUEL_MARKETS = {
  GBP: { region: 'UK_EU', fuelUnit: 'l', unitName: 'litre', minPrice: '0.80', maxPrice: '3.00' },
  EUR: { region: 'UK_EU', fuelUnit: 'l', unitName: 'litre', minPrice: '0.80', maxPrice: '4.00' },
  USD: {
    region: 'US',
    fuelUnit: 'gal_us',
    unitName: 'gallon',
    minPrice: '1.50',
    maxPrice: '10.00',
  },
};

export const FUEL_SOURCE_LABELS = {
  driver: 'Driver report',
  fuel_finder: 'GOV.UK Fuel Finder',
  desnz: 'UK Department for Energy Security and Net Zero',
  eia: 'US Energy Information Administration',
  oil_bulletin: 'European Commission Weekly Oil Bulletin',
};

const MIN_RATIO_TO_AVERAGE = 0.7;
const MAX_RATIO_TO_AVERAGE = 1.6;

export const formatFuelPrice = ({ price, currency }) => formatMoney(price, currency, 3);

export function formatFuelPriceRange(currency) {
  const { minPrice, maxPrice, unitName } = FUEL_MARKETS[currency];
  return `${formatMoney(minPrice, currency)} to ${formatMoney(maxPrice, currency)} a ${unitName}`;
}

/** Returns `amount / divisor` as a decimal string, or undefined if that is an implausible price. */
export function toPlausibleFuelPrice(amount, { currency, divisor }) {
  const { minPrice, maxPrice } = FUEL_MARKETS[currency];
  const price = Big(amount).div(divisor).round(4);
  return price.gte(minPrice) && price.lte(maxPrice) ? price.toFixed() : undefined;
}

/** `averagePrices` are the current official averages in the currency of `price`, if any. */
export const isNearFuelAverages = (price, averagePrices) =>
  averagePrices.length === 0 ||
  averagePrices
    .map((averagePrice) => Number(price) / Number(averagePrice))
    .some((ratio) => ratio >= MIN_RATIO_TO_AVERAGE && ratio <= MAX_RATIO_TO_AVERAGE);

/** Reads "1.459", "1,459" and "145.9p" alike. No amount is plausible in both pounds and pence. */
function parsePumpPrice(text, currency) {
  const numberText = text
    .trim()
    .replace(',', '.')
    .replace(/[pc¢]$/, '');
  const { value } = parseDecimal(numberText, { maxDecimals: 4 });
  if (!value) return undefined;
  return (
    toPlausibleFuelPrice(value, { currency, divisor: 1 }) ??
    toPlausibleFuelPrice(value, { currency, divisor: 100 })
  );
}

function addPriceParser([currency], schema) {
  if (!CURRENCIES.includes(currency)) return schema;
  return schema
    .transform((text) => (typeof text === 'string' && parsePumpPrice(text, currency)) || NaN)
    .typeError(`Enter the price on the pump, from ${formatFuelPriceRange(currency)}.`);
}

export const pumpPriceSchema = object({
  currency: defineChoice('Currency', CURRENCIES).required(),
  price: string().label('Price').required().when('currency', addPriceParser),
});
