import { deburr } from 'es-toolkit';

const POSTCODE_PATTERN = /\b(\d{5}(-\d{4})?|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\b/g;
const COUNTRY_SUFFIX_PATTERN = / (us|usa|united states|uk|gb|united kingdom)$/;
const PREFIXES = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

// Unlike `toSearchWords`, this keeps Greek and Cyrillic letters, so that such towns stay apart.
const splitWords = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Returns one key for all spellings of a pickup or drop, such as "Dallas, TX 75201" and
 * "dallas texas". `stateNames` maps upper-case state codes to names.
 */
export function toLanePlaceKey(text, stateNames = {}) {
  const plainText = deburr(text).toLowerCase();
  const name = splitWords(plainText.replace(POSTCODE_PATTERN, ' ')).join(' ');
  const words = splitWords(` ${name}`.replace(COUNTRY_SUFFIX_PATTERN, ''));
  if (words.length === 0) return splitWords(plainText).join('');
  const lastWord = words.at(-1);
  const stateName = stateNames[lastWord.toUpperCase()]?.toLowerCase();
  return [
    ...words.slice(0, -1).map((word) => PREFIXES.get(word) ?? word),
    ...splitWords(stateName ?? lastWord),
  ].join('');
}
