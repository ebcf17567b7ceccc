import { capitalize } from 'es-toolkit';

const SHORT_WORDS = ['AT', 'BY', 'LTD', 'OF', 'ON', 'RD', 'ST'];

// Postcodes, state codes and initials such as "BP" or "MFG" are not words.
const isWord = (token) =>
  SHORT_WORDS.includes(token) || (token.length > 2 && /[AEIOUY]/.test(token) && !/\d/.test(token));

/** Returns a name or an address in title case if its publisher wrote it all in upper case. */
export function formatPlaceText(text) {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/[^\s,.()/&-]+/g, (token) => (isWord(token) ? capitalize(token) : token));
}
