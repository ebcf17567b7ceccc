import { DAY_MS, parseDecimal, toInstant } from '@haulworthy/domain';
import { readSheet } from 'read-excel-file/node';
import { REGION_COUNTRIES } from '../coverage.js';
import { RowError } from '../rowError.js';
import { parseItems, parseObservationTime, parsePrice } from './values.js';

const DIESEL_HEADING_PATTERN = /automotive\s+gas\s+oil/i;
const AGGREGATE_PATTERN = /average/i;
const UNIX_EPOCH_SERIAL = 25_569;
const LITRES_PER_PRICE = 1000;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
// The UK's average comes from its own government, in pounds.
const COUNTRY_CODES_BY_NAME = new Map([
  ...REGION_COUNTRIES.UK_EU.filter((code) => code !== 'GB').map((code) => [
    COUNTRY_NAMES.of(code).toLowerCase(),
    code,
  ]),
  ['czech republic', 'CZ'],
]);

const isDieselHeading = (cell) => DIESEL_HEADING_PATTERN.test(cell);

// A date cell without a date format reads as its serial number.
const isDateCell = (cell) => cell instanceof Date || cell > UNIX_EPOCH_SERIAL;

/** The date of the prices heads the column of country names. */
function findLayout(sheetRows) {
  const headings = sheetRows.find((cells) => cells.some(isDieselHeading));
  if (!headings) throw new Error('the first sheet has no column "Automotive gas oil".');
  const dateRow = sheetRows.find((cells) => cells.some(isDateCell));
  if (!dateRow) throw new Error('there is no cell of type date above the country names.');
  const countryIndex = dateRow.findIndex(isDateCell);
  const cell = dateRow[countryIndex];
  const timestamp = cell instanceof Date ? cell.getTime() : (cell - UNIX_EPOCH_SERIAL) * DAY_MS;
  return {
    countryIndex,
    priceIndex: headings.findIndex(isDieselHeading),
    observedOn: parseObservationTime(toInstant(timestamp)).toISODate(),
  };
}

/** Reads the European Commission's workbook of weekly prices with taxes. */
export async function readOilBulletinAverages(path) {
  const sheetRows = await readSheet(path).catch((cause) => {
    throw new Error('the file is not an XLSX workbook.', { cause });
  });
  const { countryIndex, priceIndex, observedOn } = findLayout(sheetRows);

  function parseAverage(cells) {
    const countryName = String(cells[countryIndex]);
    const areaCode = COUNTRY_CODES_BY_NAME.get(countryName.toLowerCase());
    const cell = cells[priceIndex];
    const amount = typeof cell === 'string' ? parseDecimal(cell).value : cell;
    const isHeadingOrNote = !areaCode && !amount;
    if (isHeadingOrNote || AGGREGATE_PATTERN.test(countryName)) return undefined;
    if (!areaCode) throw new RowError('the name is not that of an EU country.');
    return {
      areaCode,
      areaName: COUNTRY_NAMES.of(areaCode),
      source: 'oil_bulletin',
      currency: 'EUR',
      price: parsePrice(amount ?? cell, { currency: 'EUR', divisor: LITRES_PER_PRICE }),
      observedOn,
    };
  }

  return parseItems(sheetRows, parseAverage, (cells) => cells[countryIndex]);
}
