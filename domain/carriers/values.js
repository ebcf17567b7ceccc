import { formatMoney } from '../values/money.js';
import { formatDate, toPlainDate } from '../values/time.js';

const FMCSA_LOCALE = { region: 'US', timeZone: 'America/New_York' };

/** Returns the plain date in Washington at the instant `now`. */
export const toFmcsaDate = (now) => toPlainDate(now, FMCSA_LOCALE.timeZone);

export const formatFmcsaDate = (date) => formatDate(date, FMCSA_LOCALE);

export const formatDollars = (amount) => formatMoney(amount, 'USD', 0);

/** Returns the digits of a phone number, without an extension or the country code 1. */
export const normalizeUsPhone = (text) =>
  text
    .replace(/(\d)[\s,;]*(x|ext|#).*$/i, '$1')
    .replace(/\D/g, '')
    .replace(/^(00)?1(?=\d{10}$)/, '');

export const formatUsPhone = (digits) => digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
