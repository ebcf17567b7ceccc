// The wording of a report, shared by its screen and its PDF. A fact is `[label, value]`.
import { upperFirst } from 'es-toolkit';
import { REGION_TERMS } from '../accounts/regions.js';
import { formatVehicleHeight } from '../values/height.js';
import { formatPosition } from '../values/position.js';
import { formatCount } from '../values/text.js';
import { formatDateTime } from '../values/time.js';
import { getTravellingHeight, VEHICLE_TYPE_LABELS } from '../vehicles/index.js';
import { CHECKLISTS } from './checklists.js';
import { summarizeDefects } from './defects.js';
import { formatOdometer } from './odometer.js';

export const REPAIR_DECLARATIONS = {
  repaired: 'I certify that this defect has been repaired.',
  repair_unnecessary: 'I certify that this defect needs no repair for the vehicle to run safely.',
};

export const REVIEW_DECLARATION = 'I have reviewed this defect and its repair certificate.';

export const getDriverDeclaration = (hasDefects) =>
  `I have checked each item on this report and found ${hasDefects ? 'the defects listed' : 'no defects'}.`;

export const formatDefectAssessment = ({ isSafeToDrive }) =>
  isSafeToDrive ? 'Safe to drive' : 'Not safe to drive';

/** Returns the `label` and `tone` of a report with `defects`. */
export function describeReportResult(defects) {
  const { openDefects, isOffRoad } = summarizeDefects(defects);
  if (defects.length === 0) return { label: 'No defects', tone: 'success' };
  if (openDefects.length === 0) {
    const { closedDefectTerm } = CHECKLISTS[defects[0].region];
    return {
      label: `${formatCount(defects.length, 'defect')} ${closedDefectTerm}`,
      tone: 'success',
    };
  }
  return {
    label: formatCount(openDefects.length, 'open defect'),
    tone: isOffRoad ? 'danger' : 'warning',
  };
}

export function listInspectionFacts(inspection, settings) {
  const { region, vehicles } = inspection;
  const terms = REGION_TERMS[region];
  const heightM = getTravellingHeight(vehicles);
  return [
    ...vehicles.map(({ type, reg, vin }) => [
      VEHICLE_TYPE_LABELS[region][type],
      vin ? `${reg} (VIN ${vin})` : reg,
    ]),
    [upperFirst(terms.travellingHeight), heightM && formatVehicleHeight(heightM, region)],
    ['Odometer', formatOdometer(inspection)],
    [upperFirst(terms.operator), inspection.operator],
    ['Driver', inspection.driverName],
    ['Started', formatDateTime(inspection.startedAt, settings)],
    ['Finished', formatDateTime(inspection.at, settings)],
    ['Position', formatPosition(inspection)],
  ];
}

export const listDefectFacts = (defect, settings) => [
  ['Assessment', formatDefectAssessment(defect)],
  ['Reported', formatDateTime(defect.at, settings)],
  ['Reported by', defect.reporterName],
  ['Reported to', defect.reportedTo],
];
