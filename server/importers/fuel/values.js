import {
  DAY_MS,
  formatFuelPrice,
  formatFuelPriceRange,
  toPlausibleFuelPrice,
} from '@haulworthy/domain';
import { DateTime } from 'luxon';
import { RowError } from '../rowError.js';
import { parseText } from '../text.js';

/** Returns the price of one litre or gallon. `input` is `divisor` times that price. */
export function parsePrice(input, { currency, divisor }) {
  const text = parseText('price', input);
  // Text prices have no thousands, so a comma can only be the decimal separator.
  const amount = text.replace(',', '.');
  if (!/^\d+(\.\d+)?$/.test(amount)) throw new RowError(`price "${text}" is not a number.`);
  const price = toPlausibleFuelPrice(amount, { currency, divisor });
  if (price) return price;
  const priceText = formatFuelPrice({ price: amount / divisor, currency });
  throw new RowError(
    `price ${text} means ${priceText}, outside ${formatFuelPriceRange(currency)}.`,
  );
}

/** Returns the ISO 8601 `input` as a DateTime. A future date would block every later import. */
export function parseObservationTime(input) {
  const text = parseText('date', input);
  const time = DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' });
  if (!/^\d{4}-\d\d-\d\d/.test(text) || !time.isValid) {
    throw new RowError(`date "${text}" is not in the form YYYY-MM-DD.`);
  }
  if (time.toMillis() > Date.now() + DAY_MS) throw new RowError(`date ${text} is in the future.`);
  return time;
}

/**
 * Returns `{ rows, rowErrors }`. `parseItem` returns a row, returns undefined for an item to skip,
 * or throws RowError. `getLocation(item, index)` names the item in its error.
 */
export function parseItems(items, parseItem, getLocation = (_item, index) => `item ${index + 1}`) {
  const rows = [];
  const rowErrors = [];
  for (const [index, item] of items.entries()) {
    try {
      const row = parseItem(item ?? {});
      if (row) rows.push(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rowErrors.push(`${getLocation(item, index)}: ${error.message}`);
    }
  }
  return { rows, rowErrors };
}
