import { escape } from 'es-toolkit';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === undefined || value === null || value === false) return '';
  return escape(String(value));
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export const html = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
