import { addDays, addMinutes, createDefects, createPresetDeadline } from '@haulworthy/domain';
import { range } from 'es-toolkit';
import { readAsset } from '../../assets/index.js';
import { createUser } from '../../backend/apiUser.js';
import { addFleetMember, createFleetOwner } from '../../backend/fleets.js';
import { UK_DRIVER } from '../drivers.js';
import {
  buildFleetInspection,
  buildFleetJobs,
  buildFleetTruck,
  FLEET_OWNER,
  pushDutyLog,
} from '../fleetRecords.js';
import { createWorkdays } from '../workdays.js';

const DRIVER_COUNT = 40;
const LOGGED_WORKDAY_COUNT = 4;
const SHIFT_STAGGER_MINUTES = 13;
const FIRST_NAMES = [
  'Aled',
  'Bianca',
  'Callum',
  'Dorota',
  'Emeka',
  'Fiona',
  'Gurpreet',
  'Hamish',
  'Ionut',
  'Jade',
  'Kwame',
];
const LAST_NAMES = [
  'Pritchard',
  'Marin',
  'Oakes',
  'Wozniak',
  'Adeyemi',
  'Kerr',
  'Sandhu',
  'Tolley',
  'Byrne',
  'Nuttall',
  'Ferreira',
  'Hussain',
  'Lomas',
];

// The problems of single drivers, by index. The other drivers are compliant.
const PROBLEMS = {
  3: {
    defect: {
      code: 'uk_tyres_wheel_fixing',
      image: 'tyre.jpg',
      note: 'Bulge in the nearside steer tyre.',
      isSafeToDrive: false,
    },
  },
  7: { skipsInspection: true },
  12: { skipsBreak: true },
  16: { cpcDayCount: -4 },
  21: { isStale: true },
  25: {
    defect: {
      code: 'uk_lights_indicators',
      image: 'lamp.jpg',
      note: 'Cracked lens on a marker lamp.',
      isSafeToDrive: true,
    },
  },
  30: { cpcDayCount: 18 },
  33: { motDayCount: -2 },
  36: { motDayCount: 11 },
};

const buildDeadline = (presetCode, now, dayCount) => ({
  ...createPresetDeadline(presetCode, addDays(now, 0)),
  dueDate: addDays(now, dayCount),
});

const removeBreak = (workday) => ({
  ...workday,
  activities: workday.activities.map((activity) =>
    activity.status === 'rest' ? { ...activity, status: 'other' } : activity,
  ),
});

async function createDefectAnswers(user, truck, { code, image, ...fields }, at) {
  const photos = [{ fileId: await user.uploadFile(readAsset(image)), source: 'camera', at }];
  return { [code]: { result: 'defect', vehicleIds: [truck.id], photos, ...fields } };
}

async function pushInspections(user, { workdays, truck, index }) {
  const { defect, skipsInspection } = PROBLEMS[index] ?? {};
  const signatureFileId = await user.uploadFile(readAsset('signature.png'));
  const answers = defect && (await createDefectAnswers(user, truck, defect, workdays.at(-1).start));
  const inspections = workdays.map((workday, dayIndex) =>
    buildFleetInspection(user, workday, {
      vehicles: [truck],
      odometerText: String(90_000 + index * 7300 + dayIndex * 390),
      answers: workday === workdays.at(-1) ? answers : undefined,
      signatureFileId,
    }),
  );
  await user.pushRecords('inspections', skipsInspection ? inspections.slice(0, -1) : inspections);
  await user.pushRecords('defects', createDefects(inspections.at(-1)));
}

async function createDriver({ backend, now, fleetOwner }, truck, index) {
  const { skipsBreak, isStale, cpcDayCount = 90 + index * 31 } = PROBLEMS[index] ?? {};
  const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  const user = await createUser(backend, {
    email: `driver${index + 1}@example.com`,
    settings: { ...FLEET_OWNER.settings, name, currentTruckId: truck.id },
  });
  const shiftedNow = addMinutes(now, -index * SHIFT_STAGGER_MINUTES);
  const workdays = createWorkdays(UK_DRIVER, shiftedNow);
  const loggedWorkdays = workdays
    .slice(-LOGGED_WORKDAY_COUNT)
    .map((workday) => (skipsBreak && workday === workdays.at(-2) ? removeBreak(workday) : workday));

  await pushDutyLog(user, loggedWorkdays, now);
  await pushInspections(user, { workdays: loggedWorkdays, truck, index });
  await user.pushRecords('deadlines', [buildDeadline('driver_cpc', now, cpcDayCount)]);
  const jobWorkdays = workdays.filter((_workday, dayIndex) => (dayIndex + index) % 3 === 0);
  const jobs = await user.pushRecords(
    'jobs',
    buildFleetJobs({ workdays: jobWorkdays, truck, index, now }),
  );
  if (isStale) {
    await backend.query('update users set last_synced_at = $2 where id = $1', [
      user.id,
      workdays.at(-2).start,
    ]);
  }
  return { ...(await addFleetMember(backend, fleetOwner, user, workdays[0].start)), truck, jobs };
}

/** Sets `context.fleetOwner`, and `context.fleetDrivers`, each with its `truck` and `jobs`. */
export async function seedFeature(context) {
  const { backend, now } = context;
  context.fleetOwner = await createFleetOwner(backend, FLEET_OWNER);
  const { pushRecords, fleet } = context.fleetOwner;
  const trucks = await pushRecords('vehicles', range(DRIVER_COUNT).map(buildFleetTruck));
  const deadlines = trucks.map(({ id }, index) => ({
    ...buildDeadline('mot', now, PROBLEMS[index]?.motDayCount ?? 40 + index * 8),
    vehicleId: id,
  }));
  await pushRecords('deadlines', deadlines);
  context.fleetDrivers = await Promise.all(
    trucks.map((truck, index) => createDriver(context, truck, index)),
  );
  await backend.runTask('refreshOpenDefects', { fleetId: fleet.id });
}
