import { HttpError } from '../../httpError.js';
import { findPlaceFileSummary, readPlaceFileGzip } from '../../repositories/placeFiles.js';

/** Holds one copy of each region's file, however many phones download it at once. */
export function createPlaceFileCache(pool) {
  const entries = new Map();

  async function getGzipContent(region) {
    const summary = await findPlaceFileSummary(pool, region);
    if (!summary) throw new HttpError(404, 'No places have been imported for this region.');
    if (entries.get(region)?.builtAt !== summary.builtAt) {
      const contentPromise = readPlaceFileGzip(pool, region);
      entries.set(region, { builtAt: summary.builtAt, contentPromise });
      contentPromise.catch(() => entries.delete(region));
    }
    return entries.get(region).contentPromise;
  }

  return { getGzipContent };
}
