// Selects the records that roadside mode shows.
import { compact, uniq } from 'es-toolkit';
import { listRoadsideDocuments } from '../documents/status.js';
import { isDefectOpen, listReportDefects, needsRepairReview } from '../inspections/defects.js';
import { coversVehicle, filterInspections } from '../inspections/reports.js';
import { addDays, DAY_MS, toInstant, toPlainDate } from '../values/time.js';

/** The numbers of days before today that an officer can ask for. */
export const ROADSIDE_PAST_DAY_COUNTS = { UK_EU: [28, 56], US: [7] };

function getPastDayCount({ settings: { region, timeZone }, rules, choices }) {
  const counts = ROADSIDE_PAST_DAY_COUNTS[region];
  if (counts.includes(choices.pastDayCount)) return choices.pastDayCount;
  const isUkOnly = timeZone === 'Europe/London' && !rules.isInternational;
  return isUkOnly ? counts[0] : counts.at(-1);
}

/** Returns today's reports, and the pre-trip of a shift that began before midnight. */
function listShownInspections({ inspections, settings: { timeZone }, now }, vehicles, today) {
  const isForCurrentVehicle = (inspection) =>
    vehicles.length === 0 || vehicles.some(({ id }) => coversVehicle(inspection, id));
  const minInstant = toInstant(Date.parse(now) - DAY_MS);
  const recentPreTrips = inspections.filter(({ kind, at }) => kind === 'pre' && at >= minInstant);
  return uniq([
    ...filterInspections(inspections, { from: today, timeZone }).filter(isForCurrentVehicle),
    ...compact(
      vehicles.map(({ id }) => recentPreTrips.find((report) => coversVehicle(report, id))),
    ),
  ]);
}

function listShownDefects({ defects, settings: { timeZone } }, vehicles, from) {
  const isRelevant = (defect) =>
    isDefectOpen(defect) ||
    needsRepairReview(defect) ||
    toPlainDate(defect.repair.at, timeZone) >= from;
  return defects.filter(
    (defect) => vehicles.some(({ id }) => id === defect.vehicleId) && isRelevant(defect),
  );
}

function listShownDocuments({ documents, settings, truck, trailer, rules, choices }, today) {
  const defaultIds = listRoadsideDocuments({ ...settings, documents, truck, trailer, today })
    .filter(({ type }) => type.roadside === 'always' || rules.isInternational)
    .map(({ document }) => document?.id);
  return documents.filter(({ id }) => choices.isShownByDocumentId?.[id] ?? defaultIds.includes(id));
}

/**
 * `input` is `{ settings, rules, now, truck, trailer, inspections, defects, documents, choices }`,
 * with `inspections` newest first. `choices` holds the driver's optional `pastDayCount` and
 * `isShownByDocumentId`. In the result, `from` and `to` are the plain dates of the legal period.
 */
export function selectRoadsideRecords(input) {
  const vehicles = compact([input.truck, input.trailer]);
  const today = toPlainDate(input.now, input.settings.timeZone);
  const pastDayCount = getPastDayCount(input);
  const from = addDays(today, -pastDayCount);
  return {
    vehicles,
    pastDayCount,
    from,
    to: today,
    reports: listShownInspections(input, vehicles, today).map((inspection) => ({
      inspection,
      defects: listReportDefects(inspection, input.defects),
    })),
    defects: listShownDefects(input, vehicles, from),
    documents: listShownDocuments(input, today),
  };
}
