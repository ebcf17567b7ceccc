import { formatAuditCsv, joinDefectRecords, toDateTime, toInstant } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { createFieldError } from '../../httpError.js';
import { readFleetDefectRecords } from '../../repositories/fleetDefects.js';
import { listFleetDrivers } from '../../repositories/fleetMemberships.js';
import { listFleetInspections } from '../../repositories/fleetRecords.js';
import { listDriverDays } from './hours.js';

// Bounds the memory of one export: 15 months of 67 drivers, or a month of 1,000.
const MAX_DRIVER_DAY_COUNT = 31_000;

async function listRepairs(database, fleet, { start, end }) {
  const isInRange = (record) => record?.at >= start && record.at < end;
  const records = await readFleetDefectRecords(database, fleet.id);
  return joinDefectRecords(records).filter(
    (defect) => isInRange(defect) || isInRange(defect.repair),
  );
}

async function listInfringements(database, _fleet, { drivers, from, to }) {
  const infringements = [];
  for (const driver of drivers) {
    for (const day of await listDriverDays(database, driver, { from, to })) {
      infringements.push(
        ...day.infringements.map((item) => ({ ...item, driverName: driver.name })),
      );
    }
  }
  return infringements;
}

const RECORD_READERS = {
  inspections: (database, fleet, range) => listFleetInspections(database, fleet.id, range),
  repairs: listRepairs,
  infringements: listInfringements,
};

/** `from` and `to` are inclusive plain dates in the owner's time zone. */
export async function createAuditCsv({ pool }, fleet, { kind, from, to }) {
  const firstDay = toDateTime(from, fleet.timeZone);
  const endDay = toDateTime(to, fleet.timeZone).plus({ days: 1 });
  const [start, end] = [firstDay, endDay].map((day) => toInstant(day.toMillis()));
  const drivers = (await listFleetDrivers(pool, fleet.id)).filter(
    ({ startedAt, endedAt }) => startedAt < end && (!endedAt || endedAt > start),
  );
  const maxDayCount = Math.ceil(MAX_DRIVER_DAY_COUNT / drivers.length);
  if (kind !== 'repairs' && endDay.diff(firstDay, 'days').days > maxDayCount) {
    throw createFieldError(
      'to',
      `With this many drivers, export up to ${maxDayCount} days at a time.`,
    );
  }
  const records = await RECORD_READERS[kind](pool, fleet, { drivers, from, to, start, end });
  return formatAuditCsv(kind, sortBy(records, ['at']), fleet.timeZone);
}
