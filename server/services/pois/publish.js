// For operator commands only: building a file takes seconds, and more memory than a server has.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import {
  encodePlaceFile,
  encodePlaceLayer,
  findDuplicatePlaces,
  PLACE_CATEGORIES,
  PLACE_FILE_FORMAT_VERSION,
  REGIONS,
} from '@haulworthy/domain';
import { runTransaction } from '../../database/queries.js';
import { GEONAMES_SOURCE } from '../../importers/pois/credits.js';
import { upsertPlaceFile } from '../../repositories/placeFiles.js';
import { analyzePois, listPois, lockPois, markDuplicatePois } from '../../repositories/pois.js';
import { listPoiSources } from '../../repositories/poiSources.js';

// With a small heap, V8 collects garbage instead of growing. The package's size is fixed.
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 12 };

/** The town package cannot be unloaded, so it runs in a thread, whose memory is freed on exit. */
async function buildGazetteers() {
  const worker = new Worker(new URL('./gazetteerWorker.js', import.meta.url), {
    resourceLimits: WORKER_HEAP_LIMITS,
  });
  const [[gazetteers]] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
  return gazetteers;
}

async function buildLayer(client, region, category) {
  const rows = await listPois(client, region, category);
  const duplicates = findDuplicatePlaces(rows);
  await markDuplicatePois(client, { region, category, duplicates });
  const duplicateIds = new Set(duplicates.map(({ id }) => id));
  const places = rows.filter(({ id }) => !duplicateIds.has(id));
  const bytes = encodePlaceLayer(places);
  return { bytes, placeCount: places.length, duplicateCount: duplicates.length };
}

async function publishRegion(client, region, gazetteer) {
  const summary = { region, placeCount: 0, duplicateCount: 0 };
  const layers = {};
  for (const category of PLACE_CATEGORIES) {
    const layer = await buildLayer(client, region, category);
    layers[category] = layer.bytes;
    summary.placeCount += layer.placeCount;
    summary.duplicateCount += layer.duplicateCount;
  }
  const content = encodePlaceFile({
    sources: [...(await listPoiSources(client, region)), GEONAMES_SOURCE],
    gazetteer,
    layers,
  });
  await upsertPlaceFile(client, {
    ...summary,
    formatVersion: PLACE_FILE_FORMAT_VERSION,
    gzipContent: gzipSync(content),
  });
  return summary;
}

/**
 * Runs `changePois(client)`, merges duplicates and rebuilds the phones' files, in one transaction.
 * Returns `{ region, placeCount, duplicateCount }` for each region.
 */
export async function publishPoiChange(pool, changePois) {
  const gazetteers = await buildGazetteers();
  return runTransaction(pool, async (client) => {
    await lockPois(client);
    await changePois(client);
    await analyzePois(client);
    const summaries = [];
    for (const region of REGIONS) {
      summaries.push(await publishRegion(client, region, gazetteers[region]));
    }
    return summaries;
  });
}
