import { addMinutes, CHECKLISTS, convertDistance, createDefects } from '@haulworthy/domain';
import { pick, sumBy } from 'es-toolkit';
import { readAsset } from '../../assets/index.js';
import { buildInspection } from '../inspectionRecords.js';

const DIESEL_ANSWERS = {
  uk_high_voltage_cut_off: { result: 'not_applicable' },
  uk_alternative_fuel_isolation: { result: 'not_applicable' },
};
const MECHANIC_NAMES = { UK_EU: 'Colin Prentice', US: 'Ray Kowalski' };

// `workdayIndex` counts back from the current workday, which is -1.
const DEFECTS = {
  UK_EU: [
    {
      workdayIndex: -24,
      code: 'uk_lights_indicators',
      vehicle: 'truck',
      image: 'lamp.jpg',
      isSafeToDrive: true,
      note: 'Nearside marker lamp flickers.',
      repairDescription: 'Cleaned the connector and fitted a new lamp.',
    },
    {
      workdayIndex: -5,
      code: 'uk_tyres_wheel_fixing',
      vehicle: 'trailer',
      image: 'tyre.jpg',
      isSafeToDrive: false,
      note: 'Deep cut in the offside tyre of axle 2, cord showing.',
      repairDescription: 'Fitted a new 385/65 R22.5 and torqued the wheel nuts.',
    },
    {
      workdayIndex: -1,
      code: 'uk_lights_indicators',
      vehicle: 'trailer',
      image: 'lamp.jpg',
      isSafeToDrive: true,
      note: 'Hairline crack in the offside rear lens. Lamp works.',
    },
  ],
  US: [
    {
      workdayIndex: -19,
      code: 'us_lights_reflectors',
      vehicle: 'trailer',
      image: 'lamp.jpg',
      isSafeToDrive: false,
      note: 'Left stop lamp is out.',
      repairDescription: 'Replaced the lamp and its pigtail.',
    },
    {
      workdayIndex: -3,
      code: 'us_tires',
      vehicle: 'truck',
      image: 'tyre.jpg',
      isSafeToDrive: false,
      note: 'Bolt in the right outer drive tire, losing air.',
      repairDescription: 'Mounted a new 295/75R22.5 and torqued the lug nuts.',
    },
  ],
};

// `truck.odometer` is the reading at the start of the current workday.
function getOdometerText({ truck, workdays }, workdayIndex) {
  const drivenMiles = sumBy(workdays.slice(workdayIndex, -1), ({ lane }) => 2 * lane.miles);
  return convertDistance(drivenMiles, 'mi', truck.odometerUnit)
    .neg()
    .plus(truck.odometer)
    .toFixed(0);
}

async function createDefectAnswer(driver, { code, vehicle, image, note, isSafeToDrive }, stamp) {
  const photos = [
    { fileId: await driver.uploadFile(readAsset(image)), source: 'camera', ...stamp },
  ];
  return {
    [code]: { result: 'defect', vehicleIds: [driver[vehicle].id], note, isSafeToDrive, photos },
  };
}

async function createInspections(driver, signatureFileId) {
  const { region, workdays, settings } = driver;
  const position = pick(driver.base, ['lat', 'lng']);
  const inspections = [];
  for (const [index, { start }] of workdays.entries()) {
    const defect = DEFECTS[region].find(
      ({ workdayIndex }) => workdayIndex === index - workdays.length,
    );
    const stamp = { at: addMinutes(start, 8), ...position };
    inspections.push(
      buildInspection({
        region,
        vehicles: [driver.truck, driver.trailer],
        startedAt: start,
        at: addMinutes(start, 12 + (index % 4)),
        answers: {
          ...DIESEL_ANSWERS,
          ...(defect && (await createDefectAnswer(driver, defect, stamp))),
        },
        odometerText: getOdometerText(driver, index),
        driverName: settings.name,
        operator: settings.company,
        reportedTo: MECHANIC_NAMES[region],
        position,
        signatureFileId,
      }),
    );
  }
  return inspections;
}

// A repair is done and reviewed while the trailer is loaded, before the day's first drive.
async function seedRepair(driver, defect, { description, signatureFileId }) {
  const at = addMinutes(defect.at, 30);
  const signedFields = { defectId: defect.id, at, signatureFileId };
  await driver.pushRecords('repairs', [
    {
      ...signedFields,
      outcome: 'repaired',
      description,
      repairerName: defect.reportedTo,
      repairedAt: at,
    },
  ]);
  if (!CHECKLISTS[driver.region].requiresRepairReview) return;
  await driver.pushRecords('repairReviews', [
    { ...signedFields, at: addMinutes(at, 3), driverName: driver.settings.name },
  ]);
}

/** Sets `driver.inspections`: one pre-trip for each of `driver.workdays`, in the same order. */
async function seedDriver(driver) {
  const signatureFileId = await driver.uploadFile(readAsset('signature.png'));
  const inspections = await createInspections(driver, signatureFileId);
  driver.inspections = await driver.pushRecords('inspections', inspections);
  for (const { workdayIndex, repairDescription: description } of DEFECTS[driver.region]) {
    const [defect] = await driver.pushRecords(
      'defects',
      createDefects(inspections.at(workdayIndex)),
    );
    if (description) await seedRepair(driver, defect, { description, signatureFileId });
  }
}

export async function seedFeature({ ukDriver, usDriver }) {
  await Promise.all([ukDriver, usDriver].map(seedDriver));
}
