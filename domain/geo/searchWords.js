import { deburr } from 'es-toolkit';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Splits `text` into lower-case words without accents, in any script. */
export const splitWords = (text) =>
  deburr(text)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Splits `text` into the ASCII words that key the place file. An apostrophe does not end a word. */
export const toSearchWords = (text = '') =>
  deburr(text)
    .toLowerCase()
    .replace(/['‘’`´]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

/** The last of `words` is not expanded, because "st" can be the start of "Stoke". */
export const expandAbbreviations = (words) =>
  words.map((word, index) => (index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word));
