import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { json } from 'node:stream/consumers';
import { readDesnzAverages } from './desnz.js';
import { parseEiaAverages } from './eia.js';
import { parseFuelFinderPrices, parseFuelFinderStations } from './fuelFinder.js';
import { readOilBulletinAverages } from './oilBulletin.js';

export const FUEL_FILE_EXTENSIONS = ['.json', '.csv', '.xlsx'];
const MAX_FILE_MEGABYTES = 50;

async function readJsonFile(path) {
  // The parser's own message quotes the file, which can hold the operator's API key.
  const body = await json(createReadStream(path)).catch((error) => {
    throw error instanceof SyntaxError ? new Error('the file is cut off or is not JSON.') : error;
  });
  const hasItemsWith = (field) => Array.isArray(body) && body.some((item) => item?.[field]);
  if (Array.isArray(body?.response?.data)) {
    return { kind: 'averages', ...parseEiaAverages(body.response.data) };
  }
  if (hasItemsWith('fuel_prices')) return { kind: 'stationPrices', ...parseFuelFinderPrices(body) };
  if (hasItemsWith('location')) return { kind: 'stations', ...parseFuelFinderStations(body) };
  if (body?.error) throw new Error('the file is an error response. Download it again.');
  throw new Error('the file is neither an EIA response nor a Fuel Finder batch.');
}

async function readByExtension(path) {
  const extension = extname(path).toLowerCase();
  if (extension === '.json') return readJsonFile(path);
  if (extension === '.csv') return { kind: 'averages', ...(await readDesnzAverages(path)) };
  if (extension === '.xlsx') return { kind: 'averages', ...(await readOilBulletinAverages(path)) };
  throw new Error(`the file name must end in one of: ${FUEL_FILE_EXTENSIONS.join(', ')}.`);
}

/**
 * Returns `{ kind, rows, rowErrors }`, where `kind` is averages, stations or stationPrices.
 * Throws for a file without a usable row.
 */
export async function readFuelFile(path) {
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new Error(`the file is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  const result = await readByExtension(path);
  if (result.rows.length === 0) {
    throw new Error(result.rowErrors[0] ?? 'the file has no diesel price.');
  }
  return result;
}
