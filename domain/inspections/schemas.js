import { uniqBy } from 'es-toolkit';
import { array, number, object } from 'yup';
import { REGIONS } from '../accounts/regions.js';
import {
  defineBoolean,
  defineChoice,
  defineId,
  defineInstant,
  defineLatitude,
  defineLongitude,
  definePhotos,
  defineText,
} from '../values/fields.js';
import { MINUTE_MS } from '../values/time.js';
import { DISTANCE_UNITS } from '../values/units.js';
import { defineOdometer, isTruck, vehicleSchema } from '../vehicles/index.js';
import { CHECKLIST_VERSION, listChecklistItems } from './checklists.js';
import { listReportErrors } from './completeness.js';

export const INSPECTION_KIND_LABELS = { pre: 'Pre-trip', post: 'Post-trip' };
export const ITEM_RESULT_LABELS = { ok: 'OK', defect: 'Defect', not_applicable: 'N/A' };
export const REPAIR_OUTCOME_LABELS = {
  repaired: 'Repaired',
  repair_unnecessary: 'No repair needed',
};
export const INSPECTION_LIMITS = {
  nameLength: 120,
  noteLength: 1000,
  photoCount: 6,
  itemCount: 50,
};
export const EMBEDDED_VEHICLE_FIELDS = ['type', 'reg', 'vin', 'heightM'];

const defineName = (label) => defineText(label, INSPECTION_LIMITS.nameLength);
const defineNote = (label) => defineText(label, INSPECTION_LIMITS.noteLength);
const defineDefectPhotos = () => definePhotos('Photos', INSPECTION_LIMITS.photoCount);
const defineVehicleIds = () => array(defineId('Vehicle').required()).label('Vehicles').max(2);

const defineItems = (extraFields) =>
  array(
    object({
      code: defineText('Item code').required(),
      result: defineChoice('Result', Object.keys(ITEM_RESULT_LABELS)).required(),
      vehicleIds: defineVehicleIds(),
      note: defineNote('Note'),
      photos: defineDefectPhotos(),
      isSafeToDrive: defineBoolean('Safe to drive'),
      ...extraFields,
    })
      .noUnknown()
      .required(),
  )
    .label('Items')
    .max(INSPECTION_LIMITS.itemCount)
    .required();

const headerFields = {
  region: defineChoice('Region', REGIONS).required(),
  kind: defineChoice('Kind', Object.keys(INSPECTION_KIND_LABELS)).required(),
  startedAt: defineInstant('Start time').required(),
  driverName: defineName('Driver'),
  operator: defineName('Operator'),
  reportedTo: defineName('Reported to'),
};

const signatureFields = {
  at: defineInstant('Signing time').required(),
  signatureFileId: defineId('Signature').required(),
};

/** A draft holds text as typed. */
export const draftSchema = object({
  ...headerFields,
  createdAt: defineInstant('Creation time').required(),
  vehicleIds: defineVehicleIds().required(),
  items: defineItems(),
  odometerText: defineName('Odometer'),
});

const embeddedVehicleSchema = vehicleSchema
  .pick(EMBEDDED_VEHICLE_FIELDS)
  .shape({ id: defineId('Vehicle').required() })
  .noUnknown();

function findInspectionError(inspection) {
  const { region, vehicles, items, odometer, odometerUnit, startedAt, at } = inspection;
  if (uniqBy(vehicles, isTruck).length < vehicles.length) {
    return 'A report covers at most one truck and one trailer.';
  }
  const [error] = listReportErrors(inspection);
  if (error) return `${error.message}.`;
  if (items.length > listChecklistItems(region, vehicles, items).length) {
    return 'Items must hold each item of the checklist once, and no other.';
  }
  if (Number.isFinite(odometer) && !odometerUnit) return 'Odometer unit is required.';
  return Date.parse(at) < Date.parse(startedAt) ? 'The end cannot be before the start.' : undefined;
}

/** A signed report. `at`, the signing time, is also its end time. */
export const inspectionSchema = object({
  ...headerFields,
  checklistVersion: number().label('Checklist version').oneOf([CHECKLIST_VERSION]).required(),
  vehicles: array(embeddedVehicleSchema.required()).label('Vehicles').max(2).required(),
  items: defineItems({ label: defineText('Item label').required() }),
  odometer: defineOdometer(),
  odometerUnit: defineChoice('Odometer unit', DISTANCE_UNITS),
  lat: defineLatitude(),
  lng: defineLongitude(),
  ...signatureFields,
}).test('complete', (inspection, { createError }) => {
  // yup runs this test even when a field is invalid, and that field's own error names the cause.
  const { region, vehicles, items } = inspection;
  if (!REGIONS.includes(region) || !Array.isArray(vehicles) || !Array.isArray(items)) return true;
  const message = findInspectionError(inspection);
  return !message || createError({ message });
});

/** A defect repeats what is needed to show it, because its report can be deleted. */
export const defectSchema = object({
  inspectionId: defineId('Report').required(),
  region: headerFields.region,
  vehicleId: defineId('Vehicle').required(),
  vehicleReg: vehicleSchema.fields.reg,
  itemCode: defineText('Item code').required(),
  itemLabel: defineText('Item label').required(),
  note: defineNote('Note').required(),
  photos: defineDefectPhotos().min(1).required(),
  isSafeToDrive: defineBoolean('Safe to drive').required(),
  reporterName: defineName('Reported by').required(),
  reportedTo: defineName('Reported to').required(),
  at: defineInstant('Report time').required(),
});

export const repairSchema = object({
  defectId: defineId('Defect').required(),
  outcome: defineChoice('Outcome', Object.keys(REPAIR_OUTCOME_LABELS)).required(),
  description: defineNote('Description').required('Say what was done.'),
  repairerName: defineName('Name').required('Enter the name of the person who signs.'),
  repairedAt: defineInstant('Repair time').required(),
  ...signatureFields,
});

/** The fields that the repairer enters for `defect`. `getNow()` returns the current instant. */
export function createRepairFormSchema(defect, getNow) {
  // The time picker drops seconds.
  const minTimestamp = Math.floor(Date.parse(defect.at) / MINUTE_MS) * MINUTE_MS;
  return repairSchema
    .pick(['outcome', 'description', 'repairerName'])
    .shape({
      repairedAt: repairSchema.fields.repairedAt
        .test(
          'min',
          'This is before the defect was reported.',
          (at) => Date.parse(at) >= minTimestamp,
        )
        .test('max', 'This is in the future.', (at) => Date.parse(at) <= Date.parse(getNow())),
    });
}

export const repairReviewSchema = object({
  defectId: defineId('Defect').required(),
  driverName: defineName('Name').required('Enter your name.'),
  ...signatureFields,
});
