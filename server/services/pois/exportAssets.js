import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PLACE_FILE_FORMAT_VERSION, REGIONS } from '@haulworthy/domain';
import { findPlaceFileSummary, readPlaceFileGzip } from '../../repositories/placeFiles.js';

async function getExportableSummary(pool, region) {
  const summary = await findPlaceFileSummary(pool, region);
  if (!summary?.placeCount)
    throw new Error(`Region ${region} has no places. Run import-pois first.`);
  if (summary.formatVersion !== PLACE_FILE_FORMAT_VERSION) {
    throw new Error(
      `The ${region} file has format ${summary.formatVersion}. Run import-pois again.`,
    );
  }
  return summary;
}

/** Writes the files that the server serves, and a manifest of their summaries, which it returns. */
export async function exportPlaceAssets(pool, outputDirectory) {
  const manifest = {};
  for (const region of REGIONS) manifest[region] = await getExportableSummary(pool, region);
  await mkdir(outputDirectory, { recursive: true });
  for (const region of REGIONS) {
    const content = gunzipSync(await readPlaceFileGzip(pool, region));
    // Expo bundles a .db file as an asset without any Metro configuration.
    await writeFile(join(outputDirectory, `${region}.db`), content);
  }
  await writeFile(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  return manifest;
}
