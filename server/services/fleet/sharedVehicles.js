// What a phone stores of its fleet for use offline.
import {
  CHECKLISTS,
  DAY_MS,
  findLatestOdometer,
  joinDefectRecords,
  listVehicleMatches,
  REGIONS,
  toInstant,
} from '@haulworthy/domain';
import { compact, keyBy, omit } from 'es-toolkit';
import { createFieldError, HttpError } from '../../httpError.js';
import { insertMergedDefects, readSharedDefectRecords } from '../../repositories/fleetDefects.js';
import { findCurrentMembership, listUserMemberships } from '../../repositories/fleetMemberships.js';
import { findOwnedFleet } from '../../repositories/fleets.js';
import {
  insertVehicleLink,
  listFleetVehicles,
  listOdometerReadings,
  listOwnVehicles,
  listVehicleDeadlines,
  listVehicleLinks,
} from '../../repositories/fleetVehicles.js';
import { enqueueSummaryRefresh, refreshOpenDefects } from './updates.js';

const RECENT_REPAIR_MS = 7 * DAY_MS;
const REVIEW_REGIONS = REGIONS.filter((region) => CHECKLISTS[region].requiresRepairReview);

export async function getCurrentMembership(database, userId) {
  const membership = await findCurrentMembership(database, userId);
  if (!membership) throw new HttpError(403, 'You are not in a fleet.');
  return membership;
}

async function listVehiclesWithOdometers(database, fleetId) {
  const readings = keyBy(await listOdometerReadings(database, fleetId), (row) => row.vehicleId);
  return (await listFleetVehicles(database, fleetId)).map((vehicle) => {
    const reports = [{ ...readings[vehicle.id], vehicles: [vehicle] }];
    const reading = findLatestOdometer(vehicle, reports);
    return { ...vehicle, odometer: reading?.odometer, odometerAt: reading?.at };
  });
}

async function listSharedDefects(database, userId) {
  const options = {
    since: toInstant(Date.now() - RECENT_REPAIR_MS),
    reviewRegions: REVIEW_REGIONS,
  };
  return joinDefectRecords(await readSharedDefectRecords(database, userId, options));
}

/** A vehicle that the user has merged has their own id throughout, so the phone needs no mapping. */
export async function getSharedVehicles({ pool }, userId) {
  const ownedFleet = await findOwnedFleet(pool, userId);
  const memberships = await listUserMemberships(pool, userId);
  const ownIds = new Map();
  for (const { fleetId } of memberships) {
    const links = await listVehicleLinks(pool, { fleetId, userId });
    links.forEach(({ fleetVehicleId, vehicleId }) => ownIds.set(fleetVehicleId, vehicleId));
  }
  const toOwnId = (id) => ownIds.get(id) ?? id;

  const vehicles = [];
  const deadlines = [];
  const joinedFleetId = memberships.find(({ endedAt }) => !endedAt)?.fleetId;
  for (const fleetId of new Set(compact([ownedFleet?.id, joinedFleetId]))) {
    const isReadOnly = fleetId !== ownedFleet?.id || undefined;
    for (const vehicle of await listVehiclesWithOdometers(pool, fleetId)) {
      vehicles.push({ ...vehicle, id: toOwnId(vehicle.id), isReadOnly });
    }
    for (const deadline of isReadOnly ? await listVehicleDeadlines(pool, fleetId) : []) {
      deadlines.push({ ...deadline, vehicleId: toOwnId(deadline.vehicleId) });
    }
  }

  const defects = await listSharedDefects(pool, userId);
  return {
    memberships: memberships.filter(({ fleetId }) => fleetId !== ownedFleet?.id),
    vehicles,
    deadlines,
    defects: defects.map(({ repair, review, ...defect }) => ({
      ...defect,
      vehicleId: toOwnId(defect.vehicleId),
      // Other drivers need the photo, not where its author was.
      photos: defect.photos.map((photo) => omit(photo, ['lat', 'lng'])),
    })),
    repairs: compact(defects.map(({ repair }) => repair)),
    repairReviews: compact(defects.map(({ review }) => review)),
  };
}

/** Merges one of the driver's vehicles with the fleet's vehicle of the same registration. */
export async function linkVehicle({ pool }, userId, link) {
  const membership = await getCurrentMembership(pool, userId);
  const ownVehicles = await listOwnVehicles(pool, userId);
  const fleetVehicles = await listFleetVehicles(pool, membership.fleetId);
  const [match] = listVehicleMatches([
    ...ownVehicles.filter(({ id }) => id === link.vehicleId),
    ...fleetVehicles
      .filter(({ id }) => id === link.fleetVehicleId)
      .map((vehicle) => ({ ...vehicle, isReadOnly: true })),
  ]);
  if (!match) {
    throw createFieldError('vehicleId', 'These vehicles do not have the same registration.');
  }
  const fleetLink = { ...link, fleetId: membership.fleetId, userId };
  // The defects are first, so that a failure cannot leave a merged vehicle without them.
  await insertMergedDefects(pool, fleetLink);
  await insertVehicleLink(pool, fleetLink);
  await refreshOpenDefects(pool, membership.fleetId);
  await enqueueSummaryRefresh(pool, membership.id);
}
