import { parseDecimal, parseHeight } from '@haulworthy/domain';
import { attempt, identity, isPlainObject } from 'es-toolkit';
import { RowError } from '../rowError.js';
import { parseText } from '../text.js';

const MAX_CLEARANCE_M = 7.62;
const BOOLEAN_WORDS = { true: true, yes: true, false: false, no: false };

/** Returns metres, or undefined. In data, a number without a unit is always in metres. */
export const parseClearance = (text) =>
  parseHeight(/^[\d.,]+$/.test(text) ? `${text} m` : text).value;

// `convertText` is for a value that the file holds as text, as spreadsheets and GIS tools write it.
const TEXT = {
  description: 'text',
  convertText: identity,
  isValid: (value) => typeof value === 'string',
};
const BOOLEAN = {
  description: 'true or false',
  convertText: (text) => BOOLEAN_WORDS[text.toLowerCase()],
  isValid: (value) => typeof value === 'boolean',
};
const COUNT = {
  description: 'a whole number',
  convertText: (text) => Number(parseDecimal(text, { maxDecimals: 0 }).value),
  isValid: (value) => Number.isInteger(value) && value >= 0,
};
const HEIGHT = {
  description: `a number of metres from 1 to ${MAX_CLEARANCE_M}`,
  convertText: parseClearance,
  isValid: (value) => typeof value === 'number' && value >= 1 && value <= MAX_CLEARANCE_M,
};

const ATTRIBUTE_TYPES = {
  accessUnverified: BOOLEAN,
  approximate: BOOLEAN,
  brand: TEXT,
  categoryFromName: BOOLEAN,
  confidence: TEXT,
  emergency: BOOLEAN,
  heightIsUnknown: BOOLEAN,
  heightIsUpperBound: BOOLEAN,
  heightM: HEIGHT,
  heightMaxM: HEIGHT,
  hgv: BOOLEAN,
  kind: TEXT,
  motorway: BOOLEAN,
  onDeck: BOOLEAN,
  open24h: BOOLEAN,
  openingHours: TEXT,
  operator: TEXT,
  pump: BOOLEAN,
  signedInches: COUNT,
  spaces: COUNT,
  supermarket: BOOLEAN,
};

function parseObject(input) {
  const [, value] = typeof input === 'string' ? attempt(() => JSON.parse(input)) : [null, input];
  if (isPlainObject(value)) return value;
  throw new RowError(`attributes is not a JSON object: ${JSON.stringify(input)}.`);
}

/** Returns undefined for an empty value. */
function parseAttribute(name, rawInput) {
  const { description, convertText, isValid } = ATTRIBUTE_TYPES[name];
  const input = typeof rawInput === 'string' ? parseText(name, rawInput) : (rawInput ?? '');
  if (input === '') return undefined;
  const value = typeof input === 'string' ? convertText(input) : input;
  if (isValid(value)) return value;
  throw new RowError(`${name} must be ${description}, not ${JSON.stringify(input)}.`);
}

function checkBridgeHeight({ heightM, heightIsUnknown, signedInches }) {
  if (!heightM && !heightIsUnknown) throw new RowError('a low_bridge needs the attribute heightM.');
  // The app shows signedInches in place of heightM, so it must not be a different height.
  if (signedInches !== undefined && !(Math.abs(signedInches * 0.0254 - heightM) < 0.03)) {
    throw new RowError(`signedInches ${signedInches} does not agree with heightM ${heightM}.`);
  }
}

/** Returns the known attributes of a row. `heightM` and `spaces` can be columns of their own. */
export function parseAttributes({ attributes: attributesInput, heightM, spaces }, category) {
  const entries = Object.entries({ heightM, spaces, ...parseObject(attributesInput || {}) })
    .filter(([name]) => Object.hasOwn(ATTRIBUTE_TYPES, name))
    .map(([name, input]) => [name, parseAttribute(name, input)])
    .filter(([, value]) => value !== undefined);
  const attributes = Object.fromEntries(entries);
  if (category === 'low_bridge') checkBridgeHeight(attributes);
  return attributes;
}
