import { sortBy, uniqBy } from 'es-toolkit';
import { MAX_PLACE_DISTANCE_KM } from './categories.js';
import { interpretPartsTerm } from './partsTerms.js';
import { toSearchWords } from './searchWords.js';

const SUPPLIER_CATEGORIES = ['parts', 'tyres', 'repair'];
const MAX_CANDIDATE_COUNT = 300;
// A specialist further away than this is not worth passing nearer suppliers for.
const SPECIALIST_RADIUS_KM = 80;
const TRUCK_NAME_PATTERN = /truck|\bhgv\b|commercial|lorry|trailer|cami[oó]n|\blkw\b/i;

/** True when the source says that the site serves trucks. */
export const servesTrucks = ({ hgv, kind }) =>
  hgv ?? ['truck_repair', 'trailer_repair'].includes(kind);

function getSupplierRank({ category, name, attributes, distanceKm }) {
  if (distanceKm > SPECIALIST_RADIUS_KM || attributes.hgv === false) return 2;
  if (servesTrucks(attributes)) return 0;
  return category === 'repair' || TRUCK_NAME_PATTERN.test(name) ? 1 : 2;
}

function listSuppliers(placeFile, position, categories) {
  const query = { position, limit: MAX_CANDIDATE_COUNT, radiusKm: MAX_PLACE_DISTANCE_KM };
  const places = categories.flatMap((category) =>
    placeFile.findNearest({ ...query, categories: [category] }),
  );
  // A site in two categories has a row in each.
  const sites = uniqBy(places, ({ name, lat, lng }) => `${name} ${lat} ${lng}`);
  const rankedSites = sites.map((site) => ({ ...site, rank: getSupplierRank(site) }));
  return sortBy(rankedSites, ['rank', 'distanceKm']);
}

function filterByName(suppliers, text) {
  const words = toSearchWords(text);
  if (words.length === 0) return [];
  const namePattern = new RegExp(`\\b${words.join(' ?')}`);
  return suppliers.filter(({ name }) => namePattern.test(toSearchWords(name).join(' ')));
}

/**
 * Returns `{ match, term, suppliers }`, with truck specialists first. `match` is 'term' when `text`
 * names a part or a fault, 'name' when it names suppliers, and 'none' when all are listed.
 */
export function findSuppliers(placeFile, { text, position }) {
  const { term, categories = SUPPLIER_CATEGORIES } = interpretPartsTerm(text) ?? {};
  const suppliers = listSuppliers(placeFile, position, categories);
  if (term) return { match: 'term', term, suppliers };
  const namedSuppliers = filterByName(suppliers, text);
  if (namedSuppliers.length > 0) return { match: 'name', suppliers: namedSuppliers };
  return { match: 'none', suppliers };
}
