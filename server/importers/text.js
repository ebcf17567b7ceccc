import { RowError } from './rowError.js';

const MAX_TEXT_LENGTH = 300;
const EMPTY_MARKER_PATTERN = /^(-|#?n\/a|null)$/i;

/** Returns `input`, a CSV cell or a JSON value, as one line of text that PostgreSQL can store. */
export function parseText(name, input) {
  if (input === undefined || input === null) return '';
  if (typeof input === 'object') throw new RowError(`${name} must be text or a number.`);
  const text = String(input)
    .toWellFormed()
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RowError(`${name} has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}.`);
  }
  return EMPTY_MARKER_PATTERN.test(text) ? '' : text;
}
