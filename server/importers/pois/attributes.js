import { parseDecimal, parseHeight } from '@haulworthy/domain';
import { attempt, isPlainObject } from 'es-toolkit';
import { RowError } from './rowError.js';
import { parseText } from './text.js';

const MAX_CLEARANCE_M = 7.62;

const BOOLEAN = { description: 'true or false', isValid: (value) => typeof value === 'boolean' };
const TEXT = { description: 'text', isValid: (value) => typeof value === 'string' };
const COUNT = {
  description: 'a whole number',
  isValid: (value) => Number.isInteger(value) && value >= 0,
};
const HEIGHT = {
  description: `a number of metres from 1 to ${MAX_CLEARANCE_M}`,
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

function parseColumn(name, input, parseValue) {
  const text = parseText(name, input);
  if (!text) return undefined;
  const { value, error } = parseValue(text);
  if (error) throw new RowError(`${name} "${text}": ${error}`);
  return Number(value);
}

const parseCount = (text) => parseDecimal(text, { maxDecimals: 0 });

function checkBridgeHeight({ heightM, heightIsUnknown, signedInches }) {
  if (!heightM && !heightIsUnknown) throw new RowError('a low_bridge needs the attribute heightM.');
  // The app shows signedInches in place of heightM, so it must not be a different height.
  if (signedInches !== undefined && !(Math.abs(signedInches * 0.0254 - heightM) < 0.03)) {
    throw new RowError(`signedInches ${signedInches} does not agree with heightM ${heightM}.`);
  }
}

/** Returns the known attributes in the `attributes`, `height` and `spaces` values of a row. */
export function parseAttributes(values, category) {
  const inputs = {
    heightM: parseColumn('height', values.height, parseHeight),
    spaces: parseColumn('spaces', values.spaces, parseCount),
    ...parseObject(values.attributes || {}),
  };
  const attributes = {};
  for (const [name, value] of Object.entries(inputs)) {
    if (!Object.hasOwn(ATTRIBUTE_TYPES, name) || value === undefined || value === null) continue;
    const type = ATTRIBUTE_TYPES[name];
    if (!type.isValid(value)) {
      throw new RowError(`${name} must be ${type.description}, not ${JSON.stringify(value)}.`);
    }
    attributes[name] = type === TEXT ? parseText(name, value) : value;
  }
  if (category === 'low_bridge') checkBridgeHeight(attributes);
  return attributes;
}
