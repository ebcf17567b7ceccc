// `vehicles` is always the records of the draft's `vehicleIds`.
import { compact, isEqual, isNil, minBy, omitBy, pick, union } from 'es-toolkit';
import { HOUR_MS } from '../values/time.js';
import { isTruck } from '../vehicles/index.js';
import { CHECKLIST_VERSION, isDefectItem, listChecklistItems } from './checklists.js';
import { listReportErrors } from './completeness.js';
import { needsRepairReview } from './defects.js';
import { parseOdometer } from './odometer.js';
import { EMBEDDED_VEHICLE_FIELDS } from './schemas.js';

const MAX_DRAFT_AGE_MS = 12 * HOUR_MS;

export const findDraftItem = (draft, code) => draft.items.find((item) => item.code === code);

/** Returns `draft` with `getFields(item)` merged into its item `code`. */
export function updateDraftItem(draft, code, getFields) {
  const item = findDraftItem(draft, code) ?? { code };
  const otherItems = draft.items.filter((other) => other !== item);
  return { ...draft, items: [...otherItems, { ...item, ...getFields(item) }] };
}

export const addDraftPhoto = (draft, code, photo) =>
  updateDraftItem(draft, code, ({ photos = [] }) => ({ photos: [...photos, photo] }));

/** Marks the item `code` as a defect of `vehicleId`, and appends `note` to its note. */
export const addDraftDefectNote = (draft, code, { note, vehicleId }) =>
  updateDraftItem(draft, code, (item) => ({
    result: 'defect',
    vehicleIds: union(item.vehicleIds ?? [], [vehicleId]),
    note: compact([item.note, note]).join('\n'),
  }));

/** Returns `draft` for `nextVehicles`, without the answers that were given for another vehicle. */
export function changeDraftVehicles(draft, vehicles, nextVehicles) {
  const listCoveredIds = (candidates, code) =>
    listChecklistItems(draft.region, candidates, draft.items)
      .find((item) => item.code === code)
      ?.vehicles.map(({ id }) => id);
  const items = draft.items.filter(({ code }) => {
    const coveredIds = listCoveredIds(nextVehicles, code);
    return coveredIds && isEqual(coveredIds, listCoveredIds(vehicles, code));
  });
  const hasSameTruck = vehicles.find(isTruck)?.id === nextVehicles.find(isTruck)?.id;
  return {
    ...draft,
    vehicleIds: nextVehicles.map(({ id }) => id),
    items,
    odometerText: hasSameTruck ? draft.odometerText : null,
  };
}

/** An expired draft cannot be signed, so that an earlier shift's answers never count as today's. */
export const isDraftExpired = (draft, now) =>
  Date.parse(now) - Date.parse(draft.startedAt) > MAX_DRAFT_AGE_MS;

/** Returns `draft` as a new inspection of `kind`, started at `now`, with only its defects kept. */
export const restartDraft = (draft, { kind = 'pre', now }) => ({
  ...draft,
  kind,
  startedAt: now,
  items: draft.items.filter(isDefectItem),
  odometerText: null,
});

// A draft keeps the note and photos of an item that was changed to OK. The report does not.
function createReportItem({ code, label, vehicles }, item = {}) {
  if (!isDefectItem(item)) return { code, label, result: item.result };
  const vehicleIds = vehicles.length === 1 ? [vehicles[0].id] : item.vehicleIds;
  return { ...item, label, vehicleIds, note: item.note?.trim() };
}

const embedVehicle = (vehicle) => omitBy(pick(vehicle, ['id', ...EMBEDDED_VEHICLE_FIELDS]), isNil);

function createUnsignedReport(draft, vehicles) {
  const truck = vehicles.find(isTruck);
  const items = listChecklistItems(draft.region, vehicles, draft.items).map((checklistItem) =>
    createReportItem(checklistItem, findDraftItem(draft, checklistItem.code)),
  );
  return {
    region: draft.region,
    kind: draft.kind,
    checklistVersion: CHECKLIST_VERSION,
    vehicles: vehicles.map(embedVehicle),
    items,
    driverName: draft.driverName?.trim(),
    operator: draft.operator?.trim(),
    ...(items.some(isDefectItem) && { reportedTo: draft.reportedTo?.trim() }),
    ...(truck && {
      odometer: parseOdometer(draft.odometerText).value,
      odometerUnit: truck.odometerUnit,
    }),
  };
}

/**
 * Returns `{ field, message }` for each reason why `draft` cannot be signed yet. `defects` are the
 * earlier defects of `vehicles`, whose repairs a US driver must review before driving.
 */
export function listDraftErrors(draft, vehicles, defects = []) {
  const reviewErrors = defects
    .filter((defect) => draft.kind === 'pre' && needsRepairReview(defect))
    .map(({ vehicleReg }) => ({
      field: 'vehicles',
      message: `Review the repair on ${vehicleReg}`,
    }));
  const parseError = parseOdometer(draft.odometerText).error;
  const reportErrors = listReportErrors(createUnsignedReport(draft, vehicles)).map((error) =>
    error.field === 'odometer' && parseError ? { ...error, message: parseError } : error,
  );
  return [...reviewErrors, ...reportErrors];
}

/** Returns the signed report of `draft`. `position` is `{ lat, lng }`, or undefined without GPS. */
export const createInspection = ({ id, draft, vehicles, position, signatureFileId, now }) => ({
  id,
  ...createUnsignedReport(draft, vehicles),
  // The phone's clock can be set back during an inspection.
  startedAt: minBy([draft.startedAt, now], (instant) => Date.parse(instant)),
  at: now,
  ...position,
  signatureFileId,
});
