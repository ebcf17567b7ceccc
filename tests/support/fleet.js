// Arranges fleets for server and flow tests. The server runs on the real clock.
import { addDays, createDefects, HOUR_MS, toInstant, toPlainDate } from '@haulworthy/domain';
import { readAsset } from '../../dev/assets/index.js';
import { readBody } from '../../dev/backend/apiUser.js';
import { createFleetMember, createFleetOwner } from '../../dev/backend/fleets.js';
import { buildInspection } from '../../dev/seed/inspectionRecords.js';
import { buildDefectAnswer, buildRepair, TRACTOR } from './inspectionFixtures.js';
import { waitUntil } from './waitUntil.js';

const BRAKE_CODES = { UK_EU: 'uk_brakes_air_build_up', US: 'us_service_brakes' };
const START_TIMESTAMP = Date.now();

export const MEMBERSHIP_AGE_HOURS = 100;

export const subtractHours = (hourCount) => toInstant(START_TIMESTAMP - hourCount * HOUR_MS);

export const getDateFromToday = (dayCount) =>
  addDays(toPlainDate(new Date().toISOString(), 'Europe/London'), dayCount);

export const getBody = async (user, path, params) =>
  readBody(await user.http.get(path, { params }));

export const getDriverPath = (driver, suffix = '') =>
  `/fleet/drivers/${driver.membershipId}${suffix}`;

/** Adds a driver whose current truck is TRACTOR. */
export const addDriver = (backend, owner, name, options) =>
  createFleetMember(backend, owner, {
    region: owner.region,
    settings: { name, company: owner.fleet.name, currentTruckId: TRACTOR.id },
    startedAt: subtractHours(MEMBERSHIP_AGE_HOURS),
    ...options,
  });

/** Returns the `owner` of a fleet that has TRACTOR, and its `driver`. */
export async function createFleet(backend, { region } = {}) {
  const owner = await createFleetOwner(backend, { region, settings: { name: 'Olga Owner' } });
  await owner.pushRecords('vehicles', [TRACTOR]);
  return { owner, driver: await addDriver(backend, owner, 'Dara Flynn') };
}

/** Stores a report of `vehicle`. With `defect`, the fields of a brake defect, it stores that too. */
export async function pushReport(user, { vehicle = TRACTOR, defect, ...options } = {}) {
  const photoFileId = defect && (await user.uploadFile(readAsset('tyre.jpg')));
  const at = options.at ?? subtractHours(1);
  const photos = [{ fileId: photoFileId, source: 'camera', at, lat: 52.37, lng: -1.26 }];
  const answer = buildDefectAnswer({
    photos,
    vehicleIds: [vehicle.id],
    note: 'Air leak',
    ...defect,
  });
  const inspection = buildInspection({
    at,
    region: user.region,
    vehicles: [vehicle],
    driverName: user.settings.name ?? 'Sam Okafor',
    reportedTo: 'Workshop',
    answers: defect ? { [BRAKE_CODES[user.region]]: answer } : {},
    signatureFileId: await user.uploadFile(readAsset('signature.png')),
    ...options,
  });
  await user.pushRecords('inspections', [inspection]);
  const [storedDefect] = await user.pushRecords('defects', createDefects(inspection));
  return { inspection, defect: storedDefect, photoFileId };
}

export async function pushRepair(user, defect, fields) {
  const at = subtractHours(0.5);
  const signatureFileId = await user.uploadFile(readAsset('signature.png'));
  const repair = buildRepair({
    defectId: defect.id,
    at,
    repairedAt: at,
    signatureFileId,
    ...fields,
  });
  return (await user.pushRecords('repairs', [repair]))[0];
}

/** Waits for mail number `messageIndex` to `email`, and returns its code. */
export async function readInvitationCode(listMessages, email, messageIndex = 0) {
  const { text } = await waitUntil(async () => (await listMessages(email))[messageIndex]);
  return /\d{8}/.exec(text)[0];
}

/** Returns the dashboard's first page once no summary is pending. */
export const waitForDashboard = (owner) =>
  waitUntil(async () => {
    const page = await getBody(owner, '/fleet/drivers');
    return page.totals.pendingCount === 0 && !page.items.some((row) => row.isPending) && page;
  });
