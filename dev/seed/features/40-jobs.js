import { addMinutes, DAY_MS, MINUTE_MS, toInstant, toPlainDate } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { readAsset } from '../../assets/index.js';
import { buildDetentionSession, buildJob } from '../jobRecords.js';

// The firms are invented. Each trip returns empty, so a rate covers twice the loaded distance.
const MARKETS = {
  UK_EU: {
    ratePerMile: 4.3,
    consumption: 8.9,
    fuelPrice: '1.459',
    brokers: [
      { brokerName: 'Harbury Pallets', prefix: 'HP', daysToPay: 14 },
      { brokerName: 'Eastgate Forwarding', prefix: 'EF', daysToPay: 35 },
      { brokerName: 'Kilsby Timber', prefix: 'KT', daysToPay: 7 },
    ],
  },
  US: {
    ratePerMile: 4.6,
    consumption: 6.8,
    fuelPrice: '3.659',
    brokers: [
      { brokerName: 'Redbud Logistics', brokerMc: '900101', prefix: 'RB', daysToPay: 8 },
      { brokerName: 'Lone Mesa Freight', brokerMc: '900102', prefix: 'LM', daysToPay: 21 },
      { brokerName: 'Cottonwood Brokerage', brokerMc: '900103', prefix: 'CW', daysToPay: 40 },
      { brokerName: 'Three Rivers Transport', brokerMc: '900104', prefix: 'TR', daysToPay: 3 },
      { brokerName: 'Bluestem Cargo', brokerMc: '900105', prefix: 'BC', daysToPay: 14 },
    ],
  },
};
const APPOINTMENT_STEP_MS = 15 * MINUTE_MS;

const findActivity = (workday, name) =>
  workday.activities.find((activity) => activity.name === name);

const getAppointment = ({ start }) =>
  toInstant(Math.floor(Date.parse(start) / APPOINTMENT_STEP_MS) * APPOINTMENT_STEP_MS);

const createPhoto = (fileId, at, { lat, lng }) => ({ fileId, source: 'camera', at, lat, lng });

function createJob({ driver, workday, index, now, fileId }) {
  const { lane } = workday;
  const { timeZone, currency } = driver.settings;
  const { brokers, ratePerMile, consumption, fuelPrice } = MARKETS[driver.region];
  const { prefix, daysToPay, ...broker } = brokers[index % brokers.length];
  const unloading = findActivity(workday, 'unloading');
  const paidAt = toInstant(Date.parse(workday.end) + daysToPay * DAY_MS);
  const closingFields = workday.end < now && {
    closedAt: workday.end,
    inspectionId: driver.inspections[index].id,
    deliveryNotePhotos: [createPhoto(fileId, unloading.end, lane.drop)],
    paidOn: paidAt < now ? toPlainDate(paidAt, timeZone) : undefined,
  };
  return buildJob({
    ...broker,
    ref: `${prefix}-${48_210 + index * 37}`,
    vehicleId: driver.truck.id,
    pickup: driver.base.name,
    pickupAt: getAppointment(findActivity(workday, 'loading')),
    pickupTimeZone: timeZone,
    drop: lane.drop.name,
    dropAt: getAppointment(unloading),
    dropTimeZone: timeZone,
    rate: ((Math.round((lane.miles * ratePerMile) / 25) + (index % 4)) * 25).toFixed(2),
    currency,
    costSheet: {
      ...pick(driver.settings, ['distanceUnit', 'consumptionUnit', 'fuelUnit']),
      loadedDist: lane.miles,
      deadheadDist: lane.miles,
      consumption,
      fuelPrice,
      tolls: ((index % 3) * 12.5).toFixed(2),
    },
    startedAt: workday.start,
    rateConfirmationPhotos: [createPhoto(fileId, workday.start, driver.base)],
    ...closingFields,
  });
}

function createSession({ job, workday, isPaid, fileId }) {
  const { drop } = workday.lane;
  const arriveAt = findActivity(workday, 'unloading').start;
  return buildDetentionSession(job, {
    appointmentAt: job.dropAt,
    arriveAt,
    lat: drop.lat,
    lng: drop.lng,
    departAt: findActivity(workday, 'dockBreak').end,
    departLat: drop.lat,
    departLng: drop.lng,
    ratePerHour: '60.00',
    photos: [createPhoto(fileId, addMinutes(arriveAt, 10), drop)],
    notes: [
      { at: addMinutes(arriveAt, 95), text: 'Door 14. Receiving says that one forklift is down.' },
    ],
    claimStatus: isPaid ? 'paid' : 'sent',
    sentAt: workday.end,
    paidOn: isPaid ? job.paidOn : undefined,
  });
}

async function seedDetention(driver) {
  const fileId = await driver.uploadFile(readAsset('dock.jpg'));
  const sessions = driver.workdays
    .map((workday, index) => ({ workday, job: driver.jobs[index] }))
    .filter(({ workday, job }) => workday.hasLongWait && job.state === 'closed')
    .map(({ workday, job }, index, { length }) =>
      createSession({ job, workday, fileId, isPaid: job.paidOn && index < length - 1 }),
    );
  driver.detentionSessions = await driver.pushRecords('detentionSessions', sessions);
}

/** Sets `driver.jobs`, in which each job belongs to the workday with the same index. */
export async function seedFeature({ now, ukDriver, usDriver }) {
  for (const driver of [ukDriver, usDriver]) {
    const fileId = await driver.uploadFile(readAsset('paperwork.jpg'));
    const jobs = driver.workdays.map((workday, index) =>
      createJob({ driver, workday, index, now, fileId }),
    );
    driver.jobs = await driver.pushRecords('jobs', jobs);
  }
  await seedDetention(usDriver);
}
