// Each of FMCSA's systems spells numbers, dates and money in its own way.
import { isPlainDate } from '@haulworthy/domain';

export const stripZeros = (number) => String(number).replace(/^0+/, '');

/** Returns "MC12345" for "MC012345" or "MC-12345". */
export const parseDocket = (text = '') => text.toUpperCase().replace(/^([A-Z]+)[\s-]*0*/, '$1');

/** Parses YYYYMMDD, MM/DD/YYYY or ISO 8601 to a plain date. Returns undefined for other text. */
export function parseDate(text) {
  const date = String(text)
    .replace(/^(\d{4})(\d{2})(\d{2})/, '$1-$2-$3')
    .replace(/^(\d{2})\/(\d{2})\/(\d{4})/, '$3-$1-$2')
    .slice(0, 10);
  return isPlainDate(date) ? date : undefined;
}

/** Returns the latest date in `column` of `rows`, or undefined. */
export const findLatestDate = (rows, column) =>
  rows
    .map((row) => parseDate(row[column]))
    .filter(Boolean)
    .sort()
    .at(-1);

/** Returns a decimal string, or undefined for zero, which FMCSA also writes for "not stated". */
export const parseDollars = (value) => (Number(value) > 0 ? Number(value).toFixed(2) : undefined);

/** Legacy datasets and QCMobile count in thousands of dollars. An absent value stays undefined. */
export const convertThousands = (text) => (text ? Number(text) * 1000 : undefined);

export const parseFlag = (text) => ({ Y: true, N: false })[text];

/** `description` is FMCSA's name for the authority, such as "Broker of Property". */
export function parseAuthorityType(docket, description = '') {
  if (/broker/i.test(description)) return 'broker';
  return docket.startsWith('FF') || /forwarder/i.test(description) ? 'forwarder' : 'carrier';
}

/** `codes` are A (active), I (inactive) or N (none). Returns undefined for no authority. */
export function parseStatusCodes(codes) {
  if (codes.includes('A')) return 'active';
  return codes.includes('I') ? 'inactive' : undefined;
}
