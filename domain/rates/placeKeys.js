import { expandAbbreviations, splitWords } from '../geo/searchWords.js';

const POSTCODE_PATTERN = /\b(\d{5}(-\d{4})?|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})\b/g;
const COUNTRY_SUFFIX_PATTERN = / (us|usa|united states|uk|gb|united kingdom)$/;

/**
 * Returns one key for all spellings of a pickup or drop, such as "Dallas, TX 75201" and
 * "dallas texas". `stateNames` maps upper-case state codes to names.
 */
export function toLanePlaceKey(text, stateNames = {}) {
  const name = splitWords(text.toLowerCase().replace(POSTCODE_PATTERN, ' ')).join(' ');
  const words = splitWords(` ${name}`.replace(COUNTRY_SUFFIX_PATTERN, ''));
  if (words.length === 0) return splitWords(text).join('');
  const lastWord = words.at(-1);
  const lastWords = splitWords(stateNames[lastWord.toUpperCase()] ?? lastWord);
  return expandAbbreviations([...words.slice(0, -1), ...lastWords]).join('');
}
