import {
  DAY_MS,
  isTruck,
  summarizeDriver,
  toInstant,
  UNINSPECTED_DRIVING_DAY_COUNT,
} from '@haulworthy/domain';
import { findCurrentDriver } from '../../repositories/fleetMemberships.js';
import { listDriverDeadlines, listRecentInspections } from '../../repositories/fleetRecords.js';
import { listOutdatedMemberships, upsertDriverSummary } from '../../repositories/fleetSummaries.js';
import {
  findFleetVehicleReg,
  listVehicleLinks,
  upsertOdometerReadings,
} from '../../repositories/fleetVehicles.js';
import { findUserById } from '../../repositories/users.js';
import { readDutyLog } from './hours.js';

// The scheduled task runs each minute, and renews a summary before it expires.
const RENEWAL_MARGIN_SECONDS = 120;

/** Returns the argument of `summarizeDriver`. */
export async function readSummaryInput(database, driver) {
  const now = new Date().toISOString();
  const inspectionsFrom = toInstant(Date.parse(now) - (UNINSPECTED_DRIVING_DAY_COUNT + 1) * DAY_MS);
  return {
    driver,
    now,
    dutyLog: await readDutyLog(database, driver, now),
    inspections: await listRecentInspections(database, driver, inspectionsFrom),
    deadlines: await listDriverDeadlines(database, driver),
  };
}

export async function refreshDriverSummary({ pool }, { membershipId }) {
  // The version is read before all that it stands for, so a concurrent sync leaves the row pending.
  const user = await findUserById(pool, (await findCurrentDriver(pool, membershipId))?.userId);
  const driver = await findCurrentDriver(pool, membershipId);
  if (!driver) return;
  const input = await readSummaryInput(pool, driver);
  const links = await listVehicleLinks(pool, driver);
  const toFleetVehicleId = (id) =>
    links.find((link) => link.vehicleId === id)?.fleetVehicleId ?? id;

  const readings = input.inspections
    .filter(({ odometer, at }) => Number.isFinite(odometer) && at <= input.now)
    .map((report) => ({
      ...report,
      vehicleId: toFleetVehicleId(report.vehicles.find(isTruck)?.id),
    }));
  await upsertOdometerReadings(pool, driver.fleetId, readings);

  const truckId = toFleetVehicleId(driver.currentTruckId);
  await upsertDriverSummary(pool, membershipId, {
    ...summarizeDriver(input),
    syncVersion: user.syncVersion,
    truckId,
    trailerId: toFleetVehicleId(driver.currentTrailerId),
    truckReg: await findFleetVehicleReg(pool, driver.fleetId, truckId),
  });
}

/** One driver's failure is logged, so that it holds up no other driver. */
export async function refreshOutdatedSummaries(dependencies) {
  const { pool, logger } = dependencies;
  for (const { id } of await listOutdatedMemberships(pool, RENEWAL_MARGIN_SECONDS)) {
    await refreshDriverSummary(dependencies, { membershipId: id }).catch((error) =>
      logger.error({ error }, 'Could not refresh a driver summary'),
    );
  }
}
