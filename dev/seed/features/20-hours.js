import { randomUUID } from 'node:crypto';
import { addMinutes, SINGLETON_ID } from '@haulworthy/domain';
import { readAsset } from '../../assets/index.js';

const SIGNED_DAY_COUNT = 8;

/** Makes the return drive last `driveMinutes`, and moves the post-trip check after it. */
function delayReturn(activities, { driveMinutes, note }) {
  const [returnDrive, postTrip] = activities.slice(-2);
  const end = addMinutes(returnDrive.start, driveMinutes);
  return [
    ...activities.slice(0, -2),
    { ...returnDrive, end, note },
    { ...postTrip, start: end, end: addMinutes(end, 10) },
  ];
}

function createEntries({ workdays, base, region }, now, delay) {
  const activities = workdays.flatMap((workday, index) => {
    const shift =
      workday === delay.workday ? delayReturn(workday.activities, delay) : workday.activities;
    const rest = { status: 'rest', start: shift.at(-1).end, end: workdays[index + 1]?.start };
    return [...shift, rest].map((activity) => {
      const isAtDrop = ['unloading', 'dockBreak', 'return'].includes(activity.name);
      return { ...activity, location: (isAtDrop ? workday.lane.drop : base).name };
    });
  });
  return activities
    .filter(({ start }) => start <= now)
    .map(({ status, start, end, location, note }) => ({
      id: randomUUID(),
      status,
      start,
      ...(end <= now && { end }),
      ...((region === 'US' || note) && { details: { location, note } }),
    }));
}

/** Stores `entries` with one switch from rest to driving tapped late, and its correction. */
async function pushCorrectedEntries(driver, entries) {
  const { start } = driver.workdays.at(-2).activities.find(({ name }) => name === 'return');
  const rest = entries.find((entry) => entry.end === start);
  const drive = entries.find((entry) => entry.start === start);
  const tappedAt = addMinutes(start, 25);
  const originals = new Map([
    [rest, { ...rest, end: tappedAt }],
    [drive, { ...drive, start: tappedAt }],
  ]);
  await driver.pushRecords(
    'dutyEntries',
    entries.map((entry) => originals.get(entry) ?? entry),
  );
  await driver.pushRecords(
    'dutyRevisions',
    [rest, drive].map(({ id, ...entry }) => {
      return { entryId: id, at: drive.end, reason: 'Forgot to tap', entry };
    }),
  );
}

async function seedLog(driver, { now, ruleSet, delay }) {
  const logStart = driver.workdays[0].start;
  const { timeZone } = driver.settings;
  await driver.pushRecords('ruleChanges', [{ effectiveFrom: logStart, ruleSet, timeZone }]);
  await driver.pushRecords('openingBalances', [
    { id: SINGLETON_ID, logStart, weeklyRestEnd: logStart, days: [] },
  ]);
  await pushCorrectedEntries(driver, createEntries(driver, now, delay));
}

/** The latest finished day stays unsigned. */
async function seedDailySheets(driver) {
  const signatureFileId = await driver.uploadFile(readAsset('signature.png'));
  const sheets = driver.workdays
    .slice(-SIGNED_DAY_COUNT - 2, -2)
    .map(({ date, end, lane }) => ({
      date,
      signedAt: addMinutes(end, 240),
      driverName: driver.settings.name,
      miles: lane.miles * 2,
      vehicleNumbers: `${driver.truck.reg}, ${driver.trailer.reg}`,
      carrier: driver.settings.company,
      officeAddress: '4120 Irving Blvd, Dallas, TX 75247',
      shipment: `BOL ${date.replaceAll('-', '').slice(2)}`,
      signatureFileId,
    }));
  await driver.pushRecords('dailySheets', sheets);
}

export async function seedFeature({ now, ukDriver, usDriver }) {
  const longWorkday = usDriver.workdays
    .slice(0, -2)
    .findLast(({ lane, hasLongWait }) => lane.legs[0] >= 275 && !hasLongWait);
  const ukDelay = {
    workday: ukDriver.workdays.at(-4),
    driveMinutes: 282,
    note: 'Motorway closed after a crash. Drove on to the first safe place to stop.',
  };
  const usDelay = {
    workday: longWorkday,
    driveMinutes: 672 - longWorkday.lane.legs[0],
    note: 'Slow traffic through a work zone.',
  };
  await Promise.all([
    seedLog(ukDriver, { now, ruleSet: 'eu_561', delay: ukDelay }),
    seedLog(usDriver, { now, ruleSet: 'us_70_8', delay: usDelay }),
  ]);
  await seedDailySheets(usDriver);
}
