import {
  getCollection,
  joinDefectRecords,
  listReportDefects,
  listSharedInfringements,
  listUninspectedDates,
  MINUTE_MS,
  normalizeRegistration,
  summarizeFleetVehicle,
  summarizeHours,
} from '@haulworthy/domain';
import { groupBy, omit, orderBy, pick } from 'es-toolkit';
import { slicePage } from '../../database/pages.js';
import { HttpError } from '../../httpError.js';
import { listOpenDefects, readFleetDefectRecords } from '../../repositories/fleetDefects.js';
import { findDriverReport } from '../../repositories/fleetRecords.js';
import {
  findDriverRow,
  getFleetTotals,
  listDriverRows,
} from '../../repositories/fleetSummaries.js';
import {
  listFleetVehicles,
  listVehicleDeadlines,
  listVehicleDrivers,
  listVehicleLinks,
} from '../../repositories/fleetVehicles.js';
import { readSummaryInput } from './summaries.js';
import { getFleetToday } from './today.js';

const VEHICLE_PAGE_SIZE = 50;
const VEHICLE_SORT_FIELDS = ['isOffRoad', 'overdueCount', 'openDefectCount', 'dueSoonCount'];

/** Takes the driving since the summary was computed off its drive time. */
function updateDriveTime({ computedAt, ...row }) {
  if (row.dutyStatus !== 'drive') return row;
  const elapsedMinutes = Math.floor((Date.now() - Date.parse(computedAt)) / MINUTE_MS);
  return { ...row, driveMinutes: Math.max(0, row.driveMinutes - elapsedMinutes) };
}

/** The first page has `totals`, which cover the whole fleet whatever `search` is. */
export async function getDriverPage({ pool }, fleet, { search, cursor }) {
  const normalizedReg = search && normalizeRegistration(search);
  const [page, totals] = await Promise.all([
    listDriverRows(pool, fleet.id, { search, normalizedReg, cursor }),
    cursor ? undefined : getFleetTotals(pool, fleet.id, getFleetToday(fleet)),
  ]);
  return { ...page, items: page.items.map(updateDriveTime), totals };
}

/** Returns a page of vehicles, worst first. */
export async function getVehiclePage({ pool }, fleet, { search, cursor }) {
  const groupByVehicle = async (listRows) =>
    groupBy(await listRows(pool, fleet.id), ({ vehicleId }) => vehicleId);
  const openDefects = await groupByVehicle(listOpenDefects);
  const deadlines = await groupByVehicle(listVehicleDeadlines);
  const drivers = await groupByVehicle(listVehicleDrivers);
  const today = getFleetToday(fleet);
  const isMatch = (text) =>
    normalizeRegistration(text).includes(normalizeRegistration(search ?? ''));
  const rows = (await listFleetVehicles(pool, fleet.id))
    .filter(({ retiredAt }) => !retiredAt)
    .map(({ id, type, reg }) => ({
      id,
      type,
      reg,
      driverNames: drivers[id]?.map(({ name }) => name) ?? [],
      ...summarizeFleetVehicle({ openDefects: openDefects[id], deadlines: deadlines[id], today }),
    }))
    .filter(({ reg, driverNames }) => [reg, ...driverNames].some(isMatch));
  return slicePage(orderBy(rows, VEHICLE_SORT_FIELDS, ['desc']), cursor, VEHICLE_PAGE_SIZE);
}

/** A former driver has only a name and dates: nothing of their present state is shared. */
export async function getDriverDetails({ pool }, driver) {
  const identity = pick(driver, ['id', 'name', 'email', 'startedAt', 'endedAt']);
  if (driver.endedAt) return identity;
  const { dutyLog, inspections, deadlines, now } = await readSummaryInput(pool, driver);
  const { remainingTimes, infringements, currentEntry } = summarizeHours(dutyLog, now);
  const row = (await findDriverRow(pool, driver.fleetId, driver.id)) ?? {};
  return {
    ...updateDriveTime(omit(row, ['sequenceNumber'])),
    ...identity,
    timeZone: driver.timeZone,
    deadlines,
    uninspectedDates: listUninspectedDates({ driver, entries: dutyLog.entries, inspections, now }),
    limits: (currentEntry ? remainingTimes.limits : []).map((limit) =>
      pick(limit, ['rule', 'label', 'remainingMinutes']),
    ),
    infringements: listSharedInfringements(infringements, driver).reverse(),
  };
}

async function getInspection(database, driver, inspectionId) {
  const inspection = await findDriverReport(database, driver, inspectionId);
  if (!inspection) throw new HttpError(404, 'This report is not available.');
  return inspection;
}

export async function getDriverReport({ pool }, driver, inspectionId) {
  const inspection = await getInspection(pool, driver, inspectionId);
  const links = await listVehicleLinks(pool, driver);
  const records = await readFleetDefectRecords(pool, driver.fleetId);
  // The report has the id of a merged vehicle as the driver knew it.
  const toReportVehicleId = (id) =>
    inspection.vehicles.find((vehicle) =>
      links.some((link) => link.vehicleId === vehicle.id && link.fleetVehicleId === id),
    )?.id ?? id;
  const defects = joinDefectRecords(records)
    .filter((defect) => defect.inspectionId === inspectionId)
    .map((defect) => ({ ...defect, vehicleId: toReportVehicleId(defect.vehicleId) }));
  return { inspection, defects: listReportDefects(inspection, defects) };
}

export async function listReportFileIds({ pool }, driver, inspectionId) {
  return getCollection('inspections').getFileIds(await getInspection(pool, driver, inspectionId));
}
