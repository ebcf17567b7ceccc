// Keeps the stored state of a fleet in step with its drivers' records.
import { uniqBy } from 'es-toolkit';
import { runTransaction } from '../../database/queries.js';
import { replaceOpenDefects } from '../../repositories/fleetDefects.js';
import { listCurrentFleets } from '../../repositories/fleetMemberships.js';
import { listFleets, lockFleet } from '../../repositories/fleets.js';
import { enqueueTask } from '../../repositories/tasks.js';
import { enqueuePush } from '../push.js';

const DEFECT_COLLECTIONS = ['defects', 'repairs'];

export const enqueueSummaryRefresh = (database, membershipId) =>
  enqueueTask(
    database,
    'refreshDriverSummary',
    { membershipId },
    { key: `driverSummary/${membershipId}` },
  );

/** Also tells the owner, once, of each defect that takes a vehicle off the road. */
export const refreshOpenDefects = (pool, fleetId) =>
  runTransaction(pool, async (client) => {
    const fleet = await lockFleet(client, fleetId);
    if (!fleet) return;
    const unsafeDefects = (await replaceOpenDefects(client, fleetId)).filter(
      (defect) => !defect.isSafeToDrive && defect.userId !== fleet.ownerId,
    );
    // The text names no driver, because it is stored after that driver's account is deleted.
    for (const { vehicleReg, itemLabel } of uniqBy(unsafeDefects, ({ vehicleId }) => vehicleId)) {
      await enqueuePush(client, {
        userId: fleet.ownerId,
        title: `${vehicleReg} is off the road`,
        body: `${itemLabel}: reported as not safe to drive.`,
        route: 'FleetDefects',
      });
    }
  });

/** Finds the defects that a driver reported as a member but synced only after leaving. */
export async function refreshAllOpenDefects({ pool }) {
  for (const { id } of await listFleets(pool)) await refreshOpenDefects(pool, id);
}

/** Runs before the response to a sync, so after a failure the phone's retry runs it again. */
export async function applyChangesToFleets(pool, userId, changes) {
  if (changes.length === 0) return;
  const changesDefects = changes.some(({ collection }) => DEFECT_COLLECTIONS.includes(collection));
  for (const { fleetId, membershipId } of await listCurrentFleets(pool, userId)) {
    if (changesDefects) await refreshOpenDefects(pool, fleetId);
    if (membershipId) await enqueueSummaryRefresh(pool, membershipId);
  }
}
