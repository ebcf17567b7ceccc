import { isDefectItem } from '../inspections/checklists.js';
import { formatDefectAssessment } from '../inspections/facts.js';
import { formatOdometer } from '../inspections/odometer.js';
import { INSPECTION_KIND_LABELS, REPAIR_OUTCOME_LABELS } from '../inspections/schemas.js';
import { formatCsv } from '../values/csv.js';
import { toDateTime } from '../values/time.js';
import { formatRegistrations } from '../vehicles/index.js';

const formatItemDefects = ({ items }) =>
  items
    .filter(isDefectItem)
    .map(({ label, note }) => `${label}: ${note}`)
    .join('; ') || 'No defects';

// Each column is a function of the record and of `formatLocal(instant)`.
const COLUMNS = {
  inspections: {
    Started: ({ startedAt }, formatLocal) => formatLocal(startedAt),
    Signed: ({ at }, formatLocal) => formatLocal(at),
    Kind: ({ kind }) => INSPECTION_KIND_LABELS[kind],
    Driver: ({ driverName }) => driverName,
    Operator: ({ operator }) => operator,
    Vehicles: ({ vehicles }) => formatRegistrations(vehicles),
    Odometer: formatOdometer,
    Defects: formatItemDefects,
    'Reported to': ({ reportedTo }) => reportedTo,
    Latitude: ({ lat }) => lat,
    Longitude: ({ lng }) => lng,
  },
  repairs: {
    Reported: ({ at }, formatLocal) => formatLocal(at),
    Vehicle: ({ vehicleReg }) => vehicleReg,
    Item: ({ itemLabel }) => itemLabel,
    Defect: ({ note }) => note,
    Assessment: formatDefectAssessment,
    'Reported by': ({ reporterName }) => reporterName,
    Outcome: ({ repair }) => REPAIR_OUTCOME_LABELS[repair?.outcome] ?? 'Open',
    'Work done': ({ repair }) => repair?.description,
    Rectified: ({ repair }, formatLocal) => formatLocal(repair?.repairedAt),
    'Rectified by': ({ repair }) => repair?.repairerName,
    Reviewed: ({ review }, formatLocal) => formatLocal(review?.at),
    'Reviewed by': ({ review }) => review?.driverName,
  },
  infringements: {
    Time: ({ at }, formatLocal) => formatLocal(at),
    Driver: ({ driverName }) => driverName,
    Rule: ({ title }) => title,
    Citation: ({ citation }) => citation,
    Severity: ({ severity }) => severity,
    Minutes: ({ excessMinutes }) => excessMinutes,
    Explanation: ({ explanation }) => explanation,
    Provisional: ({ isProvisional }) => (isProvisional ? 'Yes' : 'No'),
    'Gaps in the log': ({ isUnconfirmed }) => (isUnconfirmed ? 'Yes' : 'No'),
  },
};

/** `kind` is a key of AUDIT_KIND_LABELS. The records of `repairs` are from `joinDefectRecords`. */
export function formatAuditCsv(kind, records, timeZone) {
  const formatLocal = (instant) =>
    instant && toDateTime(instant, timeZone).toFormat('yyyy-MM-dd HH:mm');
  const getters = Object.values(COLUMNS[kind]);
  return formatCsv(
    [...Object.keys(COLUMNS[kind]), 'Time zone'],
    records.map((record) => [
      ...getters.map((getValue) => getValue(record, formatLocal)),
      timeZone,
    ]),
  );
}
