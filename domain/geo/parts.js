import { once, orderBy, range, sortBy, uniqBy } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { MAX_PLACE_DISTANCE_KM } from './categories.js';
import { PARTS_VOCABULARY } from './partsVocabulary.js';
import { toSearchWords } from './searchWords.js';

const SUPPLIER_CATEGORIES = ['parts', 'tyres', 'repair'];
const MAX_PHRASE_WORD_COUNT = 3;
const MAX_CANDIDATE_COUNT = 300;
// A specialist further away than this is not worth passing nearer suppliers for.
const SPECIALIST_RADIUS_KM = 80;
const TRUCK_NAME_PATTERN = /truck|\bhgv\b|commercial|lorry|trailer|cami[oó]n|\blkw\b/i;

const listVocabulary = once(() =>
  PARTS_VOCABULARY.flatMap(({ categories, terms }) =>
    terms.map((term) => ({ term, categories, key: toSearchWords(term).join('') })),
  ),
);

/** Returns each run of adjacent words, joined, so that "air line" and "airline" are equal. */
const listPhrases = (words) =>
  words.flatMap((_word, start) =>
    range(start, Math.min(words.length, start + MAX_PHRASE_WORD_COUNT)).map((end) =>
      words.slice(start, end + 1).join(''),
    ),
  );

function getAllowedTypoCount(key) {
  if (key.length < 4) return 0;
  return key.length < 8 ? 1 : 2;
}

const sortLetters = (text) => [...text].sort().join('');

/** Two swapped letters count as one typo. */
function countTypos(phrase, key) {
  const editCount = getEditDistance(phrase, key);
  return editCount === 2 && sortLetters(phrase) === sortLetters(key) ? 1 : editCount;
}

/** Returns the `{ term, categories }` that best fits `text`, or undefined. */
export function interpretPartsTerm(text) {
  const matches = listPhrases(toSearchWords(text)).flatMap((phrase) =>
    listVocabulary()
      // The first letter is rarely the slip, and "fire" must not be read as "tire".
      .filter(({ key }) => key[0] === phrase[0])
      .map((entry) => ({ ...entry, typoCount: countTypos(phrase, entry.key) }))
      .filter(({ key, typoCount }) => typoCount <= getAllowedTypoCount(key)),
  );
  const getScore = ({ key, typoCount }) => key.length - 2 * typoCount;
  return orderBy(matches, [getScore, 'typoCount'], ['desc', 'asc'])[0];
}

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
