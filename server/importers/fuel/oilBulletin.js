import { parseDecimal } from '@haulworthy/domain';
import { readSheet } from 'read-excel-file/node';
import { REGION_COUNTRIES } from '../coverage.js';
import { parseItems, parseObservationTime, parsePrice } from './values.js';

const DIESEL_HEADING_PATTERN = /automotive\s+gas\s+oil/i;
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

function findDieselColumnIndex(sheetRows) {
  const columnIndex = sheetRows
    .map((cells) => cells.findIndex((cell) => DIESEL_HEADING_PATTERN.test(cell)))
    .find((index) => index > 0);
  if (!columnIndex) throw new Error('the first sheet has no column "Automotive gas oil".');
  return columnIndex;
}

function findPriceDate(sheetRows) {
  const date = sheetRows.map(([cell]) => cell).find((cell) => cell instanceof Date);
  if (!date) throw new Error('column A has no date cell.');
  return parseObservationTime(date.toISOString()).toISODate();
}

/** Reads the European Commission's workbook of weekly prices with taxes. */
export async function readOilBulletinAverages(path) {
  const sheetRows = await readSheet(path).catch((cause) => {
    throw new Error('the file is not an XLSX workbook.', { cause });
  });
  const columnIndex = findDieselColumnIndex(sheetRows);
  const observedOn = findPriceDate(sheetRows);

  function parseAverage(cells) {
    const areaCode = COUNTRY_CODES_BY_NAME.get(String(cells[0]).toLowerCase());
    // The other rows are headings, notes and the averages of several countries.
    if (!areaCode) return undefined;
    const cell = cells[columnIndex];
    const amount = typeof cell === 'string' ? (parseDecimal(cell).value ?? cell) : cell;
    return {
      areaCode,
      areaName: COUNTRY_NAMES.of(areaCode),
      source: 'oil_bulletin',
      currency: 'EUR',
      price: parsePrice(amount, { currency: 'EUR', divisor: LITRES_PER_PRICE }),
      observedOn,
    };
  }

  return parseItems(sheetRows, parseAverage, ([countryName]) => countryName);
}
