import { DateTime } from 'luxon';
import { readCsvRows } from '../csv.js';
import { parseItems, parseObservationTime, parsePrice } from './values.js';

const COLUMNS = {
  date: ['Date'],
  price: ['ULSD (Ultra low sulphur diesel) Pump price in pence/litre', 'ULSD Pump price (p/litre)'],
};
// The published format and those that a spreadsheet saves, with spaces for their separators.
const DATE_FORMATS = ['d M yy', 'yyyy M d', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
const SURVEY_WEEKDAY = 1;

/** A date that is not day-first refuses the file, because its other dates would be misread. */
function parseSurveyDate(text, line) {
  const dateText = text.replace(/[ T]\d\d?:\d\d.*$/, '').replace(/[\s/.,-]+/g, ' ');
  const parseAs = (format) => DateTime.fromFormat(dateText, format, { locale: 'en-US' });
  const date = DATE_FORMATS.map(parseAs).find(({ isValid }) => isValid);
  const isMonthFirst =
    date?.weekday !== SURVEY_WEEKDAY && parseAs('M d yy').weekday === SURVEY_WEEKDAY;
  if (date && !isMonthFirst) return date.toISODate();
  throw new Error(`line ${line}: date "${text}" is not in the form day/month/year.`);
}

function parseAverage({ line, values, error }) {
  if (error) throw new Error(`line ${line}: ${error}`);
  return {
    areaCode: 'UK',
    areaName: 'United Kingdom',
    source: 'desnz',
    currency: 'GBP',
    observedOn: parseObservationTime(parseSurveyDate(values.date, line)).toISODate(),
    price: parsePrice(values.price, { currency: 'GBP', divisor: 100 }),
  };
}

/** Reads the UK government's CSV of weekly road fuel prices. */
export async function readDesnzAverages(path) {
  const csvRows = [];
  const options = { columns: COLUMNS, requiredFields: Object.keys(COLUMNS) };
  for await (const csvRow of readCsvRows(path, options)) csvRows.push(csvRow);
  return parseItems(csvRows, parseAverage, ({ line }) => `line ${line}`);
}
