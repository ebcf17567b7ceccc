import { formatCount, formatNumber } from '@haulworthy/domain';
import { isNotNil, pickBy } from 'es-toolkit';
import { findCredit } from '../../importers/pois/credits.js';
import { listPoiFiles, readPoiFile } from '../../importers/pois/files.js';
import { deletePoisExcept, upsertPois } from '../../repositories/pois.js';
import { findPoiSource, insertPoiSource, updatePoiSource } from '../../repositories/poiSources.js';

const BATCH_SIZE = 500;
const PROGRESS_INTERVAL = 10_000;

async function storeRows(client, file, { category, onProgress, onWarning }) {
  const counts = { accepted: 0, changed: 0, rejected: 0, skipped: 0 };
  const linesById = new Map();
  const batch = [];
  let hasOsmRows = false;

  for await (const { line, poi, error, isOsm } of readPoiFile(file, { category })) {
    const firstLine = poi && linesById.get(poi.id);
    if (error || firstLine) {
      counts.rejected += 1;
      const cause = error ?? `source_id "${poi.sourceId}" repeats line ${firstLine}.`;
      onWarning(`${file.path} line ${line}: rejected: ${cause}`);
    } else if (!poi) {
      counts.skipped += 1;
    } else {
      counts.accepted += 1;
      hasOsmRows ||= isOsm;
      linesById.set(poi.id, line);
      batch.push(poi);
      if (batch.length === BATCH_SIZE) counts.changed += await upsertPois(client, batch.splice(0));
      if (counts.accepted % PROGRESS_INTERVAL === 0) {
        onProgress(`${file.source}: ${formatNumber(counts.accepted)} rows so far`);
      }
    }
  }
  counts.changed += await upsertPois(client, batch);
  return { counts, ids: [...linesById.keys()], hasOsmRows };
}

/** The operator's options come first, then what an earlier import stored, then the known credit. */
async function storeCredit(client, { source, hasOsmRows }, options) {
  const { attribution, licence, licenceUrl, onWarning } = options;
  const credit = {
    ...findCredit(source, { hasOsmRows }),
    ...pickBy(await findPoiSource(client, source), isNotNil),
    ...pickBy({ attribution, licence, licenceUrl }, isNotNil),
  };
  if (!credit.attribution) {
    onWarning(`${source}: the app credits it by this name. Set its credit with --attribution.`);
  }
  await updatePoiSource(client, credit);
}

async function importPoiFile(client, file, options) {
  const { source } = file;
  await insertPoiSource(client, source);
  const { counts, ids, hasOsmRows } = await storeRows(client, file, options);
  if (counts.accepted === 0 && counts.rejected > 0) throw new Error('every row was rejected.');
  if (options.prune && (counts.rejected > 0 || counts.accepted === 0)) {
    throw new Error('--prune needs a file that has rows, and none rejected.');
  }
  const removedCount = options.prune ? await deletePoisExcept(client, source, ids) : 0;
  await storeCredit(client, { source, hasOsmRows }, options);
  const figures = [
    `${formatCount(counts.accepted, 'row')} accepted`,
    `${formatNumber(counts.changed)} added or changed`,
    `${formatNumber(removedCount)} removed`,
    `${formatNumber(counts.rejected)} rejected`,
    `${formatNumber(counts.skipped)} skipped`,
  ];
  options.onProgress(`${source}: ${figures.join(', ')}`);
}

/**
 * Imports files and directories within `publishPoiChange`. `options` holds `onProgress(text)`,
 * `onWarning(text)` and the options of the import-pois command.
 */
export async function importPoiFiles(client, paths, options) {
  for (const file of await listPoiFiles(paths)) {
    try {
      await importPoiFile(client, file, options);
    } catch (error) {
      throw new Error(`Nothing was imported. ${file.path}: ${error.message}`, { cause: error });
    }
  }
}
