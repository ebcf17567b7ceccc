// Builds a fleet driver's records for seeds and benchmarks. The people and firms are invented.
import { randomUUID } from 'node:crypto';
import { addDays, SINGLETON_ID } from '@haulworthy/domain';
import { UK_DRIVER } from './drivers.js';
import { buildInspection } from './inspectionRecords.js';
import { buildJob } from './jobRecords.js';

const PAYMENT_DAY_COUNT = 28;
const CUSTOMER_NAMES = ['Harbour Foods Ltd', 'Pennant Building Supplies', 'Alder Drinks'];

export const FLEET_OWNER = {
  email: 'fleet@example.com',
  description: 'Owner of 40 trucks, Fleet',
  region: 'UK_EU',
  settings: { name: 'Nadia Rahman', company: 'Northway Haulage Ltd', timeZone: 'Europe/London' },
};

export const buildFleetTruck = (index) => ({
  id: randomUUID(),
  type: 'tractor',
  reg: `NW${71 + (index % 5)} HL${'ABCDEFGH'[Math.floor(index / 5)]}`,
  heightM: 3.95,
  odometerUnit: 'km',
});

function buildDutyEntries(workdays, now) {
  return workdays
    .flatMap(({ activities, end }, index) => [
      ...activities,
      { status: 'rest', start: end, end: workdays[index + 1]?.start },
    ])
    .filter(({ start }) => start <= now)
    .map(({ status, start, end }) => ({ status, start, ...(end <= now && { end }) }));
}

/** Returns a closed job for each finished workday. `index` varies the rate between drivers. */
export function buildFleetJobs({ workdays, truck, index, now }) {
  const buildWorkdayJob = ({ lane, date, start, end }, dayIndex) =>
    buildJob({
      ref: `NW${date.replaceAll('-', '').slice(2)}-${index + 1}`,
      brokerName: CUSTOMER_NAMES[(index + dayIndex) % CUSTOMER_NAMES.length],
      vehicleId: truck.id,
      pickup: UK_DRIVER.base.name,
      drop: lane.drop.name,
      rate: (lane.miles * 4 + ((index * 7) % 40) * 2 + (dayIndex % 5) * 10).toFixed(2),
      currency: 'GBP',
      costSheet: {
        loadedDist: lane.miles,
        deadheadDist: lane.miles,
        distanceUnit: 'mi',
        consumption: 8.5,
        consumptionUnit: 'mpg_uk',
        fuelPrice: '1.42',
        fuelUnit: 'l',
      },
      startedAt: start,
      closedAt: end,
      ...(addDays(end, PAYMENT_DAY_COUNT) < now && { paidOn: addDays(end, PAYMENT_DAY_COUNT) }),
    });
  return workdays.filter(({ end }) => end <= now).map(buildWorkdayJob);
}

/** Returns the pre-trip of `workday`. Other options go to `buildInspection`. */
export const buildFleetInspection = (driver, workday, options) =>
  buildInspection({
    at: workday.activities[0].end,
    driverName: driver.settings.name,
    operator: FLEET_OWNER.settings.company,
    reportedTo: FLEET_OWNER.settings.name,
    position: { lat: UK_DRIVER.base.lat, lng: UK_DRIVER.base.lng },
    ...options,
  });

export async function pushDutyLog(driver, workdays, now) {
  const logStart = workdays[0].start;
  await driver.pushRecords('openingBalances', [
    { id: SINGLETON_ID, logStart, weeklyRestEnd: logStart, days: [] },
  ]);
  await driver.pushRecords('dutyEntries', buildDutyEntries(workdays, now));
}
