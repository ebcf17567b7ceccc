import { deburr } from 'es-toolkit';

/** Splits `text` into lower-case words without accents or apostrophes. */
export const toSearchWords = (text = '') =>
  deburr(text)
    .toLowerCase()
    .replace(/['‘’`´]/g, '')
    .match(/[a-z0-9]+/g) ?? [];
