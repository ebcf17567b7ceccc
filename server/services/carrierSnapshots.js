import {
  formatCarrierChange,
  listCarrierChanges,
  mergeCarrierSnapshots,
  toFmcsaDate,
} from '@haulworthy/domain';
import { chunk, keyBy } from 'es-toolkit';
import { FmcsaError, MAX_BATCH_SIZE } from '../clients/fmcsa/index.js';
import { runTransaction } from '../database/queries.js';
import { insertCarrierAlert } from '../repositories/carrierAlerts.js';
import { listCarrierSnapshots, upsertCarrierSnapshot } from '../repositories/carrierSnapshots.js';
import { listWatchedDotNumbers, lockCarrierWatchers } from '../repositories/carrierWatches.js';
import { enqueuePush } from './push.js';

async function alertWatchers(client, dotNumber, changes) {
  for (const { userId, alertsOn } of await lockCarrierWatchers(client, dotNumber)) {
    const alert = await insertCarrierAlert(client, { userId, dotNumber, changes });
    if (!alertsOn) continue;
    await enqueuePush(client, {
      userId,
      title: `USDOT ${dotNumber} has changed`,
      body: changes.map(formatCarrierChange).join('\n'),
      route: 'CarrierCheck',
      params: { alertId: alert.id },
    });
  }
}

/**
 * `stored` was read before the fetch. If another process has written since, `fetched` may be the
 * older of the two and is dropped, so one change gives one alert however many processes see it.
 */
async function saveSnapshot(pool, stored, fetched) {
  const snapshot = mergeCarrierSnapshots(stored?.snapshot, fetched);
  const changes = stored ? listCarrierChanges(stored.snapshot, snapshot) : [];
  if (changes.length === 0) {
    await upsertCarrierSnapshot(pool, snapshot, stored?.version);
    return;
  }
  await runTransaction(pool, async (client) => {
    const isSaved = await upsertCarrierSnapshot(client, snapshot, stored.version);
    if (isSaved) await alertWatchers(client, snapshot.dotNumber, changes);
  });
}

/** Stores FMCSA's current records of `dotNumbers`, and alerts the watchers of any that changed. */
export async function refreshSnapshots({ pool, fmcsaClient }, dotNumbers) {
  const storedRows = keyBy(await listCarrierSnapshots(pool, dotNumbers), (row) => row.dotNumber);
  const today = toFmcsaDate(new Date().toISOString());
  for (const fetched of await fmcsaClient.fetchSnapshots(dotNumbers, today)) {
    await saveSnapshot(pool, storedRows[fetched.dotNumber], fetched);
  }
}

/** Refreshes and returns the snapshot of a parsed MC or USDOT number, or undefined if unknown. */
export async function lookUpSnapshot(dependencies, { kind, digits }) {
  const { pool, fmcsaClient } = dependencies;
  const dotNumber = kind === 'dot' ? digits : await fmcsaClient.findDotNumber(digits);
  if (!dotNumber) return undefined;
  await refreshSnapshots(dependencies, [dotNumber]);
  const [row] = await listCarrierSnapshots(pool, [dotNumber]);
  return row?.snapshot;
}

/** A batch that FMCSA fails is left as it is until the next scheduled run. */
export async function checkWatchedCarriers(dependencies) {
  const { pool, fmcsaClient, logger } = dependencies;
  if (!fmcsaClient) return;
  for (const dotNumbers of chunk(await listWatchedDotNumbers(pool), MAX_BATCH_SIZE)) {
    try {
      await refreshSnapshots(dependencies, dotNumbers);
    } catch (error) {
      if (!(error instanceof FmcsaError)) throw error;
      logger.warn({ error }, `Could not check ${dotNumbers.length} watched carriers`);
    }
  }
}
