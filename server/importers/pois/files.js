import { parse } from 'node:path';
import { readCsvRows } from '../csv.js';
import { expandPaths, hasExtension } from '../paths.js';
import { RowError } from '../rowError.js';
import { listItemValues, readGeoItems } from './geoItems.js';
import { parsePoi, POI_COLUMNS } from './row.js';

const JSON_EXTENSIONS = ['.json', '.geojson'];
const EXTENSIONS = ['.csv', '.tsv', ...JSON_EXTENSIONS];

/** Returns `{ path, source }` for each file in `paths`, which can name directories. */
export async function listPoiFiles(paths) {
  const pathsBySource = new Map();
  for (const path of await expandPaths(paths, EXTENSIONS)) {
    const source = parse(path).name;
    if (pathsBySource.has(source)) {
      throw new Error(`${pathsBySource.get(source)} and ${path} are both the source "${source}".`);
    }
    pathsBySource.set(source, path);
  }
  return [...pathsBySource].map(([source, path]) => ({ path, source }));
}

function parseEntry({ line, item, values: csvValues, error }, { source, category }) {
  if (error) return [{ line, error }];
  try {
    const results = (item ? listItemValues(item) : [csvValues]).map((values) => ({
      line,
      poi: parsePoi({ ...values, category: values.category || category }, source),
      isOsm: values.isOsm,
    }));
    return results.length > 0 ? results : [{ line }];
  } catch (rowError) {
    if (!(rowError instanceof RowError)) throw rowError;
    return [{ line, error: rowError.message }];
  }
}

/**
 * Streams a file as `{ line, poi, isOsm }`, as `{ line, error }`, or as `{ line }` for an
 * OpenStreetMap element in no category. `category` applies to the rows that have none.
 */
export async function* readPoiFile({ path, source }, { category } = {}) {
  const requiredFields = category ? ['lat', 'lng'] : ['category', 'lat', 'lng'];
  const entries = hasExtension(path, JSON_EXTENSIONS)
    ? readGeoItems(path)
    : readCsvRows(path, { columns: POI_COLUMNS, requiredFields });
  for await (const entry of entries) yield* parseEntry(entry, { source, category });
}
