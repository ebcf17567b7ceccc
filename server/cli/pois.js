import { fileURLToPath } from 'node:url';
import { formatCount, PLACE_CATEGORIES } from '@haulworthy/domain';
import { Option } from 'commander';
import { deletePoiSource } from '../repositories/poiSources.js';
import { exportPlaceAssets } from '../services/pois/exportAssets.js';
import { importPoiFiles } from '../services/pois/importFiles.js';
import { publishPoiChange } from '../services/pois/publish.js';
import { createAction } from './action.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../mobile/assets/places', import.meta.url));

function printRegionSummaries(summaries) {
  for (const { region, placeCount, duplicateCount } of summaries) {
    const duplicates = formatCount(duplicateCount, 'duplicate');
    console.log(`${region}: ${formatCount(placeCount, 'place')}, after merging ${duplicates}`);
  }
}

async function importPois({ pool }, paths, commandOptions) {
  const options = { ...commandOptions, onProgress: console.log, onWarning: console.error };
  const importFiles = (client) => importPoiFiles(client, paths, options);
  printRegionSummaries(await publishPoiChange(pool, importFiles));
}

async function removePois({ pool }, source) {
  async function deleteSource(client) {
    if (!(await deletePoiSource(client, source)))
      throw new Error(`No source is named "${source}".`);
  }
  printRegionSummaries(await publishPoiChange(pool, deleteSource));
}

async function exportPois({ pool }, outputDirectory = ASSET_DIRECTORY) {
  const manifest = await exportPlaceAssets(pool, outputDirectory);
  for (const [region, { placeCount }] of Object.entries(manifest)) {
    console.log(`${region}: wrote ${formatCount(placeCount, 'place')} to ${outputDirectory}`);
  }
}

export function addPoiCommands(program) {
  program
    .command('import-pois')
    .description('import points of interest; the name of each file is the name of its source')
    .argument('<path...>', 'CSV, GeoJSON or Overpass JSON files, or directories of them')
    .addOption(new Option('--category <name>', 'for rows that have none').choices(PLACE_CATEGORIES))
    .option('--attribution <text>', 'the credit that the app shows for these files')
    .option('--licence <name>', 'the licence that the app shows for these files')
    .option('--licence-url <url>', 'the address of that licence')
    .option('--prune', "delete a source's rows that its file no longer has")
    .action(createAction(importPois));

  program
    .command('remove-pois')
    .description('delete the points of interest of one source')
    .argument('<source>', 'the name of the imported file, without its extension')
    .action(createAction(removePois));

  program
    .command('export-pois')
    .description('write the place files that a release of the app bundles')
    .argument('[directory]', 'mobile/assets/places by default')
    .action(createAction(exportPois));
}
