import Big from 'big.js';

const CURRENCY_PATTERN = /[$£€]|USD|GBP|EUR/gi;
// Each pattern captures the sign, the whole part and the fraction.
const NUMBER_PATTERNS = [
  /^(-?)(\d*)(?:[.,](\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
];
// One separator before exactly three digits can be a group separator or a decimal separator.
const AMBIGUOUS_PATTERN = /^(-?[1-9]\d{0,2})([.,])(\d{3})$/;

function parseAmbiguousDecimal([text, whole, separator, digits], maxDecimals) {
  const allowsThreeDecimals = maxDecimals >= 3;
  if (separator === ',' && !allowsThreeDecimals) return { value: `${whole}${digits}` };
  if (separator === '.' && allowsThreeDecimals) return { value: Big(text).toFixed() };
  const asFraction = Big(`${whole}.${digits}`).toFixed();
  return {
    error: `"${text}" could mean ${whole}${digits} or ${asFraction}. Type the one you mean.`,
  };
}

/**
 * Parses a number as people type it: "2,000", "2 000", "$2,000.50", "1,45", "1.234,50".
 * Returns `{ value }`, a decimal string, or `{ error }`, a message for the user.
 */
export function parseDecimal(input, { maxDecimals = 2 } = {}) {
  const text = input.replace(CURRENCY_PATTERN, '').replace('−', '-').replace(/\s+/g, ' ').trim();
  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(text);
  if (ambiguousMatch) return parseAmbiguousDecimal(ambiguousMatch, maxDecimals);

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { error: `"${input.trim()}" is not a number.` };

  const [, sign, whole, fraction] = match;
  const value = Big(`${sign}0${whole.replace(/\D/g, '')}.${fraction || '0'}`);
  if (value.round(maxDecimals).eq(value)) return { value: value.toFixed() };
  return {
    error: maxDecimals === 0 ? 'Use a whole number.' : `Use at most ${maxDecimals} decimal places.`,
  };
}
