import { formatCount } from '@haulworthy/domain';
import { FUEL_FILE_EXTENSIONS, readFuelFile } from '../importers/fuel/files.js';
import { expandPaths } from '../importers/paths.js';
import {
  upsertFuelAverages,
  upsertFuelFinderPrices,
  upsertFuelFinderStations,
} from '../repositories/fuelPrices.js';
import { createAction } from './action.js';

const FILE_KINDS = {
  averages: { rowName: 'average', upsertRows: upsertFuelAverages },
  stations: { rowName: 'station', upsertRows: upsertFuelFinderStations },
  stationPrices: { rowName: 'station price', upsertRows: upsertFuelFinderPrices },
};

async function importFuelFile(pool, path) {
  const { kind, rows, rowErrors } = await readFuelFile(path);
  const { rowName, upsertRows } = FILE_KINDS[kind];
  for (const rowError of rowErrors) console.error(`${path}: ${rowError}`);
  const storedCount = await upsertRows(pool, rows);
  console.log(
    `${path}: stored ${formatCount(storedCount, rowName)}, refused ${formatCount(rowErrors.length, 'row')}`,
  );
}

/** The sources are independent, so a bad file does not hold up the others. */
async function importFuelPrices({ pool }, paths) {
  let refusedCount = 0;
  for (const path of await expandPaths(paths, FUEL_FILE_EXTENSIONS)) {
    try {
      await importFuelFile(pool, path);
    } catch (error) {
      console.error(`${path}: ${error.message}`);
      refusedCount += 1;
    }
  }
  if (refusedCount > 0) {
    throw new Error(`Refused ${formatCount(refusedCount, 'file')}; the last prices are kept.`);
  }
}

export function addFuelPriceCommands(program) {
  program
    .command('import-fuel-prices')
    .description('import diesel prices from the EIA, Fuel Finder, DESNZ and the EU Oil Bulletin')
    .argument('<path...>', 'JSON, CSV or XLSX files as downloaded, or directories of them')
    .action(createAction(importFuelPrices));
}
