// Reads OpenStreetMap tags as rows. One element can be in several categories.
import { RowError } from '../rowError.js';
import { parseClearance } from './attributes.js';

// Love's, Pilot, Flying J, TA, Petro and Road Ranger.
const TRUCK_STOP_BRAND_IDS = [
  'Q1872496',
  'Q64128179',
  'Q64130592',
  'Q7835892',
  'Q64051305',
  'Q7339377',
];
const CAT_SCALE_BRAND_ID = 'Q111631907';
const UNRESTRICTED_HEIGHTS = ['default', 'none', 'no_sign', 'no_indications', 'unsigned'];

const parseYesNo = (value) => ({ yes: true, no: false })[value];
const allowsHgv = (tags) => ['yes', 'designated', 'only'].includes(tags.hgv);
const isFuelStation = (tags) => tags.amenity === 'fuel';
const isTruckStopBrand = (tags) => TRUCK_STOP_BRAND_IDS.includes(tags['brand:wikidata']);
const isWeighStation = (tags) => [tags.amenity, tags.service].includes('weigh_station');
const hasService = (tags, name) => tags[`service:vehicle:${name}`] === 'yes';
const getSpaceCount = (tags) =>
  /^[1-9]\d*$/.test(tags['capacity:hgv']) ? Number(tags['capacity:hgv']) : undefined;

const SERVICE_SELECTORS = {
  fuel: isFuelStation,
  adblue: (tags) =>
    isFuelStation(tags) && [tags['fuel:adblue'], tags['fuel:adblue:canister']].includes('yes'),
  truck_stop: (tags) =>
    tags.highway === 'services' ||
    tags.amenity === 'truck_stop' ||
    (isFuelStation(tags) && isTruckStopBrand(tags)),
  truck_parking: (tags) =>
    (tags.amenity === 'parking' || tags.highway === 'rest_area') &&
    (allowsHgv(tags) || getSpaceCount(tags) > 0),
  weighbridge: (tags) => tags.amenity === 'weighbridge' || isWeighStation(tags),
  hospital: (tags) => tags.amenity === 'hospital',
  police: (tags) => tags.amenity === 'police',
  parts: (tags) =>
    ['truck_parts', 'car_parts'].includes(tags.shop) ||
    (tags.shop === 'truck' && hasService(tags, 'parts')),
  tyres: (tags) => tags.shop === 'tyres' || hasService(tags, 'tyres'),
  repair: (tags) =>
    tags.shop === 'truck_repair' ||
    hasService(tags, 'truck_repair') ||
    (tags.shop === 'car_repair' && allowsHgv(tags)),
};

function getWeighbridgeKind(tags) {
  if (isWeighStation(tags)) return 'enforcement';
  return tags['brand:wikidata'] === CAT_SCALE_BRAND_ID ? 'public' : undefined;
}

const CATEGORY_ATTRIBUTE_READERS = {
  adblue: (tags) => ({ pump: tags['fuel:adblue'] === 'yes' }),
  hospital: (tags) => ({ emergency: parseYesNo(tags.emergency) }),
  weighbridge(tags) {
    const kind = getWeighbridgeKind(tags);
    return kind || tags.access ? { kind } : { accessUnverified: true };
  },
};

const isTruckSite = (tags) =>
  allowsHgv(tags) ||
  tags['fuel:HGV_diesel'] === 'yes' ||
  isTruckStopBrand(tags) ||
  ['truck', 'truck_parts', 'truck_repair'].includes(tags.shop) ||
  hasService(tags, 'truck_repair');

function listServices(tags) {
  if (['private', 'no'].includes(tags.access) || tags.hgv === 'no' || tags.disused === 'yes') {
    return [];
  }
  const attributes = {
    ...(isTruckSite(tags) && { hgv: true }),
    ...(tags.opening_hours === '24/7' ? { open24h: true } : { openingHours: tags.opening_hours }),
    brand: tags.brand,
    operator: tags.operator,
    spaces: getSpaceCount(tags),
  };
  return Object.keys(SERVICE_SELECTORS)
    .filter((category) => SERVICE_SELECTORS[category](tags))
    .map((category) => ({
      category,
      attributes: { ...attributes, ...CATEGORY_ATTRIBUTE_READERS[category]?.(tags) },
    }));
}

function parseMaxHeight(text) {
  const heightM = parseClearance(text);
  if (!heightM) throw new RowError(`maxheight "${text}" is not in metres or in feet and inches.`);
  return heightM;
}

/** Returns the attributes of the height limit that `tags` put on a road, or undefined. */
function findHeightLimit(tags) {
  const isRestrictor = tags.barrier === 'height_restrictor';
  const isOffRoad =
    ['drive-through', 'parking_aisle'].includes(tags.service) ||
    tags.amenity === 'parking_entrance';
  if (isOffRoad || !(tags.highway || isRestrictor)) return undefined;

  const texts = [tags.maxheight, tags['maxheight:physical']]
    .filter((text) => text && !UNRESTRICTED_HEIGHTS.includes(text))
    .flatMap((text) => String(text).split(/\s*;\s*/));
  const heights = texts.filter((text) => text !== 'below_default').map(parseMaxHeight);
  if (heights.length > 0) return { heightM: Math.min(...heights) };
  return isRestrictor || texts.length > 0 ? { heightIsUnknown: true } : undefined;
}

function formatAddress(tags) {
  const street = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  const parts = [street, tags['addr:city'], tags['addr:state'], tags['addr:postcode']];
  return parts.filter(Boolean).join(', ');
}

/**
 * Returns the values of a row for each category that `tags` match. `isExtensive` marks a way that
 * is, or may be, so long that its middle is not where the bridge is.
 */
export function readOsmTags(tags, { isExtensive }) {
  const entries = listServices(tags);
  const limit = findHeightLimit(tags);
  if (limit) {
    const attributes = isExtensive ? { ...limit, approximate: true } : limit;
    entries.push({ category: 'low_bridge', attributes });
  }
  return entries.map((entry) => ({
    ...entry,
    name: tags.name ?? tags.brand,
    address: formatAddress(tags),
    phone: tags.phone ?? tags['contact:phone'],
    isOsm: true,
  }));
}
