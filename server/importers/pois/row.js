import { hash } from 'node:crypto';
import { PLACE_CATEGORIES } from '@haulworthy/domain';
import { round } from 'es-toolkit';
import { findRegionAt, REGION_COUNTRIES } from '../coverage.js';
import { RowError } from '../rowError.js';
import { parseText } from '../text.js';
import { parseAttributes } from './attributes.js';

/** The names that each field can have as a CSV heading or a GeoJSON property. */
export const POI_COLUMNS = {
  sourceId: ['source_id', 'id', 'objectid'],
  category: ['category'],
  name: ['name', 'nhs_rest_stop'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  country: ['country', 'country_code'],
  address: ['address', 'highway_route'],
  phone: ['phone', 'telephone'],
  attributes: ['attributes'],
  heightM: ['height_m'],
  spaces: ['spaces', 'number_of_spots'],
};

// 66 bits, which makes a collision unlikely even among millions of rows.
const ID_LENGTH = 11;
const CATEGORY_ALIASES = {
  def: 'adblue',
  parking: 'truck_parking',
  tires: 'tyres',
  weigh_station: 'weighbridge',
};
const COUNTRY_ALIASES = { UK: 'GB', EL: 'GR', USA: 'US' };

function parseCoordinate(name, input, maxDegrees) {
  const text = parseText(name, input);
  if (!text) throw new RowError(`${name} is missing.`);
  // A coordinate has no thousands, so a comma can only be its decimal separator.
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  if (Math.abs(degrees) <= maxDegrees) return round(degrees, 5);
  throw new RowError(`${name} "${text}" is not a number from -${maxDegrees} to ${maxDegrees}.`);
}

// A spreadsheet or a data frame can save the id 101 as 101.0.
const parseSourceId = (input) => parseText('source_id', input).replace(/^(\d+)\.0$/, '$1');

function parseCategory(input) {
  const text = parseText('category', input);
  if (!text) throw new RowError('category is missing. Add the column, or pass --category.');
  const name = text.toLowerCase().replace(/[ -]/g, '_');
  const category = CATEGORY_ALIASES[name] ?? name;
  if (PLACE_CATEGORIES.includes(category)) return category;
  throw new RowError(`category "${text}" is not one of: ${PLACE_CATEGORIES.join(', ')}.`);
}

function getRegion({ lat, lng }, countryInput) {
  const region = findRegionAt({ lat, lng });
  if (!region) {
    const hint = findRegionAt({ lat: lng, lng: lat }) ? ' They may be swapped.' : '';
    throw new RowError(`latitude ${lat}, longitude ${lng} is outside Europe and the US.${hint}`);
  }
  const country = parseText('country', countryInput).toUpperCase();
  if (country && !REGION_COUNTRIES[region].includes(COUNTRY_ALIASES[country] ?? country)) {
    throw new RowError(
      `country "${country}" is not a two-letter code of region ${region}, which holds ${lat}, ${lng}.`,
    );
  }
  return region;
}

/** Converts `values`, which has the fields of POI_COLUMNS, to a row of `pois`. Throws RowError. */
export function parsePoi(values, source) {
  const category = parseCategory(values.category);
  const lat = parseCoordinate('latitude', values.lat, 90);
  const lng = parseCoordinate('longitude', values.lng, 180);
  const name = parseText('name', values.name);
  const attributes = parseAttributes(values, category);
  const sourceId =
    parseSourceId(values.sourceId) || [lat, lng, attributes.heightM ?? name].join('_');
  return {
    id: hash('sha256', [source, sourceId, category].join('\n'), 'base64url').slice(0, ID_LENGTH),
    source,
    sourceId,
    category,
    region: getRegion({ lat, lng }, values.country),
    lat,
    lng,
    name,
    address: parseText('address', values.address),
    phone: parseText('phone', values.phone),
    attributes,
  };
}
