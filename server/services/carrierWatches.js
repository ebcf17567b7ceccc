import { createFieldError } from '../httpError.js';
import { listCarrierAlerts } from '../repositories/carrierAlerts.js';
import { findCarrierWatch, upsertCarrierWatch } from '../repositories/carrierWatches.js';
import { lookUpSnapshot, refreshSnapshots } from './carrierSnapshots.js';
import { createOutageError, isFresh, runLookup } from './fmcsaLookups.js';

const NOT_FOUND_MESSAGE =
  'FMCSA lists no firm with this number. Check it; a new number can take a few days to appear.';

/** Returns the `watch` object of the HTTP API as it is stored, or null. */
export async function getCarrierWatch(database, userId) {
  const watch = await findCarrierWatch(database, userId);
  if (!watch) return null;
  const alerts = await listCarrierAlerts(database, userId, watch.dotNumber);
  return { ...watch, isStale: !isFresh(watch), alerts };
}

/** Fetches the watched firm's record unless it is fresh. In an outage, the stored one stays. */
export async function refreshCarrierWatch(dependencies, userId) {
  const watch = await findCarrierWatch(dependencies.pool, userId);
  if (!watch || isFresh(watch)) return;
  await runLookup(dependencies, userId, (lookupDependencies) =>
    refreshSnapshots(lookupDependencies, [watch.dotNumber]),
  );
}

/** `number` is a result of `parseFmcsaNumber`. */
export async function watchCarrier(dependencies, userId, { number, alertsOn }) {
  const { result: snapshot, isOutage } = await runLookup(
    dependencies,
    userId,
    (lookupDependencies) => lookUpSnapshot(lookupDependencies, number),
  );
  if (isOutage) throw createOutageError();
  if (!snapshot) throw createFieldError('number', NOT_FOUND_MESSAGE);
  await upsertCarrierWatch(dependencies.pool, userId, { dotNumber: snapshot.dotNumber, alertsOn });
}
