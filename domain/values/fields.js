// Builders of yup fields. One schema serves a form and a stored record: a form casts typed text
// through the transforms, and `findChangeError` runs in strict mode, which skips them.
// Every field is optional until `.required()` is added; empty text casts to null.
import Big from 'big.js';
import { array, boolean, number, object, setLocale, string } from 'yup';
import { parseDecimal } from './decimal.js';
import { parseHeight } from './height.js';
import { isInstant, isPlainDate, isTimeZone } from './time.js';

setLocale({
  mixed: {
    required: '${path} is required.',
    notNull: '${path} is required.',
    notType: '${path} must be of type ${type}.',
    oneOf: '${path} must be one of: ${values}.',
  },
  string: {
    min: '${path} must have at least ${min} characters.',
    max: '${path} can have at most ${max} characters.',
  },
  number: {
    min: '${path} cannot be less than ${min}.',
    max: '${path} cannot be more than ${max}.',
    moreThan: '${path} must be more than ${more}.',
    positive: '${path} must be more than 0.',
    integer: '${path} must be a whole number.',
  },
  array: { min: '${path}: add at least ${min}.', max: '${path}: the limit is ${max}.' },
  object: { noUnknown: 'Unknown fields: ${unknown}.' },
});

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/u;

export const isUuid = (value) => typeof value === 'string' && UUID_PATTERN.test(value);

const castText = (value) => (typeof value === 'string' ? value.trim() || null : value);

function defineString(label, isValid, message) {
  return string()
    .label(label)
    .nullable()
    .transform(castText)
    .test({ name: 'format', message, skipAbsent: true, test: isValid });
}

export const defineText = (label, maxLength = 120) =>
  defineString(
    label,
    (value) => !UNSTORABLE_PATTERN.test(value),
    '${path} contains a NUL or broken character.',
  ).max(maxLength);

export const defineId = (label) =>
  defineString(label, isUuid, '${path} must be a lower-case UUID.');

export const defineInstant = (label) =>
  defineString(label, isInstant, '${path} must be an ISO 8601 time in UTC.');

export const defineDate = (label) =>
  defineString(label, isPlainDate, '${path} must be a date in the form YYYY-MM-DD.');

export const defineTimeZone = (label) =>
  defineString(label, isTimeZone, '${path} must be a time zone such as Europe/London.');

export const defineChoice = (label, values) => string().label(label).nullable().oneOf(values);

export const defineBoolean = (label) => boolean().label(label).nullable();

/** Casts typed text with `parse`. Text that does not parse casts to NaN, which is a type error. */
function addParser(schema, parse, convert) {
  return schema
    .nullable()
    .transform((value, input) => {
      if (typeof input !== 'string') return value;
      if (input.trim() === '') return null;
      const result = parse(input);
      return result.error ? NaN : convert(result.value);
    })
    .typeError(({ originalValue, path, type }) => {
      const parseError = typeof originalValue === 'string' && parse(originalValue).error;
      return parseError || `${path} must be of type ${type}.`;
    });
}

/** A non-negative quantity, stored as a number. */
export function defineNumber(label, { maxDecimals = 2, max = 1e9 } = {}) {
  const parse = (input) => parseDecimal(input, { maxDecimals });
  const schema = addParser(number().label(label), parse, Number).min(0).max(max);
  return maxDecimals === 0 ? schema.integer() : schema;
}

export const defineInteger = (label, max) => defineNumber(label, { maxDecimals: 0, max });

/** A non-negative amount, stored as a decimal string. Unit prices pass `maxDecimals: 4`. */
export function defineMoney(label, { maxDecimals = 2, max = 10_000_000 } = {}) {
  const parse = (input) => parseDecimal(input, { maxDecimals });
  const padDecimals = (value) => (Big(value).round(2).eq(value) ? Big(value).toFixed(2) : value);
  return addParser(string().label(label), parse, padDecimals)
    .matches(
      new RegExp(`^-?\\d{1,15}(\\.\\d{1,${maxDecimals}})?$`),
      `${label} must be an amount with at most ${maxDecimals} decimal places.`,
    )
    .test('min', `${label} cannot be negative.`, (value) => !(Number(value) < 0))
    .test('max', `${label} cannot be more than ${max}.`, (value) => !(Number(value) > max));
}

/** A height, typed in metres or in feet and inches, and stored in metres. */
export function defineHeight(label) {
  const message = `${label} must be between 1.5 m (5 ft) and 7.6 m (25 ft).`;
  return addParser(number().label(label), parseHeight, Number).min(1.5, message).max(7.62, message);
}

// PostgreSQL raises an underflow error for the distance to a coordinate such as 1e-200.
const castCoordinate = (degrees) => (degrees && Math.abs(degrees) < Number.EPSILON ? 0 : degrees);

const defineCoordinate = (label, maxDegrees) =>
  number().label(label).nullable().transform(castCoordinate).min(-maxDegrees).max(maxDegrees);

export const defineLatitude = () => defineCoordinate('Latitude', 90);

export const defineLongitude = () => defineCoordinate('Longitude', 180);

/** Photos, each with the time and position at which it was taken or chosen from the library. */
export const definePhotos = (label, maxCount = 10) =>
  array(
    object({
      fileId: defineId('Photo').required(),
      source: defineChoice('Photo source', ['camera', 'library']).required(),
      at: defineInstant('Photo time').required(),
      lat: defineLatitude(),
      lng: defineLongitude(),
    })
      .noUnknown()
      .required(),
  )
    .label(label)
    .max(maxCount);
