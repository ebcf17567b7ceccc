// Reads the items of GeoJSON and Overpass JSON files as rows.
import { getDistanceKm } from '@haulworthy/domain';
import { isEqual, mapValues, meanBy } from 'es-toolkit';
import { matchColumns } from '../csv.js';
import { readJsonItems } from '../jsonItems.js';
import { RowError } from '../rowError.js';
import { readOsmTags } from './osmTags.js';
import { POI_COLUMNS } from './row.js';

const MAX_EXACT_EXTENT_KM = 0.1;
const OSM_FEATURE_KEYS = ['amenity', 'barrier', 'highway', 'shop'];

/** Returns the `{ lat, lng }` of every position in GeoJSON coordinates of any depth. */
function listVertices(coordinates) {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  if (Array.isArray(coordinates[0])) return coordinates.flatMap(listVertices);
  return [{ lng: coordinates[0], lat: coordinates[1] }];
}

/** Returns the centre of an area, or the middle of a line, which lies on that line. */
function locateVertices(vertices) {
  if (vertices.length === 0) throw new RowError('the item has no coordinates.');
  if (vertices.length === 1) return vertices[0];
  const middle = (vertices.length - 1) / 2;
  const points = isEqual(vertices[0], vertices.at(-1))
    ? vertices.slice(1)
    : [vertices[Math.floor(middle)], vertices[Math.ceil(middle)]];
  const centre = {
    lat: meanBy(points, ({ lat }) => Number(lat)),
    lng: meanBy(points, ({ lng }) => Number(lng)),
  };
  const isExtensive = vertices.some(
    (vertex) => getDistanceKm(centre, vertex) > MAX_EXACT_EXTENT_KM,
  );
  return { ...centre, isExtensive };
}

function locateElement({ lat, lon, center, geometry, bounds }) {
  if (Array.isArray(geometry)) {
    // Overpass gives null for a vertex outside the bounding box of the query.
    const vertices = geometry.filter(Boolean);
    return locateVertices(vertices.map((vertex) => ({ lat: vertex.lat, lng: vertex.lon })));
  }
  if (bounds) {
    const { minlat, minlon, maxlat, maxlon } = bounds;
    return locateVertices([
      { lat: minlat, lng: minlon },
      { lat: maxlat, lng: maxlon },
    ]);
  }
  return center ? { lat: center.lat, lng: center.lon, isExtensive: true } : { lat, lng: lon };
}

function readElement(element) {
  if (!element.tags) return [];
  const location = { ...locateElement(element), sourceId: `${element.type}/${element.id}` };
  return readOsmTags(element.tags, location).map((values) => ({ ...values, ...location }));
}

/** A feature's properties are either the columns of the CSV format or OpenStreetMap tags. */
function readFeature(feature) {
  const properties = feature.properties ?? {};
  const propertyValues = Object.values(properties);
  const indexes = matchColumns(POI_COLUMNS, Object.keys(properties));
  const columnValues = mapValues(indexes, (index) => propertyValues[index]);
  const location = {
    ...locateVertices(listVertices(feature.geometry?.coordinates)),
    sourceId: columnValues.sourceId ?? feature.id,
  };
  if (!columnValues.category && OSM_FEATURE_KEYS.some((key) => properties[key])) {
    return readOsmTags(properties, location).map((values) => ({ ...values, ...location }));
  }
  return [{ ...columnValues, attributes: columnValues.attributes ?? properties, ...location }];
}

function checkRoot(root) {
  if (!Array.isArray(root?.features ?? root?.elements)) {
    throw new Error('the JSON has neither GeoJSON "features" nor Overpass "elements".');
  }
  if (/error/i.test(root.remark)) throw new Error(`the response is partial: ${root.remark}`);
}

export const readGeoItems = (path) =>
  readJsonItems(path, { arrayNames: ['features', 'elements'], checkRoot });

/** Returns the values of each row in a GeoJSON feature or an Overpass element. Throws RowError. */
export const listItemValues = (item) =>
  ['node', 'way', 'relation', 'area', 'count'].includes(item.type)
    ? readElement(item)
    : readFeature(item);
